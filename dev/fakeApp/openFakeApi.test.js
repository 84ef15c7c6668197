import { beforeEach, expect, test } from 'vitest';

import { buildTeam, buildUser } from '../../test/builders.js';
import { downloadBytes, pullRecord, pushDraft, uploadPhoto } from '../../test/contract/support.js';
import { createClient, signIn, toFakeBackend } from '../apiClient.js';
import { createFakeApi } from '../fakeApi.js';
import { BACKUP_FILE_NAME, openFakeApi } from './openFakeApi.js';

const team = buildTeam();
const user = buildUser({ teamId: team.id });

let seedPhoto;
let options;
let client;

beforeEach(async () => {
  const seedFiles = new Map();
  const seedApi = createFakeApi({ fileStore: seedFiles });
  seedApi.addTeam({ team, users: [user] });
  const seedClient = await signIn(toFakeBackend(seedApi), user.email);
  seedPhoto = await uploadPhoto(seedClient, (await pushDraft(seedClient)).finding);
  seedFiles.set(BACKUP_FILE_NAME, Buffer.from(seedApi.createBackup()));

  options = { storage: new Map(), fetchSeedFile: async (fileName) => seedFiles.get(fileName) };
  client = await signIn(toFakeBackend(await openFakeApi(options)), user.email);
});

/** Returns a client with the same token, on a fake API that is opened again. */
async function reloadApp() {
  return createClient(toFakeBackend(await openFakeApi(options)), {
    accessToken: client.accessToken,
  });
}

test('serves a photo of the seed', async () => {
  expect(await downloadBytes(client, seedPhoto.remotePath)).toEqual(seedPhoto.bytes);
});

test('keeps the session and a pushed record across a reload', async () => {
  const { site } = await pushDraft(client);

  expect(await pullRecord(await reloadApp(), 'sites', site.id)).toEqual(site);
});

test('keeps an uploaded photo across a reload', async () => {
  const { remotePath, bytes } = await uploadPhoto(client, (await pushDraft(client)).finding);

  expect(await downloadBytes(await reloadApp(), remotePath)).toEqual(bytes);
});
