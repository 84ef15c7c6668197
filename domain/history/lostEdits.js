function isLostEdit(event, conflict, fieldName) {
  return (
    ['entityType', 'entityId', 'userId'].every((key) => event[key] === conflict[key]) &&
    event.fieldChanges[fieldName]?.newValue === conflict.fieldChanges[fieldName].oldValue
  );
}

/**
 * Returns `events` (oldest first) without the 'conflict' events, whose `oldValue` is a value that
 * the server did not keep. The latest event that set that value has the field in `lostFieldNames`.
 */
export function markLostEdits(events) {
  const markedEvents = [];
  for (const event of events) {
    if (event.action !== 'conflict') {
      markedEvents.push({ ...event, lostFieldNames: [] });
      continue;
    }
    for (const fieldName of Object.keys(event.fieldChanges)) {
      const lostEdit = markedEvents.findLast((earlier) => isLostEdit(earlier, event, fieldName));
      lostEdit?.lostFieldNames.push(fieldName);
    }
  }
  return markedEvents;
}
