import { expect, test } from 'vitest';

import { buildItem, buildTemplate } from '../../test/builders.js';
import { RECORD_SCHEMAS } from './records.js';

test('reports only the first invalid item of a checklist', () => {
  const items = [buildItem(), buildItem({ order: -1 }), buildItem({ order: -1 })];

  const { error } = RECORD_SCHEMAS.templates.safeParse(buildTemplate({ items }));

  expect(error.issues.map(({ path }) => path)).toEqual([['items', 1, 'order']]);
});
