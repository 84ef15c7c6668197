// Edits that are in progress on one phone when a pull changes or locks their record.
import { beforeEach, describe, expect, test } from 'vitest';

import { failWithNetworkError } from '../../test/fakes/httpAdapter.js';
import {
  addFinding,
  addPhotos,
  FINDING_FIELDS,
  getAnswerOwner,
  getTextField,
  signDraft,
} from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { listProblems, startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { loadReview } from '../operations/completeInspection.js';
import { deleteDraft } from '../operations/deleteDraft.js';
import { loadFindingForm, saveFindingDraftFields } from '../operations/findingDrafts.js';
import { deleteFindings, saveFinding, saveFindingAsNew } from '../operations/findings.js';
import { loadDraft } from '../operations/loadDraft.js';
import { createLocation, deleteLocation, renameLocation } from '../operations/locations.js';
import { commitText, commitTextDrafts, saveTextDraft } from '../operations/textFields.js';
import { pullChanges } from './pull.js';

let phone;
let tablet;
let draft;

beforeEach(async () => {
  const team = await createSyncTeam(createFakeServer());
  phone = await team.addPhone(team.inspector);
  tablet = await team.addPhone(team.inspector);
  draft = await startTeamDraft(phone);
  await syncPhones(phone, tablet);
});

test('a pull does not replace a comment that is being typed', async () => {
  const field = getTextField(draft);
  await saveTextDraft(phone, { field, text: 'Half typ' });
  await commitText(tablet, { field, text: 'From the tablet' });

  await syncPhones(tablet, phone);
  await commitTextDrafts(phone);

  expect(await listRows(phone, 'answers')).toMatchObject([{ comment: 'Half typ' }]);
});

test('uploading only some photos does not change the content under review', async () => {
  await addPhotos(phone, getAnswerOwner(draft), { count: 3 });
  const review = await loadReview(phone, { ...draft, language: 'en' });
  phone.network.interceptNext('POST /photos', (request, deliverRequest) => deliverRequest());
  phone.network.interceptNext('POST /photos', failWithNetworkError);

  await syncPhones(phone);

  expect(await loadReview(phone, { ...draft, language: 'en' })).toEqual(review);
});

test('renaming a site that a pull has deleted fails', async () => {
  const site = { entityType: 'sites', name: 'Depot' };
  const id = await createLocation(tablet, site);
  await deleteLocation(tablet, { ...site, id });
  await syncPhones(tablet, phone);

  await expect(renameLocation(phone, { ...site, id })).rejects.toMatchObject({
    code: 'location_deleted',
  });
});

describe.each([
  ['completed', signDraft, 'inspection_completed'],
  ['deleted', deleteDraft, 'inspection_deleted'],
])('a draft that another phone has %s', (_, finishDraft, errorCode) => {
  const lostComment = {
    errorCode,
    title: 'Item 1',
    lostValues: { comment: { localValue: 'Oil leak' } },
  };

  beforeEach(() => finishDraft(tablet, draft));

  test('keeps the comment that was being typed as a conflict', async () => {
    await saveTextDraft(phone, { field: getTextField(draft), text: 'Oil leak' });

    await syncPhones(tablet, phone);

    expect(await listProblems(phone)).toMatchObject([lostComment]);
  });

  test.each([
    ['a keystroke', saveTextDraft],
    ['a commit', commitText],
  ])('adds %s that follows the pull to that conflict', async (_, saveText) => {
    await saveTextDraft(phone, { field: getTextField(draft), text: 'Oil' });
    await syncPhones(tablet, phone);

    await saveText(phone, { field: getTextField(draft), text: 'Oil leak' });

    expect(await listProblems(phone)).toMatchObject([lostComment]);
  });

  test('keeps the typed comment rather than the unsent one that preceded it', async () => {
    await commitText(phone, { field: getTextField(draft), text: 'Oil' });
    await saveTextDraft(phone, { field: getTextField(draft), text: 'Oil leak' });
    await syncPhones(tablet);
    await pullChanges(phone);

    await syncPhones(phone);

    expect(await listProblems(phone)).toMatchObject([lostComment]);
  });

  test('still takes a new finding, which syncs', async () => {
    await syncPhones(tablet, phone);

    await addFinding(phone, draft);
    await syncPhones(phone, tablet);

    expect(await listRows(tablet, 'findings')).toMatchObject([FINDING_FIELDS]);
  });
});

describe('a finding with unsaved changes', () => {
  let target;

  beforeEach(async () => {
    target = await addFinding(phone, draft);
    await syncPhones(phone, tablet);
    await saveFindingDraftFields(phone, { target, fields: { description: 'Oil leak' } });
  });

  async function deleteOnTablet() {
    await deleteFindings(tablet, { findingIds: [target.findingId] });
    await syncPhones(tablet, phone);
  }

  test('follows a pull only in the fields that the user has not changed', async () => {
    await saveFinding(tablet, { target, fields: { description: 'Water leak', severity: 'low' } });

    await syncPhones(tablet, phone);

    expect(await loadFindingForm(phone.database, phone.userId, target)).toMatchObject({
      fields: { description: 'Oil leak', severity: 'low' },
    });
  });

  test('cannot be saved after a pull has deleted it', async () => {
    await deleteOnTablet();

    await expect(saveFinding(phone, { target, fields: {} })).rejects.toMatchObject({
      code: 'finding_locked',
    });
  });

  test('can then be saved as a new finding, with its added photo', async () => {
    await addPhotos(phone, target);
    await deleteOnTablet();

    await saveFindingAsNew(phone, { target, fields: { severity: 'low' } });

    expect(await loadDraft(phone.database, draft.inspectionId)).toMatchObject({
      findings: [
        {
          description: 'Oil leak',
          severity: 'low',
          itemId: target.itemId,
          photos: [{ uploadState: 'pending' }],
        },
      ],
      findingDrafts: [],
    });
  });
});
