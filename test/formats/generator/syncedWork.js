// The work that reaches the server. `team` is the result of createFixtureTeam.
import {
  changeFindingStatus,
  saveActionPlanFields,
} from '../../../mobile/operations/actionPlans.js';
import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { deleteFindings } from '../../../mobile/operations/findings.js';
import { downloadHistory } from '../../../mobile/operations/history.js';
import { renameLocation } from '../../../mobile/operations/locations.js';
import { updateMember } from '../../../mobile/operations/members.js';
import { listCurrentPhotos } from '../../../mobile/operations/loadPhotos.js';
import { removePhoto } from '../../../mobile/operations/photos.js';
import { commitText } from '../../../mobile/operations/textFields.js';
import { voidInspection } from '../../../mobile/operations/voids.js';
import { prefetchFiles } from '../../../mobile/sync/prefetch.js';
import { linkFinding } from '../../earlierFindings.js';
import {
  addFinding,
  addPhotos,
  answerItems,
  applyTransitions,
  getAnswerOwner,
  getTextField,
  markPhoto,
  reviseTemplate,
  startDraft,
} from '../../scenarios.js';
import { advanceClock } from '../../server/clock.js';
import { syncPhones } from '../../sync/support/phones.js';
import { addRepresentativeSignature, completeWithReport } from './signatures.js';

const PLAN_FIELDS = {
  rootCause: 'El área marcada es pequeña',
  correctiveAction: 'Ampliarla a 12 m²',
  responsible: 'Íñigo Çelik',
  dueDate: '2026-02-03',
};

/** Leaves the tombstones of a finding and of an uploaded photo in `draft`. */
async function addDeletedEvidence(phone, draft) {
  const owner = getAnswerOwner(draft, 2);
  await addPhotos(phone, owner);
  const { findingId } = await addFinding(phone, draft, { itemIndex: null });
  await syncPhones(phone);
  advanceClock({ minutes: 1 });
  const [photo] = await listCurrentPhotos(phone.database, owner);
  await removePhoto(phone, { owner, photoId: photo.id });
  await deleteFindings(phone, { findingIds: [findingId] });
}

/** Completes an inspection, and returns the targets of its three findings. */
async function reportFindings(team) {
  const { inspector, supervisor } = team;
  const draft = await startDraft(inspector, team);
  advanceClock({ minutes: 1 });
  const values = ['noncompliant', 'noncompliant', 'compliant', 'noncompliant', 'na'];
  await answerItems(inspector, draft, values);
  await addDeletedEvidence(inspector, draft);
  const closedFinding = await addFinding(inspector, draft, {
    description: 'Palés bloquean la salida 🚪',
    severity: 'critical',
    immediateAction: 'Se acordonó el área',
    photoCount: 1,
  });
  const reopenedFinding = await addFinding(inspector, draft, {
    itemIndex: 1,
    description: 'Señal caída junto al portón',
    severity: 'high',
    immediateAction: 'Se puso un cartel provisional',
    photoCount: 1,
  });
  const openFinding = await addFinding(inspector, draft, {
    itemIndex: 3,
    description: 'Etiqueta dañada por el vapor',
    severity: 'low',
  });
  await completeWithReport(inspector, draft);
  await syncPhones(inspector, supervisor);
  return { closedFinding, reopenedFinding, openFinding };
}

async function followUpFindings({ inspector, supervisor }, { closedFinding, reopenedFinding }) {
  for (const target of [closedFinding, reopenedFinding]) {
    await saveActionPlanFields(inspector, { ...target, fields: PLAN_FIELDS });
    await applyTransitions(inspector, target, ['start', 'markDone']);
  }
  await addPhotos(inspector, { ...closedFinding, ownerType: 'closure' });
  await syncPhones(inspector, supervisor);
  advanceClock({ hours: 1 });
  await changeFindingStatus(supervisor, {
    ...closedFinding,
    transition: 'close',
    typedTexts: { closureNotes: 'Comprobado in situ ✔' },
  });
  await changeFindingStatus(supervisor, {
    ...reopenedFinding,
    transition: 'reopen',
    reason: 'Volvió a caerse',
  });
  await syncPhones(supervisor, inspector);
}

