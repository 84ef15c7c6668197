import { z } from 'zod';

import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from './limits.js';
import { isSupervisor } from './permissions.js';
import { createTextSchema } from './text.js';

/** A field is null until it is first filled in, and '' once it has been emptied. */
export const EMPTY_ACTION_PLAN = {
  rootCause: null,
  correctiveAction: null,
  responsible: null,
  responsibleUserId: null,
  dueDate: null,
  closureNotes: null,
  closedBy: null,
  closedAt: null,
};

export const PLAN_TEXT_FIELDS = ['rootCause', 'correctiveAction', 'responsible', 'closureNotes'];

const planTextSchema = createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH, isMultiline: true });

export const actionPlanFieldsSchema = z
  .object({
    rootCause: planTextSchema,
    correctiveAction: planTextSchema,
    responsible: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
    responsibleUserId: z.uuid().nullable(),
    dueDate: z.iso.date(),
    closureNotes: planTextSchema,
  })
  .partial();

export const reopenReasonSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_LONG_TEXT_LENGTH,
  isMultiline: true,
});

export const FINDING_TRANSITIONS = {
  start: { fromStatus: 'open', toStatus: 'in_progress' },
  markDone: { fromStatus: 'in_progress', toStatus: 'done' },
  reopen: { fromStatus: 'done', toStatus: 'in_progress', isSupervisorOnly: true },
  close: { fromStatus: 'done', toStatus: 'closed', isSupervisorOnly: true },
};

/** The key of FINDING_TRANSITIONS that advances each status. */
export const NEXT_TRANSITIONS = { open: 'start', in_progress: 'markDone', done: 'close' };

/** A field can be emptied after Start, so every step checks the plan again. */
function listPlanBlockers(
  transition,
  { rootCause, correctiveAction, dueDate, closureNotes },
  today,
) {
  const needsDueDate = FINDING_TRANSITIONS[transition].toStatus === 'in_progress';
  return [
    !rootCause && 'rootCauseMissing',
    !correctiveAction && 'correctiveActionMissing',
    needsDueDate && !dueDate && 'dueDateMissing',
    needsDueDate && dueDate && dueDate < today && 'dueDatePast',
    transition === 'close' && !closureNotes && 'closureNotesMissing',
  ].filter(Boolean);
}

/**
 * Returns the reasons why `user` cannot apply `transition`, a key of FINDING_TRANSITIONS, on the
 * date `today`. The list is empty if they can.
 */
export function listTransitionBlockers(transition, { user, finding, plan, today }) {
  const { fromStatus, isSupervisorOnly } = FINDING_TRANSITIONS[transition];
  if (finding.status !== fromStatus) {
    return ['wrongStatus'];
  }
  if (isSupervisorOnly && !isSupervisor(user)) {
    return ['supervisorRequired'];
  }
  return listPlanBlockers(transition, plan, today);
}
