import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildHistoryEntries } from './entries.js';
import { mergeAuditEvents } from './mergeEvents.js';
import { parseSecondCompletion } from './secondCompletion.js';

const ITEM = { order: 0, text: 'Exits are clear' };
const PHOTO = { id: 'photo', ownerType: 'answer', ownerId: 'answer', deletedAt: null };
const REFERENCES = {
  usersById: new Map([['ana', { displayName: 'Ana Ruiz' }]]),
  zonesById: new Map([
    ['boiler', { name: 'Boiler Room' }],
    ['dock', { name: 'Loading Dock' }],
  ]),
  photosById: new Map([
    ['photo', PHOTO],
    ['removed', { ...PHOTO, id: 'removed', deletedAt: '2027-01-07T08:30:00.000Z' }],
  ]),
  inspectionsById: new Map(),
  itemsByAnswerId: new Map([['answer', ITEM]]),
};

/** `values` has `[oldValue, newValue]` under each changed field's name. */
function buildEvent({ values = {}, ...overrides } = {}) {
  const changes = Object.entries(values).map(([fieldName, [oldValue, newValue]]) => [
    fieldName,
    { oldValue, newValue },
  ]);
  return {
    id: randomUUID(),
    entityType: 'findings',
    entityId: 'finding',
    parentId: null,
    action: 'update',
    fieldChanges: Object.fromEntries(changes),
    userId: 'ana',
    at: '2027-01-07T09:00:00.000+01:00',
    ...overrides,
  };
}

function buildEntries(...eventOverrides) {
  return buildHistoryEntries(eventOverrides.map(buildEvent), REFERENCES);
}

describe('mergeAuditEvents', () => {
  test('orders events by instant, whatever their UTC offset', () => {
    const earlier = buildEvent({ at: '2027-01-07T15:00:00.000+09:00' });
    const later = buildEvent({ at: '2027-01-07T08:00:00.000+01:00' });

    expect(mergeAuditEvents([later], [earlier])).toMatchObject([earlier, later]);
  });

  test('puts a new finding before its photo of the same instant', () => {
    const photo = buildEvent({ entityType: 'photos', action: 'create', parentId: 'finding' });
    const finding = buildEvent({ action: 'create' });

    expect(mergeAuditEvents([], [photo, finding])).toMatchObject([finding, photo]);
  });

  test('lists a queued event that the server already has once, as sent', () => {
    const event = buildEvent();

    const events = mergeAuditEvents([{ ...event, syncState: 'local' }], [event]);

    expect(events).toMatchObject([{ id: event.id, isUnsent: false }]);
  });
});

describe('buildHistoryEntries', () => {
  const photoEvent = { entityType: 'photos', entityId: 'photo', action: 'create' };

  test.each([
    ['answers', { value: [null, 'na'] }, 'answerChosen'],
    ['answers', { value: ['na', 'compliant'] }, 'answerChanged'],
    ['answers', { value: ['na', null] }, 'answerCleared'],
    ['answers', { comment: ['', 'Loose'] }, 'commentChanged'],
    ['findings', { severity: ['high', 'low'] }, 'findingChanged'],
    ['findings', { status: ['open', 'in_progress'] }, 'findingStarted'],
    ['findings', { status: ['done', 'in_progress'], reopenCount: [0, 1] }, 'findingReopened'],
    ['actionPlans', { dueDate: [null, '2027-01-08'] }, 'planChanged'],
    ['actionPlans', { dueDate: ['2027-01-08', '2027-01-15'] }, 'dueDateMoved'],
    ['schedules', {}, 'otherChange'],
  ])('gives an update of %s with %j the type %s', (entityType, values, type) => {
    expect(buildEntries({ entityType, values })).toMatchObject([{ type }]);
  });

  test('replaces zone ids with names', () => {
    const [{ changes }] = buildEntries({ values: { zoneId: ['boiler', 'dock'] } });

    expect(changes).toMatchObject([{ oldValue: 'Boiler Room', newValue: 'Loading Dock' }]);
  });

  test('omits an edit that changes only an id', () => {
    const event = { entityType: 'actionPlans', values: { closedBy: [null, 'ana'] } };

    expect(buildEntries(event)).toEqual([]);
  });

  test('names the item of an answer’s photo', () => {
    expect(buildEntries(photoEvent)).toMatchObject([{ item: ITEM }]);
  });

  test('counts the photos added in one minute, and shows those not removed since', () => {
    const entries = buildEntries(photoEvent, { ...photoEvent, entityId: 'removed' });

    expect(entries).toMatchObject([{ type: 'photosAdded', photoCount: 2, photos: [PHOTO] }]);
  });

  test.each([{ userId: 'marta' }, { action: 'delete' }, { at: '2027-01-07T09:01:00.000+01:00' }])(
    'keeps a photo event with %j apart',
    (overrides) => {
      expect(buildEntries(photoEvent, { ...photoEvent, ...overrides })).toHaveLength(2);
    },
  );
});

test.each([null, 'not JSON', '{"formatVersion":2}'])('parseSecondCompletion rejects %j', (text) => {
  expect(parseSecondCompletion(text).success).toBe(false);
});

describe('a conflict event', () => {
  const edit = { values: { severity: ['low', 'high'], description: ['Leak', 'Oil leak'] } };
  const conflict = { action: 'conflict', values: { severity: ['high', 'medium'] } };

  test('marks the lost field of its edit, and is no entry itself', () => {
    expect(buildEntries(edit, conflict)).toMatchObject([{ lostFieldNames: ['severity'] }]);
  });

  test("does not mark another user's edit to the same value", () => {
    expect(buildEntries({ ...edit, userId: 'luis' }, conflict)).toMatchObject([{ isLost: false }]);
  });

  test('does not mark a value that is entered again afterwards', () => {
    expect(buildEntries(edit, conflict, edit)).toMatchObject([{ isLost: false }, { isLost: true }]);
  });
});
