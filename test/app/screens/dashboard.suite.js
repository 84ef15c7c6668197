import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildItems, buildTemplate } from '../../builders.js';
import {
  addFinding,
  addSiteWithZone,
  answerItems,
  reviseTemplate,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { addSchedule } from '../../schedules.js';
import { openDrawerScreen, pickOption, pressButton } from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { createSignedInPhone, launchApp, setConnected } from '../support/phone.js';
import { getButton, listLabels, listTexts } from '../support/queries.js';
import { addSecondPhone, syncPhones } from '../support/sync.js';

async function launchDashboardOffline(phone) {
  phone.services.networkStatus.setConnected(false);
  await launchApp(phone);
  await openDrawerScreen('Dashboard');
}

test("is not in an inspector's drawer", async () => {
  await launchApp(await createSignedInPhone());

  await pressButton('Menu');

  expect(listLabels('menuitem')).not.toContain('Dashboard');
});

test("is next to Home in a supervisor's menu", async () => {
  await launchApp(await createSignedInPhone({ role: 'supervisor' }));

  await pressButton('Menu');

  expect(listLabels('menuitem').slice(0, 2)).toEqual(['Home', 'Dashboard']);
});

describe('after an inspection with one failed item of two', () => {
  let phone;
  let draft;

  beforeEach(async () => {
    const template = buildTemplate({ items: buildItems([2]) });
    phone = await createSignedInPhone({ role: 'supervisor', templates: [template] });
    draft = await startDraft(phone.context, { template });
    await answerItems(phone.context, draft, ['noncompliant', 'compliant']);
    await addFinding(phone.context, draft);
    await addFinding(phone.context, draft, { severity: 'low', description: 'The sign is faded' });
    await signDraft(phone.context, draft);
  });

  test('each card says that another site has nothing', async () => {
    await addSiteWithZone(phone.context, { siteName: 'Plant South' });
    await launchDashboardOffline(phone);

    await pickOption('Site', 'Plant South');

    expect(listTexts(/^No /)).toEqual([
      'No inspections were signed in this period. Try a longer one.',
      'No findings are open.',
      'No action plans are overdue.',
      'No rounds were due in this period. Set them up in Schedules.',
      'No items failed in this period.',
      'No findings were closed in this period.',
    ]);
  });

  test("the trend's text alternative follows the period", async () => {
    await launchDashboardOffline(phone);

    await pickOption('Period', 'Last 12 months');

    expect(listLabels('img')).toContain('Score trend. January 2027: 50%');
  });

  test("a tap on the trend's point opens the inspections of its week", async () => {
    await launchDashboardOffline(phone);
    const chart = screen.getByRole('img', { name: /^Score trend/ });
    await runUntilIdle(() =>
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } }),
    );

    const column = within(chart).getByRole('button', { includeHiddenElements: true });
    await runUntilIdle(() => fireEvent.press(column));

    expect(listTexts(/All sites$|^Boiler Room/)).toEqual([
      '1 Jan – 7 Jan 2027 · All sites',
      'Boiler Room · Plant North',
    ]);
  });

  test('a cell of the open findings lists only its own', async () => {
    await launchDashboardOffline(phone);

    await pressButton('Low, 0 to 7 days old: 1 finding');

    expect(listTexts(/^The sign|^Pallets/)).toEqual(['The sign is faded']);
  });

  test('a round that is done leads to its inspection', async () => {
    const { siteId, zoneId, template } = draft;
    await addSchedule(phone.context, { siteId, zoneId, templateId: template.id });
    await launchDashboardOffline(phone);

    await pressButton('Done: 1');
    await pressButton(/^Boiler Room/);

    expect(getButton('Report')).toBeOnTheScreen();
  });

  test('a new phone downloads the text of a failed item that its template has lost', async () => {
    await reviseTemplate(phone.context, draft.template, { deletedItemIds: [draft.items[0].id] });
    await syncPhones(phone);
    const newPhone = await addSecondPhone(phone);
    await launchDashboardOffline(newPhone);

    await setConnected(newPhone, true);

    expect(getButton(/^Item 1: 1 time/)).toBeOnTheScreen();
  });
});
