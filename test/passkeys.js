// The passkey requests of a `client` from dev/apiClient.js. `passkeys` is from fakes/passkeys.js, and
// `overrides` are added to the server's options before it gets them.
import { readBody } from '../dev/apiClient.js';
import { createFakePasskeys } from './fakes/passkeys.js';

export function postRegistrationOptions(client) {
  return client.post('/auth/passkey/registration/options');
}

export function postRegistration(client, registration) {
  return client.post('/auth/passkey/registration/verify', registration);
}

export function postAuthenticationOptions(client) {
  return client.post('/auth/passkey/authentication/options');
}

export function postAuthentication(client, authentication) {
  return client.post('/auth/passkey/authentication/verify', authentication);
}

export async function buildRegistration(client, overrides, passkeys = createFakePasskeys()) {
  const options = await readBody(postRegistrationOptions(client));
  const { credential } = await passkeys.createCredential({ ...options, ...overrides });
  return { name: 'Work phone', challenge: options.challenge, credential };
}

export async function buildAuthentication(client, passkeys, overrides) {
  const options = await readBody(postAuthenticationOptions(client));
  const { credential } = await passkeys.getCredential({ ...options, ...overrides });
  return { challenge: options.challenge, credential };
}

/** Returns `{ passkeys, passkey }`: the authenticator, and the server's record. */
export async function registerPasskey(client, overrides, passkeys = createFakePasskeys()) {
  const registration = await buildRegistration(client, overrides, passkeys);
  return { passkeys, passkey: await readBody(postRegistration(client, registration)) };
}

export async function signInWithPasskey(client, passkeys, overrides) {
  return postAuthentication(client, await buildAuthentication(client, passkeys, overrides));
}
