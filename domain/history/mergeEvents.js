/** One action writes several events with one time. That of a new owner precedes its photos'. */
function getTieRank({ action, parentId }) {
  return action === 'create' && parentId === null ? 0 : 1;
}

/**
 * Returns each of the phone's `localEvents` and the `serverEvents` once, oldest first. An event is
 * `isUnsent` if its `syncState` is not 'synced' and the server does not list it.
 */
export function mergeAuditEvents(localEvents, serverEvents) {
  const eventsById = new Map();
  for (const event of localEvents) {
    eventsById.set(event.id, { ...event, isUnsent: event.syncState !== 'synced' });
  }
  for (const event of serverEvents) {
    eventsById.set(event.id, { ...event, isUnsent: false });
  }
  return Array.from(eventsById.values(), (event) => ({ event, timeMs: Date.parse(event.at) }))
    .sort(
      (first, second) =>
        first.timeMs - second.timeMs || getTieRank(first.event) - getTieRank(second.event),
    )
    .map(({ event }) => event);
}
