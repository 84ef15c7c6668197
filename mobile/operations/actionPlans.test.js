import { EMPTY_ACTION_PLAN } from '@rondalog/domain/actionPlans.js';
import { MAX_PHOTOS_PER_INSPECTION } from '@rondalog/domain/limits.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import {
  addFinding,
  addPhotos,
  createTestContext,
  PLAN_FIELDS,
  startDraft,
} from '../../test/scenarios.js';
import {
  captureAuditEvents,
  insertPhotoRows,
  listRows,
  setFindingStatus,
} from '../../test/storedState.js';
import { upsertUsers } from '../database/users.js';
import { changeFindingStatus, saveActionPlanFields } from './actionPlans.js';
import { deleteFindings } from './findings.js';
import { loadActionPlan } from './loadActionPlan.js';
import { removePhoto } from './photos.js';
import { commitPlanText, commitPlanTextDrafts, savePlanTextDraft } from './planTexts.js';

let context;
let target;
let field;

beforeEach(async () => {
  context = await createTestContext();
  target = await addFinding(context, await startDraft(context));
  field = { findingId: target.findingId, fieldName: 'rootCause' };
});

const loadFindingWithPlan = () =>
  loadActionPlan(context.database, context.userId, target.findingId);
const saveFields = (fields) => saveActionPlanFields(context, { ...target, fields });
const storeClosedStatus = () => setFindingStatus(context, target, 'closed');

describe('saveActionPlanFields', () => {
  test("creates an unsent plan with the finding's id, and null in the other fields", async () => {
    await saveFields({ rootCause: 'Worn seal' });

    expect(await listRows(context, 'actionPlans')).toMatchObject([
      { ...EMPTY_ACTION_PLAN, id: target.findingId, rootCause: 'Worn seal', syncState: 'local' },
    ]);
  });

  test("stores an emptied field as '', because null would not replace the server's value", async () => {
    await saveFields({ rootCause: 'Worn seal' });

    await saveFields({ rootCause: '' });

    expect(await listRows(context, 'actionPlans')).toMatchObject([{ rootCause: '' }]);
  });

  test('changes and audits only the given fields', async () => {
    await saveFields({ rootCause: 'Worn seal' });

    const [event] = await captureAuditEvents(context, () => saveFields({ dueDate: '2027-02-01' }));

    expect(event.fieldChanges).toEqual({ dueDate: { oldValue: null, newValue: '2027-02-01' } });
  });

  test('clears responsibleUserId for a person outside the team', async () => {
    await saveFields({ responsible: 'Ana Ruiz', responsibleUserId: context.userId });

    await saveFields({ responsible: 'The contractor' });

    expect(await listRows(context, 'actionPlans')).toMatchObject([{ responsibleUserId: null }]);
  });

  test.each([
    ['dueDate', '2027-02-30'],
    ['rootCause', 'x'.repeat(2001)],
  ])('refuses an invalid %s', async (fieldName, value) => {
    await expect(saveFields({ [fieldName]: value })).rejects.toMatchObject({
      issues: [{ path: [fieldName] }],
    });
  });

  test.each([
    ['closed', storeClosedStatus],
    ['deleted', () => deleteFindings(context, { findingIds: [target.findingId] })],
  ])('refuses a %s finding', async (_, lockFinding) => {
    await lockFinding();

    await expect(saveFields({ rootCause: 'Late' })).rejects.toMatchObject({
      code: 'finding_locked',
    });
  });
});

