import { upsertRows } from './rows.js';

const ITEM_COLUMNS = 'id, sectionId, "order", text, guidance, required, photoRequired';

function toItem(row) {
  return { ...row, required: row.required === 1, photoRequired: row.photoRequired === 1 };
}

export async function getDraftItem(database, templateId, itemId) {
  const row = await database.queryOne(
    `SELECT ${ITEM_COLUMNS} FROM templateDraftItems WHERE templateId = ? AND id = ?`,
    [templateId, itemId],
  );
  return row && toItem(row);
}

/** Returns the items of a `section` of listDraftSections, each with its `number` in the template. */
export async function listDraftItems(database, section) {
  const rows = await database.queryAll(
    `SELECT id, text, guidance, required, photoRequired FROM templateDraftItems
     WHERE sectionId = ? ORDER BY "order"`,
    [section.id],
  );
  return rows.map((row, index) => ({ ...toItem(row), number: section.firstItemNumber + index }));
}

/** Returns `{ id, order }` for each item of the section, in order. */
export function listDraftItemOrder(database, sectionId) {
  return database.queryAll(
    'SELECT id, "order" FROM templateDraftItems WHERE sectionId = ? ORDER BY "order"',
    [sectionId],
  );
}

export async function countDraftItems(database, templateId) {
  const { itemCount } = await database.queryOne(
    'SELECT count(*) AS itemCount FROM templateDraftItems WHERE templateId = ?',
    [templateId],
  );
  return itemCount;
}

/** Returns the `order` that puts an item at the end of the section. */
export async function getNextItemOrder(database, sectionId) {
  const { nextOrder } = await database.queryOne(
    'SELECT coalesce(max("order") + 1, 0) AS nextOrder FROM templateDraftItems WHERE sectionId = ?',
    [sectionId],
  );
  return nextOrder;
}

export function upsertDraftItem(database, templateId, item) {
  return upsertRows(database, 'templateDraftItems', [{ ...item, templateId }]);
}

/** Puts each `{ id, order }` of `orderChanges` into the section `sectionId`. */
export function updateDraftItemOrder(database, { templateId, sectionId, orderChanges }) {
  return database.run(
    `UPDATE templateDraftItems SET sectionId = ?, "order" = changes.value ->> 'order'
     FROM json_each(?) AS changes
     WHERE templateDraftItems.rowid = (
       SELECT rowid FROM templateDraftItems WHERE templateId = ? AND id = changes.value ->> 'id'
     )`,
    [sectionId, JSON.stringify(orderChanges), templateId],
  );
}

export function deleteDraftItem(database, templateId, itemId) {
  return database.run('DELETE FROM templateDraftItems WHERE templateId = ? AND id = ?', [
    templateId,
    itemId,
  ]);
}
