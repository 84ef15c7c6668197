// `subject` is `{ entityType, entityId }`, where `entityType` is 'findings' or 'inspections'.
import { getAnswerId } from '@rondalog/domain/answers.js';
import { buildHistoryEntries } from '@rondalog/domain/history/entries.js';
import { mergeAuditEvents } from '@rondalog/domain/history/mergeEvents.js';
import { auditResponseSchema } from '@rondalog/domain/sync/messages.js';

import {
  getDownloadedHistory,
  listLocalAuditEvents,
  listRecordedFindings,
  storeDownloadedHistory,
} from '../database/history.js';
import { listInspectionItems } from '../database/inspectionItems.js';
import { getRowsById } from '../database/rows.js';
import { getSignedContent } from '../database/signedContents.js';
import { loadSignedContent } from '../sync/downloads.js';

async function getSubjectRecord(database, { entityType, entityId }) {
  return (await getRowsById(database, entityType, [entityId])).get(entityId) ?? null;
}

/** Completion deletes the answer rows, so an answer's item is found from its deterministic id. */
async function getItemsByAnswerId(database, { entityType, entityId }) {
  if (entityType !== 'inspections') {
    return new Map();
  }
  const content = await getSignedContent(database, entityId);
  const items = content?.items ?? (await listInspectionItems(database, entityId));
  return new Map(items.map(({ id, order, text }) => [getAnswerId(entityId, id), { order, text }]));
}

/**
 * A finding's events belong to its own history. Its inspection's history has only this event,
 * built from the finding's row, with the current description.
 */
function buildFindingEvent({ id, inspectionId, description, reporterId, createdAt, syncState }) {
  return {
    id,
    entityType: 'findings',
    entityId: id,
    parentId: inspectionId,
    action: 'create',
    fieldChanges: { description: { oldValue: null, newValue: description } },
    userId: reporterId,
    at: createdAt,
    syncState,
  };
}

async function loadReferences(database, subject, events) {
  const userIds = events.map((event) => event.userId);
  const photoIds = events
    .filter((event) => event.entityType === 'photos')
    .map((event) => event.entityId);
  const zoneIds = events.flatMap((event) => Object.values(event.fieldChanges.zoneId ?? {}));
  const inspectionIds = events.flatMap((event) => event.fieldChanges.inspectionId?.newValue ?? []);
  return {
    // A phone holds only the inspections that its user may see.
    inspectionsById: await getRowsById(database, 'inspections', inspectionIds),
    usersById: await getRowsById(database, 'users', userIds),
    photosById: await getRowsById(database, 'photos', photoIds),
    zonesById: await getRowsById(database, 'zones', zoneIds),
    itemsByAnswerId: await getItemsByAnswerId(database, subject),
  };
}

/**
 * Returns what the phone has of the history of `subject`: its `record` (null if it is gone), its
 * `entries`, and `downloadedAt`, the local timestamp of the last download or null.
 */
export async function loadHistory(database, subject) {
  const { entityType, entityId } = subject;
  const { auditEvents, downloadedAt } = await getDownloadedHistory(database, entityId);
  const localEvents = await listLocalAuditEvents(database, entityId);
  if (entityType === 'inspections') {
    const findings = await listRecordedFindings(database, entityId);
    localEvents.push(...findings.map(buildFindingEvent));
  }
  const events = mergeAuditEvents(localEvents, auditEvents);
  return {
    record: await getSubjectRecord(database, subject),
    entries: buildHistoryEntries(events, await loadReferences(database, subject, events)),
    downloadedAt,
  };
}

/** Stores the server's events of `subject`, with the signed content that names their items. */
export async function downloadHistory(context, subject) {
  const { api, database, clock } = context;
  const { entityId } = subject;
  if ((await getSubjectRecord(database, subject))?.status === 'completed') {
    await loadSignedContent(context, entityId);
  }
  const { auditEvents } = await api.send({
    method: 'GET',
    url: '/audit-events',
    params: { entityId },
    responseSchema: auditResponseSchema,
  });
  const downloadedAt = clock.getTimestamp();
  await database.transact(async (transaction) => {
    // A change of role can drop an inspection during the request.
    if (await getSubjectRecord(transaction, subject)) {
      await storeDownloadedHistory(transaction, { entityId, auditEvents, downloadedAt });
    }
  });
}
