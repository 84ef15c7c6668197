import { screen } from '@testing-library/react-native';

import { suspendNextCall } from '../../fakes/suspension.js';
import { answerItems } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  answerItem,
  chooseOption,
  drawSignature,
  enterComment,
  enterText,
  leaveField,
  pressButton,
  pressButtonRepeatedly,
  takePhoto,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { launchFindingEditor, launchReview, launchRunner } from '../support/launch.js';
import { createPhoneWithDraft, killAndRelaunchApp, setConnected } from '../support/phone.js';
import {
  getAlert,
  getAnswer,
  getButton,
  getFieldErrors,
  getItemCard,
  getTextInput,
  getTitle,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';

const STORAGE_FULL_MESSAGE = /The phone’s storage is full, so this was not saved\./;

let phone;
let disk;

beforeEach(async () => {
  phone = await createPhoneWithDraft();
  disk = phone.services.disk;
});

/** Runs `action` while the disk is full, and then frees space. */
async function runOnFullDisk(action) {
  disk.isFull = true;
  await action();
  disk.isFull = false;
}

/** The disk fills up while the camera is open. */
async function takePhotoOnFullDisk() {
  const camera = suspendNextCall(phone.services.photoPicker, 'takePhoto');
  await takePhoto(phone, getItemCard(1));
  const closeCamera = await camera;
  await runOnFullDisk(() => runUntilIdle(closeCamera));
}

describe('an answer on a full disk', () => {
  beforeEach(async () => {
    await launchRunner(phone);
    await runOnFullDisk(() => answerItem(1, 'Compliant'));
  });

  test('gives a message and does not look saved', () => {
    expect(getAlert(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(getAnswer(1)).toBeNull();
    expect(screen.getByText('0/2')).toBeOnTheScreen();
  });

  test('is saved by Retry', async () => {
    await pressButton('Retry');

    expect(getAnswer(1)).toBe('Compliant');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('is saved by the same Retry as a later answer that failed', async () => {
    await runOnFullDisk(() => answerItem(2, 'N/A'));

    await pressButton('Retry');

    expect([getAnswer(1), getAnswer(2)]).toEqual(['Compliant', 'N/A']);
  });

  test('cannot be retried over a newer answer', async () => {
    await pressButton('Back');
    await pressButton('Continue');

    await answerItem(1, 'N/A');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});

describe('a photo on a full disk', () => {
  beforeEach(async () => {
    await launchRunner(phone);
    await takePhotoOnFullDisk();
  });

  test('gives a message and leaves no thumbnail or file', () => {
    expect(getAlert(STORAGE_FULL_MESSAGE)).toHaveTextContent(/The photo was not added\./);
    expect(listThumbnailUris()).toEqual([]);
    expect(disk.listDocuments()).toEqual([]);
  });

  test('is attached once by a double tap on Retry', async () => {
    await pressButtonRepeatedly('Retry');

    expect(listThumbnailUris()).toHaveLength(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('can be retried again after a retry that fails', async () => {
    await runOnFullDisk(() => pressButton('Retry'));

    await pressButton('Retry');

    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('can still be retried after the message of a later failure is dismissed', async () => {
    await runOnFullDisk(() => answerItem(1, 'Compliant'));
    await pressButton('Dismiss');

    await pressButton('Retry');

    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('is attached by the same Retry as a later photo that failed', async () => {
    await takePhotoOnFullDisk();

    await pressButton('Retry');

    expect(listThumbnailUris()).toHaveLength(2);
  });

  test('is attached at the next start if the process dies before a retry', async () => {
    await killAndRelaunchApp(phone);

    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('is attached by Retry if the disk is still full at the next start', async () => {
    await setConnected(phone, false);
    await runOnFullDisk(() => killAndRelaunchApp(phone));

    await pressButton('Retry');

    expect(listThumbnailUris()).toHaveLength(1);
  });
});

describe('a comment on a full disk', () => {
  beforeEach(async () => {
    await launchRunner(phone);
    await runOnFullDisk(async () => {
      await enterComment(1, 'Hinge is loose');
      await leaveField('Comment');
    });
  });

  test('stays in its field, marked as not saved', () => {
    expect(getTextInput('Comment')).toHaveDisplayValue('Hinge is loose');
    expect(getFieldErrors()).toMatchObject({ Comment: 'This text is not saved yet.' });
  });

  test('is saved on the way to Review & Sign, even if the message was dismissed', async () => {
    await pressButton('Dismiss');

    await pressButton('Review & Sign');

    expect(screen.getByText('Hinge is loose')).toBeOnTheScreen();
  });

  test('is saved by Retry after the runner is closed', async () => {
    await runOnFullDisk(() => pressButton('Back'));

    await pressButton('Retry');

    await pressButton('Continue');
    expect(getTextInput('Comment')).toHaveDisplayValue('Hinge is loose');
  });

  test('cannot be retried over a newer comment', async () => {
    await runOnFullDisk(() => pressButton('Back'));
    await pressButton('Continue');

    await enterComment(1, 'Hinge was replaced');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});

describe('a finding on a full disk', () => {
  beforeEach(async () => {
    await launchFindingEditor(phone);
    await runOnFullDisk(async () => {
      await enterText('Description', 'Guard missing');
      await chooseOption('Low');
      await pressButton('Save finding');
    });
  });

  test('stays in the editor, with a message', () => {
    expect(getAlert(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(getTextInput('Description')).toHaveDisplayValue('Guard missing');
  });

  test('is saved by the next tap, which also removes the message', async () => {
    await pressButton('Save finding');

    expect(await listRows(phone.context, 'findings')).toMatchObject([
      { description: 'Guard missing' },
    ]);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('keeps its text after Back, even if the message was dismissed', async () => {
    await pressButton('Dismiss');

    await pressButton('Back');

    expect(getButton('Guard missing')).toHaveTextContent(/Not saved/);
  });

  test('cannot be retried once it is discarded', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(queryButton('Retry')).not.toBeOnTheScreen();
    expect(await listRows(phone.context, 'findingDrafts')).toEqual([]);
  });
});

describe('Complete on a full disk', () => {
  beforeEach(async () => {
    await answerItems(phone.context, phone.draft);
    await launchReview(phone);
    await drawSignature();
    await runOnFullDisk(() => pressButton('Complete'));
  });

  test('gives a message and leaves a draft with no file', async () => {
    expect(getAlert(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await listRows(phone.context, 'inspections')).toMatchObject([{ status: 'draft' }]);
    expect(disk.listDocuments()).toEqual([]);
  });

  test('works at the next tap, without a new signature or the earlier message', async () => {
    await pressButton('Complete');

    expect(getTitle()).toBe('Report');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
