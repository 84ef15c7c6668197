import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { getBodyText } from '../../test/report/html.js';
import { addFinding, answerItems, signDraft } from '../../test/scenarios.js';
import { addSchedule, readSchedules } from '../../test/schedules.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { listProblems, startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { listInspections } from '../database/inspections.js';
import { getVoid } from '../database/voids.js';
import { discardRefusedRecord } from '../sync/refusals.js';
import {
  assertReportCurrent,
  downloadAndGenerateReport,
  findStoredReport,
} from './generateReport.js';
import { downloadHistory, loadHistory } from './history.js';
import { voidInspection } from './voids.js';

let server;
let team;
let inspector;
let supervisor;
let draft;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-01-07T09:00:00.000+01:00') });
  server = createFakeServer();
  team = await createSyncTeam(server);
  inspector = await team.addPhone(team.inspector);
  draft = await startTeamDraft(inspector);
  await answerItems(inspector, draft);
  await addFinding(inspector, draft);
  await signDraft(inspector, draft);
  await syncPhones(inspector);
  supervisor = await team.addPhone(team.supervisor);
});

afterEach(() => vi.useRealTimers());

function addVoid(phone = supervisor, reason = 'Wrong zone') {
  return voidInspection(phone, { inspectionId: draft.inspectionId, reason });
}

async function readReason({ database }) {
  return (await getVoid(database, draft.inspectionId))?.reason;
}

describe('voidInspection', () => {
  test.each(['inspections', 'findings'])('changes no row of %s', async (tableName) => {
    const expectedRows = await listRows(supervisor, tableName);

    await addVoid();

    expect(await listRows(supervisor, tableName)).toEqual(expectedRows);
  });

  test('marks the list row as voided and unsent', async () => {
    await addVoid();

    expect(await listInspections(supervisor.database, {}, { limit: 1, offset: 0 })).toMatchObject([
      { isVoided: 1, syncStatus: 'waiting' },
    ]);
  });

  test('needs a supervisor', async () => {
    await expect(addVoid(inspector)).rejects.toMatchObject({ code: 'supervisor_required' });
  });

  test('needs a reason', async () => {
    await expect(addVoid(supervisor, ' \n')).rejects.toMatchObject({ name: 'ZodError' });
  });

  test('does not replace a void', async () => {
    await addVoid();

    await expect(addVoid()).rejects.toMatchObject({ code: 'inspection_voided' });
  });

  test("makes the inspection's round due again before any sync", async () => {
    await addSchedule(supervisor, { ...team.location, templateId: team.template.id });
    await syncPhones(supervisor);
    const readDueDate = async () => (await readSchedules(supervisor)).schedules[0].dueDate;
    const dueDateBefore = await readDueDate();

    await addVoid();

    expect([dueDateBefore, await readDueDate()]).toEqual(['2027-01-14', '2027-01-07']);
  });
});

describe('a second void', () => {
  let secondSupervisor;

  beforeEach(async () => {
    secondSupervisor = await team.addPhone(team.secondSupervisor);
    await addVoid();
    secondSupervisor.clock.setTime('2027-01-07T09:01:00.000+01:00');
    await addVoid(secondSupervisor, 'Duplicate');
    await syncPhones(supervisor, secondSupervisor);
  });

  test('is replaced by the first', async () => {
    expect(await readReason(secondSupervisor)).toBe('Wrong zone');
  });

  test('becomes a conflict with both reasons', async () => {
    expect(await listProblems(secondSupervisor)).toMatchObject([
      {
        errorCode: 'second_void',
        lostValues: { reason: { localValue: 'Duplicate', serverValue: 'Wrong zone' } },
      },
    ]);
  });

  test("keeps its reason in the inspection's history", async () => {
    const subject = { entityType: 'inspections', entityId: draft.inspectionId };
    await downloadHistory(inspector, subject);

    const { entries } = await loadHistory(inspector.database, subject);

    expect(entries.filter(({ type }) => type === 'inspectionVoided')).toMatchObject([
      { changes: [{ newValue: 'Duplicate' }], isLost: true },
      { changes: [{ newValue: 'Wrong zone' }], isLost: false },
    ]);
  });
});

