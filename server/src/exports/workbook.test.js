import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildAnsweredItem, buildItems, buildTemplate } from '../../../test/builders.js';
import {
  fetchExportSheets,
  pushCompletion,
  pushRecords,
  requestExport,
  requestExportSummary,
} from '../../../test/exports.js';
import {
  buildFindingRecord,
  buildScheduleRecord,
  buildTombstone,
  buildVoidRecord,
  buildZoneRecord,
} from '../../../test/records.js';
import {
  createInspectorSiteFixture,
  createSupervisorSiteFixture,
  pushDatedFinding,
  toNoon,
} from '../../../test/server/exportTeams.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let siteFixture;
let client;

beforeAll(async () => {
  server = await startTestServer();
  vi.setSystemTime('2027-02-10T12:00:00Z');
});

afterAll(() => {
  vi.useRealTimers();
  return server.close();
});

beforeEach(async () => {
  siteFixture = await createSupervisorSiteFixture(server);
  client = siteFixture.client;
});

function buildSignedItem(overrides) {
  return buildAnsweredItem({ guidance: undefined, ...overrides });
}

describe('findings', () => {
  test('an unclosed one has its plan and its age', async () => {
    await pushDatedFinding(siteFixture, {
      plan: { rootCause: 'No marked bay', responsible: 'Maintenance', dueDate: '2027-02-09' },
    });

    expect((await fetchExportSheets(client)).Findings).toMatchObject([
      {
        Reported: '2027-01-07 12:00',
        'Root cause': 'No marked bay',
        Responsible: 'Maintenance',
        'Committed date': '2027-02-09',
        Overdue: 'Yes',
        'Age in days': 34,
        'Days to close': null,
      },
    ]);
  });

  test('a closed one has its time to close', async () => {
    await pushDatedFinding(siteFixture, { closedDate: '2027-01-12' });

    expect((await fetchExportSheets(client)).Findings).toMatchObject([
      { Status: 'Closed', 'Days to close': 5, 'Closed by': 'Ana Ruiz', 'Age in days': null },
    ]);
  });

  test('a responsible member has their current name', async () => {
    await pushDatedFinding(siteFixture, {
      plan: { responsible: 'A. Ruiz', responsibleUserId: client.user.id },
    });

    expect((await fetchExportSheets(client)).Findings).toMatchObject([{ Responsible: 'Ana Ruiz' }]);
  });

  test('a deleted one is omitted', async () => {
    await pushRecords(client, { findings: [buildTombstone(await pushDatedFinding(siteFixture))] });

    expect((await fetchExportSheets(client)).Findings).toEqual([]);
  });

  test.each([
    ['2026-10-09', true],
    ['2026-10-08', false],
    ['2027-01-08', false],
  ])('one of 2027-01-07 repeats one closed on %s: %s', async (closedDate, isRepeat) => {
    const itemId = randomUUID();
    const earlier = await pushDatedFinding(siteFixture, {
      itemId,
      reportedDate: '2026-09-01',
      closedDate,
    });
    await pushDatedFinding(siteFixture, { itemId });

    const { Findings } = await fetchExportSheets(client);

    expect(Findings.at(-1)['Repeat of']).toBe(isRepeat ? earlier.id : null);
  });
});

test('an answer names the earlier finding that is still open', async () => {
  const item = buildSignedItem({ value: 'noncompliant' });
  const { id, itemId, description, severity, status, createdAt } = await pushDatedFinding(
    siteFixture,
    {
      itemId: item.id,
      reportedDate: '2026-12-01',
    },
  );
  const stillOpenFindings = [{ id, itemId, description, severity, status, createdAt }];
  await pushCompletion(siteFixture, { items: [item], stillOpenFindings });

  expect((await fetchExportSheets(client)).Answers).toMatchObject([
    { Answer: 'Non-compliant', 'Still open since': '2026-12-01 12:00', 'Finding ID': id },
  ]);
});

test('a voided inspection is marked in every sheet', async () => {
  const draft = siteFixture.buildDraft();
  await pushCompletion(siteFixture, { draft, findings: [buildFindingRecord(draft)] });
  await pushRecords(client, {
    voids: [buildVoidRecord(draft, client.user, { reason: 'Wrong zone' })],
  });

  expect(await fetchExportSheets(client)).toMatchObject({
    Findings: [{ 'Inspection voided': 'Yes' }],
    Answers: [{ Voided: 'Yes' }, { Voided: 'Yes' }],
    Inspections: [{ Voided: 'Yes', 'Voided by': 'Ana Ruiz', 'Reason for voiding': 'Wrong zone' }],
  });
});

test('a voided inspection has no score', async () => {
  const inspection = await pushCompletion(siteFixture);
  await pushRecords(client, { voids: [buildVoidRecord(inspection, client.user)] });

  expect((await fetchExportSheets(client)).Inspections).toMatchObject([{ Score: null }]);
});

