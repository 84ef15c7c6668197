import { z } from 'zod';

import { SCHEDULE_INTERVALS } from './calendar.js';

/** Returns true if `record`, a schedule or an inspection, has the zone and template of `schedule`. */
export function hasSameSubject(schedule, record) {
  return schedule.zoneId === record.zoneId && schedule.templateId === record.templateId;
}

/** Returns true if saving `fields` would replace the rounds of the stored `schedule`. */
export function isRestart(schedule, fields) {
  return (
    !hasSameSubject(schedule, fields) ||
    schedule.interval !== fields.interval ||
    schedule.firstDueDate !== fields.firstDueDate
  );
}

/**
 * Returns the schema of the form for the stored `schedule`, which is null for a new one. Rounds
 * cannot start before `today` (YYYY-MM-DD), or ones that nobody was asked to do would be missed.
 */
export function createScheduleFieldsSchema(schedule, today) {
  return z
    .object({
      siteId: z.uuid('validation.siteRequired'),
      zoneId: z.uuid('validation.zoneRequired'),
      templateId: z.uuid('validation.templateRequired'),
      inspectorId: z.uuid('schedules.inspectorRequired'),
      interval: z.enum(SCHEDULE_INTERVALS, 'schedules.intervalRequired'),
      firstDueDate: z.iso.date(),
    })
    .refine(
      (fields) => fields.firstDueDate >= today || (schedule && !isRestart(schedule, fields)),
      { path: ['firstDueDate'], error: 'schedules.firstDueDatePast' },
    );
}
