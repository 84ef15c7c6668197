import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createJpeg } from '../../../test/images.js';
import { buildPhotoUpload } from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import {
  buildPdf,
  listFilePaths,
  MULTIPART_TRAILER,
  startUpload,
} from '../../../test/server/uploads.js';
import { Photo } from './media.entities.js';

let server;
let client;
let draft;
let fields;
let jpeg;
let teamDirectory;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  client = await server.createTeamClient();
  const records = await pushDraft(client);
  draft = records.draft;
  fields = buildPhotoUpload(records.finding);
  jpeg = await createJpeg();
  teamDirectory = path.join(server.config.MEDIA_DIRECTORY, client.user.teamId);
});

function uploadPhoto(bytes = jpeg) {
  return client.upload('/photos', fields, bytes);
}

async function downloadPhoto() {
  return (await client.download(`/photos/${fields.id}`).expect(200)).body;
}

function findPhotoRow() {
  return server.manager.findOneBy(Photo, { id: fields.id });
}

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function getPhotoPath() {
  return path.join(teamDirectory, `${fields.id}-${hashBytes(jpeg)}.jpg`);
}

/** Returns a spy on `methodName` of every FileHandle, until the test ends. */
async function spyOnFileHandles(methodName) {
  const fileHandle = await fs.open(server.config.MEDIA_DIRECTORY);
  await fileHandle.close();
  const spy = vi.spyOn(Object.getPrototypeOf(fileHandle), methodName);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Starts the upload of `jpeg`, and returns once the server has opened a temporary file for it. */
async function startPartialUpload() {
  const upload = startUpload(client, '/photos', fields);
  upload.request.write(jpeg.subarray(0, 1000));
  await expect.poll(() => listFilePaths(teamDirectory), { timeout: 10_000 }).toHaveLength(1);
  return upload;
}

describe('durability', () => {
  test('syncs the file, then its directories, before the row commits', async () => {
    const syncCalls = [];
    (await spyOnFileHandles('sync')).mockImplementation(async function recordSyncCall() {
      syncCalls.push({
        inode: (await this.stat()).ino,
        isPublished: (await listFilePaths(teamDirectory)).includes(getPhotoPath()),
        row: await findPhotoRow(),
      });
    });

    await uploadPhoto().expect(200);

    const getInode = async (filePath) => (await fs.stat(filePath)).ino;
    expect(syncCalls).toEqual(
      expect.arrayContaining([
        { inode: await getInode(getPhotoPath()), isPublished: false, row: null },
        { inode: await getInode(teamDirectory), isPublished: true, row: null },
        { inode: await getInode(server.config.MEDIA_DIRECTORY), isPublished: true, row: null },
      ]),
    );
  });

  test.each(['appendFile', 'sync'])(
    'stores no file and no row when %s fails',
    async (methodName) => {
      const error = Object.assign(new Error('No space left'), { code: 'ENOSPC' });
      (await spyOnFileHandles(methodName)).mockRejectedValue(error);

      await uploadPhoto().expect(503);

      expect(await listFilePaths(teamDirectory)).toEqual([]);
      expect(await findPhotoRow()).toBeNull();
    },
  );

  test('removes the temporary file of an aborted request', async () => {
    const { request } = await startPartialUpload();

    request.destroy();

    await expect.poll(() => listFilePaths(teamDirectory), { timeout: 10_000 }).toEqual([]);
  });

  test.each([
    ['owner_missing', () => ({ ownerId: randomUUID() })],
    ['unknown_checkpoint', () => ({ checkpointId: randomUUID() })],
    ['invalid_request', () => ({ ownerType: 'site' })],
  ])('leaves no file after the refusal %s', async (errorCode, buildOverrides) => {
    const { body } = await client.upload('/photos', { ...fields, ...buildOverrides() }, jpeg);

    expect(body.errorCode).toBe(errorCode);
    expect(await listFilePaths(teamDirectory)).toEqual([]);
  });

  test("accepts the team's pushes while a file is still arriving", async () => {
    const { request, replyPromise } = await startPartialUpload();

    await pushDraft(client);
    request.write(jpeg.subarray(1000));
    request.end(MULTIPART_TRAILER);

    expect(await replyPromise).toMatchObject({ remotePath: `/photos/${fields.id}` });
  });
});

describe('concurrent uploads', () => {
  test.each([
    ['a missing owner', () => ({ ownerId: randomUUID() })],
    ['an unknown checkpoint', () => ({ checkpointId: randomUUID() })],
  ])('are stored although every second one has %s', async (description, buildOverrides) => {
    const uploads = Array.from({ length: 8 }, (_, index) => ({
      ...fields,
      id: randomUUID(),
      ...(index % 2 === 1 && buildOverrides()),
    }));

    const responses = await Promise.all(
      uploads.map((upload) => client.upload('/photos', upload, jpeg)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 409, 200, 409, 200, 409, 200, 409]);
    expect(await listFilePaths(teamDirectory)).toHaveLength(4);
  });
});

describe('one id uploaded more than once', () => {
  test('keeps one file, which matches its row, of concurrent uploads that differ', async () => {
    const responses = await sendConcurrently(8, async () => uploadPhoto(await createJpeg()));

    expect(countStatuses(responses)).toEqual({ 200: 8 });
    expect(await listFilePaths(teamDirectory)).toHaveLength(1);
    expect(hashBytes(await downloadPhoto())).toBe((await findPhotoRow()).sha256);
  });

  test('keeps the first report', async () => {
    const reportFields = { id: randomUUID(), inspectionId: draft.id, fileType: 'report' };
    await client.upload('/files', reportFields, buildPdf(100));

    const { body } = await client.upload('/files', reportFields, buildPdf(200));

    expect((await client.download(body.remotePath)).body).toEqual(buildPdf(100));
  });

  test('does not replace the file on a repeat', async () => {
    await uploadPhoto();
    const { ino } = await fs.stat(getPhotoPath());

    await uploadPhoto().expect(200);

    expect((await fs.stat(getPhotoPath())).ino).toBe(ino);
  });

  test('stores the file again if it is missing', async () => {
    await uploadPhoto();
    await fs.rm(getPhotoPath());

    await uploadPhoto();

    expect(await downloadPhoto()).toEqual(jpeg);
  });
});

describe('after a restore that lost the row and left the file', () => {
  beforeEach(async () => {
    await uploadPhoto();
    await server.deleteRecord('photos', fields.id);
  });

  test('serves the same content once it is uploaded again', async () => {
    await uploadPhoto();

    expect(await downloadPhoto()).toEqual(jpeg);
  });

  test('serves different content without overwriting the old file', async () => {
    const otherJpeg = await createJpeg();

    await uploadPhoto(otherJpeg);

    expect(await downloadPhoto()).toEqual(otherJpeg);
    expect(await fs.readFile(getPhotoPath())).toEqual(jpeg);
  });
});

describe('paths', () => {
  test("ignores the request's file name", async () => {
    await client
      .send('post', '/photos')
      .field(fields)
      .attach('file', jpeg, { filepath: '../../outside.jpg' })
      .expect(200);

    expect(await listFilePaths(teamDirectory)).toEqual([getPhotoPath()]);
  });

  test('refuses an id that is a relative path', async () => {
    const filePaths = await listFilePaths(server.config.MEDIA_DIRECTORY);

    await client.upload('/photos', { ...fields, id: `../${fields.id}` }, jpeg).expect(400);

    expect(await listFilePaths(server.config.MEDIA_DIRECTORY)).toEqual(filePaths);
  });

  test.each(['/photos/..%2F..%2Foutside', '/files/..%2Ftmp', '/photos/%00'])(
    'replies 404 to %s',
    async (route) => {
      const { body } = await client.send('get', route);

      expect(body).toMatchObject({ statusCode: 404, errorCode: 'not_found' });
    },
  );

  test('logs the path of a missing file and replies 503 without it', async () => {
    await uploadPhoto();
    await fs.rm(getPhotoPath());
    const errorLogs = captureErrorLogs();

    const { body } = await client.send('get', `/photos/${fields.id}`);

    expect(body.message).toBe('The media directory is unavailable (ENOENT); retry later');
    expect(errorLogs).toEqual([expect.stringContaining(getPhotoPath())]);
  });
});
