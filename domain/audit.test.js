import { describe, expect, test } from 'vitest';

import { getAuditParentId, getFieldChanges } from './audit.js';

describe('getFieldChanges', () => {
  test('gives the old and new value of each changed field', () => {
    const previous = { value: 'compliant', comment: 'Checked' };

    expect(getFieldChanges('answers', previous, { ...previous, value: 'na' })).toEqual({
      value: { oldValue: 'compliant', newValue: 'na' },
    });
  });

  test('gives null as the old values of a new record', () => {
    expect(getFieldChanges('sites', null, { name: 'Plant North', archived: false })).toEqual({
      name: { oldValue: null, newValue: 'Plant North' },
      archived: { oldValue: null, newValue: false },
    });
  });

  test('keeps erased text as the old value', () => {
    expect(getFieldChanges('answers', { comment: 'Checked' }, { comment: '' })).toEqual({
      comment: { oldValue: 'Checked', newValue: '' },
    });
  });

  test('treats null, absent and empty text as equal', () => {
    expect(getFieldChanges('answers', { value: null }, { comment: '' })).toEqual({});
  });

  test('ignores fields that belong to the phone', () => {
    const next = { syncState: 'synced', reportPath: 'report.pdf', currentSectionIndex: 2 };

    expect(getFieldChanges('inspections', {}, next)).toEqual({});
  });
});

describe('getAuditParentId', () => {
  test('is the inspection for an answer', () => {
    expect(getAuditParentId('answers', { inspectionId: 'inspection-1' })).toBe('inspection-1');
  });

  test('is the inspection for the photo of an answer', () => {
    const photo = { ownerType: 'answer', ownerId: 'answer-1', inspectionId: 'inspection-1' };

    expect(getAuditParentId('photos', photo)).toBe('inspection-1');
  });

  test('is the finding for the photo of a finding', () => {
    const photo = { ownerType: 'finding', ownerId: 'finding-1' };

    expect(getAuditParentId('photos', photo)).toBe('finding-1');
  });

  test('is null for a finding', () => {
    expect(getAuditParentId('findings', { inspectionId: 'inspection-1' })).toBeNull();
  });
});
