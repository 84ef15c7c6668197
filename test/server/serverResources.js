import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServerEnvironment } from '../../dev/stack/apiServer.js';
import { createScratchDatabase } from '../../dev/stack/database.js';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports.js';
import { startSmtpSink } from '../../dev/stack/smtpSink.js';

/**
 * Creates what one server needs: a scratch database, an SMTP sink, a media directory and a port.
 * Returns `{ environment, database, smtpSink, close() }`.
 */
export async function createServerResources() {
  const database = await createScratchDatabase();
  const smtpSink = await startSmtpSink();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'rondalog-media-'));
  const environment = buildServerEnvironment({
    databaseUrl: database.url,
    smtpUrl: smtpSink.url,
    mediaDirectory,
    port: await findFreePort(),
    host: LOOPBACK_HOST,
  });
  environment.LOG_LEVEL = process.env.LOG_LEVEL ?? 'silent';

  async function releaseResources() {
    await smtpSink.close();
    await rm(mediaDirectory, { recursive: true, force: true });
    await database.drop();
  }

  return { environment, database, smtpSink, close: releaseResources };
}
