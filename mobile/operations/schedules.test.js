import { ROUND_STATES } from '@rondalog/domain/schedules/rounds.js';
import { compareDates } from '@rondalog/domain/time.js';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { answerItems, signDraft } from '../../test/scenarios.js';
import { addSchedule, editSchedule, readSchedules } from '../../test/schedules.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { listProblems, startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { getTeamTimeZone } from '../database/teams.js';
import { deleteDraft } from './deleteDraft.js';
import { loadRoundPage } from './loadRounds.js';
import { createLocation, deleteLocation, setLocationArchived } from './locations.js';
import { updateMember } from './members.js';
import { deleteSchedule, startRound } from './schedules.js';
import { setTemplateActive } from './templates.js';

const DAY_MS = 86_400_000;

let team;
let phone;
let schedule;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-01-07T09:00:00.000+01:00') });
  team = await createSyncTeam(createFakeServer());
  phone = await team.addPhone(team.supervisor);
  schedule = await addSchedule(phone, {
    ...team.location,
    templateId: team.template.id,
    inspectorId: team.inspector.id,
  });
  await syncPhones(phone);
});

afterEach(() => vi.useRealTimers());

async function readSchedule(context = phone) {
  return (await readSchedules(context)).schedules[0];
}

/** Returns the rounds that the dashboard counts, oldest first. */
async function listCountedRounds() {
  const scope = {
    userId: phone.userId,
    timestamp: phone.clock.getTimestamp(),
    fromDate: '2027-01-01',
    toDate: '2027-12-31',
    today: (await readSchedules(phone)).today,
    timeZone: await getTeamTimeZone(phone.database),
  };
  const pages = await Promise.all(
    ROUND_STATES.map((state) =>
      loadRoundPage(phone.database, { ...scope, state }, { limit: 50, offset: 0 }),
    ),
  );
  return pages.flat().sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

async function listRoundStates() {
  return (await listCountedRounds()).map(({ dueDate, state }) => `${dueDate} ${state}`);
}

/** Advances the clocks of the server and of `phones`. */
function advanceDays(dayCount, phones = [phone]) {
  vi.setSystemTime(Date.now() + dayCount * DAY_MS);
  phones.forEach(({ clock }) => clock.advanceTime(dayCount * DAY_MS));
}

async function signInspection(context = phone) {
  const draft = await startTeamDraft(context);
  await answerItems(context, draft);
  await signDraft(context, draft);
}

describe('saveSchedule', () => {
  test('records the change in an AuditEvent', async () => {
    await editSchedule(phone, schedule, { interval: 'daily' });

    const { entityType, fieldChanges } = (await listRows(phone, 'auditEvents')).at(-1);

    expect([entityType, JSON.parse(fieldChanges)]).toEqual([
      'schedules',
      { interval: { oldValue: 'weekly', newValue: 'daily' } },
    ]);
  });

  test('refuses an inspector', async () => {
    const inspectorPhone = await team.addPhone(team.inspector);

    await expect(editSchedule(inspectorPhone, schedule, {})).rejects.toMatchObject({
      code: 'supervisor_required',
    });
  });

  test('refuses a deleted schedule', async () => {
    await deleteSchedule(phone, schedule);

    await expect(editSchedule(phone, schedule, {})).rejects.toMatchObject({
      code: 'schedule_deleted',
    });
  });

  test('refuses a new interval from a past date', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await expect(editSchedule(phone, schedule, { interval: 'daily' })).rejects.toThrow(
      'schedules.firstDueDatePast',
    );
  });

  test('a new interval neither adds nor removes a missed round', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { interval: 'daily', firstDueDate: '2027-01-14' });

    expect(await listRoundStates()).toEqual(['2027-01-07 missed', '2027-01-14 due']);
  });

  test('a new inspector keeps the earlier rounds', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { inspectorId: team.colleague.id });

    expect(await listRoundStates()).toEqual(['2027-01-07 missed', '2027-01-14 due']);
  });

  test('a missed round stays with the previous inspector', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { inspectorId: team.colleague.id });

    expect((await listCountedRounds()).map((round) => round.schedule.inspectorId)).toEqual([
      team.inspector.id,
      team.colleague.id,
    ]);
  });

  test('a restart that loses a conflict counts no round twice', async () => {
    const secondPhone = await team.addPhone(team.secondSupervisor);
    advanceDays(7, [phone, secondPhone]);
    await editSchedule(phone, schedule, { interval: 'daily', firstDueDate: '2027-01-14' });
    secondPhone.clock.advanceTime(60_000);
    await editSchedule(secondPhone, schedule, { inspectorId: team.colleague.id });

    await syncPhones(secondPhone, phone);

    expect(await listRoundStates()).toEqual(['2027-01-07 missed', '2027-01-14 due']);
  });

  test("a new zone does not inherit the previous zone's inspection", async () => {
    await signInspection();
    await syncPhones(phone);
    const zoneId = await createLocation(phone, {
      ...team.location,
      entityType: 'zones',
      name: 'Yard',
    });

    await editSchedule(phone, schedule, { zoneId });

    expect((await readSchedule()).state).toBe('due');
  });
});

