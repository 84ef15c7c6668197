import {
  createScheduleFieldsSchema,
  hasSameSubject,
  isRestart,
} from '@rondalog/domain/schedules/fields.js';

import { getSchedule } from '../database/schedules.js';
import { AppError } from '../errors.js';
import { createDraft } from './drafts.js';
import { createRecord, deleteRecords, runEdit, updateRecords } from './edits.js';
import { loadSchedules } from './loadSchedules.js';
import { assertSupervisor } from './permissions.js';
import { recordSchedulePauses } from './schedulePauses.js';

function loadScheduleById(edit, scheduleId) {
  const { userId, timestamp } = edit;
  return loadSchedules(edit, { userId, timestamp, relatedId: scheduleId });
}

/** A deleted copy with the old values keeps the rounds before `today` as they were. */
async function updateSchedule(edit, schedule, { fields, today }) {
  const isChanged = isRestart(schedule, fields) || schedule.inspectorId !== fields.inspectorId;
  if (isChanged && schedule.firstDueDate < today) {
    const deletedAt = new Date(edit.timestamp).toISOString();
    await createRecord(edit, 'schedules', { ...schedule, id: edit.createId(), deletedAt });
  }
  const lastCompletedAt = hasSameSubject(schedule, fields) ? schedule.lastCompletedAt : null;
  await updateRecords(edit, 'schedules', [schedule], { ...fields, lastCompletedAt });
}

/** Creates or changes the schedule `scheduleId`. See createScheduleFieldsSchema for `fields`. */
export function saveSchedule(context, { scheduleId, fields: inputFields }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    const schedule = await getSchedule(edit, scheduleId);
    if (schedule?.deletedAt) {
      throw new AppError('schedule_deleted', `Schedule ${scheduleId} is deleted`);
    }
    const { today } = await loadScheduleById(edit, scheduleId);
    const fields = createScheduleFieldsSchema(schedule, today).parse(inputFields);
    if (schedule) {
      await updateSchedule(edit, schedule, { fields, today });
    } else {
      await createRecord(edit, 'schedules', { id: scheduleId, ...fields, pauses: [] });
    }
    await recordSchedulePauses(edit, scheduleId);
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
