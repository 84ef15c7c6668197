import { useEffect } from 'react';

import { FeedbackProvider } from '../context/FeedbackContext.js';
import { QueryProvider } from '../context/QueryProvider.js';
import { useServices } from '../context/ServicesContext.js';
import { useAuthentication } from '../context/SessionContext.js';
import { StartupFailureScreen } from '../screens/StartupFailureScreen.js';
import { SignedInNavigator } from './SignedInNavigator.js';
import { SignedOutNavigator } from './SignedOutNavigator.js';

export function RootNavigator() {
  const { splashScreen } = useServices();
  const { status, session } = useAuthentication();
  const isRestoring = status === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      splashScreen.hide();
    }
  }, [isRestoring, splashScreen]);

  if (isRestoring) {
    return null;
  }
  if (status === 'failed') {
    return <StartupFailureScreen />;
  }
  // The key discards one user's cached data and open dialogs before the next user signs in.
  return (
    <QueryProvider key={session?.userId ?? 'signedOut'}>
      <FeedbackProvider>
        {session ? <SignedInNavigator /> : <SignedOutNavigator />}
      </FeedbackProvider>
    </QueryProvider>
  );
}