test('a deleted schedule keeps its missed rounds, also on a new phone', async () => {
  advanceDays(7);
  await deleteSchedule(phone, schedule);
  await syncPhones(phone);

  phone = await team.addPhone(team.secondSupervisor);
  advanceDays(28);

  expect(await listRoundStates()).toEqual(['2027-01-07 missed']);
});

describe('startRound', () => {
  test("creates a draft of the schedule's template in its zone", async () => {
    const id = await startRound(phone, schedule);

    expect(await listRows(phone, 'inspections')).toMatchObject([
      { id, ...team.location, templateId: team.template.id, status: 'draft' },
    ]);
  });

  test('gives two concurrent calls one draft', async () => {
    const ids = await Promise.all([startRound(phone, schedule), startRound(phone, schedule)]);

    expect(ids[1]).toBe(ids[0]);
  });

  test('does not resume a deleted draft', async () => {
    const inspectionId = await startRound(phone, schedule);
    await deleteDraft(phone, { inspectionId });

    expect(await startRound(phone, schedule)).not.toBe(inspectionId);
  });

  test("does not resume a colleague's draft", async () => {
    const inspectorPhone = await team.addPhone(team.inspector);
    const inspectionId = await startRound(inspectorPhone, schedule);
    await syncPhones(inspectorPhone, phone);

    expect(await startRound(phone, schedule)).not.toBe(inspectionId);
  });
});

describe('a round', () => {
  test('is done by an unsent inspection', async () => {
    await signInspection();

    expect(await readSchedule()).toMatchObject({ state: 'upcoming', dueDate: '2027-01-14' });
  });

  test("is done, on its inspector's phone, by a colleague's inspection", async () => {
    const colleaguePhone = await team.addPhone(team.colleague);
    await signInspection(colleaguePhone);
    await syncPhones(colleaguePhone);

    const inspectorPhone = await team.addPhone(team.inspector);

    expect((await readSchedule(inspectorPhone)).state).toBe('upcoming');
  });

  test("is dated in the team's time zone, not the phone's", async () => {
    await editSchedule(phone, schedule, { interval: 'daily' });
    phone.clock.setTime('2027-01-07T18:30:00.000-05:00', 'America/Lima');

    await signInspection();

    expect(await listRoundStates()).toEqual(['2027-01-07 missed', '2027-01-08 done']);
  });

  test('is done by a draft of the day before on the day that it is signed', async () => {
    await editSchedule(phone, schedule, { interval: 'daily' });
    const draft = await startTeamDraft(phone);
    await answerItems(phone, draft);
    advanceDays(1);

    await signDraft(phone, draft);

    expect(await listRoundStates()).toEqual(['2027-01-07 missed', '2027-01-08 done']);
  });

  test("is due on every phone once a colleague's wrong date has come", async () => {
    const inspectorPhone = await team.addPhone(team.inspector);
    const colleaguePhone = await team.addPhone(team.colleague);
    colleaguePhone.clock.advanceTime(6 * DAY_MS);
    await signInspection(colleaguePhone);
    await syncPhones(colleaguePhone, phone, inspectorPhone);

    advanceDays(7, [phone, inspectorPhone]);

    expect([await readSchedule(), await readSchedule(inspectorPhone)]).toMatchObject([
      { state: 'due' },
      { state: 'due' },
    ]);
  });

  test('is due again after an inspection from a phone whose clock is a year ahead', async () => {
    const colleaguePhone = await team.addPhone(team.colleague);
    colleaguePhone.clock.advanceTime(365 * DAY_MS);
    await signInspection(colleaguePhone);
    await syncPhones(colleaguePhone, phone);

    phone.clock.advanceTime(7 * DAY_MS);

    expect((await readSchedule()).state).toBe('due');
    expect(await listRoundStates()).toEqual(['2027-01-07 done', '2027-01-14 due']);
  });
});

