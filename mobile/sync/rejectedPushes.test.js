// Pushes that a proxy or the server answers without deciding their records.
import { describe, expect, test } from 'vitest';

import { replyWithError, replyWithHtml } from '../../test/fakes/httpAdapter.js';
import { addSiteWithZone } from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { addTeamFinding } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { pushChanges } from './push.js';
import { runSync } from './runSync.js';

/** Returns a phone whose pushes go to `rejectRequest` if they contain the word "Blocked". */
async function createPhone(rejectRequest) {
  const server = createFakeServer();
  const httpAdapter = (request) =>
    String(request.data).includes('Blocked') ? rejectRequest() : server.httpAdapter(request);
  const team = await createSyncTeam({ ...server, httpAdapter });
  return team.addPhone(team.inspector);
}

describe.each([
  ["a firewall's 403", replyWithHtml(403), 'unexpected_response'],
  ['a 500', replyWithError(500, 'internal_server_error'), 'server_unavailable'],
])('%s for one record', (_, rejectRequest, code) => {
  test('leaves it queued and lets the others sync', async () => {
    const phone = await createPhone(rejectRequest);
    await addSiteWithZone(phone, { siteName: 'Blocked' });
    await addSiteWithZone(phone, { siteName: 'Depot' });

    await expect(runSync(phone)).rejects.toMatchObject({ code });

    expect((await listRows(phone, 'sites')).slice(1)).toMatchObject([
      { name: 'Blocked', syncState: 'local' },
      { name: 'Depot', syncState: 'synced' },
    ]);
  });

  test('does not stop the uploads', async () => {
    const phone = await createPhone(rejectRequest);
    await addTeamFinding(phone, { photoCount: 1 });
    await pushChanges(phone);
    await addSiteWithZone(phone, { siteName: 'Blocked' });

    await expect(runSync(phone)).rejects.toMatchObject({ code });

    expect(await listRows(phone, 'photos')).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});

test('a sync stops bisecting after 10 rejected records', async () => {
  const phone = await createPhone(replyWithHtml(403));
  for (let index = 0; index < 16; index += 1) {
    await addSiteWithZone(phone, { siteName: `Blocked ${index}` });
  }

  await expect(runSync(phone)).rejects.toMatchObject({ code: 'unexpected_response' });

  expect(phone.network.listPushBodies().filter(({ sites }) => sites?.length === 1)).toHaveLength(
    10,
  );
});
