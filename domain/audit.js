const AUDITED_FIELDS = {
  sites: ['name', 'archived', 'deletedAt'],
  zones: ['name', 'archived', 'deletedAt'],
  templates: ['name', 'type', 'version', 'active'],
  inspections: [
    'zoneId',
    'status',
    'equipmentId',
    'remarks',
    'signerName',
    'contentHash',
    'deletedAt',
  ],
  answers: ['value', 'comment'],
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
  photos: ['sha256', 'deletedAt'],
};

/**
 * Returns `{ [fieldName]: { oldValue, newValue } }` for each audited field that differs.
 * `previous` is null for a new record. Null, absent and '' are the same empty value.
 */
export function getFieldChanges(entityType, previous, next) {
  const fieldChanges = {};
  for (const fieldName of AUDITED_FIELDS[entityType]) {
    const oldValue = previous?.[fieldName] ?? null;
    const newValue = next[fieldName] ?? null;
    if ((oldValue ?? '') !== (newValue ?? '')) {
      fieldChanges[fieldName] = { oldValue, newValue };
    }
  }
  return fieldChanges;
}

/** Returns the id of the inspection or finding whose history includes `record`, or null. */
export function getAuditParentId(entityType, record) {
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
