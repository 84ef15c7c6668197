import { PgBoss } from 'pg-boss';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildEmail } from '../../../test/server/builders.js';
import { advanceClock } from '../../../test/server/clock.js';
import { waitForJobs } from '../../../test/server/jobs.js';
import { runPurgeOnDays } from '../../../test/server/purge.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { RefreshToken, Session } from '../auth/session.entities.js';
import { SignInCode, SignInFailure } from '../auth/signInCode.entities.js';
import { runTeamWrite } from '../sync/teamWrite.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test('the job runs daily', () => {
  expect(server.getCronExpression('purge')).toBe('17 3 * * *');
});

test('the job removes an expired code', async () => {
  const email = buildEmail();
  await server.postCode(email).expect(204);
  const boss = server.application.get(PgBoss);
  advanceClock({ minutes: 10 });

  await boss.send('purge');

  await waitForJobs(server.manager);
  expect(await server.manager.countBy(SignInCode, { email })).toBe(0);
});

test('keeps a valid code', async () => {
  const { email } = await server.createSupervisor();
  const code = await server.fetchCode(email);

  await runPurgeOnDays(server, [0]);

  expect((await server.postVerify(email, code)).status).toBe(200);
});

test.each([
  [0, 1],
  [1, 0],
])('on day %i, leaves %i of one failed attempt', async (day, expectedCount) => {
  const email = buildEmail();
  await server.postVerify(email, '123456').expect(401);

  await runPurgeOnDays(server, [day]);

  expect(await server.manager.countBy(SignInFailure, { email })).toBe(expectedCount);
});

test('keeps a session for 89 days', async () => {
  const { refreshToken } = await server.signInToNewTeam();

  await runPurgeOnDays(server, [89]);

  expect((await server.postRefresh(refreshToken)).status).toBe(200);
});

test('removes a session and its tokens after 90 days', async () => {
  await server.signInToNewTeam();

  await runPurgeOnDays(server, [90]);

  expect(await server.manager.count(Session)).toBe(0);
  expect(await server.manager.count(RefreshToken)).toBe(0);
});

describe("a phone's checkpoint", () => {
  /** Returns the status of a pull with a checkpoint from day 0, after writes and a purge. */
  async function getPullStatus({ writeDay, purgeDay }) {
    const client = await server.createTeamClient();
    const { checkpointId } = (await client.pull()).body;
    if (writeDay) {
      advanceClock({ days: writeDay });
      await runTeamWrite(server.manager, client.user, () => {});
    }
    await runPurgeOnDays(server, [purgeDay]);
    const { accessToken } = await server.signIn(client.user.email);
    return (await server.getSync(accessToken).query({ checkpointId })).status;
  }

  test("stays known while it is the team's latest", async () => {
    expect(await getPullStatus({ purgeDay: 1000 })).toBe(200);
  });

  test('stays known for a year after the write that superseded it', async () => {
    expect(await getPullStatus({ writeDay: 500, purgeDay: 864 })).toBe(200);
  });

  test('is unknown after that year, so the phone resends what it holds', async () => {
    expect(await getPullStatus({ writeDay: 500, purgeDay: 865 })).toBe(409);
  });
});
