import { useTranslation } from 'react-i18next';

import { fetchPasskeys } from '../api/passkeys.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useAuthentication } from '../context/SessionContext.js';
import { addPasskey, removePasskey } from '../operations/passkeys.js';
import { useExclusiveMutation } from './mutations.js';
import { useServerOperation, useServerQuery } from './server.js';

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

export function usePasskeySignIn() {
  const { signInWithPasskey } = useAuthentication();
  return useExclusiveMutation({ mutationFn: () => signInWithPasskey() });
}
