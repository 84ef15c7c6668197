import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { createJpeg } from '../../test/images.js';
import { buildPhotoUpload } from '../../test/records.js';
import { createClient, pushDraft } from '../../test/server/client.js';
import { sendConcurrently } from '../../test/server/requests.js';
import { createServerResources } from '../../test/server/serverResources.js';
import { startTestServer } from '../../test/server/testServer.js';

let resources;
let first;
let second;

beforeAll(async () => {
  resources = await createServerResources();
  // Together, on an empty database.
  [first, second] = await sendConcurrently(2, () => startTestServer(resources.environment));
  return async () => {
    await Promise.all([first.close(), second.close()]);
    await resources.close();
  };
});

async function fetchCodeFromFirst() {
  const { email } = await first.createSupervisor();
  await first.postCode(email).expect(204);
  return { email, code: await resources.smtpSink.waitForCode(email) };
}

test('a code from one instance signs in at another', async () => {
  const { email, code } = await fetchCodeFromFirst();

  expect((await second.postVerify(email, code)).status).toBe(200);
});

test('only one instance mails a code', async () => {
  const { email } = await fetchCodeFromFirst();

  await first.waitForDeliveries();

  expect(resources.smtpSink.takeMessage(email)).toBeNull();
});

test('an instance with another JWT_SECRET cannot derive a code from the database', async () => {
  const { email, code } = await fetchCodeFromFirst();
  const other = await startTestServer({ ...resources.environment, JWT_SECRET: 's'.repeat(32) });
  onTestFinished(other.close);

  expect((await other.postVerify(email, code)).status).toBe(401);
});

test('the instances share the limit on codes', async () => {
  await sendConcurrently(5, () => first.postCode('ana@example.com').expect(204));

  expect((await second.postCode('ana@example.com')).status).toBe(429);
});

test('a photo uploaded to one instance is served by another, to the same token', async () => {
  const { email, code } = await fetchCodeFromFirst();
  const { body: session } = await first.postVerify(email, code);
  const client = createClient(first.url, session);
  const { finding } = await pushDraft(client);
  const jpeg = await createJpeg();
  const { body } = await client.upload('/photos', buildPhotoUpload(finding), jpeg);

  const response = await createClient(second.url, session).download(body.remotePath);

  expect(response.body).toEqual(jpeg);
});
