import { screen } from '@testing-library/react-native';

import { upsertUsers } from '../../../mobile/database/users.js';
import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { buildUser } from '../../builders.js';
import { addPhotos, answerItems, signDraft } from '../../scenarios.js';
import { captureAuditEvents, listRows } from '../../storedState.js';
import {
  createPhoneWithFinding,
  launchActionPlan,
  launchNewActionPlan,
  openActionPlan,
  pickCommittedDate,
  readPlan,
} from '../support/actionPlans.js';
import {
  chooseOption,
  enterText,
  goBackWithSystemControl,
  leaveField,
  pressButton,
  removePhoto,
  takePhoto,
  typeText,
} from '../support/actions.js';
import { listPhotoFileUris } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchCompletedInspection } from '../support/launch.js';
import { killAndRelaunchApp, killApp, setAppState, suspendDatabase } from '../support/phone.js';
import {
  getButton,
  getFieldErrors,
  getTextInput,
  listTexts,
  listThumbnailUris,
} from '../support/queries.js';

test('shows the finding with its photo', async () => {
  const phone = await launchNewActionPlan({ photoCount: 1, immediateAction: 'Fenced off' });

  expect(screen.getByText('Fenced off')).toBeOnTheScreen();
  expect(listThumbnailUris()).toEqual(listPhotoFileUris(phone));
});

test('names the checklist item of the finding', async () => {
  await launchNewActionPlan({ itemIndex: 1 });

  expect(listTexts(/item/i)).toEqual(['Checklist item', '2 · Item 2']);
});

describe('a signed inspection', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithFinding();
    await answerItems(phone.context, phone.draft);
    await signDraft(phone.context, phone.draft);
  });

  test("leads to its finding's plan", async () => {
    await launchCompletedInspection(phone);

    await pressButton('Action plan');

    expect(getTextInput('Root cause')).toBeOnTheScreen();
  });

  test("opens from its finding's plan", async () => {
    await launchActionPlan(phone);

    await pressButton('Inspection');

    expect(getButton('Report')).toBeOnTheScreen();
  });

  test('opens a second copy of a plan, whose edit the first copy shows', async () => {
    await launchActionPlan(phone);
    await enterText('Root cause', 'Worn');
    await pressButton('Inspection');
    await pressButton('Action plan');

    await enterText('Root cause', 'Worn seal');
    await pressButton('Back');
    await pressButton('Back');

    expect(getTextInput('Root cause')).toHaveDisplayValue('Worn seal');
  });
});

test('labels a responsible member who is deactivated', async () => {
  const phone = await createPhoneWithFinding();
  const member = buildUser({ active: false });
  await upsertUsers(phone.context.database, [member]);
  const fields = { responsible: member.displayName, responsibleUserId: member.id };
  await saveActionPlanFields(phone.context, { ...phone.target, fields });

  await launchActionPlan(phone);

  expect(screen.getByText('Deactivated member')).toBeOnTheScreen();
});

describe('of an open finding', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchNewActionPlan();
  });

  describe('typed text', () => {
    test('is saved by Back, with one AuditEvent', async () => {
      const events = await captureAuditEvents(phone.context, async () => {
        await typeText('Root cause', 'No bay');
        await goBackWithSystemControl();
      });

      expect(events).toMatchObject([{ fieldChanges: { rootCause: { newValue: 'No bay' } } }]);
      expect(await readPlan(phone)).toMatchObject({ rootCause: 'No bay' });
    });

    test('survives a process that is killed in the background', async () => {
      await typeText('Root cause', 'No bay');
      await setAppState('background');
      await killApp();

      await launchActionPlan(phone);

      expect(getTextInput('Root cause')).toHaveDisplayValue('No bay');
      expect(await readPlan(phone)).toMatchObject({ rootCause: 'No bay' });
    });

    test('is kept whole if it is too long, and blocks the step', async () => {
      const text = 'x'.repeat(2001);
      await enterText('Root cause', text);
      await pressButton('Back');

      await openActionPlan();

      expect(getTextInput('Root cause')).toHaveDisplayValue(text);
      expect(getFieldErrors()).toEqual({
        'Root cause': 'Shorten this to 2000 characters or fewer.',
      });
      expect(screen.getByText('Shorten the text that is too long.')).toBeOnTheScreen();
    });

    test('is marked as unsaved on a full disk, and saved by Back once there is space', async () => {
      phone.services.disk.isFull = true;
      await enterText('Root cause', 'No bay');
      expect(getFieldErrors()).toMatchObject({ 'Root cause': 'This text is not saved yet.' });
      phone.services.disk.isFull = false;

      await pressButton('Back');

      expect(await readPlan(phone)).toMatchObject({ rootCause: 'No bay' });
    });
  });

  describe('the responsible person', () => {
    async function chooseSelf() {
      await pressButton('Choose from team');
      await chooseOption(new RegExp(phone.user.displayName));
    }

    test('is the chosen member, in place of a half-typed name', async () => {
      await enterText('Responsible', 'An');

      await chooseSelf();

      expect(getTextInput('Responsible')).toHaveDisplayValue(phone.user.displayName);
      await pressButton('Back');
      expect(await readPlan(phone)).toMatchObject({ responsibleUserId: phone.user.id });
    });

    test('is no longer a member once another name is typed', async () => {
      await chooseSelf();

      await enterText('Responsible', 'Maintenance');
      await leaveField('Responsible');

      expect(await readPlan(phone)).toMatchObject({
        responsible: 'Maintenance',
        responsibleUserId: null,
      });
    });

    test('can be chosen while the date is still being saved', async () => {
      const resumeDatabase = suspendDatabase();
      await pickCommittedDate('2027-01-20');
      await chooseSelf();

      await runUntilIdle(resumeDatabase);

      expect(await readPlan(phone)).toMatchObject({
        dueDate: '2027-01-20',
        responsibleUserId: phone.user.id,
      });
    });
  });

  describe('a closure photo', () => {
    test('is attached from the camera and from the gallery', async () => {
      await takePhoto(phone);
      await phone.services.photoPicker.queueImage();
      await pressButton('Gallery');

      expect(listThumbnailUris()).toHaveLength(2);
      expect(await listRows(phone.context, 'photos')).toMatchObject([
        { ownerType: 'closure', ownerId: phone.target.findingId, captureSource: 'camera' },
        { ownerType: 'closure', ownerId: phone.target.findingId, captureSource: 'gallery' },
      ]);
    });

    test('is removed with its file', async () => {
      await takePhoto(phone);

      await removePhoto('Photo 1 of 1');

      expect(listThumbnailUris()).toEqual([]);
      expect(listPhotoFileUris(phone)).toEqual([]);
    });

    test('returns with the notes if the process is killed while the camera is open', async () => {
      const { photoPicker } = phone.services;
      await enterText('Closure notes', 'Bay extended');
      jest.spyOn(photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
      await takePhoto(phone);

      await killAndRelaunchApp(phone);

      expect(getTextInput('Closure notes')).toHaveDisplayValue('Bay extended');
      expect(screen.getByText('1 of 10')).toBeOnTheScreen();
    });
  });
});

test('ten closure photos disable both photo buttons, with the reason', async () => {
  const phone = await createPhoneWithFinding();
  await addPhotos(phone.context, { ...phone.target, ownerType: 'closure' }, { count: 10 });
  phone.services.networkStatus.setConnected(false);

  await launchActionPlan(phone);

  expect(getButton('Camera')).toBeDisabled();
  expect(getButton('Gallery')).toBeDisabled();
  expect(screen.getByText(/^10 photos is the limit/)).toBeOnTheScreen();
});
