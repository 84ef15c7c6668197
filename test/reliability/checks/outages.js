import assert from 'node:assert/strict';

import { assertNoDataLoss, assertOnlyErrorReplies } from '../support/assertions.js';
import { startDeployment } from '../support/deployment.js';
import { createNetwork } from '../support/network.js';
import {
  attemptSync,
  createPhones,
  recordInspections,
  syncConcurrently,
} from '../support/phones.js';
import { runCommand } from '../support/release.js';
import { buildJsonRequest, sendRequest, verifyMailedCode } from '../support/requests.js';
import { waitUntil } from '../support/waitUntil.js';

// One inspection is in flight when an outage starts, and another is signed during it.
const INSPECTIONS_PER_OUTAGE = 2;

const SYNC_OUTAGES = [
  {
    name: 'Database connections cut',
    expectedReply: '503 database_unavailable',
    start: ({ databaseProxy }) => databaseProxy.stop(),
    end: ({ databaseProxy }) => databaseProxy.start(),
  },
  {
    name: 'Media directory unwritable',
    expectedReply: '503 media_unavailable',
    start: ({ mediaDirectory }) => changeDirectoryModes(mediaDirectory, 'a-w'),
    end: ({ mediaDirectory }) => changeDirectoryModes(mediaDirectory, 'u+w'),
  },
];

function changeDirectoryModes(rootDirectory, mode) {
  return runCommand('find', [
    rootDirectory,
    '-ignore_readdir_race',
    '-type',
    'd',
    '-exec',
    'chmod',
    mode,
    '{}',
    '+',
  ]);
}

async function syncThroughOutage({ deployment, network, phones }, outage) {
  const attemptSyncs = () => Promise.all(phones.map(attemptSync));
  await recordInspections(phones);
  try {
    const startPromise = network
      .waitForRequest('POST /photos')
      .then(() => outage.start(deployment));
    await Promise.all([startPromise, attemptSyncs()]);
    await recordInspections(phones);
    await attemptSyncs();
    const { status } = await sendRequest(deployment, { path: '/health' });
    assert.equal(status, 503, `${outage.name}: /health returned ${status}`);
  } finally {
    await outage.end(deployment);
  }
  await syncConcurrently(phones);

  assertOnlyErrorReplies(network, [outage.expectedReply]);
  const replyCount = network.errorReplies.splice(0).length;
  assert.ok(replyCount > 0, `${outage.name}: no phone got ${outage.expectedReply}`);
  return `${outage.name}: ${replyCount} error replies, all ${outage.expectedReply}`;
}

async function signInThroughSmtpOutage(deployment, { email }) {
  await deployment.smtpProxy.stop();
  const { status } = await sendRequest(deployment, buildJsonRequest('/auth/code', { email }));
  assert.equal(status, 204, `SMTP down: /auth/code returned ${status}`);
  await waitUntil('the failed delivery is logged', () =>
    deployment.listLogLines().some((line) => line.includes('Cannot send mail through SMTP_URL')),
  );
  await deployment.smtpProxy.start();
  await verifyMailedCode(deployment, email);
  return 'SMTP down: the code was queued, delivered afterwards and accepted';
}

export async function checkOutages(context) {
  const deployment = await startDeployment(context, { hasProxies: true });
  const network = createNetwork(deployment);
  const phones = await createPhones({ deployment, network }, { phoneCount: 10, teamCount: 2 });

  const lines = [];
  for (const outage of SYNC_OUTAGES) {
    lines.push(await syncThroughOutage({ deployment, network, phones }, outage));
  }
  // Last, so that it also shows the job queue to have recovered from the database outage.
  lines.push(await signInThroughSmtpOutage(deployment, phones[0].user));

  deployment.instances.forEach((instance) => instance.assertRunning());
  const inspectionCount = SYNC_OUTAGES.length * INSPECTIONS_PER_OUTAGE * phones.length;
  return [...lines, await assertNoDataLoss({ deployment, network, phones, inspectionCount })];
}
