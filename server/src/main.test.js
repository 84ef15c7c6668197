import { exec } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { startApiServer } from '../../dev/stack/apiServer.js';
import { SERVER_DIRECTORY } from '../../dev/stack/directories.js';
import { buildEmail, buildTeamFields } from '../../test/server/builders.js';
import { createClient, pushDraft } from '../../test/server/client.js';
import { runNodeCommand } from '../../test/server/commands.js';
import { createServerResources } from '../../test/server/serverResources.js';
import {
  buildPdf,
  listFilePaths,
  MULTIPART_TRAILER,
  startUpload,
} from '../../test/server/uploads.js';
import { runWithDatabase } from './database/dataSource.js';
import { createTeam } from './team/teams.js';

const BUILD_ARGS = ['dist/main.js'];
const POLL_OPTIONS = { timeout: 10_000 };

let resources;

beforeAll(async () => {
  await promisify(exec)('npm run build', { cwd: SERVER_DIRECTORY });
});

beforeEach(async () => {
  resources = await createServerResources();
  return resources.close;
});

function runBuiltServer(environmentOverrides) {
  return runNodeCommand(BUILD_ARGS, { ...resources.environment, ...environmentOverrides });
}

async function createTeamClient(url) {
  const fields = buildTeamFields();
  const { email } = fields;
  await runWithDatabase(resources.database.url, (manager) => createTeam(manager, fields));
  await supertest(url).post('/auth/code').send({ email });
  const code = await resources.smtpSink.waitForCode(email);
  return createClient(url, (await supertest(url).post('/auth/verify').send({ email, code })).body);
}

describe('the built server', () => {
  test('migrates an empty database, creates MEDIA_DIRECTORY and serves requests', async () => {
    const mediaDirectory = path.join(resources.environment.MEDIA_DIRECTORY, 'new');
    const environment = { ...resources.environment, MEDIA_DIRECTORY: mediaDirectory };
    const apiServer = await startApiServer(environment, { args: BUILD_ARGS });
    onTestFinished(apiServer.close);

    const response = await supertest(apiServer.url)
      .post('/auth/code')
      .send({ email: buildEmail() });

    expect(response.status).toBe(204);
  });

  test('finishes an upload in flight after SIGTERM, and exits with 0', async () => {
    const apiServer = await startApiServer(resources.environment, { args: BUILD_ARGS });
    onTestFinished(apiServer.close);
    const client = await createTeamClient(apiServer.url);
    const fields = { inspectionId: (await pushDraft(client)).draft.id, fileType: 'report' };
    const { request, replyPromise } = startUpload(client, '/files', fields);
    const listMediaFiles = () => listFilePaths(resources.environment.MEDIA_DIRECTORY);
    await expect.poll(listMediaFiles, POLL_OPTIONS).toHaveLength(1);

    apiServer.close();
    const getHealth = () =>
      supertest(apiServer.url)
        .get('/health')
        .catch(({ message }) => message);
    await expect.poll(getHealth, POLL_OPTIONS).toMatch('ECONNREFUSED');
    request.write(buildPdf());
    request.end(MULTIPART_TRAILER);

    expect(await replyPromise).toHaveProperty('remotePath');
    await expect(apiServer.waitForExit()).resolves.toBeUndefined();
  });

  test('exits without a change when a newer release has migrated the database', async () => {
    await runWithDatabase(resources.database.url, async (manager) => {
      await manager.query("INSERT INTO migrations (timestamp, name) VALUES (1, 'Later')");

      const { exitCode, stderr } = await runBuiltServer();

      expect(exitCode).toBe(1);
      expect(stderr).toContain('a newer release of Rondalog has migrated this database (Later)');
      expect(await manager.query("SELECT FROM pg_namespace WHERE nspname = 'pgboss'")).toEqual([]);
    });
  });

  test('logs an unhandled rejection without its properties, and exits with 1', async () => {
    const script = `
      await import('./dist/main.js');
      Promise.reject(Object.assign(new Error('Fault'), { parameters: ['Guard missing'] }));`;

    const { exitCode, stdout, stderr } = await runNodeCommand(
      ['--input-type=module'],
      { ...resources.environment, LOG_LEVEL: 'warn', LOG_FORMAT: 'json' },
      script,
    );

    expect(exitCode).toBe(1);
    expect(stdout + stderr).toMatch(/"level":"fatal".*"message":"Error: Fault/);
    expect(stdout + stderr).not.toContain('Guard missing');
  });

  test('exits when a setting is missing', async () => {
    const result = await runBuiltServer({ JWT_SECRET: '' });

    expect(result).toMatchObject({ exitCode: 1, stderr: 'JWT_SECRET: is required\n' });
  });

  test('exits when the database does not exist, without printing its URL', async () => {
    await resources.database.drop();

    const { exitCode, stderr } = await runBuiltServer();

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL.*does not exist/);
    expect(stderr).not.toContain(resources.database.url);
  });

  test('exits when MEDIA_DIRECTORY is a file', async () => {
    const filePath = path.join(resources.environment.MEDIA_DIRECTORY, 'file');
    await writeFile(filePath, '');

    const { exitCode, stderr } = await runBuiltServer({ MEDIA_DIRECTORY: filePath });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot create MEDIA_DIRECTORY: EEXIST/m);
  });

  test('exits when PORT is in use', async () => {
    const { port } = new URL(resources.smtpSink.url);

    const { exitCode, stderr } = await runBuiltServer({ PORT: port });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/PORT.*EADDRINUSE/);
  });
});
