import { zodResolver } from '@hookform/resolvers/zod';
import { findingFieldsSchema } from '@rondalog/domain/findings.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { discardFindingChanges, saveFindingDraftFields } from '../operations/findingDrafts.js';
import { saveFinding } from '../operations/findings.js';
import { useDeleteFindings } from './findings.js';
import { useAutosave, useOperation } from './mutations.js';
import { useCloseScreen } from './navigation.js';

/** Returns the Finding Editor's form `control` and actions. `form` comes from useFindingForm. */
export function useFindingEditor(target, form) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const closeOnSuccess = { onSuccess: useCloseScreen() };
  const draftMutation = useAutosave(saveFindingDraftFields);
  const saveMutation = useOperation(saveFinding);
  const discardMutation = useOperation(discardFindingChanges);
  const deleteMutation = useDeleteFindings();
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(findingFieldsSchema),
    defaultValues: form.fields,
  });
  const hasChanges = formState.isDirty || form.hasChanges;

  async function cancelEditing() {
    const isConfirmed =
      !hasChanges ||
      (await requestConfirmation({
        title: form.isNew ? t('findings.discardNewTitle') : t('findings.discardChangesTitle'),
        message: t('findings.discardMessage'),
        confirmLabel: t('findings.discard'),
        cancelLabel: t('findings.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      discardMutation.mutate(target, closeOnSuccess);
    }
  }

  async function deleteFinding() {
    const isConfirmed = await requestConfirmation({
      title: t('findings.deleteTitle'),
      message: t('findings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate({ findingIds: [target.findingId] }, closeOnSuccess);
    }
  }

  return {
    control,
    isSaving: saveMutation.isPending,
    saveDraft: () => draftMutation.mutate({ target, fields: getValues() }),
    submitFinding: handleSubmit((fields) =>
      saveMutation.mutate({ target, fields }, closeOnSuccess),
    ),
    cancelEditing,
    deleteFinding,
  };
}
