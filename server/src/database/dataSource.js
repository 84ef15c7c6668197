import { DataSource } from 'typeorm';

import { AuditEvent } from '../audit/audit.entities.js';
import { RefreshToken, Session } from '../auth/session.entities.js';
import { SignInCode, SignInFailure } from '../auth/signInCode.entities.js';
import { ActionPlan, Finding } from '../findings/finding.entities.js';
import { Inspection, SignedRecord, Void } from '../inspections/inspection.entities.js';
import { Site, Zone } from '../locations/location.entities.js';
import { getLoggableMessage } from '../logging/logger.js';
import { InspectionFile, Photo } from '../media/media.entities.js';
import { Digest, SentAlert } from '../notifications/notification.entities.js';
import { Passkey, PasskeyChallenge } from '../passkeys/passkey.entities.js';
import { UserPreferences } from '../preferences/preferences.entities.js';
import { PurgeCandidate } from '../purge/purge.entities.js';
import { Schedule } from '../schedules/schedule.entities.js';
import { Checkpoint } from '../sync/checkpoint.entities.js';
import { SyncedRecord } from '../sync/syncedRecord.entities.js';
import { Team, User } from '../team/team.entities.js';
import { Template } from '../templates/template.entities.js';
import { LastSync } from '../users/lastSync.entities.js';
import { migrateDatabase } from './migrate.js';
import { CreateSchema1799370000000 } from './migrations/1799370000000-CreateSchema.js';

export const CONNECTION_TIMEOUT_MS = 5000;
// Long, because a burst of requests that queue for a connection is not an outage.
export const POOL_WAIT_TIMEOUT_MS = 60_000;

export function getDataSourceOptions(databaseUrl) {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    installExtensions: false,
    extra: {
      // See waitForStatements.
      pipeline: true,
      // No statement runs long enough to gain from JIT compilation. lz4 is faster than the default.
      options: '-c jit=off -c default_toast_compression=lz4',
    },
    entities: [
      Team,
      User,
      Template,
      Site,
      Zone,
      Schedule,
      Inspection,
      Void,
      SyncedRecord,
      SignedRecord,
      Finding,
      ActionPlan,
      Photo,
      InspectionFile,
      AuditEvent,
      Checkpoint,
      SignInCode,
      SignInFailure,
      Session,
      RefreshToken,
      Passkey,
      PasskeyChallenge,
      LastSync,
      UserPreferences,
      SentAlert,
      Digest,
      PurgeCandidate,
    ],
    migrations: [CreateSchema1799370000000],
  };
}

/** Returns an error that names DATABASE_URL, its address without credentials, and the `cause`. */
export function createDatabaseError(databaseUrl, cause) {
  const { host, pathname } = new URL(databaseUrl);
  // A host name with several addresses fails with an AggregateError, whose message is empty.
  const reason = getLoggableMessage(cause) || cause.code;
  return new Error(`Cannot use PostgreSQL at DATABASE_URL (${host}${pathname}): ${reason}`, {
    cause,
  });
}

/** Returns a connected DataSource with pending migrations applied. */
export async function openDataSource(options) {
  const dataSource = new DataSource(options);
  try {
    await dataSource.initialize();
    await migrateDatabase(dataSource);
    return dataSource;
  } catch (error) {
    if (dataSource.isInitialized) {
      await dataSource.destroy();
    }
    throw createDatabaseError(options.url, error);
  }
}

/** Returns the result of `callback(manager)` on a migrated database, and then disconnects. */
export async function runWithDatabase(databaseUrl, callback) {
  const dataSource = await openDataSource(getDataSourceOptions(databaseUrl));
  try {
    return await callback(dataSource.manager);
  } finally {
    await dataSource.destroy();
  }
}
