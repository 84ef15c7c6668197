import { DataSource } from 'typeorm';

import { AuditEvent } from '../audit/audit.entities.js';
import { RefreshToken, Session } from '../auth/session.entities.js';
import { SignInCode, SignInFailure } from '../auth/signInCode.entities.js';
import { ActionPlan, Finding } from '../findings/finding.entities.js';
import { Answer, Inspection, SignedRecord, Void } from '../inspections/inspection.entities.js';
import { Site, Zone } from '../locations/location.entities.js';
import { getLoggableMessage } from '../logging/logger.js';
import { InspectionFile, Photo } from '../media/media.entities.js';
import { Digest, SentAlert } from '../notifications/notification.entities.js';
import { Passkey, PasskeyChallenge } from '../passkeys/passkey.entities.js';
import { UserPreferences } from '../preferences/preferences.entities.js';
import { PurgeCandidate } from '../purge/purge.entities.js';
import { Schedule } from '../schedules/schedule.entities.js';
import { Checkpoint } from '../sync/checkpoint.entities.js';
import { Team, User } from '../team/team.entities.js';
import { Template } from '../templates/template.entities.js';
import { LastSync } from '../users/lastSync.entities.js';
import { migrateDatabase } from './migrate.js';
import { CreateTeamsAndSessions1799370910596 } from './migrations/1799370910596-CreateTeamsAndSessions.js';
import { CreateSyncedRecords1799373007001 } from './migrations/1799373007001-CreateSyncedRecords.js';
import { AddPurgeAndCodeNonce1799374393070 } from './migrations/1799374393070-AddPurgeAndCodeNonce.js';
import { AddPasskeysAndLastSyncs1799375255352 } from './migrations/1799375255352-AddPasskeysAndLastSyncs.js';
import { AddSchedules1799381544331 } from './migrations/1799381544331-AddSchedules.js';
import { AddMarkedCopies1799381813879 } from './migrations/1799381813879-AddMarkedCopies.js';
import { AddUserPreferences1799381905419 } from './migrations/1799381905419-AddUserPreferences.js';
import { AddTeamLogo1799381949716 } from './migrations/1799381949716-AddTeamLogo.js';
import { AddVoids1799383317548 } from './migrations/1799383317548-AddVoids.js';
import { AddStillOpenLinks1799383357695 } from './migrations/1799383357695-AddStillOpenLinks.js';
import { AddNotifications1799383832332 } from './migrations/1799383832332-AddNotifications.js';
import { AddSignedPhotos1799384704089 } from './migrations/1799384704089-AddSignedPhotos.js';
import { AddEvidenceIndexes1799385778411 } from './migrations/1799385778411-AddEvidenceIndexes.js';
import { AddRepeatIndex1799400100000 } from './migrations/1799400100000-AddRepeatIndex.js';

export const CONNECTION_TIMEOUT_MS = 5000;

export function getDataSourceOptions(databaseUrl) {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    installExtensions: false,
    entities: [
      Team,
      User,
      Template,
      Site,
      Zone,
      Schedule,
      Inspection,
      Void,
      Answer,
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
    migrations: [
      CreateTeamsAndSessions1799370910596,
      CreateSyncedRecords1799373007001,
      AddPurgeAndCodeNonce1799374393070,
      AddPasskeysAndLastSyncs1799375255352,
      AddSchedules1799381544331,
      AddMarkedCopies1799381813879,
      AddUserPreferences1799381905419,
      AddTeamLogo1799381949716,
      AddVoids1799383317548,
      AddStillOpenLinks1799383357695,
      AddNotifications1799383832332,
      AddSignedPhotos1799384704089,
      AddEvidenceIndexes1799385778411,
      AddRepeatIndex1799400100000,
    ],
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
