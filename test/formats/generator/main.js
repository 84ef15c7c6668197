// Stores the fixtures of the current version. The tests name its texts and ids for every release, so
// add to the data that it creates, and change none.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../server/testServer.js';
import { getFixturePath, getWorkspaceVersion, PUBLIC_URL } from '../support/releases.js';
import { assertNoEmptyTable } from './emptyTables.js';
import { addServerState } from './serverState.js';
import { addSyncedWork } from './syncedWork.js';
import { createFixtureTeam } from './team.js';
import { addUnsentWork } from './unsentWork.js';
import { writeJson, writePhone, writeServer, writeSignedContents } from './writeFixtures.js';

// In the past, so that the stored sessions, codes and challenges have expired on any real clock.
const START_TIMESTAMP = '2026-02-02T09:00:00.000+01:00';

const release = getWorkspaceVersion('mobile');

async function generateFixtures(server, directory) {
  const team = await createFixtureTeam(server);
  const syncedWork = await addSyncedWork(team);
  const unsentIds = await addUnsentWork(team, syncedWork);
  const { passkeyAuthentication } = await addServerState(server, team);
  const ids = { template: team.template.id, ...syncedWork.ids, ...unsentIds };

  await assertNoEmptyTable(server, team.supervisor);

  const contentHashes = await writeSignedContents(directory, team.supervisor, {
    detailed: ids.detailedInspection,
    minimal: ids.voidedInspection,
  });
  await writeServer(directory, server, team.supervisor);
  await writePhone(directory, 'supervisor', team.supervisor);
  await writePhone(directory, 'inspector', team.inspector);
  const manifest = { storedAt: new Date(), ids, contentHashes, passkeyAuthentication };
  writeJson(path.join(directory, 'manifest.json'), manifest);
}

test(`stores the fixtures of release ${release}`, async () => {
  const outputDirectory = getFixturePath(release);
  if (fs.existsSync(outputDirectory)) {
    throw new Error(
      `${outputDirectory} exists, and the fixtures of a release never change. ` +
        'Increase "version" in the package.json of each workspace first.',
    );
  }
  // A failure must not leave a partial outputDirectory, which the next run would refuse.
  const stagingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rondalog-fixtures-'));
  onTestFinished(() => fs.rmSync(stagingDirectory, { recursive: true }));
  vi.setSystemTime(START_TIMESTAMP);
  const server = await startTestServer({ PUBLIC_URL });
  onTestFinished(server.close);

  await generateFixtures(server, stagingDirectory);

  fs.mkdirSync(outputDirectory);
  fs.cpSync(stagingDirectory, outputDirectory, { recursive: true });
});
