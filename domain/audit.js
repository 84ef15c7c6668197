export const AUDITED_FIELDS = {
  teams: ['name', 'logoId', 'logoSha256'],
  sites: ['name', 'archived', 'deletedAt'],
  zones: ['name', 'archived', 'deletedAt'],
  templates: ['name', 'type', 'version', 'active', 'items'],
  schedules: [
    'zoneId',
    'templateId',
    'inspectorId',
    'interval',
    'firstDueDate',
    'pauses',
    'deletedAt',
  ],
  inspections: [
    'zoneId',
    'status',
    'equipmentId',
    'remarks',
    'signerName',
    'contentHash',
    'deletedAt',
  ],
  answers: ['value', 'comment', 'stillOpenFindingId'],
  voids: ['reason'],
  findings: [
    'zoneId',
    'description',
    'severity',
    'immediateAction',
    'status',
    'reopenCount',
    'deletedAt',
  ],
  actionPlans: [
    'rootCause',
    'correctiveAction',
    'responsible',
    'responsibleUserId',
    'dueDate',
    'closureNotes',
    'closedBy',
  ],
  photos: ['sha256', 'originalPhotoId', 'deletedAt'],
};

function toAuditValue(value) {
  return Array.isArray(value) ? JSON.stringify(value) : (value ?? null);
}

/**
 * Returns `{ [fieldName]: { oldValue, newValue } }` for each audited field that differs.
 * `previous` is null for a new record. Null, absent and '' are the same empty value.
 */
export function getFieldChanges(entityType, previous, next) {
  const fieldChanges = {};
  for (const fieldName of AUDITED_FIELDS[entityType]) {
    const oldValue = toAuditValue(previous?.[fieldName]);
    const newValue = toAuditValue(next[fieldName]);
    if ((oldValue ?? '') !== (newValue ?? '')) {
      // A template's old items are large, and the previous event already holds them.
      fieldChanges[fieldName] = { oldValue: fieldName === 'items' ? null : oldValue, newValue };
    }
  }
  return fieldChanges;
}

/** Returns the id of the inspection or finding whose history includes `record`, or null. */
export function getAuditParentId(entityType, record) {
  if (entityType === 'voids') {
    return record.id;
  }
  if (entityType === 'answers') {
    return record.inspectionId;
  }
  if (entityType === 'actionPlans') {
    return record.findingId;
  }
  if (entityType === 'photos') {
    return record.ownerType === 'answer' ? record.inspectionId : record.ownerId;
  }
  return null;
}

/**
 * Returns the fields of the AuditEvent for a link of listStillOpenLinks. The whole team sees a
 * finding's events, so it holds nothing of the inspection but `inspectionId`.
 */
export function buildStillOpenEvent(inspectionId, { findingId, seenOpenAt }) {
  return {
    entityType: 'findings',
    entityId: findingId,
    parentId: null,
    action: 'still_open',
    fieldChanges: { inspectionId: { oldValue: null, newValue: inspectionId } },
    at: seenOpenAt,
  };
}
