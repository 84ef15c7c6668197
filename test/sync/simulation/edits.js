// What users do, through the app's own operations. Each edit takes the phone's session and a random
// `choice`. It does nothing if the phone has no record to apply it to.
import { ANSWER_VALUES } from '@rondalog/domain/answers.js';
import { SCHEDULE_INTERVALS } from '@rondalog/domain/schedules/calendar.js';

import { getPhoto } from '../../../mobile/database/photos.js';
import { getTemplate } from '../../../mobile/database/templates.js';
import {
  changeFindingStatus,
  saveActionPlanFields,
} from '../../../mobile/operations/actionPlans.js';
import { setAnswerValue } from '../../../mobile/operations/answers.js';
import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { changeDraftZone, startInspection } from '../../../mobile/operations/drafts.js';
import { deleteFindings, saveFinding } from '../../../mobile/operations/findings.js';
import { generateReport } from '../../../mobile/operations/generateReport.js';
import {
  createLocation,
  deleteLocation,
  renameLocation,
  setLocationArchived,
} from '../../../mobile/operations/locations.js';
import { removeMarkup, saveMarkup } from '../../../mobile/operations/photoMarkup.js';
import { removePhoto } from '../../../mobile/operations/photos.js';
import { deleteSchedule, saveSchedule, startRound } from '../../../mobile/operations/schedules.js';
import {
  linkStillOpenFinding,
  unlinkStillOpenFinding,
} from '../../../mobile/operations/stillOpen.js';
import { commitText } from '../../../mobile/operations/textFields.js';
import { voidInspection } from '../../../mobile/operations/voids.js';
import {
  addPhotos,
  addSiteWithZone,
  FINDING_FIELDS,
  reviseTemplate,
  signDraft,
} from '../../scenarios.js';
import { addSchedule } from '../../schedules.js';

const OWN_DRAFT_ITEMS = `
  SELECT 'answer' AS ownerType, inspectionId, inspectionItems.id AS itemId, siteId
  FROM inspectionItems JOIN inspections ON inspections.id = inspectionId WHERE inspectorId = :userId`;
const UNCLOSED_FINDINGS = `
  SELECT 'finding' AS ownerType, id AS findingId, inspectionId, itemId, status
  FROM findings WHERE deletedAt IS NULL AND status != 'closed'`;
const LINKABLE_FINDINGS = `
  SELECT inspections.id AS inspectionId, itemId, findings.id AS findingId
  FROM inspections JOIN findings USING (zoneId)
  WHERE inspectorId = :userId AND inspections.status = 'draft' AND inspections.deletedAt IS NULL
    AND inspectionId != inspections.id AND findings.deletedAt IS NULL AND findings.status != 'closed'`;
const EDITABLE_PHOTOS = `
  SELECT photos.id AS photoId, originalPhotoId, ownerType, NULL AS findingId, answers.inspectionId, itemId
  FROM photos JOIN answers ON answers.id = ownerId WHERE deletedAt IS NULL
  UNION ALL
  SELECT photos.id, originalPhotoId, photos.ownerType, findingId, owners.inspectionId, itemId
  FROM photos JOIN (${UNCLOSED_FINDINGS}) AS owners ON ownerId = findingId WHERE deletedAt IS NULL`;
const MARKED_COPIES = `SELECT * FROM (${EDITABLE_PHOTOS}) WHERE originalPhotoId IS NOT NULL`;
const LOCATIONS = `
  SELECT 'sites' AS entityType, id FROM sites WHERE deletedAt IS NULL
  UNION ALL SELECT 'zones', id FROM zones WHERE deletedAt IS NULL`;
const ZONE_TEMPLATES = `
  SELECT siteId, zones.id AS zoneId, templates.id AS templateId
  FROM zones JOIN sites ON sites.id = siteId, templates
  WHERE zones.deletedAt IS NULL AND sites.deletedAt IS NULL`;
const VOIDABLE_INSPECTIONS = `
  SELECT id FROM inspections WHERE status = 'completed' AND id NOT IN (SELECT id FROM voids)`;
const SCHEDULES =
  'SELECT id AS scheduleId, inspectorId, firstDueDate FROM schedules WHERE deletedAt IS NULL';

/** Returns an edit that calls `applyEdit(session, row, choice)` on one row of `sql`. */
function editRow(sql, applyEdit) {
  return async (session, choice) => {
    const parameters = sql.includes(':userId') ? [session.userId] : [];
    const rows = await session.database.queryAll(sql, parameters);
    if (rows.length > 0) {
      await applyEdit(session, rows[choice % rows.length], choice);
    }
  };
}

