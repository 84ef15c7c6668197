// A team sees all of its records, except those that belong to an inspection.
import { canSeeInspection, isSupervisor } from '../permissions.js';

/** Returns the id of the inspection whose viewers alone may see `record`, or null if the team may. */
export function getRestrictingInspectionId(entityType, record) {
  if (entityType === 'inspections' || entityType === 'voids') {
    return record.id;
  }
  return entityType === 'answers' || record.ownerType === 'answer' ? record.inspectionId : null;
}

/** Returns the id under which `auditEvent` would be in an inspection's history, or null. */
export function getAuditInspectionId({ entityType, entityId, parentId }) {
  return entityType === 'inspections' || entityType === 'voids' ? entityId : parentId;
}

/**
 * `inspections` and `findings` are Maps by id, with those that the event's `entityId` and `parentId`
 * name. An event can arrive before its inspection; until then no other inspector sees it.
 */
export function canSeeAuditEvent(user, auditEvent, { inspections, findings }) {
  const { entityType, parentId, userId } = auditEvent;
  const isRestricted =
    ['inspections', 'voids', 'answers'].includes(entityType) ||
    (entityType === 'photos' && (inspections.has(parentId) || !findings.has(parentId)));
  if (!isRestricted || isSupervisor(user)) {
    return true;
  }
  const inspection = inspections.get(getAuditInspectionId(auditEvent));
  return inspection ? canSeeInspection(user, inspection) : userId === user.id;
}
