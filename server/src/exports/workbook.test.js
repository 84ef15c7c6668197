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
  buildClosure,
  buildFindingRecord,
  buildPlanRecord,
  buildScheduleRecord,
  buildTombstone,
  buildVoidRecord,
} from '../../../test/records.js';
import {
  createInspectorWorkplace,
  createSupervisorWorkplace,
} from '../../../test/server/exportTeams.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let workplace;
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
  workplace = await createSupervisorWorkplace(server);
  client = workplace.client;
});

function buildSignedItem(overrides) {
  return buildAnsweredItem({ guidance: undefined, ...overrides });
}

function toNoon(date) {
  return `${date}T12:00:00.000+01:00`;
}

async function pushFinding({ reportedDate = '2027-01-07', closedDate, plan, ...overrides } = {}) {
  const finding = buildFindingRecord(workplace.buildDraft(), {
    createdAt: toNoon(reportedDate),
    ...overrides,
  });
  const body = closedDate
    ? buildClosure({ finding, supervisor: client.user }, { closedAt: toNoon(closedDate) })
    : { findings: [finding], actionPlans: plan ? [buildPlanRecord(finding, plan)] : [] };
  await pushRecords(client, body);
  return finding;
}

describe('the period', () => {
  test.each([
    ['2026-12-31T17:59:59.999-05:00', 0],
    ['2026-12-31T18:00:00.000-05:00', 1],
    ['2027-02-01T07:59:59.999+09:00', 1],
    ['2027-02-01T08:00:00.000+09:00', 0],
  ])('January in Madrid has, of one inspection completed at %s, %i', async (completedAt, count) => {
    await pushCompletion(workplace, { completedAt });

    expect((await fetchExportSheets(client)).Inspections).toHaveLength(count);
  });

  test.each([
    [{ reportedDate: '2027-01-07' }, [['Yes', 'No']]],
    [{ reportedDate: '2026-10-01' }, [['No', 'No']]],
    [{ reportedDate: '2027-02-02' }, [['No', 'No']]],
    [{ reportedDate: '2026-10-01', closedDate: '2027-01-01' }, [['No', 'Yes']]],
    [{ reportedDate: '2026-10-01', closedDate: '2027-02-01' }, [['No', 'No']]],
    [{ reportedDate: '2026-10-01', closedDate: '2026-12-31' }, []],
    [{ reportedDate: '2027-02-01', closedDate: '2027-02-02' }, []],
  ])('the finding %j is [reported, closed] in January: %j', async (dates, expected) => {
    await pushFinding(dates);

    const { Findings } = await fetchExportSheets(client);

    expect(Findings.map((row) => [row['Reported in period'], row['Closed in period']])).toEqual(
      expected,
    );
  });

  test.each([
    [{ reportedDate: '2026-10-01' }, true],
    [{ reportedDate: '2026-10-01', closedDate: '2027-01-05' }, false],
    [{ reportedDate: '2027-01-05' }, false],
  ])('with only the finding %j, isEmpty is %s', async (dates, isEmpty) => {
    await pushFinding(dates);

    const { body } = await requestExportSummary(client, 'workbook').expect(200);

    expect(body).toMatchObject({ isEmpty, inspectionCount: 0, findingCount: 1 });
  });
});

