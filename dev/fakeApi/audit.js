import { buildUserEvent } from '@rondalog/domain/sync/auditEvents.js';
import { auditQuerySchema } from '@rondalog/domain/sync/messages.js';
import { canSeeAuditEvent } from '@rondalog/domain/sync/visibility.js';

import { parseRequest } from './errors.js';
import { createRandomId } from './random.js';

/** `change` is `{ actor, action, user, previous? }`: see buildUserEvent. */
export function recordUserEvent(store, change) {
  const id = createRandomId();
  store.auditEvents[id] = buildUserEvent({ ...change, id, receivedAt: new Date().toISOString() });
}

export function listAuditEvents({ store, user, query }) {
  const { entityId } = parseRequest(auditQuerySchema, query);
  const owners = {
    inspections: new Map(Object.entries(store.inspections)),
    findings: new Map(Object.entries(store.findings)),
  };
  const auditEvents = Object.values(store.auditEvents)
    .filter((row) => row.entityId === entityId || row.parentId === entityId)
    .filter((row) => canSeeAuditEvent(user, row, owners))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .map(({ cursorMs, ...auditEvent }) => auditEvent);
  return { body: { auditEvents } };
}
