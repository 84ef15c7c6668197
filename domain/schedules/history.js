// A deleted schedule keeps its earlier rounds, and an edit leaves a deleted copy with the old values.
import { groupRecordsBy } from '../collections.js';
import { getDateInZone } from '../timeZones.js';
import { findRoundIndex, getRoundDates } from './calendar.js';

/** Schedules with the same key have the same rounds. */
function getRoundsKey({ zoneId, templateId, interval, firstDueDate }) {
  return `${zoneId}/${templateId}/${interval}/${firstDueDate}`;
}

/** A successor takes over the round that was open when `schedule` was deleted. */
function getEndDate(schedule, { hasSuccessor, timeZone }) {
  const deletionDate = getDateInZone(schedule.deletedAt, timeZone);
  const openIndex = Math.max(0, findRoundIndex(schedule, deletionDate));
  return hasSuccessor ? getRoundDates(schedule, openIndex).dueDate : deletionDate;
}

/** Divides the rounds that `schedules` share among them, in the order of their deletion. */
function assignDateRanges(schedules, timeZone) {
  const liveSchedules = schedules.filter((schedule) => !schedule.deletedAt);
  const deletedSchedules = schedules
    .filter((schedule) => schedule.deletedAt)
    .sort((first, second) => Date.parse(first.deletedAt) - Date.parse(second.deletedAt));
  let startDate = null;
  for (const schedule of deletedSchedules) {
    const hasSuccessor = liveSchedules.length > 0 || schedule !== deletedSchedules.at(-1);
    schedule.startDate = startDate;
    schedule.endDate = getEndDate(schedule, { hasSuccessor, timeZone });
    startDate = schedule.endDate;
  }
  for (const schedule of liveSchedules) {
    schedule.startDate = startDate;
    schedule.endDate = null;
  }
}

/**
 * Takes live and deleted `schedules`, and returns a copy of each with the range of the due dates that
 * count for it: from `startDate` to the day before `endDate`. Either is null if there is no limit.
 */
export function addDateRanges(schedules, timeZone) {
  const copies = schedules.map((schedule) => ({ ...schedule, roundsKey: getRoundsKey(schedule) }));
  for (const group of groupRecordsBy(copies, 'roundsKey').values()) {
    assignDateRanges(group, timeZone);
  }
  return copies;
}
