import { beforeEach, expect, test } from 'vitest';

import { runBeforeReply } from '../../test/fakes/network.js';
import {
  addFinding,
  addPhotos,
  advanceFinding,
  answerItems,
  getAnswerOwner,
  reviseTemplate,
  signDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  listProblems,
  readPhotoBytes,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { getActionPlan } from '../database/actionPlans.js';
import { getTemplate } from '../database/templates.js';
import { saveActionPlanFields } from '../operations/actionPlans.js';
import { saveFinding } from '../operations/findings.js';
import { downloadHistory, loadHistory } from '../operations/history.js';
import { removePhoto } from '../operations/photos.js';
import { setTemplateActive } from '../operations/templates.js';
import { pullChanges } from './pull.js';

let phone;
let laterPhone;
let draft;
let target;

beforeEach(async () => {
  const team = await createSyncTeam(createFakeServer());
  phone = await team.addPhone(team.supervisor);
  draft = await startTeamDraft(phone);
  target = await addFinding(phone, draft);
  await syncPhones(phone);
  laterPhone = await team.addPhone(team.supervisor);
  laterPhone.clock.advanceTime(60_000);
});

async function answerOnBothPhones(earlierValue, laterValue) {
  await answerItems(phone, draft, [earlierValue]);
  await answerItems(laterPhone, draft, [laterValue]);
  await syncPhones(laterPhone);
}

test("the phone with the earlier edit adopts the server's copy", async () => {
  await answerOnBothPhones('na', 'compliant');

  await syncPhones(phone);

  expect(await listRows(phone, 'answers')).toMatchObject([
    { value: 'compliant', syncState: 'synced' },
  ]);
});

test('the history on another phone marks only the edit that lost', async () => {
  const subject = { entityType: 'inspections', entityId: draft.inspectionId };
  await answerOnBothPhones('na', 'compliant');
  await syncPhones(phone);

  await downloadHistory(laterPhone, subject);

  const { entries } = await loadHistory(laterPhone.database, subject);
  expect(entries.filter((entry) => entry.entityType === 'answers')).toMatchObject([
    { changes: [{ newValue: 'compliant' }], lostFieldNames: [] },
    { changes: [{ newValue: 'na' }], lostFieldNames: ['value'] },
  ]);
});

test('a conflict has the lost and the retained value', async () => {
  await answerOnBothPhones('na', 'compliant');

  await syncPhones(phone);

  expect(await listProblems(phone)).toMatchObject([
    {
      problemType: 'conflict',
      errorCode: 'outdated',
      title: 'Item 1',
      lostValues: { value: { localValue: 'na', serverValue: 'compliant' } },
    },
  ]);
});

test('the same edit on both phones is no conflict', async () => {
  await answerOnBothPhones('na', 'na');

  await syncPhones(phone);

  expect(await listProblems(phone)).toEqual([]);
});

test('a pull does not overwrite an unsent row', async () => {
  await answerOnBothPhones('na', 'compliant');

  await pullChanges(phone);

  expect(await listRows(phone, 'answers')).toMatchObject([{ value: 'na', syncState: 'local' }]);
});

test("the server's copy does not overwrite an edit made during the push", async () => {
  await answerOnBothPhones('na', 'compliant');
  phone.network.interceptNext(
    'POST /sync',
    runBeforeReply(() => answerItems(phone, draft, ['noncompliant'])),
  );

  await syncPhones(phone);

  expect(await listRows(phone, 'answers')).toMatchObject([
    { value: 'noncompliant', syncState: 'local' },
  ]);
});

test('a conflict omits the fields that only the other phone edited', async () => {
  await saveFinding(phone, { target, fields: { description: 'Oil leak' } });
  await saveFinding(laterPhone, { target, fields: { severity: 'low' } });

  await syncPhones(laterPhone, phone);

  const [{ lostValues }] = await listProblems(phone);
  expect(Object.keys(lostValues)).toEqual(['description']);
});

test("a later status change does not revert another phone's text", async () => {
  phone.clock.advanceTime(30_000);
  await saveFinding(phone, { target, fields: { description: 'Oil leak' } });
  await advanceFinding(laterPhone, target, ['start']);

  await syncPhones(phone, laterPhone);

  expect(await readStoredState(laterPhone)).toMatchObject({
    findings: [{ description: 'Oil leak', status: 'in_progress' }],
    syncProblems: [],
  });
});

test("a later photo does not clear another phone's answer", async () => {
  await answerItems(phone, draft, ['na']);
  await addPhotos(laterPhone, getAnswerOwner(draft));

  await syncPhones(phone, laterPhone);

  expect(await readStoredState(laterPhone)).toMatchObject({
    answers: [{ value: 'na' }],
    syncProblems: [],
  });
});

test('an answer that arrives after the completion moves from its row to a conflict', async () => {
  await answerItems(laterPhone, draft, ['noncompliant']);
  await signDraft(phone, draft);

  await syncPhones(phone, laterPhone);

  expect(await readStoredState(laterPhone)).toMatchObject({ answers: [] });
  expect(await listProblems(laterPhone)).toMatchObject([
    { errorCode: 'inspection_completed', lostValues: { value: { localValue: 'noncompliant' } } },
  ]);
});

test('a removed photo comes back if another phone has signed it', async () => {
  const owner = getAnswerOwner(draft);
  const photo = await addAnswerPhoto(phone, owner);
  await syncPhones(phone, laterPhone);
  await signDraft(laterPhone, draft);
  await removePhoto(phone, { owner, photoId: photo.id });

  await syncPhones(laterPhone, phone);

  expect(await readPhotoBytes(phone, photo)).toEqual(photo.bytes);
  expect(await listProblems(phone)).toMatchObject([{ errorCode: 'photo_protected' }]);
});

test('a photo that only a second completion names cannot be removed', async () => {
  await signDraft(phone, draft);
  await addPhotos(laterPhone, target);
  await saveFinding(laterPhone, { target, fields: {} });
  await signDraft(laterPhone, draft);
  await syncPhones(phone, laterPhone);
  const [{ id: photoId }] = await listRows(laterPhone, 'photos');

  await expect(removePhoto(laterPhone, { owner: target, photoId })).rejects.toMatchObject({
    code: 'photo_signed',
  });
});

test("deactivating a stale template does not undo a colleague's newer version", async () => {
  const templateId = draft.template.id;
  await reviseTemplate(phone, draft.template, { name: 'Revised' });
  await setTemplateActive(laterPhone, { templateId, active: false });

  await syncPhones(phone, laterPhone);

  expect(await getTemplate(laterPhone.database, templateId)).toMatchObject({ name: 'Revised' });
  expect(await listProblems(laterPhone)).toMatchObject([
    { lostValues: { active: { localValue: false } } },
  ]);
});

test("a later edit of one plan field keeps a colleague's change to another", async () => {
  const savePlan = (context, fields) => saveActionPlanFields(context, { ...target, fields });
  await savePlan(phone, { correctiveAction: 'Weld the rung' });
  await syncPhones(phone, laterPhone);
  await savePlan(phone, { correctiveAction: 'Scrap the ladder' });
  laterPhone.clock.advanceTime(60_000);
  await savePlan(laterPhone, { closureNotes: 'Checked on site' });

  await syncPhones(phone, laterPhone);

  expect(await getActionPlan(laterPhone.database, target.findingId)).toMatchObject({
    correctiveAction: 'Scrap the ladder',
    closureNotes: 'Checked on site',
  });
});

test('a template that loses only its items is a conflict that holds them', async () => {
  const { template } = draft;
  const saveFirstItem = (context, text) =>
    reviseTemplate(context, template, { itemTexts: { [template.items[0].id]: text } });
  await saveFirstItem(phone, 'Exits are lit');
  await saveFirstItem(laterPhone, 'Exits are clear');

  await syncPhones(laterPhone, phone);

  expect(await listProblems(phone)).toMatchObject([
    { lostValues: { items: { localValue: expect.stringContaining('Exits are lit') } } },
  ]);
});
