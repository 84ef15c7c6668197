import { canDeleteDraft } from '../permissions.js';
import {
  applyIfLater,
  applyRecord,
  checkLocation,
  DEFERRED,
  refuseInvalid,
  refuseNotInspector,
  reportConflict,
} from './decisions.js';

/** Returns the conflict of an edit to a completed or deleted `inspection`, or null for a draft. */
function checkStillDraft(inspection) {
  if (inspection.status === 'completed') {
    return reportConflict('inspection_completed');
  }
  return inspection.deletedAt ? reportConflict('inspection_deleted') : null;
}

/** Anyone but its inspector can at most delete a draft, which changes no other field. */
function decideOthersInspection({ deletedAt, updatedAt }, stored, { user, current }) {
  const isAllowed =
    deletedAt && stored && canDeleteDraft(user, stored, current.users.get(stored.inspectorId));
  return isAllowed
    ? applyIfLater('inspections', { ...stored, items: null, deletedAt, updatedAt }, current)
    : refuseNotInspector();
}

export function decideInspection(inspection, state) {
  const { user, current } = state;
  const stored = current.inspections.get(inspection.id);
  if ((stored ?? inspection).inspectorId !== user.id) {
    return decideOthersInspection(inspection, stored, state);
  }
  if (inspection.inspectorId !== user.id) {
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

export function decideAnswer(answer, { user, current }) {
  const inspection = current.inspections.get(answer.inspectionId);
  if (!inspection) {
    return DEFERRED;
  }
  if (inspection.inspectorId !== user.id) {
    return refuseNotInspector();
  }
  return checkStillDraft(inspection) ?? applyIfLater('answers', answer, current);
}
