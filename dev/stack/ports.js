import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `port` on `host` (all interfaces if undefined), releases it and returns its number. */
async function bindPort(port, host) {
  const server = createServer().listen({ port, host });
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort() {
  return bindPort(0, LOOPBACK_HOST);
}

/** Throws an error that names `variableName` if `port` cannot be bound. */
export async function assertPortFree(port, variableName) {
  try {
    // On macOS and Windows, a listener on one of these addresses does not block the other.
    await bindPort(port, LOOPBACK_HOST);
    await bindPort(port);
  } catch (error) {
    throw new Error(
      `Cannot use port ${port}: ${error.message}\n` +
        `Stop the process that uses it, or set ${variableName} to another port.`,
      { cause: error },
    );
  }
}
