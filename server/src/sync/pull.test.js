import { randomUUID } from 'node:crypto';

import { mapEntityTypes, PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildItems, buildTemplate } from '../../../test/builders.js';
import { buildSiteRecord, buildZoneRecord } from '../../../test/records.js';
import { pullPages, pushDraft } from '../../../test/server/client.js';
import { advanceClock } from '../../../test/server/clock.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { buildDraftPush } from '../../../test/server/pushBodies.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { applyPush } from './push.js';

const NO_CHANGES = mapEntityTypes(PULLED_ENTITY_TYPES, () => []);

let server;
let client;
let since;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  client = await server.createTeamClient();
  since = (await client.pull()).body.nextCursor;
});

function buildSites(siteCount) {
  return Array.from({ length: siteCount }, () => buildSiteRecord());
}

/** Returns a template whose JSON has about 2,150 bytes per item. */
function buildLargeTemplate(itemCount) {
  return buildTemplate({ items: buildItems([itemCount], { guidance: 'a'.repeat(2000) }) });
}

function listRecords(pages, entityType) {
  return pages.flatMap((page) => page.serverChanges[entityType]);
}

function countPerPage(pages, entityType) {
  return pages.map((page) => page.serverChanges[entityType].length);
}

describe('GET /sync', () => {
  test("returns a new team, its user and its templates, and no other team's", async () => {
    const { team, supervisor, templates } = await server.createTeam();
    const { accessToken } = await server.signIn(supervisor.email);

    const response = await server.getSync(accessToken);

    expect(response.body.serverChanges).toEqual({
      ...NO_CHANGES,
      teams: [{ ...team, createdAt: team.createdAt.toISOString(), logoId: null, logoSha256: null }],
      users: [supervisor],
      templates,
    });
  });

  test('returns no records and the same cursor when nothing has changed', async () => {
    const { body } = await client.pull({ since });

    expect(body).toMatchObject({ serverChanges: NO_CHANGES, nextCursor: since, hasMore: false });
  });

  test('accepts since with a UTC offset', async () => {
    const { body } = await client.pull({ since: since.replace('Z', '+00:00') });

    expect(body).toMatchObject({ serverChanges: NO_CHANGES, nextCursor: since });
  });

  test.each([
    ['since', ''],
    ['since', 'yesterday'],
    ['since', '2027-02-30T00:00:00.000Z'],
    ['since', '0000-01-01T00:00:00.000Z'],
    ['checkpointId', '1'],
  ])('refuses %s=%s', async (name, value) => {
    const { body } = await client.pull({ [name]: value });

    expect(body).toEqual({
      statusCode: 400,
      errorCode: 'invalid_request',
      message: expect.stringMatching(`^${name}: `),
    });
  });

  test('refuses an unknown checkpoint even when nothing has changed', async () => {
    const { body } = await client.pull({ since, checkpointId: randomUUID() });

    expect(body).toMatchObject({ statusCode: 409, errorCode: 'unknown_checkpoint' });
  });
});

describe('paging', () => {
  test('returns 2,000 records in one page', async () => {
    await applyPush(server.manager, client.user, { sites: buildSites(2000) });

    expect(countPerPage(await pullPages(client, since), 'sites')).toEqual([2000]);
  });

  test('splits more records into pages in write order, across entity types', async () => {
    const template = buildTemplate();
    const sites = buildSites(2000);
    await client.push({ templates: [template] });
    await applyPush(server.manager, client.user, { sites });

    const pages = await pullPages(client, since);

    expect(pages.map((page) => page.serverChanges)).toEqual([
      { ...NO_CHANGES, templates: [template], sites: sites.slice(0, 1999) },
      { ...NO_CHANGES, sites: sites.slice(1999) },
    ]);
  });

  test('reports no further page after a write that changed no record', async () => {
    await client.push({ sites: buildSites(1) });
    advanceClock({ minutes: 1 });
    await client.push({});

    expect(countPerPage(await pullPages(client, since), 'sites')).toEqual([1]);
  });

  test('returns one empty page if the only later write changed no record', async () => {
    advanceClock({ minutes: 1 });
    await client.push({});

    expect(await pullPages(client, since)).toMatchObject([{ serverChanges: NO_CHANGES }]);
  });

  test('ends a page before it exceeds 1 MB', async () => {
    await client.push({ templates: [200, 200, 200].map(buildLargeTemplate) });

    expect(countPerPage(await pullPages(client, since), 'templates')).toEqual([2, 1]);
  });

  test('gives a record of more than 1 MB a page of its own', async () => {
    await client.push({ templates: [1, 1000, 1].map(buildLargeTemplate) });

    expect(countPerPage(await pullPages(client, since), 'templates')).toEqual([1, 1, 1]);
  });

  test('advances past whole pages of records that the user may not see', async () => {
    const inspectorClient = await server.createMemberClient(client, 'inspector');
    const { zone } = await pushDraft(client);
    const { nextCursor } = (await inspectorClient.pull()).body;
    const hiddenDraft = { zone, inspector: client.user, itemCount: 1000, findingCount: 0 };
    await applyPush(server.manager, client.user, buildDraftPush(hiddenDraft));
    await applyPush(server.manager, client.user, buildDraftPush(hiddenDraft));
    const sites = buildSites(1);
    await client.push({ sites });

    const pages = await pullPages(inspectorClient, nextCursor);

    expect(pages.map((page) => page.serverChanges)).toEqual([NO_CHANGES, { ...NO_CHANGES, sites }]);
  });
});

describe('concurrent writes', () => {
  test('loses no record of a write that commits while a page is being read', async () => {
    const [firstSite, secondSite] = buildSites(2);
    await client.push({ sites: [firstSite] });
    let firstPagesPromise;
    await server.manager.transaction(async (transaction) => {
      await transaction.query('LOCK TABLE synced_records');
      firstPagesPromise = pullPages(client, since);
      await waitForBlockedQuery(server.manager);
      await applyPush(transaction, client.user, {
        sites: [secondSite],
        zones: [buildZoneRecord(secondSite)],
      });
    });

    const firstPages = await firstPagesPromise;
    const laterPages = await pullPages(client, firstPages.at(-1).nextCursor);

    expect(listRecords([...firstPages, ...laterPages], 'sites')).toEqual([firstSite, secondSite]);
  });

  test('gives a reader each record of 40 overlapping pushes exactly once', async () => {
    const batches = Array.from({ length: 40 }, () => buildSites(5));
    let isPushing = true;
    const pushesPromise = Promise.all(batches.map((sites) => client.push({ sites }))).finally(
      () => {
        isPushing = false;
      },
    );

    const pages = await pullPages(client, since);
    while (isPushing) {
      pages.push(...(await pullPages(client, pages.at(-1).nextCursor)));
    }
    await pushesPromise;
    pages.push(...(await pullPages(client, pages.at(-1).nextCursor)));

    const listSortedIds = (records) => records.map(({ id }) => id).sort();
    expect(listSortedIds(listRecords(pages, 'sites'))).toEqual(listSortedIds(batches.flat()));
  });
});
