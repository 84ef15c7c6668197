// A schedule is paused while it cannot be carried out. Its `pauses` field lists the pauses that have
// ended, oldest first, each as `{ fromDate, toDate }` (YYYY-MM-DD).

export const MAX_PAUSES_PER_SCHEDULE = 50;

/**
 * Returns why the schedule that refers to these records is paused, as a key of the
 * `schedules.pauseReason` translations, or null. `template` is null if it does not exist.
 */
export function getPauseReason({ site, zone, template, inspector }) {
  if (site.deletedAt || site.archived) {
    return site.deletedAt ? 'siteDeleted' : 'siteArchived';
  }
  if (zone.deletedAt || zone.archived) {
    return zone.deletedAt ? 'zoneDeleted' : 'zoneArchived';
  }
  if (!template?.active) {
    return 'templateInactive';
  }
  return inspector.active ? null : 'inspectorInactive';
}

/**
 * Returns the pause of a schedule that is paused until `today`. No record says when a zone was
 * archived or a user deactivated, so it starts at the last inspection.
 */
export function getCurrentPause({ firstDueDate, lastCompletedDate }, today) {
  return { fromDate: lastCompletedDate ?? firstDueDate, toDate: today };
}

/** Returns the latest distinct pauses of both lists, oldest first. */
export function mergePauses(pauses, otherPauses) {
  const pausesByKey = new Map(
    [...pauses, ...otherPauses].map((pause) => [`${pause.toDate}/${pause.fromDate}`, pause]),
  );
  return Array.from(pausesByKey.keys())
    .sort()
    .slice(-MAX_PAUSES_PER_SCHEDULE)
    .map((key) => pausesByKey.get(key));
}
