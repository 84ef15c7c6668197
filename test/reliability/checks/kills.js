import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

import { assertEmpty, assertNoDataLoss, assertOnlyErrorReplies } from '../support/assertions.js';
import { startDeployment } from '../support/deployment.js';
import { createNetwork } from '../support/network.js';
import { createPhones, recordInspections, syncConcurrently } from '../support/phones.js';

const WRITE_ROUTES = ['POST /sync', 'POST /photos', 'POST /files'];

/** Each kill comes 1 ms later in its request than the previous one, so the kills hit every stage. */
async function killAndRestart(network, killIndex) {
  const instance = await network.waitForRequest(WRITE_ROUTES[killIndex % WRITE_ROUTES.length]);
  if (killIndex > 0) {
    await delay(killIndex);
  }
  await instance.stop('SIGKILL');
  await instance.start();
}

export async function checkKills(context, { killCount }) {
  const deployment = await startDeployment(context);
  const network = createNetwork(deployment);
  const phones = await createPhones({ deployment, network }, { phoneCount: 8, teamCount: 2 });

  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    await recordInspections(phones);
    await Promise.all([killAndRestart(network, killIndex), syncConcurrently(phones)]);
    deployment.instances.forEach((instance) => instance.assertRunning());
  }

  const [pushCount, photoCount, fileCount] = WRITE_ROUTES.map(
    (writeRoute) => network.interruptedRoutes.filter((route) => route === writeRoute).length,
  );
  assert.ok(pushCount > 0, 'No kill interrupted a push');
  assertEmpty(network.partialFilePaths, 'Partial files served');
  // This includes 409 unknown_checkpoint, after which phones would resend, and hide, a lost write.
  assertOnlyErrorReplies(network, []);
  const inspectionCount = killCount * phones.length;
  return [
    `${killCount} kills interrupted ${pushCount} pushes and ${photoCount + fileCount} uploads`,
    'No error reply and no partial file',
    await assertNoDataLoss({ deployment, network, phones, inspectionCount }),
  ];
}
