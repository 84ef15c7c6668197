import { expect, test } from 'vitest';

import { addSiteWithZone, createTestContext } from '../../test/scenarios.js';
import { hasUnsentAuditEvents } from './auditEvents.js';

test('hasUnsentAuditEvents is false before the first edit', async () => {
  const { database } = await createTestContext();

  expect(await hasUnsentAuditEvents(database)).toBe(false);
});

test.each([
  ['local', true],
  ['refused', true],
  ['synced', false],
])('hasUnsentAuditEvents with %s events is %s', async (syncState, expected) => {
  const context = await createTestContext();
  await addSiteWithZone(context);
  await context.database.run('UPDATE auditEvents SET syncState = ?', [syncState]);

  expect(await hasUnsentAuditEvents(context.database)).toBe(expected);
});
