import { once } from 'node:events';
import { createServer } from 'node:net';

import { PgBoss } from 'pg-boss';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildEmail } from '../../../test/server/builders.js';
import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { listStatements } from '../../../test/server/statements.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { MailService } from '../mail/mail.service.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

describe('POST /auth/code', () => {
  test('mails a 6-digit code to a known address', async () => {
    const { email } = await server.createSupervisor();

    await server.postCode(email).expect(204);

    const message = await server.smtpSink.waitForMessage(email);
    expect(message.code).toMatch(/^\d{6}$/);
    expect(message.subject).toBe(`${message.code} is your Rondalog sign-in code`);
    expect(message.text).toContain('It works once, within 10 minutes.');
    expect(message.sender).toBe('rondalog@example.com');
  });

  test('accepts an address with capitals and outer spaces', async () => {
    const { email } = await server.createSupervisor({ email: 'name@example.com' });

    await server.postCode(' Name@Example.COM ').expect(204);

    expect(await server.smtpSink.waitForCode(email)).toMatch(/^\d{6}$/);
  });

  test('keeps names as text in the mail', async () => {
    const name = 'Łódź <b> & $t(terms.team) {{code}}';
    const { email } = await server.createSupervisor({ name });

    await server.postCode(email);

    expect((await server.smtpSink.waitForMessage(email)).text).toContain(name);
  });

  test('does not take an address in a display name as a recipient', async () => {
    const { email } = await server.createSupervisor({ displayName: 'Ana" <other@example.com>, "' });

    await server.postCode(email);

    expect((await server.smtpSink.waitForMessage(email)).recipients).toEqual([email]);
  });

  test('replies 204 and sends no mail to an unknown address', async () => {
    const email = buildEmail();

    await server.postCode(email).expect(204);

    await server.waitForDeliveries();
    expect(server.smtpSink.takeMessage(email)).toBeNull();
  });

  test('replies 204 and sends no mail to a deactivated user', async () => {
    const user = await server.createSupervisor();
    await server.updateUser(user, { active: false });

    await server.postCode(user.email).expect(204);

    await server.waitForDeliveries();
    expect(server.smtpSink.takeMessage(user.email)).toBeNull();
  });

  test('replies 204 and logs the cause when the SMTP server is down', async () => {
    const serverWithoutSmtp = await startTestServer();
    onTestFinished(serverWithoutSmtp.close);
    await serverWithoutSmtp.smtpSink.close();
    const { email } = await serverWithoutSmtp.createSupervisor();
    const errorLogs = captureErrorLogs();

    await serverWithoutSmtp.postCode(email).expect(204);

    await serverWithoutSmtp.waitForDeliveries();
    expect(errorLogs).toContainEqual(expect.stringMatching(/SMTP_URL.*ECONNREFUSED/));
  });

  test('replies before the SMTP server answers', async () => {
    const silentSmtpServer = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => silentSmtpServer.close());
    await once(silentSmtpServer, 'listening');
    const connectionPromise = once(silentSmtpServer, 'connection');
    const serverWithSilentSmtp = await startTestServer({
      SMTP_URL: `smtp://127.0.0.1:${silentSmtpServer.address().port}`,
    });
    onTestFinished(serverWithSilentSmtp.close);
    const { email } = await serverWithSilentSmtp.createSupervisor();
    captureErrorLogs();

    const response = await serverWithSilentSmtp.postCode(email);

    const [socket] = await connectionPromise;
    expect([response.status, socket.readyState]).toEqual([204, 'open']);
    socket.end('421 Closing\r\n');
    await serverWithSilentSmtp.waitForDeliveries();
  });

  test('stores the code neither in its row nor in its job', async () => {
    const { email } = await server.createSupervisor();

    const code = await server.fetchCode(email);

    const rows = await server.manager.query(
      `SELECT codes.*, encode(nonce, 'escape') AS nonce, job.data, job.output
       FROM sign_in_codes AS codes JOIN pgboss.job ON job.data ->> 'email' = codes.email
       WHERE codes.email = $1`,
      [email],
    );
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('neither logs nor stores a code that the SMTP server quotes in a refusal', async () => {
    const { email } = await server.createSupervisor();
    const { transport } = server.application.get(MailService);
    vi.spyOn(transport, 'sendMail').mockImplementationOnce(async ({ subject }) => {
      throw new Error(`550 Blocked: ${subject}`);
    });
    const errorLogs = captureErrorLogs();

    await server.postCode(email);

    await server.waitForDeliveries();
    const jobs = await server.manager.query('SELECT output FROM pgboss.job');
    expect(errorLogs.join()).toContain('550 Blocked: [code] is your');
    expect(JSON.stringify([errorLogs, jobs])).not.toMatch(/\d{6} is your/);
  });

  test('runs the same statements for a known and an unknown address before it replies', async () => {
    const serverWithoutWorker = await startTestServer();
    onTestFinished(serverWithoutWorker.close);
    const { application, manager, postCode } = serverWithoutWorker;
    await application.get(PgBoss).offWork('sign-in-code');
    const { email } = await serverWithoutWorker.createSupervisor();

    const knownStatements = await listStatements(manager, () => postCode(email).expect(204));
    const unknownStatements = await listStatements(manager, () => postCode(buildEmail()));

    expect(knownStatements).toEqual(unknownStatements);
    expect(knownStatements.join()).not.toContain('users');
  });

  test.each([
    ['is missing', undefined, 'email: Invalid input: expected string, received undefined'],
    ['is an array', ['a@example.com'], 'email: Invalid input: expected string, received array'],
    ['has no @', 'name.example.com', 'email: must be an email address'],
    ['holds two addresses', 'a@example.com,b@example.com', 'email: must be an email address'],
    [
      'has 255 characters',
      `${'a'.repeat(243)}@example.com`,
      'email: must not exceed 254 characters',
    ],
  ])('refuses an email that %s', async (description, email, message) => {
    const response = await server.postCode(email).expect(400);

    expect(response.body).toEqual({ statusCode: 400, errorCode: 'invalid_request', message });
  });
});

describe.each([
  ['a known address', async () => (await server.createSupervisor()).email],
  ['an unknown address', async () => buildEmail()],
])('the code limit for %s', (description, createEmail) => {
  test('refuses the sixth code until the oldest one expires', async () => {
    const email = await createEmail();
    freezeClock();
    await server.postCode(email).expect(204);
    await server.waitForDeliveries();
    advanceClock({ minutes: 4 });
    await sendConcurrently(4, () => server.postCode(email).expect(204));

    const response = await server.postCode(email).expect(429).expect('Retry-After', '360');

    expect(response.body).toEqual({
      statusCode: 429,
      errorCode: 'too_many_codes',
      message: 'email: has reached the limit of 5 codes in 10 minutes',
    });
  });

  test('allows a code again after 10 minutes', async () => {
    const email = await createEmail();
    await sendConcurrently(5, () => server.postCode(email));
    await server.waitForDeliveries();
    advanceClock({ minutes: 10 });

    const response = await server.postCode(email);

    expect(response.status).toBe(204);
  });

  test('allows 5 of 20 concurrent requests', async () => {
    const email = await createEmail();

    const responses = await sendConcurrently(20, () => server.postCode(email));

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 15 });
  });
});
