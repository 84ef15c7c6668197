import { screen } from '@testing-library/react-native';

import { updateSyncPosition } from '../../../mobile/database/syncPosition.js';
import { setLocationArchived } from '../../../mobile/operations/locations.js';
import { deleteSchedule, startRound } from '../../../mobile/operations/schedules.js';
import { buildTeam, buildTemplate } from '../../builders.js';
import { addSiteWithZone } from '../../scenarios.js';
import { addSchedule, editSchedule } from '../../schedules.js';
import { listRows } from '../../storedState.js';
import {
  answerItem,
  openDrawerScreen,
  openPicker,
  pickDate,
  pickOption,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
} from '../support/actions.js';
import { advanceTimers } from '../support/idle.js';
import { createSignedInPhone, launchApp } from '../support/phone.js';
import { getButton, getTitle, listTexts, queryButton } from '../support/queries.js';
import {
  addColleaguePhone,
  addSecondPhone,
  listComparedValues,
  listProblemLabels,
  openSyncScreen,
  resumeApp,
  syncPhones,
  updateUser,
} from '../support/sync.js';
import { addTeamMember } from '../support/team.js';

const LOCATION_NAME = 'Boiler Room · Plant North';

let phone;
let subject;

beforeEach(async () => {
  const template = buildTemplate({ name: 'Fire safety' });
  const team = buildTeam({ timeZone: 'Europe/Athens' });
  phone = await createSignedInPhone({ role: 'supervisor', team, templates: [template] });
  subject = { ...(await addSiteWithZone(phone.context)), templateId: template.id };
});

async function launchEditor() {
  await launchApp(phone);
  await pressButton('All schedules');
  await pressButton('Edit schedule');
}

describe('Home', () => {
  test('opens one draft after a double tap on Start', async () => {
    await addSchedule(phone.context, subject);
    await launchApp(phone);

    await pressButtonRepeatedly('Start');

    expect(screen.getByText('Item 1')).toBeOnTheScreen();
    expect(await listRows(phone.context, 'inspections')).toHaveLength(1);
  });

  test('does not point a new user to New inspection while a round is due', async () => {
    await addSchedule(phone.context, subject);

    await launchApp(phone);

    expect(listTexts(/Due today|No inspections yet/)).toEqual(['Due today']);
  });

  test('shows a started round once, with its progress', async () => {
    await addSchedule(phone.context, subject);
    await launchApp(phone);

    await pressButton('Start');
    await answerItem(1, 'Compliant');
    await pressButton('Back');

    expect(listTexts(LOCATION_NAME)).toHaveLength(1);
    expect(screen.getByLabelText(`${LOCATION_NAME} · Fire safety`)).toHaveTextContent(
      /1\/\d+.*Due today.*Continue/,
    );
  });

  test('lists a started round as a draft while the first sync hides the rounds', async () => {
    const { id: scheduleId } = await addSchedule(phone.context, subject);
    await startRound(phone.context, { scheduleId });
    await updateSyncPosition(phone.context.database, { lastSyncAt: null });
    phone.services.networkStatus.setConnected(false);

    await launchApp(phone);

    expect(listTexts(/not on this phone yet|Drafts/)).toEqual([
      'Your team’s work is not on this phone yet.',
      'Drafts',
    ]);
  });

  test("turns a round overdue at the team's midnight, an hour before the phone's", async () => {
    await addSchedule(phone.context, subject);
    await launchApp(phone);
    expect(screen.getByText('Due today')).toBeOnTheScreen();

    phone.context.clock.setTime('2027-01-07T23:00:00.000+01:00');
    await advanceTimers(60_000);

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });

  test("shows a supervisor three of the team's rounds, and their number", async () => {
    const { id: inspectorId } = addTeamMember(phone);
    for (const interval of ['daily', 'weekly', 'monthly', 'yearly']) {
      await addSchedule(phone.context, { ...subject, inspectorId, interval });
    }

    await launchApp(phone);

    expect(listTexts(/rounds due/)).toEqual(['Team’s rounds due (4)']);
    expect(listTexts(/Luis Vega$/)).toHaveLength(3);
  });
});

test("an inspector finds a colleague's schedule only on Schedules, and cannot edit it", async () => {
  await addSchedule(phone.context, subject);
  await syncPhones(phone);
  await launchApp(await addColleaguePhone(phone));
  expect(listTexts(LOCATION_NAME)).toEqual([]);

  await openDrawerScreen('Schedules');
  await pressControl('checkbox', 'Assigned to me');

  expect(screen.getByText(LOCATION_NAME)).toBeOnTheScreen();
  expect(queryButton(/^(New|Edit) schedule$/)).toBeNull();
});

