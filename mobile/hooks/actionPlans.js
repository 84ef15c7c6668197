import { actionPlanFieldsSchema, listTransitionBlockers } from '@rondalog/domain/actionPlans.js';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { changeFindingStatus, saveActionPlanFields } from '../operations/actionPlans.js';
import { loadActionPlan } from '../operations/loadActionPlan.js';
import { useToday } from './clock.js';
import { useAutosave, useOperation } from './mutations.js';
import { usePhotoPicker } from './photos.js';
import { invalidateDatabaseQueries, useDatabaseQuery } from './queries.js';
import { getFieldSaveKey, useAutosavedText } from './textFields.js';

/** `data` is the `findingWithPlan` that loadActionPlan returns. */
export function useActionPlan(findingId) {
  const { userId } = useSession();
  return useDatabaseQuery(['actionPlan', findingId], (database) =>
    loadActionPlan(database, userId, findingId),
  );
}

function usePlanText({ finding, texts }, fieldName) {
  return useAutosavedText({ findingId: finding.id, fieldName }, texts[fieldName]);
}

/** Returns a function that saves the `fields` from the picker of `fieldName`. No call is dropped. */
function useSavePlanChoice(findingId, fieldName) {
  const queryClient = useQueryClient();
  return useAutosave(getFieldSaveKey({ findingId, fieldName }), async (session, fields) => {
    await saveActionPlanFields(session, { findingId, fields });
    await invalidateDatabaseQueries(queryClient);
  }).save;
}

function getTextsByName(fieldEntries) {
  return Object.fromEntries(fieldEntries.map(([fieldName, { text }]) => [fieldName, text]));
}

/**
 * Returns the state of an editable plan. `listBlockers(transition)` validates the displayed text,
 * so a step becomes available while its last field is still being typed.
 */
export function usePlanForm(findingWithPlan) {
  const { user, finding, plan } = findingWithPlan;
  const { id: findingId, inspectionId, itemId } = finding;
  const today = useToday();
  const saveDueDate = useSavePlanChoice(findingId, 'dueDate');
  const saveResponsible = useSavePlanChoice(findingId, 'responsible');
  const photoOwner = { ownerType: 'closure', findingId, inspectionId, itemId };
  const picker = usePhotoPicker(photoOwner);
  const textFields = {
    rootCause: usePlanText(findingWithPlan, 'rootCause'),
    correctiveAction: usePlanText(findingWithPlan, 'correctiveAction'),
    responsible: usePlanText(findingWithPlan, 'responsible'),
    closureNotes: usePlanText(findingWithPlan, 'closureNotes'),
  };
  const fieldEntries = Object.entries(textFields);
  const validTexts = actionPlanFieldsSchema.safeParse(getTextsByName(fieldEntries)).data;

  function listBlockers(transition) {
    if (!validTexts) {
      return ['textTooLong'];
    }
    if (picker.isSaving) {
      return ['photosSaving'];
    }
    const shownPlan = { ...plan, ...validTexts };
    return listTransitionBlockers(transition, { user, finding, plan: shownPlan, today });
  }

  return {
    findingId,
    textFields,
    typedTexts: getTextsByName(fieldEntries.filter(([, field]) => field.isTyping)),
    photoOwner,
    picker,
    listBlockers,
    setDueDate: (dueDate) => saveDueDate({ dueDate }),
    assignMember: ({ id, displayName }) =>
      saveResponsible({ responsible: displayName, responsibleUserId: id }),
  };
}

/** Takes `{ transition, reason? }` for the finding of a usePlanForm `form`. Close asks first. */
export function useChangeFindingStatus({ findingId, typedTexts }, options) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const queryClient = useQueryClient();
  return useOperation(async (session, { transition, reason }) => {
    const isConfirmed =
      transition !== 'close' ||
      (await requestConfirmation({
        title: t('plans.closeTitle'),
        message: t('plans.closeMessage'),
        confirmLabel: t('plans.closeConfirm'),
      }));
    if (isConfirmed) {
      await changeFindingStatus(session, { findingId, transition, reason, typedTexts });
      // The step stays pending until the screen shows the new status.
      await invalidateDatabaseQueries(queryClient);
    }
  }, options);
}
