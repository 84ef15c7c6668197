import { ROUND_STATES } from '@rondalog/domain/schedules/rounds.js';
import { compareDates } from '@rondalog/domain/time.js';
import { DAY_MS } from '@rondalog/domain/units.js';
import { onTestFinished, vi } from 'vitest';

import { getTeamTimeZone } from '../mobile/database/teams.js';
import { loadRoundPage } from '../mobile/operations/loadRounds.js';
import { addSchedule, readSchedules } from './schedules.js';
import { createFakeServer } from './sync/support/fakeServer.js';
import { syncPhones } from './sync/support/phones.js';
import { createSyncTeam } from './sync/support/team.js';

/**
 * Returns a `team`, its supervisor's `phone` and a synced weekly `schedule` of its inspector. Holds
 * the server's clock at the phone's time until the test ends.
 */
export async function createScheduledTeam() {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-01-07T09:00:00.000+01:00') });
  onTestFinished(() => vi.useRealTimers());
  const team = await createSyncTeam(createFakeServer());
  const phone = await team.addPhone(team.supervisor);
  const schedule = await addSchedule(phone, {
    ...team.location,
    templateId: team.template.id,
    inspectorId: team.inspector.id,
  });
  await syncPhones(phone);
  return { team, phone, schedule };
}

export async function readSchedule(phone) {
  return (await readSchedules(phone)).schedules[0];
}

/** Returns the rounds that the dashboard counts, oldest first. */
export async function listCountedRounds(phone) {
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

export async function listRoundStates(phone) {
  return (await listCountedRounds(phone)).map(({ dueDate, state }) => `${dueDate} ${state}`);
}

/** Advances the clocks of the server and of `phones`. */
export function advanceDays(dayCount, phones) {
  vi.setSystemTime(Date.now() + dayCount * DAY_MS);
  phones.forEach(({ clock }) => clock.advanceTime(dayCount * DAY_MS));
}
