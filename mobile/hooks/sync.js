import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAuthentication, useSession } from '../context/SessionContext.js';
import { pullChanges } from '../sync/pull.js';
import { invalidateDatabaseQueries } from './queries.js';

const SYNC_INTERVAL_MS = 5 * 60_000;

function useSyncQueryOptions() {
  const session = useSession();
  const queryClient = useQueryClient();
  return {
    queryKey: ['sync'],
    async queryFn() {
      const recordCount = await pullChanges(session);
      if (recordCount > 0) {
        invalidateDatabaseQueries(queryClient);
      }
      return recordCount;
    },
  };
}

/** Syncs at start, on reconnection, on return to the foreground and periodically. Use it once. */
export function useAutomaticSync() {
  const { session, expireSession } = useAuthentication();
  const { error } = useQuery({
    ...useSyncQueryOptions(),
    refetchOnReconnect: true,
    refetchInterval: SYNC_INTERVAL_MS,
  });

  useEffect(() => {
    if (error?.code === 'invalid_token') {
      expireSession(session);
    }
  }, [error, session, expireSession]);
}

/** Returns the sync query, for its state and `refetch`, without starting a sync. */
export function useSyncStatus() {
  return useQuery({ ...useSyncQueryOptions(), enabled: false });
}
