import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { startBackend } from '../../test/server/backend.js';

test('runs the server from its source and receives its mail in the SMTP sink', async () => {
  const backend = await startBackend();
  onTestFinished(backend.close);
  const { supervisor } = await backend.createTeam();

  await supertest(backend.url).post('/auth/code').send({ email: supervisor.email });

  expect(await backend.waitForCode(supervisor.email)).toMatch(/^\d{6}$/);
});
