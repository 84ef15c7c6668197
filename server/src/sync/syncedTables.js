// A `scope` is `{ manager, teamId }`. The `teamWrite` that runTeamWrite provides is also one.
import { FIELD_NAMES, toRecord } from '@rondalog/domain/sync/records.js';

import { buildSelectByIds, buildUpsert } from '../database/sql.js';
import { ActionPlan, Finding } from '../findings/finding.entities.js';
import { Answer, Inspection, Void } from '../inspections/inspection.entities.js';
import { Site, Zone } from '../locations/location.entities.js';
import { Photo } from '../media/media.entities.js';
import { Schedule } from '../schedules/schedule.entities.js';
import { User } from '../team/team.entities.js';
import { Template } from '../templates/template.entities.js';

/** The entities with SYNCED_COLUMNS, by the API's entity type. */
export const SYNCED_ENTITIES = {
  users: User,
  sites: Site,
  zones: Zone,
  templates: Template,
  schedules: Schedule,
  inspections: Inspection,
  voids: Void,
  answers: Answer,
  findings: Finding,
  actionPlans: ActionPlan,
  photos: Photo,
};

/** Returns a Map from id to record for those of `ids` that the team has. */
export async function findRecords({ manager, teamId }, entityType, ids) {
  if (ids.length === 0) {
    return new Map();
  }
  const statement = buildSelectByIds(SYNCED_ENTITIES[entityType], FIELD_NAMES[entityType]);
  const records = await manager.query(statement, [teamId, ids]);
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the team's record with `id`, or null. */
export async function findRecord(scope, entityType, id) {
  return (await findRecords(scope, entityType, [id])).get(id) ?? null;
}

/** Inserts or replaces `records`, whose ids are distinct, in one statement. Each gets a cursor. */
export async function saveRecords({ manager, teamId, getNextCursor }, entityType, records) {
  if (records.length === 0) {
    return;
  }
  const rows = records.map((record) => {
    const row = toRecord(entityType, record);
    row.recordByteCount = Buffer.byteLength(JSON.stringify(row));
    row.cursorTimestamp = getNextCursor().toISOString();
    row.signedContent = record.signedContent;
    return row;
  });
  await manager.query(buildUpsert(SYNCED_ENTITIES[entityType]), [teamId, JSON.stringify(rows)]);
}
