// A `selection` is the second parameter of listSchedules. Dates are in the team's time zone.
import { getScheduleStatus } from '@rondalog/domain/schedules/rounds.js';
import { compareDates } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { listSchedules } from '../database/schedules.js';
import { getTeamTimeZone } from '../database/teams.js';

const STATES_BY_URGENCY = ['overdue', 'due', 'paused', 'upcoming'];

/** The server's value has colleagues' inspections, and the phone's has those that are unsent. */
function getLastCompletedDate({ lastCompletedAt, localCompletedAt }, timeZone) {
  const isLocalLater =
    !lastCompletedAt || Date.parse(localCompletedAt) > Date.parse(lastCompletedAt);
  const timestamp = isLocalLater ? localCompletedAt : lastCompletedAt;
  return timestamp && getDateInZone(timestamp, timeZone);
}

function compareUrgency(first, second) {
  if (first.state !== second.state) {
    return STATES_BY_URGENCY.indexOf(first.state) - STATES_BY_URGENCY.indexOf(second.state);
  }
  return compareDates(first.dueDate, second.dueDate);
}

/** Returns the result of listSchedules, where each schedule also has `lastCompletedDate`. */
export async function listDatedSchedules(database, selection, timeZone) {
  const schedules = await listSchedules(database, selection);
  for (const schedule of schedules) {
    schedule.lastCompletedDate = getLastCompletedDate(schedule, timeZone);
  }
  return schedules;
}

/**
 * Returns `{ today, schedules }`, the most urgent first. Each has the fields of listDatedSchedules
 * and of getScheduleStatus.
 */
export async function loadSchedules(database, selection) {
  const timeZone = await getTeamTimeZone(database);
  const today = getDateInZone(selection.timestamp, timeZone);
  const schedules = await listDatedSchedules(database, selection, timeZone);
  for (const schedule of schedules) {
    Object.assign(schedule, getScheduleStatus(schedule, today));
  }
  return { today, schedules: schedules.sort(compareUrgency) };
}
