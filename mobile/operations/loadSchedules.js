// A `selection` is the second parameter of listSchedules. Dates are in the team's time zone.
import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { getEarlyDayCount } from '@rondalog/domain/schedules/calendar.js';
import { getScheduleStatus, listRounds } from '@rondalog/domain/schedules/rounds.js';
import { addDays } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { listScheduleCompletions, listSchedules } from '../database/schedules.js';
import { getTeam } from '../database/teams.js';

const STATES_BY_URGENCY = ['overdue', 'due', 'paused', 'upcoming'];

// The widest window, and a day for the UTC offset.
const COMPLETION_LOOKBACK_DAYS = getEarlyDayCount('yearly') + 1;

async function getTeamTimeZone(database) {
  return (await getTeam(database))?.timeZone;
}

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
  return Number(first.dueDate > second.dueDate) - Number(first.dueDate < second.dueDate);
}

/**
 * Returns `{ today, schedules }`, the most urgent first. Each has the fields of listSchedules and
 * of getScheduleStatus, and `lastCompletedDate`.
 */
export async function loadSchedules(database, selection) {
  const timeZone = await getTeamTimeZone(database);
  const today = getDateInZone(selection.timestamp, timeZone);
  const schedules = await listSchedules(database, selection);
  for (const schedule of schedules) {
    schedule.lastCompletedDate = getLastCompletedDate(schedule, timeZone);
    Object.assign(schedule, getScheduleStatus(schedule, today));
  }
  return { today, schedules: schedules.sort(compareUrgency) };
}

/**
 * Returns the rounds (see listRounds) of the selected schedules that are due from `fromDate` to
 * `toDate`. Each also has its `schedule`, and the `inspectionId` that completed it, or null. Only a
 * supervisor's phone has all the inspections that this needs.
 */
export async function loadRounds(database, selection, { fromDate, toDate }) {
  const timeZone = await getTeamTimeZone(database);
  const { today, schedules } = await loadSchedules(database, selection);
  const completions = await listScheduleCompletions(database, {
    scheduleIds: schedules.map((schedule) => schedule.id),
    fromDate: addDays(fromDate, -COMPLETION_LOOKBACK_DAYS),
    timestamp: selection.timestamp,
  });
  const completionsByScheduleId = groupRecordsBy(completions, 'scheduleId');
  return schedules.flatMap((schedule) => {
    // If its signer's clock was ahead, only the server has the date of the last inspection.
    const inspectionIdsByDate = new Map([[schedule.lastCompletedDate, null]]);
    for (const { inspectionId, completedAt } of completionsByScheduleId.get(schedule.id) ?? []) {
      inspectionIdsByDate.set(getDateInZone(completedAt, timeZone), inspectionId);
    }
    const completionDates = Array.from(inspectionIdsByDate.keys()).filter(Boolean).sort();
    return listRounds(schedule, { completionDates, fromDate, toDate, today }).map((round) => ({
      schedule,
      inspectionId: inspectionIdsByDate.get(round.completionDate) ?? null,
      ...round,
    }));
  });
}
