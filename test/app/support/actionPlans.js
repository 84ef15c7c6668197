import { screen } from '@testing-library/react-native';

import { upsertRows } from '../../../mobile/database/rows.js';
import { addFinding, advanceFinding, startDraft } from '../../scenarios.js';
import { listRows, setFindingStatus } from '../../storedState.js';
import { pickDate, pressButton } from './actions.js';
import { createSignedInPhone, launchApp } from './phone.js';
import { getLabel } from './queries.js';

/** Gives the finding of `target` a `status` and a plan that is due on `dueDate` (YYYY-MM-DD). */
export async function addActionPlan(context, target, { dueDate, status = 'in_progress' }) {
  const { findingId } = target;
  const updatedAt = new Date(context.clock.getTimestamp()).toISOString();
  await upsertRows(context.database, 'actionPlans', [
    { id: findingId, findingId, dueDate, updatedAt, syncState: 'local' },
  ]);
  await setFindingStatus(context, target, status);
}

/**
 * Returns a signed-in phone with a `draft` and the `target` of its one finding. With `transitions`,
 * even none, the finding has PLAN_FIELDS as its plan.
 */
export async function createPhoneWithFinding({ role = 'inspector', transitions, ...fields } = {}) {
  const phone = await createSignedInPhone({ role });
  const draft = await startDraft(phone.context);
  const target = await addFinding(phone.context, draft, fields);
  if (transitions) {
    await advanceFinding(phone.context, target, transitions);
  }
  return { ...phone, draft, target };
}

/** Opens the plan of the finding with FINDING_FIELDS from the tracker. */
export function openActionPlan() {
  return pressButton(/Pallets block the east exit/);
}

export async function launchActionPlan(phone) {
  await launchApp(phone);
  await pressButton('Findings');
  await openActionPlan();
  return phone;
}

/** Takes the options of createPhoneWithFinding, and returns its phone. */
export async function launchNewActionPlan(options) {
  return launchActionPlan(await createPhoneWithFinding(options));
}

export function pickCommittedDate(date) {
  return pickDate('Committed date', date);
}

export function getFindingStatus() {
  return getLabel(screen.getByRole('img', { name: /^Status: / })).replace('Status: ', '');
}

export async function readPlan({ context }) {
  const [plan] = await listRows(context, 'actionPlans');
  return plan;
}
