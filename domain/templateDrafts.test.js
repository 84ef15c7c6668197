import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildItems, buildTemplate } from '../test/builders.js';
import {
  hasSameContent,
  listSearchableItems,
  searchItems,
  toDraftSections,
  toTemplateFields,
} from './templateDrafts.js';

test('an unedited draft converts back to the same items', () => {
  const items = buildItems([2, 3]);

  const fields = toTemplateFields({ sections: toDraftSections(items, randomUUID) });

  expect(fields.items).toEqual(items);
});

describe('hasSameContent', () => {
  const template = buildTemplate();
  const changeItems = (getFields) => ({
    items: template.items.map((item) => ({ ...item, ...getFields(item) })),
  });

  test.each([
    ['the version and the active flag', { version: 7, active: false }],
    ['gaps in the order', changeItems(({ order }) => ({ order: order * 10 }))],
    ['empty guidance in place of null', changeItems(() => ({ guidance: '' }))],
  ])('ignores %s', (_name, fields) => {
    expect(hasSameContent(template, { ...template, ...fields })).toBe(true);
  });

  test.each([
    ['name', { name: 'Other' }],
    ['type', { type: 'walkthrough' }],
    ['sequence', changeItems(({ order }) => ({ order: 9 - order }))],
    ['item flag', changeItems(() => ({ photoRequired: true }))],
  ])('detects a different %s', (_name, fields) => {
    expect(hasSameContent(template, { ...template, ...fields })).toBe(false);
  });
});

describe('searchItems', () => {
  const items = listSearchableItems([
    {
      name: 'Almacén',
      items: [
        { number: 1, text: 'Iluminación suficiente', guidance: '' },
        { number: 2, text: 'Pasillos libres', guidance: 'Mida el ancho' },
      ],
    },
    { name: 'Taller', items: [{ number: 12, text: 'Iluminación de emergencia', guidance: '' }] },
  ]);

  test.each([
    ['text, ignoring case and accents', 'ILUMINACION', [1, 12]],
    ['guidance', 'ancho', [2]],
    ['section and text together', 'almacen ilumina', [1]],
    ['the whole item number', '2', [2]],
    ['a blank query', ' ', [1, 2, 12]],
  ])('matches by %s', (_, query, expectedNumbers) => {
    expect(searchItems(items, query).map((item) => item.number)).toEqual(expectedNumbers);
  });
});
