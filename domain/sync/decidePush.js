import { getAuditParentId } from '../audit.js';
import { groupRecordsBy } from '../collections.js';
import { applySeenOpenAt } from '../findings.js';
import { canSeeInspection } from '../permissions.js';
import { buildRefusalEvent, buildSecondCompletionEvent } from './auditEvents.js';
import { indexClosures } from './decideFinding.js';
import { deleteMarkedCopies } from './decidePhotoDeletion.js';
import { decideRecord, isRecordVisible } from './decideRecord.js';
import { archiveReferencedLocations } from './locationReferences.js';
import { listRefusedIds } from './pushReads.js';
import { EDITABLE_ENTITY_TYPES, isSameRecord, mapEntityTypes, toRecord } from './records.js';
import { getAuditInspectionId } from './visibility.js';

function isFinished(inspection) {
  return inspection.status === 'completed' || inspection.deletedAt !== null;
}

/** Protects the logo, findings and photos that a completion names, and restores deleted ones. */
function protectSignedRecords(inspection, current) {
  if (inspection.signedLogoId) {
    current.signedIds.add(inspection.signedLogoId);
  }
  for (const id of inspection.signedFindingIds) {
    current.signedIds.add(id);
    const finding = current.findings.get(id);
    if (finding?.deletedAt) {
      current.findings.set(id, { ...finding, deletedAt: null });
    }
  }
  for (const id of inspection.signedPhotoIds) {
    const photo = current.photos.get(id);
    // The signer has no right to an answer photo of another inspection.
    if (photo?.inspectionId && photo.inspectionId !== inspection.id) {
      continue;
    }
    current.signedIds.add(id);
    // A tombstone without a file is restored by the file's upload.
    if (photo?.remotePath) {
      const isSigned = photo.ownerType === 'finding';
      current.photos.set(id, { ...photo, deletedAt: null, isSigned });
    }
  }
}

/** A finding that is not stored yet gets its `lastSeenOpenAt` from the signer's push of it. */
function applyStillOpenLinks(inspection, { findings }) {
  for (const { findingId, seenOpenAt } of inspection.stillOpenLinks) {
    if (findings.has(findingId)) {
      findings.set(findingId, applySeenOpenAt(findings.get(findingId), seenOpenAt));
    }
  }
}

/** After a restore, a second completion comes back only as its inspector's AuditEvent. */
function protectSecondCompletions({ user, records, current }) {
  for (const auditEvent of records.auditEvents.filter(({ signedPhotoIds }) => signedPhotoIds)) {
    const inspection = current.inspections.get(auditEvent.entityId);
    if (inspection?.inspectorId === user.id && inspection.status === 'completed') {
      protectSignedRecords({ ...auditEvent, id: inspection.id }, current);
    }
  }
}

/** Lets the marked copies that the applied `plan` names arrive after the close that it makes. */
function protectAwaitedCopies(plan, { initial, current }) {
  if (initial.actionPlans.get(plan.id)?.closedBy) {
    return;
  }
  for (const id of plan.markedCopyIds.filter((copyId) => !current.photos.has(copyId))) {
    current.signedIds.add(id);
  }
}

/** Applies each record to `state.current`, and returns `[{ entityType, record, decision }]`. */
function decideRecords(state) {
  const results = [];
  for (const entityType of EDITABLE_ENTITY_TYPES) {
    for (const record of state.records[entityType]) {
      const { next, ...decision } = decideRecord(entityType, record, state);
      if (next) {
        state.current[entityType].set(record.id, next);
      }
      if (record.signedContent && ['applied', 'conflicts'].includes(decision.outcome)) {
        protectSignedRecords(record, state.current);
        applyStillOpenLinks(record, state.current);
      }
      if (record.markedCopyIds && decision.outcome === 'applied') {
        protectAwaitedCopies(record, state);
      }
      if (entityType === 'photos' && decision.outcome === 'applied') {
        deleteMarkedCopies(record, state);
      }
      results.push({ entityType, record, decision });
    }
  }
  return results;
}

function dropFinishedAnswers({ answers, inspections }) {
  for (const answer of answers.values()) {
    if (isFinished(inspections.get(answer.inspectionId))) {
      answers.delete(answer.id);
    }
  }
}

/** Returns the refusal of an event for the history of a user or of a hidden inspection, or null. */
function checkAuditEvent(auditEvent, { user, current }) {
  const inspection = current.inspections.get(getAuditInspectionId(auditEvent));
  const entry = { entityType: 'auditEvents', id: auditEvent.id, statusCode: 403 };
  if (['teams', 'users'].includes(auditEvent.entityType) || auditEvent.action === 'refuse') {
    return { ...entry, errorCode: 'forbidden', message: 'Only the server writes this event' };
  }
  if (inspection && !canSeeInspection(user, inspection)) {
    const message = "Only its inspector or a supervisor may add to an inspection's history";
    return { ...entry, errorCode: 'not_inspector', message };
  }
  return null;
}

function buildReply(results, invalidEntries, state) {
  const reply = {
    applied: state.allowedAuditEvents.map(({ id }) => ({ entityType: 'auditEvents', id })),
    conflicts: [],
    refused: [...invalidEntries],
    deferred: [],
    serverChanges: mapEntityTypes(EDITABLE_ENTITY_TYPES, (entityType) =>
      listRefusedIds(entityType, invalidEntries)
        .flatMap((id) => state.current[entityType].get(id) ?? [])
        .filter((serverCopy) => isRecordVisible(entityType, serverCopy, state))
        .map((serverCopy) => toRecord(entityType, serverCopy)),
    ),
  };
  for (const { entityType, record, decision } of results) {
    const serverCopy = state.current[entityType].get(record.id);
    const isArchivedInstead =
      decision.outcome !== 'refused' &&
      record.deletedAt &&
      serverCopy?.archived &&
      !serverCopy.deletedAt;
    const { outcome, ...reason } = isArchivedInstead
      ? { outcome: 'conflicts', errorCode: 'location_referenced' }
      : decision;
    reply[outcome].push({ entityType, id: record.id, ...reason });
    if (
      serverCopy &&
      !isSameRecord(entityType, serverCopy, record) &&
      isRecordVisible(entityType, serverCopy, state)
    ) {
      reply.serverChanges[entityType].push(toRecord(entityType, serverCopy));
    }
  }
  return reply;
}

