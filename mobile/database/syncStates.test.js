import { expect, test } from 'vitest';

import {
  addPhotos,
  addSiteWithZone,
  createTestContext,
  getAnswerOwner,
  startDraft,
} from '../../test/scenarios.js';
import { hasUnsentWork, replaceSyncState } from './syncStates.js';

test('hasUnsentWork is false before the first edit', async () => {
  const { database } = await createTestContext();

  expect(await hasUnsentWork(database)).toBe(false);
});

test.each([
  ['local', true],
  ['resend', true],
  ['refused', true],
  ['synced', false],
])('hasUnsentWork with %s rows is %s', async (syncState, expected) => {
  const context = await createTestContext();
  await addSiteWithZone(context);
  await replaceSyncState(context.database, 'local', syncState);

  expect(await hasUnsentWork(context.database)).toBe(expected);
});

test('hasUnsentWork is true while only an upload is queued', async () => {
  const context = await createTestContext();
  await addPhotos(context, getAnswerOwner(await startDraft(context)));
  await replaceSyncState(context.database, 'local', 'synced');

  expect(await hasUnsentWork(context.database)).toBe(true);
});
