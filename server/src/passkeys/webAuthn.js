// The calls to @simplewebauthn/server. `relyingParty` is the result of getRelyingParty.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';

import { CHALLENGE_LIFETIME_MS } from './challenges.js';

// What a client sends when no attestation is requested. For some other formats the library would
// download revocation lists from URLs in the client's certificates.
const ATTESTATION_FORMATS = ['none', 'packed'];

function getUserHandle(userId) {
  return Buffer.from(userId);
}

function buildExpectations(relyingParty, challenge) {
  return {
    expectedChallenge: challenge,
    expectedRPID: relyingParty.id,
    expectedOrigin: relyingParty.origins,
    requireUserVerification: true,
  };
}

/** `passkeys` are those that `user` already has. */
export function createRegistrationOptions(relyingParty, user, passkeys) {
  return generateRegistrationOptions({
    rpID: relyingParty.id,
    rpName: 'Rondalog',
    userID: getUserHandle(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    attestationType: 'none',
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

export function createAuthenticationOptions(relyingParty) {
  return generateAuthenticationOptions({
    rpID: relyingParty.id,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
}

/** Returns `{ credentialId, publicKey, signatureCount }`, or throws if `credential` is invalid. */
export async function verifyAttestation(relyingParty, { challenge, credential }) {
  const attestationBytes = isoBase64URL.toBuffer(credential.response.attestationObject);
  if (!ATTESTATION_FORMATS.includes(decodeAttestationObject(attestationBytes).get('fmt'))) {
    throw new Error(`The attestation format must be ${ATTESTATION_FORMATS.join(' or ')}`);
  }
  const { verified, registrationInfo } = await verifyRegistrationResponse({
    ...buildExpectations(relyingParty, challenge),
    response: credential,
  });
  if (!verified || registrationInfo.credential.id !== credential.id) {
    throw new Error('The attestation has an invalid signature or another credential id');
  }
  const { id, publicKey, counter } = registrationInfo.credential;
  return { credentialId: id, publicKey: Buffer.from(publicKey), signatureCount: counter };
}

/** Returns the new signature count of `passkey`, or throws if `credential` is invalid. */
export async function verifyAssertion(relyingParty, { challenge, credential }, passkey) {
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...buildExpectations(relyingParty, challenge),
    response: credential,
    credential: {
      id: passkey.credentialId,
      publicKey: passkey.publicKey,
      counter: Number(passkey.signatureCount),
    },
  });
  const expectedUserHandle = getUserHandle(passkey.userId).toString('base64url');
  if (!verified || credential.response.userHandle !== expectedUserHandle) {
    throw new Error('The assertion has an invalid signature or another userHandle');
  }
  return authenticationInfo.newCounter;
}
