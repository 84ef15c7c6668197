// The phone has the repeat rule in SQLite, for its counts, and the server has it in JavaScript.
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { upsertActionPlans } from '../../mobile/database/actionPlans.js';
import { addRepeatOf } from '../../mobile/database/earlierFindings.js';
import { upsertFindings } from '../../mobile/database/findings.js';
import { fetchExportSheets, pushRecords } from '../exports.js';
import { buildClosure, buildFindingRecord, buildZoneRecord } from '../records.js';
import { createTestContext } from '../scenarios.js';
import { createSupervisorSiteFixture } from '../server/exportTeams.js';
import { startTestServer } from '../server/testServer.js';

const FINDING_COUNT = 240;
const ITEM_COUNT = 20;
const PERIOD = { fromDate: '2026-01-01', toDate: '2026-12-31' };

// The two groups of dates are 88 to 92 days apart.
const timestampArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2026-03-01',
      '2026-03-02',
      '2026-03-03',
      '2026-05-30',
      '2026-05-31',
      '2026-06-01',
    ),
    fc.constantFrom('T00:00:00.000', 'T12:00:00.000', 'T23:59:59.999'),
    fc.constantFrom('-12:00', '+00:00', '+14:00'),
  )
  .map((parts) => parts.join(''));

/** Returns `{ findings, actionPlans }` for a few items of `zones`. */
function generateRecords({ client, buildDraft }, zones, seed) {
  const itemIds = fc.sample(fc.uuid({ version: 4 }), { seed, numRuns: ITEM_COUNT });
  const fieldsArbitrary = fc.record({
    zoneId: fc.constantFrom(...zones.map(({ id }) => id)),
    itemId: fc.constantFrom(null, ...itemIds),
    status: fc.constantFrom('open', 'closed', 'closed'),
    createdAt: timestampArbitrary,
    closedAt: timestampArbitrary,
  });
  const findings = [];
  const actionPlans = [];
  for (const { closedAt, ...fields } of fc.sample(fieldsArbitrary, {
    seed,
    numRuns: FINDING_COUNT,
  })) {
    const finding = buildFindingRecord(buildDraft(), fields);
    findings.push(finding);
    if (finding.status === 'closed') {
      actionPlans.push(
        ...buildClosure({ finding, supervisor: client.user }, { closedAt }).actionPlans,
      );
    }
  }
  return { findings, actionPlans };
}

/** Returns the repeated finding's id by the id of each repeat. */
async function findPhoneRepeats({ database }, { findings, actionPlans }) {
  const toRow = (record) => ({ ...record, syncState: 'synced' });
  await upsertFindings(database, findings.map(toRow));
  await upsertActionPlans(database, actionPlans.map(toRow));
  const repeats = (await addRepeatOf(database, findings)).filter(({ repeatOf }) => repeatOf);
  return Object.fromEntries(repeats.map(({ id, repeatOf }) => [id, repeatOf.id]));
}

async function findWorkbookRepeats({ client }, records) {
  await pushRecords(client, records);
  const { Findings } = await fetchExportSheets(client, PERIOD);
  const repeats = Findings.filter((row) => row['Repeat of']);
  return Object.fromEntries(repeats.map((row) => [row['Finding ID'], row['Repeat of']]));
}

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test.each([1, 2, 3, 4, 5])(
  'the workbook and the phone name the same repeats (seed %i)',
  async (seed) => {
    const siteFixture = await createSupervisorSiteFixture(server);
    const zones = [buildZoneRecord(siteFixture.site), buildZoneRecord(siteFixture.site)];
    const records = { zones, ...generateRecords(siteFixture, zones, seed) };

    const phoneRepeats = await findPhoneRepeats(await createTestContext(), records);

    expect(phoneRepeats).not.toEqual({});
    expect(await findWorkbookRepeats(siteFixture, records)).toEqual(phoneRepeats);
  },
);
