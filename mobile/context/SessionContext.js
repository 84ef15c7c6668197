import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { createSessionManager } from '../operations/sessions.js';
import { useServices } from './ServicesContext.js';

const SessionContext = createContext(null);

function createSessionActions(services, setState) {
  const sessionManager = createSessionManager(services);
  return {
    async restoreSession() {
      try {
        const session = await sessionManager.restoreSession();
        setState(session ? { status: 'signedIn', session } : { status: 'signedOut' });
      } catch (error) {
        services.logger.warn('Failed to restore the session', error);
        setState({ status: 'failed', error });
      }
    },
    async signIn(credentials) {
      setState({ status: 'signedIn', session: await sessionManager.startSession(credentials) });
    },
    async signInWithPasskey() {
      setState({ status: 'signedIn', session: await sessionManager.startPasskeySession() });
    },
    async signOut(session) {
      await sessionManager.endSession(session);
      setState({ status: 'signedOut' });
    },
    async expireSession(session) {
      // The server refuses these tokens, and the next sign-in replaces them.
      await sessionManager
        .endSession(session)
        .catch((error) => services.logger.warn('Failed to delete the expired tokens', error));
      setState({ status: 'signedOut', isExpired: true });
    },
  };
}

export function SessionProvider({ children }) {
  const services = useServices();
  const [state, setState] = useState({ status: 'restoring' });
  const [actions] = useState(() => createSessionActions(services, setState));

  useEffect(() => {
    actions.restoreSession();
  }, [actions]);

  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** Returns `status` ('restoring', 'signedIn', 'signedOut' or 'failed') and the session actions. */
export function useAuthentication() {
  return useContext(SessionContext);
}

/** Returns the signed-in session, which is the `context` that operations take. */
export function useSession() {
  return useContext(SessionContext).session;
}
