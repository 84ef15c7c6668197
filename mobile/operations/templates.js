import { getTemplate } from '../database/templates.js';
import { runEdit, saveRecords } from './edits.js';
import { assertSupervisor } from './permissions.js';
import { recordSchedulePauses } from './schedulePauses.js';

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
