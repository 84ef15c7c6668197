import { expect, test } from 'vitest';

import { groupRecordsBy } from './collections.js';

test('groupRecordsBy keeps the order of the groups and of their records', () => {
  const records = [
    { id: 1, itemId: 'b' },
    { id: 2, itemId: null },
    { id: 3, itemId: 'b' },
  ];

  expect(Array.from(groupRecordsBy(records, 'itemId'))).toEqual([
    ['b', [records[0], records[2]]],
    [null, [records[1]]],
  ]);
});
