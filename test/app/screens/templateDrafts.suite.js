import { screen } from '@testing-library/react-native';

import { reviseTemplate } from '../../scenarios.js';
import { enterText, goBackWithSystemControl, pressButton, typeText } from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { killApp, suspendDatabase } from '../support/phone.js';
import { getAlert, getTextInput, getTitle, listTexts } from '../support/queries.js';
import { addColleaguePhone, resumeApp, syncPhones } from '../support/sync.js';
import {
  createPhoneWithTemplate,
  getCard,
  launchTemplateEditor,
  launchTemplates,
  readTemplate,
} from '../support/templates.js';

let phone;

beforeEach(async () => {
  phone = await createPhoneWithTemplate();
  await launchTemplateEditor(phone);
});

describe('after an edit and Back', () => {
  beforeEach(async () => {
    await typeText('Template name', ' and pi');
    await goBackWithSystemControl();
  });

  test('the list marks the template, and the editor shows the edit again', async () => {
    await pressButton('Unsaved changes');

    expect(getTextInput('Template name')).toHaveDisplayValue('Boilers and pi');
  });

  test.each([
    ['Discard', 'Boilers'],
    ['Keep editing', 'Boilers and pi'],
  ])('answering %s to Discard leaves the name "%s"', async (answer, expectedName) => {
    await pressButton('Discard');
    await pressButton(answer);

    await pressButton('Edit');

    expect(getTextInput('Template name')).toHaveDisplayValue(expectedName);
  });
});

test('Cancel discards the edits after a question', async () => {
  await enterText('Template name', 'Pipes');
  await pressButton('Cancel');

  await pressButton('Discard');

  expect(getTitle()).toBe('Templates');
  expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
});

test('a half-typed item survives backgrounding and a killed process', async () => {
  await pressButton('Section B');
  await pressButton('Add item');
  await typeText('What to check', 'Gau');
  await resumeApp();
  await typeText('What to check', 'ge re');
  await killApp();

  await launchTemplateEditor(phone);
  await pressButton('Section B');

  expect(getCard('Item 6').getByText('Gauge re')).toBeOnTheScreen();
});

test('a new template is listed as not saved after a killed process', async () => {
  await pressButton('Back');
  await pressButton('New template');
  await typeText('Template name', 'Ladd');
  await killApp();

  await launchTemplates(phone);

  expect(getCard('Ladd').getByText('Not saved')).toBeOnTheScreen();
});

describe('when storage is slower than typing', () => {
  async function countChangedRows() {
    return (await phone.context.database.queryOne('SELECT total_changes() AS rowCount')).rowCount;
  }

  async function typeTwoItems() {
    await pressButton('Section B');
    await pressButton('Add item');
    const resumeDatabase = suspendDatabase();
    await typeText('What to check', 'Pump 1');
    await pressButton('Add another');
    await typeText('What to check', 'Pump 2');
    await pressButton('Back');
    await runUntilIdle(resumeDatabase);
  }

  test('each item is stored whole', async () => {
    await typeTwoItems();

    expect(listTexts(/^P/)).toEqual(['Pump 1', 'Pump 2']);
  });

  test('only the last text of each item is written', async () => {
    await enterText('Template name', 'Edited');
    const previousRowCount = await countChangedRows();

    await typeTwoItems();

    expect(await countChangedRows()).toBe(previousRowCount + 2);
  });
});

describe('when the disk is full', () => {
  beforeEach(async () => {
    await pressButton('Section B');
    await pressButton('Add item');
    phone.services.disk.isFull = true;
    await enterText('What to check', 'Gauge reads zero');
  });

  test('Add another keeps the text, with a message', async () => {
    await pressButton('Add another');

    expect(getAlert(/storage is full/)).toBeOnTheScreen();
    expect(getTextInput('What to check')).toHaveDisplayValue('Gauge reads zero');
  });

  test('Back saves the text once there is space', async () => {
    phone.services.disk.isFull = false;

    await pressButton('Back');

    expect(getCard('Item 6').getByText('Gauge reads zero')).toBeOnTheScreen();
  });
});

describe('when a pull brings a newer version', () => {
  beforeEach(async () => {
    await enterText('Template name', 'My boilers');
    const colleague = await addColleaguePhone(phone, { role: 'supervisor' });
    await reviseTemplate(colleague.context, phone.template, {
      name: 'Their boilers',
      deletedItemIds: [phone.template.items[0].id],
    });
    await syncPhones(colleague);
    await resumeApp();
  });

  test('the edits stay, under a notice', () => {
    expect(getAlert(/^Version 2 was saved on another phone/)).toBeOnTheScreen();
    expect(getTextInput('Template name')).toHaveDisplayValue('My boilers');
    expect(listTexts(/^Section [AB]$/)).toEqual(['Section A', 'Section B']);
  });

  test.each([
    ['Keep editing', { name: 'Their boilers', version: 2 }],
    ['Replace', { name: 'My boilers', version: 3 }],
  ])('Save asks first, and %s leaves %j', async (answer, expectedFields) => {
    await pressButton('Save');
    expect(getTitle()).toBe('Replace version 2?');

    await pressButton(answer);

    expect(await readTemplate(phone)).toMatchObject(expectedFields);
  });
});
