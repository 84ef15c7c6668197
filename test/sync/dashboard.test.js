// The demo team's supervisor syncs a phone with the real server, and compares its dashboard with
// that server's XLSX export.
import { computeScore } from '@rondalog/domain/answers.js';
import { toLocalTimestamp } from '@rondalog/domain/time.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { toServerBackend } from '../../dev/apiClient.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { seedDemoTeam } from '../../dev/seed/seedDemoTeam.js';
import { DEMO_TEAM } from '../../dev/seed/teams.js';
import { listSitesWithZones } from '../../mobile/database/locations.js';
import { voidInspection } from '../../mobile/operations/voids.js';
import { runSync } from '../../mobile/sync/runSync.js';
import { runWithDatabase } from '../../server/src/database/dataSource.js';
import { saveRecords } from '../../server/src/sync/syncedTables.js';
import { runTeamWrite } from '../../server/src/sync/teamWrite.js';
import { Team } from '../../server/src/team/team.entities.js';
import { readDashboard, readDashboardList } from '../dashboard.js';
import { createTestServices } from '../fakes/services.js';
import { startBackend } from '../server/backend.js';
import * as exportCounts from './support/exportCounts.js';
import { downloadSheets } from './support/downloadSheets.js';
import { sendRequestOverHttp } from './support/realServer.js';
import { signIn } from './support/team.js';

// Its midnight falls within the demo team's working hours, so a date in the wrong zone shows.
const TEAM_TIME_ZONE = 'America/Anchorage';
const VIEWS = [
  ['last7Days', 'all sites'],
  ['last30Days', 'all sites'],
  ['last12Months', 'all sites'],
  ['last90Days', 'Riverside Mill'],
  ['last90Days', 'Harbour Warehouse'],
];

const resultsByView = new Map();

async function setTeamTimeZone(manager) {
  const team = await manager.findOneByOrFail(Team, { name: DEMO_TEAM.name });
  team.timeZone = TEAM_TIME_ZONE;
  await manager.save(Team, team);
  await runTeamWrite(manager, { teamId: team.id }, (teamWrite) =>
    saveRecords(teamWrite, 'teams', [team]),
  );
}

/** The phone has voided the latest inspection with a failed item. */
async function createDemoPhone(backend) {
  await seedDatabase(backend.databaseUrl);
  await seedDemoTeam(toServerBackend(backend));
  await runWithDatabase(backend.databaseUrl, setTeamTimeZone);
  const services = createTestServices({ apiUrl: backend.url, httpAdapter: sendRequestOverHttp });
  services.clock.setTime(toLocalTimestamp(Date.now(), 0));
  const phone = await signIn(backend, services, DEMO_TEAM.supervisor);
  await runSync(phone);
  const inspections = await readDashboardList(phone, { listType: 'inspections' });
  const { id } = inspections.find(({ noncompliantCount }) => noncompliantCount > 0);
  await voidInspection(phone, { inspectionId: id, reason: 'Recorded against the wrong zone' });
  await runSync(phone);
  return phone;
}

/** Returns `[filter, count]` for each figure that opens a list. */
function listFigures({ scores, unclosed, closed, overduePeople, failedItems, roundCounts }) {
  const sumCounts = (rows) =>
    rows.reduce((sum, row) => sum + (row.findingCount ?? row.planCount), 0);
  return [
    ...[scores.current, scores.previous, ...scores.points].map(({ range, inspectionCount }) => [
      { listType: 'inspections', range },
      inspectionCount,
    ]),
    ...failedItems.map((item) => [
      { listType: 'inspections', failedItemId: item.itemId },
      item.failureCount,
    ]),
    [{ listType: 'unclosed' }, sumCounts(unclosed)],
    ...unclosed.flatMap((row) =>
      [row, ...row.bands].map(({ ageBand, findingCount }) => [
        { listType: 'unclosed', severity: row.severity, ageBand },
        findingCount,
      ]),
    ),
    [{ listType: 'closed' }, sumCounts(closed)],
    ...closed.map(({ severity, findingCount }) => [{ listType: 'closed', severity }, findingCount]),
    [{ listType: 'overdue' }, sumCounts(overduePeople)],
    ...overduePeople.map((person) => [{ listType: 'overdue', person }, person.planCount]),
    ...Object.entries(roundCounts).map(([state, count]) => [{ listType: 'rounds', state }, count]),
  ];
}

