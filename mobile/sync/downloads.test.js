import { beforeEach, describe, expect, test, vi } from 'vitest';

import { failWithNetworkError, replyWith, replyWithError } from '../../test/fakes/httpAdapter.js';
import { buildCompletionRecord, buildDraftRecord } from '../../test/records.js';
import {
  addFinding,
  addPhotos,
  advanceFinding,
  getAnswerOwner,
  signDraft,
} from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  readPhotoBytes,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { saveActionPlanFields } from '../operations/actionPlans.js';
import { saveFinding } from '../operations/findings.js';
import { loadPhotoFile, loadSignedContent } from './downloads.js';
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

/** Pulls one completed inspection to the tablet for each of `contentOverrides`; returns their ids. */
async function pullCompletions(contentOverrides) {
  const zone = { id: team.location.zoneId, siteId: team.location.siteId };
  const inspections = contentOverrides.map((overrides) =>
    buildCompletionRecord(buildDraftRecord({ zone, inspector: team.inspector }), overrides),
  );
  server.saveRecords(team.id, { inspections });
  await syncPhones(tablet);
  return inspections.map(({ id }) => id);
}

async function listDownloadedOwnerIds(context) {
  const photos = await listRows(context, 'photos');
  return photos.filter(({ localUri }) => localUri).map(({ ownerId }) => ownerId);
}

describe('loadSignedContent', () => {
  test('stores the content byte for byte', async () => {
    await signDraft(phone, draft);
    await syncPhones(phone, tablet);

    await loadSignedContent(tablet, draft.inspectionId);

    expect(await listRows(tablet, 'signedContents')).toEqual(
      await listRows(phone, 'signedContents'),
    );
  });

  test('needs no network the second time', async () => {
    const [inspectionId] = await pullCompletions([{}]);
    await loadSignedContent(tablet, inspectionId);
    tablet.networkStatus.setConnected(false);

    expect(await loadSignedContent(tablet, inspectionId)).toMatchObject({ inspectionId });
  });

  test('stores no content that does not match contentHash', async () => {
    const [id] = await pullCompletions([{}]);
    tablet.network.interceptNext(
      `GET /inspections/${id}/content`,
      replyWith(200, { signedContent: '{}' }),
    );

    await expect(loadSignedContent(tablet, id)).rejects.toThrow('does not match contentHash');

    expect(await listRows(tablet, 'signedContents')).toEqual([]);
  });

  test('throws app_outdated for a newer format', async () => {
    const [id] = await pullCompletions([{ formatVersion: 99 }]);

    await expect(loadSignedContent(tablet, id)).rejects.toMatchObject({ code: 'app_outdated' });
  });
});

describe('loadPhotoFile', () => {
  test('downloads once for concurrent calls', async () => {
    await Promise.all([loadPhotoFile(tablet, photo.id), loadPhotoFile(tablet, photo.id)]);

    expect(tablet.network.listRoutes()).toEqual([`GET /photos/${photo.id}`]);
  });

  test('downloads an uploaded photo whose file is gone', async () => {
    await phone.fileStorage.deleteFile(photo.localUri);

    expect(await readPhotoBytes(phone, photo)).toEqual(photo.bytes);
  });

  test('keeps no truncated file', async () => {
    tablet.network.interceptNext(
      `GET /photos/${photo.id}`,
      replyWith(200, photo.bytes.subarray(0, 100)),
    );

    await expect(loadPhotoFile(tablet, photo.id)).rejects.toThrow('does not match sha256');

    expect(tablet.disk.listDocuments()).toEqual([]);
  });

  test('succeeds after an attempt on a full disk', async () => {
    vi.spyOn(tablet.fileStorage, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(loadPhotoFile(tablet, photo.id)).rejects.toThrow('ENOSPC');

    expect(await readPhotoBytes(tablet, photo)).toEqual(photo.bytes);
  });

  test('throws photo_not_uploaded for a photo that only another phone has', async () => {
    const { id } = await addAnswerPhoto(phone, getAnswerOwner(draft));

    await expect(loadPhotoFile(tablet, id)).rejects.toMatchObject({ code: 'photo_not_uploaded' });
  });
});

describe('prefetchFiles', () => {
  test('fetches the contents of the 50 latest inspections', async () => {
    const oldest = { completedAt: '2027-01-07T09:01:00.000+01:00' };
    const [, ...latestIds] = await pullCompletions([oldest, ...Array(50).fill({})]);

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
    const [id] = await pullCompletions([{}]);
    tablet.network.interceptNext(
      `GET /inspections/${id}/content`,
      replyWithError(statusCode, errorCode),
    );

    await prefetchFiles(tablet);

    expect(await listDownloadedOwnerIds(tablet)).toEqual([photo.ownerId]);
  });

  test('stops when the database is unavailable', async () => {
    const [id] = await pullCompletions([{}]);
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
});
