import { expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { createScriptedAdapter, replyWith, replyWithHtml } from '../../test/fakes/httpAdapter.js';
import {
  exchangeRefreshToken,
  requestSignInCode,
  revokeRefreshToken,
  verifySignInCode,
} from './auth.js';

const apiUrl = 'https://api.test';
const email = 'ana@example.com';
const credentials = { email, code: '123456' };
const refreshToken = 'refresh-1';
const replyWithSession = replyWith(200, {
  accessToken: 'access-1',
  refreshToken,
  user: buildUser(),
});

const ENDPOINTS = [
  {
    url: '/auth/code',
    callEndpoint: (services) => requestSignInCode(services, { email }),
    expectedBody: { email },
    handleRequest: replyWith(204),
  },
  {
    url: '/auth/verify',
    callEndpoint: (services) => verifySignInCode(services, credentials),
    expectedBody: credentials,
    handleRequest: replyWithSession,
  },
  {
    url: '/auth/refresh',
    callEndpoint: (services) => exchangeRefreshToken(services, refreshToken),
    expectedBody: { refreshToken },
    handleRequest: replyWithSession,
  },
  {
    url: '/auth/sign-out',
    callEndpoint: (services) => revokeRefreshToken(services, refreshToken),
    expectedBody: { refreshToken },
    handleRequest: replyWith(204),
  },
];

test.each(ENDPOINTS)(
  'posts the JSON body of $url',
  async ({ url, callEndpoint, expectedBody, handleRequest }) => {
    const { httpAdapter, requests } = createScriptedAdapter([handleRequest]);

    await callEndpoint({ apiUrl, httpAdapter });

    expect(requests).toMatchObject([{ method: 'post', url, data: JSON.stringify(expectedBody) }]);
  },
);

test.each(ENDPOINTS)(
  'rejects a Wi-Fi login page as the reply of $url',
  async ({ callEndpoint }) => {
    const response = callEndpoint({ apiUrl, httpAdapter: replyWithHtml(200) });

    await expect(response).rejects.toMatchObject({ code: 'unexpected_response' });
  },
);
