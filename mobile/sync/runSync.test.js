import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { failWithNetworkError } from '../../test/fakes/httpAdapter.js';
import { runBeforeReply } from '../../test/fakes/network.js';
import { addPhotos, getAnswerOwner } from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { addAnswerPhoto, startTeamDraft } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { getSyncOverview } from '../database/syncOverview.js';
import { hasUnsentWork } from '../database/syncStates.js';
import { isStorageFullError } from '../errors.js';
import { setAnswerValue } from '../operations/answers.js';
import { runSync } from './runSync.js';

let server;
let phone;
let owner;

beforeEach(async () => {
  server = createFakeServer();
  const team = await createSyncTeam(server);
  phone = await team.addPhone(team.inspector);
  owner = getAnswerOwner(await startTeamDraft(phone));
});

afterEach(() => vi.useRealTimers());

test('pushes, then uploads, then pulls', async () => {
  await addPhotos(phone, owner);

  await runSync(phone);

  expect(phone.network.listRoutes()).toEqual(['POST /sync', 'POST /photos', 'GET /sync']);
});

test('runs concurrent calls one after another', async () => {
  await Promise.all([runSync(phone), runSync(phone)]);

  expect(phone.network.listRoutes()).toEqual(['POST /sync', 'GET /sync', 'GET /sync']);
});

test('pulls after a slow upload, before the next file', async () => {
  await addPhotos(phone, owner, { count: 2 });
  phone.network.interceptNext(
    'POST /photos',
    runBeforeReply(() => phone.clock.advanceTime(60_000)),
  );

  await runSync(phone);

  expect(phone.network.listRoutes().slice(1)).toEqual([
    'POST /photos',
    'GET /sync',
    'POST /photos',
    'GET /sync',
  ]);
});

test('resets the upload backoff when it reaches the server after a network failure', async () => {
  await addPhotos(phone, owner);
  phone.network.interceptNext('POST /photos', failWithNetworkError);
  phone.network.interceptNext('GET /sync', failWithNetworkError);
  await expect(runSync(phone)).rejects.toMatchObject({ code: 'network_unreachable' });

  await runSync(phone);

  expect(await listRows(phone, 'photos')).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('changes nothing if the session has expired', async () => {
  await runSync(phone);
  await addPhotos(phone, owner);
  const previousState = await readStoredState(phone);
  server.expireAccessTokens();
  server.expireRefreshTokens();

  await expect(runSync(phone)).rejects.toMatchObject({ code: 'invalid_token' });

  expect(await readStoredState(phone)).toEqual(previousState);
});

describe.each(['POST /sync', 'POST /photos', 'GET /sync'])(
  'a disk that fills during %s',
  (route) => {
    let photo;
    let syncError;

    beforeEach(async () => {
      photo = await addAnswerPhoto(phone, owner);
      phone.network.interceptNext(
        route,
        runBeforeReply(() => {
          phone.disk.isFull = true;
        }),
      );
      syncError = await runSync(phone).catch((error) => error);
    });

    test('fails the sync with a full-disk error', () => {
      expect(isStorageFullError(syncError)).toBe(true);
    });

    test('loses nothing once there is space', async () => {
      phone.disk.isFull = false;

      await runSync(phone);

      expect(await hasUnsentWork(phone.database)).toBe(false);
      expect(
        await listRows(await phone.team.addPhone(phone.team.supervisor), 'photos'),
      ).toMatchObject([{ sha256: photo.sha256 }]);
    });
  },
);

describe('a phone whose clock is an hour behind', () => {
  beforeEach(async () => {
    vi.setSystemTime('2027-01-07T09:00:00.000Z');
    phone.clock.setTime('2027-01-07T08:00:00.000+00:00');
    await runSync(phone);
  });

  test('stores the offset', async () => {
    expect(await getSyncOverview(phone.database)).toMatchObject({ clockOffsetMs: 3_600_000 });
  });

  test('keeps the offset after a reply that took over 20 s', async () => {
    phone.network.interceptNext(
      'GET /sync',
      runBeforeReply(() => phone.clock.advanceTime(20_001)),
    );

    await runSync(phone);

    expect(await getSyncOverview(phone.database)).toMatchObject({ clockOffsetMs: 3_600_000 });
  });

  test('corrects updatedAt, but not answeredAt', async () => {
    await setAnswerValue(phone, { ...owner, value: 'na' });

    expect(await listRows(phone, 'answers')).toMatchObject([
      { updatedAt: '2027-01-07T09:00:00.000Z', answeredAt: '2027-01-07T08:00:00.000+00:00' },
    ]);
  });
});
