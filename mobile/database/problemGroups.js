// Read-only view of refusals, failed uploads and conflicts. A group is those of one `problemType`
// whose records belong to one subject: an inspection, a finding, or any other single record.
import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { listShownPhotos } from '@rondalog/domain/markedPhotos.js';

import { getFinding } from './findings.js';
import { listUnsignedPhotos } from './finishedDrafts.js';
import { getInspection } from './inspections.js';
import { listPhotosByColumn } from './photos.js';
import { getReferencedName, listProblemChanges } from './problemChanges.js';
import { IN_JSON_ARRAY } from './rows.js';
import { getSchedule } from './schedules.js';
import { toProblem } from './syncProblems.js';

const WITH_PROBLEMS = `WITH problems AS (
  SELECT syncProblems.rowid AS sourceRowId, problemType, entityType, entityId, errorCode, title,
         lostValues, serverRecord,
         CASE WHEN entityType = 'answers' OR ownerType = 'answer' THEN 'inspections'
              WHEN entityType IN ('actionPlans', 'photos') THEN 'findings'
              ELSE entityType END AS subjectType,
         CASE WHEN entityType = 'answers' OR ownerType = 'answer' THEN syncProblems.inspectionId
              ELSE coalesce(ownerId, entityId) END AS subjectId
  FROM syncProblems LEFT JOIN photos ON entityType = 'photos' AND photos.id = entityId
  UNION ALL
  SELECT rowid, 'failure', uploadType, id, errorCode, '', '{}', 'null',
         iif(findingId IS NULL, 'inspections', 'findings'), coalesce(findingId, inspectionId)
  FROM uploads WHERE uploadState = 'failed'
)`;

const GROUP_ID = "concat_ws('/', problemType, subjectType, subjectId)";

/** Returns a Map from each of `groupIds` to its problems. */
async function getProblemsByGroupId(database, groupIds) {
  const rows = await database.queryAll(
    `${WITH_PROBLEMS}
     SELECT ${GROUP_ID} AS groupId, entityType, entityId, errorCode, title, lostValues, serverRecord
     FROM problems WHERE groupId ${IN_JSON_ARRAY} ORDER BY entityType != subjectType, sourceRowId`,
    [JSON.stringify(groupIds)],
  );
  return groupRecordsBy(rows.map(toProblem), 'groupId');
}

/** Returns the group's inspection, finding or schedule, or null if this phone has none. */
async function loadSubject(database, { subjectType, subjectId }) {
  const getters = {
    inspections: getInspection,
    voids: getInspection,
    findings: getFinding,
    schedules: getSchedule,
  };
  const record = await getters[subjectType]?.(database, subjectId);
  if (!record) {
    return null;
  }
  return {
    ...record,
    templateName:
      record.templateName ?? (await getReferencedName(database, 'templateId', record.templateId)),
    siteName: await getReferencedName(database, 'siteId', record.siteId),
    zoneName: await getReferencedName(database, 'zoneId', record.zoneId),
  };
}

/** The photos of a draft that another phone has deleted are on no other screen. */
async function listGroupPhotos(database, { subjectId }, problems) {
  if (problems.some(({ errorCode }) => errorCode === 'inspection_deleted')) {
    return listUnsignedPhotos(database, subjectId);
  }
  const failedPhotoIds = problems
    .filter(({ entityType }) => entityType === 'photo')
    .map(({ entityId }) => entityId);
  return listShownPhotos(await listPhotosByColumn(database, 'id', failedPhotoIds));
}

/**
 * Returns one page of groups: refusals, then failures, then conflicts. A group has `problemType`,
 * `subjectType`, `subject`, `photos`, `problems` (the subject's own first; a failure's `entityType`
 * is its upload type) and the `changes` of listProblemChanges.
 */
export async function listProblemGroups(database, { limit, offset }) {
  const rows = await database.queryAll(
    `${WITH_PROBLEMS} SELECT ${GROUP_ID} AS id, problemType, subjectType, subjectId FROM problems
     GROUP BY problemType, subjectType, subjectId
     ORDER BY problemType DESC, max(sourceRowId) DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  const groupIds = rows.map((row) => row.id);
  const problemsByGroupId = await getProblemsByGroupId(database, groupIds);
  const groups = [];
  for (const row of rows) {
    const problems = problemsByGroupId.get(row.id);
    groups.push({
      ...row,
      problems,
      subject: await loadSubject(database, row),
      changes: await listProblemChanges(database, row, problems),
      photos: await listGroupPhotos(database, row, problems),
    });
  }
  return groups;
}
