import { describe, expect, test } from 'vitest';

import { buildItem, buildItems, buildTemplate } from '../test/builders.js';
import { getItemNumber, groupItemsBySection, snapshotItems, templateSchema } from './templates.js';

describe('templateSchema', () => {
  const isValidTemplate = (fields) => templateSchema.safeParse(buildTemplate(fields)).success;

  test.each([1, 1000])('accepts %i items', (itemCount) => {
    expect(isValidTemplate({ items: buildItems([itemCount]) })).toBe(true);
  });

  test.each([0, 1001])('rejects %i items', (itemCount) => {
    expect(isValidTemplate({ items: buildItems([itemCount]) })).toBe(false);
  });

  test.each([
    ['text', 1],
    ['text', 300],
    ['section', 80],
    ['guidance', 2000],
  ])('accepts an item whose %s has %i characters', (fieldName, length) => {
    expect(isValidTemplate({ items: [buildItem({ [fieldName]: 'a'.repeat(length) })] })).toBe(true);
  });

  test.each([
    ['text', 0],
    ['text', 301],
    ['section', 0],
    ['section', 81],
    ['guidance', 2001],
  ])('rejects an item whose %s has %i characters', (fieldName, length) => {
    expect(isValidTemplate({ items: [buildItem({ [fieldName]: 'a'.repeat(length) })] })).toBe(
      false,
    );
  });

  test('rejects two items with one id, which would share an answer', () => {
    const item = buildItem();

    expect(isValidTemplate({ items: [item, { ...item, order: 1 }] })).toBe(false);
  });

  test.each([{ type: 'audit' }, { version: 0 }, { name: ' ' }])('rejects %j', (fields) => {
    expect(isValidTemplate(fields)).toBe(false);
  });

  test('reads absent guidance as null', () => {
    const template = buildTemplate({ items: [buildItem({ guidance: undefined })] });

    expect(templateSchema.parse(template).items[0].guidance).toBeNull();
  });
});

test('groupItemsBySection orders sections by their first item, also with numeric names', () => {
  const items = ['2', '1', '2'].map((section) => buildItem({ section }));

  expect(groupItemsBySection(items)).toEqual([
    { name: '2', items: [items[0], items[2]] },
    { name: '1', items: [items[1]] },
  ]);
});

describe('snapshotItems', () => {
  test('sorts by order and renumbers from 0', () => {
    const items = [buildItem({ text: 'Last', order: 20 }), buildItem({ text: 'First', order: 3 })];

    expect(snapshotItems(items)).toMatchObject([
      { text: 'First', order: 0 },
      { text: 'Last', order: 1 },
    ]);
  });

  test('makes the items of a section adjacent', () => {
    const items = ['Exits', 'Floors', 'Exits'].map((section, order) =>
      buildItem({ section, order }),
    );

    expect(snapshotItems(items).map((item) => item.section)).toEqual(['Exits', 'Exits', 'Floors']);
  });
});

test('getItemNumber counts from 1', () => {
  expect(getItemNumber(buildItem({ order: 0 }))).toBe(1);
});
