import { EntitySchema } from 'typeorm';

import { createForeignKey, TIMESTAMP_COLUMN } from '../database/columns.js';

export const CREDENTIAL_ID_CONSTRAINT = 'passkeys_credential_id_unique';

export const Passkey = new EntitySchema({
  name: 'Passkey',
  tableName: 'passkeys',
  columns: {
    id: { type: 'uuid', primary: true },
    teamId: { type: 'uuid' },
    userId: { type: 'uuid' },
    name: { type: 'text' },
    // In base64url, and unique across teams, because a sign-in names no user.
    credentialId: { type: 'text' },
    publicKey: { type: 'bytea' },
    // An unsigned 32-bit number, which pg returns as a string. Always 0 for a synced passkey.
    signatureCount: { type: 'bigint' },
    createdAt: TIMESTAMP_COLUMN,
    lastUsedAt: { ...TIMESTAMP_COLUMN, nullable: true },
  },
  uniques: [{ name: CREDENTIAL_ID_CONSTRAINT, columns: ['credentialId'] }],
  indices: [{ columns: ['teamId', 'userId'] }],
  foreignKeys: [createForeignKey('userId', 'User')],
});

export const PasskeyChallenge = new EntitySchema({
  name: 'PasskeyChallenge',
  tableName: 'passkey_challenges',
  columns: {
    challenge: { type: 'text', primary: true },
    // The session that may register a passkey with this challenge; null for a sign-in.
    sessionId: { type: 'uuid', nullable: true },
    expiresAt: TIMESTAMP_COLUMN,
  },
});
