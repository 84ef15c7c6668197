import { isSupervisor } from '../permissions.js';
import {
  applyRecord,
  checkLocation,
  refuseForbidden,
  refuseInvalid,
  reportConflict,
} from './decisions.js';
import { mergeRecords } from './merge.js';
import { isSameRecord } from './records.js';

/** As with an inspection, the template need not exist. A schedule is paused until it does. */
export function decideSchedule(schedule, { user, current }) {
  if (!isSupervisor(user)) {
    return refuseForbidden('supervisor_required', 'Only a supervisor may change a schedule');
  }
  if (!current.users.has(schedule.inspectorId)) {
    return refuseInvalid('inspectorId: must be a member of the team');
  }
  const locationDecision = checkLocation(schedule, current);
  if (locationDecision) {
    return locationDecision;
  }
  const next = mergeRecords('schedules', current.schedules.get(schedule.id), schedule);
  // These fields are merged whichever edit wins, so a difference in them is no conflict.
  const { lastCompletedAt, pauses } = next;
  const isRetained =
    (next.deletedAt && schedule.deletedAt) ||
    isSameRecord('schedules', next, { ...schedule, lastCompletedAt, pauses });
  return isRetained ? applyRecord(next) : reportConflict('outdated', next);
}
