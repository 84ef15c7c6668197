const PREVIEW_ITEM_COUNT = 3;

/**
 * Returns a draft's sections in order, each with its 1-based `number`, its `itemCount`, the
 * `firstItemNumber` and the `previewTexts` of its first items.
 */
export async function listDraftSections(database, templateId) {
  const rows = await database.queryAll(
    `SELECT *, row_number() OVER byOrder AS number,
       sum(itemCount) OVER byOrder - itemCount + 1 AS firstItemNumber
     FROM (
       SELECT id, name, "order",
         (SELECT count(*) FROM templateDraftItems WHERE sectionId = sections.id) AS itemCount,
         (SELECT json_group_array(text) FROM (
            SELECT text FROM templateDraftItems WHERE sectionId = sections.id
            ORDER BY "order" LIMIT ${PREVIEW_ITEM_COUNT}
         )) AS previewTexts
       FROM templateDraftSections AS sections WHERE templateId = ?
     )
     WINDOW byOrder AS (ORDER BY "order")
     ORDER BY "order"`,
    [templateId],
  );
  return rows.map((row) => ({ ...row, previewTexts: JSON.parse(row.previewTexts) }));
}

/** Appends the section `sectionId` with an empty name, unless it exists. */
export function appendDraftSection(database, templateId, sectionId) {
  return database.run(
    `INSERT INTO templateDraftSections (id, templateId, "order", name)
     SELECT ?, ?, coalesce(max("order") + 1, 0), '' FROM templateDraftSections WHERE templateId = ?
     ON CONFLICT DO NOTHING`,
    [sectionId, templateId, templateId],
  );
}

export function updateDraftSectionName(database, sectionId, name) {
  return database.run('UPDATE templateDraftSections SET name = ? WHERE id = ?', [name, sectionId]);
}

/** Each of `orderChanges` is `{ id, order }`. */
export function updateDraftSectionOrder(database, orderChanges) {
  return database.run(
    `UPDATE templateDraftSections SET "order" = changes.value ->> 'order'
     FROM json_each(?) AS changes WHERE templateDraftSections.id = changes.value ->> 'id'`,
    [JSON.stringify(orderChanges)],
  );
}

/** Deletes the section with its items. */
export function deleteDraftSection(database, sectionId) {
  return database.run('DELETE FROM templateDraftSections WHERE id = ?', [sectionId]);
}
