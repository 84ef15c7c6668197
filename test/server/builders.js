import { randomUUID } from 'node:crypto';

/** Returns an address that no other test uses, so tests share neither users nor limits. */
export function buildEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the fields for `createTeam`. */
export function buildTeamFields(overrides) {
  return {
    name: 'Acme Steel',
    language: 'en',
    timeZone: 'Europe/Madrid',
    email: buildEmail(),
    displayName: 'Ana Ruiz',
    ...overrides,
  };
}

/** Returns a user record without `teamId`. */
export function buildUser(overrides) {
  return {
    id: randomUUID(),
    email: buildEmail(),
    displayName: 'Luis Vega',
    role: 'inspector',
    active: true,
    ...overrides,
  };
}

/** Returns a well-formed sign-in code that differs from `code`. */
export function buildWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
