import { beforeEach, describe, expect, test } from 'vitest';

import { addSiteWithZone, createTestContext } from '../../test/scenarios.js';
import { createLocation, deleteLocation, setLocationArchived } from '../operations/locations.js';
import { hasActiveSites, listSitesWithZones } from './locations.js';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const addSite = (name) => createLocation(context, { entityType: 'sites', name });
const archiveSite = (id) =>
  setLocationArchived(context, { entityType: 'sites', id, archived: true });

async function listSiteNames() {
  return (await listSitesWithZones(context.database)).map((site) => site.name);
}

describe('listSitesWithZones', () => {
  test('gives each site its own zones', async () => {
    await addSiteWithZone(context, { siteName: 'Depot', zoneName: 'Dock' });
    await addSiteWithZone(context, { siteName: 'Plant', zoneName: 'Boiler Room' });

    expect(await listSitesWithZones(context.database)).toMatchObject([
      { name: 'Depot', zones: [{ name: 'Dock' }] },
      { name: 'Plant', zones: [{ name: 'Boiler Room' }] },
    ]);
  });

  test('sorts by name, ignoring case and accents', async () => {
    for (const name of ['Madrid', 'Łódź', 'ávila']) {
      await addSite(name);
    }

    expect(await listSiteNames()).toEqual(['ávila', 'Łódź', 'Madrid']);
  });

  test('puts archived sites last', async () => {
    await archiveSite(await addSite('Depot'));
    await addSite('Plant');

    expect(await listSiteNames()).toEqual(['Plant', 'Depot']);
  });

  test('omits a zone whose site has not arrived', async () => {
    await addSiteWithZone(context);
    await context.database.run('DELETE FROM sites');

    expect(await listSitesWithZones(context.database)).toEqual([]);
  });
});

describe('hasActiveSites', () => {
  test('is true with a site', async () => {
    await addSite('Plant');

    expect(await hasActiveSites(context.database)).toBe(true);
  });

  test('is false if every site is archived or deleted', async () => {
    await archiveSite(await addSite('Depot'));
    await deleteLocation(context, { entityType: 'sites', id: await addSite('Plant') });

    expect(await hasActiveSites(context.database)).toBe(false);
  });
});
