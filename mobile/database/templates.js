import { toSearchText } from '@rondalog/domain/text.js';

import { upsertRows } from './rows.js';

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

export function upsertTemplates(database, templates) {
  const rows = templates.map((template) => ({
    ...template,
    searchText: toSearchText(template.name),
    itemCount: template.items.length,
    items: JSON.stringify(template.items),
  }));
  return upsertRows(database, 'templates', rows);
}
