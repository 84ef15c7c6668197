import { canEditFinding, canEditInspection } from '@rondalog/domain/permissions.js';
import { snapshotItems } from '@rondalog/domain/templates.js';

import { deleteAnswers, getAnswersByItemId } from '../database/answers.js';
import { listInspectionFindings } from '../database/findings.js';
import { deleteInspectionItems, upsertInspectionItems } from '../database/inspectionItems.js';
import { getInspection } from '../database/inspections.js';
import { listSiteZones } from '../database/locations.js';
import { deleteRepresentative } from '../database/representatives.js';
import { setSetting } from '../database/settings.js';
import { deleteAnswerRefusals } from '../database/syncProblems.js';
import { getTemplate } from '../database/templates.js';
import { deleteTextDrafts } from '../database/textDrafts.js';
import { AppError } from '../errors.js';
import { createRecord, runEdit, updateRecords } from './edits.js';

export const LAST_SITE_SETTING = 'lastSiteId';

/** Returns the inspection; throws unless it is a draft of the editing user. */
export async function getEditableDraft(edit, inspectionId) {
  const inspection = await getInspection(edit, inspectionId);
  if (!inspection || !canEditInspection({ id: edit.userId }, inspection)) {
    throw new AppError(
      'inspection_locked',
      `Inspection ${inspectionId} is not a draft of user ${edit.userId}`,
    );
  }
  return inspection;
}

/** Returns the inspection, which another phone may have finished; throws unless it is the user's. */
export async function getOwnInspection(edit, inspectionId) {
  const inspection = await getInspection(edit, inspectionId);
  if (inspection?.inspectorId !== edit.userId) {
    throw new AppError(
      'inspection_locked',
      `Inspection ${inspectionId} is not one of user ${edit.userId}`,
    );
  }
  return inspection;
}

async function assertSiteHasZone(database, siteId, zoneId) {
  const zones = await listSiteZones(database, siteId);
  if (!zones.some((zone) => zone.id === zoneId)) {
    throw new Error(`zoneId ${zoneId} is not a zone of site ${siteId}`);
  }
}

export async function createDraft(edit, { inspectionId, siteId, zoneId, templateId }) {
  await assertSiteHasZone(edit, siteId, zoneId);
  const template = await getTemplate(edit, templateId);
  await createRecord(edit, 'inspections', {
    id: inspectionId,
    type: template.type,
    siteId,
    zoneId,
    templateId,
    templateName: template.name,
    templateVersion: template.version,
    inspectorId: edit.userId,
    status: 'draft',
    startedAt: edit.timestamp,
    equipmentId: '',
    remarks: '',
    itemCount: template.items.length,
  });
  await upsertInspectionItems(edit, inspectionId, snapshotItems(template.items));
  await setSetting(edit, LAST_SITE_SETTING, siteId);
}

/** Runs createDraft. The caller supplies `fields.inspectionId`, so a repeated call creates nothing. */
export function startInspection(context, fields) {
  return runEdit(context, async (edit) => {
    if (!(await getInspection(edit, fields.inspectionId))) {
      await createDraft(edit, fields);
    }
  });
}

/**
 * Moves a draft and its unclosed findings to another zone of the same site, and removes its answers'
 * links to the findings of the previous zone.
 */
export function changeDraftZone(context, { inspectionId, zoneId }) {
  return runEdit(context, async (edit) => {
    const inspection = await getEditableDraft(edit, inspectionId);
    await assertSiteHasZone(edit, inspection.siteId, zoneId);
    const findings = await listInspectionFindings(edit, inspectionId);
    await updateRecords(edit, 'inspections', [inspection], { zoneId });
    await updateRecords(edit, 'findings', findings.filter(canEditFinding), { zoneId });
    if (zoneId !== inspection.zoneId) {
      const answers = Array.from((await getAnswersByItemId(edit, inspectionId)).values());
      await updateRecords(edit, 'answers', answers, { stillOpenFindingId: null });
    }
  });
}

/** Deletes the rows that exist only while an inspection is a draft. */
export async function deleteDraftRows(database, inspectionId) {
  await deleteAnswers(database, inspectionId);
  await deleteAnswerRefusals(database, inspectionId);
  await deleteInspectionItems(database, inspectionId);
  await deleteTextDrafts(database, inspectionId);
  await deleteRepresentative(database, inspectionId);
}
