import { canDeleteFinding, isSupervisor } from '../permissions.js';
import {
  applyRecord,
  checkLocation,
  DEFERRED,
  refuseForbidden,
  refuseInvalid,
  reportConflict,
} from './decisions.js';
import { mergeRecords, PLAN_VALUE_FIELDS } from './merge.js';

const FINDING_TEXT_FIELDS = ['description', 'severity', 'immediateAction', 'zoneId'];
const PLAN_FIELDS = [...PLAN_VALUE_FIELDS, 'responsibleUserId', 'closedBy'];

/** Returns a Map from finding id to `{ finding?, plan? }`: the pushed records that close it. */
export function indexClosures({ findings, actionPlans }) {
  const closures = new Map();
  for (const finding of findings.filter(({ status }) => status === 'closed')) {
    closures.set(finding.id, { finding, ...closures.get(finding.id) });
  }
  for (const plan of actionPlans.filter(({ closedBy }) => closedBy)) {
    closures.set(plan.id, { plan, ...closures.get(plan.id) });
  }
  return closures;
}

/** Returns the refusal of this push's close of `findingId`, or null if the close is valid. */
function checkClose(findingId, { user, closures }) {
  const { finding, plan } = closures.get(findingId);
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

/** A status that `next` has passed is not a loss. */
function isFindingRetained(finding, next) {
  return (
    FINDING_TEXT_FIELDS.every((fieldName) => next[fieldName] === finding[fieldName]) &&
    Boolean(next.deletedAt) === Boolean(finding.deletedAt) &&
    next.reopenCount >= finding.reopenCount
  );
}

export function decideFinding(finding, state) {
  const { user, current } = state;
  const stored = current.findings.get(finding.id);
  const { reporterId, inspectionId } = stored ?? finding;
  if (finding.reporterId !== reporterId || finding.inspectionId !== inspectionId) {
    return refuseInvalid('reporterId and inspectionId: must not change');
  }
  if (stored?.status === 'closed') {
    return isFindingRetained(finding, stored)
      ? applyRecord(stored)
      : reportConflict('finding_closed');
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
  const merged = mergeRecords('findings', stored, allowed);
  const isProtected = merged.status !== 'open' || current.signedIds.has(merged.id);
  const next = isProtected ? { ...merged, deletedAt: null } : merged;
  if (refusal) {
    return { ...refusal, next };
  }
  if (finding.deletedAt && isProtected) {
    return reportConflict('finding_protected', next);
  }
  return isFindingRetained(finding, next) ? applyRecord(next) : reportConflict('outdated', next);
}

function isPlanRetained(plan, next) {
  return PLAN_FIELDS.every(
    (fieldName) => plan[fieldName] === null || next[fieldName] === plan[fieldName],
  );
}

function mergeUnclosedPlan(stored, plan) {
  const unclosedPlan = { ...plan, closedBy: null, closedAt: null, correctedClosedAt: null };
  return mergeRecords('actionPlans', stored, unclosedPlan);
}

/** Findings are decided first, so the plan follows what has happened to the other half. */
function decideClosingPlan(plan, stored, state) {
  const { current, closures } = state;
  if (current.findings.get(plan.id).status === 'closed') {
    return applyRecord(mergeRecords('actionPlans', stored, plan));
  }
  const refusal = checkClose(plan.id, state);
  if (!refusal && checkLocation(closures.get(plan.id).finding, current) === DEFERRED) {
    return DEFERRED;
  }
  return {
    ...(refusal ?? refuseInvalid('closedBy: the closed finding was refused')),
    next: mergeUnclosedPlan(stored, plan),
  };
}

export function decideActionPlan(plan, state) {
  const { current } = state;
  const stored = current.actionPlans.get(plan.id);
  if (!current.findings.has(plan.findingId)) {
    return DEFERRED;
  }
  if (stored?.closedBy) {
    return isPlanRetained(plan, stored) ? applyRecord(stored) : reportConflict('finding_closed');
  }
  if (plan.closedBy) {
    return decideClosingPlan(plan, stored, state);
  }
  const next = mergeUnclosedPlan(stored, plan);
  return isPlanRetained(plan, next) ? applyRecord(next) : reportConflict('outdated', next);
}
