import { expect, test } from 'vitest';

import { createTestServices } from '../../../test/fakes/services.js';
import { FINDING_FIELDS, PLAN_FIELDS } from '../../../test/scenarios.js';
import { createDatabase } from '../connection.js';
import { applyMigrations } from '../migrate.js';
import { upsertRows } from '../rows.js';
import { getSyncPosition, updateSyncPosition } from '../syncPosition.js';
import { listTrackedFindings } from '../trackedFindings.js';
import { FINDINGS_TRACKER } from './004-findingsTracker.js';
import { MIGRATIONS } from './index.js';

async function openEarlierDatabase() {
  const database = createDatabase(await createTestServices().openDatabase('test.db'));
  await applyMigrations(database, MIGRATIONS.slice(0, MIGRATIONS.indexOf(FINDINGS_TRACKER)));
  return database;
}

test('an existing finding can be filtered, and searched with its plan', async () => {
  const database = await openEarlierDatabase();
  const record = { id: 'finding', updatedAt: '2027-01-01T00:00:00.000Z', syncState: 'synced' };
  const references = {
    inspectionId: 'inspection',
    siteId: 'site',
    zoneId: 'zone',
    reporterId: 'user',
  };
  const state = { status: 'open', reopenCount: 0, createdAt: record.updatedAt };
  await upsertRows(database, 'findings', [
    { ...record, ...references, ...state, ...FINDING_FIELDS },
  ]);
  await upsertRows(database, 'actionPlans', [{ ...record, findingId: record.id, ...PLAN_FIELDS }]);

  await applyMigrations(database, MIGRATIONS);

  const filter = { severity: 'medium', searchQuery: 'pallets extend' };
  const selection = { user: { role: 'supervisor' }, today: '2027-01-07', filter };
  expect(await listTrackedFindings(database, selection, { limit: 1, offset: 0 })).toMatchObject([
    { id: record.id, needsPlan: false },
  ]);
});

test('the next pull starts from the beginning, at the same checkpoint', async () => {
  const database = await openEarlierDatabase();
  await updateSyncPosition(database, {
    cursor: '2027-01-01T00:00:00.000Z',
    checkpointId: 'checkpoint',
  });

  await applyMigrations(database, MIGRATIONS);

  expect(await getSyncPosition(database)).toMatchObject({
    cursor: null,
    checkpointId: 'checkpoint',
  });
});
