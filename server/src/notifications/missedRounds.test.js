import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildCompletionRecord,
  buildScheduleRecord,
  buildVoidRecord,
  editRecord,
} from '../../../test/records.js';
import { createDigestTeam, MORNING, NEXT_MORNING } from '../../../test/server/digests.js';
import { startTestServer } from '../../../test/server/testServer.js';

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

    const [{ text }] = await team.fetchDigests(MORNING);

    expect(text).toContain(`* General area safety
  Site: Plant North
  Zone: Boiler Room
  Inspector: Luis Vega
  Repeats: Daily
  Was due: Mar 9, 2027`);
  });

  test("an inspector gets their own missed round, and not a colleague's", async () => {
    await addSchedule();

    expect(await team.fetchSubjects(MORNING, team.inspector)).toEqual([
      '1 missed round (Mar 10, 2027)',
    ]);
    expect(await server.takeMessages(team.colleague)).toEqual([]);
  });

  test("a round that a colleague covered on the team's date is not missed", async () => {
    await addSchedule();
    await addCompletion('2027-03-08T23:30:00.000+00:00');

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('an inspection that is dated after its receipt completes the round of its receipt', async () => {
    await addSchedule();
    vi.setSystemTime('2027-03-09T09:00+01:00');
    await addCompletion('2027-03-12T09:00:00.000+01:00');

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('a yearly round that was done early, a year ago, is not missed', async () => {
    await addSchedule({ interval: 'yearly', firstDueDate: '2026-04-09' });
    await addCompletion('2026-03-10T09:00:00.000+01:00');

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('a round whose inspection was voided is missed', async () => {
    await addSchedule();
    const inspection = await addCompletion('2027-03-09T09:00:00.000+01:00');
    await team.push(team.supervisor, { voids: [buildVoidRecord(inspection, team.supervisor)] });

    expect(await team.fetchSubjects(MORNING)).toEqual(['1 missed round (Mar 10, 2027)']);
  });

  test("yesterday's round is missed even if today's is already done", async () => {
    await addSchedule();
    await addCompletion('2027-03-10T05:00:00.000+01:00');

    expect(await team.fetchSubjects(MORNING)).toEqual(['1 missed round (Mar 10, 2027)']);
  });

  test('a paused schedule misses no round', async () => {
    await team.push(team.supervisor, { zones: [editRecord(team.zone, { archived: true })] });
    await addSchedule({ pauses: [{ fromDate: '2027-03-09', toDate: null }] });

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test("deleting a schedule does not hide yesterday's missed round", async () => {
    await addSchedule({ deletedAt: '2027-03-10T05:00:00.000Z' });

    expect(await team.fetchSubjects(MORNING)).toEqual(['1 missed round (Mar 10, 2027)']);
  });

  test('a round that was overdue at a deletion is listed only after its window ends', async () => {
    await addSchedule({ interval: 'weekly', deletedAt: '2027-03-10T05:00:00.000Z' });

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
  });

  test('a weekly round is listed only on the morning after its window ends', async () => {
    await addSchedule({ interval: 'weekly', firstDueDate: '2027-03-06' });

    expect(await team.fetchSubjects(MORNING)).toEqual([]);
    expect(await team.fetchSubjects(NEXT_MORNING)).toEqual(['1 missed round (Mar 11, 2027)']);
    expect(await team.fetchSubjects('2027-03-12T07:00+01:00')).toEqual([]);
  });

  test('the digest after days of downtime lists the rounds of those days', async () => {
    await addSchedule();
    await team.fetchDigests(MORNING);

    const subjects = await team.fetchSubjects('2027-03-13T07:00+01:00');

    expect(subjects).toEqual(['3 missed rounds (Mar 13, 2027)']);
  });
});
