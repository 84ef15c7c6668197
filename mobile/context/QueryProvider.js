import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext.js';

// A running mutation whose screen has closed restarts this timer, so 0 would be a busy loop.
const MUTATION_GC_TIME_MS = 1000;

function createQueryClient(logger) {
  // SQLite answers offline, and is the only cache: a screen that opens always reads it afresh.
  const defaults = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      queries: { ...defaults, gcTime: 0 },
      mutations: { ...defaults, gcTime: MUTATION_GC_TIME_MS },
    },
    queryCache: new QueryCache({
      onError: (error, query) => logger.warn(`Query ${query.queryHash} failed`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logger.warn('Mutation failed', error) }),
  });
}

export function QueryProvider({ children }) {
  const { logger, networkStatus } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));

  useEffect(
    () => networkStatus.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [networkStatus],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
