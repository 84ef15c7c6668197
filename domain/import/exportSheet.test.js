import { expect, test } from 'vitest';

import { buildItem, buildTemplate } from '../../test/builders.js';
import { toExportSheet } from './exportSheet.js';

test('makes a row tall enough for every line of its guidance', () => {
  const template = buildTemplate({ items: [buildItem({ guidance: `Look.\n${'a'.repeat(70)}` })] });

  expect(toExportSheet(template, 'en').data.at(-1)[0].height).toBe(45);
});
