import { MAX_RECORDS_PER_PAGE } from '@rondalog/domain/limits.js';
import { canSeeInspection } from '@rondalog/domain/permissions.js';
import { decidePush } from '@rondalog/domain/sync/decidePush.js';
import { countLocationReferences } from '@rondalog/domain/sync/locationReferences.js';
import { pullQuerySchema, pushRequestSchema } from '@rondalog/domain/sync/messages.js';
import { parsePush } from '@rondalog/domain/sync/parsePush.js';
import { listDeletedIds, listIdsToRead, PUSH_READ_ORDER } from '@rondalog/domain/sync/pushReads.js';
import {
  EDITABLE_ENTITY_TYPES,
  mapEntityTypes,
  PULLED_ENTITY_TYPES,
  toRecord,
} from '@rondalog/domain/sync/records.js';
import { getRestrictingInspectionId } from '@rondalog/domain/sync/visibility.js';

import { assertFound, parseRequest, SWITCH_REFUSAL } from './errors.js';
import { updateLastCompletions, updatePauses } from './schedules.js';
import { assertCheckpointKnown, getLatestCheckpointId, writeRecords } from './teamStore.js';

// No browser can reach the fake API, so it has no verification page.
const PUBLIC_URL = 'https://rondalog.invalid';

function getReplyFields(store) {
  return { checkpointId: getLatestCheckpointId(store), serverTime: new Date().toISOString() };
}

/** Reads only the rows that the server would read, so that a missing read fails here too. */
function readStoredRecords(store, push) {
  const { records } = push;
  const deletedIds = listDeletedIds([...records.findings, ...records.photos]);
  const stored = {
    signedIds: new Set(deletedIds.filter((id) => store.signedIds.includes(id))),
    referenceCounts: countLocationReferences(
      [store.inspections, store.findings].flatMap(Object.values),
    ),
  };
  for (const entityType of PUSH_READ_ORDER) {
    const ids = listIdsToRead(entityType, push, stored);
    const rows = ids.flatMap((id) => store[entityType][id] ?? []);
    stored[entityType] = new Map(rows.map((row) => [row.id, toRecord(entityType, row)]));
  }
  const deletedPhotoIds = listDeletedIds(records.photos);
  for (const photo of Object.values(store.photos)) {
    if (deletedPhotoIds.includes(photo.originalPhotoId)) {
      stored.photos.set(photo.id, toRecord('photos', photo));
    }
  }
  return stored;
}

/** AuditEvents stay, because the server forbids none. */
function refuseEditableRecords({ records, refused }) {
  const refusals = EDITABLE_ENTITY_TYPES.flatMap((entityType) =>
    records[entityType].map(({ id }) => ({ entityType, id, ...SWITCH_REFUSAL })),
  );
  return {
    records: { ...records, ...mapEntityTypes(EDITABLE_ENTITY_TYPES, () => []) },
    refused: [...refused, ...refusals],
  };
}

export function pushChanges({ store, user, body, switches }) {
  const request = parseRequest(pushRequestSchema, body);
  assertCheckpointKnown(store, request.checkpointId);
  const push = switches.refusing ? refuseEditableRecords(parsePush(request)) : parsePush(request);
  const receivedAt = new Date().toISOString();
  const decision = decidePush({
    user,
    push,
    stored: readStoredRecords(store, push),
    receivedAt,
  });

  const auditEvents = decision.auditEvents
    .filter(({ id }) => !store.auditEvents[id])
    .map((auditEvent) => ({ ...auditEvent, userId: user.id, receivedAt }));
  writeRecords(store, { ...decision.writes, auditEvents });
  updateLastCompletions(store, decision.scheduleZoneIds);
  updatePauses(store, decision.pauseRelatedIds);
  store.signedIds = [...new Set([...store.signedIds, ...decision.signedIds])];
  for (const answer of Object.values(store.answers)) {
    if (decision.finishedInspectionIds.includes(answer.inspectionId)) {
      delete store.answers[answer.id];
    }
  }
  return { status: decision.statusCode, body: { ...decision.reply, ...getReplyFields(store) } };
}

function listVisibleChanges({ store, user }, sinceMs) {
  return PULLED_ENTITY_TYPES.flatMap((entityType) =>
    Object.values(store[entityType])
      .filter((row) => row.cursorMs > sinceMs)
      .map((row) => ({ entityType, row })),
  )
    .filter(({ entityType, row }) => {
      const inspectionId = getRestrictingInspectionId(entityType, row);
      return inspectionId === null || canSeeInspection(user, store.inspections[inspectionId]);
    })
    .sort((first, second) => first.row.cursorMs - second.row.cursorMs);
}

export function pullChanges({ database, store, user, query }) {
  const { since, checkpointId } = parseRequest(pullQuerySchema, query);
  assertCheckpointKnown(store, checkpointId);
  database.lastSyncTimesByUserId[user.id] = new Date().toISOString();
  const changes = listVisibleChanges({ store, user }, since === null ? 0 : Date.parse(since));
  const page = changes.slice(0, MAX_RECORDS_PER_PAGE);
  const hasMore = changes.length > page.length;

  const serverChanges = mapEntityTypes(PULLED_ENTITY_TYPES, () => []);
  for (const { entityType, row } of page) {
    serverChanges[entityType].push(toRecord(entityType, row));
  }
  const nextCursor = new Date(hasMore ? page.at(-1).row.cursorMs : store.latestCursorMs);
  return {
    body: {
      serverChanges,
      nextCursor,
      hasMore,
      role: user.role,
      publicUrl: PUBLIC_URL,
      ...getReplyFields(store),
    },
  };
}

export function getSignedContent({ store, user, id }) {
  const inspection = store.inspections[id];
  assertFound(inspection?.signedContent && canSeeInspection(user, inspection));
  return { body: { signedContent: inspection.signedContent } };
}
