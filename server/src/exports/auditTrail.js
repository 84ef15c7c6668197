import { groupRecordsBy } from '@rondalog/domain/collections.js';
import {
  buildFindingAuditRows,
  buildInspectionAuditRows,
} from '@rondalog/domain/exports/auditRows.js';
import { describeSheet } from '@rondalog/domain/exports/sheets.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { AuditEvent } from '../audit/audit.entities.js';
import { buildInstantSql, buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { readFindingBatches } from './readFindings.js';
import { readContentBatches } from './readInspections.js';
import { generateXlsx } from './xlsx.js';

const INSPECTION_ENTITY_TYPES = ['inspections', 'answers', 'photos', 'voids'];
const FINDING_ENTITY_TYPES = ['findings', 'actionPlans', 'photos'];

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

async function* readOwnerRows(context, ownerBatches, { entityTypes, buildRows }) {
  for await (const owners of ownerBatches) {
    const eventsByOwnerId = await readEventsByOwnerId(context, owners, entityTypes);
    for (const owner of owners) {
      yield buildRows(context, owner, eventsByOwnerId.get(owner.id) ?? []);
    }
  }
}

async function* readAuditRows(context) {
  yield* readOwnerRows(context, readContentBatches(context, context.inspectionKeys), {
    entityTypes: INSPECTION_ENTITY_TYPES,
    buildRows: buildInspectionAuditRows,
  });
  yield* readOwnerRows(context, readFindingBatches(context), {
    entityTypes: FINDING_ENTITY_TYPES,
    buildRows: buildFindingAuditRows,
  });
}

/** Yields the bytes of an XLSX file with the whole history of the export's inspections and findings. */
export function generateAuditTrail(context) {
  const sheet = { ...describeSheet(context.t, 'auditTrail'), rowBatches: readAuditRows(context) };
  return generateXlsx([sheet], context.team.timeZone);
}
