// A schedule is paused while it cannot be carried out. Its `pauses` field lists those periods, oldest
// first, as `{ fromDate, toDate }` (YYYY-MM-DD). `toDate` is null while the pause is open.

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

/** Returns the latest pauses of both lists. Of two with one `fromDate`, the preferred one stays. */
export function mergePauses(preferredPauses, otherPauses) {
  const pausesByFromDate = new Map(
    [...otherPauses, ...preferredPauses].map((pause) => [pause.fromDate, pause]),
  );
  return Array.from(pausesByFromDate.keys())
    .sort()
    .slice(-MAX_PAUSES_PER_SCHEDULE)
    .map((fromDate) => pausesByFromDate.get(fromDate));
}

/** Returns `schedule` with a pause that is open `today`, or with none if `pauseReason` is null. */
export function applyPauseState(schedule, { pauseReason, today }) {
  const { pauses } = schedule;
  if (!pauseReason) {
    const endedPauses = pauses.map((pause) => ({ ...pause, toDate: pause.toDate ?? today }));
    return { ...schedule, pauses: endedPauses };
  }
  if (pauses.some(({ fromDate, toDate }) => fromDate <= today && toDate === null)) {
    return schedule;
  }
  return { ...schedule, pauses: mergePauses([{ fromDate: today, toDate: null }], pauses) };
}
