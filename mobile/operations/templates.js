import { isSupervisor } from '@rondalog/domain/permissions.js';
import { hasSameContent } from '@rondalog/domain/templateDrafts.js';
import { snapshotItems, templateFieldsSchema } from '@rondalog/domain/templates.js';

import { getTemplate } from '../database/templates.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { createRecord, runEdit, saveRecords, updateRecords } from './edits.js';

export async function assertSupervisor(edit) {
  if (!isSupervisor(await getUser(edit, edit.userId))) {
    throw new AppError('supervisor_required', `User ${edit.userId} may not change templates`);
  }
}

/**
 * Creates the template `templateId`, or its next version if the content differs. The last parameter
 * is an output of templateFieldsSchema.
 */
export async function writeTemplateVersion(edit, templateId, { name, type, items }) {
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

/** Creates the template `templateId` from `fields`, or its next version if they differ from it. */
export function saveTemplate(context, { templateId, fields }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    await writeTemplateVersion(edit, templateId, templateFieldsSchema.parse(fields));
  });
}

export function setTemplateActive(context, { templateId, active }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    const previous = await getTemplate(edit, templateId);
    await saveRecords(edit, 'templates', [
      { previous, next: { ...previous, active }, isBackdated: true },
    ]);
  });
}
