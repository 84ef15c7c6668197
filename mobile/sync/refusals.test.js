import { beforeEach, describe, expect, test } from 'vitest';

import { replyWithHtml } from '../../test/fakes/httpAdapter.js';
import {
  addPhotos,
  advanceFinding,
  answerItems,
  FINDING_FIELDS,
  getAnswerOwner,
  getTextField,
  PLAN_FIELDS,
  signDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  addTeamFinding,
  invalidateRow,
  listProblems,
  readPhotoBytes,
  restartApp,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { hasUnsentWork } from '../database/syncStates.js';
import { deleteFindings, saveFinding } from '../operations/findings.js';
import { loadDraft } from '../operations/loadDraft.js';
import { createLocation } from '../operations/locations.js';
import { commitText } from '../operations/textFields.js';
import { pushChanges } from './push.js';
import { discardRefusedRecord, retryRefusedRecords } from './refusals.js';

let server;
let team;
let phone;

beforeEach(async () => {
  server = createFakeServer();
  team = await createSyncTeam(server);
  phone = await team.addPhone(team.inspector);
});

const discardRecord = (entityType, entityId) =>
  discardRefusedRecord(phone, { entityType, entityId });

async function syncAsInvalid(entityType, id) {
  await invalidateRow(phone, entityType, id);
  await syncPhones(phone);
}

/** Has the one queued record refused by a proxy, so that the refusal has no server copy. */
function pushAsOversized() {
  // The first batch also has the record's AuditEvents.
  phone.network.interceptNext('POST /sync', replyWithHtml(413));
  phone.network.interceptNext('POST /sync', replyWithHtml(413));
  return pushChanges(phone);
}

test('signing removes the refusal of an answer, whose row is gone', async () => {
  const draft = await startTeamDraft(phone);
  await syncPhones(phone);
  await answerItems(phone, draft, ['na']);
  await pushAsOversized();
  expect(await listProblems(phone)).toHaveLength(1);

  await signDraft(phone, draft);

  expect(await listProblems(phone)).toEqual([]);
});

test('the photo of a refused finding that the server lacks is not sent', async () => {
  const { findingId } = await addTeamFinding(phone, { photoCount: 1 });

  await syncAsInvalid('findings', findingId);

  expect(phone.uploader.attempts).toEqual([]);
});

describe('a refused record', () => {
  let target;

  beforeEach(async () => {
    target = await addTeamFinding(phone);
    await syncPhones(phone);
    await saveFinding(phone, { target, fields: { severity: 'low' } });
    server.switches.refusing = true;
    await syncPhones(phone);
    server.switches.refusing = false;
  });

  test('stays on the phone, marked', async () => {
    expect(await listRows(phone, 'findings')).toMatchObject([
      { severity: 'low', syncState: 'refused' },
    ]);
  });

  test('is listed with its name and the reason', async () => {
    expect(await listProblems(phone)).toMatchObject([
      { problemType: 'refusal', errorCode: 'forbidden', title: FINDING_FIELDS.description },
    ]);
  });

  test('is not sent again by itself', async () => {
    phone.network.clearRequests();

    await syncPhones(phone);

    expect(phone.network.listRoutes()).toEqual(['GET /sync']);
  });

  test.each([
    ['a correction', () => saveFinding(phone, { target, fields: { immediateAction: 'Moved' } })],
    ['a retry', async () => retryRefusedRecords(phone, await listProblems(phone))],
    ['an edit of its plan, with which it is sent', () => advanceFinding(phone, target, [])],
  ])('syncs and is no longer listed after %s', async (_, resolveRefusal) => {
    await resolveRefusal();

    await syncPhones(phone);

    expect(await readStoredState(phone)).toMatchObject({
      findings: [{ severity: 'low', syncState: 'synced' }],
      syncProblems: [],
    });
  });

  test('stays refused when another refusal is retried', async () => {
    server.switches.refusing = true;
    const siteId = await createLocation(phone, { entityType: 'sites', name: 'Plant South' });
    await syncPhones(phone);
    server.switches.refusing = false;

    await retryRefusedRecords(phone, [{ entityType: 'sites', entityId: siteId }]);
    await syncPhones(phone);

    expect(await listProblems(phone)).toMatchObject([{ entityId: target.findingId }]);
  });

  test('is replaced by a later edit from another phone', async () => {
    const colleaguePhone = await team.addPhone(team.colleague);
    colleaguePhone.clock.advanceTime(60_000);
    await saveFinding(colleaguePhone, { target, fields: { severity: 'low' } });

    await syncPhones(colleaguePhone, phone);

    expect(await hasUnsentWork(phone.database)).toBe(false);
  });
});

describe('discarding a record that the server has', () => {
  test('restores the copy that came with the refusal, without the network', async () => {
    const { findingId } = await addTeamFinding(phone);
    await syncPhones(phone);
    phone = await team.addPhone(team.supervisor);
    await deleteFindings(phone, { findingIds: [findingId] });
    await team.updateUser(team.supervisor, { role: 'inspector' });
    await pushChanges(phone);

    await discardRecord('findings', findingId);

    expect(await listRows(phone, 'findings')).toMatchObject([
      { deletedAt: null, syncState: 'synced' },
    ]);
  });

  test("keeps a finding's unsent plan and photo", async () => {
    const target = await addTeamFinding(phone);
    await syncPhones(phone);
    await saveFinding(phone, { target, fields: { severity: 'low' } });
    await pushAsOversized();
    await addPhotos(phone, target);
    await saveFinding(phone, { target, fields: {} });
    await advanceFinding(phone, target, []);

    await discardRecord('findings', target.findingId);
    await syncPhones(phone);

    expect(await readStoredState(await team.addPhone(team.colleague))).toMatchObject({
      findings: [FINDING_FIELDS],
      actionPlans: [PLAN_FIELDS],
      photos: [{ ownerId: target.findingId }],
    });
  });

  test("keeps a draft's unsent answer and photo", async () => {
    const draft = await startTeamDraft(phone);
    await syncPhones(phone);
    await commitText(phone, { field: getTextField(draft, 'remarks'), text: 'Night shift' });
    await pushAsOversized();
    await answerItems(phone, draft, ['na']);
    const photo = await addAnswerPhoto(phone, getAnswerOwner(draft));

    await discardRecord('inspections', draft.inspectionId);
    await syncPhones(phone);

    expect(await readStoredState(phone)).toMatchObject({
      inspections: [{ remarks: '', syncState: 'synced' }],
      answers: [{ value: 'na', syncState: 'synced' }],
    });
    expect(await readPhotoBytes(await team.addPhone(team.supervisor), photo)).toEqual(photo.bytes);
  });

  test('keeps the photo of a discarded answer in the draft', async () => {
    const draft = await startTeamDraft(phone);
    const photo = await addAnswerPhoto(phone, getAnswerOwner(draft));
    await syncAsInvalid('answers', photo.ownerId);

    await discardRecord('answers', photo.ownerId);
    await syncPhones(phone);

    const { items } = await loadDraft(phone.database, draft.inspectionId);
    expect(items[0].photos).toMatchObject([{ id: photo.id }]);
  });

  async function refuseWithoutCopy(draft) {
    await signDraft(phone, draft);
    await pushAsOversized();
  }

  async function refuseWithCopy(draft) {
    const siteId = await createLocation(phone, { entityType: 'sites', name: 'Depot' });
    await phone.database.run('UPDATE inspections SET siteId = ?', [siteId]);
    await signDraft(phone, draft);
    await syncPhones(phone);
  }

  test.each([
    ['without', refuseWithoutCopy],
    ['with', refuseWithCopy],
  ])('lets a completion refused %s a server copy be signed again', async (_, refuseCompletion) => {
    const draft = await startTeamDraft(phone);
    await syncPhones(phone);
    await refuseCompletion(draft);

    await discardRecord('inspections', draft.inspectionId);
    await syncPhones(phone);
    await signDraft(phone, draft, { signerName: 'Luis Vega' });
    await syncPhones(phone);

    expect(await listRows(phone, 'inspections')).toMatchObject([
      { signerName: 'Luis Vega', syncState: 'synced' },
    ]);
  });
});

describe('discarding a record that the server lacks', () => {
  test("drops a draft's answers and photos after the next pull, even across a restart", async () => {
    const draft = await startTeamDraft(phone);
    await addAnswerPhoto(phone, getAnswerOwner(draft));
    await syncAsInvalid('inspections', draft.inspectionId);

    await discardRecord('inspections', draft.inspectionId);
    await syncPhones(await restartApp(phone));

    expect(await readStoredState(phone)).toMatchObject({
      inspections: [],
      answers: [],
      photos: [],
      uploads: [],
      filePaths: [],
    });
  });

  test("drops a finding's plan and photos after the next pull", async () => {
    const target = await addTeamFinding(phone, { photoCount: 1 });
    await advanceFinding(phone, target, []);
    await syncAsInvalid('findings', target.findingId);

    await discardRecord('findings', target.findingId);
    await syncPhones(phone);

    expect(await readStoredState(phone)).toMatchObject({
      findings: [],
      actionPlans: [],
      photos: [],
      uploads: [],
      filePaths: [],
    });
  });

  test('fails for a finding that a completion names', async () => {
    const target = await addTeamFinding(phone);
    await signDraft(phone, target);
    await syncAsInvalid('findings', target.findingId);

    await expect(discardRecord('findings', target.findingId)).rejects.toMatchObject({
      code: 'discard_signed',
    });
  });

  test('fails for a site that an unsent zone needs', async () => {
    const siteId = await createLocation(phone, { entityType: 'sites', name: 'Depot' });
    await createLocation(phone, { entityType: 'zones', siteId, name: 'Dock' });
    await syncAsInvalid('sites', siteId);

    await expect(discardRecord('sites', siteId)).rejects.toMatchObject({ code: 'discard_blocked' });
  });
});
