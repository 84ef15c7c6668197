import { onTestFinished, vi } from 'vitest';

// eslint-disable-next-line import/namespace -- The parser of this directory rejects decorators.
import { DigestsService } from '../../server/src/notifications/digests.service.js';
import { createNotifiedTeam } from './notifications.js';

// The team is in Madrid.
export const MORNING = '2027-03-10T07:00+01:00';
export const NEXT_MORNING = '2027-03-11T07:00+01:00';

/** As createNotifiedTeam, for the current test. Sets the clock to an hour before MORNING. */
export async function createDigestTeam(server, overrides) {
  vi.setSystemTime('2027-03-10T06:00+01:00');
  const team = await createNotifiedTeam(server, overrides);
  // So that later tests queue no digests for this team.
  onTestFinished(() => server.manager.query('UPDATE users SET active = false'));

  async function dispatchAt(timestamp) {
    vi.setSystemTime(timestamp);
    await server.application.get(DigestsService).dispatchDigests();
    await server.waitForDeliveries();
  }

  async function fetchDigests(timestamp, user = team.supervisor) {
    await dispatchAt(timestamp);
    return server.takeMessages(user);
  }

  async function fetchSubjects(timestamp, user) {
    return (await fetchDigests(timestamp, user)).map(({ subject }) => subject);
  }

  return { ...team, dispatchAt, fetchDigests, fetchSubjects };
}
