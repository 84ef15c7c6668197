import { randomUUID } from 'node:crypto';

import { buildUserEvent } from '@rondalog/domain/sync/auditEvents.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { buildInsert, buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { AuditEvent } from './audit.entities.js';

const INSERT_AUDIT_EVENTS = buildInsert(AuditEvent);

const SELECT_AUDIT_EVENTS = `
  SELECT ${buildSelectList(AuditEvent, [...FIELD_NAMES.auditEvents, 'userId', 'receivedAt'])}
  FROM audit_events WHERE ("entityId" = $2 OR "parentId" = $2) AND ${TEAM_FILTER}
  ORDER BY "receivedAt", id`;

/** Inserts `auditEvents` in one statement. An event whose id is already stored is skipped. */
export async function insertAuditEvents({ manager, teamId }, auditEvents) {
  if (auditEvents.length > 0) {
    await manager.query(INSERT_AUDIT_EVENTS, [teamId, JSON.stringify(auditEvents)]);
  }
}

/** `change` is `{ actor, action, user, previous? }`: see buildUserEvent. */
export function recordUserEvent(manager, change) {
  const receivedAt = new Date().toISOString();
  const auditEvent = buildUserEvent({ ...change, id: randomUUID(), receivedAt });
  return insertAuditEvents({ manager, teamId: change.actor.teamId }, [auditEvent]);
}

/** Returns the team's events whose `entityId` or `parentId` is `entityId`, oldest first. */
export async function findAuditEvents({ manager, teamId }, entityId) {
  const auditEvents = await manager.query(SELECT_AUDIT_EVENTS, [teamId, entityId]);
  // Sorted here, because PostgreSQL cannot parse a UTC offset of 16 hours or more.
  return auditEvents.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
