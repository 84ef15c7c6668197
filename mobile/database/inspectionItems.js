import { upsertRows } from './rows.js';

const ITEM_COLUMNS = 'id, section, "order", text, guidance, required, photoRequired';

function toItem(row) {
  return { ...row, required: row.required === 1, photoRequired: row.photoRequired === 1 };
}

/** Returns the item, or null once the inspection is completed or deleted. */
export async function getInspectionItem(database, inspectionId, itemId) {
  const row = await database.queryOne(
    `SELECT ${ITEM_COLUMNS} FROM inspectionItems WHERE inspectionId = ? AND id = ?`,
    [inspectionId, itemId],
  );
  return row && toItem(row);
}

export async function listInspectionItems(database, inspectionId) {
  const rows = await database.queryAll(
    `SELECT ${ITEM_COLUMNS} FROM inspectionItems WHERE inspectionId = ? ORDER BY "order"`,
    [inspectionId],
  );
  return rows.map(toItem);
}

export async function listSectionItems(database, inspectionId, sectionName) {
  const rows = await database.queryAll(
    `SELECT ${ITEM_COLUMNS} FROM inspectionItems WHERE inspectionId = ? AND section = ?
     ORDER BY "order"`,
    [inspectionId, sectionName],
  );
  return rows.map(toItem);
}

export function upsertInspectionItems(database, inspectionId, items) {
  const rows = items.map((item) => ({ ...item, inspectionId }));
  return upsertRows(database, 'inspectionItems', rows);
}

export function deleteInspectionItems(database, inspectionId) {
  return database.run('DELETE FROM inspectionItems WHERE inspectionId = ?', [inspectionId]);
}
