import { DAY_MS } from '@rondalog/domain/units.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { answerItems, signDraft } from '../../test/scenarios.js';
import {
  advanceDays,
  createScheduledTeam,
  listCountedRounds,
  listRoundStates,
  readSchedule,
} from '../../test/scheduledTeam.js';
import { editSchedule } from '../../test/schedules.js';
import { listRows } from '../../test/storedState.js';
import { startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { deleteDraft } from './deleteDraft.js';
import { createLocation } from './locations.js';
import { deleteSchedule, startRound } from './schedules.js';

let team;
let phone;
let schedule;

beforeEach(async () => {
  ({ team, phone, schedule } = await createScheduledTeam());
});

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

    expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed', '2027-01-14 due']);
  });

  test('a new inspector keeps the earlier rounds', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { inspectorId: team.colleague.id });

    expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed', '2027-01-14 due']);
  });

  test('a missed round stays with the previous inspector', async () => {
    phone.clock.advanceTime(7 * DAY_MS);

    await editSchedule(phone, schedule, { inspectorId: team.colleague.id });

    expect((await listCountedRounds(phone)).map((round) => round.schedule.inspectorId)).toEqual([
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

    expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed', '2027-01-14 due']);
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

    expect((await readSchedule(phone)).state).toBe('due');
  });
});

test('a deleted schedule keeps its missed rounds, also on a new phone', async () => {
  advanceDays(7, [phone]);
  await deleteSchedule(phone, schedule);
  await syncPhones(phone);

  phone = await team.addPhone(team.secondSupervisor);
  advanceDays(28, [phone]);

  expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed']);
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

    expect(await readSchedule(phone)).toMatchObject({ state: 'upcoming', dueDate: '2027-01-14' });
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

    expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed', '2027-01-08 done']);
  });

  test('is done by a draft of the day before on the day that it is signed', async () => {
    await editSchedule(phone, schedule, { interval: 'daily' });
    const draft = await startTeamDraft(phone);
    await answerItems(phone, draft);
    advanceDays(1, [phone]);

    await signDraft(phone, draft);

    expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed', '2027-01-08 done']);
  });

  test("is due on every phone once a colleague's wrong date has come", async () => {
    const inspectorPhone = await team.addPhone(team.inspector);
    const colleaguePhone = await team.addPhone(team.colleague);
    colleaguePhone.clock.advanceTime(6 * DAY_MS);
    await signInspection(colleaguePhone);
    await syncPhones(colleaguePhone, phone, inspectorPhone);

    advanceDays(7, [phone, inspectorPhone]);

    expect([await readSchedule(phone), await readSchedule(inspectorPhone)]).toMatchObject([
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

    expect((await readSchedule(phone)).state).toBe('due');
    expect(await listRoundStates(phone)).toEqual(['2027-01-07 done', '2027-01-14 due']);
  });
});
