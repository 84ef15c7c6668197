// For the data that is read from and written to the server directly, instead of through sync.
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext.js';
import { useDownloadQuery } from './downloads.js';
import { useOperation } from './mutations.js';
import { useIsConnected } from './network.js';
import { DOWNLOAD_KEY, invalidateDatabaseQueries } from './queries.js';
import { requestSync } from './sync.js';

const SERVER_KEY = 'server';

/** Returns the full query key of `useServerQuery(key)`. */
export function getServerQueryKey(key) {
  return [DOWNLOAD_KEY, SERVER_KEY, ...key];
}

/** Runs `fetchData(session)` whenever the screen is focused and the phone is on a network. */
export function useServerQuery(key, fetchData) {
  const session = useSession();
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  return useDownloadQuery([SERVER_KEY, ...key], () => fetchData(session), {
    enabled: isFocused && isConnected,
    staleTime: 0,
  });
}

/**
 * As useOperation, for an `operation` that calls the server. It then reloads and syncs even after a
 * failure: only the reply may have been lost, or the user's role or session may have changed.
 */
export function useServerOperation(operation, options) {
  const queryClient = useQueryClient();
  return useOperation(operation, {
    onSettled() {
      invalidateDatabaseQueries(queryClient);
      queryClient.invalidateQueries({ queryKey: [DOWNLOAD_KEY, SERVER_KEY] });
      requestSync(queryClient);
    },
    ...options,
  });
}
