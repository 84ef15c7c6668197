import { expect, onTestFinished, test } from 'vitest';

import { startNodeProcess } from './nodeProcess.js';
import { findFreePort, LOOPBACK_HOST } from './ports.js';

// An HTTP server that replies with its process id.
const SERVER_SCRIPT = `
  require('node:http')
    .createServer((request, response) => response.end(String(process.pid)))
    .listen(process.env.PORT, '${LOOPBACK_HOST}');`;

async function startScript(script, signal) {
  const port = await findFreePort();
  const readyUrl = `http://${LOOPBACK_HOST}:${port}`;
  const child = await startNodeProcess({
    name: 'The script',
    args: ['--input-type=commonjs', '--eval', script],
    environment: { PORT: String(port) },
    readyUrl,
    signal,
  });
  onTestFinished(child.close);
  const response = await fetch(readyUrl);
  return { ...child, processId: await response.json() };
}

function expectProcessEnded(processId) {
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
}

test('close ends the process', async () => {
  const child = await startScript(SERVER_SCRIPT);

  await child.close();

  expectProcessEnded(child.processId);
});

test('close ends a process that ignores SIGTERM', async () => {
  const child = await startScript(`process.on('SIGTERM', () => {}); ${SERVER_SCRIPT}`);

  await child.close();

  expectProcessEnded(child.processId);
});

test('waitForExit names the signal that ended the process', async () => {
  const child = await startScript(SERVER_SCRIPT);

  process.kill(child.processId, 'SIGKILL');

  await expect(child.waitForExit()).rejects.toThrow('The script exited with SIGKILL.');
});

test('rejects when the process exits before it is ready', async () => {
  await expect(startScript('process.exit(3)')).rejects.toThrow('The script exited with code 3.');
});

test('stops a process that is still starting when the signal aborts', async () => {
  const stopController = new AbortController();
  const startPromise = startNodeProcess({
    name: 'The script',
    args: ['--eval', 'setInterval(() => {}, 1000)'],
    readyUrl: `http://${LOOPBACK_HOST}:${await findFreePort()}`,
    signal: stopController.signal,
  });

  stopController.abort();

  await expect(startPromise).rejects.toThrow('The script exited with SIGTERM.');
});
