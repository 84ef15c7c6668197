// The autosaved fields of an action plan, stored in the same two steps as those of textFields.js.
// `field` is `{ findingId, fieldName }`; `fieldName` is one of PLAN_TEXT_FIELDS.
import { actionPlanFieldsSchema } from '@rondalog/domain/actionPlans.js';
import { canEditFinding } from '@rondalog/domain/permissions.js';

import { getActionPlan } from '../database/actionPlans.js';
import { getFinding } from '../database/findings.js';
import {
  deletePlanTextDrafts,
  listAllPlanTextDrafts,
  upsertPlanTextDraft,
} from '../database/planTextDrafts.js';
import { recordProblem } from '../sync/problems.js';
import { applyPlanFields } from './actionPlans.js';
import { runEdit } from './edits.js';

/** Returns the stored form of `text`, or undefined if it is invalid. */
function parseText({ fieldName }, text) {
  return actionPlanFieldsSchema.shape[fieldName].safeParse(text).data;
}

/** Keeps `text` as a conflict, unless the plan of the locked `finding` already has it. */
async function recordLateText(edit, { field, text }, finding) {
  const { findingId, fieldName } = field;
  const localValue = parseText(field, text) ?? text;
  const serverValue = (await getActionPlan(edit, findingId))?.[fieldName] ?? null;
  if (localValue !== (serverValue ?? '')) {
    const entry = { entityType: 'actionPlans', record: { id: findingId, findingId } };
    await recordProblem(edit, entry, {
      problemType: 'conflict',
      errorCode: finding?.status === 'closed' ? 'finding_closed' : 'finding_deleted',
      lostValues: { [fieldName]: { localValue, serverValue } },
    });
  }
  await deletePlanTextDrafts(edit, findingId, [fieldName]);
}

async function storeText(edit, { field, text, isCommit }) {
  const finding = await getFinding(edit, field.findingId);
  if (!finding || !canEditFinding(finding)) {
    await recordLateText(edit, { field, text }, finding);
  } else if (isCommit && parseText(field, text) !== undefined) {
    await applyPlanFields(edit, field.findingId, { [field.fieldName]: text });
  } else {
    await upsertPlanTextDraft(edit, field, text);
  }
}

export function savePlanTextDraft(context, { field, text }) {
  return runEdit(context, (edit) => storeText(edit, { field, text, isCommit: false }));
}

export function commitPlanText(context, { field, text }) {
  return runEdit(context, (edit) => storeText(edit, { field, text, isCommit: true }));
}

/** Commits the text of every plan field that was never left, such as after a killed process. */
export function commitPlanTextDrafts(context) {
  return runEdit(context, async (edit) => {
    for (const { text, ...field } of await listAllPlanTextDrafts(edit)) {
      await storeText(edit, { field, text, isCommit: true });
    }
  });
}
