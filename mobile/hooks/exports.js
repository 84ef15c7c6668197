import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '../context/SessionContext.js';
import { createExport, shareExport } from '../operations/periodExport.js';
import { useExclusiveMutation, useOperation } from './mutations.js';
import { requestSync } from './sync.js';

/** Returns a mutation of createExport, with its latest `progress` and `cancelExport()`. */
export function useExport() {
  const session = useSession();
  const queryClient = useQueryClient();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState({ stage: 'syncing' });
  const mutation = useExclusiveMutation({
    mutationFn(selection) {
      abortControllerRef.current = new AbortController();
      return createExport(session, selection, {
        syncPhone: () => requestSync(queryClient),
        signal: abortControllerRef.current.signal,
        onProgress: setProgress,
      });
    },
  });
  const cancelExport = () => abortControllerRef.current?.abort();

  // A drawer screen stays mounted until sign-out, so the download continues behind other screens.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return { ...mutation, progress, cancelExport };
}

export function useShareExport() {
  return useOperation(shareExport);
}