describe('findings', () => {
  test('an unclosed one has its plan and its age', async () => {
    await pushFinding({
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
    await pushFinding({ closedDate: '2027-01-12' });

    expect((await fetchExportSheets(client)).Findings).toMatchObject([
      { Status: 'Closed', 'Days to close': 5, 'Closed by': 'Ana Ruiz', 'Age in days': null },
    ]);
  });

  test('a responsible member has their current name', async () => {
    await pushFinding({ plan: { responsible: 'A. Ruiz', responsibleUserId: client.user.id } });

    expect((await fetchExportSheets(client)).Findings).toMatchObject([{ Responsible: 'Ana Ruiz' }]);
  });

  test('a deleted one is omitted', async () => {
    await pushRecords(client, { findings: [buildTombstone(await pushFinding())] });

    expect((await fetchExportSheets(client)).Findings).toEqual([]);
  });

  test.each([
    ['2026-10-09', true],
    ['2026-10-08', false],
    ['2027-01-08', false],
  ])('one of 2027-01-07 repeats one closed on %s: %s', async (closedDate, isRepeat) => {
    const itemId = randomUUID();
    const earlier = await pushFinding({ itemId, reportedDate: '2026-09-01', closedDate });
    await pushFinding({ itemId });

    const { Findings } = await fetchExportSheets(client);

    expect(Findings.at(-1)['Repeat of']).toBe(isRepeat ? earlier.id : null);
  });
});

test('an answer names the earlier finding that is still open', async () => {
  const item = buildSignedItem({ value: 'noncompliant' });
  const { id, itemId, description, severity, status, createdAt } = await pushFinding({
    itemId: item.id,
    reportedDate: '2026-12-01',
  });
  const stillOpenFindings = [{ id, itemId, description, severity, status, createdAt }];
  await pushCompletion(workplace, { items: [item], stillOpenFindings });

  expect((await fetchExportSheets(client)).Answers).toMatchObject([
    { Answer: 'Non-compliant', 'Still open since': '2026-12-01 12:00', 'Finding ID': id },
  ]);
});

test('a voided inspection is marked in every sheet', async () => {
  const draft = workplace.buildDraft();
  await pushCompletion(workplace, { draft, findings: [buildFindingRecord(draft)] });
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
  const inspection = await pushCompletion(workplace);
  await pushRecords(client, { voids: [buildVoidRecord(inspection, client.user)] });

  expect((await fetchExportSheets(client)).Inspections).toMatchObject([{ Score: null }]);
});

test('a period with only rounds is empty for an inspector, whose export has none', async () => {
  const template = buildTemplate();
  const schedule = buildScheduleRecord(workplace.buildDraft({ templateId: template.id }));
  await pushRecords(client, { templates: [template], schedules: [schedule] });
  const inspector = await createInspectorWorkplace(server, workplace);

  expect((await requestExportSummary(client, 'workbook')).body.isEmpty).toBe(false);
  expect((await requestExportSummary(inspector.client, 'workbook')).body.isEmpty).toBe(true);
});

test('a draft is omitted', async () => {
  await pushRecords(client, { inspections: [workplace.buildDraft()] });

  expect(await fetchExportSheets(client)).toMatchObject({ Answers: [], Inspections: [] });
});

test('contents that span several batches give every answer once', async () => {
  for (let index = 0; index < 6; index += 1) {
    await pushCompletion(workplace, { draft: workplace.buildDraft({ items: buildItems([1000]) }) });
  }

  const itemIds = (await fetchExportSheets(client)).Answers.map((row) => row['Item ID']);

  expect([itemIds.length, new Set(itemIds).size]).toEqual([6000, 6000]);
});

test('a round is done only by an inspection that is not voided', async () => {
  const template = buildTemplate();
  const [draft, voidedDraft] = [1, 2].map(() => workplace.buildDraft({ templateId: template.id }));
  const schedule = buildScheduleRecord(draft, { interval: 'weekly', firstDueDate: '2027-01-14' });
  await pushRecords(client, { templates: [template], schedules: [schedule] });
  await pushCompletion(workplace, { draft, completedAt: toNoon('2027-01-15') });
  await pushCompletion(workplace, { draft: voidedDraft, completedAt: toNoon('2027-01-21') });
  await pushRecords(client, { voids: [buildVoidRecord(voidedDraft, client.user)] });

  expect((await fetchExportSheets(client)).Rounds).toMatchObject([
    { Due: '2027-01-14', State: 'Done', 'Done on': '2027-01-15' },
    { Due: '2027-01-21', State: 'Missed' },
    { Due: '2027-01-28', State: 'Missed' },
  ]);
});

test('a deleted schedule keeps the rounds that were due before its deletion', async () => {
  const schedule = buildScheduleRecord(workplace.buildDraft(), {
    deletedAt: '2027-01-14T12:00:00.000Z',
  });
  await pushRecords(client, { schedules: [schedule] });

  expect((await fetchExportSheets(client)).Rounds).toMatchObject([
    { Due: '2027-01-07', State: 'Missed' },
  ]);
});

test('sheets, headings and terms are in the requested language', async () => {
  await pushFinding({ severity: 'low' });

  const { Hallazgos } = await fetchExportSheets(client, { language: 'es' });

  expect(Hallazgos).toMatchObject([{ Gravedad: 'Baja', 'Registrado en el período': 'Sí' }]);
});

describe('text as users type it', () => {
  const siteName = 'Almacén Nº 2 / Łódź';

  test('is identical in every sheet, and stays text', async () => {
    const comment = `${'gap < 5 mm & "loose"\n'.padEnd(499, 'x')}🧯`;
    const warehouse = await createSupervisorWorkplace(server, { name: siteName });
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
    const warehouse = await createSupervisorWorkplace(server, { name: siteName });

    const { headers } = await requestExport(warehouse.client, 'workbook', {
      siteId: warehouse.site.id,
    });

    expect(headers['content-disposition']).toContain(
      'Findings-Almacen-No-2-Lodz-2027-01-01_2027-01-31.xlsx',
    );
  });
});

describe('scope', () => {
  test('a siteId omits the other sites', async () => {
    const otherWorkplace = await createInspectorWorkplace(server, workplace);
    await Promise.all([pushCompletion(workplace), pushCompletion(otherWorkplace), pushFinding()]);

    const sheets = await fetchExportSheets(client, { siteId: otherWorkplace.site.id });

    expect(sheets).toMatchObject({ Inspections: [{ Site: 'Plant South' }], Findings: [] });
  });

  test("another team's work is omitted", async () => {
    await Promise.all([pushCompletion(workplace), pushFinding()]);
    const outsider = await createSupervisorWorkplace(server);

    expect(await fetchExportSheets(outsider.client)).toMatchObject({
      Findings: [],
      Answers: [],
      Inspections: [],
    });
  });

  test("an inspector gets no colleague's inspection, finding or rounds", async () => {
    const inspector = await createInspectorWorkplace(server, workplace);
    const [{ id }] = await Promise.all([
      pushCompletion(inspector),
      pushCompletion(workplace),
      pushFinding(),
    ]);

    const sheets = await fetchExportSheets(inspector.client);

    expect(sheets).toMatchObject({ Findings: [], Inspections: [{ 'Inspection ID': id }] });
    expect(sheets).not.toHaveProperty('Rounds');
  });

  test("a responsible inspector gets the finding, and nothing of its colleague's inspection", async () => {
    const inspector = await createInspectorWorkplace(server, workplace);
    const draft = workplace.buildDraft();
    await pushCompletion(workplace, { draft });
    const plan = { responsible: 'Luis Vega', responsibleUserId: inspector.client.user.id };
    await pushFinding({ inspectionId: draft.id, itemId: draft.items[0].id, plan });

    expect((await fetchExportSheets(client)).Findings).toMatchObject([
      { Item: draft.items[0].text },
    ]);
    expect((await fetchExportSheets(inspector.client)).Findings).toMatchObject([
      { Item: null, Report: null },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    { toDate: '2026-12-31' },
    { toDate: '2028-01-02' },
    { toDate: '2027-02-30' },
    { language: 'fr' },
    { siteId: 'north' },
  ])('the query %j is invalid', async (query) => {
    const { body } = await requestExportSummary(client, 'workbook', query).expect(400);

    expect(body.message).toContain(Object.keys(query)[0]);
  });

  test("another team's site is unknown", async () => {
    const { site } = await createSupervisorWorkplace(server);

    const { body } = await requestExportSummary(client, 'workbook', { siteId: site.id });

    expect(body).toMatchObject({ statusCode: 422, errorCode: 'export_unknown_site' });
  });

  test('more answers than the limit are refused before any byte is sent', async () => {
    const { id } = await pushCompletion(workplace);
    await server.manager.query('UPDATE inspections SET "itemCount" = 1000001 WHERE id = $1', [id]);

    const { body } = await requestExport(client, 'workbook').expect(422);

    expect(JSON.parse(body).errorCode).toBe('export_too_large');
  });
});
