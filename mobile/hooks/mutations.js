import {
  MutationObserver,
  noop,
  notifyManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useId, useRef, useState, useSyncExternalStore } from 'react';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { invalidateDatabaseQueries } from './queries.js';

/**
 * Like useMutation, but `mutate` and `reset` do nothing while an earlier call is running.
 * `isPending` alone would not stop a double tap, because it changes only with the next render.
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

  // Resetting a running mutation would drop its result and its callbacks.
  function resetIfIdle() {
    if (!isRunningRef.current) {
      mutation.reset();
    }
  }

  return { ...mutation, mutate: mutateIfIdle, reset: resetIfIdle };
}

/**
 * Returns an exclusive mutation that runs `operation(session, input)` and reloads the screen's
 * data. A failure shows in the error banner until the next call, unless `options.onError` is set.
 */
export function useOperation(operation, options) {
  const session = useSession();
  const queryClient = useQueryClient();
  const { showError, clearError } = useFeedback();
  const errorKey = useId();
  return useExclusiveMutation({
    mutationFn(input) {
      clearError(errorKey);
      return operation(session, input);
    },
    onError: (error) => showError(error, { key: errorKey }),
    onSettled: () => invalidateDatabaseQueries(queryClient),
    ...options,
  });
}

/** Like useMutation, but renders only when `isError` changes, not as each call starts and ends. */
function useBackgroundMutation(options) {
  const queryClient = useQueryClient();
  const [observer] = useState(() => new MutationObserver(queryClient, options));
  useEffect(() => observer.setOptions(options));
  const subscribe = useCallback(
    (onChange) => observer.subscribe(notifyManager.batchCalls(onChange)),
    [observer],
  );
  const isError = useSyncExternalStore(subscribe, () => observer.getCurrentResult().isError);
  const mutate = useCallback(
    (variables, callbacks) => {
      // `options.onError` has already received the rejection.
      observer.mutate(variables, callbacks).catch(noop);
    },
    [observer],
  );
  return { mutate, isError };
}

/**
 * Returns `save(input, callbacks?)` and `isError` for an `operation` that runs at each tap or
 * keystroke. No call is dropped and no query reloads. A failure shows in the error banner with
 * Retry, unless `options.onError` is set. `saveKey` names the saved value: a later save of that
 * value, from any component, removes the Retry, which would overwrite it with an older value.
 */
export function useAutosave(saveKey, operation, options) {
  const session = useSession();
  const { showError, clearError } = useFeedback();
  const { mutate, isError } = useBackgroundMutation({
    mutationKey: [saveKey],
    async mutationFn({ input }) {
      const result = await operation(session, input);
      clearError(saveKey);
      return result;
    },
    onError(error, call) {
      showError(error, { key: saveKey, onRetry: () => mutate(call, call.callbacks) });
    },
    ...options,
  });
  const save = useCallback((input, callbacks) => mutate({ input, callbacks }, callbacks), [mutate]);
  return { save, isError };
}

/** Returns the input of the latest unfinished save under `saveKey`, or undefined. */
export function findPendingSaveInput(queryClient, saveKey) {
  const filter = { mutationKey: [saveKey], status: 'pending' };
  return queryClient.getMutationCache().findAll(filter).at(-1)?.state.variables.input;
}
