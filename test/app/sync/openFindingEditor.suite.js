// What a pull does to the open editor of a saved finding.

import { deleteFindings, saveFinding } from '../../../mobile/operations/findings.js';
import { addFinding, advanceFinding, FINDING_FIELDS } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { enterText, openDrawerScreen, pressButton, takePhoto } from '../support/actions.js';
import { createPhoneWithAnsweredDraft, killAndRelaunchApp, launchApp } from '../support/phone.js';
import {
  getAlert,
  getButton,
  getTextInput,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';
import { addColleaguePhone, pullEdit, resumeApp, syncPhones } from '../support/sync.js';

let phone;
let target;

async function openEditor() {
  await openDrawerScreen('Findings');
  await pressButton(/Pallets block the east exit/);
  await pressButton('Edit finding');
}

beforeEach(async () => {
  phone = await createPhoneWithAnsweredDraft();
  target = await addFinding(phone.context, phone.draft);
  await launchApp(phone);
  await openEditor();
});

function pullImmediateAction() {
  const fields = { ...FINDING_FIELDS, immediateAction: 'Moved the pallets' };
  return pullEdit(phone, (context) => saveFinding(context, { target, fields }));
}

function pullFindingDeletion() {
  return pullEdit(phone, (context) => deleteFindings(context, { findingIds: [target.findingId] }));
}

async function pullClose() {
  const supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
  await advanceFinding(supervisorPhone.context, target, ['start', 'markDone', 'close']);
  await syncPhones(supervisorPhone);
  await resumeApp();
}

test('shows a pulled value in an untouched field, and keeps the typed one', async () => {
  await enterText('Description', 'Pallets block both exits');

  await pullImmediateAction();

  expect(getTextInput('Description')).toHaveDisplayValue('Pallets block both exits');
  expect(getTextInput('Immediate action')).toHaveDisplayValue('Moved the pallets');
});

test('does not write back the old value of an untouched field, even after a restart', async () => {
  await enterText('Description', 'Pallets block both exits');
  await pullImmediateAction();
  await killAndRelaunchApp(phone);
  await openEditor();

  await pressButton('Save finding');

  expect(await listRows(phone.context, 'findings')).toMatchObject([
    { description: 'Pallets block both exits', immediateAction: 'Moved the pallets' },
  ]);
});

describe.each([
  ['closed', pullClose, /^This finding is closed/],
  ['deleted', pullFindingDeletion, /^This finding was deleted on another phone/],
])('a finding that is %s on another phone', (_name, pullChange, expectedMessage) => {
  test('becomes read-only', async () => {
    await pullChange();

    expect(getAlert(expectedMessage)).toBeOnTheScreen();
    expect(queryButton(/^Save/)).not.toBeOnTheScreen();
  });

  test('saves the unsaved text and photo as a new finding', async () => {
    await enterText('Description', 'The pallets are back');
    await takePhoto(phone);
    await pullChange();

    await pressButton('Save as new');

    await pressButton('Back');
    await pressButton(/The pallets are back/);
    expect(listThumbnailUris()).toHaveLength(1);
    expect(getButton('Edit finding')).toBeOnTheScreen();
  });
});
