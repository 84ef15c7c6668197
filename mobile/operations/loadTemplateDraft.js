// Each screen of the template editor reads only the part of the draft that it shows.
import {
  EMPTY_TEMPLATE_FIELDS,
  hasSameContent,
  toTemplateFields,
} from '@rondalog/domain/templateDrafts.js';
import { groupItemsBySection } from '@rondalog/domain/templates.js';

import {
  countDraftItems,
  getDraftItem,
  listDraftItemOrder,
  listDraftItems,
} from '../database/templateDraftItems.js';
import { getDraftBase, getTemplateDraft } from '../database/templateDrafts.js';
import { listDraftSections } from '../database/templateDraftSections.js';
import { getTemplate } from '../database/templates.js';

export async function loadSectionsWithItems(database, templateId) {
  const sections = [];
  for (const section of await listDraftSections(database, templateId)) {
    sections.push({ ...section, items: await listDraftItems(database, section) });
  }
  return sections;
}

/** Returns true if the template's content has changed since its `draft` began. */
export async function isDraftOutdated(database, draft) {
  // Versions cannot be compared: two offline phones can each save the same version number.
  return (
    draft.isTemplateUpdated &&
    !hasSameContent(await getTemplate(database, draft.id), await getDraftBase(database, draft.id))
  );
}

/** Returns true if the template `fields` equal those from which the draft began. */
export async function matchesDraftBase(database, templateId, fields) {
  const base = await getDraftBase(database, templateId);
  return hasSameContent(fields, base ?? EMPTY_TEMPLATE_FIELDS);
}

/** Returns false if the template has no draft, or if every edit of it has been reverted. */
export async function hasDraftChanges(database, templateId) {
  const draft = await getTemplateDraft(database, templateId);
  if (!draft?.isEdited) {
    return false;
  }
  const sections = await loadSectionsWithItems(database, templateId);
  const fields = toTemplateFields({ ...draft, sections });
  // `fields` cannot represent an empty section, or two sections with one name.
  const hasExtraSections = sections.length > groupItemsBySection(fields.items).length;
  return hasExtraSections || !(await matchesDraftBase(database, templateId, fields));
}

/** Returns the draft with `isOutdated` and its `sections`, without their items, or null. */
export async function loadTemplateOutline(database, templateId) {
  const draft = await getTemplateDraft(database, templateId);
  if (!draft) {
    return null;
  }
  return {
    ...draft,
    isOutdated: await isDraftOutdated(database, draft),
    sections: await listDraftSections(database, templateId),
  };
}

/** Returns `{ section, otherSections, templateItemCount }`. `section` is null until it is stored. */
export async function loadSectionSummary(database, { templateId, sectionId }) {
  const sections = await listDraftSections(database, templateId);
  return {
    section: sections.find(({ id }) => id === sectionId) ?? null,
    otherSections: sections.filter(({ id }) => id !== sectionId),
    templateItemCount: await countDraftItems(database, templateId),
  };
}

/** Returns the result of loadSectionSummary, with the section's `items`. */
export async function loadSectionForm(database, target) {
  const summary = await loadSectionSummary(database, target);
  return {
    ...summary,
    items: summary.section ? await listDraftItems(database, summary.section) : [],
  };
}

/** Returns the `item` with its `number`, and its `section`, or null if it is deleted. */
export async function loadItemForm(database, { templateId, itemId }) {
  const item = await getDraftItem(database, templateId, itemId);
  if (!item) {
    return null;
  }
  const { section } = await loadSectionSummary(database, { templateId, sectionId: item.sectionId });
  const siblings = await listDraftItemOrder(database, section.id);
  const number = section.firstItemNumber + siblings.findIndex(({ id }) => id === itemId);
  return { item: { ...item, number }, section };
}
