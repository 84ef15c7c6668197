import { expect, test, vi } from 'vitest';

import { createSessionManager } from '../../../mobile/operations/sessions.js';
import {
  failWithNetworkError,
  replyWithError,
  replyWithHtml,
  waitForAbort,
} from '../../fakes/httpAdapter.js';
import { readStoredState } from '../../storedState.js';
import { completeFullInspection, expectServerToHoldPhoneData } from '../support/evidence.js';
import { restartApp, syncPhones } from '../support/phones.js';
import { createSyncTeam, signIn } from '../support/team.js';

async function switchUser(server, session, user) {
  await createSessionManager(session).endSession(session);
  return signIn(server, session, user);
}

function rejectAccessToken() {
  // The refresh that follows sets its timeout on the fake timers.
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  return replyWithError(401, 'invalid_token')();
}

function exceedTimeout(request) {
  const response = waitForAbort(request);
  vi.advanceTimersByTime(20_000);
  return response;
}

export function describeSessions() {
  test('the work of an expired session waits for its author while a colleague signs in', async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    await completeFullInspection(phone);
    await server.manager.query('DELETE FROM sessions WHERE "userId" = $1', [phone.userId]);
    await expect(syncPhones(phone)).rejects.toMatchObject({ code: 'invalid_token' });

    const colleagueSession = await switchUser(server, phone, team.colleague);
    await syncPhones(colleagueSession);
    expect(await server.listRows(team, 'inspections')).toEqual([]);
    const authorSession = await switchUser(server, colleagueSession, team.inspector);
    await syncPhones(authorSession);

    await expectServerToHoldPhoneData(server, authorSession);
    const events = await server.listRows(team, 'audit_events');
    expect(events.filter(({ userId }) => userId !== phone.userId)).toMatchObject([
      { action: 'sign_in' },
    ]);
  });

  test("another team's user on the same phone neither sees nor sends the first team's work", async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.supervisor);
    await completeFullInspection(phone);
    const otherTeam = await createSyncTeam(server);

    const otherSession = await switchUser(server, phone, otherTeam.inspector);
    await syncPhones(otherSession);

    expect(phone.network.listRoutes().filter((route) => !route.includes('/auth/'))).toEqual([
      'GET /sync',
    ]);
    expect(await readStoredState(otherSession)).toMatchObject({
      teams: [{ id: otherTeam.id }],
      sites: [{ id: otherTeam.location.siteId }],
      templates: [{ id: otherTeam.template.id }],
      inspections: [],
      findings: [],
      photos: [],
    });
  });

  test.for([
    ['times out', exceedTimeout, 'request_timeout'],
    ['gets 502', replyWithHtml(502), 'server_unavailable'],
    ['meets an invalid certificate', failWithNetworkError, 'network_unreachable'],
  ])(
    'a refresh that %s keeps the session and the queue',
    async ([, handleRefresh, code], { server, team }) => {
      const phone = await team.addPhone(team.inspector);
      await completeFullInspection(phone);
      const httpAdapter = (request) =>
        request.url === '/auth/refresh' ? handleRefresh(request) : rejectAccessToken();
      const failingSession = await restartApp({ ...phone, httpAdapter });

      await expect(syncPhones(failingSession).finally(vi.useRealTimers)).rejects.toMatchObject({
        code,
      });
      await syncPhones(await restartApp(phone));

      await expectServerToHoldPhoneData(server, phone);
    },
  );
}
