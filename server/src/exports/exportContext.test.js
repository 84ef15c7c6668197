import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  fetchExportSheets,
  pushCompletion,
  requestExport,
  requestExportSummary,
} from '../../../test/exports.js';
import {
  createInspectorSiteFixture,
  createSupervisorSiteFixture,
  pushDatedFinding,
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

describe('the period', () => {
  test.each([
    ['2026-12-31T17:59:59.999-05:00', 0],
    ['2026-12-31T18:00:00.000-05:00', 1],
    ['2027-02-01T07:59:59.999+09:00', 1],
    ['2027-02-01T08:00:00.000+09:00', 0],
  ])('January in Madrid has, of one inspection completed at %s, %i', async (completedAt, count) => {
    await pushCompletion(siteFixture, { completedAt });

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
    await pushDatedFinding(siteFixture, dates);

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
    await pushDatedFinding(siteFixture, dates);

    const { body } = await requestExportSummary(client, 'workbook').expect(200);

    expect(body).toMatchObject({ isEmpty, inspectionCount: 0, findingCount: 1 });
  });
});

test('an inspection that is dated after its receipt is in the audit pack of its receipt', async () => {
  await pushCompletion(siteFixture, { completedAt: '2027-02-13T12:00:00.000+01:00' });

  const period = { fromDate: '2027-02-10', toDate: '2027-02-10' };
  const { body } = await requestExportSummary(client, 'auditPack', period).expect(200);

  expect(body.inspectionCount).toBe(1);
});

describe('scope', () => {
  test('a siteId omits the other sites', async () => {
    const otherSiteFixture = await createInspectorSiteFixture(server, siteFixture);
    await Promise.all([
      pushCompletion(siteFixture),
      pushCompletion(otherSiteFixture),
      pushDatedFinding(siteFixture),
    ]);

    const sheets = await fetchExportSheets(client, { siteId: otherSiteFixture.site.id });

    expect(sheets).toMatchObject({ Inspections: [{ Site: 'Plant South' }], Findings: [] });
  });

  test("another team's work is omitted", async () => {
    await Promise.all([pushCompletion(siteFixture), pushDatedFinding(siteFixture)]);
    const outsider = await createSupervisorSiteFixture(server);

    expect(await fetchExportSheets(outsider.client)).toMatchObject({
      Findings: [],
      Answers: [],
      Inspections: [],
    });
  });

  test("an inspector gets no colleague's inspection, finding or rounds", async () => {
    const inspector = await createInspectorSiteFixture(server, siteFixture);
    const [{ id }] = await Promise.all([
      pushCompletion(inspector),
      pushCompletion(siteFixture),
      pushDatedFinding(siteFixture),
    ]);

    const sheets = await fetchExportSheets(inspector.client);

    expect(sheets).toMatchObject({ Findings: [], Inspections: [{ 'Inspection ID': id }] });
    expect(sheets).not.toHaveProperty('Rounds');
  });

  test("a responsible inspector gets the finding, and nothing of its colleague's inspection", async () => {
    const inspector = await createInspectorSiteFixture(server, siteFixture);
    const draft = siteFixture.buildDraft();
    await pushCompletion(siteFixture, { draft });
    const plan = { responsible: 'Luis Vega', responsibleUserId: inspector.client.user.id };
    await pushDatedFinding(siteFixture, {
      inspectionId: draft.id,
      itemId: draft.items[0].id,
      plan,
    });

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
    const { site } = await createSupervisorSiteFixture(server);

    const { body } = await requestExportSummary(client, 'workbook', { siteId: site.id });

    expect(body).toMatchObject({ statusCode: 422, errorCode: 'export_unknown_site' });
  });

  test('more answers than the limit are refused before any byte is sent', async () => {
    const { id } = await pushCompletion(siteFixture);
    await server.manager.query('UPDATE inspections SET "itemCount" = 1000001 WHERE id = $1', [id]);

    const { body } = await requestExport(client, 'workbook').expect(422);

    expect(JSON.parse(body).errorCode).toBe('export_too_large');
  });
});
