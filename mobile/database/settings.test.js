import { expect, test } from 'vitest';

import { createTestContext } from '../../test/scenarios.js';
import { deleteSetting, getSetting, setSetting } from './settings.js';

test.each(['', '12', 0, { owner: { itemId: null } }])(
  'replaces a setting with %j',
  async (value) => {
    const { database } = await createTestContext();
    await setSetting(database, 'key', 'previous');

    await setSetting(database, 'key', value);

    expect(await getSetting(database, 'key')).toEqual(value);
  },
);

test('gives null for a deleted setting', async () => {
  const { database } = await createTestContext();
  await setSetting(database, 'key', 'value');

  await deleteSetting(database, 'key');

  expect(await getSetting(database, 'key')).toBeNull();
});
