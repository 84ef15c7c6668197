// On Thursday 7 January, a phone whose clock shows the 10th signs an inspection, reports two findings
// and closes one. Another phone and the real server's export must count all of it on the 7th.
import { DAY_MS } from '@rondalog/domain/units.js';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { saveActionPlanFields } from '../../mobile/operations/actionPlans.js';
import { readDashboard } from '../dashboard.js';
import { addFinding, applyTransitions, PLAN_FIELDS, signDraft } from '../scenarios.js';
import { listRoundStates, readSchedule } from '../scheduledTeam.js';
import { addSchedule } from '../schedules.js';
import { downloadSheets } from './support/downloadSheets.js';
import { startTeamDraft, syncPhones } from './support/phones.js';
import { startRealServer } from './support/realServer.js';
import { createSyncTeam } from './support/team.js';

const RECEIPT_PERIOD = { fromDate: '2027-01-07', toDate: '2027-01-07' };

let signerPhone;
let phone;

function setClocks(timestamp) {
  vi.setSystemTime(Date.parse(timestamp));
  signerPhone.clock.setTime(timestamp);
  phone.clock.setTime(timestamp);
}

beforeAll(async () => {
  const server = await startRealServer();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-01-07T09:00:00.000+01:00') });
  const team = await createSyncTeam(server);
  phone = await team.addPhone(team.supervisor);
  await addSchedule(phone, {
    ...team.location,
    templateId: team.template.id,
    inspectorId: team.inspector.id,
    interval: 'daily',
  });
  await syncPhones(phone);

  signerPhone = await team.addPhone(team.secondSupervisor);
  signerPhone.clock.advanceTime(3 * DAY_MS);
  const draft = await startTeamDraft(signerPhone);
  const target = await addFinding(signerPhone, draft);
  await addFinding(signerPhone, draft);
  await signDraft(signerPhone, draft);
  const fields = { ...PLAN_FIELDS, dueDate: '2027-01-31' };
  await saveActionPlanFields(signerPhone, { findingId: target.findingId, fields });
  await applyTransitions(signerPhone, target, ['start', 'markDone', 'close']);
  await syncPhones(signerPhone, phone);
  return server.close;
});

describe('on the day of receipt', () => {
  let dashboard;
  let sheets;

  beforeAll(async () => {
    setClocks('2027-01-07T12:00:00.000+01:00');
    dashboard = await readDashboard(phone, { period: 'last7Days' });
    sheets = await downloadSheets(phone, RECEIPT_PERIOD);
  });

  test('the dashboard counts the inspection', () => {
    expect(dashboard.scores.current.inspectionCount).toBe(1);
  });

  test('the dashboard counts the close', () => {
    expect(dashboard.closed).toContainEqual(expect.objectContaining({ findingCount: 1 }));
  });

  test('the export has the inspection, with both of its times', () => {
    expect(sheets.Inspections).toMatchObject([
      { Completed: '2027-01-07 09:00', 'Signing time in the report': '2027-01-10 09:00' },
    ]);
  });

  test('the export has the close', () => {
    expect(sheets.Findings.filter(({ Status }) => Status === 'Closed')).toMatchObject([
      { 'Reported in period': 'Yes', 'Closed in period': 'Yes' },
    ]);
  });
});

describe('on the signed date', () => {
  let sheets;

  beforeAll(async () => {
    setClocks('2027-01-10T12:00:00.000+01:00');
    sheets = await downloadSheets(phone, { fromDate: '2027-01-08', toDate: '2027-01-10' });
  });

  test('the dashboard counts only the round of the day of receipt as done', async () => {
    expect(await listRoundStates(phone)).toEqual([
      '2027-01-07 done',
      '2027-01-08 missed',
      '2027-01-09 missed',
      '2027-01-10 due',
    ]);
  });

  test('the round is due on both phones', async () => {
    expect([await readSchedule(phone), await readSchedule(signerPhone)]).toMatchObject([
      { state: 'due' },
      { state: 'due' },
    ]);
  });

  test('the export counts no later round as done', () => {
    expect(sheets.Rounds.map(({ State }) => State)).toEqual(['Missed', 'Missed', 'Due']);
  });

  test('the export of the later days has no inspection', () => {
    expect(sheets.Inspections).toEqual([]);
  });

  test('the export of the later days has only the open finding, 3 days old', () => {
    expect(sheets.Findings).toMatchObject([{ 'Age in days': 3 }]);
  });
});

test('the open finding is in the second age band 8 days after its receipt', async () => {
  setClocks('2027-01-15T12:00:00.000+01:00');

  const { bands } = (await readDashboard(phone)).unclosed.find((row) => row.findingCount > 0);

  expect(bands.map((band) => band.findingCount)).toEqual([0, 1, 0, 0]);
});
