import { userSchema } from '@rondalog/domain/team.js';
import { lastSyncSchema } from '@rondalog/domain/users.js';

export function postUser({ api }, fields) {
  return api.send({ method: 'POST', url: '/users', data: fields, responseSchema: userSchema });
}

export function patchUser({ api }, userId, changes) {
  return api.send({
    method: 'PATCH',
    url: `/users/${userId}`,
    data: changes,
    responseSchema: userSchema,
  });
}

export function fetchLastSync({ api }, userId) {
  return api.send({
    method: 'GET',
    url: `/users/${userId}/last-sync`,
    responseSchema: lastSyncSchema,
  });
}
