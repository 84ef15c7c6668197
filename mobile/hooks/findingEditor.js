import { useNavigation } from '@react-navigation/native';
import { findingFieldsSchema } from '@rondalog/domain/findings.js';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { discardFindingChanges, saveFindingDraftFields } from '../operations/findingDrafts.js';
import { saveFinding, saveFindingAsNew } from '../operations/findings.js';
import { useAutosavedForm } from './autosavedForm.js';
import { useDeleteFindings } from './findings.js';
import { createFormResolver } from './formResolver.js';
import { useOperation } from './mutations.js';
import { useCloseScreen } from './navigation.js';

/**
 * A form whose untouched fields follow `storedFields`, so that a pull shows in them.
 * `getTouchedFields()` omits those, so that a save never writes an outdated value back.
 */
function useFindingFields(storedFields) {
  const [touchedFieldNames] = useState(() => new Set());
  const { control, formState, getValues, handleSubmit, resetField } = useForm({
    resolver: createFormResolver(findingFieldsSchema),
    defaultValues: storedFields,
  });

  useEffect(() => {
    for (const [fieldName, value] of Object.entries(storedFields)) {
      if (!touchedFieldNames.has(fieldName) && value !== getValues(fieldName)) {
        resetField(fieldName, { defaultValue: value });
      }
    }
  }, [storedFields, touchedFieldNames, getValues, resetField]);

  return {
    control,
    handleSubmit,
    isDirty: formState.isDirty,
    markTouched: (fieldName) => touchedFieldNames.add(fieldName),
    getTouchedFields: () =>
      Object.fromEntries(Array.from(touchedFieldNames, (name) => [name, getValues(name)])),
  };
}

/** Returns the Finding Editor's form `control` and actions. `form` comes from useFindingForm. */
export function useFindingEditor(target, form) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const draft = useAutosavedForm(`findingDraft/${target.findingId}`, saveFindingDraftFields, {
    target,
  });
  const saveMutation = useOperation(form.lockReason ? saveFindingAsNew : saveFinding);
  const discardMutation = useOperation(discardFindingChanges);
  const deleteMutation = useDeleteFindings();
  const fields = useFindingFields(form.fields);
  const hasChanges = fields.isDirty || form.hasChanges;
  const closeOnSuccess = {
    onSuccess() {
      draft.clearFailure();
      closeScreen();
    },
  };

  async function cancelEditing() {
    const isConfirmed =
      !hasChanges ||
      (await requestConfirmation({
        title: form.isNew ? t('findings.discardNewTitle') : t('findings.discardChangesTitle'),
        message: t('findings.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('findings.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      discardMutation.mutate(target, closeOnSuccess);
    }
  }

  function closeDeletedFinding() {
    draft.clearFailure();
    const isOverActionPlan = navigation.getState().routes.at(-2)?.name === 'ActionPlan';
    if (navigation.isFocused()) {
      navigation.pop(isOverActionPlan ? 2 : 1);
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
      deleteMutation.mutate({ findingIds: [target.findingId] }, { onSuccess: closeDeletedFinding });
    }
  }

  function saveDraft(fieldName) {
    fields.markTouched(fieldName);
    draft.saveFields(fields.getTouchedFields());
  }

  return {
    control: fields.control,
    hasChanges,
    isSaving: saveMutation.isPending,
    saveDraft,
    submitFinding: fields.handleSubmit(() =>
      saveMutation.mutate({ target, fields: fields.getTouchedFields() }, closeOnSuccess),
    ),
    cancelEditing,
    deleteFinding,
  };
}
