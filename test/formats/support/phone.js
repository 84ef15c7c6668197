import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { addCleanupCallbacks } from '../../fakes/cleanup.js';
import { createTestServices } from '../../fakes/services.js';
import { createSqliteOpener } from '../../fakes/sqlite.js';
import { getFixturePath, readFixture } from './releases.js';

/**
 * As createTestServices, with a clock that follows `Date`, and with SQLite files in
 * `databaseDirectory`, which are complete after `closeDatabases()`.
 */
export function createPersistentServices(options) {
  const services = createTestServices(options);
  const databaseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rondalog-sqlite-'));
  const opener = createSqliteOpener(services.disk, databaseDirectory);
  addCleanupCallbacks(opener.closeDatabases, () =>
    fs.rmSync(databaseDirectory, { recursive: true }),
  );
  const getTimestamp = () => services.clock.toLocalTimestamp(Date.now());
  return { ...services, ...opener, databaseDirectory, clock: { ...services.clock, getTimestamp } };
}

/**
 * Starts the current app on a copy of the phone `phoneName` of `release`, which runs the migrations,
 * and returns its session. `options` are those of createTestServices.
 */
export async function openStoredPhone(release, phoneName, options) {
  const directory = getFixturePath(release, 'phones', phoneName);
  const services = createPersistentServices(options);
  const { databaseDirectory, disk, tokenStorage } = services;
  fs.cpSync(path.join(directory, 'databases'), databaseDirectory, { recursive: true });
  fs.cpSync(path.join(directory, 'documents'), disk.documentDirectory, { recursive: true });
  await tokenStorage.writeTokens(readFixture(release, 'phones', phoneName, 'tokens.json'));
  return createSessionManager(services).restoreSession();
}
