// A row's `syncState` is 'synced'; 'local' after an edit; 'resend' after the server was restored from
// a backup; or 'refused'. Rows that are 'local' or 'resend' are queued for the next push.
import { PUSHED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { IN_JSON_ARRAY } from './rows.js';

// The first term selects the partial index of unsent rows.
export const IS_QUEUED = "syncState != 'synced' AND syncState != 'refused'";

export async function listQueuedIds(database, entityType) {
  const rows = await database.queryAll(`SELECT id FROM ${entityType} WHERE ${IS_QUEUED}`);
  return rows.map((row) => row.id);
}

/** Returns the number of queued rows under each entity type. */
export function countQueuedRecords(database) {
  const counts = PUSHED_ENTITY_TYPES.map((entityType) => {
    // An original and its marked copies count as one photo.
    const countedSql = entityType === 'photos' ? 'DISTINCT coalesce(originalPhotoId, id)' : '*';
    return `(SELECT count(${countedSql}) FROM ${entityType} WHERE ${IS_QUEUED}) AS ${entityType}`;
  });
  return database.queryOne(`SELECT ${counts.join(', ')}`);
}

/** Returns true if any record or file has not reached the server. */
export async function hasUnsentWork(database) {
  const conditions = PUSHED_ENTITY_TYPES.map(
    (entityType) => `EXISTS (SELECT 1 FROM ${entityType} WHERE syncState != 'synced')`,
  );
  const row = await database.queryOne(
    `SELECT EXISTS (SELECT 1 FROM uploads) OR ${conditions.join(' OR ')} AS hasUnsentWork`,
  );
  return row.hasUnsentWork === 1;
}

export async function setSyncState(database, entityType, ids, syncState) {
  if (ids.length > 0) {
    await database.run(`UPDATE ${entityType} SET syncState = ? WHERE id ${IN_JSON_ARRAY}`, [
      syncState,
      JSON.stringify(ids),
    ]);
  }
}

/** Changes `oldState` to `newState` in every synced table. */
export async function replaceSyncState(transaction, oldState, newState) {
  for (const entityType of PUSHED_ENTITY_TYPES) {
    await transaction.run(`UPDATE ${entityType} SET syncState = ? WHERE syncState = ?`, [
      newState,
      oldState,
    ]);
  }
}

/** Returns a Map from each of `ids` that is stored to its `updatedAt`. */
export async function getUpdateTimes(database, entityType, ids) {
  const rows = await database.queryAll(
    `SELECT id, updatedAt FROM ${entityType} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}