/** Returns an edit that calls `operation(session, { owner, photo })` on one photo of `sql`. */
function editPhoto(sql, operation) {
  return editRow(sql, async (session, { photoId, ...owner }) => {
    await operation(session, { owner, photo: await getPhoto(session.database, photoId) });
    if (owner.ownerType === 'finding') {
      await saveFinding(session, { target: owner, fields: {} });
    }
  });
}

async function advanceFinding(session, { findingId, status }, choice) {
  if (status === 'open') {
    const fields = {
      rootCause: `Cause ${choice}`,
      correctiveAction: 'Repair',
      dueDate: '2999-01-01',
    };
    await saveActionPlanFields(session, { findingId, fields });
    await changeFindingStatus(session, { findingId, transition: 'start' });
  } else if (status === 'in_progress') {
    await changeFindingStatus(session, { findingId, transition: 'markDone' });
  } else if (choice % 5 < 2) {
    await changeFindingStatus(session, { findingId, transition: 'reopen', reason: 'Not fixed' });
  } else {
    await saveActionPlanFields(session, { findingId, fields: { closureNotes: `Notes ${choice}` } });
    await changeFindingStatus(session, { findingId, transition: 'close' });
  }
}

export const EDITS = {
  addSite: (session, choice) => addSiteWithZone(session, { siteName: `Site ${choice}` }),
  renameLocation: editRow(LOCATIONS, (session, location, choice) =>
    renameLocation(session, { ...location, name: `Name ${choice}` }),
  ),
  deleteLocation: editRow(LOCATIONS, deleteLocation),
  editTemplate: editRow('SELECT id FROM templates', async (session, { id }, choice) => {
    const template = await getTemplate(session.database, id);
    await reviseTemplate(session, template, { name: `List ${choice}` });
  }),
  startInspection: editRow(ZONE_TEMPLATES, (session, fields) =>
    startInspection(session, { ...fields, inspectionId: session.createId() }),
  ),
  archiveAndRestoreLocation: editRow(LOCATIONS, async (session, location) => {
    await setLocationArchived(session, { ...location, archived: true });
    await setLocationArchived(session, { ...location, archived: false });
  }),
  addSchedule: editRow(ZONE_TEMPLATES, (session, fields) =>
    addSchedule(session, { ...fields, firstDueDate: '2999-01-01' }),
  ),
  editSchedule: editRow(
    `SELECT * FROM (${SCHEDULES}), (${ZONE_TEMPLATES})`,
    (session, { scheduleId, ...fields }, choice) => {
      const interval = SCHEDULE_INTERVALS[choice % SCHEDULE_INTERVALS.length];
      return saveSchedule(session, { scheduleId, fields: { ...fields, interval } });
    },
  ),
  deleteSchedule: editRow(SCHEDULES, deleteSchedule),
  startRound: editRow(SCHEDULES, startRound),
  voidInspection: editRow(VOIDABLE_INSPECTIONS, (session, { id }, choice) =>
    voidInspection(session, { inspectionId: id, reason: `Reason ${choice}` }),
  ),
  answerItem: editRow(OWN_DRAFT_ITEMS, (session, item, choice) =>
    setAnswerValue(session, {
      ...item,
      value: ANSWER_VALUES[Math.floor(choice / 100) % 4] ?? null,
    }),
  ),
  inspectFindingAgain: editRow(
    `SELECT findings.id AS findingId, itemId, siteId, zoneId, templates.id AS templateId
     FROM findings, templates WHERE deletedAt IS NULL AND status != 'closed'
       AND zoneId IN (SELECT id FROM zones WHERE deletedAt IS NULL)`,
    async (session, fields) => {
      const inspectionId = session.createId();
      await startInspection(session, { ...fields, inspectionId });
      await linkStillOpenFinding(session, { ...fields, inspectionId });
    },
  ),
  linkFinding: editRow(LINKABLE_FINDINGS, linkStillOpenFinding),
  linkFindingAndSign: editRow(LINKABLE_FINDINGS, async (session, link) => {
    await linkStillOpenFinding(session, link);
    await signDraft(session, link);
  }),
  unlinkFinding: editRow(
    'SELECT inspectionId, itemId FROM answers WHERE stillOpenFindingId IS NOT NULL',
    unlinkStillOpenFinding,
  ),
  writeComment: editRow(OWN_DRAFT_ITEMS, (session, item, choice) =>
    commitText(session, { field: { ...item, fieldName: 'comment' }, text: `Comment ${choice}` }),
  ),
  writeRemarks: editRow(OWN_DRAFT_ITEMS, (session, { inspectionId }, choice) =>
    commitText(session, {
      field: { inspectionId, itemId: null, fieldName: 'remarks' },
      text: `Remarks ${choice}`,
    }),
  ),
  changeZone: editRow(OWN_DRAFT_ITEMS, async (session, { inspectionId, siteId }, choice) => {
    const zoneId = await createLocation(session, {
      entityType: 'zones',
      siteId,
      name: `Zone ${choice}`,
    });
    await changeDraftZone(session, { inspectionId, zoneId });
  }),
  addAnswerPhoto: editRow(OWN_DRAFT_ITEMS, (session, owner) => addPhotos(session, owner)),
  removeAnswerPhoto: editRow(
    `SELECT ownerType, answers.inspectionId, itemId, photos.id AS photoId
     FROM photos JOIN answers ON answers.id = ownerId WHERE deletedAt IS NULL`,
    (session, { photoId, ...owner }) => removePhoto(session, { owner, photoId }),
  ),
  deleteDraft: editRow(
    "SELECT id AS inspectionId FROM inspections WHERE status = 'draft' AND deletedAt IS NULL",
    deleteDraft,
  ),
  signDraft: editRow(OWN_DRAFT_ITEMS, async (session, { inspectionId }) => {
    await signDraft(session, { inspectionId });
    await generateReport(session, { inspectionId });
  }),
  addFinding: editRow(OWN_DRAFT_ITEMS, async (session, item, choice) => {
    const target = { ...item, ownerType: 'finding', findingId: session.createId() };
    await addPhotos(session, target, { count: Math.floor(choice / 100) % 2 });
    await saveFinding(session, { target, fields: FINDING_FIELDS });
  }),
  editFinding: editRow(UNCLOSED_FINDINGS, (session, target, choice) =>
    saveFinding(session, { target, fields: { description: `Hazard ${choice}` } }),
  ),
  addFindingPhoto: editRow(UNCLOSED_FINDINGS, async (session, target) => {
    await addPhotos(session, target);
    await saveFinding(session, { target, fields: {} });
  }),
  removeFindingPhoto: editRow(
    `SELECT owners.*, photos.id AS photoId FROM (${UNCLOSED_FINDINGS}) AS owners
     JOIN photos ON ownerId = findingId WHERE deletedAt IS NULL`,
    async (session, { photoId, ...target }) => {
      await removePhoto(session, { owner: target, photoId });
      await saveFinding(session, { target, fields: {} });
    },
  ),
  addClosurePhoto: editRow(UNCLOSED_FINDINGS, (session, target) =>
    addPhotos(session, { ...target, ownerType: 'closure' }),
  ),
  saveMarkup: editPhoto(EDITABLE_PHOTOS, saveMarkup),
  removeMarkup: editPhoto(MARKED_COPIES, removeMarkup),
  deleteFinding: editRow(UNCLOSED_FINDINGS, (session, { findingId }) =>
    deleteFindings(session, { findingIds: [findingId] }),
  ),
  assignFinding: editRow(UNCLOSED_FINDINGS, (session, { findingId }, choice) =>
    saveActionPlanFields(session, { findingId, fields: { responsible: `Person ${choice}` } }),
  ),
  advanceFinding: editRow(UNCLOSED_FINDINGS, advanceFinding),
  advanceFindingToEnd: editRow(UNCLOSED_FINDINGS, async (session, finding, choice) => {
    const statuses = ['open', 'in_progress', 'done'];
    for (const status of statuses.slice(statuses.indexOf(finding.status))) {
      await advanceFinding(session, { ...finding, status }, choice);
    }
  }),
};

export const EDIT_WEIGHTS = {
  ...Object.fromEntries(Object.keys(EDITS).map((name) => [name, 1])),
  startInspection: 3,
  voidInspection: 6,
  answerItem: 5,
  inspectFindingAgain: 2,
  addAnswerPhoto: 3,
  saveMarkup: 5,
  signDraft: 2,
  addFinding: 2,
  editFinding: 2,
  deleteFinding: 2,
  advanceFinding: 3,
  advanceFindingToEnd: 2,
};
