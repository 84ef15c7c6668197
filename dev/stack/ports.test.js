import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { assertPortFree, findFreePort, LOOPBACK_HOST } from './ports.js';

test('accepts a free port', async () => {
  await expect(assertPortFree(await findFreePort(), 'PORT')).resolves.toBeUndefined();
});

test('names the variable to change when the port is in use', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => server.close());
  await once(server, 'listening');

  await expect(assertPortFree(server.address().port, 'DEV_EXPO_PORT')).rejects.toThrow(
    /EADDRINUSE.*set DEV_EXPO_PORT to another port/s,
  );
});
