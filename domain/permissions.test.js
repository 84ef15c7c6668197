import { describe, expect, test } from 'vitest';

import { buildFinding, buildUser } from '../test/builders.js';
import { canDeleteFinding, canEditFinding, canEditInspection } from './permissions.js';

const DELETED_AT = '2027-01-07T08:00:00.000Z';
const inspector = buildUser({ role: 'inspector' });

describe('canEditInspection', () => {
  const draft = { status: 'draft', inspectorId: inspector.id, deletedAt: null };

  test('allows the inspector of a draft', () => {
    expect(canEditInspection(inspector, draft)).toBe(true);
  });

  test.each(['inspector', 'supervisor'])('refuses another %s', (role) => {
    expect(canEditInspection(buildUser({ role }), draft)).toBe(false);
  });

  test('refuses a completed inspection', () => {
    expect(canEditInspection(inspector, { ...draft, status: 'completed' })).toBe(false);
  });

  test('refuses a deleted draft', () => {
    expect(canEditInspection(inspector, { ...draft, deletedAt: DELETED_AT })).toBe(false);
  });
});

describe('canEditFinding', () => {
  test.each(['open', 'in_progress', 'done'])('allows a finding that is %s', (status) => {
    expect(canEditFinding(buildFinding({ status }))).toBe(true);
  });

  test('refuses a closed finding', () => {
    expect(canEditFinding(buildFinding({ status: 'closed' }))).toBe(false);
  });

  test('refuses a deleted finding', () => {
    expect(canEditFinding(buildFinding({ deletedAt: DELETED_AT }))).toBe(false);
  });
});

describe('canDeleteFinding', () => {
  const finding = buildFinding({ reporterId: inspector.id });
  const supervisor = buildUser({ role: 'supervisor' });

  test('allows the reporter', () => {
    expect(canDeleteFinding(inspector, finding, false)).toBe(true);
  });

  test('allows a supervisor', () => {
    expect(canDeleteFinding(supervisor, finding, false)).toBe(true);
  });

  test('refuses another inspector', () => {
    expect(canDeleteFinding(buildUser({ role: 'inspector' }), finding, false)).toBe(false);
  });

  test('refuses a signed finding', () => {
    expect(canDeleteFinding(supervisor, finding, true)).toBe(false);
  });

  test.each(['in_progress', 'done', 'closed'])('refuses a finding that is %s', (status) => {
    expect(canDeleteFinding(supervisor, { ...finding, status }, false)).toBe(false);
  });
});
