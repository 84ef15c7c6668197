import { isSupervisor } from '../permissions.js';
import { applyRecord, DEFERRED, refuseForbidden, reportConflict } from './decisions.js';

/** The first void of a completed inspection is final. */
export function decideVoid(voidRecord, { user, current }) {
  if (voidRecord.voidedBy !== user.id) {
    return refuseForbidden('not_voider', 'voidedBy: must be the sender');
  }
  if (!isSupervisor(user)) {
    return refuseForbidden('supervisor_required', 'Only a supervisor may void an inspection');
  }
  if (current.inspections.get(voidRecord.id)?.status !== 'completed') {
    return DEFERRED;
  }
  return current.voids.has(voidRecord.id) ? reportConflict('second_void') : applyRecord(voidRecord);
}
