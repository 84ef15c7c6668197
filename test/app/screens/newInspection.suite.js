import { screen } from '@testing-library/react-native';

import { setLocationArchived } from '../../../mobile/operations/locations.js';
import { buildTemplate } from '../../builders.js';
import { failWithNetworkError } from '../../fakes/httpAdapter.js';
import { addSiteWithZone, addTemplate, startDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  chooseOption,
  enterText,
  openPicker,
  pickOption,
  pressButton,
  signIn,
} from '../support/actions.js';
import {
  createPhone,
  createSignedInPhone,
  interceptRequests,
  launchApp,
} from '../support/phone.js';
import { getAlert, getButton, getFieldErrors, getTitle, listLabels } from '../support/queries.js';

const templates = [
  buildTemplate({ name: 'Boilers', type: 'physical' }),
  buildTemplate({ name: 'Retired', type: 'physical', active: false }),
  buildTemplate({ name: 'Housekeeping', type: 'walkthrough', version: 3 }),
];

let phone;
let context;

beforeEach(async () => {
  phone = await createSignedInPhone({ templates });
  context = phone.context;
});

async function launchNewInspection() {
  await launchApp(phone);
  await pressButton('New inspection');
}

function archiveLocation(entityType, id) {
  return setLocationArchived(context, { entityType, id, archived: true });
}

test('shows a message under each field that is not chosen', async () => {
  await launchNewInspection();

  await pressButton('Start');

  expect(getFieldErrors()).toEqual({
    Type: 'Choose Physical or Walkthrough.',
    Site: 'Choose a site, or add one.',
    Zone: 'Choose a zone, or add one.',
    Template: 'Choose a template.',
  });
});

test('starts a draft with no network, at a site and zone added on this screen', async () => {
  phone.services.networkStatus.setConnected(false);
  await launchNewInspection();
  await chooseOption('Walkthrough');
  await pickOption('Template', 'Housekeeping');
  await pressButton('Add site');
  await enterText('Site name', 'Plant South');
  await pressButton('Save');
  await pressButton('Add zone');
  await enterText('Zone name', 'Dock');
  await pressButton('Save');

  await pressButton('Start');
  await pressButton('Back');

  expect(getTitle()).toBe('Home');
  expect(screen.getByText('Dock · Plant South')).toBeOnTheScreen();
  expect(await listRows(context, 'inspections')).toMatchObject([
    { status: 'draft', type: 'walkthrough', templateVersion: 3, syncState: 'local' },
  ]);
});

describe('the template', () => {
  test('is one of the active templates of the chosen type', async () => {
    await launchNewInspection();

    await chooseOption('Physical');
    await openPicker('Template');

    expect(listLabels('radio')).toEqual(['Boilers, 2 items']);
  });

  test('is any active template until a type is chosen', async () => {
    await launchNewInspection();

    await openPicker('Template');

    expect(listLabels('radio')).toEqual([
      'Boilers, Physical · 2 items',
      'Housekeeping, Walkthrough · 2 items',
    ]);
  });

  test('selects its type', async () => {
    await launchNewInspection();

    await pickOption('Template', 'Housekeeping');

    expect(screen.getByRole('radio', { name: 'Walkthrough' })).toBeChecked();
  });

  test('is cleared by another type, but not by a second tap on the same', async () => {
    await launchNewInspection();
    await chooseOption('Physical');
    await pickOption('Template', 'Boilers');

    await chooseOption('Physical');
    expect(getButton('Template: Boilers')).toBeOnTheScreen();

    await chooseOption('Walkthrough');
    await pressButton('Start');
    expect(getFieldErrors()).toMatchObject({ Template: 'Choose a template.' });
  });

  test('can be searched for among more than eight', async () => {
    for (let number = 1; number <= 8; number += 1) {
      await addTemplate(context, { name: `Crane ${number}` });
    }
    await launchNewInspection();
    await chooseOption('Physical');
    await openPicker('Template');

    await enterText('Search', 'crane 7');

    expect(listLabels('radio')).toEqual(['Crane 7, 2 items']);
  });

  test('is downloaded by Retry if the first sync failed', async () => {
    const newPhone = createPhone({ templates });
    const httpAdapter = interceptRequests(newPhone, '/sync', failWithNetworkError);
    await launchApp(newPhone);
    await signIn(newPhone);
    await pressButton('New inspection');
    await chooseOption('Physical');
    expect(getAlert(/^This phone has no templates yet\./)).toBeOnTheScreen();
    httpAdapter.mockRestore();

    await pressButton('Retry');

    expect(getButton('Template: Choose a template')).toBeEnabled();
  });
});

describe('the site and zone', () => {
  test('start at the last site and no zone', async () => {
    await addSiteWithZone(context, { siteName: 'Depot' });
    await startDraft(context);

    await launchNewInspection();

    expect(getButton('Site: Plant North')).toBeOnTheScreen();
    expect(getButton('Zone: Choose a zone')).toBeOnTheScreen();
  });

  test('do not include an archived site, even if it was the last', async () => {
    await addSiteWithZone(context, { siteName: 'Depot' });
    await archiveLocation('sites', (await startDraft(context)).siteId);
    await launchNewInspection();

    await pressButton('Site: Choose a site');

    expect(listLabels('radio')).toEqual(['Depot']);
  });

  test('do not include an archived zone', async () => {
    await archiveLocation('zones', (await startDraft(context)).zoneId);

    await launchNewInspection();

    expect(getButton('Zone: No zones yet')).toBeDisabled();
  });

  test('always belong together: another site clears the zone', async () => {
    await addSiteWithZone(context, { siteName: 'Depot', zoneName: 'Dock' });
    await startDraft(context);
    await launchNewInspection();
    await pickOption('Zone', 'Boiler Room');

    await pickOption('Site', 'Depot');
    await pressButton('Start');

    expect(getFieldErrors()).toMatchObject({ Zone: 'Choose a zone, or add one.' });
  });
});
