// One example of every edit, for the rules that hold for all of them.
import { markUnansweredNotApplicable } from '../mobile/operations/answers.js';
import { deleteDraft } from '../mobile/operations/deleteDraft.js';
import { changeDraftZone, startInspection } from '../mobile/operations/drafts.js';
import { deleteFindings, saveFinding } from '../mobile/operations/findings.js';
import {
  createLocation,
  deleteLocation,
  renameLocation,
  setLocationArchived,
} from '../mobile/operations/locations.js';
import { attachPhoto, removePhoto } from '../mobile/operations/photos.js';
import { commitText } from '../mobile/operations/textFields.js';
import { buildItems } from './builders.js';
import { createJpeg } from './images.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  answerItems,
  createFindingTarget,
  FINDING_FIELDS,
  getAnswerOwner,
  getTextField,
  signDraft,
  startDraft,
} from './scenarios.js';
import { listRows } from './storedState.js';

/** Stores and returns the records on which every one of EDITS can run. */
export async function createEditFixture(context) {
  const draft = await startDraft(context, { items: buildItems([3], { required: false }) });
  const owner = getAnswerOwner(draft);
  await answerItems(context, draft, ['compliant']);
  await addPhotos(context, owner);
  const unsavedTarget = createFindingTarget(
    context,
    await startDraft(context, { location: draft }),
  );
  await addPhotos(context, unsavedTarget);
  const imageUri = context.disk.writeTemporaryFile(await createJpeg(), 'jpg');
  return {
    draft,
    owner,
    photoId: (await listRows(context, 'photos'))[0].id,
    image: { uri: imageUri, takenAt: null, captureSource: 'gallery' },
    unsavedTarget,
    target: await addFinding(context, draft, { photoCount: 1 }),
    zoneId: await createLocation(context, {
      entityType: 'zones',
      siteId: draft.siteId,
      name: 'Dock',
    }),
    site: {
      entityType: 'sites',
      id: (await addSiteWithZone(context, { siteName: 'Depot' })).siteId,
    },
  };
}

/** `applyEdit(context, fixture)` must write the `expectedEvents`, each as "action entityType". */
export const EDITS = [
  {
    name: 'adding a site',
    applyEdit: (context) => createLocation(context, { entityType: 'sites', name: 'Quarry' }),
    expectedEvents: ['create sites'],
  },
  {
    name: 'renaming a site',
    applyEdit: (context, { site }) => renameLocation(context, { ...site, name: 'Quarry' }),
    expectedEvents: ['update sites'],
  },
  {
    name: 'archiving a site',
    applyEdit: (context, { site }) => setLocationArchived(context, { ...site, archived: true }),
    expectedEvents: ['update sites'],
  },
  {
    name: 'deleting a site',
    applyEdit: (context, { site }) => deleteLocation(context, site),
    expectedEvents: ['delete zones', 'delete sites'],
  },
  {
    name: 'starting an inspection',
    applyEdit: (context, { draft }) =>
      startInspection(context, {
        ...draft,
        inspectionId: context.createId(),
        templateId: draft.template.id,
      }),
    expectedEvents: ['create inspections'],
  },
  {
    name: 'changing the zone',
    applyEdit: (context, { draft, zoneId }) => changeDraftZone(context, { ...draft, zoneId }),
    expectedEvents: ['update inspections', 'update findings'],
  },
  {
    name: 'writing remarks',
    applyEdit: (context, { draft }) =>
      commitText(context, { field: getTextField(draft, 'remarks'), text: 'Night shift' }),
    expectedEvents: ['update inspections'],
  },
  {
    name: 'changing an answer',
    applyEdit: (context, { draft }) => answerItems(context, draft, ['na']),
    expectedEvents: ['update answers'],
  },
  {
    name: 'clearing an answer',
    applyEdit: (context, { draft }) => answerItems(context, draft, [null]),
    expectedEvents: ['update answers'],
  },
  {
    name: 'writing a comment',
    applyEdit: (context, { draft }) =>
      commitText(context, { field: getTextField(draft), text: 'Oil leak' }),
    expectedEvents: ['update answers'],
  },
  {
    name: 'marking the rest N/A',
    applyEdit: (context, { draft }) =>
      markUnansweredNotApplicable(context, { ...draft, sectionName: 'Section A' }),
    expectedEvents: ['create answers', 'create answers'],
  },
  {
    name: 'attaching a photo',
    applyEdit: (context, { owner, image }) => attachPhoto(context, { owner, image }),
    expectedEvents: ['create photos'],
  },
  {
    name: 'removing a photo',
    applyEdit: (context, { owner, photoId }) => removePhoto(context, { owner, photoId }),
    expectedEvents: ['delete photos'],
  },
  {
    name: 'saving a new finding',
    applyEdit: (context, { unsavedTarget }) =>
      saveFinding(context, { target: unsavedTarget, fields: FINDING_FIELDS }),
    expectedEvents: ['create findings', 'create photos'],
  },
  {
    name: 'editing a finding',
    applyEdit: (context, { target }) =>
      saveFinding(context, { target, fields: { ...FINDING_FIELDS, severity: 'low' } }),
    expectedEvents: ['update findings'],
  },
  {
    name: 'deleting a finding',
    applyEdit: (context, { target }) => deleteFindings(context, { findingIds: [target.findingId] }),
    expectedEvents: ['delete findings'],
  },
  {
    name: 'deleting a draft',
    applyEdit: (context, { draft }) => deleteDraft(context, draft),
    expectedEvents: ['delete photos', 'delete inspections'],
  },
  {
    name: 'completing an inspection',
    applyEdit: (context, { draft }) => signDraft(context, draft),
    expectedEvents: ['complete inspections'],
  },
];
