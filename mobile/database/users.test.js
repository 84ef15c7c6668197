import { expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { createTestContext } from '../../test/scenarios.js';
import { listUsers, upsertUsers } from './users.js';

test('listUsers sorts by name, ignoring case and accents', async () => {
  const { database, userId } = await createTestContext();
  const names = ['Zoe', 'Óscar', 'beatriz', 'Álvaro', 'Pablo'];
  await upsertUsers(
    database,
    names.map((displayName) => buildUser({ displayName })),
  );

  const colleagues = (await listUsers(database)).filter(({ id }) => id !== userId);

  expect(colleagues.map(({ displayName }) => displayName)).toEqual([
    'Álvaro',
    'beatriz',
    'Óscar',
    'Pablo',
    'Zoe',
  ]);
});
