import { canSeeInspection, isSupervisor } from '../permissions.js';
import { decideActionPlan, decideFinding } from './decideFinding.js';
import { decideAnswer, decideInspection } from './decideInspection.js';
import { decidePhotoDeletion } from './decidePhotoDeletion.js';
import { decideSchedule } from './decideSchedule.js';
import { decideVoid } from './decideVoid.js';
import {
  applyIfLater,
  applyRecord,
  DEFERRED,
  refuseForbidden,
  refuseInvalid,
} from './decisions.js';
import { isSameRecord } from './records.js';
import { getRestrictingInspectionId } from './visibility.js';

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

const DECISION_FUNCTIONS = {
  sites: decideSite,
  zones: decideZone,
  templates: decideTemplate,
  schedules: decideSchedule,
  inspections: decideInspection,
  voids: decideVoid,
  answers: decideAnswer,
  findings: decideFinding,
  actionPlans: decideActionPlan,
  photos: decidePhotoDeletion,
};

/** Returns true if the sender may see the stored `record`. */
export function isRecordVisible(entityType, record, { user, current }) {
  const inspectionId = getRestrictingInspectionId(entityType, record);
  return inspectionId === null || canSeeInspection(user, current.inspections.get(inspectionId));
}

/**
 * Returns the decision (see decisions.js) on one pushed record. `state` has the sender as `user`,
 * the push's `closures`, the `initial` stored data, and `current`: that data after this push's
 * earlier decisions. A repeat of a stored record is applied, even if the sender may only see it.
 */
export function decideRecord(entityType, record, state) {
  const stored = state.current[entityType].get(record.id);
  const isRepeat =
    stored &&
    isSameRecord(entityType, stored, record) &&
    isRecordVisible(entityType, stored, state);
  return isRepeat ? applyRecord(stored) : DECISION_FUNCTIONS[entityType](record, state);
}
