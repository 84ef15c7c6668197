import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems, buildUser } from '../../test/builders.js';
import { closeFinding, linkFinding, startNextDraft } from '../../test/earlierFindings.js';
import {
  addFinding,
  advanceFinding,
  answerItems,
  createTestContext,
  getTextField,
  reviseTemplate,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { getSignedContent } from '../database/signedContents.js';
import { loadReview } from './completeInspection.js';
import { changeDraftZone } from './drafts.js';
import { deleteFindings, saveFinding } from './findings.js';
import { loadHistory } from './history.js';
import { loadDraft } from './loadDraft.js';
import { createLocation } from './locations.js';
import { unlinkStillOpenFinding } from './stillOpen.js';
import { commitText } from './textFields.js';

const FIRST_ROUND_TIME = '2027-01-07T09:00:00.000+01:00';
const SECOND_ROUND_TIME = '2027-01-07T15:00:00.000+01:00';

let context;
let firstDraft;
let target;
let draft;

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
  context.clock.setTime(FIRST_ROUND_TIME);
  firstDraft = await startDraft(context, { items: buildItems([2], { required: false }) });
  target = await addFinding(context, firstDraft);
  context.clock.setTime(SECOND_ROUND_TIME);
  draft = await startNextDraft(context, firstDraft);
});

async function listEarlierFindingIds({ inspectionId }) {
  const { items } = await loadDraft(context.database, inspectionId);
  return items.map((item) => item.earlierFindings.map((finding) => finding.id));
}

async function moveToNewZone({ inspectionId, siteId }) {
  const zoneId = await createLocation(context, { entityType: 'zones', siteId, name: 'Yard' });
  await changeDraftZone(context, { inspectionId, zoneId });
}

function unlinkFinding() {
  return unlinkStillOpenFinding(context, {
    inspectionId: draft.inspectionId,
    itemId: target.itemId,
  });
}

function reviewDraft() {
  return loadReview(context, { inspectionId: draft.inspectionId, language: 'en' });
}

async function listHistoryTypes(entityType, entityId) {
  const { entries } = await loadHistory(context.database, { entityType, entityId });
  return entries.map((entry) => entry.type);
}

describe('an unclosed finding', () => {
  test('is listed on its item in the next inspection of its zone', async () => {
    expect(await listEarlierFindingIds(draft)).toEqual([[target.findingId], []]);
  });

  test('is not listed as earlier in its own inspection', async () => {
    expect(await listEarlierFindingIds(firstDraft)).toEqual([[], []]);
  });

  test('is listed after a new template version has reworded its item', async () => {
    await reviseTemplate(context, draft.template, {
      itemTexts: { [target.itemId]: 'Exits are clear' },
    });

    const nextDraft = await startNextDraft(context, draft);

    expect(await listEarlierFindingIds(nextDraft)).toEqual([[target.findingId], []]);
  });

  test('cannot be linked to another item', async () => {
    await expect(
      linkFinding(context, draft, { ...target, itemId: draft.items[1].id }),
    ).rejects.toMatchObject({ code: 'finding_not_open' });
  });
});

describe.each([
  ['closed', () => closeFinding(context, target)],
  ['deleted', () => deleteFindings(context, { findingIds: [target.findingId] })],
  ['moved to another zone', () => moveToNewZone(firstDraft)],
])('a finding that is %s', (_, changeFinding) => {
  test('is not listed', async () => {
    await changeFinding();

    expect(await listEarlierFindingIds(draft)).toEqual([[], []]);
  });

  test('cannot be linked', async () => {
    await changeFinding();

    await expect(linkFinding(context, draft, target)).rejects.toMatchObject({
      code: 'finding_not_open',
    });
  });

  test('after the link blocks completion', async () => {
    await linkFinding(context, draft, target);

    await changeFinding();

    expect((await reviewDraft()).blockers).toMatchObject([
      { reason: 'linkOutdated', item: { id: target.itemId } },
    ]);
  });

  test('after the review prevents the signature', async () => {
    await linkFinding(context, draft, target);
    const { content } = await reviewDraft();

    await changeFinding();

    await expect(signDraft(context, draft, { reviewedContent: content })).rejects.toMatchObject({
      code: 'review_outdated',
    });
  });
});

