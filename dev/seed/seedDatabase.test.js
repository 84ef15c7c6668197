import { runWithDatabase } from '@rondalog/server/src/database/dataSource.js';
import { createTeam } from '@rondalog/server/src/team/teams.js';
import { beforeEach, expect, test } from 'vitest';

import { buildTeamFields } from '../../test/server/builders.js';
import { createScratchDatabase } from '../stack/database.js';
import { isDemoTeamEmpty, seedDatabase } from './seedDatabase.js';

const EXPECTED_LOGINS = [
  { email: 'new@example.com', role: 'supervisor', teamName: 'New Team' },
  { email: 'supervisor@example.com', role: 'supervisor', teamName: 'Demo Steelworks' },
  { email: 'inspector@example.com', role: 'inspector', teamName: 'Demo Steelworks' },
  { email: 'inspector2@example.com', role: 'inspector', teamName: 'Demo Steelworks' },
];

let database;

beforeEach(async () => {
  database = await createScratchDatabase();
  return database.drop;
});

test('creates a new team and a demo team in an empty database', async () => {
  expect(await seedDatabase(database.url)).toEqual(EXPECTED_LOGINS);
});

test('leaves the demo team empty', async () => {
  await seedDatabase(database.url);

  expect(await isDemoTeamEmpty(database.url)).toBe(true);
});

test('returns the same logins when it runs again', async () => {
  await seedDatabase(database.url);

  expect(await seedDatabase(database.url)).toEqual(EXPECTED_LOGINS);
});

test('adds no login to a database that has a team', async () => {
  await runWithDatabase(database.url, (manager) => createTeam(manager, buildTeamFields()));

  expect(await seedDatabase(database.url)).toEqual([]);
});
