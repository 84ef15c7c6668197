import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import {
  removeRepresentative,
  saveRepresentativeFields,
  signAsRepresentative,
} from '../operations/representatives.js';
import { useAutosavedForm } from './autosavedForm.js';
import { useOperation } from './mutations.js';

export function useRepresentativeAutosave(inspectionId) {
  const saveKey = `representative/${inspectionId}`;
  return useAutosavedForm(saveKey, saveRepresentativeFields, { inspectionId });
}

export function useSignAsRepresentative() {
  return useOperation(signAsRepresentative);
}

/** Asks first. */
export function useRemoveRepresentative(inspectionId) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session) => {
    const isConfirmed = await requestConfirmation({
      title: t('representative.removeTitle'),
      message: t('representative.removeMessage'),
      confirmLabel: t('representative.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeRepresentative(session, { inspectionId });
    }
  });
}
