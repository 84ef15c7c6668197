import { sessionResponseSchema } from '@rondalog/domain/auth.js';

import { sendRequest } from './sendRequest.js';

export function requestSignInCode(services, { email }) {
  return sendRequest(services, { method: 'POST', url: '/auth/code', data: { email } });
}

export function verifySignInCode(services, { email, code }) {
  return sendRequest(services, {
    method: 'POST',
    url: '/auth/verify',
    data: { email, code },
    responseSchema: sessionResponseSchema,
  });
}

export function exchangeRefreshToken(services, refreshToken) {
  return sendRequest(services, {
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
    responseSchema: sessionResponseSchema,
  });
}

export function revokeRefreshToken(services, refreshToken) {
  return sendRequest(services, { method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
}
