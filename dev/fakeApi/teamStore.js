// A store holds one team's data. A row is a record with its `cursorMs`.
import { mapEntityTypes, PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { HttpError } from './errors.js';
import { createRandomId } from './random.js';

export function createTeamStore() {
  return {
    ...mapEntityTypes([...PULLED_ENTITY_TYPES, 'auditEvents', 'files', 'logos'], () => ({})),
    signedIds: [],
    checkpointIds: [],
    latestCursorMs: 0,
  };
}

/** Upserts `recordsByType`, each record with its own cursor, under one new checkpoint. */
export function writeRecords(store, recordsByType) {
  if (Object.values(recordsByType).every((records) => records.length === 0)) {
    return;
  }
  const nowMs = Date.now();
  for (const [entityType, records] of Object.entries(recordsByType)) {
    for (const record of records) {
      store.latestCursorMs = Math.max(nowMs, store.latestCursorMs + 1);
      store[entityType][record.id] = { ...record, cursorMs: store.latestCursorMs };
    }
  }
  store.checkpointIds.push(createRandomId());
}

/** Creates `team` unless it exists, and stores `users` and `templates` in it. */
export function addTeamRecords(database, { team, users = [], templates = [] }) {
  database.teamStores[team.id] ??= createTeamStore();
  writeRecords(database.teamStores[team.id], { teams: [team], users, templates });
}

export function findUserByEmail(database, email) {
  return Object.values(database.teamStores)
    .flatMap((store) => Object.values(store.users))
    .find((user) => user.email === email);
}

export function getLatestCheckpointId(store) {
  return store.checkpointIds.at(-1);
}

/** `checkpointId` is null in a phone's first request. */
export function assertCheckpointKnown(store, checkpointId) {
  if (checkpointId !== null && !store.checkpointIds.includes(checkpointId)) {
    throw new HttpError(409, 'unknown_checkpoint', `checkpointId: ${checkpointId} is unknown`);
  }
}
