import { MAX_FINDINGS_PER_INSPECTION } from '@rondalog/domain/limits.js';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildItems } from '../../builders.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { addFinding, answerItems, signDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  answerItem,
  chooseOption,
  enterText,
  goBackWithSystemControl,
  openDrawerScreen,
  pressButton,
  pressButtonRepeatedly,
  takePhoto,
} from '../support/actions.js';
import { listPhotoFileUris } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchFindingEditor, launchRunner } from '../support/launch.js';
import { createPhoneWithDraft, killApp, launchApp } from '../support/phone.js';
import {
  getAlert,
  getButton,
  getFieldErrors,
  getTextInput,
  getTitle,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';

let phone;
let context;

beforeEach(async () => {
  phone = await createPhoneWithDraft({ items: buildItems([1, 1]) });
  context = phone.context;
});

async function launchEditorFromFindings(description) {
  await launchApp(phone);
  await pressButton('Findings');
  await pressButton(description);
  await pressButton('Edit finding');
}

describe('validation', () => {
  beforeEach(() => launchFindingEditor(phone));

  test('shows a message under each rejected field, and keeps the text', async () => {
    await enterText('Description', 'Leak ');
    await enterText('Immediate action', 'x'.repeat(501));

    await pressButton('Save finding');

    expect(getFieldErrors()).toEqual({
      Description: 'Write at least 5 characters.',
      Severity: 'Choose a severity.',
      'Immediate action': 'Shorten this to 500 characters or fewer.',
    });
    expect(getTextInput('Description')).toHaveProp('value', 'Leak ');
  });

  test('asks a High finding for its immediate action along with other errors', async () => {
    await enterText('Description', 'x'.repeat(501));
    await chooseOption('High');

    await pressButton('Save finding');

    expect(getFieldErrors()).toEqual({
      Description: 'Shorten this to 500 characters or fewer.',
      'Immediate action': 'A High finding needs an immediate action.',
    });
  });

  test('stops asking for an immediate action when the severity is lowered', async () => {
    await enterText('Description', 'Guard missing');
    await chooseOption('High');
    await pressButton('Save finding');

    await chooseOption('Medium');

    expect(getFieldErrors()).toEqual({});
  });
});

describe('an unsaved finding', () => {
  beforeEach(async () => {
    await launchFindingEditor(phone);
    await enterText('Description', 'Guard miss');
    await takePhoto(phone);
  });

  test.each([
    ['the system’s Back', goBackWithSystemControl],
    ['a restart', () => killApp().then(() => launchRunner(phone))],
  ])('keeps its text and photo after %s', async (_name, returnToRunner) => {
    await returnToRunner();

    await pressButton('Not saved');

    expect(getTextInput('Description')).toHaveDisplayValue('Guard miss');
    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('is continued, not duplicated, by the "Record finding?" prompt', async () => {
    await pressButton('Back');

    await answerItem(1, 'Non-compliant');
    await pressButton('Record finding');

    expect(getTextInput('Description')).toHaveDisplayValue('Guard miss');
  });

  test('stays open if Cancel is not confirmed', async () => {
    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getTextInput('Description')).toHaveDisplayValue('Guard miss');
  });

  test('is discarded with its photo if Cancel is confirmed', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getTitle()).toBe('Boiler Room');
    expect(queryButton('Not saved')).not.toBeOnTheScreen();
    expect(listPhotoFileUris(phone)).toEqual([]);
  });
});

test('a double tap on Finding opens one editor, which Cancel closes without asking', async () => {
  await launchRunner(phone);

  await pressButtonRepeatedly('Finding');
  await pressButton('Cancel');

  expect(getTitle()).toBe('Boiler Room');
});

test('Save finding and Cancel wait for a photo that is being added', async () => {
  await launchFindingEditor(phone);
  const compression = suspendNextCall(phone.services.imageResizer, 'resizeToFile');

  await takePhoto(phone);
  expect(getButton('Save finding')).toBeDisabled();
  expect(getButton('Cancel')).toBeDisabled();

  await runUntilIdle(await compression);
  expect(getButton('Save finding')).toBeEnabled();
});

test('Save finding also waits for that photo after the editor is reopened', async () => {
  await launchFindingEditor(phone);
  await enterText('Description', 'Guard missing');
  suspendNextCall(phone.services.imageResizer, 'resizeToFile');
  await takePhoto(phone);

  await pressButton('Back');
  await pressButton('Not saved');

  expect(getButton('Save finding')).toBeDisabled();
});

test('a finding beyond the inspection’s limit is refused, and keeps its text', async () => {
  for (let index = 0; index < MAX_FINDINGS_PER_INSPECTION; index += 1) {
    await addFinding(context, phone.draft, { itemIndex: 1 });
  }
  await launchFindingEditor(phone);
  await enterText('Description', 'Guard missing');
  await chooseOption('Low');

  await pressButton('Save finding');

  expect(getAlert(/^An inspection can have 200 findings\./)).toBeOnTheScreen();
  expect(getTextInput('Description')).toHaveDisplayValue('Guard missing');
});

describe('a saved finding', () => {
  beforeEach(async () => {
    await addFinding(context, phone.draft, { description: 'Guard missing', photoCount: 1 });
    await launchEditorFromFindings('Guard missing');
  });

  test('is changed, not duplicated, by Save finding', async () => {
    await enterText('Description', 'Guard bent');

    await pressButton('Save finding');

    expect(screen.getByText('Guard bent')).toBeOnTheScreen();
    expect(await listRows(context, 'findings')).toHaveLength(1);
  });

  test('keeps its unsaved changes after Back, and is marked in Findings', async () => {
    await enterText('Description', 'Guard bent');

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Unsaved changes');
    await pressButton('Review changes');

    expect(getTextInput('Description')).toHaveDisplayValue('Guard bent');
  });

  test('is deleted after a confirmation', async () => {
    await pressButton('Delete finding');
    await pressButton('Delete');

    expect(screen.getByText(/^No findings yet\./)).toBeOnTheScreen();
  });
});

describe('a signed finding', () => {
  beforeEach(async () => {
    await answerItems(context, phone.draft);
    await addFinding(context, phone.draft, { description: 'Guard missing', photoCount: 1 });
    await signDraft(context, phone.draft);
    await launchEditorFromFindings('Guard missing');
  });

  test('cannot be deleted', () => {
    expect(getTitle()).toBe('Edit finding');
    expect(queryButton('Delete finding')).not.toBeOnTheScreen();
  });

  test('cannot lose its signed photo', async () => {
    await pressButton('Photo 1 of 1');

    expect(getTitle()).toBe('Photo 1 of 1');
    expect(queryButton('Remove photo')).not.toBeOnTheScreen();
  });

  test('can be edited without changing the signed inspection, as its notice says', async () => {
    expect(
      getAlert('The signed report keeps this finding as it was at signing.'),
    ).toBeOnTheScreen();

    await enterText('Description', 'Guard bent');
    await pressButton('Save finding');
    expect(screen.getByText('Guard bent')).toBeOnTheScreen();

    await pressButton('Back');
    await openDrawerScreen('Home');
    await pressButton(/^Signed /);
    expect(screen.getByText('Guard missing')).toBeOnTheScreen();
  });
});

describe('with large text', () => {
  const defaultWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test("a field's error does not share a row with its counter", async () => {
    await launchFindingEditor(phone);
    await chooseOption('Low');

    await pressButton('Save finding');

    expect(screen.getByRole('alert')).not.toHaveStyle({ flex: 1 });
  });
});