describe('typed text', () => {
  test('that is erased again leaves an unfilled field null', async () => {
    await saveFields({ dueDate: '2027-01-20' });

    await commitPlanText(context, { field, text: ' ' });

    expect((await loadFindingWithPlan()).plan.rootCause).toBeNull();
  });

  test('stays a draft if the transition that would save it is blocked', async () => {
    await savePlanTextDraft(context, { field, text: 'No bay' });

    const result = changeFindingStatus(context, { ...target, transition: 'start' });

    await expect(result).rejects.toMatchObject({ code: 'transition_blocked' });
    expect((await loadFindingWithPlan()).texts.rootCause).toBe('No bay');
  });

  test('is saved by a transition in place of an older draft', async () => {
    await saveFields(PLAN_FIELDS);
    await savePlanTextDraft(context, { field, text: 'No' });

    await changeFindingStatus(context, {
      ...target,
      transition: 'start',
      typedTexts: { rootCause: 'No bay' },
    });

    expect(await loadFindingWithPlan()).toMatchObject({
      plan: { rootCause: 'No bay' },
      texts: { rootCause: 'No bay' },
    });
  });

  test('becomes a conflict at the next start if its finding was closed', async () => {
    await savePlanTextDraft(context, { field, text: 'No bay' });
    await storeClosedStatus();

    await commitPlanTextDrafts(context);

    expect(await listRows(context, 'syncProblems')).toMatchObject([
      { errorCode: 'finding_closed', lostValues: expect.stringContaining('No bay') },
    ]);
    expect(await listRows(context, 'actionPlans')).toEqual([]);
  });
});

describe('a typed responsible name', () => {
  const member = buildUser({ displayName: 'Luis Paz' });
  const sameNameMember = buildUser({ displayName: 'Luis Paz' });
  const accentedMember = buildUser({ displayName: 'Luís Paz' });

  test.each([
    ['is the one active member with that name', [member], member.id],
    ['is the member whose name differs only in accents', [accentedMember], accentedMember.id],
    [
      'is the member with the same accents, if two differ in them',
      [accentedMember, member],
      member.id,
    ],
    ['is no member if two have that name', [member, sameNameMember], null],
    ['is not a deactivated member', [{ ...member, active: false }], null],
  ])('%s', async (_name, users, expectedId) => {
    await upsertUsers(context.database, users);

    await saveFields({ responsible: 'luis paz' });

    expect((await loadFindingWithPlan()).plan.responsibleUserId).toBe(expectedId);
  });

  test('keeps its member if it is unchanged', async () => {
    await upsertUsers(context.database, [member, sameNameMember]);
    await saveFields({ responsible: 'Luis Paz', responsibleUserId: member.id });

    await saveFields({ responsible: 'Luis Paz ' });

    expect((await loadFindingWithPlan()).plan.responsibleUserId).toBe(member.id);
  });
});

describe('a closure photo', () => {
  const getOwner = () => ({ ...target, ownerType: 'closure' });

  function addPhotoDuring(changeFinding) {
    const { takePhoto } = context.photoPicker;
    context.photoPicker.takePhoto = () => changeFinding().then(takePhoto);
    return addPhotos(context, getOwner());
  }

  test('is kept if the finding is closed while the camera is open', async () => {
    await addPhotoDuring(storeClosedStatus);

    expect((await loadFindingWithPlan()).closurePhotos).toHaveLength(1);
  });

  test('starts an unsaved finding if the finding is deleted while the camera is open', async () => {
    await addPhotoDuring(() => deleteFindings(context, { findingIds: [target.findingId] }));

    const [findingDraft] = await listRows(context, 'findingDrafts');
    expect(JSON.parse(findingDraft.addedPhotos)).toHaveLength(1);
  });

  test('cannot be removed from a closed finding', async () => {
    await addPhotos(context, getOwner());
    await storeClosedStatus();
    const [photo] = (await loadFindingWithPlan()).closurePhotos;

    const removal = removePhoto(context, { owner: getOwner(), photoId: photo.id });

    await expect(removal).rejects.toMatchObject({ code: 'finding_locked' });
  });

  test('is refused as the eleventh', async () => {
    await expect(addPhotos(context, getOwner(), { count: 11 })).rejects.toMatchObject({
      code: 'owner_photo_limit',
    });
  });

  test('can be added although the inspection is at its photo limit', async () => {
    await insertPhotoRows(context, target, MAX_PHOTOS_PER_INSPECTION);

    await addPhotos(context, getOwner());

    expect((await loadFindingWithPlan()).closurePhotos).toHaveLength(1);
  });
});
