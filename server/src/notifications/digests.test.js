import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildClosure,
  buildCompletionRecord,
  buildFindingRecord,
  buildPlanRecord,
  buildScheduleRecord,
  buildTombstone,
  buildVoidRecord,
  editRecord,
} from '../../../test/records.js';
import { runRetries } from '../../../test/server/jobs.js';
import { createNotifiedTeam, refuseMail } from '../../../test/server/notifications.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { updatePreferences } from '../preferences/preferences.js';
import { DigestsService, DISPATCH_QUEUE } from './digests.service.js';

// The team is in Madrid.
const MORNING = '2027-03-10T07:00+01:00';
const NEXT_MORNING = '2027-03-11T07:00+01:00';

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
  vi.setSystemTime('2027-03-10T06:00+01:00');
  team = await createNotifiedTeam(server);
});

afterEach(async () => {
  // So that later tests queue no digests for this team.
  await server.manager.query('UPDATE users SET active = false');
});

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

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test('an overdue plan is listed with its date and responsible person', async () => {
    await addPlan({}, { responsible: 'Acme Maintenance' });

    const [{ text }] = await fetchDigests(MORNING);

    expect(text).toContain('* Pallets block the east exit\n  3 days overdue');
    expect(text).toContain('Responsible: Acme Maintenance\n  Committed date: Mar 7, 2027');
  });

  test('a done plan is ready to close, and not overdue', async () => {
    await addPlan({ status: 'done' });

    expect(await fetchSubjects(MORNING)).toEqual(['1 plan ready to close (Mar 10, 2027)']);
  });

  test.each([
    ['closed', (finding) => buildClosure({ finding, supervisor: team.supervisor })],
    ['deleted', (finding) => ({ findings: [buildTombstone(finding)] })],
  ])('a %s finding is not listed', async (state, buildBody) => {
    await team.push(team.supervisor, buildBody(await addPlan()));

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test('a long list keeps the 10 most severe', async () => {
    await sendConcurrently(11, addPlan);
    await addPlan({ severity: 'high', description: 'Guard is off', immediateAction: 'Stopped it' });

    const [{ text }] = await fetchDigests(MORNING);

    expect(text).toContain('12 OVERDUE PLANS\n\n* Guard is off');
    expect(text.match(/^\* /gm)).toHaveLength(10);
    expect(text).toContain('… and 2 more');
  });
});

