import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmModal } from '../components/modal/ConfirmModal.js';
import { ErrorBanner } from '../components/ui/ErrorBanner.js';
import { formatError } from '../format/errors.js';
import { createConfirmationActions, createFailureActions } from './feedbackActions.js';

const FeedbackContext = createContext(null);

/** Shows the latest message. Its buttons act on all of `failures` that have that message. */
function FailureBanner({ failures, actions }) {
  const { message, link } = failures.at(-1);
  const retryableFailures = failures.filter(
    (failure) => failure.message === message && failure.onRetry,
  );
  const retryFailures = () => retryableFailures.forEach(actions.retryFailure);
  return (
    <ErrorBanner
      message={message}
      link={link}
      onRetry={retryableFailures.length > 0 ? retryFailures : undefined}
      onDismiss={() => actions.dismissFailures(message)}
    />
  );
}

export function FeedbackProvider({ children }) {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState(null);
  const [failures, setFailures] = useState([]);
  const [confirmationActions] = useState(() => createConfirmationActions(setConfirmation));
  const [failureActions] = useState(() => createFailureActions(setFailures));

  const feedback = useMemo(
    () => ({
      requestConfirmation(modalProps) {
        Keyboard.dismiss();
        return confirmationActions.requestConfirmation(modalProps);
      },
      showError(error, { key, onRetry, link } = {}) {
        const message = formatError(t, error);
        failureActions.addFailure({ message, key, onRetry, link });
      },
      clearError: failureActions.clearFailure,
    }),
    [t, confirmationActions, failureActions],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {failures.length > 0 && <FailureBanner failures={failures} actions={failureActions} />}
      {confirmation && (
        <ConfirmModal {...confirmation} onAnswer={confirmationActions.answerConfirmation} />
      )}
    </FeedbackContext>
  );
}

/**
 * Returns `requestConfirmation(modalProps)`, which resolves to true if the user confirms a
 * ConfirmModal, `showError(error, { key?, onRetry?, link? })` and `clearError(key)`. An error
 * replaces an earlier one with the same `key`. See ErrorBanner for `link`.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
