// The template editor writes each change to a template draft, and only Save changes the template.
import { hasSectionProblem } from '@rondalog/domain/templateDraftProblems.js';
import {
  EMPTY_TEMPLATE_FIELDS,
  hasSameContent,
  toDraftSections,
  toTemplateFields,
} from '@rondalog/domain/templateDrafts.js';
import { snapshotItems, templateFieldsSchema } from '@rondalog/domain/templates.js';

import {
  copyTemplateToDraftBase,
  deleteTemplateDraft,
  getTemplateDraft,
  insertTemplateDraft,
} from '../database/templateDrafts.js';
import { getTemplate } from '../database/templates.js';
import { createRecord, runEdit, updateRecords } from './edits.js';
import {
  hasDraftChanges,
  isDraftOutdated,
  loadSectionsWithItems,
  matchesDraftBase,
} from './loadTemplateDraft.js';
import { assertSupervisor } from './permissions.js';

/**
 * Inserts the draft of a new template and returns its id. The ordered `items` are
 * `{ section, text, guidance, required, photoRequired }`, valid or not. Each gets a new id.
 */
export async function insertNewTemplateDraft(edit, { name, type, items }) {
  await assertSupervisor(edit);
  const id = edit.createId();
  const newItems = items.map((item) => ({ ...item, id: edit.createId() }));
  const sections = toDraftSections(newItems, edit.createId);
  const isEdited = name !== '' || items.length > 0;
  await insertTemplateDraft(edit, { id, name, type, isEdited, sections });
  return id;
}

/** Creates the draft of a new template with the optional `fields`, and returns its id. */
export function createTemplateDraft(context, fields) {
  return runEdit(context, (edit) =>
    insertNewTemplateDraft(edit, { ...EMPTY_TEMPLATE_FIELDS, ...fields }),
  );
}

/** Creates a draft named `name` from the saved version of `templateId`, and returns its id. */
export async function duplicateTemplate(context, { templateId, name }) {
  const { type, items } = await getTemplate(context.database, templateId);
  return createTemplateDraft(context, { name, type, items: snapshotItems(items) });
}

/**
 * Copies the template into a draft, unless it has an edited one, and returns `templateId`. Copying
 * at the first edit instead would make that keystroke write every item.
 */
export function openTemplateDraft(context, { templateId }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    const draft = await getTemplateDraft(edit, templateId);
    if (!draft?.isEdited) {
      const { name, type, items } = await getTemplate(edit, templateId);
      const sections = toDraftSections(snapshotItems(items), edit.createId);
      await deleteTemplateDraft(edit, templateId);
      await insertTemplateDraft(edit, { id: templateId, name, type, isEdited: false, sections });
      await copyTemplateToDraftBase(edit, templateId);
    }
    return templateId;
  });
}

/** Deletes the draft if it holds no change. */
export function closeTemplateDraft(context, { templateId }) {
  return runEdit(context, async (edit) => {
    if (!(await hasDraftChanges(edit, templateId))) {
      await deleteTemplateDraft(edit, templateId);
    }
  });
}

export function discardTemplateDraft(context, { templateId }) {
  return runEdit(context, (edit) => deleteTemplateDraft(edit, templateId));
}

/**
 * Creates the template `templateId`, or its next version if the content differs. The last parameter
 * is an output of templateFieldsSchema.
 */
async function writeTemplateVersion(edit, templateId, { name, type, items }) {
  const fields = { name, type, items: snapshotItems(items) };
  const template = await getTemplate(edit, templateId);
  if (!template) {
    await createRecord(edit, 'templates', { id: templateId, ...fields, version: 1, active: true });
  } else if (!hasSameContent(template, fields)) {
    await updateRecords(edit, 'templates', [template], {
      ...fields,
      version: template.version + 1,
    });
  }
}

/**
 * Makes the draft the template's next version, if it holds a change, and deletes it. Returns a
 * `status` of 'saved'; or, with nothing written, 'invalid' or 'conflict'. A conflict comes with the
 * newer `template`, whose `updatedAt` must be passed as `replacedUpdatedAt` to overwrite it.
 */
export function saveTemplateDraft(context, { templateId, replacedUpdatedAt }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    const draft = await getTemplateDraft(edit, templateId);
    const sections = await loadSectionsWithItems(edit, templateId);
    const { data: fields } = templateFieldsSchema.safeParse(
      toTemplateFields({ ...draft, sections }),
    );
    if (!fields || hasSectionProblem(sections)) {
      return { status: 'invalid' };
    }
    if (!(await matchesDraftBase(edit, templateId, fields))) {
      if (await isDraftOutdated(edit, draft)) {
        const template = await getTemplate(edit, templateId);
        if (template.updatedAt !== replacedUpdatedAt) {
          return { status: 'conflict', template };
        }
      }
      await writeTemplateVersion(edit, templateId, fields);
    }
    await deleteTemplateDraft(edit, templateId);
    return { status: 'saved' };
  });
}
