import { exec } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { startApiServer } from '../../dev/stack/apiServer.js';
import { SERVER_DIRECTORY } from '../../dev/stack/directories.js';
import { buildEmail } from '../../test/server/builders.js';
import { runNodeCommand } from '../../test/server/commands.js';
import { createServerResources } from '../../test/server/serverResources.js';

const BUILD_ARGS = ['dist/main.js'];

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
