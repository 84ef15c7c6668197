import { hasSameSubject } from '@rondalog/domain/schedules/fields.js';
import { toLocalTimestamp } from '@rondalog/domain/time.js';

import { writeRecords } from './teamStore.js';

/** An inspection that is dated after its receipt counts at the time of receipt. */
function getCountedAt({ completedAt, cursorMs }) {
  return Date.parse(completedAt) <= cursorMs ? completedAt : toLocalTimestamp(cursorMs, 0);
}

function findLastCompletedAt(store, schedule) {
  const [latestTimestamp = null] = Object.values(store.inspections)
    .filter((inspection) => inspection.status === 'completed' && !store.voids[inspection.id])
    .filter((inspection) => hasSameSubject(schedule, inspection))
    .map(getCountedAt)
    .sort((first, second) => Date.parse(second) - Date.parse(first));
  return latestTimestamp;
}

/** Recomputes `lastCompletedAt` for each schedule in one of `zoneIds`. */
export function updateLastCompletions(store, zoneIds) {
  const schedules = Object.values(store.schedules)
    .filter((schedule) => zoneIds.includes(schedule.zoneId))
    .map((schedule) => ({ ...schedule, lastCompletedAt: findLastCompletedAt(store, schedule) }))
    .filter(({ id, lastCompletedAt }) => lastCompletedAt !== store.schedules[id].lastCompletedAt);
  writeRecords(store, { schedules });
}