describe('recipients', () => {
  test("an inspector gets their own finding's overdue plan, and not a colleague's", async () => {
    await addPlan();

    expect(await fetchSubjects(MORNING, team.inspector)).toEqual(['1 overdue plan (Mar 10, 2027)']);
    expect(await server.takeMessages(team.colleague)).toEqual([]);
  });

  test('an inspector gets an overdue plan that they are responsible for', async () => {
    await addPlan({}, { responsible: 'Omar Diaz', responsibleUserId: team.colleague.id });

    expect(await fetchSubjects(MORNING, team.colleague)).toContain('1 overdue plan (Mar 10, 2027)');
  });

  test('an inspector gets no plans to close', async () => {
    await addPlan({ status: 'done' });

    expect(await fetchSubjects(MORNING, team.inspector)).toEqual([]);
  });

  test('a user gets it in their language', async () => {
    await addPlan();
    await updatePreferences(server.manager, team.supervisor, { language: 'es' });

    expect(await fetchSubjects(MORNING)).toEqual(['1 plan vencido (10 mar 2027)']);
  });

  test('a user who switched it off gets none', async () => {
    await addPlan();
    await updatePreferences(server.manager, team.supervisor, { digestEmail: false });

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test('a deactivated user gets none', async () => {
    await addPlan();
    await server.updateUser(team.supervisor, { active: false });

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });
});

describe('rounds', () => {
  /** By default the schedule is daily, and its first round was due yesterday. */
  function addSchedule(overrides) {
    const fields = { interval: 'daily', firstDueDate: '2027-03-09', ...overrides };
    return team.push(team.supervisor, {
      schedules: [buildScheduleRecord(team.buildDraft(), fields)],
    });
  }

  async function addCompletion(completedAt) {
    const inspection = buildCompletionRecord(team.buildDraft(team.colleague), { completedAt });
    await team.push(team.colleague, { inspections: [inspection] });
    return inspection;
  }

  test('a missed round is listed with its zone, inspector and date', async () => {
    await addSchedule();

    const [{ text }] = await fetchDigests(MORNING);

    expect(text).toContain(`* General area safety
  Site: Plant North
  Zone: Boiler Room
  Inspector: Luis Vega
  Repeats: Daily
  Was due: Mar 9, 2027`);
  });

  test("an inspector gets their own missed round, and not a colleague's", async () => {
    await addSchedule();

    expect(await fetchSubjects(MORNING, team.inspector)).toEqual(['1 missed round (Mar 10, 2027)']);
    expect(await server.takeMessages(team.colleague)).toEqual([]);
  });

  test("a round that a colleague covered on the team's date is not missed", async () => {
    await addSchedule();
    await addCompletion('2027-03-08T23:30:00.000+00:00');

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test('a yearly round that was done early, a year ago, is not missed', async () => {
    await addSchedule({ interval: 'yearly', firstDueDate: '2026-04-09' });
    await addCompletion('2026-03-10T09:00:00.000+01:00');

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test('a round whose inspection was voided is missed', async () => {
    await addSchedule();
    const inspection = await addCompletion('2027-03-09T09:00:00.000+01:00');
    await team.push(team.supervisor, { voids: [buildVoidRecord(inspection, team.supervisor)] });

    expect(await fetchSubjects(MORNING)).toEqual(['1 missed round (Mar 10, 2027)']);
  });

  test("yesterday's round is missed even if today's is already done", async () => {
    await addSchedule();
    await addCompletion('2027-03-10T05:00:00.000+01:00');

    expect(await fetchSubjects(MORNING)).toEqual(['1 missed round (Mar 10, 2027)']);
  });

  test('a paused schedule misses no round', async () => {
    await team.push(team.supervisor, { zones: [editRecord(team.zone, { archived: true })] });
    await addSchedule({ pauses: [{ fromDate: '2027-03-09', toDate: null }] });

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test("deleting a schedule does not hide yesterday's missed round", async () => {
    await addSchedule({ deletedAt: '2027-03-10T05:00:00.000Z' });

    expect(await fetchSubjects(MORNING)).toEqual(['1 missed round (Mar 10, 2027)']);
  });

  test('a round that was overdue at a deletion is listed only after its window ends', async () => {
    await addSchedule({ interval: 'weekly', deletedAt: '2027-03-10T05:00:00.000Z' });

    expect(await fetchSubjects(MORNING)).toEqual([]);
  });

  test('a weekly round is listed only on the morning after its window ends', async () => {
    await addSchedule({ interval: 'weekly', firstDueDate: '2027-03-06' });

    expect(await fetchSubjects(MORNING)).toEqual([]);
    expect(await fetchSubjects(NEXT_MORNING)).toEqual(['1 missed round (Mar 11, 2027)']);
    expect(await fetchSubjects('2027-03-12T07:00+01:00')).toEqual([]);
  });

  test('the digest after days of downtime lists the rounds of those days', async () => {
    await addSchedule();
    await fetchDigests(MORNING);

    const subjects = await fetchSubjects('2027-03-13T07:00+01:00');

    expect(subjects).toEqual(['3 missed rounds (Mar 13, 2027)']);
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
    team = await createNotifiedTeam(server, { timeZone });
    await addPlan();

    expect(await fetchDigests(`${date}T06:59${utcOffset}`)).toHaveLength(0);
    expect(await fetchDigests(`${date}T07:00${utcOffset}`)).toHaveLength(1);
  });

  test('a server that was down in the morning sends it later that day', async () => {
    expect(await fetchDigests('2027-03-10T23:45+01:00')).toHaveLength(1);
  });

  test('a later dispatch on the same day sends no second digest', async () => {
    await fetchDigests(MORNING);

    expect(await fetchDigests('2027-03-10T07:15+01:00')).toEqual([]);
  });

  test('a clock that is set back a day sends no second digest', async () => {
    await fetchDigests(MORNING);
    await fetchDigests(NEXT_MORNING);

    expect(await fetchDigests(MORNING)).toEqual([]);
  });

  test('overlapping dispatches send one digest', async () => {
    await sendConcurrently(3, () => dispatchAt(MORNING));

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('overlapping retries of a refused digest send it once', async () => {
    const acceptMail = refuseMail(server);
    await dispatchAt(MORNING);
    acceptMail();
    const { teamId, id: userId } = team.supervisor;
    const digest = { teamId, userId, date: '2027-03-10' };

    await sendConcurrently(3, () => server.application.get(DigestsService).sendDigest(digest));
    await runRetries(server);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test("a digest that is refused all day is replaced by the next day's", async () => {
    const acceptMail = refuseMail(server);
    await dispatchAt(MORNING);
    vi.setSystemTime(NEXT_MORNING);
    acceptMail();

    await runRetries(server);

    expect(await fetchSubjects(NEXT_MORNING)).toEqual(['1 overdue plan (Mar 11, 2027)']);
  });
});
