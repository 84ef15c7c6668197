// The user's words for a record's fields and their values.

// Fields that are not listed, such as hashes and counters, mean nothing to the user.
export const FIELD_LABEL_KEYS = {
  name: 'sync.field.name',
  archived: 'locations.archived',
  active: 'sync.field.active',
  deletedAt: 'sync.field.deleted',
  type: 'terms.type',
  zoneId: 'terms.zone',
  status: 'inspections.status',
  equipmentId: 'terms.equipmentId',
  remarks: 'terms.remarks',
  signerName: 'review.signerName',
  representativeName: 'sync.field.representativeSignature',
  reason: 'terms.reason',
  value: 'checklist.answer',
  comment: 'checklist.comment',
  stillOpenFindingId: 'earlier.stillOpen',
  description: 'findings.description',
  severity: 'findings.severity',
  immediateAction: 'terms.immediateAction',
  rootCause: 'terms.rootCause',
  correctiveAction: 'terms.correctiveAction',
  responsible: 'terms.responsible',
  dueDate: 'terms.dueDate',
  closureNotes: 'terms.closureNotes',
  templateId: 'terms.template',
  inspectorId: 'terms.inspector',
  interval: 'schedules.interval',
  firstDueDate: 'schedules.firstDueDate',
};

/** Returns the user's word for a flag or a code, and any other `value` as it is. */
export function translateFieldValue(t, { entityType, fieldName }, value) {
  if (['archived', 'active', 'deletedAt', 'stillOpenFindingId'].includes(fieldName)) {
    return value ? t('common.yes') : t('common.no');
  }
  if (fieldName === 'value') {
    return t(`terms.answer.${value ?? 'unanswered'}`);
  }
  if (!value) {
    return t('sync.emptyValue');
  }
  switch (fieldName) {
    case 'status':
      return t(
        `terms.${entityType === 'findings' ? 'findingStatus' : 'inspectionStatus'}.${value}`,
      );
    case 'severity':
      return t(`terms.severity.${value}`);
    case 'type':
      return t(`terms.inspectionType.${value}`);
    case 'interval':
      return t(`schedules.intervals.${value}`);
    default:
      return value;
  }
}