describe.each([
  [
    'siteArchived',
    (archived) =>
      setLocationArchived(phone, { entityType: 'sites', id: team.location.siteId, archived }),
  ],
  [
    'zoneArchived',
    (archived) =>
      setLocationArchived(phone, { entityType: 'zones', id: team.location.zoneId, archived }),
  ],
  [
    'templateInactive',
    (isPaused) => setTemplateActive(phone, { templateId: team.template.id, active: !isPaused }),
  ],
  [
    'inspectorInactive',
    (isPaused) =>
      updateMember(phone, { userId: team.inspector.id, changes: { active: !isPaused } }),
  ],
])('the pause %s', (pauseReason, setPaused) => {
  beforeEach(async () => {
    await setPaused(true);
  });

  test('is named', async () => {
    expect(await readSchedule()).toMatchObject({ state: 'paused', pauseReason });
  });

  test('stops a round from being started', async () => {
    await expect(startRound(phone, schedule)).rejects.toMatchObject({ code: 'schedule_paused' });
  });

  test('leaves no missed round when it ends', async () => {
    await syncPhones(phone);
    advanceDays(21);

    await setPaused(false);
    await syncPhones(phone);

    expect(await listRoundStates()).toEqual(['2027-01-28 due']);
  });

  test('does not excuse a round that was missed before it', async () => {
    await setPaused(false);
    advanceDays(7);
    await setPaused(true);
    advanceDays(14);

    await setPaused(false);
    await syncPhones(phone);

    expect(await listRoundStates()).toEqual(['2027-01-07 missed', '2027-01-28 due']);
  });
});

test('a zone that an inspector archives and restores excuses only the rounds in between', async () => {
  const inspectorPhone = await team.addPhone(team.inspector);
  const phones = [inspectorPhone, phone];
  const zone = { entityType: 'zones', id: team.location.zoneId };

  for (const archived of [true, false]) {
    advanceDays(7, phones);
    await setLocationArchived(inspectorPhone, { ...zone, archived });
    await syncPhones(...phones);
  }
  advanceDays(7, phones);

  expect(await listRoundStates()).toEqual([
    '2027-01-07 missed',
    '2027-01-21 missed',
    '2027-01-28 due',
  ]);
});

test.each([
  ['sites', 'siteId', 'siteDeleted'],
  ['zones', 'zoneId', 'zoneDeleted'],
])('a deletion from %s pauses the schedule', async (entityType, fieldName, pauseReason) => {
  await deleteLocation(phone, { entityType, id: team.location[fieldName] });

  expect((await readSchedule()).pauseReason).toBe(pauseReason);
});

test("ending a pause neither undoes a colleague's edit nor reports a conflict", async () => {
  const secondPhone = await team.addPhone(team.secondSupervisor);
  secondPhone.clock.advanceTime(60_000);
  await editSchedule(secondPhone, schedule, { interval: 'daily' });
  phone.clock.advanceTime(DAY_MS);
  await setTemplateActive(phone, { templateId: team.template.id, active: false });
  await setTemplateActive(phone, { templateId: team.template.id, active: true });

  await syncPhones(secondPhone, phone);

  expect([(await readSchedule()).interval, await listProblems(phone)]).toEqual(['daily', []]);
});
