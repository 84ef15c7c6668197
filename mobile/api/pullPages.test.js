import { afterEach, expect, test, vi } from 'vitest';

import { buildSiteRecord } from '../../test/records.js';
import { buildPage } from '../../test/sync/support/pages.js';
import { fetchPage } from './pullPages.js';

function fetchSites(sites) {
  const api = { send: async ({ responseSchema }) => responseSchema.parse(buildPage({ sites })) };
  return fetchPage(api, { since: null, checkpointId: null });
}

/** Makes the validation of each record outlast a time slice. */
function simulateSlowPhone() {
  let nowMs = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
}

afterEach(() => vi.restoreAllMocks());

test('lets a timer run while it validates a page', async () => {
  simulateSlowPhone();
  const handleTimer = vi.fn();
  setTimeout(handleTimer, 0);

  await fetchSites([buildSiteRecord(), buildSiteRecord()]);

  expect(handleTimer).toHaveBeenCalled();
});

test('returns the records of all time slices in order', async () => {
  simulateSlowPhone();
  const sites = [buildSiteRecord(), buildSiteRecord(), buildSiteRecord()];

  const page = await fetchSites(sites);

  expect(page.serverChanges.sites).toEqual(sites);
});

test('rejects a page whose last time slice has an invalid record', async () => {
  simulateSlowPhone();
  const sites = [buildSiteRecord(), buildSiteRecord({ name: ' ' })];

  await expect(fetchSites(sites)).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('drops a field that a later server has added to a record', async () => {
  const site = buildSiteRecord();

  const page = await fetchSites([{ ...site, address: 'Calle Mayor 1' }]);

  expect(page.serverChanges.sites).toEqual([site]);
});
