import {
  actionPlanFieldsSchema,
  EMPTY_ACTION_PLAN,
  FINDING_TRANSITIONS,
  listTransitionBlockers,
  reopenReasonSchema,
} from '@rondalog/domain/actionPlans.js';
import { canEditFinding } from '@rondalog/domain/permissions.js';
import { getLocalDate } from '@rondalog/domain/time.js';

import { getActionPlan } from '../database/actionPlans.js';
import { getFinding } from '../database/findings.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { runEdit, saveRecords } from './edits.js';

async function getEditableFinding(edit, findingId) {
  const finding = await getFinding(edit, findingId);
  if (!finding || !canEditFinding(finding)) {
    throw new AppError('finding_locked', `Finding ${findingId} is closed or deleted`);
  }
  return finding;
}

/** Assigns `fields` to the finding's plan, whose row is created at its first edit. */
async function updateActionPlan(edit, findingId, fields) {
  const previous = await getActionPlan(edit, findingId);
  const plan = previous ?? { id: findingId, findingId, ...EMPTY_ACTION_PLAN };
  await saveRecords(edit, 'actionPlans', [{ previous, next: { ...plan, ...fields } }]);
}

/**
 * Saves those `fields` of actionPlanFieldsSchema that are given. A `responsible` name without a
 * `responsibleUserId` is a person outside the team.
 */
export function saveActionPlanFields(context, { findingId, fields }) {
  return runEdit(context, async (edit) => {
    await getEditableFinding(edit, findingId);
    const validFields = actionPlanFieldsSchema.parse(fields);
    if ('responsible' in validFields) {
      validFields.responsibleUserId ??= null;
    }
    await updateActionPlan(edit, findingId, validFields);
  });
}

/** Applies `transition`, a key of FINDING_TRANSITIONS. Only 'reopen' takes a `reason`. */
export function changeFindingStatus(context, { findingId, transition, reason }) {
  return runEdit(context, async (edit) => {
    const finding = await getEditableFinding(edit, findingId);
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
