import { decidePush } from '@rondalog/domain/sync/decidePush.js';
import { parsePush } from '@rondalog/domain/sync/parsePush.js';
import { listDeletedIds, listIdsToRead, PUSH_READ_ORDER } from '@rondalog/domain/sync/pushReads.js';
import { EDITABLE_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { insertAuditEvents } from '../audit/auditEvents.js';
import { TEAM_FILTER } from '../database/sql.js';
import { findSignedIds, insertSignedIds } from '../inspections/signedRecords.js';
import { findMarkedCopies } from '../media/markedCopies.js';
import { updateLastCompletions } from '../schedules/lastCompletions.js';
import { updatePauses } from '../schedules/pauses.js';
import { findRecords, saveRecords } from './syncedTables.js';
import { runTeamWrite } from './teamWrite.js';

function buildReferenceSelect(tableName, columnName) {
  return `
    SELECT "${columnName}" AS id FROM ${tableName}
    WHERE "${columnName}" = ANY ($2) AND "deletedAt" IS NULL AND ${TEAM_FILTER}`;
}

const COUNT_LOCATION_REFERENCES = `
  SELECT id, count(*)::integer AS "referenceCount" FROM (
    ${buildReferenceSelect('inspections', 'siteId')} UNION ALL
    ${buildReferenceSelect('inspections', 'zoneId')} UNION ALL
    ${buildReferenceSelect('findings', 'siteId')} UNION ALL
    ${buildReferenceSelect('findings', 'zoneId')}
  ) AS referenced GROUP BY id`;

const DELETE_ANSWERS = `DELETE FROM answers WHERE "inspectionId" = ANY ($2) AND ${TEAM_FILTER}`;

async function countLocationReferences({ manager, teamId }, locationIds) {
  if (locationIds.length === 0) {
    return new Map();
  }
  const rows = await manager.query(COUNT_LOCATION_REFERENCES, [teamId, locationIds]);
  return new Map(rows.map(({ id, referenceCount }) => [id, referenceCount]));
}

async function deleteAnswers({ manager, teamId }, inspectionIds) {
  if (inspectionIds.length > 0) {
    await manager.query(DELETE_ANSWERS, [teamId, inspectionIds]);
  }
}

/** Returns the `stored` parameter of decidePush for the parsed `push`. */
async function readStoredData(scope, push) {
  const stored = {};
  for (const entityType of PUSH_READ_ORDER) {
    const ids = listIdsToRead(entityType, push, stored);
    stored[entityType] = await findRecords(scope, entityType, ids);
  }
  const { findings, photos, sites, zones } = push.records;
  for (const copy of await findMarkedCopies(scope, listDeletedIds(photos))) {
    stored.photos.set(copy.id, copy);
  }
  return {
    ...stored,
    signedIds: await findSignedIds(scope, listDeletedIds([...findings, ...photos])),
    referenceCounts: await countLocationReferences(scope, listDeletedIds([...sites, ...zones])),
  };
}

async function writeDecision(teamWrite, decision, stored) {
  for (const entityType of EDITABLE_ENTITY_TYPES) {
    await saveRecords(teamWrite, entityType, decision.writes[entityType]);
  }
  // An inspection that is new to the server has no stored answers.
  await deleteAnswers(
    teamWrite,
    decision.finishedInspectionIds.filter((id) => stored.inspections.has(id)),
  );
  await updateLastCompletions(teamWrite, decision.scheduleZoneIds);
  await updatePauses(teamWrite, decision.pauseRelatedIds);
  await insertSignedIds(teamWrite, decision.signedIds);
  await insertAuditEvents(teamWrite, decision.auditEvents);
}

/**
 * Applies the push `body` of `user` in one transaction, which ends with the optional
 * `onWrite(teamWrite, { push, stored, writes })`. Returns `{ statusCode, reply }`.
 */
export function applyPush(manager, user, body, onWrite) {
  // Validation is the longest step, so it runs before the team row is locked.
  const push = parsePush(body);
  const { checkpointId } = body;
  return runTeamWrite(manager, { teamId: user.teamId, checkpointId }, async (teamWrite) => {
    const stored = await readStoredData(teamWrite, push);
    const receivedAt = new Date().toISOString();
    const decision = decidePush({ user, push, stored, receivedAt });
    await writeDecision(teamWrite, decision, stored);
    await onWrite?.(teamWrite, { push, stored, writes: decision.writes });
    return {
      statusCode: decision.statusCode,
      reply: { ...decision.reply, checkpointId: teamWrite.newCheckpointId, serverTime: receivedAt },
    };
  });
}
