import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildClosure,
  buildFindingRecord,
  buildPlanRecord,
  buildTombstone,
} from '../../../test/records.js';
import { createDigestTeam, MORNING, NEXT_MORNING } from '../../../test/server/digests.js';
import { runRetries } from '../../../test/server/jobs.js';
import { refuseMail } from '../../../test/server/notifications.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { updatePreferences } from '../preferences/preferences.js';
import { DigestsService, DISPATCH_QUEUE } from './digests.service.js';

let server;
let team;

beforeAll(async () => {
  server = await startTestServer();
  return async () => {
    await server.close();
    vi.useRealTimers();
  };
});

beforeEach(async () => {
  team = await createDigestTeam(server);
});

/** Pushes a finding of the inspector whose plan is due on 7 March, and returns the finding. */
async function addPlan(findingFields, planFields) {
  const finding = buildFindingRecord(team.buildDraft(), findingFields);
  const plan = buildPlanRecord(finding, { dueDate: '2027-03-07', ...planFields });
  await team.push(team.inspector, { findings: [finding], actionPlans: [plan] });
  return finding;
}

describe('plans', () => {
  test('a team with nothing overdue gets no digest', async () => {
    await addPlan({}, { dueDate: '2027-03-10' });

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('an overdue plan is listed with its date and responsible person', async () => {
    await addPlan({}, { responsible: 'Acme Maintenance' });

    const [{ text }] = await team.fetchDigests(MORNING);

    expect(text).toContain('* Pallets block the east exit\n  3 days overdue');
    expect(text).toContain('Responsible: Acme Maintenance\n  Committed date: Mar 7, 2027');
  });

  test('a done plan is ready to close, and not overdue', async () => {
    await addPlan({ status: 'done' });

    expect(await team.fetchSubjects(MORNING)).toEqual(['1 plan ready to close (Mar 10, 2027)']);
  });

  test.each([
    ['closed', (finding) => buildClosure({ finding, supervisor: team.supervisor })],
    ['deleted', (finding) => ({ findings: [buildTombstone(finding)] })],
  ])('a %s finding is not listed', async (state, buildBody) => {
    await team.push(team.supervisor, buildBody(await addPlan()));

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('a long list keeps the 10 most severe', async () => {
    await sendConcurrently(11, addPlan);
    await addPlan({ severity: 'high', description: 'Guard is off', immediateAction: 'Stopped it' });

    const [{ text }] = await team.fetchDigests(MORNING);

    expect(text).toContain('12 OVERDUE PLANS\n\n* Guard is off');
    expect(text.match(/^\* /gm)).toHaveLength(10);
    expect(text).toContain('… and 2 more');
  });
});

describe('recipients', () => {
  test("an inspector gets their own finding's overdue plan, and not a colleague's", async () => {
    await addPlan();

    expect(await team.fetchSubjects(MORNING, team.inspector)).toEqual([
      '1 overdue plan (Mar 10, 2027)',
    ]);
    expect(await server.takeMessages(team.colleague)).toEqual([]);
  });

  test('an inspector gets an overdue plan that they are responsible for', async () => {
    await addPlan({}, { responsible: 'Omar Diaz', responsibleUserId: team.colleague.id });

    expect(await team.fetchSubjects(MORNING, team.colleague)).toContain(
      '1 overdue plan (Mar 10, 2027)',
    );
  });

  test('an inspector gets no plans to close', async () => {
    await addPlan({ status: 'done' });

    expect(await team.fetchSubjects(MORNING, team.inspector)).toEqual([]);
  });

  test('a user gets it in their language', async () => {
    await addPlan();
    await updatePreferences(server.manager, team.supervisor, { language: 'es' });

    expect(await team.fetchSubjects(MORNING)).toEqual(['1 plan vencido (10 mar 2027)']);
  });

  test('a user who switched it off gets none', async () => {
    await addPlan();
    await updatePreferences(server.manager, team.supervisor, { digestEmail: false });

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('a deactivated user gets none', async () => {
    await addPlan();
    await server.updateUser(team.supervisor, { active: false });

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });
});

describe('timing', () => {
  beforeEach(async () => {
    await addPlan();
  });

  test('the dispatch runs every 15 minutes', () => {
    expect(server.getCronExpression(DISPATCH_QUEUE.name)).toBe('*/15 * * * *');
  });

  test.each([
    ['Asia/Kathmandu', '2027-03-10', '+05:45'],
    ['Pacific/Auckland', '2027-03-11', '+13:00'],
    // The clocks change on this date.
    ['America/Los_Angeles', '2027-03-14', '-07:00'],
  ])('a team in %s gets the digest of %s at 07:00', async (timeZone, date, utcOffset) => {
    team = await createDigestTeam(server, { timeZone });
    await addPlan();

    expect(await team.fetchDigests(`${date}T06:59${utcOffset}`)).toHaveLength(0);
    expect(await team.fetchDigests(`${date}T07:00${utcOffset}`)).toHaveLength(1);
  });

  test('a server that was down in the morning sends it later that day', async () => {
    expect(await team.fetchDigests('2027-03-10T23:45+01:00')).toHaveLength(1);
  });

  test('a later dispatch on the same day sends no second digest', async () => {
    await team.fetchDigests(MORNING);

    expect(await team.fetchDigests('2027-03-10T07:15+01:00')).toEqual([]);
  });

  test('a clock that is set back a day sends no second digest', async () => {
    await team.fetchDigests(MORNING);
    await team.fetchDigests(NEXT_MORNING);

    expect(await team.fetchDigests(MORNING)).toEqual([]);
  });

  test('overlapping dispatches send one digest', async () => {
    await sendConcurrently(3, () => team.dispatchAt(MORNING));

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('overlapping retries of a refused digest send it once', async () => {
    const acceptMail = refuseMail(server);
    await team.dispatchAt(MORNING);
    acceptMail();
    const { teamId, id: userId } = team.supervisor;
    const digest = { teamId, userId, date: '2027-03-10' };

    await sendConcurrently(3, () => server.application.get(DigestsService).sendDigest(digest));
    await runRetries(server);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test("a digest that is refused all day is replaced by the next day's", async () => {
    const acceptMail = refuseMail(server);
    await team.dispatchAt(MORNING);
    vi.setSystemTime(NEXT_MORNING);
    acceptMail();

    await runRetries(server);

    expect(await team.fetchSubjects(NEXT_MORNING)).toEqual(['1 overdue plan (Mar 11, 2027)']);
  });
});
