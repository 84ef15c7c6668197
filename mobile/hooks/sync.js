// The sync is one query. useAutomaticSync decides when it runs; the hooks here read its state.
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../context/SessionContext.js';
import { getSyncOverview } from '../database/syncOverview.js';
import { countQueuedRecords } from '../database/syncStates.js';
import { getNextRetryTime } from '../database/uploads.js';
import { getNowMs } from '../clock.js';
import { prefetchFiles } from '../sync/prefetch.js';
import { runSync } from '../sync/runSync.js';
import { useIsConnected } from './network.js';
import { DATABASE_KEY, DOWNLOAD_KEY, invalidateDatabaseQueries } from './queries.js';
import { createThrottledCall } from './throttle.js';

export const SYNC_INTERVAL_MS = 5 * 60_000;
// After a sync that failed, or that left records queued.
export const SYNC_RETRY_DELAY_MS = 30_000;
// During a long sync, the focused screen reloads at most this often.
const RELOAD_INTERVAL_MS = 500;

const SYNC_KEY = ['sync'];

export const SYNC_PROGRESS_OPTIONS = { queryKey: ['syncProgress'], queryFn: skipToken };

async function runSyncWithProgress(session, queryClient) {
  const setProgress = (progress) =>
    queryClient.setQueryData(SYNC_PROGRESS_OPTIONS.queryKey, progress);
  const reloadScreen = () => invalidateDatabaseQueries(queryClient);
  const throttledReload = createThrottledCall(reloadScreen, RELOAD_INTERVAL_MS);

  function handleProgress({ hasChangedData, ...progress }) {
    setProgress(progress);
    if (hasChangedData) {
      throttledReload.scheduleCall();
    }
  }

  try {
    await runSync(session, { onProgress: handleProgress });
  } finally {
    throttledReload.cancelCall();
    await reloadScreen();
    setProgress(null);
  }
}

/** Retries the downloads that open screens lack, and fetches what the user may need offline. */
function startDownloads(session, queryClient) {
  queryClient.refetchQueries({
    queryKey: [DOWNLOAD_KEY],
    predicate: (query) => query.state.status === 'error',
  });
  queryClient.query({
    queryKey: ['prefetch'],
    async queryFn() {
      await prefetchFiles(session).catch((error) => session.logger.warn('Prefetch failed', error));
      return null;
    },
  });
}

async function getNextSyncDelay(session, syncStartMs) {
  const queuedCounts = Object.values(await countQueuedRecords(session.database));
  const maxDelayMs = queuedCounts.some(Boolean) ? SYNC_RETRY_DELAY_MS : SYNC_INTERVAL_MS;
  // Counting from syncStartMs includes an upload whose retry became due during the sync.
  const retryAtMs = (await getNextRetryTime(session.database, syncStartMs)) ?? Infinity;
  // A refetchInterval of 0 would turn the timer off.
  return Math.min(Math.max(retryAtMs - getNowMs(session), 1), maxDelayMs);
}

/** The query's `data` is the delay in milliseconds after which the next sync is due. */
export function useSyncOptions() {
  const session = useSession();
  return {
    queryKey: SYNC_KEY,
    // A query that has data keeps its error during a retry, so the error does not flicker.
    initialData: SYNC_INTERVAL_MS,
    async queryFn({ client }) {
      const startMs = getNowMs(session);
      await runSyncWithProgress(session, client);
      startDownloads(session, client);
      return getNextSyncDelay(session, startMs);
    },
  };
}

export function getSyncOverviewOptions(database) {
  return {
    queryKey: [DATABASE_KEY, 'syncOverview'],
    queryFn: () => database.transact(getSyncOverview),
  };
}

/** Resolves when a sync that started after this call has ended. Concurrent calls share that sync. */
export async function requestSync(queryClient) {
  const joinOrStartSync = () =>
    queryClient.refetchQueries({ queryKey: SYNC_KEY }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey: SYNC_KEY }) > 0) {
    await joinOrStartSync();
  }
  await joinOrStartSync();
}

/** Reads a query that useAutomaticSync keeps loaded. A screen in the background does not render. */
function usePassiveQuery(options) {
  return useQuery({ ...options, enabled: false, subscribed: useIsFocused() });
}

/** Returns the result of getSyncOverview, or the part that `select` picks; undefined at first. */
export function useSyncOverview(select) {
  const { database } = useSession();
  return usePassiveQuery({ ...getSyncOverviewOptions(database), select }).data;
}

/** Returns true until the phone has pulled the team's data once. */
export function useIsFirstSyncPending() {
  return useSyncOverview((overview) => overview.lastSyncAt === null) ?? false;
}

/** Returns the latest value of runSync's `onProgress`, or null outside a sync. */
export function useSyncProgress() {
  return usePassiveQuery(SYNC_PROGRESS_OPTIONS).data ?? null;
}

/** `error` is that of the last sync. Being offline is normal work, so it is null then. */
export function useSyncActivity() {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const { error, isFetching } = usePassiveQuery(useSyncOptions());
  return {
    isConnected,
    isSyncing: isFetching,
    error: isConnected ? error : null,
    startSync: () => requestSync(queryClient),
  };
}

function selectStatusFlags({ hasProblems, hasQueuedWork }) {
  return { hasProblems, hasQueuedWork };
}

/** Returns a key of the theme's `syncStatuses` for the whole phone, or null while it is unknown. */
export function useSyncStatus() {
  const flags = useSyncOverview(selectStatusFlags);
  const isFirstSyncPending = useIsFirstSyncPending();
  const { isConnected, isSyncing, error } = useSyncActivity();
  if (!flags) {
    return null;
  }
  if (flags.hasProblems) {
    return 'failed';
  }
  if (isSyncing && isConnected) {
    return 'syncing';
  }
  if (flags.hasQueuedWork) {
    return 'waiting';
  }
  if (!isConnected) {
    return 'offline';
  }
  if (error) {
    return 'unreachable';
  }
  return isFirstSyncPending ? 'syncing' : 'synced';
}

/** Returns the props that make a list sync when it is pulled down. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshList() {
    setRefreshing(true);
    await requestSync(queryClient);
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refreshList };
}
