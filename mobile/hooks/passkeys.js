import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchPasskeys } from '../api/passkeys.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useAuthentication } from '../context/SessionContext.js';
import { addPasskey, removePasskey } from '../operations/passkeys.js';
import { useExclusiveMutation } from './mutations.js';
import { useServerOperation, useServerQuery } from './server.js';

const SIGN_IN_ERROR_KEY = 'passkeySignIn';

export function usePasskeys() {
  return useServerQuery(['passkeys'], fetchPasskeys);
}

/** Takes the passkey's name. The caller shows `error`. */
export function useAddPasskey() {
  return useServerOperation(addPasskey, { onError: undefined });
}

/** Takes the passkey, and asks first. */
export function useRemovePasskey() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useServerOperation(async (session, { id, name }) => {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage', { name }),
      confirmLabel: t('passkeys.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removePasskey(session, id);
    }
  });
}

/** A failure shows in the error banner, because a small phone has no room beside the button. */
export function usePasskeySignIn() {
  const { signInWithPasskey } = useAuthentication();
  const { showError, clearError } = useFeedback();
  useFocusEffect(useCallback(() => () => clearError(SIGN_IN_ERROR_KEY), [clearError]));
  return useExclusiveMutation({
    mutationFn() {
      clearError(SIGN_IN_ERROR_KEY);
      return signInWithPasskey();
    },
    onError: (error) => showError(error, { key: SIGN_IN_ERROR_KEY }),
  });
}
