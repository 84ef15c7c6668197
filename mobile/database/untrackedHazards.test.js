import { beforeEach, expect, test } from 'vitest';

import { buildItems, buildUser } from '../../test/builders.js';
import { closeFinding } from '../../test/earlierFindings.js';
import { addFinding, createTestContext, startDraft } from '../../test/scenarios.js';
import { deleteFindings } from '../operations/findings.js';
import { setLastSeenOpenAt } from './earlierFindings.js';
import { listUntrackedHazards } from './untrackedHazards.js';

const REPORT_TIME = '2027-01-07T08:00:00.000+01:00';
const CLOSE_TIME = '2027-01-07T10:00:00.000+01:00';
const LINK_TIME = '2027-01-07T12:00:00.000+01:00';

let context;
let draft;
let target;

function storeLinkTime(lastSeenOpenAt) {
  return context.database.transact((transaction) =>
    setLastSeenOpenAt(transaction, { id: target.findingId, lastSeenOpenAt }),
  );
}

function addFindingAt(createdAt, fields) {
  context.clock.setTime(createdAt);
  return addFinding(context, draft, fields);
}

async function listUntrackedIds() {
  return (await listUntrackedHazards(context.database)).map((finding) => finding.id);
}

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
  draft = await startDraft(context, { items: buildItems([2]) });
  target = await addFindingAt(REPORT_TIME);
  context.clock.setTime(CLOSE_TIME);
  await closeFinding(context, target);
  await storeLinkTime(LINK_TIME);
});

test('lists a finding that was seen open after its close, at an earlier local time', async () => {
  await storeLinkTime('2027-01-07T06:00:00.000-05:00');

  expect(await listUntrackedIds()).toEqual([target.findingId]);
});

test('omits a finding that was last seen open before its close', async () => {
  await storeLinkTime('2027-01-07T09:59:00.000+01:00');

  expect(await listUntrackedIds()).toEqual([]);
});

test('omits a finding whose item has a new finding', async () => {
  await addFindingAt(LINK_TIME);

  expect(await listUntrackedIds()).toEqual([]);
});

test('omits a finding whose successor was closed after the link', async () => {
  await closeFinding(context, await addFindingAt('2027-01-07T13:00:00.000+01:00'));

  expect(await listUntrackedIds()).toEqual([]);
});

test('lists a finding whose successor was closed before the link', async () => {
  await closeFinding(context, await addFindingAt('2027-01-07T11:00:00.000+01:00'));

  expect(await listUntrackedIds()).toEqual([target.findingId]);
});

test('lists a finding whose successor was deleted', async () => {
  const { findingId } = await addFindingAt(LINK_TIME);

  await deleteFindings(context, { findingIds: [findingId] });

  expect(await listUntrackedIds()).toEqual([target.findingId]);
});

test.each([
  ['on another item', LINK_TIME, 1],
  ['from before the close', REPORT_TIME, 0],
])('an open finding %s is not a successor', async (_, createdAt, itemIndex) => {
  await addFindingAt(createdAt, { itemIndex });

  expect(await listUntrackedIds()).toEqual([target.findingId]);
});
