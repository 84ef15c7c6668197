/** Returns a Map from site or zone id to how many of the inspections and findings reference it. */
export function countLocationReferences(inspectionsAndFindings) {
  const referenceCounts = new Map();
  for (const { siteId, zoneId } of inspectionsAndFindings.filter((record) => !record.deletedAt)) {
    for (const id of new Set([siteId, zoneId])) {
      referenceCounts.set(id, (referenceCounts.get(id) ?? 0) + 1);
    }
  }
  return referenceCounts;
}

function countLoadedReferences({ inspections, findings }) {
  return countLocationReferences([...inspections.values(), ...findings.values()]);
}

/**
 * Turns each deleted site or zone of `current` that is still referenced into an archived one. A
 * reference is a record of `current`, or one that `stored.referenceCounts` has but was not loaded.
 */
export function archiveReferencedLocations(stored, current) {
  const initialCounts = countLoadedReferences(stored);
  const currentCounts = countLoadedReferences(current);
  for (const locations of [current.sites, current.zones]) {
    for (const [id, location] of locations) {
      const unloadedCount = (stored.referenceCounts.get(id) ?? 0) - (initialCounts.get(id) ?? 0);
      if (location.deletedAt && (currentCounts.has(id) || unloadedCount > 0)) {
        locations.set(id, { ...location, archived: true, deletedAt: null });
      }
    }
  }
}
