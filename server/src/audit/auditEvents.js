import { randomUUID } from 'node:crypto';

import { buildUserEvent } from '@rondalog/domain/sync/auditEvents.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { buildSelectList, quoteNames, TEAM_FILTER } from '../database/sql.js';
import { AuditEvent } from './audit.entities.js';

const PUSHED_COLUMNS = quoteNames(FIELD_NAMES.auditEvents).join(', ');

// A user outside the team gives a null userId, which fails the statement.
const INSERT_AUDIT_EVENTS = `
  INSERT INTO audit_events ("teamId", "userId", "receivedAt", ${PUSHED_COLUMNS})
  SELECT $1, (SELECT id FROM users WHERE "teamId" = $1 AND id = $2), $3, ${PUSHED_COLUMNS}
  FROM json_populate_recordset(NULL::audit_events, $4)
  ON CONFLICT DO NOTHING`;

const SELECT_AUDIT_EVENTS = `
  SELECT ${buildSelectList(AuditEvent, [...FIELD_NAMES.auditEvents, 'userId', 'receivedAt'])}
  FROM audit_events WHERE ("entityId" = $2 OR "parentId" = $2) AND ${TEAM_FILTER}
  ORDER BY "receivedAt", id`;

/** Inserts one user's `auditEvents` in one statement. An event whose id is already stored is skipped. */
export async function insertAuditEvents({ manager, teamId }, auditEvents, { userId, receivedAt }) {
  if (auditEvents.length > 0) {
    await manager.query(INSERT_AUDIT_EVENTS, [
      teamId,
      userId,
      receivedAt,
      JSON.stringify(auditEvents),
    ]);
  }
}

/** Inserts an event that has its own `userId` and `receivedAt`. */
export function insertAuditEvent(scope, { userId, receivedAt, ...auditEvent }) {
  return insertAuditEvents(scope, [auditEvent], { userId, receivedAt });
}

/** `change` is `{ actor, action, user, previous? }`: see buildUserEvent. */
export function recordUserEvent(manager, change) {
  const receivedAt = new Date().toISOString();
  const auditEvent = buildUserEvent({ ...change, id: randomUUID(), receivedAt });
  return insertAuditEvent({ manager, teamId: change.actor.teamId }, auditEvent);
}

/** Returns the team's events whose `entityId` or `parentId` is `entityId`, oldest first. */
export async function findAuditEvents({ manager, teamId }, entityId) {
  const auditEvents = await manager.query(SELECT_AUDIT_EVENTS, [teamId, entityId]);
  // Sorted here, because PostgreSQL cannot parse a UTC offset of 16 hours or more.
  return auditEvents.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
