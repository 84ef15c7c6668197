import { createScheduleFieldsSchema, hasSameSubject } from '@rondalog/domain/schedules/fields.js';

import { getSchedule } from '../database/schedules.js';
import { AppError } from '../errors.js';
import { createDraft } from './drafts.js';
import { createRecord, deleteRecords, runEdit, updateRecords } from './edits.js';
import { loadSchedules } from './loadSchedules.js';
import { recordSchedulePauses } from './schedulePauses.js';
import { assertSupervisor } from './templates.js';

function loadScheduleById(edit, scheduleId) {
  const { userId, timestamp } = edit;
  return loadSchedules(edit, { userId, timestamp, relatedId: scheduleId });
}

/** Creates or changes the schedule `scheduleId`. See createScheduleFieldsSchema for `fields`. */
export function saveSchedule(context, { scheduleId, fields: inputFields }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    await recordSchedulePauses(edit, scheduleId);
    const schedule = await getSchedule(edit, scheduleId);
    if (schedule?.deletedAt) {
      throw new AppError('schedule_deleted', `Schedule ${scheduleId} is deleted`);
    }
    const { today } = await loadScheduleById(edit, scheduleId);
    const fields = createScheduleFieldsSchema(schedule, today).parse(inputFields);
    if (schedule) {
      const lastCompletedAt = hasSameSubject(schedule, fields) ? schedule.lastCompletedAt : null;
      await updateRecords(edit, 'schedules', [schedule], { ...fields, lastCompletedAt });
    } else {
      await createRecord(edit, 'schedules', { id: scheduleId, ...fields, pauses: [] });
    }
  });
}

export function deleteSchedule(context, { scheduleId }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    await deleteRecords(edit, 'schedules', [await getSchedule(edit, scheduleId)]);
  });
}

/** Returns the id of the user's draft for the schedule, which it creates if there is none. */
export function startRound(context, { scheduleId }) {
  return runEdit(context, async (edit) => {
    const [schedule] = (await loadScheduleById(edit, scheduleId)).schedules;
    if (!schedule || schedule.state === 'paused') {
      const code = schedule ? 'schedule_paused' : 'schedule_deleted';
      throw new AppError(code, `Schedule ${scheduleId} is paused or deleted`);
    }
    if (schedule.draftId) {
      return schedule.draftId;
    }
    const { siteId, zoneId, templateId } = schedule;
    const inspectionId = edit.createId();
    await createDraft(edit, { inspectionId, siteId, zoneId, templateId });
    return inspectionId;
  });
}
