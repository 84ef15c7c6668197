import { beforeAll, expect, test } from 'vitest';

import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { runTeamWrite } from './teamWrite.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

/** Runs one write and returns its `cursorCount` cursors in epoch milliseconds. */
function issueCursors(teamId, cursorCount) {
  return runTeamWrite(server.manager, { teamId }, ({ getNextCursor }) =>
    Array.from({ length: cursorCount }, () => getNextCursor().getTime()),
  );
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

  const firstCursor = await runTeamWrite(
    server.manager,
    { teamId: team.id },
    async ({ getNextCursor }) => {
      secondWritePromise = issueCursors(team.id, 1);
      await waitForBlockedQuery(server.manager);
      return getNextCursor().getTime();
    },
  );

  expect(await secondWritePromise).toEqual([firstCursor + 1]);
});

test("does not block another team's write", async () => {
  const { team } = await server.createTeam();
  const { team: otherTeam } = await server.createTeam();

  const cursors = await runTeamWrite(server.manager, { teamId: team.id }, () =>
    issueCursors(otherTeam.id, 1),
  );

  expect(cursors).toHaveLength(1);
});
