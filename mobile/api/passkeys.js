import { sessionResponseSchema } from '@rondalog/domain/auth.js';
import {
  authenticationOptionsSchema,
  passkeyListSchema,
  passkeySchema,
  registrationOptionsSchema,
} from '@rondalog/domain/passkeys.js';

import { sendRequest } from './sendRequest.js';

export function fetchAuthenticationOptions(services) {
  return sendRequest(services, {
    method: 'POST',
    url: '/auth/passkey/authentication/options',
    responseSchema: authenticationOptionsSchema,
  });
}

export function verifyAuthentication(services, { challenge, credential }) {
  return sendRequest(services, {
    method: 'POST',
    url: '/auth/passkey/authentication/verify',
    data: { challenge, credential },
    responseSchema: sessionResponseSchema,
  });
}

export function fetchRegistrationOptions({ api }) {
  return api.send({
    method: 'POST',
    url: '/auth/passkey/registration/options',
    responseSchema: registrationOptionsSchema,
  });
}

export function verifyRegistration({ api }, { name, challenge, credential }) {
  return api.send({
    method: 'POST',
    url: '/auth/passkey/registration/verify',
    data: { name, challenge, credential },
    responseSchema: passkeySchema,
  });
}

export async function fetchPasskeys({ api }) {
  const request = { method: 'GET', url: '/passkeys', responseSchema: passkeyListSchema };
  return (await api.send(request)).passkeys;
}

export function deletePasskey({ api }, passkeyId) {
  return api.send({ method: 'DELETE', url: `/passkeys/${passkeyId}` });
}
