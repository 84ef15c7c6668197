import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { answerItems, signDraft } from '../../test/scenarios.js';
import { addSchedule, editSchedule, readSchedules } from '../../test/schedules.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { listProblems, startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { deleteDraft } from './deleteDraft.js';
import { loadRounds } from './loadRounds.js';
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

async function listRoundStates() {
  const { today, schedules } = await readSchedules(phone);
  const rounds = await loadRounds(phone.database, schedules[0], {
    fromDate: '2027-01-01',
    toDate: '2027-12-31',
    today,
    timestamp: phone.clock.getTimestamp(),
  });
  return rounds.map(({ dueDate, state }) => `${dueDate} ${state}`);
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

  test('a new interval invents no missed round', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { interval: 'daily', firstDueDate: '2027-01-14' });

    expect(await listRoundStates()).toEqual(['2027-01-14 due']);
  });

  test('a new inspector keeps the earlier rounds', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { inspectorId: team.colleague.id });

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
    phone.clock.advanceTime(21 * DAY_MS);

    await setPaused(false);

    expect(await listRoundStates()).toEqual(['2027-01-28 due']);
  });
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
