// An autosaved field is stored in two steps. Each keystroke replaces its text draft, so a killed
// process loses nothing. Leaving the field commits the text to its record, with one AuditEvent.
// Invalid text stays a draft, where it blocks completion until the user corrects it.
import { commentSchema } from '@rondalog/domain/answers.js';
import { equipmentIdSchema, remarksSchema } from '@rondalog/domain/inspections.js';
import { canEditInspection } from '@rondalog/domain/permissions.js';

import { deleteTextDraft, listAllTextDrafts, upsertTextDraft } from '../database/textDrafts.js';
import { recordLateText } from '../sync/lateEdits.js';
import { updateAnswer } from './answers.js';
import { getEditableDraft, getOwnInspection } from './drafts.js';
import { runEdit, updateRecords } from './edits.js';

const FIELD_SCHEMAS = {
  comment: commentSchema,
  equipmentId: equipmentIdSchema,
  remarks: remarksSchema,
};

/** Returns false, and writes nothing, if `text` is invalid. */
async function applyText(edit, field, text) {
  const inspection = await getEditableDraft(edit, field.inspectionId);
  const { success, data: validText } = FIELD_SCHEMAS[field.fieldName].safeParse(text);
  if (!success) {
    return false;
  }
  if (field.fieldName === 'comment') {
    await updateAnswer(edit, field, (answer) => ({ ...answer, comment: validText }));
  } else {
    await updateRecords(edit, 'inspections', [inspection], { [field.fieldName]: validText });
  }
  await deleteTextDraft(edit, field);
  return true;
}

/** Runs `storeText(edit)`, or keeps `text` as a conflict if another phone has finished the draft. */
function runTextEdit(context, { field, text }, storeText) {
  return runEdit(context, async (edit) => {
    const inspection = await getOwnInspection(edit, field.inspectionId);
    if (canEditInspection({ id: edit.userId }, inspection)) {
      await storeText(edit);
    } else {
      await recordLateText(edit, { ...field, text }, inspection);
    }
  });
}

/** `field` is `{ inspectionId, itemId, fieldName }`; `fieldName` is a key of FIELD_SCHEMAS. */
export function saveTextDraft(context, { field, text }) {
  return runTextEdit(context, { field, text }, (edit) => upsertTextDraft(edit, field, text));
}

export function commitText(context, { field, text }) {
  return runTextEdit(context, { field, text }, async (edit) => {
    const isApplied = await applyText(edit, field, text);
    if (!isApplied) {
      await upsertTextDraft(edit, field, text);
    }
  });
}

/** Commits the text of every field that was never left, such as after a killed process. */
export function commitTextDrafts(context) {
  return runEdit(context, async (edit) => {
    for (const { text, ...field } of await listAllTextDrafts(edit)) {
      await applyText(edit, field, text);
    }
  });
}
