import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../../mobile/hooks/queries.js';
import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { saveFindingDraftFields } from '../../../mobile/operations/findingDrafts.js';
import { getBodyText } from '../../report/html.js';
import {
  addFinding,
  addSiteWithZone,
  answerItems,
  createFindingTarget,
  PLAN_FIELDS,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { setFindingStatus } from '../../storedState.js';
import { createPhoneWithFinding } from '../support/actionPlans.js';
import {
  enterText,
  openDrawerScreen,
  pickOption,
  pressButton,
  pressControl,
} from '../support/actions.js';
import { readFile } from '../support/files.js';
import { createPhoneWithDraft, launchApp } from '../support/phone.js';
import { getButton, getTextInput, listTexts, queryButton } from '../support/queries.js';
import { getList, scrollToRow } from '../support/scroll.js';
import { addColleaguePhone, syncPhones } from '../support/sync.js';

async function launchTracker(phone) {
  await launchApp(phone);
  await pressButton('Findings');
}

describe('with findings in every status', () => {
  const listHazards = () => listTexts(/ hazard$/).map((text) => text.replace(' hazard', ''));

  beforeEach(async () => {
    const phone = await createPhoneWithDraft();
    const { context, draft, user } = phone;
    const location = await addSiteWithZone(context, { siteName: 'Almacén', zoneName: 'Dock' });
    const otherDraft = await startDraft(context, { location });
    for (const [name, severity, status, plan, findingDraft = draft] of [
      ['Spill', 'low', 'in_progress', { dueDate: '2027-01-04', responsible: 'Stores' }],
      ['Exit', 'critical', 'open', null],
      ['Cable', 'medium', 'in_progress', { dueDate: '2027-01-20', responsible: user.displayName }],
      ['Guard', 'high', 'done', { dueDate: '2027-01-02' }, otherDraft],
      ['Ladder', 'critical', 'closed', {}],
    ]) {
      const fields = { description: `${name} hazard`, severity, immediateAction: 'Fenced off' };
      const target = await addFinding(context, findingDraft, fields);
      if (plan) {
        await saveActionPlanFields(context, { ...target, fields: { ...PLAN_FIELDS, ...plan } });
      }
      await setFindingStatus(context, target, status);
    }
    phone.services.networkStatus.setConnected(false);
    await launchTracker(phone);
  });

  test('lists those not closed, overdue first and then by severity', () => {
    expect(listHazards()).toEqual(['Spill', 'Exit', 'Guard', 'Cable']);
    expect(screen.getByText('4 findings · 1 overdue · 1 needs a plan')).toBeOnTheScreen();
  });

  test('says on each card what the finding is waiting for', () => {
    expect(getButton('Spill hazard')).toHaveTextContent(/3 days overdue.*Plant North · Stores/);
    expect(getButton('Exit hazard')).toHaveTextContent(/Needs a plan/);
    expect(getButton('Cable hazard')).toHaveTextContent(/Due 20 Jan/);
    expect(getButton('Guard hazard')).toHaveTextContent(/Ready to close/);
  });

  test.each([
    ['status', () => pickOption('Status', 'Closed'), 'Ladder'],
    ['severity', () => pickOption('Severity', 'Critical'), 'Exit'],
    ['site', () => pickOption('Site', 'Almacén'), 'Guard'],
    ['Overdue', () => pressControl('checkbox', 'Overdue'), 'Spill'],
    ['Mine', () => pressControl('checkbox', 'Mine'), 'Cable'],
    ['a search', () => enterText('Search findings', 'ALMACEN haz'), 'Guard'],
  ])('narrows the list and its summary by %s', async (_name, applyFilter, expectedHazard) => {
    await applyFilter();

    expect(listHazards()).toEqual([expectedHazard]);
    expect(screen.getByText(/^1 finding\b/)).toBeOnTheScreen();
  });

  test('offers to clear filters that match nothing', async () => {
    await enterText('Search findings', 'turbine');

    await pressButton('Clear filters');

    expect(listHazards()).toHaveLength(4);
  });

  test.each([
    ['Open findings', 4],
    ['Overdue action plans', 1],
  ])('lists as many as Home’s %s, whatever was filtered before', async (label, count) => {
    await enterText('Search findings', 'cable');
    await openDrawerScreen('Home');

    await pressButton(`${label}: ${count}`);

    expect(listHazards()).toHaveLength(count);
  });

  test('keeps its filter and shows the change after a visit to a plan', async () => {
    await pickOption('Severity', 'Low');
    await pressButton('Spill hazard');
    await pressButton('Mark done');

    await pressButton('Back');

    expect(listHazards()).toEqual(['Spill']);
    expect(getButton('Spill hazard')).toHaveTextContent(/Ready to close/);
  });

  test('builds the follow-up PDF of the current filter, and names that filter', async () => {
    await pickOption('Site', 'Almacén');

    await pressButton('Follow-up PDF');

    const html = readFile(screen.getByLabelText('Report preview').props.uri).toString();
    expect(new Set(getBodyText(html).match(/\w+ hazard/g))).toEqual(new Set(['Guard hazard']));
    expect(getBodyText(html)).toContain('Almacén · Not closed · Recorded by or assigned to');
  });
});

test('loads one page at a time, but counts every finding', async () => {
  const phone = await createPhoneWithDraft();
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await addFinding(phone.context, phone.draft);
  }
  await launchTracker(phone);
  expect(getList().props.data).toHaveLength(PAGE_SIZE);
  expect(screen.getByText('31 findings · 31 need a plan')).toBeOnTheScreen();

  await scrollToRow(PAGE_SIZE - 1);

  expect(getList().props.data).toHaveLength(PAGE_SIZE + 1);
});

test('leads to the closed findings when no other is left', async () => {
  const transitions = ['start', 'markDone', 'close'];
  await launchTracker(await createPhoneWithFinding({ role: 'supervisor', transitions }));

  await pressButton('Show closed findings');

  expect(getButton(/Pallets block/)).toHaveTextContent(/Closed today/);
});

test('leads to an unsaved finding whose inspection is completed', async () => {
  const phone = await createPhoneWithDraft();
  const { context, draft } = phone;
  await answerItems(context, draft);
  await signDraft(context, draft);
  const target = createFindingTarget(context, draft);
  await saveFindingDraftFields(context, { target, fields: { description: 'Loose rail' } });
  await launchTracker(phone);

  await pressButton(/Loose rail/);

  expect(getTextInput('Description')).toHaveDisplayValue('Loose rail');
});

describe('the Inspector filter of Inspections', () => {
  test('shows a supervisor one member’s inspections', async () => {
    const phone = await createPhoneWithDraft();
    await syncPhones(phone);
    const supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
    const location = await addSiteWithZone(supervisorPhone.context, { siteName: 'Depot' });
    await startDraft(supervisorPhone.context, { location });
    await launchApp(supervisorPhone);
    await openDrawerScreen('Inspections');

    await pickOption('Inspector', phone.user.displayName);

    expect(listTexts(/^Boiler Room/)).toEqual(['Boiler Room · Plant North']);
  });

  test('is not offered to an inspector', async () => {
    await launchApp(await createPhoneWithDraft());

    await openDrawerScreen('Inspections');

    expect(queryButton('Inspector')).not.toBeOnTheScreen();
  });
});
