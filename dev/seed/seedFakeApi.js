import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildStarterTemplates } from '@rondalog/server/src/templates/starterTemplates.js';

import { toFakeBackend } from '../apiClient.js';
import { createFakeApi } from '../fakeApi.js';
import { BACKUP_FILE_NAME } from '../fakeApp/openFakeApi.js';
import { seedDemoTeam } from './seedDemoTeam.js';
import { SEED_TEAM_SETTINGS, SEED_TEAMS } from './teams.js';

function buildTeamRecords({ name, supervisor, inspectors }) {
  const createdAt = new Date().toISOString();
  const team = { id: randomUUID(), name, ...SEED_TEAM_SETTINGS, createdAt };
  const users = [supervisor, ...inspectors].map((member) => ({
    ...member,
    id: randomUUID(),
    teamId: team.id,
    role: member === supervisor ? 'supervisor' : 'inspector',
    active: true,
  }));
  return { team, users, templates: buildStarterTemplates(team.language, createdAt) };
}

/**
 * Seeds a fake API, and writes its backup and its files to `outputDirectory` for openFakeApi. This
 * runs in Node because a phone cannot render the photos. Returns `[{ email, role, teamName }]`.
 */
export async function seedFakeApi(outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  const files = new Map();
  const fakeApi = createFakeApi({ fileStore: files });
  const teamRecords = SEED_TEAMS.map(buildTeamRecords);
  teamRecords.forEach(fakeApi.addTeam);
  await seedDemoTeam(toFakeBackend(fakeApi));

  files.set(BACKUP_FILE_NAME, fakeApi.createBackup());
  for (const [fileName, content] of files) {
    await writeFile(path.join(outputDirectory, fileName), content);
  }
  return teamRecords.flatMap(({ team, users }) =>
    users.map(({ email, role }) => ({ email, role, teamName: team.name })),
  );
}
