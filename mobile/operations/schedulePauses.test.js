import { DAY_MS } from '@rondalog/domain/units.js';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  advanceDays,
  createScheduledTeam,
  listRoundStates,
  readSchedule,
} from '../../test/scheduledTeam.js';
import { editSchedule } from '../../test/schedules.js';
import { listProblems, syncPhones } from '../../test/sync/support/phones.js';
import { deleteLocation, setLocationArchived } from './locations.js';
import { updateMember } from './members.js';
import { startRound } from './schedules.js';
import { setTemplateActive } from './templates.js';

let team;
let phone;
let schedule;

beforeEach(async () => {
  ({ team, phone, schedule } = await createScheduledTeam());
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
    expect(await readSchedule(phone)).toMatchObject({ state: 'paused', pauseReason });
  });

  test('stops a round from being started', async () => {
    await expect(startRound(phone, schedule)).rejects.toMatchObject({ code: 'schedule_paused' });
  });

  test('leaves no missed round when it ends', async () => {
    await syncPhones(phone);
    advanceDays(21, [phone]);

    await setPaused(false);
    await syncPhones(phone);

    expect(await listRoundStates(phone)).toEqual(['2027-01-28 due']);
  });

  test('does not excuse a round that was missed before it', async () => {
    await setPaused(false);
    advanceDays(7, [phone]);
    await setPaused(true);
    advanceDays(14, [phone]);

    await setPaused(false);
    await syncPhones(phone);

    expect(await listRoundStates(phone)).toEqual(['2027-01-07 missed', '2027-01-28 due']);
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

  expect(await listRoundStates(phone)).toEqual([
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

  expect((await readSchedule(phone)).pauseReason).toBe(pauseReason);
});

test("ending a pause neither undoes a colleague's edit nor reports a conflict", async () => {
  const secondPhone = await team.addPhone(team.secondSupervisor);
  secondPhone.clock.advanceTime(60_000);
  await editSchedule(secondPhone, schedule, { interval: 'daily' });
  phone.clock.advanceTime(DAY_MS);
  await setTemplateActive(phone, { templateId: team.template.id, active: false });
  await setTemplateActive(phone, { templateId: team.template.id, active: true });

  await syncPhones(secondPhone, phone);

  expect([(await readSchedule(phone)).interval, await listProblems(phone)]).toEqual(['daily', []]);
});
