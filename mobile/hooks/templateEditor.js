import { useIsFocused, useNavigation } from '@react-navigation/native';
import { listDraftProblems } from '@rondalog/domain/templateDraftProblems.js';
import { templateDetailsSchema } from '@rondalog/domain/templates.js';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { saveTemplateDetails } from '../operations/editTemplateDraft.js';
import { loadSectionsWithItems, loadTemplateOutline } from '../operations/loadTemplateDraft.js';
import { closeTemplateDraft, saveTemplateDraft } from '../operations/templateDrafts.js';
import { useAutosavedForm } from './autosavedForm.js';
import { createFormResolver } from './formResolver.js';
import { useOperation } from './mutations.js';
import { useCloseScreen } from './navigation.js';
import { useDatabaseQuery } from './queries.js';
import { useDiscardTemplateDraft } from './templates.js';

const detailsResolver = createFormResolver(templateDetailsSchema);

/** `data` is the result of loadTemplateOutline. */
export function useTemplateOutline(templateId) {
  return useDatabaseQuery(['templateOutline', templateId], (database) =>
    loadTemplateOutline(database, templateId),
  );
}

export function useAutosavedTemplateDetails(templateId) {
  return useAutosavedForm(`templateDetails/${templateId}`, saveTemplateDetails, { templateId });
}

/** Returns the result of listDraftProblems once `isEnabled`, and an empty array until then. */
function useDraftProblems(templateId, isEnabled) {
  const query = useDatabaseQuery(
    ['templateProblems', templateId],
    async (database) => listDraftProblems(await loadSectionsWithItems(database, templateId)),
    { enabled: useIsFocused() && isEnabled },
  );
  return query.data ?? [];
}

/** Deletes a draft that holds no change when its editor closes. A failure is only logged. */
function useDraftCleanup(templateId) {
  const navigation = useNavigation();
  const { mutate } = useOperation(closeTemplateDraft, { onError: undefined });
  useEffect(
    () => navigation.addListener('beforeRemove', () => mutate({ templateId })),
    [navigation, mutate, templateId],
  );
}

/** Takes `{ name, type }`, and asks before replacing a newer version. The result is a `status`. */
function useSaveTemplateDraft(templateId) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  async function saveDraft(session, replacedUpdatedAt) {
    const { status, template } = await saveTemplateDraft(session, {
      templateId,
      replacedUpdatedAt,
    });
    const isReplacementConfirmed =
      status === 'conflict' &&
      (await requestConfirmation({
        title: t('templates.replaceTitle', { version: template.version }),
        message: t('templates.replaceMessage'),
        confirmLabel: t('templates.replace'),
        cancelLabel: t('templates.keepEditing'),
        isDestructive: true,
      }));
    return isReplacementConfirmed ? saveDraft(session, template.updatedAt) : status;
  }

  return useOperation(async (session, fields) => {
    // The draft lacks these fields if their autosave failed.
    await saveTemplateDetails(session, { templateId, fields });
    return saveDraft(session);
  });
}

/**
 * Returns the editor's `form` (name and type), its actions and, after a refused save, its
 * `problems`. `draft` comes from useTemplateOutline. Each refused save calls `onInvalid`.
 */
export function useTemplateEditor({ id: templateId, name, type }, onInvalid) {
  const closeScreen = useCloseScreen();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problems = useDraftProblems(templateId, isSubmitted);
  const saveMutation = useSaveTemplateDraft(templateId);
  const discardMutation = useDiscardTemplateDraft();
  const form = useForm({
    resolver: detailsResolver,
    defaultValues: { name, type },
    mode: 'onChange',
  });
  useDraftCleanup(templateId);

  function finishSaving(status) {
    if (status === 'saved') {
      closeScreen();
    } else if (status === 'invalid') {
      form.trigger();
      setIsSubmitted(true);
      onInvalid();
    }
  }

  function finishDiscarding(isDiscarded) {
    if (isDiscarded) {
      closeScreen();
    }
  }

  return {
    form,
    problems,
    isSaving: saveMutation.isPending,
    submitTemplate: () => saveMutation.mutate(form.getValues(), { onSuccess: finishSaving }),
    cancelEditing: () => discardMutation.mutate({ templateId }, { onSuccess: finishDiscarding }),
  };
}
