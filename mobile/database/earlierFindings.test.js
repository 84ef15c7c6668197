import { beforeEach, expect, test } from 'vitest';

import { buildItems, buildUser } from '../../test/builders.js';
import { closeFinding, startNextDraft } from '../../test/earlierFindings.js';
import {
  addFinding,
  addSiteWithZone,
  createTestContext,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { addRepeatOf } from './earlierFindings.js';
import { listFollowUpFindings } from './followUps.js';
import { getSignedContent } from './signedContents.js';

const CLOSE_TIME = '2027-01-07T23:30:00.000+01:00';

let context;
let closedTarget;
let draft;

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
  const firstDraft = await startDraft(context, { items: buildItems([2], { required: false }) });
  context.clock.setTime(CLOSE_TIME);
  closedTarget = await addFinding(context, firstDraft);
  await closeFinding(context, closedTarget);
  draft = await startNextDraft(context, firstDraft);
});

async function getRepeatOf({ findingId }) {
  const [{ repeatOf }] = await addRepeatOf(context.database, [{ id: findingId }]);
  return repeatOf;
}

test.each([
  ['a minute after the close', '2027-01-07T23:31:00.000+01:00'],
  ['after the close, at an earlier local time', '2027-01-07T18:00:00.000-05:00'],
  ['at the end of day 90', '2027-04-07T23:59:59.999+02:00'],
  ['at the end of day 90, which is day 91 in UTC', '2027-04-07T23:59:00.000-05:00'],
])('a finding recorded %s is a repeat', async (_, createdAt) => {
  context.clock.setTime(createdAt);

  expect(await getRepeatOf(await addFinding(context, draft))).toEqual({
    id: closedTarget.findingId,
    closedAt: CLOSE_TIME,
  });
});

test.each([
  ['a minute before the close', '2027-01-07T23:29:00.000+01:00'],
  ['before the close, at a later local time', '2027-01-08T01:00:00.000+03:00'],
  ['at the start of day 91', '2027-04-08T00:00:00.000+02:00'],
])('a finding recorded %s is not a repeat', async (_, createdAt) => {
  context.clock.setTime(createdAt);

  expect(await getRepeatOf(await addFinding(context, draft))).toBeNull();
});

test('a closed finding does not repeat itself', async () => {
  expect(await getRepeatOf(closedTarget)).toBeNull();
});

test('a finding on another item is not a repeat', async () => {
  expect(await getRepeatOf(await addFinding(context, draft, { itemIndex: 1 }))).toBeNull();
});

test('a finding in another zone is not a repeat', async () => {
  const location = await addSiteWithZone(context, { siteName: 'Plant South' });
  const otherDraft = await startNextDraft(context, { ...draft, ...location });

  expect(await getRepeatOf(await addFinding(context, otherDraft))).toBeNull();
});

test('a finding without an item does not repeat another', async () => {
  await closeFinding(context, await addFinding(context, draft, { itemIndex: null }));

  expect(await getRepeatOf(await addFinding(context, draft, { itemIndex: null }))).toBeNull();
});

test('a finding repeats the one that was closed last', async () => {
  context.clock.advanceTime(60_000);
  const secondTarget = await addFinding(context, draft);
  await closeFinding(context, secondTarget);

  expect(await getRepeatOf(await addFinding(context, draft))).toMatchObject({
    id: secondTarget.findingId,
  });
});

test('the last close is the latest instant, whatever its local time', async () => {
  context.clock.setTime('2027-01-07T18:00:00.000-05:00');
  const secondTarget = await addFinding(context, draft);
  await closeFinding(context, secondTarget);

  expect(await getRepeatOf(await addFinding(context, draft))).toMatchObject({
    id: secondTarget.findingId,
  });
});

test('of two simultaneous closes, a finding repeats the one with the lower id', async () => {
  const secondTarget = await addFinding(context, draft);
  await closeFinding(context, secondTarget);

  const [expectedId] = [closedTarget.findingId, secondTarget.findingId].sort();
  expect(await getRepeatOf(await addFinding(context, draft))).toMatchObject({ id: expectedId });
});

test('the signed content marks a repeat', async () => {
  await addFinding(context, draft);

  await signDraft(context, draft);

  const { findings } = await getSignedContent(context.database, draft.inspectionId);
  expect(findings).toMatchObject([{ repeatOf: { closedAt: CLOSE_TIME } }]);
});

test('the follow-up marks a repeat', async () => {
  const { findingId } = await addFinding(context, draft);

  expect(await listFollowUpFindings(context.database, [findingId])).toMatchObject([
    { repeatOf: { closedAt: CLOSE_TIME } },
  ]);
});
