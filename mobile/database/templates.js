import { splitSearchTerms, toSearchText } from '@rondalog/domain/text.js';

import { IN_JSON_ARRAY, upsertRows } from './rows.js';

export async function getTemplate(database, templateId) {
  const row = await database.queryOne('SELECT * FROM templates WHERE id = ?', [templateId]);
  return row && { ...row, active: row.active === 1, items: JSON.parse(row.items) };
}

/** Returns the active templates by name, without their items. */
export function listActiveTemplates(database) {
  return database.queryAll(
    'SELECT id, name, type, version, itemCount FROM templates WHERE active ORDER BY searchText',
  );
}

/**
 * Returns a page of the templates whose name matches `searchQuery`, without their items: those
 * that were never saved (`version` is null), then the active ones, then the others.
 */
export async function listTemplates(database, searchQuery, { limit, offset }) {
  const rows = await database.queryAll(
    `SELECT id, name, type, version, active, itemCount, hasDraft FROM (
       SELECT id, name, searchText, type, version, active, itemCount,
         id IN (SELECT id FROM templateDrafts WHERE isEdited) AS hasDraft
       FROM templates
       UNION ALL
       SELECT id, name, searchText, type, NULL, TRUE,
         (SELECT count(*) FROM templateDraftItems WHERE templateId = templateDrafts.id), TRUE
       FROM templateDrafts WHERE isEdited AND id NOT IN (SELECT id FROM templates)
     )
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(searchText, value))
     ORDER BY version IS NULL DESC, active DESC, searchText, id
     LIMIT ? OFFSET ?`,
    [JSON.stringify(splitSearchTerms(searchQuery)), limit, offset],
  );
  return rows.map((row) => ({ ...row, active: row.active === 1, hasDraft: row.hasDraft === 1 }));
}

/**
 * Returns a Map from each of `itemIds` to its text in one of `templateIds`, or to its last text if
 * it was removed. It lacks an item that was removed before this phone received the template.
 */
export async function getItemTexts(database, { templateIds, itemIds }) {
  const rows = await database.queryAll(
    `SELECT id, text FROM (
       SELECT templateId, id, text FROM removedItems
       UNION ALL
       SELECT templates.id, value ->> 'id', value ->> 'text' FROM templates, json_each(items)
     ) WHERE templateId ${IN_JSON_ARRAY} AND id ${IN_JSON_ARRAY}`,
    [JSON.stringify(templateIds), JSON.stringify(itemIds)],
  );
  return new Map(rows.map(({ id, text }) => [id, text]));
}

export function upsertTemplates(database, templates) {
  const rows = templates.map((template) => ({
    ...template,
    searchText: toSearchText(template.name),
    itemCount: template.items.length,
    items: JSON.stringify(template.items),
  }));
  return upsertRows(database, 'templates', rows);
}
