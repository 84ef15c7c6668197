// A `scope` is `{ manager, teamId }`. The `teamWrite` that runTeamWrite provides is also one.
import { sumField } from '@rondalog/domain/collections.js';
import { mapEntityTypes, PULLED_ENTITY_TYPES, toRecord } from '@rondalog/domain/sync/records.js';
import { getRestrictingInspectionId } from '@rondalog/domain/sync/visibility.js';

import { waitForStatements } from '../database/pipeline.js';
import { buildUpsert, TEAM_FILTER } from '../database/sql.js';
import { ActionPlan, Finding } from '../findings/finding.entities.js';
import { Inspection, Void } from '../inspections/inspection.entities.js';
import { Site, Zone } from '../locations/location.entities.js';
import { Photo } from '../media/media.entities.js';
import { Schedule } from '../schedules/schedule.entities.js';
import { User } from '../team/team.entities.js';
import { Template } from '../templates/template.entities.js';

/** The entity types that also have a table of their own, whose columns serve constraints and queries. */
export const SYNCED_ENTITIES = {
  users: User,
  sites: Site,
  zones: Zone,
  templates: Template,
  schedules: Schedule,
  inspections: Inspection,
  voids: Void,
  findings: Finding,
  actionPlans: ActionPlan,
  photos: Photo,
};

// LIMIT makes each key one index lookup, as in buildSelectByIds.
const SELECT_RECORDS = `
  SELECT requested."entityType", "recordJson"
  FROM unnest($2::text[], $3::uuid[]) AS requested ("entityType", id), LATERAL (
    SELECT "recordJson" FROM synced_records
    WHERE "teamId" = $1 AND id = requested.id AND "entityType" = requested."entityType" LIMIT 1
  ) AS found`;

// Advances the team's cursor by 1 ms for each record. $5 has one record on each line.
const UPSERT_RECORDS = `
  WITH team AS (
    UPDATE teams
    SET "latestCursorTimestamp" = "latestCursorTimestamp" + cardinality($2::text[]) * interval '1 ms'
    WHERE id = $1 RETURNING "latestCursorTimestamp"
  ), inspectors AS MATERIALIZED (
    SELECT "inspectionId",
      (SELECT "inspectorId" FROM inspections WHERE "teamId" = $1 AND id = "inspectionId")
    FROM unnest($4::uuid[]) AS "inspectionId" GROUP BY "inspectionId"
  )
  INSERT INTO synced_records
    ("teamId", "entityType", id, "inspectionId", "inspectorId", "recordJson", "cursorTimestamp")
  SELECT $1, "entityType", id, "inspectionId", "inspectorId", "recordJson",
    "latestCursorTimestamp" - (cardinality($2) - position) * interval '1 ms'
  FROM team, unnest($2, $3::uuid[], $4, string_to_array($5, chr(10)))
    WITH ORDINALITY AS saved ("entityType", id, "inspectionId", "recordJson", position)
    LEFT JOIN inspectors USING ("inspectionId")
  ON CONFLICT (id, "teamId", "entityType") DO UPDATE
  SET "inspectionId" = excluded."inspectionId", "inspectorId" = excluded."inspectorId",
    "recordJson" = excluded."recordJson", "cursorTimestamp" = excluded."cursorTimestamp"`;

const DELETE_ANSWERS = `
  DELETE FROM synced_records
  WHERE "entityType" = 'answers' AND "inspectionId" = ANY ($2) AND ${TEAM_FILTER}`;

/** Returns, for each entity type in `idsByType`, a Map from id to record for those that the team has. */
export async function findRecordsByType({ manager, teamId }, idsByType) {
  const recordsByType = mapEntityTypes(Object.keys(idsByType), () => new Map());
  const entityTypes = Object.entries(idsByType).flatMap(([type, ids]) => ids.map(() => type));
  if (entityTypes.length > 0) {
    const ids = Object.values(idsByType).flat();
    for (const row of await manager.query(SELECT_RECORDS, [teamId, entityTypes, ids])) {
      const record = JSON.parse(row.recordJson);
      recordsByType[row.entityType].set(record.id, record);
    }
  }
  return recordsByType;
}

/**
 * As findRecordsByType, for the ids that `listIds(entityType, found)` returns for each of `entityTypes`.
 * `found` is the result so far: the search repeats while it leads to further ids.
 */
export async function findRelatedRecords(scope, entityTypes, listIds) {
  let found = mapEntityTypes(entityTypes, () => new Map());
  let previousIdCount = 0;
  for (;;) {
    const idsByType = mapEntityTypes(entityTypes, (type) => [...new Set(listIds(type, found))]);
    const idCount = sumField(Object.values(idsByType), 'length');
    if (idCount === previousIdCount) {
      return found;
    }
    found = await findRecordsByType(scope, idsByType);
    previousIdCount = idCount;
  }
}

/** Returns a Map from id to record for those of `ids` that the team has. */
export async function findRecords(scope, entityType, ids) {
  return (await findRecordsByType(scope, { [entityType]: ids }))[entityType];
}

/** Returns the team's record with `id`, or null. */
export async function findRecord(scope, entityType, id) {
  return (await findRecords(scope, entityType, [id])).get(id) ?? null;
}

function upsertEntityRows({ manager, teamId, receivedAt }, entityType, records) {
  // A checklist's items have no column.
  const rows = records.map((record) => ({ ...record, items: undefined, receivedAt }));
  return manager.query(buildUpsert(SYNCED_ENTITIES[entityType]), [teamId, JSON.stringify(rows)]);
}

function upsertSyncedRecords({ manager, teamId }, changes) {
  return manager.query(UPSERT_RECORDS, [
    teamId,
    changes.map(({ entityType }) => entityType),
    changes.map(({ record }) => record.id),
    changes.map(({ entityType, record }) => getRestrictingInspectionId(entityType, record)),
    changes.map(({ record }) => JSON.stringify(record)).join('\n'),
  ]);
}

/**
 * Inserts or replaces `recordsByType`, in `synced_records` and in each type's own table. The ids of
 * one type are distinct. Each record gets a cursor.
 */
export async function saveRecordsByType(teamWrite, recordsByType) {
  const entityTypes = PULLED_ENTITY_TYPES.filter((type) => recordsByType[type]?.length > 0);
  if (entityTypes.length === 0) {
    return;
  }
  const changes = entityTypes.flatMap((entityType) =>
    recordsByType[entityType].map((row) => ({ entityType, record: toRecord(entityType, row) })),
  );
  await waitForStatements([
    ...entityTypes
      .filter((entityType) => entityType in SYNCED_ENTITIES)
      .map((entityType) => upsertEntityRows(teamWrite, entityType, recordsByType[entityType])),
    upsertSyncedRecords(teamWrite, changes),
  ]);
}

export function saveRecords(teamWrite, entityType, records) {
  return saveRecordsByType(teamWrite, { [entityType]: records });
}

export async function deleteAnswers({ manager, teamId }, inspectionIds) {
  if (inspectionIds.length > 0) {
    await manager.query(DELETE_ANSWERS, [teamId, inspectionIds]);
  }
}
