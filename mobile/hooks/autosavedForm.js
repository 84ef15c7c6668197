import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useFeedback } from '../context/FeedbackContext.js';
import { useAutosave } from './mutations.js';
import { invalidateDatabaseQueries } from './queries.js';

/**
 * Returns `saveFields(fields, onSuccess?)`, which runs `operation` as useAutosave does, with the
 * input `{ ...target, fields, signal }`. The next save under `saveKey` aborts `signal`, so that
 * typing builds no queue of writes on slow storage. A failed save runs again when the screen is
 * left, unless `clearFailure` is called first.
 */
export function useAutosavedForm(saveKey, operation, target) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { clearError } = useFeedback();
  const latestSaveRef = useRef(null);
  const failedInputRef = useRef(null);
  const { save } = useAutosave(saveKey, async (session, input) => {
    await operation(session, input);
    if (!navigation.isFocused()) {
      await invalidateDatabaseQueries(queryClient);
    }
  });

  /** Returns the AbortSignal of the save that replaces it. */
  function supersedeLatestSave() {
    if (latestSaveRef.current?.saveKey === saveKey) {
      latestSaveRef.current.controller.abort();
    }
    latestSaveRef.current = { saveKey, controller: new AbortController() };
    return latestSaveRef.current.controller.signal;
  }

  function saveFields(fields, onSuccess) {
    const input = { ...target, fields, signal: supersedeLatestSave() };
    function keepFailedInput() {
      failedInputRef.current = input;
    }
    failedInputRef.current = null;
    save(input, { onSuccess, onError: keepFailedInput });
  }

  function clearFailure() {
    failedInputRef.current = null;
    clearError(saveKey);
  }

  /** Calls `callback` at once, unless the last save failed: then only after repeating it. */
  function ensureSaved(callback) {
    if (failedInputRef.current) {
      saveFields(failedInputRef.current.fields, callback);
    } else {
      callback();
    }
  }

  const retryFailure = useCallback(() => {
    if (failedInputRef.current) {
      save(failedInputRef.current);
    }
  }, [save]);

  useFocusEffect(useCallback(() => retryFailure, [retryFailure]));

  return { saveFields, ensureSaved, clearFailure };
}
