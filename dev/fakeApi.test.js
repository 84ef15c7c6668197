// What the fake adds to the API. test/contract covers its endpoints.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildTeam, buildUser } from '../test/builders.js';
import { downloadBytes, pullRecord, pushDraft } from '../test/contract/support.js';
import { createJpeg } from '../test/images.js';
import { listOutcomes } from '../test/pushes.js';
import { buildPhotoUpload, buildSiteRecord } from '../test/records.js';
import { readBody, signIn, toFakeBackend } from './apiClient.js';
import { createFakeApi } from './fakeApi.js';
import { createUploadForm } from './uploadForm.js';

const jpeg = await createJpeg();
const site = buildSiteRecord();

let fakeApi;
let client;
let photoFields;

async function startFakeApi(options) {
  const team = buildTeam();
  const user = buildUser({ teamId: team.id });
  fakeApi = createFakeApi(options);
  fakeApi.addTeam({ team, users: [user] });
  client = await signIn(toFakeBackend(fakeApi), user.email);
  photoFields = buildPhotoUpload((await pushDraft(client)).finding);
}

beforeEach(() => startFakeApi());

describe('the slow switch', () => {
  beforeEach(() => {
    vi.useFakeTimers();
    Object.assign(fakeApi.switches, { slow: true, delayMs: 1000 });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  test('delays a reply by delayMs', async () => {
    const startMs = Date.now();
    const pendingDelayMs = client.pull().then(() => Date.now() - startMs);

    await vi.runAllTimersAsync();

    expect(await pendingDelayMs).toBe(1000);
  });

  test('lets an abort end a push before it is stored', async () => {
    const abortController = new AbortController();
    const pendingResponse = client.post(
      '/sync',
      { sites: [site] },
      { signal: abortController.signal },
    );
    await vi.advanceTimersByTimeAsync(550);

    abortController.abort();

    await expect(pendingResponse).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    expect(fakeApi.createBackup()).not.toContain(site.id);
  });

  test("reports an upload's progress in steps", async () => {
    vi.useRealTimers();
    fakeApi.switches.delayMs = 0;
    const onUploadProgress = vi.fn();

    await client.post('/photos', createUploadForm(photoFields, { content: jpeg }), {
      onUploadProgress,
    });

    expect(onUploadProgress).toHaveBeenCalledTimes(10);
    expect(onUploadProgress.mock.lastCall).toMatchObject([
      { loaded: jpeg.length, total: jpeg.length },
    ]);
  });
});

test('the offline switch fails a request as a lost connection does', async () => {
  fakeApi.switches.offline = true;

  await expect(client.pull()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

describe('the refusing switch', () => {
  beforeEach(() => {
    fakeApi.switches.refusing = true;
  });

  test('refuses each pushed record', async () => {
    const { status, data } = await client.push({ sites: [site] });

    expect([status, listOutcomes(data)]).toEqual([403, ['refused 403 forbidden']]);
  });

  test('refuses an upload', async () => {
    expect((await client.upload('/photos', photoFields, jpeg)).status).toBe(403);
  });

  test('allows a pull', async () => {
    expect((await client.pull()).status).toBe(200);
  });
});

describe('a restored backup', () => {
  let laterCheckpointId;

  beforeEach(async () => {
    const backup = fakeApi.createBackup();
    laterCheckpointId = (await readBody(client.push({ sites: [site] }))).checkpointId;
    fakeApi.restoreBackup(backup);
  });

  test('has the earlier records and not the later ones', async () => {
    expect(await pullRecord(client, 'findings', photoFields.ownerId)).toBeDefined();
    expect(await pullRecord(client, 'sites', site.id)).toBeUndefined();
  });

  test('does not know a later checkpoint', async () => {
    const { data } = await client.pull({ checkpointId: laterCheckpointId });

    expect(data.errorCode).toBe('unknown_checkpoint');
  });
});

test('reads a file part with readFilePart', async () => {
  await startFakeApi({ readFilePart: async () => jpeg });

  const { remotePath } = await readBody(client.upload('/photos', photoFields, 'file:///photo.jpg'));

  expect(await downloadBytes(client, remotePath)).toEqual(jpeg);
});
