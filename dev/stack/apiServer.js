import { randomBytes } from 'node:crypto';

import { SERVER_DIRECTORY } from './directories.js';
import { startNodeProcess } from './nodeProcess.js';
import { LOOPBACK_HOST } from './ports.js';

const REGISTER_HOOKS_URL = new URL('registerBabelHooks.js', import.meta.url).href;
const SOURCE_ARGS = ['--enable-source-maps', '--import', REGISTER_HOOKS_URL, 'src/main.js'];

/**
 * Returns the server's environment variables. The secret is new each time: a phone with an older
 * access token refreshes it, because refresh tokens do not depend on the secret.
 */
export function buildServerEnvironment({ databaseUrl, smtpUrl, mediaDirectory, port, host }) {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Rondalog <rondalog@example.com>',
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
    PORT: String(port),
    HOST: host,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    LOG_FORMAT: 'text',
  };
}

/**
 * Starts the real server in a child process, with the `environment` of `buildServerEnvironment`.
 * `args` are Node's arguments. Returns `{ url, waitForExit(), close() }` once the server is healthy.
 */
export async function startApiServer(environment, { args = SOURCE_ARGS, signal } = {}) {
  const url = environment.PUBLIC_URL;
  const serverProcess = await startNodeProcess({
    name: 'The server',
    args,
    cwd: SERVER_DIRECTORY,
    environment,
    readyUrl: `${url}/health`,
    signal,
  });
  return { ...serverProcess, url };
}
