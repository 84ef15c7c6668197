import { screen } from '@testing-library/react-native';

import { addTemplate } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  chooseOption,
  enterText,
  openDrawerScreen,
  pressButton,
  pressButtonRepeatedly,
} from '../support/actions.js';
import { createSignedInPhone, launchApp, setConnected } from '../support/phone.js';
import { getAlert, listLabels, listTexts } from '../support/queries.js';
import {
  createPhoneWithTemplate,
  getCard,
  launchTemplates,
  readTemplate,
} from '../support/templates.js';

test('an inspector’s menu has no Templates', async () => {
  await launchApp(await createSignedInPhone());

  await pressButton('Menu');

  expect(listLabels('menuitem')).toContain('Sites');
  expect(listLabels('menuitem')).not.toContain('Templates');
});

describe('an offline supervisor', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithTemplate();
    await addTemplate(phone.context, { name: 'Éclairage du quai', type: 'walkthrough' });
    await launchTemplates(phone);
    phone.server.switches.offline = true;
    await setConnected(phone, false);
  });

  test('searches by name, ignoring case and accents', async () => {
    await enterText('Search templates', 'QUAI eclair');

    expect(listTexts(/Boilers|quai/)).toEqual(['Éclairage du quai']);
  });

  test('creates a template', async () => {
    await pressButton('New template');
    await enterText('Template name', 'Ladders');
    await chooseOption('Walkthrough');
    await pressButton('Add section');
    await enterText('Section name', 'Rungs');
    await pressButton('Add item');
    await enterText('What to check', 'Rungs are dry');
    await pressButton('Done');
    await pressButton('Done');

    await pressButton('Save');

    expect(getCard('Ladders').getByText('Walkthrough · 1 item · version 1')).toBeOnTheScreen();
  });

  test('cannot save an empty template', async () => {
    await pressButton('New template');

    await pressButton('Save');

    expect(
      getAlert('This template is empty. Add a section with at least one item.'),
    ).toBeOnTheScreen();
    expect(getAlert('Fill in this field.')).toBeOnTheScreen();
  });

  test('leaves no draft by opening a new template and going back', async () => {
    await pressButton('New template');

    await pressButton('Back');

    expect(await listRows(phone.context, 'templateDrafts')).toEqual([]);
  });

  test('makes one copy with a double tap on Duplicate', async () => {
    await pressButtonRepeatedly('Duplicate', 2, getCard('Boilers'));
    await pressButton('Save');

    expect(listTexts(/^Boilers/)).toEqual(['Boilers', 'Boilers (copy)']);
    expect(getCard('Boilers (copy)').getByText('Physical · 5 items · version 1')).toBeOnTheScreen();
  });

  describe('who has deactivated a template', () => {
    beforeEach(async () => {
      await pressButton('Deactivate', getCard('Boilers'));
      await pressButton('Deactivate');
    });

    test('is not offered it for a new inspection', async () => {
      await openDrawerScreen('Home');
      await pressButton('New inspection');

      await chooseOption('Physical');

      expect(screen.getByText('No templates of this type')).toBeOnTheScreen();
    });

    test('reactivates it with no new version', async () => {
      expect(getCard('Boilers').getByText('Inactive')).toBeOnTheScreen();

      await pressButton('Reactivate');

      expect(await readTemplate(phone)).toMatchObject({ active: true, version: 1 });
    });
  });
});
