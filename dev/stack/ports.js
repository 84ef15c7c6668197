import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the ephemeral range, whose ports the system can give to any socket before the caller binds.
const MIN_PORT = 20_000;
const FIRST_EPHEMERAL_PORT = 32_768;

/** Binds `port` on `host` (all interfaces if undefined), and releases it. */
async function bindPort(port, host) {
  const server = createServer().listen({ port, host });
  await once(server, 'listening');
  await once(server.close(), 'close');
}

export async function findFreePort() {
  const port = randomInt(MIN_PORT, FIRST_EPHEMERAL_PORT);
  try {
    await bindPort(port, LOOPBACK_HOST);
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return findFreePort();
  }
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