describe('a link', () => {
  beforeEach(async () => {
    await linkFinding(context, draft, target);
  });

  test('creates no finding', async () => {
    expect(await listRows(context, 'findings')).toHaveLength(1);
  });

  test.each([
    ['the same answer', () => answerItems(context, draft, ['noncompliant'])],
    ['a comment', () => commitText(context, { field: getTextField(draft), text: 'Worse' })],
    ['choosing the same zone', () => changeDraftZone(context, draft)],
  ])('is kept after %s', async (_, editDraft) => {
    await editDraft();

    expect(await listRows(context, 'answers')).toMatchObject([
      { value: 'noncompliant', stillOpenFindingId: target.findingId },
    ]);
  });

  test.each(['compliant', 'na', null])('is removed when the answer becomes %s', async (value) => {
    await answerItems(context, draft, [value]);

    expect(await listRows(context, 'answers')).toMatchObject([{ stillOpenFindingId: null }]);
  });

  test.each([
    ['it is undone', unlinkFinding],
    ['the draft moves to another zone', () => moveToNewZone(draft)],
  ])('is removed, and the answer kept, when %s', async (_, editDraft) => {
    await editDraft();

    expect(await listRows(context, 'answers')).toMatchObject([
      { value: 'noncompliant', stillOpenFindingId: null },
    ]);
  });

  test("that was undone is in the inspection's history", async () => {
    await unlinkFinding();

    expect(await listHistoryTypes('inspections', draft.inspectionId)).toEqual([
      'answerUnlinked',
      'answerLinked',
      'inspectionStarted',
    ]);
  });

  test("is not in the finding's history until it is signed", async () => {
    expect(await listHistoryTypes('findings', target.findingId)).toEqual(['findingRecorded']);
  });

  test('to a done finding signs that status, and leaves the finding done', async () => {
    await advanceFinding(context, target, ['start', 'markDone']);

    await signDraft(context, draft);

    const content = await getSignedContent(context.database, draft.inspectionId);
    expect(content.stillOpenFindings).toMatchObject([{ status: 'done' }]);
    expect(await listRows(context, 'findings')).toMatchObject([{ status: 'done' }]);
  });
});

describe('a signed link', () => {
  beforeEach(async () => {
    await linkFinding(context, draft, target);
    context.clock.advanceTime(60_000);
    await signDraft(context, draft);
  });

  test('keeps what the signer saw after the finding is edited and closed', async () => {
    await saveFinding(context, { target, fields: { description: 'Oil leak', severity: 'low' } });
    await closeFinding(context, target);

    const content = await getSignedContent(context.database, draft.inspectionId);

    expect(content.stillOpenFindings).toEqual([
      {
        id: target.findingId,
        itemId: target.itemId,
        description: 'Pallets block the east exit',
        severity: 'medium',
        status: 'open',
        createdAt: FIRST_ROUND_TIME,
      },
    ]);
  });

  test('sets lastSeenOpenAt to the time of the answer', async () => {
    expect(await listRows(context, 'findings')).toMatchObject([
      { lastSeenOpenAt: SECOND_ROUND_TIME },
    ]);
  });

  test("prevents the finding's deletion", async () => {
    await expect(deleteFindings(context, { findingIds: [target.findingId] })).rejects.toMatchObject(
      { code: 'finding_not_deletable' },
    );
  });

  test("is in the finding's history once for each inspection", async () => {
    const nextDraft = await startNextDraft(context, draft);
    await linkFinding(context, nextDraft, target);

    await signDraft(context, nextDraft);

    expect(await listHistoryTypes('findings', target.findingId)).toEqual([
      'findingSeenOpen',
      'findingSeenOpen',
      'findingRecorded',
    ]);
  });
});
