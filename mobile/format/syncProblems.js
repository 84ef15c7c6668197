// The user's words for a `group` of listProblemGroups.
import { FIELD_LABEL_KEYS } from '@rondalog/domain/fieldLabels.js';

import { formatDateAndTime } from './dates.js';
import { formatFieldValue } from './fields.js';
import { joinParts } from './text.js';

// The card's heading already shows these, so they are listed only beside a server value.
const HEADING_FIELDS = ['name', 'description', 'zoneId', 'status', 'archived', 'active'];

function formatFieldLabel(t, { entityType, title, fieldName }) {
  if (entityType === 'photos') {
    return t('sync.field.photoRemoved');
  }
  if (fieldName === 'stillOpenFindingId') {
    return t('earlier.stillOpenLabel', { description: title });
  }
  if (entityType === 'answers') {
    return fieldName === 'comment' ? t('sync.itemComment', { title }) : title;
  }
  return t(FIELD_LABEL_KEYS[fieldName]);
}

function isChangeShown({ fieldName, serverValue }) {
  const isInHeading = serverValue === undefined && HEADING_FIELDS.includes(fieldName);
  return fieldName in FIELD_LABEL_KEYS && !isInHeading;
}

/** Returns `{ key, label, localText, serverText }` for each change; `serverText` may be null. */
export function formatChanges(t, group, today) {
  return group.changes.filter(isChangeShown).map((change) => {
    const { entityId, fieldName, localValue, serverValue } = change;
    return {
      key: `${entityId}/${fieldName}`,
      label: formatFieldLabel(t, change),
      localText: formatFieldValue(t, change, localValue, today),
      serverText:
        serverValue === undefined ? null : formatFieldValue(t, change, serverValue, today),
    };
  });
}

export function formatSubjectName(t, { subjectType, subject, problems }) {
  const name =
    subjectType === 'findings'
      ? subject?.description
      : joinParts(subject?.zoneName, subject?.siteName);
  return name || problems[0].title || t(`sync.subject.${subjectType}`);
}

export function formatSubjectDetails(t, { subjectType, subject }, today) {
  const typeName = t(`sync.subject.${subjectType}`);
  if (!subject) {
    return typeName;
  }
  if (subjectType === 'findings') {
    return joinParts(typeName, subject.zoneName, subject.siteName);
  }
  if (subjectType === 'schedules') {
    return joinParts(typeName, subject.templateName);
  }
  const time = formatDateAndTime(t, subject.completedAt ?? subject.startedAt, today);
  return joinParts(typeName, subject.templateName, time);
}

function formatFailedFiles(t, { problems, photos }) {
  const files = ['photo', 'signature', 'report'].flatMap((uploadType) => {
    const failures = problems.filter(({ entityType }) => entityType === uploadType);
    // A marked photo has two uploads.
    const count = uploadType === 'photo' ? photos.length : failures.length;
    return count === 0 ? [] : t(`sync.queued.${uploadType}`, { count });
  });
  return t('sync.failedFiles', { files: files.join(', ') });
}

/** Says what happened and what to do, once for each different reason in `group`. */
export function formatExplanation(t, { problemType, problems, photos }) {
  // A refusal that loses nothing but a status is stored as a conflict, with the refusal's code.
  const reasons = problems.map(({ errorCode }) =>
    t([`sync.reason.${errorCode}`, `sync.otherReason.${problemType}`]),
  );
  const sentences = [
    problemType === 'failure' && formatFailedFiles(t, { problems, photos }),
    ...reasons,
  ];
  return Array.from(new Set(sentences)).filter(Boolean).join(' ');
}

function getDiscardLoss({ problemType, subjectType, subject, problems }) {
  const [{ entityType, serverRecord }] = problems;
  if (problemType === 'failure') {
    return 'files';
  }
  if (entityType !== subjectType) {
    return 'changes';
  }
  if (!serverRecord) {
    return subject ? subjectType : 'record';
  }
  const isCompletion = subject?.status === 'completed' && serverRecord.status !== 'completed';
  return isCompletion ? 'inspections' : 'changes';
}

/** Says what the user loses by discarding a group of refusals or failures. */
export function formatDiscardWarning(t, group) {
  return t(`sync.discardMessage.${getDiscardLoss(group)}`, { name: formatSubjectName(t, group) });
}
