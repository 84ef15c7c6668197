import { onlineManager, QueryObserver, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useAuthentication, useSession } from '../context/SessionContext.js';
import { AppError } from '../errors.js';
import { retryUploads } from '../sync/uploads.js';
import { useLanguageSync } from './languageSync.js';
import { useIsConnected } from './network.js';
import {
  getSyncOverviewOptions,
  requestSync,
  SYNC_PROGRESS_OPTIONS,
  SYNC_RETRY_DELAY_MS,
  useSyncOptions,
} from './sync.js';
import { createThrottledCall } from './throttle.js';

export const EDIT_SYNC_DELAY_MS = 3000;

/** Syncs when the next one is due and on return to the foreground. */
function usePeriodicSync() {
  const isConnected = useIsConnected();
  // Without an observer, the progress would leave the cache before a screen shows it.
  useQuery({ ...SYNC_PROGRESS_OPTIONS, notifyOnChangeProps: [] });
  useQuery({
    ...useSyncOptions(),
    notifyOnChangeProps: [],
    refetchOnMount: false,
    refetchOnWindowFocus: isConnected && 'always',
    refetchInterval: ({ state }) => isConnected && (state.error ? SYNC_RETRY_DELAY_MS : state.data),
  });
}

/** At start and on reconnection, resets the upload backoff and syncs. */
function useSyncOnConnection() {
  const session = useSession();
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  useEffect(() => {
    if (isConnected) {
      retryUploads(session)
        .catch((error) => session.logger.warn('Failed to reset the upload backoff', error))
        .then(() => onlineManager.isOnline() && requestSync(queryClient));
    }
  }, [isConnected, session, queryClient]);
}

/** Every edit is a mutation, so this follows the mutation cache, which renders nothing. */
function useSyncAfterEdits() {
  const { database } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => {
    const { queryKey } = getSyncOverviewOptions(database);
    const throttledSync = createThrottledCall(() => {
      if (onlineManager.isOnline() && queryClient.getQueryData(queryKey)?.hasQueuedWork) {
        requestSync(queryClient);
      }
    }, EDIT_SYNC_DELAY_MS);
    const unsubscribe = queryClient.getMutationCache().subscribe(async ({ action }) => {
      // A failed mutation may have saved a part, such as some of several photos.
      if (action?.type === 'success' || action?.type === 'error') {
        await queryClient.invalidateQueries({ queryKey });
        throttledSync.scheduleCall();
      }
    });
    return () => {
      unsubscribe();
      throttledSync.cancelCall();
    };
  }, [database, queryClient]);
}

/** Keeps the sync overview loaded, and shows a banner whenever a refusal or a conflict appears. */
function useProblemBanners(onOpenSync) {
  const { t } = useTranslation();
  const { database } = useSession();
  const queryClient = useQueryClient();
  const { showError, clearError } = useFeedback();

  const updateBanners = useEffectEvent((counts, previousCounts) => {
    for (const problemType of ['conflict', 'refusal']) {
      const code = `sync_${problemType}`;
      const count = counts[problemType];
      if (count > previousCounts[problemType]) {
        showError(new AppError(code, `The ${problemType} count rose to ${count}`), {
          key: code,
          link: { label: t('sync.review'), onPress: onOpenSync },
        });
      } else if (count === 0) {
        clearError(code);
      }
    }
  });

  // Not useQuery: a render can skip a result, such as the zero between a retry and a new refusal.
  useEffect(() => {
    let previousCounts = null;
    const observer = new QueryObserver(queryClient, getSyncOverviewOptions(database));
    return observer.subscribe(({ data }) => {
      if (previousCounts) {
        updateBanners(data.problemCounts, previousCounts);
      }
      previousCounts = data?.problemCounts;
    });
  }, [database, queryClient]);
}

/** Leads to sign-in when a sync or a download finds the session expired. */
function useSessionExpiry() {
  const { session, expireSession } = useAuthentication();
  const queryClient = useQueryClient();
  useEffect(() => {
    const unsubscribe = queryClient.getQueryCache().subscribe(({ action }) => {
      if (action?.type === 'error' && action.error.code === 'invalid_token') {
        unsubscribe();
        expireSession(session);
      }
    });
    return unsubscribe;
  }, [queryClient, session, expireSession]);
}

/** Runs every sync that the user does not ask for. Use it once. `onOpenSync` opens the Sync screen. */
export function useAutomaticSync(onOpenSync) {
  usePeriodicSync();
  useProblemBanners(onOpenSync);
  useSyncOnConnection();
  useSyncAfterEdits();
  useSessionExpiry();
  useLanguageSync();
}
