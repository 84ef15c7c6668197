// A template draft is a template as its editor holds it, valid or not:
// `{ name, type, sections: [{ id, name, items: [{ id, text, guidance, required, photoRequired }] }] }`.
import { dequal } from 'dequal';
import { z } from 'zod';

import { MAX_ITEMS_PER_TEMPLATE } from './limits.js';
import {
  groupItemsBySection,
  INSPECTION_TYPES,
  itemFieldsSchema,
  snapshotItems,
} from './templates.js';
import { nameSchema, normalizeText, splitSearchTerms, toSearchText } from './text.js';

export const EMPTY_TEMPLATE_FIELDS = { name: '', type: INSPECTION_TYPES[0], items: [] };

export const EMPTY_ITEM_FIELDS = { text: '', guidance: '', required: true, photoRequired: false };

function isBlank(text) {
  return normalizeText(text) === '';
}

export function isBlankItem({ text, guidance }) {
  return isBlank(text) && isBlank(guidance);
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
      guidance: isBlank(guidance) ? null : guidance,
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

/**
 * Puts the record `id` at `targetIndex` among the ordered `siblings`, which need not include it.
 * Returns `{ id, order }` for that record and for each sibling whose `order` must change.
 */
export function getOrderChanges(siblings, id, targetIndex) {
  const records = siblings.filter((sibling) => sibling.id !== id);
  records.splice(targetIndex, 0, { id, order: null });
  return records.flatMap((record, order) =>
    record.order === order ? [] : { id: record.id, order },
  );
}

/**
 * Returns each position that the record `id` can take among the ordered `siblings`, as
 * `{ targetIndex, previousSibling, isLast, isCurrent }`. The first has no `previousSibling`.
 */
export function listMoveTargets(siblings, id) {
  const otherSiblings = siblings.filter((sibling) => sibling.id !== id);
  return [null, ...otherSiblings].map((previousSibling, targetIndex) => ({
    targetIndex,
    previousSibling,
    isLast: targetIndex === otherSiblings.length,
    isCurrent: siblings[targetIndex]?.id === id,
  }));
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

/** Returns the schema of a section whose name must differ from those of `otherSections`. */
export function createSectionSchema(otherSections) {
  const usedNames = new Set(otherSections.map((section) => toSearchText(section.name)));
  return z.object({
    name: nameSchema.refine(
      (name) => !usedNames.has(toSearchText(name)),
      'templates.problems.duplicateSectionName',
    ),
  });
}

function getSectionProblemCode({ name, items }, usedNames) {
  if (!nameSchema.safeParse(name).success) {
    return isBlank(name) ? 'sectionNameMissing' : 'sectionNameTooLong';
  }
  if (usedNames.has(toSearchText(name))) {
    return 'duplicateSectionName';
  }
  return items.length === 0 ? 'emptySection' : null;
}

/** Returns a code or null for each of `sections`. */
function listSectionProblemCodes(sections) {
  const codes = [];
  const usedNames = new Set();
  for (const section of sections) {
    codes.push(getSectionProblemCode(section, usedNames));
    usedNames.add(toSearchText(section.name));
  }
  return codes;
}

/** Returns true if one of `sections` is empty, or has an invalid or duplicate name. */
export function hasSectionProblem(sections) {
  return listSectionProblemCodes(sections).some((code) => code !== null);
}

/** Returns the reason why `item` cannot be saved, or null. */
export function getItemProblemCode(item) {
  const issue = itemFieldsSchema.safeParse(item).error?.issues[0];
  if (!issue) {
    return null;
  }
  if (issue.path[0] === 'guidance') {
    return 'guidanceTooLong';
  }
  return isBlank(item.text) ? 'itemTextMissing' : 'itemTextTooLong';
}

function getSizeProblemCode(sections) {
  if (sections.length === 0) {
    return 'emptyTemplate';
  }
  const itemCount = sections.flatMap((section) => section.items).length;
  return itemCount > MAX_ITEMS_PER_TEMPLATE ? 'tooManyItems' : null;
}

/**
 * Returns `{ code, section?, item? }` for each reason why a draft's `sections` cannot be saved, from
 * top to bottom. `code` is a key of the `templates.problems` translations.
 */
export function listDraftProblems(sections) {
  const results = [{ code: getSizeProblemCode(sections) }];
  const sectionCodes = listSectionProblemCodes(sections);
  for (const [index, section] of sections.entries()) {
    results.push({ code: sectionCodes[index], section });
    for (const item of section.items) {
      results.push({ code: getItemProblemCode(item), item });
    }
  }
  return results.filter((result) => result.code !== null);
}
