// A template draft is a template as its editor holds it, valid or not:
// `{ name, type, sections: [{ id, name, items: [{ id, text, guidance, required, photoRequired }] }] }`.
import { dequal } from 'dequal';

import { groupItemsBySection, INSPECTION_TYPES, snapshotItems } from './templates.js';
import { normalizeText, splitSearchTerms, toSearchText } from './text.js';

export const EMPTY_TEMPLATE_FIELDS = { name: '', type: INSPECTION_TYPES[0], items: [] };

export const EMPTY_ITEM_FIELDS = { text: '', guidance: '', required: true, photoRequired: false };

export function isBlankText(text) {
  return normalizeText(text) === '';
}

export function isBlankItem({ text, guidance }) {
  return isBlankText(text) && isBlankText(guidance);
}

/** Returns a draft's sections for a template's ordered `items`. `createId` gives each its id. */
export function toDraftSections(items, createId) {
  return groupItemsBySection(items).map((section) => ({
    id: createId(),
    name: section.name,
    items: section.items.map(({ id, text, guidance, required, photoRequired }) => ({
      id,
      text,
      guidance: guidance ?? '',
      required,
      photoRequired,
    })),
  }));
}

/** Returns the input of templateFieldsSchema for a draft. */
export function toTemplateFields({ name, type, sections }) {
  const items = sections.flatMap((section) =>
    section.items.map(({ id, text, guidance, required, photoRequired }) => ({
      id,
      section: section.name,
      text,
      guidance: isBlankText(guidance) ? null : guidance,
      required,
      photoRequired,
    })),
  );
  return { name, type, items: items.map((item, order) => ({ ...item, order })) };
}

function toComparableFields({ name, type, items }) {
  return {
    name,
    type,
    items: snapshotItems(items).map((item) => ({ ...item, guidance: item.guidance || null })),
  };
}

/** Returns true if two templates have the same name, type and items in the same sequence. */
export function hasSameContent(firstTemplate, secondTemplate) {
  return dequal(toComparableFields(firstTemplate), toComparableFields(secondTemplate));
}

/** Returns the items of a draft's `sections`, each with its `section` and its `searchText`. */
export function listSearchableItems(sections) {
  return sections.flatMap((section) =>
    section.items.map((item) => ({
      ...item,
      section,
      searchText: toSearchText(`${item.text} ${item.guidance} ${section.name}`),
    })),
  );
}

/** Returns the `items` of listSearchableItems that have each word of `query` as text or as number. */
export function searchItems(items, query) {
  const terms = splitSearchTerms(query);
  return items.filter(({ searchText, number }) =>
    terms.every((term) => searchText.includes(term) || term === String(number)),
  );
}
