// The bodies of the passkey routes. `options` and `credential` are WebAuthn's JSON forms.
import { z } from 'zod';

import { nameSchema } from './text.js';

export const MAX_PASSKEYS_PER_USER = 10;

// WebAuthn's limit of 1,023 bytes, in base64url.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const binarySchema = z.string().regex(/^[\w-]+$/, 'must be base64url');

function createCredentialSchema(responseShape) {
  return z.object({
    id: binarySchema.max(MAX_CREDENTIAL_ID_LENGTH),
    rawId: binarySchema,
    type: z.literal('public-key'),
    response: z.object({ clientDataJSON: binarySchema, ...responseShape }),
  });
}

// iOS crashes on options without `rp.id`.
export const registrationOptionsSchema = z.looseObject({
  challenge: binarySchema,
  rp: z.object({ id: z.string().min(1), name: z.string() }),
  user: z.object({ id: binarySchema, name: z.string(), displayName: z.string() }),
});

export const registrationSchema = z.object({
  name: nameSchema,
  challenge: binarySchema,
  credential: createCredentialSchema({ attestationObject: binarySchema }),
});

export const authenticationOptionsSchema = z.looseObject({
  challenge: binarySchema,
  rpId: z.string().min(1),
});

export const authenticationSchema = z.object({
  challenge: binarySchema,
  credential: createCredentialSchema({
    authenticatorData: binarySchema,
    signature: binarySchema,
    userHandle: binarySchema,
  }),
});

export const passkeySchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().nullable(),
});

export const passkeyListSchema = z.object({ passkeys: passkeySchema.array() });

/** Returns the fields of a stored passkey that its user sees. */
export function toPasskeyRecord({ id, name, createdAt, lastUsedAt }) {
  return { id, name, createdAt, lastUsedAt };
}
