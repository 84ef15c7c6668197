import { beforeAll, describe, expect, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/stack/database.js';
import {
  buildCompletionRecord,
  buildPhotoUpload,
  buildScheduleRecord,
  buildSiteRecord,
  buildTombstone,
  buildZoneRecord,
} from '../../../test/records.js';
import { buildTeamFields } from '../../../test/server/builders.js';
import { buildDraftPush } from '../../../test/server/pushBodies.js';
import { countReadRows, countStatements } from '../../../test/server/statements.js';
import { findAuditEvents } from '../audit/auditEvents.js';
import { getDataSourceOptions, openDataSource } from '../database/dataSource.js';
import { readUploadData } from '../media/uploadReads.js';
import { Team } from '../team/team.entities.js';
import { createTeam } from '../team/teams.js';
import { readPage } from './pull.js';
import { applyPush } from './push.js';

// The number of stored answers, and also of findings, plans and AuditEvents.
const TABLE_ROW_COUNT = 6000;
const ROWS_PER_DRAFT = 20;

let manager;
let user;
let zone;

function buildBody(rowCount) {
  return buildDraftPush({ zone, inspector: user, itemCount: rowCount, findingCount: rowCount });
}

function analyzeTables() {
  return manager.query('ANALYZE');
}

async function createTeamWithHistory() {
  user = (await createTeam(manager, buildTeamFields())).supervisor;
  const site = buildSiteRecord();
  zone = buildZoneRecord(site);
  await applyPush(manager, user, { sites: [site], zones: [zone] });
  const bodies = Array.from({ length: TABLE_ROW_COUNT / ROWS_PER_DRAFT }, () =>
    buildBody(ROWS_PER_DRAFT),
  );
  for (const entityType of Object.keys(bodies[0])) {
    await applyPush(manager, user, { [entityType]: bodies.flatMap((body) => body[entityType]) });
  }
}

beforeAll(async () => {
  const database = await createScratchDatabase();
  const dataSource = await openDataSource(getDataSourceOptions(database.url));
  ({ manager } = dataSource);
  for (const { tableName } of dataSource.entityMetadatas) {
    await manager.query(`ALTER TABLE ${tableName} SET (autovacuum_enabled = false)`);
  }
  await createTeamWithHistory();
  return async () => {
    await dataSource.destroy();
    await database.drop();
  };
});

test('a push of 401 records runs as many statements as a push of 5', async () => {
  const smallCount = await countStatements(manager, () => applyPush(manager, user, buildBody(1)));
  const largeCount = await countStatements(manager, () => applyPush(manager, user, buildBody(100)));

  expect([smallCount, largeCount]).toEqual([9, 9]);
});

test('a schedule adds no statement to the push of a draft of its template', async () => {
  const [body, scheduledBody] = [buildBody(1), buildBody(1)];
  const expectedCount = await countStatements(manager, () => applyPush(manager, user, body));
  await applyPush(manager, user, {
    schedules: [buildScheduleRecord(scheduledBody.inspections[0])],
  });

  const statementCount = await countStatements(manager, () =>
    applyPush(manager, user, scheduledBody),
  );

  expect(statementCount).toBe(expectedCount);
});

describe.each([
  ['without statistics', []],
  ['with statistics', [analyzeTables]],
  ['with statistics that predate the team', [analyzeTables, createTeamWithHistory]],
])('rows read %s', (description, setupSteps) => {
  beforeAll(async () => {
    for (const runStep of setupSteps) {
      await runStep();
    }
  });

  const countPushRows = (body) =>
    countReadRows(manager, (transaction) => applyPush(transaction, user, body));
  const countPullRows = (reader, since) =>
    countReadRows(manager, (transaction) => readPage(transaction, reader, { since }));

  test('a push of new records scans no large table', async () => {
    expect(await countPushRows(buildBody(100))).toBeLessThan(TABLE_ROW_COUNT);
  });

  test('a completion scans no large table', async () => {
    const body = buildBody(100);
    await applyPush(manager, user, body);
    const completion = buildCompletionRecord(body.inspections[0], { findings: body.findings });

    expect(await countPushRows({ inspections: [completion] })).toBeLessThan(TABLE_ROW_COUNT);
  });

  test('the deletion of an unused site scans no large table', async () => {
    const sites = [buildTombstone(buildSiteRecord())];

    expect(await countPushRows({ sites })).toBeLessThan(TABLE_ROW_COUNT);
  });

  test('an upload scans no large table', async () => {
    const body = buildBody(1);
    await applyPush(manager, user, body);
    const upload = buildPhotoUpload(body.answers[0], { fileType: 'photo' });

    const rowCount = await countReadRows(manager, (transaction) =>
      readUploadData({ manager: transaction, teamId: user.teamId }, [upload]),
    );

    expect(rowCount).toBeLessThan(TABLE_ROW_COUNT);
  });

  test.each(['supervisor', 'inspector'])(
    'the first page for the role %s scans no large table',
    async (role) => {
      expect(await countPullRows({ ...user, role }, new Date(0))).toBeLessThan(TABLE_ROW_COUNT);
    },
  );

  test('a pull with nothing new reads only the teams table', async () => {
    const { latestCursorTimestamp } = await manager.findOneBy(Team, { id: user.teamId });
    const teamCount = await manager.count(Team);

    expect(await countPullRows(user, latestCursorTimestamp)).toBeLessThanOrEqual(teamCount);
  });

  test("an inspection's history reads only its own events", async () => {
    const body = buildBody(3);
    await applyPush(manager, user, body);

    const rowCount = await countReadRows(manager, (transaction) =>
      findAuditEvents({ manager: transaction, teamId: user.teamId }, body.inspections[0].id),
    );

    expect(rowCount).toBe(3);
  });
});
