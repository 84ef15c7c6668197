import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports.js';

const POSTGRESQL_PORT = 5432;

/**
 * Forwards a loopback port to the server at `targetUrl`, so that a test can cause an outage without
 * stopping that server. Returns `{ url, stop(), start() }`; `stop` also cuts the open connections.
 */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    const port = target.port || POSTGRESQL_PORT;
    const targetSocket = connect({ host: target.hostname, port, noDelay: true });
    sockets.add(socket);
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });

  async function startProxy() {
    await once(server.listen(url.port, LOOPBACK_HOST), 'listening');
  }

  async function stopProxy() {
    sockets.forEach((socket) => socket.destroy());
    await new Promise((resolve) => server.close(resolve));
  }

  await startProxy();
  return { url: url.href, start: startProxy, stop: stopProxy };
}
