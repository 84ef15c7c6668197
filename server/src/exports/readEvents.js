import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { AuditEvent } from '../audit/audit.entities.js';
import { buildInstantSql, buildSelectList, TEAM_FILTER } from '../database/sql.js';

// A phone chooses its ids, so a finding can have that of a colleague's inspection. As in
// canSeeAuditEvent, the photo events under such an id belong to the inspection.
const SELECT_EVENTS = `
  SELECT ${buildSelectList(AuditEvent, [...FIELD_NAMES.auditEvents, 'userId', 'receivedAt'])},
    CASE WHEN "entityType" IN ('inspections', 'findings') THEN "entityId"
         ELSE coalesce("parentId", "entityId") END AS "ownerId"
  FROM audit_events
  WHERE ("entityId" = ANY ($2) OR "parentId" = ANY ($2)) AND "entityType" = ANY ($3) AND ${TEAM_FILTER}
    AND ("entityType" <> 'photos' OR 'inspections' = ANY ($3)
      OR (SELECT id FROM inspections WHERE "teamId" = $1 AND id = "parentId") IS NULL)
  ORDER BY ${buildInstantSql('"at"')}, "receivedAt", id`;

/** Returns a Map from the id of each of `owners` to its events of `entityTypes`, oldest first. */
export async function readEventsByOwnerId({ manager, teamId }, owners, entityTypes) {
  const ownerIds = owners.map(({ id }) => id);
  const events = await manager.query(SELECT_EVENTS, [teamId, ownerIds, entityTypes]);
  return groupRecordsBy(events, 'ownerId');
}
