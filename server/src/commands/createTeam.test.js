import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/stack/database.js';
import { buildEmail } from '../../../test/server/builders.js';
import { runNodeCommand } from '../../../test/server/commands.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { Team } from '../team/team.entities.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function runCreateTeam({
  name = 'Acme Steel',
  email = buildEmail(),
  databaseUrl = server.database.url,
  extraArguments = [],
}) {
  return runNodeCommand(
    ['src/commands/createTeam.js', '--name', name, '--email', email, ...extraArguments],
    {
      DATABASE_URL: databaseUrl,
    },
  );
}

test('creates a team whose supervisor can sign in and pull the starter templates', async () => {
  const email = buildEmail();

  const { exitCode } = await runCreateTeam({ name: 'Almacén Nº 2', email });

  const { accessToken } = await server.signIn(email);
  const { serverChanges } = (await server.getSync(accessToken)).body;
  expect(exitCode).toBe(0);
  expect(serverChanges.teams).toMatchObject([{ name: 'Almacén Nº 2' }]);
  expect(serverChanges.users).toMatchObject([{ email, role: 'supervisor' }]);
  expect(serverChanges.templates).toHaveLength(9);
});

test('creates Spanish starter templates with --language es', async () => {
  const email = buildEmail();

  await runCreateTeam({ email, extraArguments: ['--language', 'es'] });

  const { accessToken } = await server.signIn(email);
  const { templates } = (await server.getSync(accessToken)).body.serverChanges;
  expect(templates.map(({ name }) => name)).toContain('Trabajo en altura');
});

test('migrates an empty database first', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);

  const { stdout } = await runCreateTeam({ name: 'Acme Steel', databaseUrl: database.url });

  expect(stdout).toContain('Created team "Acme Steel" with 9 starter templates.');
});

test('refuses an address that belongs to a user, and creates no team', async () => {
  const { email } = await server.createSupervisor();

  const result = await runCreateTeam({ name: 'Duplicate', email: email.toUpperCase() });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `email: ${email} already belongs to a user\n`,
  });
  expect(await server.manager.existsBy(Team, { name: 'Duplicate' })).toBe(false);
});

test('refuses to run without DATABASE_URL', async () => {
  const result = await runCreateTeam({ databaseUrl: '' });

  expect(result).toMatchObject({ exitCode: 1, stderr: 'DATABASE_URL: is required\n' });
});
