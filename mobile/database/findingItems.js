import { getInspectionItem } from './inspectionItems.js';
import { getInspection } from './inspections.js';
import { getItemTexts } from './templates.js';

async function getSignedItem(database, inspectionId, itemId) {
  const row = await database.queryOne(
    `SELECT value FROM signedContents, json_each(signedContent, '$.items')
     WHERE inspectionId = ? AND value ->> 'id' = ? LIMIT 1`,
    [inspectionId, itemId],
  );
  return row && JSON.parse(row.value);
}

/** An inspector's phone lacks a colleague's inspection, so any template with the item may be its. */
async function listTemplateIds(database, inspectionId, itemId) {
  const inspection = await getInspection(database, inspectionId);
  if (inspection) {
    return [inspection.templateId];
  }
  const rows = await database.queryAll(
    `SELECT id FROM templates WHERE instr(items, ?)
     UNION SELECT templateId FROM removedItems WHERE id = ?`,
    [itemId, itemId],
  );
  return rows.map((row) => row.id);
}

async function getTemplateItem(database, inspectionId, itemId) {
  const texts = new Set();
  for (const templateId of await listTemplateIds(database, inspectionId, itemId)) {
    const textsById = await getItemTexts(database, {
      templateIds: [templateId],
      itemIds: [itemId],
    });
    textsById.forEach((text) => texts.add(text));
  }
  // A template's copy keeps its item ids, and can give an item another text.
  return texts.size === 1 ? { text: [...texts][0], order: null } : null;
}

/**
 * Returns the checklist item of a finding, or null if it has none or its text is unknown. Without
 * the inspection's own copy, the item has only the template's current `text`, and `order` is null.
 */
export async function getFindingItem(database, { inspectionId, itemId }) {
  if (!itemId) {
    return null;
  }
  return (
    (await getInspectionItem(database, inspectionId, itemId)) ??
    (await getSignedItem(database, inspectionId, itemId)) ??
    (await getTemplateItem(database, inspectionId, itemId))
  );
}
