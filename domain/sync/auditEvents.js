// AuditEvents that the server writes. Those of a push have deterministic ids, so a retry adds no copy.
import { v5 as createUuidV5, validate as isUuid } from 'uuid';

import { getFieldChanges } from '../audit.js';
import { toLocalTimestamp } from '../time.js';

const AUDITED_USER_FIELDS = ['email', 'displayName', 'role', 'active'];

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
export function buildRefusalEvent({ entityType, id, parentId, errorCode }, user, receivedAt) {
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
    parentId,
    action: 'refuse',
    fieldChanges: { errorCode: { oldValue: null, newValue: errorCode } },
    at: toLocalTimestamp(Date.parse(receivedAt), 0),
  };
}

/**
 * Returns the event of a sign-in or a team change by the user `actor`. `previous` is null for a new
 * `user`; omit it if the user has not changed.
 */
export function buildUserEvent({ id, actor, action, user, previous = user, receivedAt }) {
  const fieldChanges = {};
  for (const fieldName of AUDITED_USER_FIELDS) {
    if (previous?.[fieldName] !== user[fieldName]) {
      fieldChanges[fieldName] = {
        oldValue: previous?.[fieldName] ?? null,
        newValue: user[fieldName],
      };
    }
  }
  return {
    id,
    entityType: 'users',
    entityId: user.id,
    parentId: null,
    action,
    fieldChanges,
    at: toLocalTimestamp(Date.parse(receivedAt), 0),
    userId: actor.id,
    receivedAt,
  };
}

/** Returns the event of the user `actor` changing the team record `previous` to `team`. */
export function buildTeamEvent({ id, actor, previous, team, receivedAt }) {
  return {
    id,
    entityType: 'teams',
    entityId: team.id,
    parentId: null,
    action: 'update',
    fieldChanges: getFieldChanges('teams', previous, team),
    at: toLocalTimestamp(Date.parse(receivedAt), 0),
    userId: actor.id,
    receivedAt,
  };
}
