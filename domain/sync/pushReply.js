import { isRecordVisible } from './decideRecord.js';
import { listRefusedIds } from './pushReads.js';
import { EDITABLE_ENTITY_TYPES, isSameRecord, mapEntityTypes, toRecord } from './records.js';

/**
 * `results` has `{ entityType, record, decision }` for each decided record, and `invalidEntries` are
 * the refusals of the others. `state` is that of decideRecord, with `allowedAuditEvents`.
 */
export function buildPushReply(results, invalidEntries, state) {
  const reply = {
    applied: state.allowedAuditEvents.map(({ id }) => ({ entityType: 'auditEvents', id })),
    conflicts: [],
    refused: [...invalidEntries],
    deferred: [],
    serverChanges: mapEntityTypes(EDITABLE_ENTITY_TYPES, (entityType) =>
      listRefusedIds(entityType, invalidEntries)
        .flatMap((id) => state.current[entityType].get(id) ?? [])
        .filter((serverCopy) => isRecordVisible(entityType, serverCopy, state))
        .map((serverCopy) => toRecord(entityType, serverCopy)),
    ),
  };
  for (const { entityType, record, decision } of results) {
    const serverCopy = state.current[entityType].get(record.id);
    const isArchivedInstead =
      decision.outcome !== 'refused' &&
      record.deletedAt &&
      serverCopy?.archived &&
      !serverCopy.deletedAt;
    const { outcome, ...reason } = isArchivedInstead
      ? { outcome: 'conflicts', errorCode: 'location_referenced' }
      : decision;
    reply[outcome].push({ entityType, id: record.id, ...reason });
    if (
      serverCopy &&
      !isSameRecord(entityType, serverCopy, record) &&
      isRecordVisible(entityType, serverCopy, state)
    ) {
      reply.serverChanges[entityType].push(toRecord(entityType, serverCopy));
    }
  }
  return reply;
}
