// A template draft holds the template editor's unsaved changes. Its `id` is the template's.
// Sync neither reads nor writes these tables.
import { toSearchText } from '@rondalog/domain/text.js';

import { upsertRows } from './rows.js';

/**
 * Returns the draft without its sections, or null. `version` is the saved template's, or null;
 * `isTemplateUpdated` is true if that row was written after the draft began.
 */
export async function getTemplateDraft(database, templateId) {
  const row = await database.queryOne(
    `SELECT drafts.id, drafts.name, drafts.type, drafts.isEdited, templates.version,
       templates.updatedAt != bases.updatedAt AS isTemplateUpdated
     FROM templateDrafts AS drafts
     LEFT JOIN templateDraftBases AS bases ON bases.templateId = drafts.id
     LEFT JOIN templates ON templates.id = drafts.id
     WHERE drafts.id = ?`,
    [templateId],
  );
  return (
    row && { ...row, isEdited: row.isEdited === 1, isTemplateUpdated: row.isTemplateUpdated === 1 }
  );
}

/** Inserts a draft with its `sections` and their items. */
export async function insertTemplateDraft(
  database,
  { id: templateId, name, type, isEdited, sections },
) {
  const draftRow = { id: templateId, name, searchText: toSearchText(name), type, isEdited };
  const sectionRows = sections.map(({ items, ...section }, order) => ({
    ...section,
    templateId,
    order,
  }));
  const itemRows = sections.flatMap((section) =>
    section.items.map((item, order) => ({ ...item, templateId, sectionId: section.id, order })),
  );
  await upsertRows(database, 'templateDrafts', [draftRow]);
  await upsertRows(database, 'templateDraftSections', sectionRows);
  await upsertRows(database, 'templateDraftItems', itemRows);
}

export function updateDraftDetails(database, templateId, { name, type }) {
  return database.run('UPDATE templateDrafts SET name = ?, searchText = ?, type = ? WHERE id = ?', [
    name,
    toSearchText(name),
    type,
    templateId,
  ]);
}

export function markDraftEdited(database, templateId) {
  return database.run('UPDATE templateDrafts SET isEdited = TRUE WHERE id = ? AND NOT isEdited', [
    templateId,
  ]);
}

export function deleteTemplateDraft(database, templateId) {
  return database.run('DELETE FROM templateDrafts WHERE id = ?', [templateId]);
}

/** Returns the `{ name, type, items }` from which the draft began, or null for a new template. */
export async function getDraftBase(database, templateId) {
  const row = await database.queryOne(
    'SELECT name, type, items FROM templateDraftBases WHERE templateId = ?',
    [templateId],
  );
  return row && { ...row, items: JSON.parse(row.items) };
}

export function copyTemplateToDraftBase(database, templateId) {
  return database.run(
    `INSERT INTO templateDraftBases (templateId, name, type, updatedAt, items)
     SELECT id, name, type, updatedAt, items FROM templates WHERE id = ?`,
    [templateId],
  );
}
