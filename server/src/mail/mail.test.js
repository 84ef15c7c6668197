import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startSmtpSink } from '../../../dev/stack/smtpSink.js';
import { advanceClock } from '../../../test/server/clock.js';
import { runRetries } from '../../../test/server/jobs.js';
import { startTcpProxy } from '../../../test/server/tcpProxy.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { MailService } from './mail.service.js';

let smtpSink;
let smtpProxy;
let server;
let email;

beforeAll(async () => {
  smtpSink = await startSmtpSink();
  smtpProxy = await startTcpProxy(smtpSink.url);
  server = await startTestServer({ SMTP_URL: smtpProxy.url });
  return async () => {
    await server.close();
    await smtpProxy.stop();
    await smtpSink.close();
  };
});

beforeEach(async () => {
  ({ email } = await server.createSupervisor());
});

function enqueueMail(transaction) {
  const message = { to: email, subject: 'Welcome', text: 'Hello' };
  return server.application.get(MailService).enqueueMail(transaction, message);
}

/** Runs `action` and the jobs that it adds while SMTP is down, and then their retries. */
async function runDuringOutage(action) {
  await smtpProxy.stop();
  await action();
  await server.waitForDeliveries();
  await smtpProxy.start();
  await runRetries(server);
}

describe('enqueueMail', () => {
  test('sends the mail when the transaction commits', async () => {
    await server.manager.transaction(enqueueMail);

    expect(await smtpSink.waitForMessage(email)).toMatchObject({ subject: 'Welcome' });
  });

  test('sends nothing when the transaction rolls back', async () => {
    const transactionPromise = server.manager.transaction(async (transaction) => {
      await enqueueMail(transaction);
      throw new Error('Rollback');
    });

    await expect(transactionPromise).rejects.toThrow('Rollback');
    await server.waitForDeliveries();
    expect(smtpSink.takeMessage(email)).toBeNull();
  });

  test('sends the mail once after an SMTP outage', async () => {
    await runDuringOutage(() => server.manager.transaction(enqueueMail));

    expect(await smtpSink.waitForMessage(email)).toMatchObject({ subject: 'Welcome' });
    expect(smtpSink.takeMessage(email)).toBeNull();
  });
});

describe('a sign-in code requested during an SMTP outage', () => {
  test('arrives afterwards, and is accepted', async () => {
    await runDuringOutage(() => server.postCode(email).expect(204));

    const response = await server.postVerify(email, await smtpSink.waitForCode(email));

    expect(response.status).toBe(200);
  });

  test('is not sent once it has expired', async () => {
    await runDuringOutage(async () => {
      await server.postCode(email).expect(204);
      advanceClock({ minutes: 10 });
    });

    expect(smtpSink.takeMessage(email)).toBeNull();
  });

  test('is not sent once a newer one has replaced it', async () => {
    await runDuringOutage(async () => {
      await server.postCode(email).expect(204);
      await server.postCode(email).expect(204);
    });

    await server.postVerify(email, await smtpSink.waitForCode(email)).expect(200);
    expect(smtpSink.takeMessage(email)).toBeNull();
  });
});

test('retries a sign-in code within seconds of an SMTP outage', async () => {
  await smtpProxy.stop();
  await server.postCode(email).expect(204);
  await server.waitForDeliveries();

  await smtpProxy.start();

  await server.postVerify(email, await smtpSink.waitForCode(email)).expect(200);
});
