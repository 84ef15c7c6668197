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

function createQueryClient(logger) {
  // SQLite answers offline, and is the only cache: a screen that opens always reads it afresh.
  const defaults = { networkMode: 'always', retry: false, gcTime: 0 };
  return new QueryClient({
    defaultOptions: { queries: defaults, mutations: defaults },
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
