// The reasons why a template draft cannot be saved.
import { z } from 'zod';

import { MAX_ITEMS_PER_TEMPLATE } from './limits.js';
import { isBlankText } from './templateDrafts.js';
import { itemFieldsSchema } from './templates.js';
import { nameSchema, toSearchText } from './text.js';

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
    return isBlankText(name) ? 'sectionNameMissing' : 'sectionNameTooLong';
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
  return isBlankText(item.text) ? 'itemTextMissing' : 'itemTextTooLong';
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
