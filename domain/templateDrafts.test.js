import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildItems, buildTemplate } from '../test/builders.js';
import {
  createSectionSchema,
  EMPTY_ITEM_FIELDS,
  getOrderChanges,
  hasSameContent,
  listDraftProblems,
  listMoveTargets,
  listSearchableItems,
  searchItems,
  toDraftSections,
  toTemplateFields,
} from './templateDrafts.js';

const SIBLINGS = ['a', 'b', 'c', 'd'].map((id, order) => ({ id, order }));

function buildSection({ name = 'Exits', itemCount = 1, ...itemFields } = {}) {
  const item = { ...EMPTY_ITEM_FIELDS, text: 'Exits are clear', ...itemFields };
  return { name, items: Array(itemCount).fill(item) };
}

function listProblemCodes(sections) {
  return listDraftProblems(sections).map((problem) => problem.code);
}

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

test('createSectionSchema refuses a name that differs only in case and spaces', () => {
  const { error } = createSectionSchema([{ name: 'Fire safety' }]).safeParse({
    name: ' FIRE  safety',
  });

  expect(error.issues).toMatchObject([{ message: 'templates.problems.duplicateSectionName' }]);
});

describe('listDraftProblems', () => {
  test.each([
    ['emptySection', { itemCount: 0 }],
    ['sectionNameMissing', { name: ' ' }],
    ['sectionNameTooLong', { name: 'x'.repeat(81) }],
    ['itemTextMissing', { text: '\u200B' }],
    ['itemTextTooLong', { text: 'x'.repeat(301) }],
    ['guidanceTooLong', { guidance: 'x'.repeat(2001) }],
    ['tooManyItems', { itemCount: 1001 }],
  ])('reports %s', (expectedCode, fields) => {
    expect(listProblemCodes([buildSection(fields)])).toEqual([expectedCode]);
  });

  test('reports a template with no section', () => {
    expect(listProblemCodes([])).toEqual(['emptyTemplate']);
  });

  test('reports the second of two sections with one name', () => {
    const sections = [buildSection({ name: 'Exits' }), buildSection({ name: 'exits ' })];

    expect(listDraftProblems(sections)).toEqual([
      { code: 'duplicateSectionName', section: sections[1] },
    ]);
  });

  test('accepts a draft that is exactly at every limit', () => {
    const section = buildSection({
      name: 'x'.repeat(80),
      text: '🔥'.repeat(300),
      guidance: 'x'.repeat(2000),
      itemCount: 1000,
    });

    expect(listProblemCodes([section])).toEqual([]);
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
