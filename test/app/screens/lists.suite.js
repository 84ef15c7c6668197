import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../../mobile/hooks/queries.js';
import {
  addFinding,
  addSiteWithZone,
  answerItems,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { enterText, openDrawerScreen, pickOption, pressButton } from '../support/actions.js';
import { createSignedInPhone, launchApp, suspendDatabase } from '../support/phone.js';
import { getButton, listTexts } from '../support/queries.js';
import { getList, scrollToRow } from '../support/scroll.js';

async function launchList(phone, screenName) {
  await launchApp(phone);
  await openDrawerScreen(screenName);
}

describe('Inspections', () => {
  const TODAYS_DRAFT = 'Dock · Depot';
  const YESTERDAYS_INSPECTION = 'Almacén · Plant South';
  const DECEMBERS_INSPECTION = 'Roof · Plant North';

  async function addInspection({ context }, title, date, status) {
    const [zoneName, siteName] = title.split(' · ');
    context.clock.setTime(`${date}T09:00:00.000+01:00`);
    const location = await addSiteWithZone(context, { siteName, zoneName });
    const draft = await startDraft(context, { location });
    if (status === 'completed') {
      await answerItems(context, draft);
      await signDraft(context, draft);
    }
  }

  function listTitles() {
    return listTexts(/ · (Depot|Plant \w+)$/);
  }

  beforeEach(async () => {
    const phone = await createSignedInPhone();
    await addInspection(phone, DECEMBERS_INSPECTION, '2026-12-31', 'completed');
    await addInspection(phone, YESTERDAYS_INSPECTION, '2027-01-06', 'completed');
    await addInspection(phone, TODAYS_DRAFT, '2027-01-07', 'draft');
    await launchList(phone, 'Inspections');
  });

  test('searches for every word, ignoring case and accents', async () => {
    await enterText('Search inspections', 'PLANT almacen');

    expect(listTitles()).toEqual([YESTERDAYS_INSPECTION]);
  });

  test.each([
    ['Site', 'Plant North', [DECEMBERS_INSPECTION]],
    ['Status', 'Draft', [TODAYS_DRAFT]],
    ['Date', 'Last 7 days', [TODAYS_DRAFT, YESTERDAYS_INSPECTION]],
    ['Date', 'December 2026', [DECEMBERS_INSPECTION]],
  ])('filters by %s "%s"', async (filterLabel, optionName, expectedTitles) => {
    await pickOption(filterLabel, optionName);

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('lists all, newest first, when filters that exclude each other are cleared', async () => {
    await pickOption('Status', 'Completed');
    await enterText('Search inspections', 'dock');
    expect(screen.getByText('No inspection matches your search and filters.')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(listTitles()).toEqual([TODAYS_DRAFT, YESTERDAYS_INSPECTION, DECEMBERS_INSPECTION]);
  });

  test('does not say that there are no inspections while cleared filters load', async () => {
    await enterText('Search inspections', 'turbine');
    suspendDatabase();

    await pressButton('Clear filters');

    expect(listTexts(/^No inspection/)).toEqual([]);
  });

  test('keeps its list and its search after a visit to an inspection', async () => {
    await enterText('Search inspections', 'roof');
    const list = getList();

    await pressButton(DECEMBERS_INSPECTION);
    await pressButton('Back');

    expect(list).toBeOnTheScreen();
    expect(listTitles()).toEqual([DECEMBERS_INSPECTION]);
  });
});

test('Inspections loads the next page at the end of the first', async () => {
  const phone = await createSignedInPhone();
  await startDraft(phone.context);
  const location = await addSiteWithZone(phone.context, { siteName: 'Depot', zoneName: 'Dock' });
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await startDraft(phone.context, { location });
  }
  await launchList(phone, 'Inspections');
  expect(getList().props.data).toHaveLength(PAGE_SIZE);

  await scrollToRow(PAGE_SIZE);

  expect(screen.getByText('Boiler Room · Plant North')).toBeOnTheScreen();
});

describe('Findings', () => {
  test('shows a finding’s severity, status and location', async () => {
    const phone = await createSignedInPhone();
    const draft = await startDraft(phone.context);
    await addFinding(phone.context, draft, { description: 'Guard missing', severity: 'low' });
    await launchApp(phone);

    await pressButton('Open findings: 1');

    expect(getButton('Guard missing')).toHaveTextContent(
      /Low.*Open.*Guard missing.*Boiler Room · Plant North/,
    );
  });

  test.each([
    ['an inspector’s own findings', 'inspector', ['Own finding']],
    ['all findings to a supervisor', 'supervisor', ['Colleague’s finding', 'Own finding']],
  ])('lists %s, newest first', async (_name, role, expectedDescriptions) => {
    const phone = await createSignedInPhone({ role });
    const ownDraft = await startDraft(phone.context);
    await addFinding(phone.context, ownDraft, { description: 'Own finding' });
    phone.services.clock.advanceTime(1000);
    const colleagueContext = { ...phone.context, userId: phone.context.createId() };
    const colleagueDraft = await startDraft(colleagueContext, { location: ownDraft });
    await addFinding(colleagueContext, colleagueDraft, { description: 'Colleague’s finding' });

    await launchList(phone, 'Findings');

    expect(listTexts(/ finding$/)).toEqual(expectedDescriptions);
  });
});
