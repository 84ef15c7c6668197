import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { captureErrorLogs } from '../../../test/server/logs.js';
import { startTestServer } from '../../../test/server/testServer.js';

let client;

beforeAll(async () => {
  const server = await startTestServer();
  client = await server.createTeamClient();
  return server.close;
});

beforeEach(() => {
  captureErrorLogs();
});

function uploadChecklist() {
  return client.upload('/templates/import', {}, Buffer.from('Gate shuts'));
}

function uploadWithExpiredTimeout() {
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
  return uploadChecklist();
}

test('an import that times out gets an error reply', async () => {
  expect((await uploadWithExpiredTimeout()).status).toBe(500);
});

test('the import after one that timed out succeeds', async () => {
  await uploadWithExpiredTimeout();

  expect((await uploadChecklist()).status).toBe(200);
});
