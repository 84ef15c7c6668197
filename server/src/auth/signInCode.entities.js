import { EntitySchema } from 'typeorm';

import { TIMESTAMP_COLUMN } from '../database/columns.js';

// These tables have no foreign key to users: an unknown address gets the same rows and limits.
const SIGN_IN_COLUMNS = {
  id: { type: 'bigint', primary: true, generated: 'increment' },
  email: { type: 'text' },
  expiresAt: TIMESTAMP_COLUMN,
};

export const SignInCode = new EntitySchema({
  name: 'SignInCode',
  tableName: 'sign_in_codes',
  columns: {
    ...SIGN_IN_COLUMNS,
    // The code is derived from this random value and JWT_SECRET, and is never stored.
    nonce: { type: 'bytea' },
    // 0 once the code is used or exhausted.
    remainingAttemptCount: { type: 'integer' },
  },
  indices: [{ columns: ['email'] }],
});

export const SignInFailure = new EntitySchema({
  name: 'SignInFailure',
  tableName: 'sign_in_failures',
  columns: SIGN_IN_COLUMNS,
  indices: [{ columns: ['email'] }],
});
