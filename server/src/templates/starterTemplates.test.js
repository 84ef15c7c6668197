import { LANGUAGES } from '@rondalog/domain/i18n.js';
import {
  groupItemsBySection,
  INSPECTION_TYPES,
  snapshotItems,
  templateSchema,
} from '@rondalog/domain/templates.js';
import { describe, expect, test } from 'vitest';

import { buildStarterTemplates } from './starterTemplates.js';

const UPDATED_AT = '2027-01-07T09:00:00.000Z';

function listItems(language) {
  return buildStarterTemplates(language, UPDATED_AT).flatMap(({ items }) => items);
}

function getItemRules({ order, required, photoRequired, guidance }) {
  return { order, required, photoRequired, hasGuidance: guidance !== null };
}

test('the Spanish items have the rules of the English ones', () => {
  expect(listItems('es').map(getItemRules)).toEqual(listItems('en').map(getItemRules));
});

test('the Spanish items share no text with the English ones', () => {
  const listTexts = (language) =>
    listItems(language)
      .flatMap(({ section, text, guidance }) => [section, text, guidance])
      .filter(Boolean);
  const englishTexts = listTexts('en');

  expect(listTexts('es').filter((text) => englishTexts.includes(text))).toEqual([]);
});

describe.each(LANGUAGES)('the starter templates in %s', (language) => {
  const templates = buildStarterTemplates(language, UPDATED_AT);
  const [generalTemplate, ...topicTemplates] = templates;

  test('have nine different names', () => {
    expect(templates).toHaveLength(9);
    expect(new Set(templates.map(({ name }) => name)).size).toBe(9);
  });

  test('cover both inspection types', () => {
    expect(new Set(templates.map(({ type }) => type))).toEqual(new Set(INSPECTION_TYPES));
  });

  test('start with a physical template of 10 required items in 3 sections', () => {
    expect(generalTemplate.type).toBe('physical');
    expect(generalTemplate.items.map(({ required }) => required)).toEqual(Array(10).fill(true));
    expect(groupItemsBySection(generalTemplate.items)).toHaveLength(3);
  });

  test.each(topicTemplates)('$name has 15 to 35 items', ({ items }) => {
    expect(items.length).toBeGreaterThanOrEqual(15);
    expect(items.length).toBeLessThanOrEqual(35);
  });

  test('pass the template schema unchanged', () => {
    expect(templates.map((template) => templateSchema.parse(template))).toEqual(templates);
  });

  test('list their items in the order that an inspection shows', () => {
    const itemLists = templates.map(({ items }) => items);

    expect(itemLists.map(snapshotItems)).toEqual(itemLists);
  });
});
