import { useTranslation } from 'react-i18next';

import { requestSignInCode } from '../api/auth.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useAuthentication, useSession } from '../context/SessionContext.js';
import { hasUnsentWork } from '../database/syncStates.js';
import { getTeam } from '../database/teams.js';
import { getUser } from '../database/users.js';
import { useExclusiveMutation, useOperation } from './mutations.js';
import { useDatabaseQuery } from './queries.js';

/** `data` is `{ user, team }`; `team` is null until the first sync. */
export function useProfile(options) {
  const { userId } = useSession();
  const loadProfile = async (database) => ({
    user: await getUser(database, userId),
    team: await getTeam(database),
  });
  return useDatabaseQuery(['profile'], loadProfile, options);
}

/** Returns the signed-in user, or undefined while loading. Each list row can use it at no cost. */
export function useCurrentUser() {
  return useProfile({ staleTime: Infinity }).data?.user;
}

export function useRequestSignInCode() {
  const services = useServices();
  return useExclusiveMutation({ mutationFn: (fields) => requestSignInCode(services, fields) });
}

export function useSignIn() {
  const { signIn } = useAuthentication();
  return useExclusiveMutation({ mutationFn: (credentials) => signIn(credentials) });
}

/** Asks first, and says what happens to unsent work. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useAuthentication();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session) => {
    const isWorkUnsent = await hasUnsentWork(session.database);
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: isWorkUnsent ? t('account.signOutWithUnsentWork') : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) {
      await signOut(session);
    }
  });
}
