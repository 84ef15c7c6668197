import { getLocalDate } from '@rondalog/domain/time.js';
import { DAY_MS } from '@rondalog/domain/units.js';

import { toTimestamp } from './editLog.js';

// Each takes its inspector, and its template unless it names one, from the zone's round in
// DEMO_SITES. The last is new, so that the first inspector has a round due today.
const DEMO_SCHEDULES = [
  { zoneName: 'Rolling Line', interval: 'weekly', firstDueDaysAgo: 120 },
  { zoneName: 'Packing Hall', interval: 'weekly', firstDueDaysAgo: 114 },
  { zoneName: 'Switch Room', interval: 'monthly', firstDueDaysAgo: 120 },
  { zoneName: 'Crane Gantry', interval: 'monthly', firstDueDaysAgo: 121 },
  { zoneName: 'Paint Line', interval: 'monthly', firstDueDaysAgo: 119 },
  {
    zoneName: 'Finishing Shop',
    interval: 'quarterly',
    firstDueDaysAgo: 0,
    templateName: 'Fire safety',
  },
];

/** `demo` is the context that buildDemoHistory creates, and `rounds` are those of its zones. */
export function saveSchedules({ log, supervisor, templates, nowMs }, rounds) {
  for (const { zoneName, interval, firstDueDaysAgo, templateName } of DEMO_SCHEDULES) {
    const round = rounds.find(({ zone }) => zone.name === zoneName);
    const template = templates.find(({ name }) => name === templateName) ?? round.template;
    const firstDueMs = nowMs - firstDueDaysAgo * DAY_MS;
    const fields = {
      siteId: round.site.id,
      zoneId: round.zone.id,
      templateId: template.id,
      inspectorId: round.inspector.id,
      interval,
      firstDueDate: getLocalDate(toTimestamp(firstDueMs)),
      pauses: [],
    };
    log.saveRecord('schedules', fields, { user: supervisor, timeMs: firstDueMs - 3 * DAY_MS });
  }
}
