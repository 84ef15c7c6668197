import { getAuditParentId, getFieldChanges } from '@rondalog/domain/audit.js';
import { mapEntityTypes, PUSHED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';
import { toLocalTimestamp } from '@rondalog/domain/time.js';

/** The seeded teams work in UTC. */
export function toTimestamp(epochMs) {
  return toLocalTimestamp(epochMs, 0);
}

/**
 * Collects edits as the team's phones would. `entries` has a Map for each entity type, from id to
 * `{ record, user }`: the latest record and its last editor.
 */
export function createEditLog(createId) {
  const entries = mapEntityTypes(PUSHED_ENTITY_TYPES, () => new Map());

  function saveAuditEvent(fields, user) {
    const id = createId();
    entries.auditEvents.set(id, { record: { id, ...fields }, user });
  }

  /** Creates a record, or assigns `fields` to the one with `fields.id`, and logs its AuditEvent. */
  function saveRecord(entityType, fields, { user, timeMs, action, reason }) {
    const id = fields.id ?? createId();
    const previous = entries[entityType].get(id)?.record ?? null;
    const record = { ...previous, ...fields, id, updatedAt: new Date(timeMs).toISOString() };
    const auditEvent = {
      entityType,
      entityId: id,
      parentId: getAuditParentId(entityType, record),
      action: action ?? (previous ? 'update' : 'create'),
      fieldChanges: getFieldChanges(entityType, previous, record),
      at: toTimestamp(timeMs),
    };
    if (reason) {
      auditEvent.fieldChanges.reason = { oldValue: null, newValue: reason };
    }
    entries[entityType].set(id, { record, user });
    saveAuditEvent(auditEvent, user);
    return record;
  }

  /** `fields` are the owner's fields and an image of renderHazardPhotos. */
  function savePhoto(fields, edit) {
    return saveRecord(
      'photos',
      { ...fields, takenAt: toTimestamp(edit.timeMs), captureSource: 'camera' },
      edit,
    );
  }

  return { entries, saveRecord, savePhoto, saveAuditEvent };
}
