import { PUSHED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildItems } from '../../test/builders.js';
import { replyWithHtml, waitForAbort } from '../../test/fakes/httpAdapter.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  advanceFinding,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  invalidateRow,
  listProblems,
  restartApp,
  startTeamDraft,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { hasUnsentWork } from '../database/syncStates.js';
import { markUnansweredNotApplicable } from '../operations/answers.js';
import { pushChanges } from './push.js';

let phone;
let proxyLimitBytes;

beforeEach(async () => {
  proxyLimitBytes = Infinity;
  const server = createFakeServer();
  const httpAdapter = (request) =>
    request.data?.length > proxyLimitBytes ? replyWithHtml(413)() : server.httpAdapter(request);
  const team = await createSyncTeam({ ...server, httpAdapter });
  phone = await team.addPhone(team.inspector);
});

afterEach(() => vi.useRealTimers());

function listRecordCounts() {
  return phone.network
    .listPushBodies()
    .map((body) => PUSHED_ENTITY_TYPES.flatMap((entityType) => body[entityType] ?? []).length);
}

/** Starts a draft whose record has about 2,150 bytes for each item. */
function startLargeDraft(itemCount) {
  const items = buildItems([itemCount], { guidance: 'ñ'.repeat(1000) });
  return startDraft(phone, { items, location: phone.team.location });
}

test('sends nothing if nothing is queued', async () => {
  await pushChanges(phone);

  expect(phone.network.listRoutes()).toEqual([]);
});

test("sends none of the phone's own fields", async () => {
  const draft = await startTeamDraft(phone);
  await addPhotos(phone, getAnswerOwner(draft));
  await signDraft(phone, draft);

  await pushChanges(phone);

  const [body] = phone.network.listPushBodies();
  expect(JSON.stringify(body)).not.toMatch(
    /syncState|uploadState|localUri|signaturePath|reportPath/,
  );
});

test('sends after a restart what was queued before it', async () => {
  await startTeamDraft(phone);

  await pushChanges(await restartApp(phone));

  expect(await listRows(phone, 'inspections')).toMatchObject([{ syncState: 'synced' }]);
});

test('keeps a deferred record queued', async () => {
  const { siteId } = await addSiteWithZone(phone, { siteName: 'Depot' });
  await invalidateRow(phone, 'sites', siteId);

  await pushChanges(phone);

  expect(await listRows(phone, 'zones')).toMatchObject([{}, { siteId, syncState: 'local' }]);
});

test.each([200, 403, 511])('a Wi-Fi login page with status %i changes nothing', async (status) => {
  await startTeamDraft(phone);
  const previousState = await readStoredState(phone);
  phone.network.interceptNext('POST /sync', replyWithHtml(status));

  await expect(pushChanges(phone)).rejects.toMatchObject({ code: 'unexpected_response' });

  expect(await readStoredState(phone)).toEqual(previousState);
});

describe('606 records', () => {
  beforeEach(async () => {
    const location = await addSiteWithZone(phone, { siteName: 'Depot' });
    const draft = await startDraft(phone, { items: buildItems([300]), location });
    await markUnansweredNotApplicable(phone, { ...draft, sectionName: 'Section A' });
    await pushChanges(phone);
  });

  test('go in batches of at most 500', () => {
    expect(listRecordCounts()).toEqual([500, 106]);
  });

  test('go parents first, so that none is deferred', async () => {
    expect(await hasUnsentWork(phone.database)).toBe(false);
  });
});

test.each([
  ['a batch has at most 1 MB of UTF-8', [200, 200, 200], [2, 1]],
  ['a larger record goes alone', [1, 500, 1], [1, 1, 1]],
])('%s', async (_, itemCounts, expectedDraftCounts) => {
  for (const itemCount of itemCounts) {
    await startLargeDraft(itemCount);
  }

  await pushChanges(phone);

  expect(phone.network.listPushBodies().map((body) => body.inspections.length)).toEqual(
    expectedDraftCounts,
  );
});

describe('after a 413', () => {
  test('the batch is halved until it is accepted', async () => {
    await addSiteWithZone(phone, { siteName: 'Depot' });
    await addSiteWithZone(phone, { siteName: 'Quarry' });
    phone.network.interceptNext('POST /sync', replyWithHtml(413));
    phone.network.interceptNext('POST /sync', replyWithHtml(413));

    await pushChanges(phone);

    expect(listRecordCounts().slice(0, 3)).toEqual([8, 4, 2]);
    expect(await hasUnsentWork(phone.database)).toBe(false);
  });

  test('a finding still shares its batch with its plan', async () => {
    const draft = await startTeamDraft(phone);
    for (let index = 0; index < 3; index += 1) {
      await advanceFinding(phone, await addFinding(phone, draft), []);
    }
    proxyLimitBytes = 1400;

    await pushChanges(phone);

    const listIdsByBatch = (entityType) =>
      phone.network.listPushBodies().map((body) => body[entityType]?.map(({ id }) => id));
    expect(listIdsByBatch('actionPlans')).toEqual(listIdsByBatch('findings'));
    expect(await hasUnsentWork(phone.database)).toBe(false);
  });

  test('a record that is too large alone is refused, and the others sync', async () => {
    await startLargeDraft(10);
    await startTeamDraft(phone);
    proxyLimitBytes = 5000;

    await pushChanges(phone);

    expect(await listRows(phone, 'inspections')).toMatchObject([
      { syncState: 'refused' },
      { syncState: 'synced' },
    ]);
    expect(await listProblems(phone)).toMatchObject([{ errorCode: 'payload_too_large' }]);
  });
});

describe('after a timeout of four records', () => {
  beforeEach(async () => {
    await addSiteWithZone(phone, { siteName: 'Depot' });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    phone.network.interceptNext('POST /sync', (request) => {
      const response = waitForAbort(request);
      vi.advanceTimersByTime(20_000);
      return response;
    });
    await expect(pushChanges(phone)).rejects.toMatchObject({ code: 'request_timeout' });
    phone.network.clearRequests();
  });

  test('the next push starts with two, even after a restart', async () => {
    await pushChanges(await restartApp(phone));

    expect(listRecordCounts()[0]).toBe(2);
  });

  test('batches return to their full size once the queue has been sent', async () => {
    await pushChanges(phone);
    await addSiteWithZone(phone, { siteName: 'Quarry' });

    await pushChanges(phone);

    expect(listRecordCounts().at(-1)).toBe(4);
  });
});
