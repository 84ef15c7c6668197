import { screen } from '@testing-library/react-native';

import { buildItems } from '../../builders.js';
import { captureAuditEvents, listRows } from '../../storedState.js';
import {
  enterComment,
  enterText,
  leaveField,
  pressButton,
  takePhoto,
  typeText,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import { createPhoneWithDraft, killApp, suspendDatabase } from '../support/phone.js';
import { getFieldErrors, getTextInput, getTitle } from '../support/queries.js';

let phone;

beforeEach(async () => {
  phone = await createPhoneWithDraft({ items: buildItems([1, 1]) });
  await launchRunner(phone);
});

async function restartRunner() {
  await killApp();
  await launchRunner(phone);
}

describe('a comment', () => {
  test('writes one AuditEvent, not one for each keystroke', async () => {
    await pressButton('Comment');

    const auditEvents = await captureAuditEvents(phone.context, async () => {
      await typeText('Comment', 'Oil leak');
      await leaveField('Comment');
      await pressButton('Back');
    });

    expect(auditEvents).toMatchObject([{ fieldChanges: { comment: { newValue: 'Oil leak' } } }]);
  });

  test('keeps what is typed before and after a photo', async () => {
    await enterComment(1, 'Oil');
    await takePhoto(phone);
    await typeText('Comment', ' leak');

    await pressButton('Next section');
    await pressButton('Previous');

    expect(getTextInput('Comment')).toHaveDisplayValue('Oil leak');
  });

  test('is whole on a return to its section that is faster than the database', async () => {
    await enterComment(1, 'Oil');
    await leaveField('Comment');
    await typeText('Comment', ' leak');
    const resumeDatabase = suspendDatabase();

    await pressButton('Next section');
    await pressButton('Previous');
    await typeText('Comment', ' at pump');
    await runUntilIdle(resumeDatabase);

    expect(getTextInput('Comment')).toHaveDisplayValue('Oil leak at pump');
  });

  test('stays erased after a restart', async () => {
    await enterComment(1, 'Oil leak');
    await leaveField('Comment');

    await enterText('Comment', '');
    await restartRunner();

    expect(await listRows(phone.context, 'answers')).toMatchObject([{ comment: '' }]);
  });

  test('of 501 characters is kept whole through a restart, with a message under it', async () => {
    const comment = 'x'.repeat(501);

    await enterComment(1, comment);
    await restartRunner();

    expect(getTextInput('Comment')).toHaveDisplayValue(comment);
    expect(getFieldErrors()).toEqual({ Comment: 'Shorten this to 500 characters or fewer.' });
  });
});

describe('Details and remarks', () => {
  beforeEach(() => pressButton('Details and remarks'));

  test.each([
    ['Done', () => pressButton('Done')],
    ['a restart', restartRunner],
  ])('keeps the equipment ID and the remarks after %s', async (_name, returnToRunner) => {
    await enterText('Equipment ID', 'BLR-02');
    await enterText('General remarks', 'Shift change\nduring the round');

    await returnToRunner();
    await pressButton('Details and remarks');

    expect(getTextInput('Equipment ID')).toHaveDisplayValue('BLR-02');
    expect(getTextInput('General remarks')).toHaveProp('value', 'Shift change\nduring the round');
  });

  test('shows a message under each text that is too long', async () => {
    await enterText('Equipment ID', 'x'.repeat(81));
    await enterText('General remarks', 'x'.repeat(2001));

    expect(getFieldErrors()).toEqual({
      'Equipment ID': 'Shorten this to 80 characters or fewer.',
      'General remarks': 'Shorten this to 2000 characters or fewer.',
    });
  });

  test('moves the draft to another zone', async () => {
    await pressButton('Add zone');
    await enterText('Zone name', 'Pump Room');
    await pressButton('Save');

    await pressButton('Done');
    expect(getTitle()).toBe('Pump Room');

    await pressButton('Back');
    expect(screen.getByText('Pump Room · Plant North')).toBeOnTheScreen();
  });
});
