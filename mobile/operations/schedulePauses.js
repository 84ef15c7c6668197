import { isSupervisor } from '@rondalog/domain/permissions.js';
import { getCurrentPause, mergePauses } from '@rondalog/domain/schedules/pauses.js';

import { getSchedule } from '../database/schedules.js';
import { getUser } from '../database/users.js';
import { saveRecords } from './edits.js';
import { loadSchedules } from './loadSchedules.js';

/**
 * Precedes a change to the record `relatedId` that may resume its schedules. It stores the pause of
 * each, so that the rounds in it do not become missed. Only a supervisor can excuse rounds.
 */
export async function recordSchedulePauses(edit, relatedId) {
  const { userId, timestamp } = edit;
  if (!isSupervisor(await getUser(edit, userId))) {
    return;
  }
  const { today, schedules } = await loadSchedules(edit, { userId, timestamp, relatedId });
  const changes = [];
  for (const schedule of schedules.filter(({ state }) => state === 'paused')) {
    const previous = await getSchedule(edit, schedule.id);
    const pauses = mergePauses(previous.pauses, [getCurrentPause(schedule, today)]);
    changes.push({ previous, next: { ...previous, pauses }, isBackdated: true });
  }
  await saveRecords(edit, 'schedules', changes);
}
