// What a pull does to the screen that is open.
import { screen } from '@testing-library/react-native';

import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { deleteLocation } from '../../../mobile/operations/locations.js';
import { commitText } from '../../../mobile/operations/textFields.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import {
  addPhotos,
  addSiteWithZone,
  answerItems,
  getAnswerOwner,
  getTextField,
  signDraft,
} from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  chooseOption,
  drawSignature,
  enterComment,
  enterText,
  leaveField,
  pickOption,
  pressButton,
  takePhoto,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { launchFindingEditor, launchReview, launchRunner } from '../support/launch.js';
import {
  advanceClock,
  createPhoneWithAnsweredDraft,
  killAndRelaunchApp,
  launchApp,
} from '../support/phone.js';
import {
  getAlert,
  getAnswer,
  getButton,
  getFieldErrors,
  getItemCard,
  getTextInput,
  getTitle,
  listThumbnailUris,
} from '../support/queries.js';
import { addSecondPhone, listComparedValues, pullEdit, resumeApp } from '../support/sync.js';

let phone;
let draft;

beforeEach(async () => {
  phone = await createPhoneWithAnsweredDraft();
  draft = phone.draft;
});

const pullCompletion = () => pullEdit(phone, (context) => signDraft(context, draft));
const pullDeletion = () => pullEdit(phone, (context) => deleteDraft(context, draft));
const pullComment = (text) =>
  pullEdit(phone, (context) => commitText(context, { field: getTextField(draft), text }));

async function launchDetails() {
  await launchRunner(phone);
  await pressButton('Details and remarks');
}

describe.each([
  ['the runner', launchRunner],
  ['Details and remarks', launchDetails],
  ['Review & Sign', launchReview],
])('%s', (_name, launchScreen) => {
  test('leads to the inspection that another phone has completed', async () => {
    await launchScreen(phone);

    await pullCompletion();

    expect(screen.getByText('This inspection was completed on another phone.')).toBeOnTheScreen();
    await pressButton('View inspection');
    expect(getButton('Report')).toBeOnTheScreen();
  });

  test('leads to Home if another phone has deleted the draft', async () => {
    await launchScreen(phone);

    await pullDeletion();

    expect(screen.getByText('This draft was deleted on another phone.')).toBeOnTheScreen();
    await pressButton('Go to Home');
    expect(getTitle()).toBe('Home');
  });
});

describe('an item’s card', () => {
  beforeEach(() => launchRunner(phone));

  test('shows an answer from another phone', async () => {
    await pullEdit(phone, (context) => answerItems(context, draft, ['na']));

    expect(getAnswer(1)).toBe('N/A');
  });

  test('keeps the comment that is being typed', async () => {
    await enterComment(1, 'Hinge is lo');

    await pullComment('Door is fine');

    expect(getTextInput('Comment')).toHaveDisplayValue('Hinge is lo');
  });

  test('shows another phone’s comment once the field has been left', async () => {
    await enterComment(1, 'Hinge is loose');
    await leaveField('Comment');
    await resumeApp();

    await pullComment('Hinge was replaced');

    expect(getTextInput('Comment')).toHaveDisplayValue('Hinge was replaced');
  });

  test('hands a half-typed comment to Sync if another phone completes the draft', async () => {
    await enterComment(1, 'Hinge is lo');

    await pullCompletion();

    await pressButton('Review');
    expect(listComparedValues()).toEqual(['Yours: Hinge is lo', 'Kept: (empty)']);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('keeps a photo that the camera returns after another phone completed the draft', async () => {
    const camera = suspendNextCall(phone.services.photoPicker, 'takePhoto');
    await takePhoto(phone, getItemCard(1));
    await pullCompletion();

    await runUntilIdle(await camera);

    await pressButton(/Not saved/);
    expect(listThumbnailUris()).toHaveLength(1);
  });
});

describe('a drawn signature', () => {
  test('survives the upload of the inspection’s photos', async () => {
    await addPhotos(phone.context, getAnswerOwner(draft), { count: 3 });
    phone.services.uploader.delayMs = 5000;
    await launchReview(phone);
    await drawSignature();

    await advanceClock(phone, 7000);

    expect(getButton('Complete')).toBeEnabled();
  });

  test('is cleared, with the reason, if another phone changes an answer', async () => {
    await launchReview(phone);
    await drawSignature();

    await pullEdit(phone, (context) => answerItems(context, draft, ['na']));

    expect(getButton('Complete')).toBeDisabled();
    expect(screen.getByText('The inspection changed. Sign again.')).toBeOnTheScreen();
  });
});

describe.each([
  ['completed', pullCompletion],
  ['deleted', pullDeletion],
])('an unsaved finding whose inspection is %s on another phone', (_name, pullChange) => {
  beforeEach(async () => {
    await launchFindingEditor(phone);
    await enterText('Description', 'Guard is missing');
    await chooseOption('Low');
    await takePhoto(phone);
    await pullChange();
  });

  test('can still be saved, with its photo', async () => {
    expect(getAlert(/You can still save this finding/)).toBeOnTheScreen();

    await pressButton('Save finding');
    await resumeApp();

    const { context } = await addSecondPhone(phone);
    expect(await listRows(context, 'findings')).toMatchObject([
      { description: 'Guard is missing' },
    ]);
    expect(await listRows(context, 'photos')).toMatchObject([{ deletedAt: null }]);
  });

  test('is reached from Home after a restart', async () => {
    await killAndRelaunchApp(phone);

    await pressButton(/Guard is missing/);

    expect(getTextInput('Description')).toHaveDisplayValue('Guard is missing');
    expect(listThumbnailUris()).toHaveLength(1);
  });
});

test('New inspection asks for another site if the chosen one is deleted', async () => {
  const { siteId } = await addSiteWithZone(phone.context, { siteName: 'Depot', zoneName: 'Dock' });
  await launchApp(phone);
  await pressButton('New inspection');
  await chooseOption('Physical');
  await pickOption('Site', 'Depot');
  await pickOption('Zone', 'Dock');
  await pullEdit(phone, (context) => deleteLocation(context, { entityType: 'sites', id: siteId }));

  await pressButton('Start');

  expect(getFieldErrors()).toMatchObject({ Site: 'Choose a site, or add one.' });
});
