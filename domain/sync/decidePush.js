import { indexClosures } from './decideFinding.js';
import { deleteMarkedCopies } from './decidePhotoDeletion.js';
import { decideRecord } from './decideRecord.js';
import { archiveReferencedLocations } from './locationReferences.js';
import {
  applyStillOpenLinks,
  protectAwaitedCopies,
  protectSecondCompletions,
  protectSignedRecords,
} from './protections.js';
import { checkAuditEvent, listAuditEvents } from './pushEvents.js';
import { buildPushReply } from './pushReply.js';
import { EDITABLE_ENTITY_TYPES, isSameRecord, mapEntityTypes } from './records.js';
import { applyTimeCorrection } from './timeCorrections.js';

function isFinished(inspection) {
  return inspection.status === 'completed' || inspection.deletedAt !== null;
}

/** Applies each record to `state.current`, and returns `[{ entityType, record, decision }]`. */
function decideRecords(state, receivedAt) {
  const results = [];
  for (const entityType of EDITABLE_ENTITY_TYPES) {
    for (const record of state.records[entityType]) {
      const stored = state.current[entityType].get(record.id);
      const correctedRecord = applyTimeCorrection(entityType, record, { stored, receivedAt });
      const { next, ...decision } = decideRecord(entityType, correctedRecord, state);
      if (next) {
        state.current[entityType].set(record.id, next);
      }
      if (record.signedContent && ['applied', 'conflicts'].includes(decision.outcome)) {
        protectSignedRecords(record, state.current);
        applyStillOpenLinks(correctedRecord, state.current, receivedAt);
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
  const results = decideRecords(state, receivedAt);
  protectSecondCompletions(state);
  archiveReferencedLocations(stored, current);
  dropFinishedAnswers(current);

  const auditRefusals = records.auditEvents.map((auditEvent) => checkAuditEvent(auditEvent, state));
  state.allowedAuditEvents = records.auditEvents.filter((_, index) => !auditRefusals[index]);

  const reply = buildPushReply(results, [...push.refused, ...auditRefusals.filter(Boolean)], state);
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
