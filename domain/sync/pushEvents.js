// The AuditEvents that a push stores. For `state`, see decideRecord.
import { getAuditParentId } from '../audit.js';
import { groupRecordsBy } from '../collections.js';
import { canSeeInspection } from '../permissions.js';
import { buildRefusalEvent, buildSecondCompletionEvent } from './auditEvents.js';
import { toRecord } from './records.js';
import { getAuditInspectionId } from './visibility.js';

/** Returns the refusal of an event for the history of a user or of a hidden inspection, or null. */
export function checkAuditEvent(auditEvent, { user, current }) {
  const inspection = current.inspections.get(getAuditInspectionId(auditEvent));
  const entry = { entityType: 'auditEvents', id: auditEvent.id, statusCode: 403 };
  if (['teams', 'users'].includes(auditEvent.entityType) || auditEvent.action === 'refuse') {
    return { ...entry, errorCode: 'forbidden', message: 'Only the server writes this event' };
  }
  if (inspection && !canSeeInspection(user, inspection)) {
    const message = "Only its inspector or a supervisor may add to an inspection's history";
    return { ...entry, errorCode: 'not_inspector', message };
  }
  return null;
}

/** Prefers the stored record to the pushed one. An invalid record that is not stored has no parent. */
function getRefusalParentId({ entityType, id }, { initial, records }) {
  const record =
    initial[entityType]?.get(id) ?? records[entityType].find((pushed) => pushed.id === id);
  return record ? getAuditParentId(entityType, record) : null;
}

/** Of the events with one id the first is kept, and the server's own come first. */
export function listAuditEvents({ results, refused, state, receivedAt }) {
  const { user, allowedAuditEvents } = state;
  const secondCompletions = results.filter(
    ({ decision }) => decision.errorCode === 'second_completion',
  );
  const auditEvents = [
    ...secondCompletions.map(({ record }) => buildSecondCompletionEvent(record)),
    ...refused
      .map((refusal) => ({ ...refusal, parentId: getRefusalParentId(refusal, state) }))
      .flatMap((refusal) => buildRefusalEvent(refusal, user, receivedAt) ?? []),
    ...allowedAuditEvents.map((auditEvent) => toRecord('auditEvents', auditEvent)),
  ];
  return Array.from(groupRecordsBy(auditEvents, 'id').values(), ([auditEvent]) => auditEvent);
}