describe('after a role change', () => {
  test("a demoted supervisor's phone deletes the void, and the inspector's keeps it", async () => {
    await addVoid();
    await syncPhones(supervisor);

    await team.updateUser(team.supervisor, { role: 'inspector' });
    await syncPhones(supervisor, inspector);

    expect([await readReason(supervisor), await readReason(inspector)]).toEqual([
      undefined,
      'Wrong zone',
    ]);
  });

  test("a demoted supervisor's unsent void stays as a refusal until it is discarded", async () => {
    await addVoid();
    await team.updateUser(team.supervisor, { role: 'inspector' });
    await syncPhones(supervisor, supervisor);
    const problems = await listProblems(supervisor);
    const problem = problems.find(({ entityType }) => entityType === 'voids');

    await discardRefusedRecord(supervisor, problem);

    expect(problem).toMatchObject({ errorCode: 'supervisor_required', title: 'Wrong zone' });
    expect(await readReason(supervisor)).toBeUndefined();
  });

  test('a promoted inspector receives an earlier void', async () => {
    await addVoid();
    await syncPhones(supervisor);
    const colleague = await team.addPhone(team.colleague);

    await team.updateUser(team.colleague, { role: 'supervisor' });
    await syncPhones(colleague);

    expect(await readReason(colleague)).toBe('Wrong zone');
  });
});

test('a void returns after a restore that lost its inspection too', async () => {
  const backup = await server.createBackup();
  draft = await startTeamDraft(inspector);
  await answerItems(inspector, draft);
  await signDraft(inspector, draft);
  await syncPhones(inspector, supervisor);
  await addVoid();
  await syncPhones(supervisor, inspector);

  await server.restoreBackup(backup);
  await syncPhones(supervisor, inspector, supervisor, inspector);

  expect(await readReason(await team.addPhone(team.secondSupervisor))).toBe('Wrong zone');
  expect([...(await listProblems(inspector)), ...(await listProblems(supervisor))]).toEqual([]);
});

describe('the report', () => {
  async function receiveVoid() {
    await addVoid();
    await syncPhones(supervisor, inspector);
  }

  test('that was built before the void is not found', async () => {
    await downloadAndGenerateReport(inspector, draft);

    await receiveVoid();

    expect(await findStoredReport(inspector, draft)).toBeNull();
  });

  test('that was built before the void cannot be shared from an open screen', async () => {
    await downloadAndGenerateReport(inspector, draft);

    await receiveVoid();

    await expect(assertReportCurrent(inspector, draft)).rejects.toMatchObject({
      code: 'report_outdated',
    });
  });

  test('that was printing when the void arrived is not found', async () => {
    const { printToFile } = inspector.printer;
    inspector.printer.printToFile = (printJob) => receiveVoid().then(() => printToFile(printJob));

    await downloadAndGenerateReport(inspector, draft);

    expect(await findStoredReport(inspector, draft)).toBeNull();
  });

  describe('that is built after the void', () => {
    let report;
    let text;

    beforeEach(async () => {
      await receiveVoid();
      report = await downloadAndGenerateReport(inspector, draft);
      text = getBodyText(inspector.disk.readDocument(report.previewPath).toString());
    });

    test('is found', async () => {
      expect(await findStoredReport(inspector, draft)).toEqual(report);
    });

    test('starts with the time, the supervisor and the reason', () => {
      expect(text).toContain(
        ' This report is void A supervisor voided this inspection. Do not rely on this report. ' +
          `Voided on 2027-01-07 09:00 Voided by ${team.supervisor.displayName} Reason Wrong zone `,
      );
    });

    test('has no score', () => {
      expect(text).not.toContain('%');
    });

    test('is marked in its file name', () => {
      expect(report.reportPath).toMatch(/\/VOID-[^/]+\.pdf$/);
    });
  });
});