function listChangedRecords(entityType, stored, current) {
  return Array.from(current[entityType].values()).filter((record) => {
    const storedRecord = stored[entityType].get(record.id);
    return !storedRecord || !isSameRecord(entityType, storedRecord, record);
  });
}

function listScheduleZoneIds({ schedules, inspections, voids }, current) {
  const completions = inspections.filter((inspection) => inspection.status === 'completed');
  const voidedInspections = voids.map(({ id }) => current.inspections.get(id));
  const records = [...schedules, ...completions, ...voidedInspections];
  return Array.from(new Set(records.map((record) => record.zoneId)));
}

/** A location that is new to the server has no schedules besides those in `writes`. */
function listPauseRelatedIds(writes, stored) {
  return [
    ...writes.sites.filter(({ id }) => stored.sites.has(id)),
    ...writes.zones.filter(({ id }) => stored.zones.has(id)),
    ...writes.templates,
    ...writes.schedules,
  ].map(({ id }) => id);
}

/** Prefers the stored record to the pushed one. An invalid record that is not stored has no parent. */
function getRefusalParentId({ entityType, id }, { initial, records }) {
  const record =
    initial[entityType]?.get(id) ?? records[entityType].find((pushed) => pushed.id === id);
  return record ? getAuditParentId(entityType, record) : null;
}

/** Of the events with one id the first is kept, and the server's own come first. */
function listAuditEvents({ results, refused, state, receivedAt }) {
  const { user, allowedAuditEvents } = state;
  const secondCompletions = results.filter(
    ({ decision }) => decision.errorCode === 'second_completion',
  );
  const auditEvents = [
    ...secondCompletions.map(({ record }) => buildSecondCompletionEvent(record)),
    ...refused
      .map((refusal) => ({ ...refusal, parentId: getRefusalParentId(refusal, state) }))
      .flatMap((refusal) => buildRefusalEvent(refusal, user, receivedAt) ?? []),
    ...allowedAuditEvents.map((auditEvent) => toRecord('auditEvents', auditEvent)),
  ];
  return Array.from(groupRecordsBy(auditEvents, 'id').values(), ([auditEvent]) => auditEvent);
}

/**
 * Decides a push by `user`, received at the UTC timestamp `receivedAt`. `push` is the result of
 * parsePush. `stored` holds the team's data, and is not modified:
 * - for each entity type of PUSH_READ_ORDER, a Map from id to record, for listIdsToRead. `photos`
 *   also has the marked copies of each deleted photo;
 * - `signedIds`: a Set of those deleted findings' and photos' ids that a completion names;
 * - `referenceCounts`: a Map from each deleted site's or zone's id to the number of inspections and
 *   findings, not deleted, that reference it.
 *
 * Returns the `reply` with its HTTP `statusCode`, and what the store must do in one transaction:
 * - `writes`: records to upsert by entity type. A completed inspection has its `signedContent`;
 * - `auditEvents`, as those of `user` at `receivedAt`, and `signedIds` to insert unless they exist;
 * - `finishedInspectionIds`, whose answers are to be deleted;
 * - `scheduleZoneIds`: the zones whose schedules then need `lastCompletedAt` recomputed;
 * - `pauseRelatedIds`: the written records that may have paused or resumed a schedule.
 */
export function decidePush({ user, push, stored, receivedAt }) {
  const current = {
    ...mapEntityTypes(EDITABLE_ENTITY_TYPES, (entityType) => new Map(stored[entityType])),
    users: stored.users,
    signedIds: new Set(stored.signedIds),
  };
  const { records } = push;
  const state = { user, records, closures: indexClosures(records), initial: stored, current };
  const results = decideRecords(state);
  protectSecondCompletions(state);
  archiveReferencedLocations(stored, current);
  dropFinishedAnswers(current);

  const auditRefusals = records.auditEvents.map((auditEvent) => checkAuditEvent(auditEvent, state));
  state.allowedAuditEvents = records.auditEvents.filter((_, index) => !auditRefusals[index]);

  const reply = buildReply(results, [...push.refused, ...auditRefusals.filter(Boolean)], state);
  const { applied, conflicts, deferred, refused } = reply;
  const isAllForbidden =
    applied.length + conflicts.length + deferred.length === 0 &&
    refused.length > 0 &&
    refused.every(({ statusCode }) => statusCode === 403);
  const writes = mapEntityTypes(EDITABLE_ENTITY_TYPES, (entityType) =>
    listChangedRecords(entityType, stored, current),
  );
  return {
    statusCode: isAllForbidden ? 403 : 200,
    reply,
    writes,
    auditEvents: listAuditEvents({ results, refused, state, receivedAt }),
    signedIds: Array.from(current.signedIds).filter((id) => !stored.signedIds.has(id)),
    finishedInspectionIds: writes.inspections.filter(isFinished).map(({ id }) => id),
    scheduleZoneIds: listScheduleZoneIds(writes, current),
    pauseRelatedIds: listPauseRelatedIds(writes, stored),
  };
}
