import { describe, expect, test } from 'vitest';

import { createSectionSchema, listDraftProblems } from './templateDraftProblems.js';
import { EMPTY_ITEM_FIELDS } from './templateDrafts.js';

function buildSection({ name = 'Exits', itemCount = 1, ...itemFields } = {}) {
  const item = { ...EMPTY_ITEM_FIELDS, text: 'Exits are clear', ...itemFields };
  return { name, items: Array(itemCount).fill(item) };
}

function listProblemCodes(sections) {
  return listDraftProblems(sections).map((problem) => problem.code);
}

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
