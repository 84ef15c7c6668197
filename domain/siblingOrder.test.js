import { describe, expect, test } from 'vitest';

import { getOrderChanges, listMoveTargets } from './siblingOrder.js';

const SIBLINGS = ['a', 'b', 'c', 'd'].map((id, order) => ({ id, order }));

describe('getOrderChanges', () => {
  test('changes only two records for a move by one position', () => {
    expect(getOrderChanges(SIBLINGS, 'b', 2)).toEqual([
      { id: 'c', order: 1 },
      { id: 'b', order: 2 },
    ]);
  });

  test('shifts the later siblings for a record from another parent', () => {
    expect(getOrderChanges(SIBLINGS, 'x', 3)).toEqual([
      { id: 'x', order: 3 },
      { id: 'd', order: 4 },
    ]);
  });

  test('renumbers the siblings after a deletion', () => {
    expect(getOrderChanges(SIBLINGS.slice(2), 'x', 1)).toEqual([
      { id: 'c', order: 0 },
      { id: 'x', order: 1 },
      { id: 'd', order: 2 },
    ]);
  });
});

describe('listMoveTargets', () => {
  test('offers the start and the position after each other sibling', () => {
    expect(listMoveTargets(SIBLINGS.slice(0, 3), 'b')).toEqual([
      { targetIndex: 0, previousSibling: null, isLast: false, isCurrent: false },
      { targetIndex: 1, previousSibling: SIBLINGS[0], isLast: false, isCurrent: true },
      { targetIndex: 2, previousSibling: SIBLINGS[2], isLast: true, isCurrent: false },
    ]);
  });

  test('offers one position in an empty section', () => {
    expect(listMoveTargets([], 'b')).toMatchObject([{ targetIndex: 0, isCurrent: false }]);
  });
});
