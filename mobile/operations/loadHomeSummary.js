import { isSupervisor } from '@rondalog/domain/permissions.js';
import { getLocalDate } from '@rondalog/domain/time.js';

import { getOldestInspectionTime, listInspections } from '../database/inspections.js';
import { hasActiveSites } from '../database/locations.js';
import { countDoneFindings, countTrackedFindings } from '../database/trackedFindings.js';
import { listUntrackedHazards } from '../database/untrackedHazards.js';
import { getUser } from '../database/users.js';
import { loadSchedules } from './loadSchedules.js';

const RECENT_INSPECTIONS_PAGE = { limit: 5, offset: 0 };

/**
 * Returns `{ openCount, overdueCount, closableCount, hasSites, hasInspections, recentInspections,
 * scheduleList, untrackedHazards }`. `scheduleList` is the result of loadSchedules: the team's for a
 * supervisor, or else the user's. For an inspector, `closableCount` is 0 and `untrackedHazards` empty.
 */
export async function loadHomeSummary(database, { userId, timestamp }) {
  const user = await getUser(database, userId);
  const relatedId = isSupervisor(user) ? null : userId;
  return {
    ...(await countTrackedFindings(database, user, getLocalDate(timestamp))),
    closableCount: isSupervisor(user) ? await countDoneFindings(database) : 0,
    hasSites: await hasActiveSites(database),
    hasInspections: (await getOldestInspectionTime(database)) !== null,
    recentInspections: await listInspections(
      database,
      { status: 'completed' },
      RECENT_INSPECTIONS_PAGE,
    ),
    scheduleList: await loadSchedules(database, { userId, timestamp, relatedId }),
    untrackedHazards: isSupervisor(user) ? await listUntrackedHazards(database) : [],
  };
}
