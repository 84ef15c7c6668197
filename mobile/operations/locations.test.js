import { beforeEach, describe, expect, test } from 'vitest';

import {
  addFinding,
  addSiteWithZone,
  createTestContext,
  startDraft,
} from '../../test/scenarios.js';
import { getLocation, listLocations } from '../database/locations.js';
import { deleteDraft } from './deleteDraft.js';
import {
  createLocation,
  deleteLocation,
  renameLocation,
  setLocationArchived,
} from './locations.js';

let context;
let location;

beforeEach(async () => {
  context = await createTestContext();
  location = await addSiteWithZone(context, { siteName: 'North', zoneName: 'North' });
});

describe.each([
  ['sites', 'siteId'],
  ['zones', 'zoneId'],
])('%s', (entityType, idFieldName) => {
  let id;

  beforeEach(() => {
    id = location[idFieldName];
  });

  const createWithName = (name) =>
    createLocation(context, { entityType, siteId: location.siteId, name });
  const changeName = (name) => renameLocation(context, { entityType, id, name });
  const setArchived = (archived) => setLocationArchived(context, { entityType, id, archived });
  const deleteRecord = () => deleteLocation(context, { entityType, id });
  const readRecord = (recordId = id) => getLocation(context.database, entityType, recordId);

  describe('createLocation', () => {
    test('stores the trimmed name as an unsent record', async () => {
      const newId = await createWithName(' Almacén Nº 2 / Łódź ');

      expect(await readRecord(newId)).toMatchObject({
        name: 'Almacén Nº 2 / Łódź',
        syncState: 'local',
      });
    });

    test('accepts a name of 80 characters', async () => {
      const newId = await createWithName('a'.repeat(80));

      expect((await readRecord(newId)).name).toHaveLength(80);
    });

    test('refuses a name of 81 characters', async () => {
      await expect(createWithName('a'.repeat(81))).rejects.toThrow('validation.tooLong');
    });

    test('refuses a name that differs only in case and outer spaces', async () => {
      await expect(createWithName(' NORTH ')).rejects.toMatchObject({
        code: 'duplicate_name',
        details: { name: 'North' },
      });
    });

    test.each(['ALMACÉN', 'Almace\u0301n'])(
      'refuses %s as a duplicate of Almacén',
      async (name) => {
        await createWithName('Almacén');

        await expect(createWithName(name)).rejects.toMatchObject({ code: 'duplicate_name' });
      },
    );

    test('says so if the name belongs to an archived record', async () => {
      await setArchived(true);

      await expect(createWithName('North')).rejects.toMatchObject({
        code: 'duplicate_archived_name',
      });
    });

    test('accepts the name of a deleted record', async () => {
      await deleteRecord();

      const newId = await createWithName('North');

      expect(await listLocations(context.database, entityType)).toMatchObject([{ id: newId }]);
    });

    test('creates one record from two concurrent calls', async () => {
      const results = await Promise.allSettled([createWithName('South'), createWithName('South')]);

      expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
    });
  });

  describe('renameLocation', () => {
    test('accepts a change of case alone', async () => {
      await changeName('NORTH');

      expect((await readRecord()).name).toBe('NORTH');
    });

    test('refuses a blank name', async () => {
      await expect(changeName('  ')).rejects.toThrow('validation.required');
    });

    test('refuses the name of another record', async () => {
      await createWithName('South');

      await expect(changeName('south')).rejects.toMatchObject({ code: 'duplicate_name' });
    });
  });

  describe('setLocationArchived', () => {
    test('archives a record that an inspection references', async () => {
      await startDraft(context, { location });

      await setArchived(true);

      expect((await readRecord()).archived).toBe(true);
    });

    test('refuses a deleted record', async () => {
      await deleteRecord();

      await expect(setArchived(true)).rejects.toMatchObject({ code: 'location_deleted' });
    });

    test('restores an archived record', async () => {
      await setArchived(true);

      await setArchived(false);

      expect((await readRecord()).archived).toBe(false);
    });
  });

  describe('deleteLocation', () => {
    test('leaves a tombstone if only a deleted draft references the record', async () => {
      await deleteDraft(context, await startDraft(context, { location }));

      await deleteRecord();

      expect((await readRecord()).deletedAt).toBe('2027-01-07T08:00:00.000Z');
    });

    test('refuses if an inspection references the record', async () => {
      await startDraft(context, { location });

      await expect(deleteRecord()).rejects.toMatchObject({ code: 'location_referenced' });
    });

    test('refuses if the finding of a deleted draft references the record', async () => {
      const draft = await startDraft(context, { location });
      await addFinding(context, draft);
      await deleteDraft(context, draft);

      await expect(deleteRecord()).rejects.toMatchObject({ code: 'location_referenced' });
    });
  });
});

test('two sites can each have a zone of the same name', async () => {
  await addSiteWithZone(context, { siteName: 'Depot', zoneName: 'North' });

  expect(await listLocations(context.database, 'zones')).toHaveLength(2);
});

test('deleting a site deletes its own zones only', async () => {
  await addSiteWithZone(context, { siteName: 'Depot', zoneName: 'Dock' });

  await deleteLocation(context, { entityType: 'sites', id: location.siteId });

  expect(await listLocations(context.database, 'zones')).toMatchObject([{ name: 'Dock' }]);
});
