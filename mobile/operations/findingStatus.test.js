import { beforeEach, describe, expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import {
  addFinding,
  advanceFinding,
  applyTransitions,
  createTestContext,
  startDraft,
} from '../../test/scenarios.js';
import { captureAuditEvents, listRows, readStoredState } from '../../test/storedState.js';
import { changeFindingStatus } from './actionPlans.js';

let context;
let target;

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
  target = await addFinding(context, await startDraft(context));
});

describe('changeFindingStatus', () => {
  test.each([
    [['start'], { status: 'in_progress', reopenCount: 0 }],
    [['start', 'markDone'], { status: 'done', reopenCount: 0 }],
    [['start', 'markDone', 'reopen'], { status: 'in_progress', reopenCount: 1 }],
    [['start', 'markDone', 'close'], { status: 'closed', reopenCount: 0 }],
  ])('%j gives %j', async (transitions, expectedFinding) => {
    await advanceFinding(context, target, transitions);

    expect(await listRows(context, 'findings')).toMatchObject([expectedFinding]);
  });

  test('records who closed the finding, and when', async () => {
    await advanceFinding(context, target, ['start', 'markDone', 'close']);

    expect(await listRows(context, 'actionPlans')).toMatchObject([
      { closedBy: context.userId, closedAt: context.clock.getTimestamp() },
    ]);
  });

  test("compares the due date with the phone's local date", async () => {
    context.clock.setTime('2027-01-07T23:30:00.000-08:00', 'America/Los_Angeles');

    await advanceFinding(context, target, ['start']);

    expect(await listRows(context, 'findings')).toMatchObject([{ status: 'in_progress' }]);
  });

  test('throws the blockers of a transition', async () => {
    await expect(applyTransitions(context, target, ['markDone'])).rejects.toMatchObject({
      code: 'transition_blocked',
      details: { blockers: ['wrongStatus'] },
    });
  });

  describe('reopen', () => {
    const reopenFinding = (reason) =>
      changeFindingStatus(context, { ...target, transition: 'reopen', reason });

    beforeEach(() => advanceFinding(context, target, ['start', 'markDone']));

    test('keeps the reason in the AuditEvent', async () => {
      const [event] = await captureAuditEvents(context, () => reopenFinding('Still leaks'));

      expect(event.fieldChanges.reason.newValue).toBe('Still leaks');
    });

    test('writes nothing without a reason', async () => {
      const previousState = await readStoredState(context);

      await expect(reopenFinding('  ')).rejects.toMatchObject({ name: 'ZodError' });

      expect(await readStoredState(context)).toEqual(previousState);
    });
  });
});
