// Read-only view of refusals, failed uploads and conflicts. A group is those of one `problemType`
// whose records belong to one subject: an inspection, a finding, or any other single record.
import { getAnswerId } from '@rondalog/domain/answers.js';
import { getFieldChanges } from '@rondalog/domain/audit.js';
import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { listShownPhotos } from '@rondalog/domain/markedPhotos.js';

import { getFinding } from './findings.js';
import { listUnsignedPhotos } from './finishedDrafts.js';
import { getInspection } from './inspections.js';
import { listPhotosByColumn } from './photos.js';
import { listUnsentRecords } from './records.js';
import { IN_JSON_ARRAY } from './rows.js';
import { getSchedule } from './schedules.js';
import { getSignedContent } from './signedContents.js';

// By the name of the field that holds the id.
const NAME_QUERIES = {
  siteId: 'SELECT name FROM sites WHERE id = ?',
  zoneId: 'SELECT name FROM zones WHERE id = ?',
  templateId: 'SELECT name FROM templates WHERE id = ?',
  inspectorId: 'SELECT displayName AS name FROM users WHERE id = ?',
};

const WITH_PROBLEMS = `WITH problems AS (
  SELECT syncProblems.rowid AS position, problemType, entityType, entityId, errorCode, title,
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
     FROM problems WHERE groupId ${IN_JSON_ARRAY} ORDER BY entityType != subjectType, position`,
    [JSON.stringify(groupIds)],
  );
  const problems = rows.map((row) => ({
    ...row,
    lostValues: JSON.parse(row.lostValues),
    serverRecord: JSON.parse(row.serverRecord),
  }));
  return groupRecordsBy(problems, 'groupId');
}

async function getReferencedName(database, fieldName, id) {
  return id && (await database.queryOne(NAME_QUERIES[fieldName], [id]))?.name;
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

async function listRefusedChanges(database, problems) {
  const changes = [];
  const recordProblems = problems.filter(({ entityType }) => entityType !== 'auditEvents');
  for (const [entityType, typeProblems] of groupRecordsBy(recordProblems, 'entityType')) {
    const problemsById = new Map(typeProblems.map((problem) => [problem.entityId, problem]));
    const entries = await listUnsentRecords(database, entityType, [...problemsById.keys()]);
    for (const { record } of entries) {
      const { entityId, title, serverRecord } = problemsById.get(record.id);
      const fieldChanges = getFieldChanges(entityType, serverRecord, record);
      for (const [fieldName, { oldValue, newValue }] of Object.entries(fieldChanges)) {
        const serverValue = serverRecord ? oldValue : undefined;
        changes.push({ entityType, entityId, title, fieldName, localValue: newValue, serverValue });
      }
    }
  }
  return changes;
}

/** A finished inspection has no answer records, so only its signed `content` has the kept value. */
function getKeptValue({ entityType, entityId, errorCode, title, lostValues }, fieldName, content) {
  if (errorCode === 'inspection_deleted') {
    return undefined;
  }
  if (errorCode !== 'inspection_completed') {
    return lostValues[fieldName].serverValue;
  }
  if (entityType === 'inspections') {
    return lostValues[fieldName].serverValue ?? content?.[fieldName];
  }
  const isAnsweredItem = (item) =>
    item.text === title && getAnswerId(content.inspectionId, item.id) === entityId;
  return content?.items.find(isAnsweredItem)?.answer[fieldName];
}

async function listLostChanges(database, subjectId, problems) {
  const isCompleted = problems.some(({ errorCode }) => errorCode === 'inspection_completed');
  const content = isCompleted ? await getSignedContent(database, subjectId) : null;
  return problems.flatMap((problem) => {
    const { entityType, entityId, title, lostValues } = problem;
    return Object.entries(lostValues).map(([fieldName, { localValue }]) => {
      const serverValue = getKeptValue(problem, fieldName, content);
      return { entityType, entityId, title, fieldName, localValue, serverValue };
    });
  });
}

async function listChanges(database, { problemType, subjectId }, problems) {
  if (problemType === 'failure') {
    return [];
  }
  const changes =
    problemType === 'refusal'
      ? await listRefusedChanges(database, problems)
      : await listLostChanges(database, subjectId, problems);
  for (const change of changes.filter(({ fieldName }) => fieldName in NAME_QUERIES)) {
    change.localValue = await getReferencedName(database, change.fieldName, change.localValue);
    change.serverValue = await getReferencedName(database, change.fieldName, change.serverValue);
  }
  return changes.filter(({ localValue, serverValue }) => localValue !== serverValue);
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
 * is its upload type) and `changes`. A change is `{ entityType, entityId, title, fieldName,
 * localValue, serverValue }`; `serverValue` is undefined if the phone knows of no server copy.
 */
export async function listProblemGroups(database, { limit, offset }) {
  const rows = await database.queryAll(
    `${WITH_PROBLEMS} SELECT ${GROUP_ID} AS id, problemType, subjectType, subjectId FROM problems
     GROUP BY problemType, subjectType, subjectId
     ORDER BY problemType DESC, max(position) DESC LIMIT ? OFFSET ?`,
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
      changes: await listChanges(database, row, problems),
      photos: await listGroupPhotos(database, row, problems),
    });
  }
  return groups;
}
