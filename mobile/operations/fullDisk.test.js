import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems } from '../../test/builders.js';
import { createEditFixture, EDITS } from '../../test/edits.js';
import { createTestContext, getTextField, signDraft, startDraft } from '../../test/scenarios.js';
import {
  allowDatabaseGrowth,
  captureAuditEvents,
  preventDatabaseGrowth,
  readStoredState,
} from '../../test/storedState.js';
import { isStorageFullError } from '../errors.js';
import { markUnansweredNotApplicable } from './answers.js';
import { loadReview } from './completeInspection.js';
import { saveTextDraft } from './textFields.js';

let context;
let fixture;

beforeEach(async () => {
  context = await createTestContext();
  fixture = await createEditFixture(context);
});

async function expectRefusalWithoutChange(action) {
  const previousState = await readStoredState(context);
  await expect(action()).rejects.toSatisfy(isStorageFullError);
  expect(await readStoredState(context)).toEqual(previousState);
}

/** A small edit fits in the existing pages, so a trigger makes its AuditEvent need a new one. */
async function preventAuditEventInserts() {
  await context.database.run('CREATE TABLE padding (content)');
  await context.database.run(
    `CREATE TRIGGER addPadding AFTER INSERT ON auditEvents
     BEGIN INSERT INTO padding VALUES (zeroblob(10000)); END`,
  );
  await preventDatabaseGrowth(context);
}

describe.each(EDITS)('$name', ({ applyEdit, expectedEvents }) => {
  test('changes no row and no file if the disk is already full', async () => {
    context.disk.isFull = true;

    await expectRefusalWithoutChange(() => applyEdit(context, fixture));
  });

  test('changes no row and no file after SQLITE_FULL in mid-transaction', async () => {
    await preventAuditEventInserts();

    await expectRefusalWithoutChange(() => applyEdit(context, fixture));
  });

  test('succeeds at a retry after SQLITE_FULL', async () => {
    await preventAuditEventInserts();
    await expect(applyEdit(context, fixture)).rejects.toThrow();
    await allowDatabaseGrowth(context);

    const events = await captureAuditEvents(context, () => applyEdit(context, fixture));

    expect(events).toHaveLength(expectedEvents.length);
  });
});

test.each([
  [
    '300 answers',
    (draft) => markUnansweredNotApplicable(context, { ...draft, sectionName: 'Section A' }),
  ],
  ['the signed content', (draft) => signDraft(context, draft)],
  [
    'pasted text',
    (draft) => saveTextDraft(context, { field: getTextField(draft), text: 'a'.repeat(10_000) }),
  ],
])('a draft stays as it was when the database has no space for %s', async (_, editDraft) => {
  const items = buildItems([300], { required: false });
  const draft = await startDraft(context, { items, location: fixture.draft });
  await preventDatabaseGrowth(context);

  await expectRefusalWithoutChange(() => editDraft(draft));
});

test('the review of a draft with invalid text opens on a full disk', async () => {
  await saveTextDraft(context, { field: getTextField(fixture.draft), text: 'a'.repeat(501) });
  context.disk.isFull = true;

  const { blockers } = await loadReview(context, { ...fixture.draft, language: 'en' });

  expect(blockers).toMatchObject([{ reason: 'textTooLong' }]);
});
