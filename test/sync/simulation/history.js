// A history is a list of steps. Its numbers choose among whatever exists when the step runs.
import { DAY_MS, MINUTE_MS } from '@rondalog/domain/units.js';
import * as fc from 'fast-check';

import { EDIT_WEIGHTS } from './edits.js';

export const PHONE_USER_INDEXES = [0, 0, 1, 2];
export const INITIAL_ROLES = ['inspector', 'inspector', 'supervisor'];

const YEAR_MS = 365 * DAY_MS;

function createWeightedChoice(weightsByValue) {
  const entries = Object.entries(weightsByValue);
  return fc.oneof(...entries.map(([value, weight]) => ({ weight, arbitrary: fc.constant(value) })));
}

function createStep(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

// The first two phones belong to one user, and contend for the same drafts.
const phoneIndex = fc.constantFrom(0, 0, 1, 1, 2, 3, 3);
const userIndex = fc.nat(INITIAL_ROLES.length - 1);
const edit = fc.record({ name: createWeightedChoice(EDIT_WEIGHTS), choice: fc.nat(9999) });

/** What happens to each successive request of a sync. */
const faults = fc.array(
  fc.record({
    name: createWeightedChoice({
      none: 6,
      dropRequest: 1,
      dropReply: 2,
      repeat: 2,
      delay: 1,
      edit: 4,
    }),
    edit,
  }),
  { maxLength: 4 },
);

const step = fc.oneof(
  createStep(30, 'edit', { phoneIndex, edits: fc.array(edit, { minLength: 1, maxLength: 4 }) }),
  createStep(20, 'sync', { phoneIndex, faults }),
  createStep(4, 'editAgainDuringPush', { phoneIndex, edit }),
  createStep(5, 'syncConcurrently', { edits: fc.array(edit, { minLength: 4, maxLength: 4 }) }),
  createStep(3, 'killDuringEdit', { phoneIndex, edit, callCount: fc.nat(25) }),
  createStep(4, 'killDuringSync', { phoneIndex, callCount: fc.nat(120) }),
  createStep(4, 'setConnected', { phoneIndex, isConnected: fc.boolean() }),
  createStep(2, 'deliverDelayedRequests'),
  createStep(2, 'skewClock', {
    phoneIndex,
    skewMs: fc.constantFrom(0, 10 * MINUTE_MS, -10 * MINUTE_MS, YEAR_MS, -YEAR_MS),
  }),
  createStep(3, 'toggleRole', { userIndex }),
  createStep(1, 'setActive', { userIndex, active: fc.boolean() }),
  createStep(2, 'createBackup'),
  createStep(1, 'restoreBackup'),
);

export const historyArbitrary = fc.noBias(fc.array(step, { minLength: 25, maxLength: 40 }));
