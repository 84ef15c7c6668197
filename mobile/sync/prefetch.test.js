import { beforeEach, expect, test } from 'vitest';

import { failWithNetworkError, replyWith, replyWithError } from '../../test/fakes/httpAdapter.js';
import { addFinding, addPhotos, advanceFinding, getAnswerOwner } from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  pullCompletions,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { saveActionPlanFields } from '../operations/actionPlans.js';
import { saveFinding } from '../operations/findings.js';
import { prefetchFiles } from './prefetch.js';

let server;
let team;
let phone;
let tablet;
let draft;
let photo;

beforeEach(async () => {
  server = createFakeServer();
  team = await createSyncTeam(server);
  phone = await team.addPhone(team.supervisor);
  draft = await startTeamDraft(phone);
  photo = await addAnswerPhoto(phone, getAnswerOwner(draft));
  await syncPhones(phone);
  tablet = await team.addPhone(team.supervisor);
});

async function listDownloadedOwnerIds(context) {
  const photos = await listRows(context, 'photos');
  return photos.filter(({ localUri }) => localUri).map(({ ownerId }) => ownerId);
}

test('fetches the contents of the 50 latest inspections', async () => {
  const oldest = { completedAt: '2027-01-07T09:01:00.000+01:00' };
  const [, ...latestIds] = await pullCompletions(server, tablet, [oldest, ...Array(50).fill({})]);

  await prefetchFiles(tablet);

  const contents = await listRows(tablet, 'signedContents');
  expect(contents.map(({ inspectionId }) => inspectionId).sort()).toEqual(latestIds.sort());
});

test("fetches the photos of the user's drafts and unclosed findings", async () => {
  const { findingId } = await addFinding(phone, draft, { photoCount: 1 });
  const closedTarget = await addFinding(phone, draft, { photoCount: 1 });
  await advanceFinding(phone, closedTarget, ['start', 'markDone', 'close']);
  await syncPhones(phone, tablet);

  await prefetchFiles(tablet);

  expect(await listDownloadedOwnerIds(tablet)).toEqual([photo.ownerId, findingId]);
});

test('fetches a photo that is added to a finding after an earlier prefetch', async () => {
  const target = await addFinding(phone, draft);
  await syncPhones(phone, tablet);
  await prefetchFiles(tablet);
  await addPhotos(phone, target);
  await saveFinding(phone, { target, fields: {} });
  await syncPhones(phone, tablet);

  await prefetchFiles(tablet);

  expect(await listDownloadedOwnerIds(tablet)).toContain(target.findingId);
});

test("fetches a colleague's photo only once the user is responsible for its finding", async () => {
  const { findingId } = await addFinding(phone, draft, { photoCount: 1 });
  await syncPhones(phone);
  const colleaguePhone = await team.addPhone(team.colleague);
  await prefetchFiles(colleaguePhone);
  expect(await listDownloadedOwnerIds(colleaguePhone)).toEqual([]);
  const fields = { responsible: 'Ana Ruiz', responsibleUserId: team.colleague.id };
  await saveActionPlanFields(phone, { findingId, fields });
  await syncPhones(phone, colleaguePhone);

  await prefetchFiles(colleaguePhone);

  expect(await listDownloadedOwnerIds(colleaguePhone)).toEqual([findingId]);
});

test.each([
  [404, 'not_found'],
  [500, 'internal_server_error'],
  [503, 'media_unavailable'],
])('continues after a %i for one file', async (statusCode, errorCode) => {
  const [id] = await pullCompletions(server, tablet, [{}]);
  tablet.network.interceptNext(
    `GET /inspections/${id}/content`,
    replyWithError(statusCode, errorCode),
  );

  await prefetchFiles(tablet);

  expect(await listDownloadedOwnerIds(tablet)).toEqual([photo.ownerId]);
});

test('stops when the database is unavailable', async () => {
  const [id] = await pullCompletions(server, tablet, [{}]);
  tablet.network.interceptNext(
    `GET /inspections/${id}/content`,
    replyWithError(503, 'database_unavailable'),
  );

  await expect(prefetchFiles(tablet)).rejects.toMatchObject({ code: 'server_unavailable' });
});

test.each([
  ['a network failure', failWithNetworkError],
  ['a damaged reply', replyWith(200, new Uint8Array(1))],
])('fetches a photo at the call that follows %s', async (_, handleRequest) => {
  tablet.network.interceptNext(`GET /photos/${photo.id}`, handleRequest);
  await Promise.allSettled([prefetchFiles(tablet)]);

  await prefetchFiles(tablet);

  expect(await listDownloadedOwnerIds(tablet)).toEqual([photo.ownerId]);
});
