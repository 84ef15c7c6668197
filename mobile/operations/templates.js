import { isSupervisor } from '@rondalog/domain/permissions.js';
import { isSameRecord } from '@rondalog/domain/sync/records.js';
import { snapshotItems, templateFieldsSchema } from '@rondalog/domain/templates.js';

import { getTemplate } from '../database/templates.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { createRecord, runEdit, updateRecords } from './edits.js';

async function assertSupervisor(edit) {
  if (!isSupervisor(await getUser(edit, edit.userId))) {
    throw new AppError('supervisor_required', `User ${edit.userId} may not change templates`);
  }
}

/** Creates the template `templateId` from `fields`, or its next version if they differ from it. */
export function saveTemplate(context, { templateId, fields }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    const { name, type, items } = templateFieldsSchema.parse(fields);
    const validFields = { name, type, items: snapshotItems(items) };
    const template = await getTemplate(edit, templateId);
    if (!template) {
      await createRecord(edit, 'templates', {
        id: templateId,
        ...validFields,
        version: 1,
        active: true,
      });
    } else if (!isSameRecord('templates', template, { ...template, ...validFields })) {
      await updateRecords(edit, 'templates', [template], {
        ...validFields,
        version: template.version + 1,
      });
    }
  });
}

export function setTemplateActive(context, { templateId, active }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    await updateRecords(edit, 'templates', [await getTemplate(edit, templateId)], { active });
  });
}
