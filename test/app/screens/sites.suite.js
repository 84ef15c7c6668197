import { fireEvent, screen } from '@testing-library/react-native';

import { addSiteWithZone, startDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  enterText,
  goBackWithSystemControl,
  pressButton,
  pressButtonRepeatedly,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { createSignedInPhone, killApp, launchApp, suspendDatabase } from '../support/phone.js';
import {
  getButton,
  getFieldErrors,
  getTextInput,
  getTitle,
  listTexts,
} from '../support/queries.js';

let phone;
let location;

beforeEach(async () => {
  phone = await createSignedInPhone();
  location = await addSiteWithZone(phone.context);
});

async function launchSites() {
  await launchApp(phone);
  await pressButton('Sites');
}

describe('Add site', () => {
  beforeEach(async () => {
    await launchSites();
    await pressButton('Add site');
  });

  test.each([
    ['is blank', '  ', 'Fill in this field.'],
    ['has 81 characters', 'x'.repeat(81), 'Shorten this to 80 characters or fewer.'],
    ['is taken', ' plant NORTH ', '“Plant North” already exists. Choose another name.'],
  ])('keeps a name that %s, with a message under it', async (_name, name, expectedMessage) => {
    await enterText('Site name', name);

    await pressButton('Save');

    expect(getFieldErrors()).toEqual({ 'Site name': expectedMessage });
    expect(getTextInput('Site name')).toHaveProp('value', name);
  });

  test('creates one site for a double tap', async () => {
    await enterText('Site name', 'Plant South');

    await pressButtonRepeatedly('Save');

    expect(listTexts(/^Plant /)).toEqual(['Plant North', 'Plant South']);
  });

  test('closes even if the keyboard changes the text during the save', async () => {
    await enterText('Site name', 'Plant South');
    const resumeDatabase = suspendDatabase();
    await pressButton('Save');

    await enterText('Site name', 'Plant South ');
    await runUntilIdle(resumeDatabase);

    expect(getTitle()).toBe('Sites');
  });

  test.each([
    ['keeps', 'the system’s Back', goBackWithSystemControl, 'Plant So'],
    ['keeps', 'a restart', () => killApp().then(launchSites), 'Plant So'],
    ['forgets', 'Cancel', () => pressButton('Cancel'), ''],
    ['forgets', 'Save', () => pressButton('Save'), ''],
  ])('%s the typed name after %s', async (_verb, _name, closeDialog, expectedName) => {
    await enterText('Site name', 'Plant So');

    await closeDialog();
    await pressButton('Add site');

    expect(getTextInput('Site name')).toHaveDisplayValue(expectedName);
  });
});

test('renames a zone, starting from its current name', async () => {
  await launchSites();

  await pressButton('Rename Boiler Room');
  expect(getTextInput('Zone name')).toHaveDisplayValue('Boiler Room');
  await enterText('Zone name', 'Pump Room');
  await pressButton('Save');

  expect(listTexts(/ Room$/)).toEqual(['Pump Room']);
});

test('shows a name that looks like translation syntax as it was typed', async () => {
  const siteName = '$t(common.back) {{name}}';
  await addSiteWithZone(phone.context, { siteName });
  await launchSites();

  await pressButton(`Delete ${siteName}`);

  expect(screen.getByText(`“${siteName}” and its zones will be deleted.`)).toBeOnTheScreen();
});

test('searches sites and zones once there are more than eight', async () => {
  for (const zoneName of ['Almacén', 'Dock', 'Roof', 'Yard']) {
    await addSiteWithZone(phone.context, { siteName: `Plant ${zoneName[0]}`, zoneName });
  }
  await launchSites();

  await enterText('Search sites', 'almacen');

  expect(listTexts(/^Plant |Almacén/)).toEqual(['Plant A', 'Almacén']);
});

describe('Delete', () => {
  test('removes an unused site with its zones', async () => {
    await launchSites();

    await pressButton('Delete Plant North');
    await pressButton('Delete');

    expect(screen.getByText(/^No sites yet\./)).toBeOnTheScreen();
  });

  test('changes nothing if it is cancelled', async () => {
    await launchSites();

    await pressButton('Delete Boiler Room');
    await pressButton('Cancel');

    expect(screen.getByText('Boiler Room')).toBeOnTheScreen();
  });

  test('still works on both rows after a glove presses two at once', async () => {
    await launchSites();
    const buttons = [getButton('Delete Plant North'), getButton('Delete Boiler Room')];
    await runUntilIdle(() => buttons.forEach((button) => fireEvent.press(button)));
    await pressButton('Cancel');

    await pressButton('Delete Boiler Room');
    await pressButton('Delete');
    await pressButton('Delete Plant North');

    expect(getTitle()).toBe('Delete site?');
  });

  test.each([
    ['sites', 'Plant North'],
    ['zones', 'Boiler Room'],
  ])('offers to archive %s that an inspection uses', async (tableName, name) => {
    await startDraft(phone.context, { location });
    await launchSites();

    await pressButton(`Delete ${name}`);
    await pressButton('Archive');

    expect(getButton(`Restore ${name}`)).toBeOnTheScreen();
    expect(await listRows(phone.context, tableName)).toMatchObject([
      { archived: 1, deletedAt: null },
    ]);
  });
});

test('restores an archived site', async () => {
  await startDraft(phone.context, { location });
  await launchSites();
  await pressButton('Delete Plant North');
  await pressButton('Archive');

  await pressButton('Restore Plant North');

  expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
});