/** Completes an inspection whose signed content has every optional part. */
async function completeDetailedInspection(team, { reopenedFinding }) {
  const { supervisor } = team;
  const draft = await startDraft(supervisor, team);
  advanceClock({ minutes: 1 });
  await answerItems(supervisor, draft, ['noncompliant', 'noncompliant', 'compliant', 'na']);
  await linkFinding(supervisor, draft, reopenedFinding);
  await addFinding(supervisor, draft, {
    description: 'Otra vez hay palés en la salida',
    immediateAction: 'Se avisó al almacén',
    photoCount: 1,
  });
  const texts = {
    comment: 'Quedan 0,4 m <libres> & "útiles"',
    equipmentId: 'Caldera nº 2',
    remarks: "Turno de mañana 🔧\nC:\\planos\\O'Donnell",
  };
  for (const [fieldName, text] of Object.entries(texts)) {
    await commitText(supervisor, { field: getTextField(draft, fieldName), text });
  }
  const owner = getAnswerOwner(draft, 2);
  await addPhotos(supervisor, owner, { captureSource: 'gallery' });
  await markPhoto(supervisor, owner);
  await addRepresentativeSignature(supervisor, draft);
  await completeWithReport(supervisor, draft);
  return draft.inspectionId;
}

async function completeVoidedInspection(team) {
  const { inspector, supervisor } = team;
  const draft = await startDraft(inspector, team);
  await answerItems(inspector, draft, ['compliant', 'compliant', 'compliant']);
  await completeWithReport(inspector, draft);
  await syncPhones(inspector, supervisor);
  advanceClock({ minutes: 1 });
  await voidInspection(supervisor, { ...draft, reason: 'Se firmó en la zona errónea' });
  return draft.inspectionId;
}

/** Syncs two drafts, deletes one, and returns the other. */
async function startSyncedDraft(team) {
  const { supervisor } = team;
  const deletedDraft = await startDraft(supervisor, team);
  const draft = await startDraft(supervisor, team);
  await answerItems(supervisor, draft, ['compliant']);
  await addPhotos(supervisor, getAnswerOwner(draft), { count: 2 });
  await syncPhones(supervisor);
  await deleteDraft(supervisor, deletedDraft);
  return draft;
}

/** The supervisor's name for the zone loses to a later one. */
async function causeConflict({ inspector, supervisor, location }) {
  const zone = { entityType: 'zones', id: location.zoneId };
  await renameLocation(supervisor, { ...zone, name: 'Sala térmica' });
  advanceClock({ minutes: 1 });
  await renameLocation(inspector, { ...zone, name: 'Sala de máquinas nº 1' });
  await syncPhones(inspector, supervisor);
}

/** The inspector edits the template on a phone that has not yet learned of their demotion. */
async function causeRefusal({ inspector, supervisor, template }) {
  await updateMember(supervisor, { userId: inspector.userId, changes: { role: 'inspector' } });
  await reviseTemplate(inspector, template, { name: 'Revisión de Íñigo' });
  await syncPhones(inspector, supervisor);
}

/** Comes last, so that its alert has not expired and its pull has had no prefetch. */
async function assignFinding({ inspector, supervisor }, { findingId }) {
  await saveActionPlanFields(supervisor, { findingId, fields: { responsible: 'Íñigo Çelik' } });
  await syncPhones(supervisor, inspector);
  await saveActionPlanFields(inspector, { findingId, fields: { rootCause: 'Condensación' } });
  await syncPhones(inspector, supervisor);
}

/** Returns the supervisor's `syncedDraft`, and the `ids` that tests name. */
export async function addSyncedWork(team) {
  const { inspector, supervisor, template } = team;
  const findings = await reportFindings(team);
  advanceClock({ days: 1 });
  await followUpFindings(team, findings);
  advanceClock({ days: 1 });
  const ids = {
    firstInspection: findings.closedFinding.inspectionId,
    detailedInspection: await completeDetailedInspection(team, findings),
    voidedInspection: await completeVoidedInspection(team),
    closedFinding: findings.closedFinding.findingId,
    reopenedFinding: findings.reopenedFinding.findingId,
    openFinding: findings.openFinding.findingId,
  };
  const syncedDraft = await startSyncedDraft(team);
  await reviseTemplate(supervisor, template, { deletedItemIds: [template.items[3].id] });
  await syncPhones(supervisor, inspector);
  await causeConflict(team);
  await causeRefusal(team);
  await downloadHistory(supervisor, { entityType: 'findings', entityId: ids.closedFinding });
  await prefetchFiles(supervisor);
  await assignFinding(team, findings.openFinding);
  return { syncedDraft, ids };
}
