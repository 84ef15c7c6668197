import { useQueryClient } from '@tanstack/react-query';

import { fetchPreferences, patchPreferences } from '../api/preferences.js';
import { getServerQueryKey, useServerOperation, useServerQuery } from './server.js';

const PREFERENCES_KEY = ['preferences'];

export function usePreferences() {
  return useServerQuery(PREFERENCES_KEY, fetchPreferences);
}

/** Takes the fields to change. */
export function useUpdatePreferences() {
  const queryClient = useQueryClient();
  return useServerOperation(patchPreferences, {
    // Otherwise a switch would show its old value until the preferences have reloaded.
    onSuccess: (_reply, changes) =>
      queryClient.setQueryData(getServerQueryKey(PREFERENCES_KEY), (preferences) => ({
        ...preferences,
        ...changes,
      })),
  });
}
