import { isSupervisor } from '@rondalog/domain/permissions.js';
import { applyPauseState } from '@rondalog/domain/schedules/pauses.js';

import { getSchedule } from '../database/schedules.js';
import { getUser } from '../database/users.js';
import { saveRecords } from './edits.js';
import { loadSchedules } from './loadSchedules.js';

/**
 * Follows a change to the record `relatedId` that may pause or resume its schedules. The server dates
 * a pause by its receipt, so this stores the day of a supervisor's change, which may be made offline.
 */
export async function recordSchedulePauses(edit, relatedId) {
  const { userId, timestamp } = edit;
  if (!isSupervisor(await getUser(edit, userId))) {
    return;
  }
  const { today, schedules } = await loadSchedules(edit, { userId, timestamp, relatedId });
  const changes = [];
  for (const { id, pauseReason } of schedules) {
    const previous = await getSchedule(edit, id);
    const next = applyPauseState(previous, { pauseReason, today });
    changes.push({ previous, next, isBackdated: true });
  }
  await saveRecords(edit, 'schedules', changes);
}
