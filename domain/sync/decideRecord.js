// Each function decides one pushed record. `state` has the sender as `user`, the pushed `records`,
// and `current`: the stored data with this push's earlier decisions applied. A decision is
// `{ outcome, next?, statusCode?, errorCode?, message? }`, where `next` is the record to store and
// `outcome` names the reply's list.
import {
  canDeleteDraft,
  canDeleteFinding,
  canSeeInspection,
  isSupervisor,
} from '../permissions.js';
import { mergeRecords, PLAN_VALUE_FIELDS } from './merge.js';
import { isSameRecord } from './records.js';

const FINDING_TEXT_FIELDS = ['description', 'severity', 'immediateAction', 'zoneId'];

const DEFERRED = { outcome: 'deferred' };

function applyRecord(next) {
  return { outcome: 'applied', next };
}

function reportConflict(errorCode, next) {
  return { outcome: 'conflicts', errorCode, next };
}

function refuseForbidden(errorCode, message, next) {
  return { outcome: 'refused', statusCode: 403, errorCode, message, next };
}

function refuseInvalid(message, errorCode = 'invalid_record') {
  return { outcome: 'refused', statusCode: 400, errorCode, message };
}

/** Applies `incoming` unless the stored record wins and differs from it. */
function applyIfLater(entityType, incoming, current) {
  const next = mergeRecords(entityType, current[entityType].get(incoming.id), incoming);
  return isSameRecord(entityType, next, incoming) ? applyRecord(next) : reportConflict('outdated');
}

/** Returns the decision on a record whose site or zone is missing or inconsistent, or null. */
function checkLocation({ siteId, zoneId }, current) {
  if (!current.sites.has(siteId) || !current.zones.has(zoneId)) {
    return DEFERRED;
  }
  return current.zones.get(zoneId).siteId === siteId
    ? null
    : refuseInvalid('zoneId: must be a zone of siteId');
}

/** Returns the conflict of an edit to a completed or deleted `inspection`, or null for a draft. */
function checkStillDraft(inspection) {
  if (inspection.status === 'completed') {
    return reportConflict('inspection_completed');
  }
  return inspection.deletedAt ? reportConflict('inspection_deleted') : null;
}

function refuseNotInspector() {
  return refuseForbidden('not_inspector', 'Only its inspector may change an inspection');
}

function decideSite(site, { current }) {
  return applyIfLater('sites', site, current);
}

function decideZone(zone, { current }) {
  const stored = current.zones.get(zone.id);
  if (stored && stored.siteId !== zone.siteId) {
    return refuseInvalid('siteId: must not change');
  }
  return current.sites.has(zone.siteId) ? applyIfLater('zones', zone, current) : DEFERRED;
}

function decideTemplate(template, { user, current }) {
  if (!isSupervisor(user)) {
    return refuseForbidden('supervisor_required', 'Only a supervisor may change a template');
  }
  return applyIfLater('templates', template, current);
}

function decideInspection(inspection, { user, current }) {
  const stored = current.inspections.get(inspection.id);
  const { inspectorId } = stored ?? inspection;
  if (inspectorId !== user.id) {
    const { deletedAt, updatedAt } = inspection;
    return deletedAt && stored && canDeleteDraft(user, stored, current.users.get(inspectorId))
      ? applyRecord({ ...stored, items: null, deletedAt, updatedAt })
      : refuseNotInspector();
  }
  if (inspection.inspectorId !== inspectorId) {
    return refuseInvalid('inspectorId: must not change');
  }
  const decision =
    checkLocation(inspection, current) ?? applyIfLater('inspections', inspection, current);
  if (decision.outcome !== 'conflicts') {
    return decision;
  }
  if (inspection.status === 'completed') {
    const isRepeat = inspection.contentHash === stored.contentHash;
    return isRepeat ? applyRecord(stored) : reportConflict('second_completion');
  }
  return checkStillDraft(stored) ?? decision;
}

function decideAnswer(answer, { user, current }) {
  const inspection = current.inspections.get(answer.inspectionId);
  if (!inspection) {
    return DEFERRED;
  }
  if (inspection.inspectorId !== user.id) {
    return refuseNotInspector();
  }
  return checkStillDraft(inspection) ?? applyIfLater('answers', answer, current);
}

/** Returns the refusal of this push's close of `findingId`, or null if the close is valid. */
function checkClose(findingId, { user, records }) {
  const finding = records.findings.find(
    ({ id, status }) => id === findingId && status === 'closed',
  );
  const plan = records.actionPlans.find(({ id, closedBy }) => id === findingId && closedBy);
  if (!isSupervisor(user) || (plan && plan.closedBy !== user.id)) {
    return refuseForbidden(
      'close_forbidden',
      'Only the supervisor in closedBy may close a finding',
    );
  }
  if (!finding || !plan?.closedAt || !plan.closureNotes?.trim()) {
    return refuseInvalid(
      'A close needs the closed finding and its plan, with closureNotes, closedBy and closedAt',
      'closure_incomplete',
    );
  }
  return null;
}