test('a period with only rounds is empty for an inspector, whose export has none', async () => {
  const template = buildTemplate();
  const schedule = buildScheduleRecord(siteFixture.buildDraft({ templateId: template.id }));
  await pushRecords(client, { templates: [template], schedules: [schedule] });
  const inspector = await createInspectorSiteFixture(server, siteFixture);

  expect((await requestExportSummary(client, 'workbook')).body.isEmpty).toBe(false);
  expect((await requestExportSummary(inspector.client, 'workbook')).body.isEmpty).toBe(true);
});

test('a draft is omitted', async () => {
  await pushRecords(client, { inspections: [siteFixture.buildDraft()] });

  expect(await fetchExportSheets(client)).toMatchObject({ Answers: [], Inspections: [] });
});

test('contents that span several batches give every answer once', async () => {
  for (let index = 0; index < 6; index += 1) {
    await pushCompletion(siteFixture, {
      draft: siteFixture.buildDraft({ items: buildItems([1000]) }),
    });
  }

  const itemIds = (await fetchExportSheets(client)).Answers.map((row) => row['Item ID']);

  expect([itemIds.length, new Set(itemIds).size]).toEqual([6000, 6000]);
});

test('a round is done only by an inspection that is not voided', async () => {
  const template = buildTemplate();
  const [draft, voidedDraft] = [1, 2].map(() =>
    siteFixture.buildDraft({ templateId: template.id }),
  );
  const schedule = buildScheduleRecord(draft, { interval: 'weekly', firstDueDate: '2027-01-14' });
  await pushRecords(client, { templates: [template], schedules: [schedule] });
  await pushCompletion(siteFixture, { draft, completedAt: toNoon('2027-01-15') });
  await pushCompletion(siteFixture, { draft: voidedDraft, completedAt: toNoon('2027-01-21') });
  await pushRecords(client, { voids: [buildVoidRecord(voidedDraft, client.user)] });

  expect((await fetchExportSheets(client)).Rounds).toMatchObject([
    { Due: '2027-01-14', State: 'Done', 'Done on': '2027-01-15' },
    { Due: '2027-01-21', State: 'Missed' },
    { Due: '2027-01-28', State: 'Missed' },
  ]);
});

test("an inspection counts only for its own zone's schedule", async () => {
  const template = buildTemplate();
  const zones = Array.from({ length: 60 }, () => buildZoneRecord(siteFixture.site));
  const drafts = zones.map(({ id }) =>
    siteFixture.buildDraft({ zoneId: id, templateId: template.id }),
  );
  const schedules = drafts.map((draft) => buildScheduleRecord(draft));
  await pushRecords(client, { zones, templates: [template], schedules });
  for (const date of ['2027-01-07', '2027-01-14']) {
    await pushCompletion(siteFixture, {
      draft: { ...drafts[40], id: randomUUID() },
      completedAt: toNoon(date),
    });
  }

  const { Rounds } = await fetchExportSheets(client);

  expect(Rounds.filter((row) => row.State === 'Done')).toMatchObject([
    { Due: '2027-01-07', 'Schedule ID': schedules[40].id },
    { Due: '2027-01-14', 'Schedule ID': schedules[40].id },
  ]);
});

test('a deleted schedule keeps the rounds that were due before its deletion', async () => {
  const schedule = buildScheduleRecord(siteFixture.buildDraft(), {
    deletedAt: '2027-01-14T12:00:00.000Z',
  });
  await pushRecords(client, { schedules: [schedule] });

  expect((await fetchExportSheets(client)).Rounds).toMatchObject([
    { Due: '2027-01-07', State: 'Missed' },
  ]);
});

test('sheets, headings and terms are in the requested language', async () => {
  await pushDatedFinding(siteFixture, { severity: 'low' });

  const { Hallazgos } = await fetchExportSheets(client, { language: 'es' });

  expect(Hallazgos).toMatchObject([{ Gravedad: 'Baja', 'Registrado en el período': 'Sí' }]);
});

describe('text as users type it', () => {
  const siteName = 'Almacén Nº 2 / Łódź';

  test('is identical in every sheet, and stays text', async () => {
    const comment = `${'gap < 5 mm & "loose"\n'.padEnd(499, 'x')}🧯`;
    const warehouse = await createSupervisorSiteFixture(server, { name: siteName });
    const draft = warehouse.buildDraft();
    const findings = [buildFindingRecord(draft, { description: '=SUM(A1)' })];
    await pushCompletion(warehouse, { draft, findings, items: [buildSignedItem({ comment })] });

    expect(await fetchExportSheets(warehouse.client)).toMatchObject({
      Findings: [{ Site: siteName, Description: '=SUM(A1)' }],
      Answers: [{ Site: siteName, Comment: comment }],
      Inspections: [{ Site: siteName }],
    });
  });

  test('gives a valid file name', async () => {
    const warehouse = await createSupervisorSiteFixture(server, { name: siteName });

    const { headers } = await requestExport(warehouse.client, 'workbook', {
      siteId: warehouse.site.id,
    });

    expect(headers['content-disposition']).toContain(
      'Findings-Almacen-No-2-Lodz-2027-01-01_2027-01-31.xlsx',
    );
  });
});
