import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  goBackWithSystemControl,
  openDrawerScreen,
  pickOption,
  pressButton,
  pressButtonRepeatedly,
} from '../support/actions.js';
import { killAndRelaunchApp, setConnected } from '../support/phone.js';
import { getAlert, getButton, getTextInput, getTitle, listTexts } from '../support/queries.js';
import {
  createPhoneWithTemplate,
  getCard,
  launchTemplates,
  pressCardAction,
} from '../support/templates.js';

const LINES = [
  'Fire:',
  'Exits are clear',
  'Hoses are rolled',
  'Alarms are tested',
  'Signature: ______',
];

let phone;

async function previewLines(lines) {
  await enterText('Lines or cells', lines.join('\n'));
  await pressButton('Preview pasted text');
}

beforeEach(async () => {
  phone = await createPhoneWithTemplate();
  await launchTemplates(phone);
  await setConnected(phone, false);
  await pressButton('Import');
});

test('offline, pasting is offered in place of a file', () => {
  expect(getButton('Choose file')).toBeDisabled();
  expect(screen.getByText(/^You are offline.*paste its cells/)).toBeOnTheScreen();
});

test('pasted text survives a killed process', async () => {
  await enterText('Lines or cells', 'Fire\tExits are clear');

  await killAndRelaunchApp(phone);

  await openDrawerScreen('Templates');
  await pressButton('Import');
  expect(getTextInput('Lines or cells')).toHaveProp('value', 'Fire\tExits are clear');
});

test('pasted text survives Back from the preview and from the import', async () => {
  await previewLines(['Exits are clear']);

  await goBackWithSystemControl();
  await goBackWithSystemControl();

  await pressButton('Import');
  expect(getTextInput('Lines or cells')).toHaveDisplayValue('Exits are clear');
});

test('another column can hold the items', async () => {
  await previewLines(['Question\tPregunta', 'Exits are clear\tSalidas despejadas']);
  await pressButton('Change columns');

  await pickOption('What to check', /^B · Pregunta/);

  expect(getCard('Row 2').getByText('Salidas despejadas')).toBeOnTheScreen();
});

test('an item over 300 characters gets a message with its row', async () => {
  await previewLines(['Exits are clear', 'Hoses are rolled and '.repeat(15), 'Alarms are tested']);

  expect(getAlert(/^Row 2 is skipped .* 300 characters.* restore it/)).toBeOnTheScreen();
});

test('1,001 items are refused with the limit', async () => {
  await previewLines(Array.from({ length: 1001 }, (_, index) => `Valve ${index} is closed`));

  expect(getButton('Open in editor')).toBeDisabled();
  expect(screen.getByText(/^A template can have 1,000 items/)).toBeOnTheScreen();
});

describe('in the preview', () => {
  beforeEach(() => previewLines(LINES));

  test('a skipped row has its reason', async () => {
    await chooseOption('Skipped (1)');

    expect(screen.getByText('Row 5 · A field to fill in or sign')).toBeOnTheScreen();
  });

  test('a restored row reaches the editor', async () => {
    await chooseOption('Skipped (1)');

    await pressButton('Restore as item');

    await pressButton('Open in editor');
    expect(screen.getByText('Edit 4 items')).toBeOnTheScreen();
  });

  test('an item becomes the section of the items below it', async () => {
    await pressCardAction('Row 3', 'Make section');

    expect(listTexts(/^Row \d · 1 item$/)).toEqual(['Row 1 · 1 item', 'Row 3 · 1 item']);
  });

  test('a section becomes an item', async () => {
    await pressCardAction('Row 1', 'Make item');

    expect(screen.getByText('Row 1 · Required')).toBeOnTheScreen();
  });

  test('Undo restores only the row that was skipped last', async () => {
    await pressCardAction('Row 2', 'Skip row');
    await pressCardAction('Row 3', 'Skip row');

    await pressButton('Undo last row change');

    expect(listTexts(/ are /)).toEqual(['Hoses are rolled', 'Alarms are tested']);
  });

  test.each([
    ['Keep editing', 'Preview'],
    ['Discard', 'Import a checklist'],
  ])('Back asks after a row change, and %s leads to %s', async (answer, expectedTitle) => {
    await pressCardAction('Row 2', 'Skip row');
    await pressButton('Back');

    await pressButton(answer);

    expect(getTitle()).toBe(expectedTitle);
  });

  test('a double tap on Open in editor leaves one unsaved template', async () => {
    await pressButtonRepeatedly('Open in editor');

    await goBackWithSystemControl();
    expect(getTitle()).toBe('Templates');
    expect(listTexts('Not saved')).toHaveLength(1);
  });
});
