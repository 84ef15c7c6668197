import {
  actionPlanFieldsSchema,
  EMPTY_ACTION_PLAN,
  FINDING_TRANSITIONS,
  listTransitionBlockers,
  reopenReasonSchema,
} from '@rondalog/domain/actionPlans.js';
import { canEditFinding } from '@rondalog/domain/permissions.js';
import { isSameName, toSearchText } from '@rondalog/domain/text.js';
import { getLocalDate } from '@rondalog/domain/time.js';

import { getActionPlan } from '../database/actionPlans.js';
import { getFinding } from '../database/findings.js';
import { deletePlanTextDrafts, getPlanDraftTexts } from '../database/planTextDrafts.js';
import { getUser, listUsers } from '../database/users.js';
import { AppError } from '../errors.js';
import { runEdit, saveRecords } from './edits.js';

export async function getEditableFinding(edit, findingId) {
  const finding = await getFinding(edit, findingId);
  if (!finding || !canEditFinding(finding)) {
    throw new AppError('finding_locked', `Finding ${findingId} is closed or deleted`);
  }
  return finding;
}

/** Returns the `editedFields` column of the stored plan `previous` after an edit of `fieldNames`. */
function getEditedFields(previous, fieldNames) {
  if (previous?.syncState === 'synced') {
    return fieldNames.join();
  }
  return previous?.editedFields
    ? [...new Set([...previous.editedFields.split(','), ...fieldNames])].join()
    : null;
}

/** Assigns `fields` to the finding's plan, whose row is created at its first edit. */
async function updateActionPlan(edit, findingId, fields) {
  const previous = await getActionPlan(edit, findingId);
  const plan = previous ?? { id: findingId, findingId, ...EMPTY_ACTION_PLAN };
  // A field that was never filled in stays null, because '' would replace another phone's value.
  const changes = Object.entries(fields).filter(([name, value]) => value || plan[name] !== null);
  if (changes.length > 0) {
    const editedFields = getEditedFields(previous, Object.keys(fields));
    const next = { ...plan, ...Object.fromEntries(changes), editedFields };
    await saveRecords(edit, 'actionPlans', [{ previous, next }]);
  }
}

/** Returns the id of the member whom the typed `name` means, or null for anyone else. */
async function findResponsibleUserId(edit, findingId, name) {
  const plan = (await getActionPlan(edit, findingId)) ?? EMPTY_ACTION_PLAN;
  const assignee = await getUser(edit, plan.responsibleUserId);
  if ((assignee?.displayName ?? plan.responsible) === name) {
    return plan.responsibleUserId;
  }
  const users = await listUsers(edit);
  const candidates = users.filter(
    (user) => user.active && toSearchText(user.displayName) === toSearchText(name),
  );
  // Accents matter only where they distinguish two members.
  const matches =
    candidates.length > 1
      ? candidates.filter((user) => isSameName(user.displayName, name))
      : candidates;
  return matches.length === 1 ? matches[0].id : null;
}

/**
 * Saves those `fields` of actionPlanFieldsSchema that are given, in place of their text drafts. A
 * `responsible` name without a `responsibleUserId` is looked up in the team.
 */
export async function applyPlanFields(edit, findingId, fields) {
  const validFields = actionPlanFieldsSchema.parse(fields);
  if ('responsible' in validFields) {
    const { responsible } = validFields;
    validFields.responsibleUserId ??= await findResponsibleUserId(edit, findingId, responsible);
  }
  await updateActionPlan(edit, findingId, validFields);
  await deletePlanTextDrafts(edit, findingId, Object.keys(validFields));
}

/** See applyPlanFields for `fields`. */
export function saveActionPlanFields(context, { findingId, fields }) {
  return runEdit(context, async (edit) => {
    await getEditableFinding(edit, findingId);
    await applyPlanFields(edit, findingId, fields);
  });
}

/**
 * Applies `transition`, a key of FINDING_TRANSITIONS. Only 'reopen' takes a `reason`. The plan's
 * text drafts and the optional `typedTexts`, by field name, are saved first.
 */
export function changeFindingStatus(context, { findingId, transition, reason, typedTexts }) {
  return runEdit(context, async (edit) => {
    const finding = await getEditableFinding(edit, findingId);
    const draftTexts = await getPlanDraftTexts(edit, findingId);
    await applyPlanFields(edit, findingId, { ...draftTexts, ...typedTexts });
    const blockers = listTransitionBlockers(transition, {
      user: await getUser(edit, edit.userId),
      finding,
      plan: (await getActionPlan(edit, findingId)) ?? EMPTY_ACTION_PLAN,
      today: getLocalDate(edit.timestamp),
    });
    if (blockers.length > 0) {
      const message = `Transition ${transition} of finding ${findingId} is blocked by ${blockers}`;
      throw new AppError('transition_blocked', message, { details: { blockers } });
    }

    const next = { ...finding, status: FINDING_TRANSITIONS[transition].toStatus };
    const change = { previous: finding, next, isBackdated: true };
    if (transition === 'reopen') {
      next.reopenCount += 1;
      change.reason = reopenReasonSchema.parse(reason);
    }
    await saveRecords(edit, 'findings', [change]);
    if (transition === 'close') {
      await updateActionPlan(edit, findingId, { closedBy: edit.userId, closedAt: edit.timestamp });
    }
  });
}
