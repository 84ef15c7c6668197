import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';

/**
 * Asks, with `title` and `message`, before Back discards a signature or a photo's marks. Ignores Back
 * while the `mutation` that stores them runs, because their view must stay mounted for its capture.
 * `successActionType` is the type of the navigation action that only its success dispatches.
 */
export function useDrawingGuard({ hasDrawing, mutation, successActionType, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  function confirmDiscard() {
    return requestConfirmation({
      title,
      message,
      confirmLabel: t('review.discardConfirm'),
      cancelLabel: t('review.discardCancel'),
    });
  }

  usePreventRemove(hasDrawing, async ({ data: { action } }) => {
    if (action.type === successActionType || (!mutation.isPending && (await confirmDiscard()))) {
      navigation.dispatch(action);
    }
  });
}
