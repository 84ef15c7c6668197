// Reads what a phone stores. The generator freezes the results in expected.json, so when a function of
// the app changes, adapt its reader to return the same shape. Derived columns are left out.
import { EDITABLE_ENTITY_TYPES, toRecord } from '@rondalog/domain/sync/records.js';

import { getActionPlan } from '../../../mobile/database/actionPlans.js';
import { getAnswersByItemId } from '../../../mobile/database/answers.js';
import { listFindingDrafts } from '../../../mobile/database/findingDrafts.js';
import { getFinding } from '../../../mobile/database/findings.js';
import { getDownloadedHistory, listLocalAuditEvents } from '../../../mobile/database/history.js';
import { listInspectionItems } from '../../../mobile/database/inspectionItems.js';
import { getInspection } from '../../../mobile/database/inspections.js';
import { getLocation } from '../../../mobile/database/locations.js';
import { getPhoto } from '../../../mobile/database/photos.js';
import { getPlanDraftTexts } from '../../../mobile/database/planTextDrafts.js';
import { getRepresentative } from '../../../mobile/database/representatives.js';
import { getSchedule } from '../../../mobile/database/schedules.js';
import { getSignedContentText } from '../../../mobile/database/signedContents.js';
import { getSyncOverview } from '../../../mobile/database/syncOverview.js';
import { getSyncPosition } from '../../../mobile/database/syncPosition.js';
import { getDraftBase, getTemplateDraft } from '../../../mobile/database/templateDrafts.js';
import { getTeam } from '../../../mobile/database/teams.js';
import { getTemplate } from '../../../mobile/database/templates.js';
import { listTextDrafts } from '../../../mobile/database/textDrafts.js';
import { getUser } from '../../../mobile/database/users.js';
import { getVoid } from '../../../mobile/database/voids.js';
import { loadSectionsWithItems } from '../../../mobile/operations/loadTemplateDraft.js';
import { loadPhotoFile } from '../../../mobile/sync/downloads.js';
import { listProblems } from '../../sync/support/phones.js';

const ROW_GETTERS = {
  teams: getTeam,
  users: getUser,
  sites: (database, id) => getLocation(database, 'sites', id),
  zones: (database, id) => getLocation(database, 'zones', id),
  templates: getTemplate,
  schedules: getSchedule,
  inspections: getInspection,
  voids: getVoid,
  findings: getFinding,
  actionPlans: getActionPlan,
  photos: getPhoto,
};

/** Returns `readValue(database, id)` under each id of `tableName`, tombstones included. */
async function readById(database, tableName, readValue) {
  const valuesById = {};
  for (const { id } of await database.queryAll(`SELECT id FROM ${tableName}`)) {
    valuesById[id] = await readValue(database, id);
  }
  return valuesById;
}

function toStoredRecord(entityType, row) {
  return { ...toRecord(entityType, row), syncState: row.syncState };
}

async function readRecords({ database }) {
  const records = {};
  for (const [entityType, getRow] of Object.entries(ROW_GETTERS)) {
    records[entityType] = await readById(database, entityType, async (_database, id) =>
      toStoredRecord(entityType, await getRow(database, id)),
    );
  }
  return records;
}

async function readAuditEvents({ database }) {
  const eventsById = {};
  for (const entityType of EDITABLE_ENTITY_TYPES) {
    const eventsByEntityId = await readById(database, entityType, listLocalAuditEvents);
    for (const event of Object.values(eventsByEntityId).flat()) {
      eventsById[event.id] = { ...toStoredRecord('auditEvents', event), userId: event.userId };
    }
  }
  return eventsById;
}

async function readDraft(database, inspectionId) {
  const { status, currentSectionIndex } = await getInspection(database, inspectionId);
  if (status !== 'draft') {
    return null;
  }
  const answers = Array.from(await getAnswersByItemId(database, inspectionId));
  const textDrafts = await listTextDrafts(database, inspectionId);
  const { signerName, role, signature } = await getRepresentative(database, inspectionId);
  return {
    currentSectionIndex,
    items: await listInspectionItems(database, inspectionId),
    answers: Object.fromEntries(
      answers.map(([itemId, answer]) => [itemId, toStoredRecord('answers', answer)]),
    ),
    textDrafts: Object.fromEntries(
      textDrafts.map(({ itemId, fieldName, text }) => [itemId ?? fieldName, text]),
    ),
    findingDrafts: await listFindingDrafts(database, inspectionId),
    representative: { signerName, role, signature },
  };
}

async function readTemplateDraft(database, templateId) {
  const { name, type, isEdited } = await getTemplateDraft(database, templateId);
  const sections = await loadSectionsWithItems(database, templateId);
  return {
    name,
    type,
    isEdited,
    sections: sections.map((section) => ({ name: section.name, items: section.items })),
    base: await getDraftBase(database, templateId),
  };
}

function readInspectionFileHashes({ database, fileStorage }) {
  return readById(database, 'inspections', async (_database, id) => {
    const { signaturePath, reportPath } = await getInspection(database, id);
    return {
      signature: signaturePath && (await fileStorage.hashFile(signaturePath)),
      report: reportPath && (await fileStorage.hashFile(reportPath)),
    };
  });
}

function readPhotoFileHashes(phone) {
  return readById(phone.database, 'photos', async (database, id) => {
    const { localUri } = await getPhoto(database, id);
    return localUri && phone.fileStorage.hashFile(await loadPhotoFile(phone, id));
  });
}

/** Omits the cursor, which a migration may clear to pull every record again. */
async function readSyncState({ database }) {
  const { checkpointId, publicUrl, role, lastSyncAt } = await getSyncPosition(database);
  const { recordCounts, uploadCounts } = await getSyncOverview(database);
  return { checkpointId, publicUrl, role, lastSyncAt, recordCounts, uploadCounts };
}

/** Each takes a phone's session, and returns the part of expected.json that has its key. */
export const PHONE_READERS = {
  records: readRecords,
  auditEvents: readAuditEvents,
  signedContents: ({ database }) => readById(database, 'inspections', getSignedContentText),
  inspectionFileHashes: readInspectionFileHashes,
  photoFileHashes: readPhotoFileHashes,
  drafts: ({ database }) => readById(database, 'inspections', readDraft),
  planTextDrafts: ({ database }) => readById(database, 'findings', getPlanDraftTexts),
  templateDrafts: ({ database }) => readById(database, 'templateDrafts', readTemplateDraft),
  downloadedHistories: ({ database }) => readById(database, 'findings', getDownloadedHistory),
  syncProblems: listProblems,
  syncState: readSyncState,
};
