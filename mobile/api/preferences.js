import { preferencesSchema } from '@rondalog/domain/preferences.js';

export function fetchPreferences({ api }) {
  return api.send({ method: 'GET', url: '/me/preferences', responseSchema: preferencesSchema });
}

export function patchPreferences({ api }, changes) {
  return api.send({
    method: 'PATCH',
    url: '/me/preferences',
    data: changes,
    responseSchema: preferencesSchema,
  });
}