async function readResults(phone, view) {
  const dashboard = await readDashboard(phone, view);
  const listLengths = [];
  for (const [filter] of listFigures(dashboard)) {
    listLengths.push([filter, (await readDashboardList(phone, filter, view)).length]);
  }
  return {
    dashboard,
    listLengths,
    sheets: await downloadSheets(phone, dashboard.scope),
    previousSheets: await downloadSheets(phone, { ...view, ...dashboard.scores.previous.range }),
  };
}

// Everything is read here, because a phone's database is closed after each test.
beforeAll(async () => {
  const backend = await startBackend();
  try {
    const phone = await createDemoPhone(backend);
    const sites = await listSitesWithZones(phone.database);
    const siteIdsByName = new Map([
      ['all sites', null],
      ...sites.map(({ id, name }) => [name, id]),
    ]);
    for (const [period, siteName] of VIEWS) {
      const view = { period, siteId: siteIdsByName.get(siteName) };
      resultsByView.set(`${period}/${siteName}`, await readResults(phone, view));
    }
  } finally {
    await backend.close();
  }
});

test.each([
  ['Answers', 'Voided', 'Yes'],
  ['Answers', 'Answer', 'Non-compliant'],
  ['Findings', 'Overdue', 'Yes'],
  ['Findings', 'Closed in period', 'Yes'],
  ['Findings', 'Site', 'Riverside Mill'],
  ['Findings', 'Site', 'Harbour Warehouse'],
  ['Rounds', 'State', 'Done'],
  ['Rounds', 'State', 'Missed'],
])('the compared %s include a row whose %s is %s', (sheetName, heading, value) => {
  const { sheets } = resultsByView.get('last12Months/all sites');

  expect(sheets[sheetName].map((row) => row[heading])).toContain(value);
});

describe.each(VIEWS)('for %s and %s', (period, siteName) => {
  let dashboard;
  let listLengths;
  let sheets;
  let previousSheets;

  beforeAll(() => {
    ({ dashboard, listLengths, sheets, previousSheets } = resultsByView.get(
      `${period}/${siteName}`,
    ));
  });

  const addScore = ({ range, ...counts }) => ({ ...counts, score: computeScore(counts) });

  test("the score equals the export's", () => {
    expect(addScore(dashboard.scores.current)).toEqual(
      exportCounts.countScore(sheets, dashboard.scope),
    );
  });

  test("the previous score equals the export's", () => {
    const { previous } = dashboard.scores;

    expect(addScore(previous)).toEqual(exportCounts.countScore(previousSheets, previous.range));
  });

  test("each score of the trend equals the export's", () => {
    const { points } = dashboard.scores;

    expect(points.map(addScore)).toEqual(
      points.map(({ range }) => exportCounts.countScore(sheets, range)),
    );
  });

  test("the unclosed findings equal the export's", () => {
    const counts = dashboard.unclosed.map(({ bands }) => bands.map((band) => band.findingCount));

    expect(counts).toEqual(exportCounts.countUnclosedFindings(sheets));
  });

  test("the days to close equal the export's", () => {
    expect(dashboard.closed).toEqual(exportCounts.countDaysToClose(sheets));
  });

  test("the overdue plans equal the export's", () => {
    const entries = dashboard.overduePeople.map(({ name, planCount, oldestDueDate }) => [
      name.toLowerCase(),
      { planCount, oldestDueDate },
    ]);

    expect(Object.fromEntries(entries)).toEqual(exportCounts.countOverduePlans(sheets));
  });

  test("the failed items equal the export's", () => {
    expect(dashboard.failedItems).toMatchObject(exportCounts.countFailedItems(sheets));
  });

  test("the rounds equal the export's", () => {
    expect(dashboard.roundCounts).toEqual(exportCounts.countRounds(sheets));
  });

  test('each list is as long as its figure', () => {
    expect(listLengths).toEqual(listFigures(dashboard));
  });
});
