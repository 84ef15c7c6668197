import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { invalidateDatabaseQueries } from './queries.js';

/**
 * Like useMutation, but `mutate` does nothing while an earlier call is running. `isPending` alone
 * would not stop a double tap, because it changes only with the next render.
 */
export function useExclusiveMutation({ onSettled, ...options }) {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunningRef.current = false;
      onSettled?.();
    },
  });

  function mutateIfIdle(input, callbacks) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(input, callbacks);
    }
  }

  return { ...mutation, mutate: mutateIfIdle };
}

/**
 * Returns an exclusive mutation that runs `operation(session, input)` and reloads the screen's
 * data. A failure shows in the error banner, unless `options.onError` handles it.
 */
export function useOperation(operation, options) {
  const session = useSession();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  return useExclusiveMutation({
    mutationFn: (input) => operation(session, input),
    onError: (error) => showError(error),
    onSettled: () => invalidateDatabaseQueries(queryClient),
    ...options,
  });
}

/**
 * Returns a mutation for an `operation` that runs at each tap or keystroke. No call is dropped and
 * no query reloads. A failure shows in the error banner, unless `options.onError` handles it.
 */
export function useAutosave(operation, options) {
  const session = useSession();
  const { showError } = useFeedback();
  // Retry saves the latest input, so it cannot put an older value over a newer one.
  const latestInputRef = useRef(undefined);
  const mutation = useMutation({
    mutationFn(input) {
      latestInputRef.current = input;
      return operation(session, input);
    },
    onError: (error) => showError(error, () => mutation.mutate(latestInputRef.current)),
    ...options,
  });
  return mutation;
}
