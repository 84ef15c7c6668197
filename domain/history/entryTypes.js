// An entry's type says what an AuditEvent means to the user. It selects the entry's title and icon.

const STATUS_TYPES = new Map([
  ['in_progress', 'findingStarted'],
  ['done', 'findingDone'],
  ['closed', 'findingClosed'],
]);

function getInspectionEntryType({ action }) {
  switch (action) {
    case 'create':
      return 'inspectionStarted';
    case 'complete':
      return 'inspectionSigned';
    case 'second_completion':
      return 'secondCompletion';
    case 'delete':
      return 'draftDeleted';
    default:
      return 'inspectionChanged';
  }
}

function getAnswerEntryType({ fieldChanges: { value, stillOpenFindingId } }) {
  if (stillOpenFindingId?.newValue) {
    return 'answerLinked';
  }
  if (!value) {
    return stillOpenFindingId ? 'answerUnlinked' : 'commentChanged';
  }
  if (value.newValue === null) {
    return 'answerCleared';
  }
  return value.oldValue === null ? 'answerChosen' : 'answerChanged';
}

function getFindingEntryType({ action, fieldChanges: { status, reopenCount } }) {
  if (action === 'create') {
    return 'findingRecorded';
  }
  if (action === 'delete') {
    return 'findingDeleted';
  }
  if (action === 'still_open') {
    return 'findingSeenOpen';
  }
  if (reopenCount) {
    return 'findingReopened';
  }
  return STATUS_TYPES.get(status?.newValue) ?? 'findingChanged';
}

function getPlanEntryType({ action, fieldChanges: { dueDate } }) {
  if (dueDate?.oldValue) {
    return 'dueDateMoved';
  }
  return action === 'create' ? 'planCreated' : 'planChanged';
}

function getPhotoEntryType({ action, fieldChanges }, photo) {
  if (action === 'delete') {
    return photo?.originalPhotoId ? 'marksRemoved' : 'photosRemoved';
  }
  return fieldChanges.originalPhotoId ? 'photosMarked' : 'photosAdded';
}

/**
 * `photo` is the record of a photo's event, if the phone has it. The server stores any `entityType`
 * and `action`, so an unknown one gives a general type.
 */
export function getEntryType(auditEvent, photo) {
  if (auditEvent.action === 'refuse') {
    return 'refusal';
  }
  switch (auditEvent.entityType) {
    case 'inspections':
      return getInspectionEntryType(auditEvent);
    case 'voids':
      return 'inspectionVoided';
    case 'answers':
      return getAnswerEntryType(auditEvent);
    case 'findings':
      return getFindingEntryType(auditEvent);
    case 'actionPlans':
      return getPlanEntryType(auditEvent);
    case 'photos':
      return getPhotoEntryType(auditEvent, photo);
    default:
      return 'otherChange';
  }
}
