// Sets up a phone's state through the app's own operations.
import { upsertTeams } from '../mobile/database/teams.js';
import { upsertTemplates } from '../mobile/database/templates.js';
import { upsertUsers } from '../mobile/database/users.js';
import { changeFindingStatus, saveActionPlanFields } from '../mobile/operations/actionPlans.js';
import { setAnswerValue } from '../mobile/operations/answers.js';
import { completeInspection, loadReview } from '../mobile/operations/completeInspection.js';
import { startInspection } from '../mobile/operations/drafts.js';
import {
  deleteItem,
  saveItem,
  saveTemplateDetails,
} from '../mobile/operations/editTemplateDraft.js';
import { saveFinding } from '../mobile/operations/findings.js';
import { createLocation } from '../mobile/operations/locations.js';
import { saveMarkup } from '../mobile/operations/photoMarkup.js';
import { listCurrentPhotos } from '../mobile/operations/loadPhotos.js';
import { pickAndAttachPhotos } from '../mobile/operations/pickPhotos.js';
import { createSessionManager, openUserStorage } from '../mobile/operations/sessions.js';
import { openTemplateDraft, saveTemplateDraft } from '../mobile/operations/templateDrafts.js';
import { buildItems, buildTeam, buildTemplate, buildUser, SIGNATURE_STROKES } from './builders.js';
import { createTestServices } from './fakes/services.js';

/** Returns the operations' `context` for a signed-in `user` of `team`. */
export async function createTestContext({
  services = createTestServices(),
  team = buildTeam(),
  user = buildUser({ teamId: team.id }),
} = {}) {
  const storage = await openUserStorage(services, user.id);
  await upsertTeams(storage.database, [team]);
  await upsertUsers(storage.database, [user]);
  return { ...services, ...storage, userId: user.id };
}

/** Returns the context that the same user has after the app restarts. */
export async function restartSession(context) {
  const tokens = { userId: context.userId, accessToken: 'access', refreshToken: 'refresh' };
  await context.tokenStorage.writeTokens(tokens);
  return createSessionManager(context).restoreSession();
}

export async function addSiteWithZone(context, names = {}) {
  const { siteName = 'Plant North', zoneName = 'Boiler Room' } = names;
  const siteId = await createLocation(context, { entityType: 'sites', name: siteName });
  const zoneId = await createLocation(context, { entityType: 'zones', siteId, name: zoneName });
  return { siteId, zoneId };
}

export async function addTemplate(context, overrides) {
  const template = buildTemplate(overrides);
  await upsertTemplates(context.database, [{ ...template, syncState: 'synced' }]);
  return template;
}

/** Saves the next version of `template`. `itemTexts` maps an item's id to its new text. */
export async function reviseTemplate(context, template, changes) {
  const { name = template.name, itemTexts = {}, deletedItemIds = [] } = changes;
  const templateId = await openTemplateDraft(context, { templateId: template.id });
  await saveTemplateDetails(context, { templateId, fields: { name, type: template.type } });
  for (const [itemId, text] of Object.entries(itemTexts)) {
    await saveItem(context, { templateId, itemId, fields: { text } });
  }
  for (const itemId of deletedItemIds) {
    await deleteItem(context, { templateId, itemId });
  }
  const { status } = await saveTemplateDraft(context, { templateId });
  if (status !== 'saved') {
    throw new Error(`saveTemplateDraft returned status "${status}" for template ${templateId}`);
  }
}

/**
 * Starts a draft of the stored `template`, or of a new one with `items`, at `location`
 * (`{ siteId, zoneId }`; by default a new Plant North and Boiler Room).
 * Returns `{ inspectionId, siteId, zoneId, template, items }`.
 */
export async function startDraft(context, options = {}) {
  const { items = options.template?.items ?? buildItems([2]), location } = options;
  const { siteId, zoneId } = location ?? (await addSiteWithZone(context));
  const template = options.template ?? (await addTemplate(context, { items }));
  const inspectionId = context.createId();
  await startInspection(context, { inspectionId, siteId, zoneId, templateId: template.id });
  return { inspectionId, siteId, zoneId, template, items };
}

/** Answers the first items of `draft` with `values`; by default all of them, as compliant. */
export async function answerItems(context, draft, values = draft.items.map(() => 'compliant')) {
  for (const [index, value] of values.entries()) {
    const itemId = draft.items[index].id;
    await setAnswerValue(context, { inspectionId: draft.inspectionId, itemId, value });
  }
}

export function getAnswerOwner({ inspectionId, items }, itemIndex = 0) {
  return { ownerType: 'answer', inspectionId, itemId: items[itemIndex].id };
}

/** Returns the autosaved field `fieldName` of a draft; a comment is that of its first item. */
export function getTextField({ inspectionId, items }, fieldName = 'comment') {
  return { inspectionId, itemId: fieldName === 'comment' ? items[0].id : null, fieldName };
}

/** Returns a new finding's target, which is also a photo owner. `itemIndex` null means no item. */
export function createFindingTarget(context, { inspectionId, items }, itemIndex = 0) {
  const itemId = itemIndex === null ? null : items[itemIndex].id;
  return { ownerType: 'finding', findingId: context.createId(), inspectionId, itemId };
}

/** Attaches `count` photos to `owner`. `image` is passed to the fake picker's `queueImage`. */
export async function addPhotos(context, owner, options = {}) {
  const { count = 1, captureSource = 'camera', ...image } = options;
  for (let index = 0; index < count; index += 1) {
    await context.photoPicker.queueImage(image);
    await pickAndAttachPhotos(context, { owner, captureSource });
  }
}

/** Marks the first photo of `owner`, and returns the marked copy with its `original`. */
export async function markPhoto(context, owner) {
  const [photo] = await listCurrentPhotos(context.database, owner);
  return saveMarkup(context, { owner, photo });
}

export const FINDING_FIELDS = {
  description: 'Pallets block the east exit',
  severity: 'medium',
  immediateAction: '',
};

/** Saves a finding on `draft` and returns its target. */
export async function addFinding(context, draft, options = {}) {
  const { itemIndex = 0, photoCount = 0, ...fields } = options;
  const target = createFindingTarget(context, draft, itemIndex);
  await addPhotos(context, target, { count: photoCount });
  await saveFinding(context, { target, fields: { ...FINDING_FIELDS, ...fields } });
  return target;
}

export const PLAN_FIELDS = {
  rootCause: 'The marked bay is too small',
  correctiveAction: 'Extend the bay',
  dueDate: '2027-01-07',
  closureNotes: 'Checked on site',
};

/** Applies each of `transitions`, the keys of FINDING_TRANSITIONS, to the finding. */
export async function applyTransitions(context, { findingId }, transitions) {
  for (const transition of transitions) {
    await changeFindingStatus(context, { findingId, transition, reason: 'Still blocked' });
  }
}

/** Fills in the finding's plan with PLAN_FIELDS, and then applies `transitions`. */
export async function advanceFinding(context, target, transitions) {
  await saveActionPlanFields(context, { findingId: target.findingId, fields: PLAN_FIELDS });
  await applyTransitions(context, target, transitions);
}

/** Signs `draft` as it stands. */
export async function signDraft(context, { inspectionId }, overrides) {
  const { content } = await loadReview(context, { inspectionId, language: 'en' });
  await completeInspection(context, {
    reviewedContent: content,
    signerName: 'Ana Ruiz',
    strokes: SIGNATURE_STROKES,
    ...overrides,
  });
}
