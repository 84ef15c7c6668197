import { loadSchedules } from '../mobile/operations/loadSchedules.js';
import { saveSchedule } from '../mobile/operations/schedules.js';

/**
 * Saves a schedule on a supervisor's phone: by default a weekly one of their own, first due on the
 * fake clock's first day. Returns `{ scheduleId, fields }`.
 */
export async function addSchedule(context, overrides) {
  const scheduleId = context.createId();
  const fields = {
    inspectorId: context.userId,
    interval: 'weekly',
    firstDueDate: '2027-01-07',
    ...overrides,
  };
  await saveSchedule(context, { scheduleId, fields });
  return { scheduleId, fields };
}

/** `schedule` is the result of addSchedule. */
export function editSchedule(context, { scheduleId, fields }, changes) {
  return saveSchedule(context, { scheduleId, fields: { ...fields, ...changes } });
}

/** Returns the result of loadSchedules at the phone's current time. */
export function readSchedules({ database, userId, clock }) {
  return loadSchedules(database, { userId, timestamp: clock.getTimestamp() });
}
