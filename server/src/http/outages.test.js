import fs from 'node:fs/promises';
import { Readable } from 'node:stream';

import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createScratchDatabase } from '../../../dev/stack/database.js';
import { createJpeg } from '../../../test/images.js';
import { buildPhotoUpload, buildSiteRecord } from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { startTcpProxy } from '../../../test/server/tcpProxy.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { MediaStorageService } from '../media/mediaStorage.service.js';
import { runTeamWrite } from '../sync/teamWrite.js';

const DATABASE_UNAVAILABLE_BODY = {
  statusCode: 503,
  errorCode: 'database_unavailable',
  message: 'The database is unavailable; retry later',
};

let databaseProxy;
let server;
let client;
let finding;

beforeAll(async () => {
  const database = await createScratchDatabase();
  databaseProxy = await startTcpProxy(database.url);
  server = await startTestServer({ DATABASE_URL: databaseProxy.url });
  client = await server.createTeamClient();
  ({ finding } = await pushDraft(client));
  return async () => {
    await server.close();
    await databaseProxy.stop();
    await database.drop();
  };
});

async function uploadPhoto() {
  return client.upload('/photos', buildPhotoUpload(finding), await createJpeg());
}

/** Ends this database's sessions that match the SQL `condition`, and waits until they have ended. */
function terminateSessions(condition) {
  return server.manager.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND ${condition}`,
  );
}

describe('the database', () => {
  test.each([
    ['a pull', () => client.pull()],
    ['a push', () => client.push({ sites: [buildSiteRecord()] })],
    ['a code request', () => server.postCode('ana@example.com')],
    ['a refresh', () => server.postRefresh('token')],
  ])('gives %s a 503 while it is unreachable', async (description, sendRequest) => {
    await databaseProxy.stop();
    onTestFinished(databaseProxy.start);

    expect((await sendRequest()).body).toEqual(DATABASE_UNAVAILABLE_BODY);
  });

  test('gives a 503 when it ends the connection during a statement', async () => {
    const { body } = await runTeamWrite(server.manager, client.user, async () => {
      const [response] = await Promise.all([
        client.push({ sites: [buildSiteRecord()] }),
        waitForBlockedQuery(server.manager).then(() =>
          terminateSessions("wait_event_type = 'Lock'"),
        ),
      ]);
      return response;
    });

    expect(body).toEqual(DATABASE_UNAVAILABLE_BODY);
  });

  test('gives a 503 when it ends the connection between two statements', async () => {
    vi.spyOn(MediaStorageService.prototype, 'publishFiles').mockImplementationOnce(() =>
      expect
        .poll(() => terminateSessions("state = 'idle in transaction'"), { timeout: 10_000 })
        .not.toEqual([]),
    );

    expect((await uploadPhoto()).body).toEqual(DATABASE_UNAVAILABLE_BODY);
  });

  test('serves requests and jobs again after an outage, without a restart', async () => {
    await databaseProxy.stop();
    await client.pull().expect(503);

    await databaseProxy.start();

    expect(await server.signIn(client.user.email)).toMatchObject({ user: client.user });
  });
});

describe('the media directory', () => {
  async function runWithoutDirectory(action) {
    const { MEDIA_DIRECTORY } = server.config;
    await fs.rename(MEDIA_DIRECTORY, `${MEDIA_DIRECTORY}-moved`);
    return action().finally(() => fs.rename(`${MEDIA_DIRECTORY}-moved`, MEDIA_DIRECTORY));
  }

  test.each(['ENOSPC', 'EACCES', 'EROFS'])('gives an upload a 503 on %s', async (code) => {
    vi.spyOn(fs, 'open').mockRejectedValueOnce(Object.assign(new Error(code), { code }));

    expect((await uploadPhoto()).body).toEqual({
      statusCode: 503,
      errorCode: 'media_unavailable',
      message: `The media directory is unavailable (${code}); retry later`,
    });
  });

  test('gives an upload a 503 while it is missing', async () => {
    const { body } = await runWithoutDirectory(uploadPhoto);

    expect(body).toMatchObject({ statusCode: 503, errorCode: 'media_unavailable' });
  });

  test('gives a download a 503 when the file cannot be read', async () => {
    const { body } = await uploadPhoto();
    const error = Object.assign(new Error('EIO'), { code: 'EIO' });
    const stream = new Readable({ read: () => stream.destroy(error) });
    vi.spyOn(fs, 'open').mockResolvedValueOnce({ createReadStream: () => stream });

    const response = await client.send('get', body.remotePath).expect(503);

    expect(response.body).toMatchObject({ errorCode: 'media_unavailable' });
  });

  test('does not stop a push while it is missing', async () => {
    const { status } = await runWithoutDirectory(async () =>
      client.push({ sites: [buildSiteRecord()] }),
    );

    expect(status).toBe(200);
  });

  test('accepts uploads again once it is back, without a restart', async () => {
    await runWithoutDirectory(uploadPhoto);

    expect((await uploadPhoto()).status).toBe(200);
  });
});
