import { expect, test, vi } from 'vitest';

import { buildItem, buildTemplate } from '../../test/builders.js';
import { RECORD_SCHEMAS } from './records.js';

test('reports only the first invalid item of a checklist', () => {
  const items = [buildItem(), buildItem({ order: -1 }), buildItem({ order: -1 })];

  const { error } = RECORD_SCHEMAS.templates.safeParse(buildTemplate({ items }));

  expect(error.issues.map(({ path }) => path)).toEqual([['items', 1, 'order']]);
});

test('refuses 101 field changes without reading them', () => {
  const fieldChanges = Object.fromEntries(Array(100).fill({}).entries());
  const readChange = vi.fn();
  Object.defineProperty(fieldChanges, 'name', { enumerable: true, get: readChange });

  const { error } = RECORD_SCHEMAS.auditEvents.shape.fieldChanges.safeParse(fieldChanges);

  expect(error.issues).toMatchObject([{ message: 'must not exceed 100 fields' }]);
  expect(readChange).not.toHaveBeenCalled();
});
