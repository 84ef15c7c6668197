import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ConfirmModal } from '../components/modal/ConfirmModal.js';
import { ErrorBanner } from '../components/ui/ErrorBanner.js';
import { formatError } from '../format/errors.js';

const FeedbackContext = createContext(null);

export function FeedbackProvider({ children }) {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState(null);
  const [banner, setBanner] = useState(null);

  const feedback = useMemo(
    () => ({
      requestConfirmation(modalProps) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ modalProps, resolve }));
      },
      showError(error, onRetry) {
        const message = formatError(t, error);
        AccessibilityInfo.announceForAccessibility(message);
        setBanner({ message, onRetry });
      },
    }),
    [t],
  );

  function answerConfirmation(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {banner && <ErrorBanner {...banner} onDismiss={() => setBanner(null)} />}
      {confirmation && <ConfirmModal {...confirmation.modalProps} onAnswer={answerConfirmation} />}
    </FeedbackContext>
  );
}

/**
 * Returns `requestConfirmation(modalProps)`, which resolves to true if the user confirms a
 * ConfirmModal, and `showError(error, onRetry?)`.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
