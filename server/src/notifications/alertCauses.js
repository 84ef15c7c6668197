// `changes` is `{ push, stored, writes }`: the parameters and the `writes` of decidePush.

function isCritical(finding) {
  return finding?.severity === 'critical' && finding.status !== 'closed' && !finding.deletedAt;
}

/** Omits the records that are resent after a restore: their first push caused their alerts. */
function listOriginalWrites({ push, writes }, entityType) {
  const resentRecords = push.records[entityType].filter(({ isResend }) => isResend);
  const resentIds = new Set(resentRecords.map(({ id }) => id));
  return writes[entityType].filter(({ id }) => !resentIds.has(id));
}

/** Returns the written findings that are critical and unclosed, and were not before. */
export function listNewlyCriticalFindings(changes) {
  return listOriginalWrites(changes, 'findings').filter(
    (finding) => isCritical(finding) && !isCritical(changes.stored.findings.get(finding.id)),
  );
}

/** Returns the written plans that have a new `responsibleUserId`. */
export function listNewlyAssignedPlans(changes) {
  return listOriginalWrites(changes, 'actionPlans').filter(({ id, responsibleUserId }) => {
    const storedPlan = changes.stored.actionPlans.get(id);
    return responsibleUserId && responsibleUserId !== storedPlan?.responsibleUserId;
  });
}
