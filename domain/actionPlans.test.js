import { expect, test } from 'vitest';

import { buildFinding, buildUser } from '../test/builders.js';
import { EMPTY_ACTION_PLAN, listTransitionBlockers } from './actionPlans.js';

const TODAY = '2027-01-07';
const PLAN = {
  rootCause: 'Worn seal',
  correctiveAction: 'Replace it',
  dueDate: TODAY,
  closureNotes: 'Checked',
};

function listBlockers(transition, status, { role = 'supervisor', ...planFields } = {}) {
  return listTransitionBlockers(transition, {
    user: buildUser({ role }),
    finding: buildFinding({ status }),
    plan: { ...PLAN, ...planFields },
    today: TODAY,
  });
}

test.each([
  ['start', 'open', 'inspector'],
  ['markDone', 'in_progress', 'inspector'],
  ['reopen', 'done', 'supervisor'],
  ['close', 'done', 'supervisor'],
])('%s is allowed from %s for the role %s', (transition, status, role) => {
  expect(listBlockers(transition, status, { role })).toEqual([]);
});

test.each([
  ['start', 'in_progress'],
  ['markDone', 'open'],
  ['reopen', 'closed'],
  ['close', 'in_progress'],
])('%s is blocked from %s', (transition, status) => {
  expect(listBlockers(transition, status)).toEqual(['wrongStatus']);
});

test.each(['reopen', 'close'])('%s needs a supervisor', (transition) => {
  expect(listBlockers(transition, 'done', { role: 'inspector' })).toEqual(['supervisorRequired']);
});

test('start names each missing field', () => {
  expect(listBlockers('start', 'open', EMPTY_ACTION_PLAN)).toEqual([
    'rootCauseMissing',
    'correctiveActionMissing',
    'dueDateMissing',
  ]);
});

test('a past due date blocks start', () => {
  expect(listBlockers('start', 'open', { dueDate: '2027-01-06' })).toEqual(['dueDatePast']);
});

test('a past due date blocks reopen', () => {
  expect(listBlockers('reopen', 'done', { dueDate: '2027-01-06' })).toEqual(['dueDatePast']);
});

test('a past due date does not block markDone', () => {
  expect(listBlockers('markDone', 'in_progress', { dueDate: '2027-01-06' })).toEqual([]);
});

test('close needs closure notes', () => {
  expect(listBlockers('close', 'done', { closureNotes: '' })).toEqual(['closureNotesMissing']);
});
