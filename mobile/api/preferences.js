import { preferencesSchema } from '@rondalog/domain/preferences.js';

export function patchPreferences({ api }, changes) {
  return api.send({
    method: 'PATCH',
    url: '/me/preferences',
    data: changes,
    responseSchema: preferencesSchema,
  });
}
