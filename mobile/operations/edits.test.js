import { getAnswerId } from '@rondalog/domain/answers.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { createEditFixture, EDITS } from '../../test/edits.js';
import {
  answerItems,
  createTestContext,
  FINDING_FIELDS,
  getTextField,
} from '../../test/scenarios.js';
import { captureAuditEvents, listRows, readStoredState } from '../../test/storedState.js';
import { saveFindingDraftFields } from './findingDrafts.js';
import { saveTextDraft } from './textFields.js';

const ENTITY_TYPES = ['sites', 'zones', 'inspections', 'answers', 'findings', 'photos'];

let context;
let fixture;

beforeEach(async () => {
  context = await createTestContext();
  fixture = await createEditFixture(context);
});

async function markAllRecordsSynced() {
  for (const entityType of ENTITY_TYPES) {
    await context.database.run(`UPDATE ${entityType} SET syncState = 'synced'`);
  }
}

async function listUnsentIds() {
  const state = await readStoredState(context);
  return ENTITY_TYPES.flatMap((entityType) => state[entityType])
    .filter((record) => record.syncState === 'local')
    .map((record) => record.id);
}

describe.each(EDITS)('$name', ({ applyEdit, expectedEvents }) => {
  test('writes an AuditEvent for each record', async () => {
    const events = await captureAuditEvents(context, () => applyEdit(context, fixture));

    expect(events.map((event) => `${event.action} ${event.entityType}`)).toEqual(expectedEvents);
  });

  test('marks exactly the audited records as unsent, except a new photo', async () => {
    await markAllRecordsSynced();

    const events = await captureAuditEvents(context, () => applyEdit(context, fixture));

    const expectedIds = events
      .filter(({ entityType, action }) => entityType !== 'photos' || action !== 'create')
      .map((event) => event.entityId);
    expect((await listUnsentIds()).sort()).toEqual(expectedIds.sort());
  });
});

test('an AuditEvent has the user, the time, the parent and the old and new values', async () => {
  const { draft, owner } = fixture;
  context.clock.setTime('2027-01-07T09:20:00.000+01:00');

  const events = await captureAuditEvents(context, () => answerItems(context, draft, ['na']));

  expect(events).toEqual([
    {
      id: expect.any(String),
      entityType: 'answers',
      entityId: getAnswerId(draft.inspectionId, owner.itemId),
      parentId: draft.inspectionId,
      action: 'update',
      fieldChanges: { value: { oldValue: 'compliant', newValue: 'na' } },
      userId: context.userId,
      at: '2027-01-07T09:20:00.000+01:00',
      syncState: 'local',
    },
  ]);
});

test('a keystroke writes no AuditEvent', async () => {
  const { draft, target } = fixture;

  const events = await captureAuditEvents(context, async () => {
    await saveTextDraft(context, { field: getTextField(draft), text: 'O' });
    await saveFindingDraftFields(context, {
      target,
      fields: { ...FINDING_FIELDS, description: 'O' },
    });
  });

  expect(events).toEqual([]);
});

test('updatedAt increases after the clock has moved backwards', async () => {
  const [previous] = await listRows(context, 'answers');
  context.clock.setTime('2026-01-01T00:00:00.000+01:00');

  await answerItems(context, fixture.draft, ['na']);

  const [answer] = await listRows(context, 'answers');
  expect(Date.parse(answer.updatedAt)).toBe(Date.parse(previous.updatedAt) + 1);
});
