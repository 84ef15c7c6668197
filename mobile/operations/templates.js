import { isSupervisor } from '@rondalog/domain/permissions.js';

import { getTemplate } from '../database/templates.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { runEdit, saveRecords } from './edits.js';
import { recordSchedulePauses } from './schedulePauses.js';

export async function assertSupervisor(edit) {
  if (!isSupervisor(await getUser(edit, edit.userId))) {
    throw new AppError('supervisor_required', `User ${edit.userId} is not a supervisor`);
  }
}

export function setTemplateActive(context, { templateId, active }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    const previous = await getTemplate(edit, templateId);
    await saveRecords(edit, 'templates', [
      { previous, next: { ...previous, active }, isBackdated: true },
    ]);
    await recordSchedulePauses(edit, templateId);
  });
}
