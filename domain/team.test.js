import { describe, expect, test } from 'vitest';

import { buildTeam, buildUser } from '../test/builders.js';
import { teamSchema, userSchema } from './team.js';

describe('userSchema', () => {
  test.each(['inspector', 'supervisor'])('accepts the role %s', (role) => {
    expect(userSchema.safeParse(buildUser({ role })).success).toBe(true);
  });

  test.each([{ role: 'admin' }, { displayName: ' ' }, { id: '../user' }])(
    'rejects %j',
    (fields) => {
      expect(userSchema.safeParse(buildUser(fields)).success).toBe(false);
    },
  );
});

describe('teamSchema', () => {
  test('accepts a name of 80 characters', () => {
    expect(teamSchema.safeParse(buildTeam({ name: 'a'.repeat(80) })).success).toBe(true);
  });

  test.each([0, 81])('rejects a name of %i characters', (length) => {
    expect(teamSchema.safeParse(buildTeam({ name: 'a'.repeat(length) })).success).toBe(false);
  });
});
