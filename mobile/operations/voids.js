import { voidReasonSchema } from '@rondalog/domain/voids.js';

import { getInspection } from '../database/inspections.js';
import { getVoid } from '../database/voids.js';
import { AppError } from '../errors.js';
import { createRecord, runEdit } from './edits.js';
import { assertSupervisor } from './permissions.js';

/** Voids the completed inspection `inspectionId`, whose own record does not change. */
export function voidInspection(context, { inspectionId, reason }) {
  return runEdit(context, async (edit) => {
    await assertSupervisor(edit);
    if ((await getInspection(edit, inspectionId))?.status !== 'completed') {
      throw new Error(`Inspection ${inspectionId} is not completed`);
    }
    if (await getVoid(edit, inspectionId)) {
      throw new AppError('inspection_voided', `Inspection ${inspectionId} already has a void`);
    }
    await createRecord(edit, 'voids', {
      id: inspectionId,
      voidedBy: edit.userId,
      voidedAt: edit.timestamp,
      reason: voidReasonSchema.parse(reason),
    });
  });
}
