import assert from 'node:assert/strict';

import { measureCall } from '../../../bench/results.js';
import { assertNoDataLoss, assertOnlyErrorReplies } from '../support/assertions.js';
import { startDeployment } from '../support/deployment.js';
import { createNetwork } from '../support/network.js';
import { createPhones, recordInspections, syncConcurrently } from '../support/phones.js';

const MEMORY_LIMIT_MB = 400;

export async function checkLoad(context, { phoneCount, teamCount }) {
  const deployment = await startDeployment(context);
  const network = createNetwork(deployment);
  const phones = await createPhones({ deployment, network }, { phoneCount, teamCount });
  await recordInspections(phones);

  const { durationMs } = await measureCall(() => syncConcurrently(phones));

  const summary = await assertNoDataLoss({
    deployment,
    network,
    phones,
    inspectionCount: phoneCount,
  });
  assertOnlyErrorReplies(network, []);
  deployment.instances.forEach((instance) => instance.assertRunning());
  const [unitMb, scriptMb] = deployment.instances.map((instance) => instance.readPeakMemoryMb());
  const memorySummary = `Peak memory: ${unitMb} MB (service unit), ${scriptMb} MB (npm start)`;
  assert.ok(
    Math.max(unitMb, scriptMb) < MEMORY_LIMIT_MB,
    `${memorySummary}; the limit is ${MEMORY_LIMIT_MB} MB`,
  );
  return [
    `${phoneCount} phones in ${teamCount} teams synced at once in ${Math.ceil(durationMs / 1000)} s`,
    `${network.requestCount} requests: no error reply, ${network.interruptedRoutes.length} unanswered and repeated`,
    summary,
    memorySummary,
  ];
}
