import { applyAnswerValue, EMPTY_ANSWER, getAnswerId } from '@rondalog/domain/answers.js';

import { getAnswer, getAnswersOfItems } from '../database/answers.js';
import { getInspectionItem, listSectionItems } from '../database/inspectionItems.js';
import { getEditableDraft } from './drafts.js';
import { runEdit, saveRecords } from './edits.js';

function buildEmptyAnswer(inspectionId, item) {
  return {
    id: getAnswerId(inspectionId, item.id),
    inspectionId,
    itemId: item.id,
    itemTextSnapshot: item.text,
    ...EMPTY_ANSWER,
  };
}

/** Saves and returns `getNextAnswer(answer)`. The answer's row is created at its first edit. */
export async function updateAnswer(edit, { inspectionId, itemId }, getNextAnswer) {
  await getEditableDraft(edit, inspectionId);
  const item = await getInspectionItem(edit, inspectionId, itemId);
  const previous = await getAnswer(edit, inspectionId, itemId);
  const next = getNextAnswer(previous ?? buildEmptyAnswer(inspectionId, item));
  // Attaching a photo creates an empty answer.
  const isBackdated = previous === null && next.value === null && next.comment === '';
  await saveRecords(edit, 'answers', [{ previous, next, isBackdated }]);
  return next;
}

/** Sets the item's answer to `value`, or clears it if `value` is null. Returns the answer. */
export function setAnswerValue(context, { inspectionId, itemId, value }) {
  return runEdit(context, (edit) =>
    updateAnswer(edit, { inspectionId, itemId }, (answer) =>
      applyAnswerValue(answer, value, edit.timestamp),
    ),
  );
}

/** Answers N/A for each unanswered item of the section `sectionName`. */
export function markUnansweredNotApplicable(context, { inspectionId, sectionName }) {
  return runEdit(context, async (edit) => {
    await getEditableDraft(edit, inspectionId);
    const items = await listSectionItems(edit, inspectionId, sectionName);
    const itemIds = items.map((item) => item.id);
    const answersByItemId = await getAnswersOfItems(edit, inspectionId, itemIds);
    const changes = [];
    for (const item of items) {
      const previous = answersByItemId.get(item.id) ?? null;
      if (!previous?.value) {
        const answer = previous ?? buildEmptyAnswer(inspectionId, item);
        changes.push({ previous, next: applyAnswerValue(answer, 'na', edit.timestamp) });
      }
    }
    await saveRecords(edit, 'answers', changes);
  });
}