/** Returns `{ allowed, refusal }`: `finding` without a close or reopen that is refused. */
function limitFindingStatus(finding, stored, state) {
  const allowed = { ...finding };
  let refusal = null;
  const storedReopenCount = stored?.reopenCount ?? 0;
  if (finding.reopenCount > storedReopenCount && !isSupervisor(state.user)) {
    allowed.reopenCount = storedReopenCount;
    refusal = refuseForbidden('reopen_forbidden', 'Only a supervisor may raise reopenCount');
  }
  const closeRefusal = finding.status === 'closed' ? checkClose(finding.id, state) : null;
  if (closeRefusal) {
    allowed.status = 'done';
  }
  return { allowed, refusal: closeRefusal ?? refusal };
}

function decideFinding(finding, state) {
  const { user, current } = state;
  const stored = current.findings.get(finding.id);
  const { reporterId, inspectionId } = stored ?? finding;
  if (finding.reporterId !== reporterId || finding.inspectionId !== inspectionId) {
    return refuseInvalid('reporterId and inspectionId: must not change');
  }
  if (stored?.status === 'closed') {
    return reportConflict('finding_closed');
  }
  // The status and any signature are conflicts, not permissions: the sender may not know of them.
  const isDeletion = finding.deletedAt && !stored?.deletedAt;
  if (isDeletion && !canDeleteFinding(user, { reporterId, status: 'open' }, false)) {
    return refuseForbidden(
      'not_reporter',
      'Only its reporter or a supervisor may delete a finding',
    );
  }
  const locationDecision = checkLocation(finding, current);
  if (locationDecision) {
    return locationDecision;
  }

  const { allowed, refusal } = limitFindingStatus(finding, stored, state);
  const next = mergeRecords('findings', stored, allowed);
  const isProtected = next.status !== 'open' || current.signedIds.has(next.id);
  if (isProtected) {
    next.deletedAt = null;
  }
  if (refusal) {
    return { ...refusal, next };
  }
  if (finding.deletedAt && isProtected) {
    return reportConflict('finding_protected', next);
  }
  const isRetained =
    FINDING_TEXT_FIELDS.every((fieldName) => next[fieldName] === finding[fieldName]) &&
    Boolean(next.deletedAt) === Boolean(finding.deletedAt);
  return isRetained ? applyRecord(next) : reportConflict('outdated', next);
}

function decideActionPlan(plan, state) {
  const { current } = state;
  const stored = current.actionPlans.get(plan.id);
  const finding = current.findings.get(plan.findingId);
  if (!finding) {
    return DEFERRED;
  }
  if (stored?.closedBy) {
    return reportConflict('finding_closed');
  }
  // The finding is closed here only if this push has just closed it.
  if (plan.closedBy && finding.status === 'closed') {
    return applyRecord(mergeRecords('actionPlans', stored, plan));
  }
  const next = mergeRecords('actionPlans', stored, { ...plan, closedBy: null, closedAt: null });
  if (plan.closedBy) {
    const refusal = checkClose(plan.id, state) ?? refuseInvalid('closedBy: the close was refused');
    return { ...refusal, next };
  }
  const isRetained = PLAN_VALUE_FIELDS.every(
    (fieldName) => plan[fieldName] === null || next[fieldName] === plan[fieldName],
  );
  return isRetained ? applyRecord(next) : reportConflict('outdated', next);
}

/** Returns the inspection of an answer's photo, or the finding of any other; or undefined. */
function findPhotoOwner({ ownerType, ownerId, inspectionId }, current) {
  return ownerType === 'answer'
    ? current.inspections.get(inspectionId ?? current.answers.get(ownerId)?.inspectionId)
    : current.findings.get(ownerId);
}

function decidePhotoDeletion(tombstone, { user, current }) {
  const stored = current.photos.get(tombstone.id);
  const isAnswerPhoto = (stored ?? tombstone).ownerType === 'answer';
  const owner = findPhotoOwner(stored ?? tombstone, current);
  if (!owner) {
    return DEFERRED;
  }
  if (isAnswerPhoto && owner.inspectorId !== user.id) {
    return refuseNotInspector();
  }
  if (!stored) {
    const inspectionId = isAnswerPhoto ? owner.id : null;
    return applyRecord({ ...tombstone, inspectionId, remotePath: null });
  }
  if (!stored.deletedAt && (current.signedIds.has(stored.id) || owner.status === 'closed')) {
    return reportConflict('photo_protected');
  }
  return applyRecord(mergeRecords('photos', stored, tombstone));
}

const DECISION_FUNCTIONS = {
  sites: decideSite,
  zones: decideZone,
  templates: decideTemplate,
  inspections: decideInspection,
  answers: decideAnswer,
  findings: decideFinding,
  actionPlans: decideActionPlan,
  photos: decidePhotoDeletion,
};

/** Returns true if the sender may see the stored `record`. */
export function isRecordVisible(entityType, record, { user, current }) {
  if (entityType === 'inspections') {
    return canSeeInspection(user, record);
  }
  const hasInspection = entityType === 'answers' || record.ownerType === 'answer';
  return !hasInspection || canSeeInspection(user, current.inspections.get(record.inspectionId));
}

/** A repeat of a stored record counts as applied, even from a sender who may only see it. */
export function decideRecord(entityType, record, state) {
  const stored = state.current[entityType].get(record.id);
  const isRepeat =
    stored &&
    isSameRecord(entityType, stored, record) &&
    isRecordVisible(entityType, stored, state);
  return isRepeat ? applyRecord(stored) : DECISION_FUNCTIONS[entityType](record, state);
}
