// AuditEvents that sync itself writes. Their ids are deterministic, so a retry adds no second copy.
import { v5 as createUuidV5, validate as isUuid } from 'uuid';

import { toLocalTimestamp } from '../time.js';

/** Preserves the signed content of a completion that arrived after another one. */
export function buildSecondCompletionEvent({ id, contentHash, signedContent, completedAt }) {
  return {
    id: createUuidV5(`second_completion/${contentHash}`, id),
    entityType: 'inspections',
    entityId: id,
    parentId: null,
    action: 'second_completion',
    fieldChanges: {
      contentHash: { oldValue: null, newValue: contentHash },
      signedContent: { oldValue: null, newValue: signedContent },
    },
    at: completedAt,
  };
}

/** One event per record, reason, sender and UTC day. Returns null if the record has no valid id. */
export function buildRefusalEvent({ entityType, id, errorCode }, user, receivedAt) {
  if (!isUuid(id)) {
    return null;
  }
  const entityId = id.toLowerCase();
  return {
    id: createUuidV5(
      `refuse/${entityType}/${entityId}/${errorCode}/${receivedAt.slice(0, 10)}`,
      user.id,
    ),
    entityType,
    entityId,
    parentId: null,
    action: 'refuse',
    fieldChanges: { errorCode: { oldValue: null, newValue: errorCode } },
    at: toLocalTimestamp(Date.parse(receivedAt), 0),
  };
}
