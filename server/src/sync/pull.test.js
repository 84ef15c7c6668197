import { pullResponseSchema } from '@rondalog/domain/sync/messages.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildUser } from '../../../test/server/builders.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { User } from '../team/team.entities.js';
import { buildStarterTemplates } from '../templates/starterTemplates.js';
import { Template } from '../templates/template.entities.js';
import { insertTeamRows } from './teamWrite.js';

const NO_CHANGES = { teams: [], users: [], templates: [] };

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function pullPage(accessToken, since) {
  const response = await server.getSync(accessToken, since).expect(200);
  return pullResponseSchema.parse(response.body);
}

/** Signs in to a new team and pulls it. Returns `{ accessToken, teamId, cursor }`. */
async function createSyncedClient() {
  const { accessToken, user } = await server.signInToNewTeam();
  const { nextCursor } = await pullPage(accessToken);
  return { accessToken, teamId: user.teamId, cursor: nextCursor };
}

function buildUsers(userCount) {
  return Array.from({ length: userCount }, () => buildUser());
}

function buildTemplate() {
  return buildStarterTemplates('en', '2027-01-07T09:00:00.000Z')[0];
}

function listIds(records) {
  return records.map(({ id }) => id);
}

describe('GET /sync', () => {
  test("returns the team, its users and its templates, and no other team's", async () => {
    const { team, supervisor, templates } = await server.createTeam();
    await server.createTeam();
    const { accessToken } = await server.signIn(supervisor.email);

    const page = await pullPage(accessToken);

    expect(page.serverChanges).toEqual({
      teams: [{ ...team, createdAt: team.createdAt.toISOString() }],
      users: [supervisor],
      templates,
    });
  });

  test('gives an inspector the same records as a supervisor', async () => {
    const { accessToken, teamId } = await createSyncedClient();
    const inspector = buildUser({ role: 'inspector' });
    await insertTeamRows(server.manager, User, teamId, [inspector]);
    const inspectorSession = await server.signIn(inspector.email);

    const page = await pullPage(inspectorSession.accessToken);

    expect(page.serverChanges).toEqual((await pullPage(accessToken)).serverChanges);
  });

  test('keeps the records of two teams apart when they have the same id', async () => {
    const { accessToken, teamId, cursor } = await createSyncedClient();
    const { team: otherTeam } = await server.createTeam();
    const template = buildTemplate();
    await insertTeamRows(server.manager, Template, teamId, [template]);
    await insertTeamRows(server.manager, Template, otherTeam.id, [{ ...template, name: 'Other' }]);

    const page = await pullPage(accessToken, cursor);

    expect(page.serverChanges.templates).toEqual([template]);
  });

  test('returns no records and the same cursor when nothing has changed', async () => {
    const { accessToken, cursor } = await createSyncedClient();

    const page = await pullPage(accessToken, cursor);

    expect(page).toMatchObject({ serverChanges: NO_CHANGES, nextCursor: cursor, hasMore: false });
  });

  test('returns only the records written after since', async () => {
    const { accessToken, teamId, cursor } = await createSyncedClient();
    const user = buildUser();
    await insertTeamRows(server.manager, User, teamId, [user]);

    const page = await pullPage(accessToken, cursor);

    expect(page.serverChanges).toEqual({ ...NO_CHANGES, users: [{ ...user, teamId }] });
  });

  test('accepts since with a UTC offset', async () => {
    const { accessToken, cursor } = await createSyncedClient();

    const page = await pullPage(accessToken, cursor.replace('Z', '+00:00'));

    expect(page).toMatchObject({ serverChanges: NO_CHANGES, nextCursor: cursor });
  });

  test.each(['', 'yesterday', '2027-01-07', '2027-02-30T00:00:00.000Z'])(
    'refuses since=%s',
    async (since) => {
      const { accessToken } = await server.signInToNewTeam();

      const response = await server.getSync(accessToken, since).expect(400);

      expect(response.body).toEqual({
        statusCode: 400,
        errorCode: 'invalid_request',
        message: 'since: must be an ISO 8601 timestamp, such as a nextCursor value',
      });
    },
  );
});

describe('paging', () => {
  test('returns 500 records in one page', async () => {
    const { accessToken, teamId, cursor } = await createSyncedClient();
    await insertTeamRows(server.manager, User, teamId, buildUsers(500));

    const page = await pullPage(accessToken, cursor);

    expect(page.serverChanges.users).toHaveLength(500);
    expect(page.hasMore).toBe(false);
  });

  test('splits more records into pages in write order, across tables', async () => {
    const { accessToken, teamId, cursor } = await createSyncedClient();
    const template = buildTemplate();
    const users = buildUsers(600);
    await insertTeamRows(server.manager, Template, teamId, [template]);
    await insertTeamRows(server.manager, User, teamId, users);

    const firstPage = await pullPage(accessToken, cursor);
    const secondPage = await pullPage(accessToken, firstPage.nextCursor);

    expect(firstPage).toMatchObject({ serverChanges: { templates: [template] }, hasMore: true });
    expect(listIds(firstPage.serverChanges.users)).toEqual(listIds(users.slice(0, 499)));
    expect(secondPage).toMatchObject({ serverChanges: { templates: [] }, hasMore: false });
    expect(listIds(secondPage.serverChanges.users)).toEqual(listIds(users.slice(499)));
  });

  test('loses no record of a write that commits between the reads of two tables', async () => {
    const { accessToken, teamId, cursor } = await createSyncedClient();
    const user = buildUser();
    let firstPagePromise;
    await server.manager.transaction(async (transaction) => {
      // The pull reads users, and then waits for this lock before it reads templates.
      await transaction.query('LOCK TABLE templates');
      firstPagePromise = pullPage(accessToken, cursor);
      await waitForBlockedQuery(server.manager);
      await insertTeamRows(transaction, User, teamId, [user]);
      await insertTeamRows(transaction, Template, teamId, [buildTemplate()]);
    });

    const secondPage = await pullPage(accessToken, (await firstPagePromise).nextCursor);

    expect(listIds(secondPage.serverChanges.users)).toEqual([user.id]);
  });
});
