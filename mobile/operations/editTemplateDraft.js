// Changes to an open template draft. Text is stored as typed, valid or not. A new section or item
// gets its id from the caller and its row at the first keystroke, so an untouched one leaves none.
import { MAX_ITEMS_PER_TEMPLATE } from '@rondalog/domain/limits.js';
import { getOrderChanges } from '@rondalog/domain/siblingOrder.js';
import { isBlankItem } from '@rondalog/domain/templateDrafts.js';

import {
  countDraftItems,
  deleteDraftItem,
  getDraftItem,
  getNextItemOrder,
  listDraftItemOrder,
  updateDraftItemOrder,
  upsertDraftItem,
} from '../database/templateDraftItems.js';
import { markDraftEdited, updateDraftDetails } from '../database/templateDrafts.js';
import {
  appendDraftSection,
  deleteDraftSection,
  listDraftSections,
  updateDraftSectionName,
  updateDraftSectionOrder,
} from '../database/templateDraftSections.js';
import { AppError } from '../errors.js';

/** Writes nothing if the optional AbortSignal `signal` is aborted while the edit is queued. */
function editDraft({ database }, { templateId, signal }, callback) {
  return database.transact(async (transaction) => {
    if (!signal?.aborted) {
      await callback(transaction);
      await markDraftEdited(transaction, templateId);
    }
  });
}

/** `fields` is `{ name, type }`. */
export function saveTemplateDetails(context, { templateId, fields, signal }) {
  return editDraft(context, { templateId, signal }, (transaction) =>
    updateDraftDetails(transaction, templateId, fields),
  );
}

/** Renames the section to `fields.name`, or appends it. */
export function saveSection(context, { templateId, sectionId, fields, signal }) {
  return editDraft(context, { templateId, signal }, async (transaction) => {
    await appendDraftSection(transaction, templateId, sectionId);
    await updateDraftSectionName(transaction, sectionId, fields.name);
  });
}

export function moveSection(context, { templateId, sectionId, targetIndex }) {
  return editDraft(context, { templateId }, async (transaction) => {
    const sections = await listDraftSections(transaction, templateId);
    await updateDraftSectionOrder(transaction, getOrderChanges(sections, sectionId, targetIndex));
  });
}

export function deleteSection(context, { templateId, sectionId }) {
  return editDraft(context, { templateId }, (transaction) =>
    deleteDraftSection(transaction, sectionId),
  );
}

async function appendItem(transaction, { templateId, sectionId, itemId, fields }) {
  if ((await countDraftItems(transaction, templateId)) >= MAX_ITEMS_PER_TEMPLATE) {
    throw new AppError(
      'template_item_limit',
      `Template ${templateId} is at its item limit; cannot add ${itemId}`,
      { details: { limit: MAX_ITEMS_PER_TEMPLATE } },
    );
  }
  await appendDraftSection(transaction, templateId, sectionId);
  const order = await getNextItemOrder(transaction, sectionId);
  await upsertDraftItem(transaction, templateId, { ...fields, id: itemId, sectionId, order });
}

/**
 * Stores the `fields` (`{ text, guidance, required, photoRequired }`) of the item `itemId`. If it is
 * new, it is appended to the section `sectionId`.
 */
export function saveItem(context, { templateId, sectionId, itemId, fields, signal }) {
  return editDraft(context, { templateId, signal }, async (transaction) => {
    const item = await getDraftItem(transaction, templateId, itemId);
    if (item) {
      await upsertDraftItem(transaction, templateId, { ...item, ...fields });
    } else {
      await appendItem(transaction, { templateId, sectionId, itemId, fields });
    }
  });
}

/** Moves the item to `targetIndex` in the section `sectionId`, which can be its own. */
export function moveItem(context, { templateId, itemId, sectionId, targetIndex }) {
  return editDraft(context, { templateId }, async (transaction) => {
    const siblings = await listDraftItemOrder(transaction, sectionId);
    const orderChanges = getOrderChanges(siblings, itemId, targetIndex);
    await updateDraftItemOrder(transaction, { templateId, sectionId, orderChanges });
  });
}

export function deleteItem(context, { templateId, itemId }) {
  return editDraft(context, { templateId }, (transaction) =>
    deleteDraftItem(transaction, templateId, itemId),
  );
}

/** Like saveItem for an item that is being added, which is dropped again if its text is erased. */
export function saveNewItem(context, input) {
  return isBlankItem(input.fields) ? deleteItem(context, input) : saveItem(context, input);
}
