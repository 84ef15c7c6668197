import { screen } from '@testing-library/react-native';

import { listRows } from '../../storedState.js';
import { createWorkbook } from '../../workbooks.js';
import {
  goBackWithSystemControl,
  pickOption,
  pressButton,
  pressButtonRepeatedly,
} from '../support/actions.js';
import { readFile } from '../support/files.js';
import { setConnected } from '../support/phone.js';
import { getAlert, getTextInput, getTitle } from '../support/queries.js';
import {
  createPhoneWithTemplate,
  getCard,
  launchTemplates,
  pressCardAction,
} from '../support/templates.js';

const CSV_FILE = { name: 'Fire_round.csv', content: 'Section,Question\nExits,Exits are clear\n' };

let phone;

async function importFile(file) {
  phone.services.documentPicker.queueDocument(file);
  await pressButton('Import');
  await pressButton('Choose file');
}

function toContent({ name, type, items }) {
  return { name, type, items: JSON.parse(items).map((item) => ({ ...item, id: null })) };
}

beforeEach(async () => {
  phone = await createPhoneWithTemplate();
  await launchTemplates(phone);
});

test('a file reaches the editor without becoming a saved template', async () => {
  await importFile(CSV_FILE);

  await pressButton('Open in editor');

  expect(getTextInput('Template name')).toHaveDisplayValue('Fire round');
  expect(await listRows(phone.context, 'templates')).toHaveLength(1);
});

test('a cancelled picker opens no preview', async () => {
  await pressButton('Import');

  await pressButton('Choose file');

  expect(getTitle()).toBe('Import a checklist');
});

test.each([
  ['going back', goBackWithSystemControl],
  ['opening the editor', () => pressButton('Open in editor')],
])('%s deletes the copy of the file', async (_, leavePreview) => {
  await importFile(CSV_FILE);

  await leavePreview();

  expect(phone.services.disk.listTemporaryFiles()).toEqual([]);
});

test('another sheet is shown without the corrections of the first', async () => {
  const content = await createWorkbook({
    Fire: [['Question'], ['Exits are clear'], ['Hoses are rolled']],
    Ladders: [['Question'], ['Rungs are dry']],
  });
  await importFile({ name: 'Rounds.xlsx', content });
  await pressCardAction('Row 2', 'Skip row');

  await pickOption('Sheet 1 of 2', 'Ladders');

  expect(getCard('Row 2').getByText('Rungs are dry')).toBeOnTheScreen();
});

test('a refused file gets its cause and remedy', async () => {
  await importFile({ name: 'Fire.pdf', content: '%PDF-1.7\n' });

  expect(screen.getByText(/^This file is a PDF.*paste it\.$/)).toBeOnTheScreen();
});

test('Retry sends the same file once the server is reachable', async () => {
  phone.server.switches.offline = true;
  await importFile(CSV_FILE);
  phone.server.switches.offline = false;

  await pressButton('Retry');

  expect(screen.getByText('Exits are clear')).toBeOnTheScreen();
});

test('importing an exported template gives the same template', async () => {
  await pressButton('Export');
  const [{ uri }] = phone.services.sharing.sharedFiles;

  await importFile({ name: 'Copy.xlsx', content: readFile(uri) });
  await pressButton('Open in editor');
  await pressButton('Save');

  const [original, copy] = (await listRows(phone.context, 'templates')).map(toContent);
  expect(copy).toEqual(original);
});

test('a double tap on Export shares one file', async () => {
  await pressButtonRepeatedly('Export');

  expect(phone.services.sharing.sharedFiles).toHaveLength(1);
});

test('offline, Export says that it needs a network', async () => {
  await setConnected(phone, false);

  await pressButton('Export');

  expect(getAlert(/^You are offline\. Connect/)).toBeOnTheScreen();
});
