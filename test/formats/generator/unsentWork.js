// The work that exists only on the phones. `team` is the result of createFixtureTeam.
import { setCurrentSectionIndex } from '../../../mobile/database/inspections.js';
import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { saveItem } from '../../../mobile/operations/editTemplateDraft.js';
import { saveFindingDraftFields } from '../../../mobile/operations/findingDrafts.js';
import { getPhotoPath, importUnusedFile } from '../../../mobile/operations/mediaFiles.js';
import { listCurrentPhotos } from '../../../mobile/operations/loadPhotos.js';
import { removePhoto } from '../../../mobile/operations/photos.js';
import { pickAndAttachPhotos } from '../../../mobile/operations/pickPhotos.js';
import { savePlanTextDraft } from '../../../mobile/operations/planTexts.js';
import {
  duplicateTemplate,
  openTemplateDraft,
  saveTemplateDraft,
} from '../../../mobile/operations/templateDrafts.js';
import { savePastedText } from '../../../mobile/operations/templateImport.js';
import { saveTextDraft } from '../../../mobile/operations/textFields.js';
import { voidInspection } from '../../../mobile/operations/voids.js';
import { linkFinding } from '../../earlierFindings.js';
import { createJpeg } from '../../images.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  answerItems,
  createFindingTarget,
  getAnswerOwner,
  getTextField,
  markPhoto,
  startDraft,
} from '../../scenarios.js';
import { addSchedule } from '../../schedules.js';
import { advanceClock } from '../../server/clock.js';
import { addRepresentativeSignature, completeWithReport } from './signatures.js';

async function completeInspectionOffline(phone, { template, location }) {
  const draft = await startDraft(phone, { template, location });
  await answerItems(phone, draft, ['compliant', 'compliant', 'noncompliant']);
  await addPhotos(phone, getAnswerOwner(draft));
  await markPhoto(phone, getAnswerOwner(draft));
  await addFinding(phone, draft, { itemIndex: 2, description: 'La válvula gotea', photoCount: 1 });
  await completeWithReport(phone, draft);
  return draft.inspectionId;
}

/** Returns the id of a draft that lacks only the inspector's signature. */
async function startCountersignedDraft(phone, { template, location }) {
  const draft = await startDraft(phone, { template, location });
  await answerItems(phone, draft, ['compliant', 'na', 'compliant']);
  await addRepresentativeSignature(phone, draft);
  return draft.inspectionId;
}

/** Changes the answers and photos of `draft`, and leaves two of its fields while they are typed. */
async function continueDraft(phone, draft, stillOpenFindingId) {
  const owner = getAnswerOwner(draft);
  const [photo] = await listCurrentPhotos(phone.database, owner);
  await removePhoto(phone, { owner, photoId: photo.id });
  await answerItems(phone, draft, ['compliant', 'noncompliant', 'noncompliant']);
  await linkFinding(phone, draft, { findingId: stillOpenFindingId, itemId: draft.items[1].id });
  await setCurrentSectionIndex(phone.database, draft.inspectionId, 1);
  await saveTextDraft(phone, { field: getTextField(draft), text: 'Quedó libre el miérc' });
  await saveTextDraft(phone, { field: getTextField(draft, 'remarks'), text: 'Lloviznó 🌧' });
}

async function startFindingDraft(phone, draft) {
  const target = createFindingTarget(phone, draft, 2);
  const fields = { description: 'Marca 9½ bar', severity: 'high', immediateAction: 'Se purgó' };
  await saveFindingDraftFields(phone, { target, fields });
  await addPhotos(phone, target);
}

async function editPlan(phone, findingId) {
  await saveActionPlanFields(phone, { findingId, fields: { rootCause: 'Vibración del portón' } });
  const field = { findingId, fieldName: 'correctiveAction' };
  await savePlanTextDraft(phone, { field, text: 'Atornillar la señ' });
}

/** Leaves a saved copy of `template`, an unsaved copy, an unsaved edit and pasted text. */
async function editTemplates(phone, { id: templateId, items }) {
  const copyId = await duplicateTemplate(phone, { templateId, name: 'Revisión rápida' });
  await saveTemplateDraft(phone, { templateId: copyId });
  await duplicateTemplate(phone, { templateId, name: 'Revisión de grúas' });
  await openTemplateDraft(phone, { templateId });
  const fields = { text: '¿Están despejadas las salidas?' };
  await saveItem(phone, { templateId, itemId: items[0].id, fields });
  await savePastedText(phone, { fields: { pastedText: 'Grúas\n¿Gancho con pestillo?' } });
}

/** Leaves what a killed process does: a file without its record, and a camera that is open. */
async function interruptPhotos(phone, owner) {
  const uri = phone.disk.writeTemporaryFile(await createJpeg(), 'jpg');
  await importUnusedFile(phone, uri, getPhotoPath(phone.userId, phone.createId()));
  await new Promise((resolve, reject) => {
    phone.photoPicker.takePhoto = () => {
      resolve();
      return new Promise(() => {});
    };
    pickAndAttachPhotos(phone, { owner, captureSource: 'camera' }).catch(reject);
  });
}

/** The second parameter is the result of addSyncedWork. Returns the ids that tests name. */
export async function addUnsentWork(team, { syncedDraft, ids }) {
  const { inspector, supervisor, template } = team;
  advanceClock({ minutes: 1 });
  const location = await addSiteWithZone(supervisor, {
    siteName: 'Taller São João',
    zoneName: 'Área de pintura',
  });
  await addSchedule(supervisor, {
    ...location,
    templateId: template.id,
    firstDueDate: '2026-02-20',
  });
  const unsentIds = {
    typedDraft: syncedDraft.inspectionId,
    countersignedDraft: await startCountersignedDraft(supervisor, { template, location }),
    supervisorUnsentInspection: await completeInspectionOffline(supervisor, { template, location }),
    inspectorUnsentInspection: await completeInspectionOffline(inspector, team),
  };
  await voidInspection(supervisor, {
    inspectionId: unsentIds.supervisorUnsentInspection,
    reason: 'Faltó una máquina',
  });
  await continueDraft(supervisor, syncedDraft, ids.reopenedFinding);
  await startFindingDraft(supervisor, syncedDraft);
  await editPlan(supervisor, ids.reopenedFinding);
  await editTemplates(supervisor, template);
  await interruptPhotos(supervisor, getAnswerOwner(syncedDraft));
  return unsentIds;
}
