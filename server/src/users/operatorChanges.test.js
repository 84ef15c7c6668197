import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildTemplate } from '../../../test/builders.js';
import { buildScheduleRecord, buildSiteRecord, buildZoneRecord } from '../../../test/records.js';
import { buildEmail, buildUser } from '../../../test/server/builders.js';
import { runNodeCommand } from '../../../test/server/commands.js';
import { captureJsonLogs } from '../../../test/server/logs.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { parseUpdateUserOptions } from '../commands/updateUserOptions.js';
import { readLoggedChanges, replayUserChanges, updateUserByEmail } from './operatorChanges.js';

let server;
let supervisor;
let inspector;

beforeAll(async () => {
  server = await startTestServer();
  supervisor = await server.createTeamClient();
  return server.close;
});

beforeEach(async () => {
  inspector = await server.createMemberClient(supervisor, 'inspector');
});

async function updateUser({ email }, ...args) {
  return updateUserByEmail(server.manager, parseUpdateUserOptions(['--email', email, ...args]));
}

async function pullUser({ id }) {
  return (await supervisor.pull()).body.serverChanges.users.find((user) => user.id === id);
}

describe('user:update', () => {
  test.each([
    [['--role', 'supervisor', '--active', 'false'], { role: 'supervisor', active: false }],
    [['--new-email', 'New@Example.com'], { email: 'new@example.com', active: true }],
  ])('applies %j, and the team pulls the change', async (args, expectedFields) => {
    await updateUser(inspector.user, ...args);

    expect(await pullUser(inspector.user)).toEqual({ ...inspector.user, ...expectedFields });
  });

  test('lets the user sign in with a new address', async () => {
    const email = buildEmail();

    await updateUser(inspector.user, '--new-email', email);

    expect((await server.signIn(email)).user.id).toBe(inspector.user.id);
  });

  test('ends the sessions of a user whose address changes', async () => {
    await updateUser(inspector.user, '--new-email', buildEmail());

    expect((await inspector.pull()).status).toBe(401);
  });

  test("signs out a team's only supervisor", async () => {
    const { user, refreshToken } = await server.signInToNewTeam();

    await updateUser(user, '--sign-out');

    expect((await server.postRefresh(refreshToken)).status).toBe(401);
  });

  test('revokes an unused code at a sign-out', async () => {
    const code = await server.fetchCode(inspector.user.email);

    await updateUser(inspector.user, '--sign-out');

    expect((await server.postVerify(inspector.user.email, code)).status).toBe(401);
  });

  test("records the change as the operator's", async () => {
    await updateUser(inspector.user, '--active', 'false');

    const { body } = await supervisor
      .send('get', '/audit-events')
      .query({ entityId: inspector.user.id });

    expect(body.auditEvents.at(-1)).toMatchObject({
      action: 'operator_update',
      fieldChanges: { active: { oldValue: true, newValue: false } },
    });
  });

  test("a reactivation ends the pause of the user's schedule", async () => {
    const site = buildSiteRecord();
    const zone = buildZoneRecord(site);
    const template = buildTemplate();
    const schedule = buildScheduleRecord({
      siteId: site.id,
      zoneId: zone.id,
      templateId: template.id,
      inspectorId: inspector.user.id,
    });
    await supervisor.push({
      sites: [site],
      zones: [zone],
      templates: [template],
      schedules: [schedule],
    });
    await updateUser(inspector.user, '--active', 'false');

    await updateUser(inspector.user, '--active', 'true');

    const [{ pauses }] = (await supervisor.pull()).body.serverChanges.schedules;
    expect(pauses).toEqual([{ fromDate: expect.any(String), toDate: expect.any(String) }]);
  });

  test('refuses an unknown address', async () => {
    await expect(updateUser({ email: 'nobody@example.com' }, '--sign-out')).rejects.toThrow(
      'email: nobody@example.com does not belong to a user',
    );
  });

  test("refuses another user's address", async () => {
    await expect(updateUser(inspector.user, '--new-email', supervisor.user.email)).rejects.toThrow(
      'already belongs to a user',
    );
  });

  test.each([
    [['--active', 'false'], 'The team must keep an active supervisor'],
    [[], 'At least one change is required\n\nUsage:'],
    [['--role', 'owner'], 'role: must be one of: inspector, supervisor'],
    [['--active', 'maybe'], 'active: must be true or false'],
    [['--new-email', 'ana'], 'new-email: must be an email address'],
  ])('refuses %j for the only supervisor', async (args, message) => {
    await expect(updateUser(supervisor.user, ...args)).rejects.toThrow(message);
  });
});

describe('user:replay', () => {
  test("repeats a change from user:update's output", async () => {
    const environment = { DATABASE_URL: server.database.url };
    const { stdout: log } = await runNodeCommand(
      ['src/commands/updateUser.js', '--email', inspector.user.email, '--active', 'false'],
      environment,
    );
    await server.updateUser(inspector.user, { active: true });

    const { stdout } = await runNodeCommand(['src/commands/replayUsers.js'], environment, log);

    expect(stdout).toBe('Repeated 1 of 1 user changes.\n');
    expect(await pullUser(inspector.user)).toMatchObject({ active: false });
  });

  test("recreates a missing user from the server's log, with the same id", async () => {
    const entries = captureJsonLogs();
    const { body: user } = await supervisor.send('post', '/users').send(buildUser());
    await server.deleteRecord('users', user.id);
    const changes = await readLoggedChanges(entries.map((entry) => JSON.stringify(entry)));

    await replayUserChanges(server.manager, changes);

    expect(await pullUser(user)).toEqual(user);
  });

  test('skips a user of a missing team', async () => {
    const changes = [{ user: buildUser({ teamId: randomUUID() }) }];

    expect(await replayUserChanges(server.manager, changes)).toEqual(changes);
  });

  test('changes nothing if one change fails', async () => {
    const { teamId, email } = supervisor.user;
    const changes = [{ user: buildUser({ teamId }) }, { user: buildUser({ teamId, email }) }];

    await expect(replayUserChanges(server.manager, changes)).rejects.toThrow('already belongs');

    expect(await pullUser(changes[0].user)).toBeUndefined();
  });
});
