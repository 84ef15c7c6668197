import { beforeAll, expect, test } from 'vitest';

import { buildSiteRecord } from '../../../test/records.js';
import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { SyncedRecord } from './syncedRecord.entities.js';
import { findRecord, saveRecords } from './syncedTables.js';
import { runTeamWrite } from './teamWrite.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

/** Saves `siteCount` sites and returns their cursors in epoch milliseconds. */
async function saveSites(teamWrite, siteCount) {
  const sites = Array.from({ length: siteCount }, () => buildSiteRecord());
  await saveRecords(teamWrite, 'sites', sites);
  const rows = await Promise.all(
    sites.map(({ id }) => teamWrite.manager.findOneBy(SyncedRecord, { id })),
  );
  return rows.map((row) => row.cursorTimestamp.getTime());
}

/** As saveSites, in a write of its own. */
function issueCursors(teamId, cursorCount) {
  return runTeamWrite(server.manager, { teamId }, (teamWrite) => saveSites(teamWrite, cursorCount));
}

test('counts up by 1 ms from the current time', async () => {
  const { team } = await server.createTeam();
  advanceClock({ minutes: 1 });

  const cursors = await issueCursors(team.id, 3);

  expect(cursors).toEqual([Date.now(), Date.now() + 1, Date.now() + 2]);
});

test("continues from the team's latest cursor when the clock has moved backwards", async () => {
  const { team } = await server.createTeam();
  const [firstCursor] = await issueCursors(team.id, 1);
  advanceClock({ hours: -1 });

  const cursors = await issueCursors(team.id, 1);

  expect(cursors).toEqual([firstCursor + 1]);
});

test('gives an overlapping write its cursor only after the first write commits', async () => {
  freezeClock();
  const { team } = await server.createTeam();
  let secondWritePromise;

  const [firstCursor] = await runTeamWrite(
    server.manager,
    { teamId: team.id },
    async (teamWrite) => {
      secondWritePromise = issueCursors(team.id, 1);
      await waitForBlockedQuery(server.manager);
      return saveSites(teamWrite, 1);
    },
  );

  expect(await secondWritePromise).toEqual([firstCursor + 1]);
});

test('lets readStored see the records of the write that it waited for', async () => {
  const { id: teamId } = (await server.createTeam()).team;
  const site = buildSiteRecord();
  const readStored = (scope) => findRecord(scope, 'sites', site.id);
  let storedPromise;

  await runTeamWrite(server.manager, { teamId }, async (teamWrite) => {
    storedPromise = runTeamWrite(server.manager, { teamId, readStored }, (_, stored) => stored);
    await waitForBlockedQuery(server.manager);
    await saveRecords(teamWrite, 'sites', [site]);
  });

  expect(await storedPromise).toEqual(site);
});

test("does not block another team's write", async () => {
  const { team } = await server.createTeam();
  const { team: otherTeam } = await server.createTeam();

  const cursors = await runTeamWrite(server.manager, { teamId: team.id }, () =>
    issueCursors(otherTeam.id, 1),
  );

  expect(cursors).toHaveLength(1);
});
