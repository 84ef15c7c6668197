// The phone's and the server's values of the fields that a group of sync problems concerns.
import { getAnswerId } from '@rondalog/domain/answers.js';
import { getFieldChanges } from '@rondalog/domain/audit.js';
import { groupRecordsBy } from '@rondalog/domain/collections.js';

import { listUnsentRecords } from './records.js';
import { getSignedContent } from './signedContents.js';

// By the name of the field that holds the id.
const NAME_QUERIES = {
  siteId: 'SELECT name FROM sites WHERE id = ?',
  zoneId: 'SELECT name FROM zones WHERE id = ?',
  templateId: 'SELECT name FROM templates WHERE id = ?',
  inspectorId: 'SELECT displayName AS name FROM users WHERE id = ?',
};

/** Returns the name of the record `id`. `fieldName` is a key of NAME_QUERIES. */
export async function getReferencedName(database, fieldName, id) {
  return id && (await database.queryOne(NAME_QUERIES[fieldName], [id]))?.name;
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

/**
 * Returns `{ entityType, entityId, title, fieldName, localValue, serverValue }` for each field that
 * differs in a group's `problems`. `serverValue` is undefined if the phone knows of no server copy.
 */
export async function listProblemChanges(database, { problemType, subjectId }, problems) {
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
