import { hasSameSubject } from '@rondalog/domain/schedules/fields.js';
import { applyPauseState, getPauseReason } from '@rondalog/domain/schedules/pauses.js';
import { isSameRecord } from '@rondalog/domain/sync/records.js';
import { toLocalTimestamp } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { writeRecords } from './teamStore.js';

const RELATED_ID_FIELDS = ['id', 'siteId', 'zoneId', 'templateId', 'inspectorId'];

function findLastCompletedAt(store, schedule) {
  const [latestTimestamp = null] = Object.values(store.inspections)
    .filter((inspection) => inspection.status === 'completed' && !store.voids[inspection.id])
    .filter((inspection) => hasSameSubject(schedule, inspection))
    .map((inspection) => inspection.correctedCompletedAt ?? inspection.completedAt)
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

function findPauseReason(store, { siteId, zoneId, templateId, inspectorId }) {
  return getPauseReason({
    site: store.sites[siteId],
    zone: store.zones[zoneId],
    template: store.templates[templateId],
    inspector: store.users[inspectorId],
  });
}

/** Opens or ends a pause in each schedule that has or references one of `relatedIds`. */
export function updatePauses(store, relatedIds) {
  const [team] = Object.values(store.teams);
  const schedules = Object.values(store.schedules)
    .filter((schedule) => !schedule.deletedAt)
    .filter((schedule) => RELATED_ID_FIELDS.some((name) => relatedIds.includes(schedule[name])))
    .map((schedule) =>
      applyPauseState(schedule, {
        pauseReason: findPauseReason(store, schedule),
        today: getDateInZone(toLocalTimestamp(Date.now(), 0), team.timeZone),
      }),
    )
    .filter((schedule) => !isSameRecord('schedules', schedule, store.schedules[schedule.id]));
  writeRecords(store, { schedules });
}
