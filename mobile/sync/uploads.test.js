import { toRecord } from '@rondalog/domain/sync/records.js';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { replyWithError, replyWithHtml } from '../../test/fakes/httpAdapter.js';
import { buildTombstone } from '../../test/records.js';
import { getAnswerOwner, signDraft } from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  addTeamFinding,
  readPhotoBytes,
  restartApp,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { listInspections } from '../database/inspections.js';
import { getPhoto } from '../database/photos.js';
import { generateReport } from '../operations/generateReport.js';
import { pushChanges } from './push.js';
import { retryUploads, uploadNextFile } from './uploads.js';

let server;
let phone;
let draft;
let photo;

beforeEach(async () => {
  server = createFakeServer();
  const team = await createSyncTeam(server);
  phone = await team.addPhone(team.inspector);
  draft = await startTeamDraft(phone);
  photo = await addAnswerPhoto(phone, getAnswerOwner(draft));
  await pushChanges(phone);
});

afterEach(() => vi.useRealTimers());

const getUploadState = async () => (await getPhoto(phone.database, photo.id)).uploadState;

async function failUpload(failureCount) {
  phone.uploader.isFailing = true;
  for (let index = 0; index < failureCount; index += 1) {
    phone.clock.advanceTime(600_000);
    await uploadNextFile(phone);
  }
  phone.uploader.isFailing = false;
}

test("an upload stores the photo's remotePath and keeps its file", async () => {
  await syncPhones(phone);

  expect(await getPhoto(phone.database, photo.id)).toMatchObject({
    uploadState: 'uploaded',
    remotePath: `/photos/${photo.id}`,
    localUri: photo.localUri,
  });
});

test('a file waits until its owner has been pushed', async () => {
  await uploadNextFile(phone);
  await addTeamFinding(phone, { photoCount: 1 });

  expect(await uploadNextFile(phone)).toBe(false);
});

test('a report goes after photos and signatures', async () => {
  await signDraft(phone, draft);
  await generateReport(phone, draft);
  await addTeamFinding(phone, { photoCount: 1 });

  await syncPhones(phone);

  expect(phone.uploader.attempts.map((fields) => fields.fileType ?? 'photo')).toEqual([
    'photo',
    'signature',
    'photo',
    'report',
  ]);
});

test('an inspection is not synced while its photo waits', async () => {
  expect(await listInspections(phone.database, {}, { limit: 1, offset: 0 })).toMatchObject([
    { syncStatus: 'waiting' },
  ]);
});

test('a purged photo is uploaded again if a completion on this phone names it', async () => {
  const { team } = phone;
  await syncPhones(phone);
  await signDraft(phone, draft);
  const tombstone = buildTombstone(toRecord('photos', { ...photo, isSigned: false }));
  server.saveRecords(team.id, { photos: [tombstone] });

  await syncPhones(phone, phone);

  expect(await readPhotoBytes(await team.addPhone(team.supervisor), photo)).toEqual(photo.bytes);
});

describe('the backoff', () => {
  test.each([
    [1, 30_000],
    [2, 120_000],
    [3, 600_000],
  ])('after failure %i is %i ms', async (failureCount, delayMs) => {
    await failUpload(failureCount);

    phone.clock.advanceTime(delayMs - 1);
    expect(await uploadNextFile(phone)).toBe(false);
    phone.clock.advanceTime(1);
    expect(await uploadNextFile(phone)).toBe(true);
  });

  test('ends at the fourth failure, which marks the photo', async () => {
    await failUpload(4);
    phone.clock.advanceTime(86_400_000);

    await syncPhones(phone);

    expect(await getUploadState()).toBe('failed');
  });

  test('starts again after retryUploads', async () => {
    await failUpload(4);

    await retryUploads(phone, { uploadId: photo.id });
    await failUpload(1);

    expect(await listRows(phone, 'uploads')).toMatchObject([
      { uploadState: 'pending', failureCount: 1 },
    ]);
  });

  test('keeps the upload queued through a restart', async () => {
    await failUpload(1);
    phone.clock.advanceTime(30_000);

    await syncPhones(await restartApp(phone));

    expect(await getUploadState()).toBe('uploaded');
  });

  test('does not delay another file', async () => {
    await failUpload(1);
    await addAnswerPhoto(phone, getAnswerOwner(draft));

    await syncPhones(phone);

    expect(await listRows(phone, 'photos')).toMatchObject([
      { uploadState: 'pending' },
      { uploadState: 'uploaded' },
    ]);
  });

  test('is not prolonged by setting the clock back', async () => {
    await failUpload(1);
    phone.clock.advanceTime(-86_400_000);

    expect(await uploadNextFile(phone)).toBe(true);
  });
});

test.each([
  ['a Wi-Fi login page', 'pending', replyWithHtml(200)],
  ['a server error', 'pending', replyWithError(500, 'internal_server_error')],
  ['invalid_file', 'failed', replyWithError(400, 'invalid_file')],
  ["a proxy's 413", 'failed', replyWithHtml(413)],
])('%s leaves the photo %s', async (_, expectedState, handleRequest) => {
  phone.network.interceptNext('POST /photos', handleRequest);

  await uploadNextFile(phone);

  expect(await getUploadState()).toBe(expectedState);
});

test("owner_missing is not the upload's failure", async () => {
  phone.network.interceptNext('POST /photos', replyWithError(409, 'owner_missing'));

  await uploadNextFile(phone);

  expect(await listRows(phone, 'uploads')).toMatchObject([{ failureCount: 0 }]);
});

test.each([
  [429, 'too_many_requests'],
  [503, 'service_unavailable'],
])(
  "a %i with Retry-After ends the sync and is not the upload's failure",
  async (statusCode, errorCode) => {
    phone.network.interceptNext(
      'POST /photos',
      replyWithError(statusCode, errorCode, { 'retry-after': '5' }),
    );

    await expect(syncPhones(phone)).rejects.toMatchObject({ details: { statusCode } });

    expect(await listRows(phone, 'uploads')).toMatchObject([{ failureCount: 0, retryAtMs: 0 }]);
  },
);

describe('an upload that takes a minute', () => {
  async function uploadSlowly(options) {
    vi.useFakeTimers();
    phone.uploader.delayMs = 60_000;
    await Promise.all([uploadNextFile(phone, options), vi.runAllTimersAsync()]);
  }

  test('succeeds while it advances', async () => {
    await uploadSlowly();

    expect(await getUploadState()).toBe('uploaded');
  });

  test('reports its progress', async () => {
    const onProgress = vi.fn();

    await uploadSlowly({ onProgress });

    expect(onProgress).toHaveBeenCalledWith({
      stage: 'upload',
      id: photo.id,
      uploadType: 'photo',
      fraction: 0.5,
    });
  });

  test('times out if it stalls', async () => {
    phone.uploader.isStalled = true;

    await uploadSlowly();

    expect(await listRows(phone, 'uploads')).toMatchObject([{ errorCode: 'request_timeout' }]);
  });
});