test('a paused schedule says why', async () => {
  await addSchedule(phone.context, subject);
  await setLocationArchived(phone.context, {
    entityType: 'zones',
    id: subject.zoneId,
    archived: true,
  });
  await launchApp(phone);

  await pressButton('All schedules');

  expect(screen.getByText('The zone is archived.')).toBeOnTheScreen();
});

describe('a new schedule', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await openDrawerScreen('Schedules');
    await pressButton('New schedule');
    await pickOption('Site', 'Plant North');
    await pickOption('Zone', 'Boiler Room');
    await pickOption('Template', 'Fire safety');
  });

  test('is listed after Save', async () => {
    await pickOption('Inspector', /^Ana Ruiz/);
    await pickOption('Repeats', 'Monthly');

    await pressButton('Save');

    expect(screen.getByText('Fire safety · Monthly')).toBeOnTheScreen();
  });

  test('starts on the picked date', async () => {
    await pickOption('Inspector', /^Ana Ruiz/);
    await pickOption('Repeats', 'Monthly');

    await pickDate('First due date', '2027-03-15');
    await pressButton('Save');

    expect(await listRows(phone.context, 'schedules')).toMatchObject([
      { firstDueDate: '2027-03-15' },
    ]);
  });

  test('names each missing choice', async () => {
    await pressButton('Save');

    expect(listTexts(/^Choose .*\.$/)).toEqual([
      'Choose an inspector.',
      'Choose how often it repeats.',
    ]);
  });
});

describe('the editor', () => {
  let schedule;

  beforeEach(async () => {
    schedule = await addSchedule(phone.context, subject);
  });

  test('asks for a new first due date when the interval of a running schedule changes', async () => {
    phone.context.clock.setTime('2027-01-14T09:00:00.000+01:00');
    await launchEditor();
    await pickOption('Repeats', 'Daily');

    await pressButton('Save');

    expect(screen.getByText('Choose today or a later date to start from.')).toBeOnTheScreen();
    expect(screen.getByText(/^This change restarts the schedule/)).toBeOnTheScreen();
  });

  test('offers a first due date from today onwards', async () => {
    phone.context.clock.setTime('2027-01-14T09:00:00.000+01:00');
    await launchEditor();

    await openPicker('First due date');

    expect(screen.UNSAFE_getByType('DatePicker').props).toMatchObject({
      initialDate: '2027-01-14',
      minimumDate: '2027-01-14',
    });
  });

  test('deletes after a confirmation', async () => {
    await launchEditor();

    await pressButton('Delete schedule');
    await pressButton('Delete');

    expect([getTitle(), listTexts(LOCATION_NAME)]).toEqual(['Schedules', []]);
  });

  test("takes a pulled change and keeps the user's own", async () => {
    const { id: inspectorId } = addTeamMember(phone);
    await launchEditor();
    await pickOption('Repeats', 'Daily');
    const secondPhone = await addSecondPhone(phone);
    await editSchedule(secondPhone.context, schedule, { inspectorId });
    await syncPhones(secondPhone);

    await resumeApp();

    expect(getButton('Inspector: Luis Vega')).toBeOnTheScreen();
    expect(getButton('Repeats: Daily')).toBeOnTheScreen();
  });

  test('says when another phone has deleted the schedule', async () => {
    await launchEditor();
    const secondPhone = await addSecondPhone(phone);
    await deleteSchedule(secondPhone.context, schedule);
    await syncPhones(secondPhone);

    await resumeApp();

    expect(screen.getByText('This schedule was deleted.')).toBeOnTheScreen();
  });
});

describe('Sync', () => {
  test('shows the values of a conflict by name', async () => {
    const { id: inspectorId } = addTeamMember(phone);
    const schedule = await addSchedule(phone.context, subject);
    await syncPhones(phone);
    const laterPhone = await addSecondPhone(phone);
    laterPhone.context.clock.advanceTime(60_000);
    await editSchedule(phone.context, schedule, { inspectorId, interval: 'daily' });
    await editSchedule(laterPhone.context, schedule, { interval: 'monthly' });
    await syncPhones(laterPhone, phone);

    await launchApp(phone);
    await openSyncScreen();

    expect(listProblemLabels()).toEqual([`Changed elsewhere: ${LOCATION_NAME}`]);
    expect(listComparedValues()).toEqual([
      'Yours: Luis Vega',
      'Kept: Ana Ruiz',
      'Yours: Daily',
      'Kept: Monthly',
    ]);
  });

  test("explains the refusal of a demoted supervisor's schedule", async () => {
    await addSchedule(phone.context, subject);
    updateUser(phone, { role: 'inspector' });

    await launchApp(phone);
    await resumeApp();
    await openSyncScreen();

    expect(listProblemLabels()).toEqual([`Not accepted: ${LOCATION_NAME}`]);
    expect(screen.getByText(/^Only a supervisor can change .* a schedule/)).toBeOnTheScreen();
  });
});
