import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

import { startPost } from '../../server/uploads.js';
import { assertEmpty } from '../support/assertions.js';
import { listCountLimits } from '../support/countLimits.js';
import { startDeployment } from '../support/deployment.js';
import { buildLargestInvalidPush, listOversizedLists } from '../support/oversizedLists.js';
import { createSupervisorClient } from '../support/requests.js';
import { listSizeLimits } from '../support/sizeLimits.js';

const HEAP_LIMIT_MB = 256;
const IDLE_TIMEOUT_MS = 120_000;

function isAccepted({ status, json }) {
  const { refused = [], conflicts = [], deferred = [] } = json ?? {};
  return status < 300 && [...refused, ...conflicts, ...deferred].length === 0;
}

function isLimitNamed({ limit, reply: { status, json } }) {
  const message = json?.refused?.[0]?.message ?? json?.message;
  return status < 500 && new RegExp(`\\b${limit}\\b`).test(message);
}

function formatResult({ name, reply: { status, bytes, latencyMs } }) {
  return `${name}: ${status} after ${Math.ceil(latencyMs)} ms, ${bytes.subarray(0, 300)}`;
}

/** Returns `client` with a `send` that adds to each reply `cpuMs`, the CPU time that `instance` used. */
function addCpuTimes(client, instance) {
  return {
    ...client,
    async send(request) {
      const startCpuMs = instance.readCpuMs();
      const reply = await client.send(request);
      return { ...reply, cpuMs: instance.readCpuMs() - startCpuMs };
    },
  };
}

/** Asserts that a push may pause until just before the idle timeout, and is refused just after it. */
async function assertIdleTimeout({ url }, { accessToken }) {
  async function sendPausedPush(pauseMs) {
    const headers = { 'content-type': 'application/json' };
    const { request, replyPromise } = startPost({ url, accessToken }, '/sync', headers);
    request.write('{');
    await delay(pauseMs);
    request.end('}');
    return replyPromise;
  }
  const [acceptance, refusal] = await Promise.all(
    [IDLE_TIMEOUT_MS - 1000, IDLE_TIMEOUT_MS + 1000].map(sendPausedPush),
  );
  assert.deepEqual(acceptance.refused, []);
  assert.equal(refusal.message, `body: no byte arrived for ${IDLE_TIMEOUT_MS} ms`);
}

/** Returns `earlyRefusals`, the unexpected replies within a limit, and `refusals`, the replies past one. */
async function probeLimits(client, rateLimit) {
  const earlyRefusals = [];
  const refusals = [];
  for (const [name, limit, buildRequest] of listSizeLimits(client)) {
    const reply = await client.send(await buildRequest(limit));
    if (!isAccepted(reply)) {
      earlyRefusals.push({ name, reply });
    }
    refusals.push({ name, limit, reply: await client.send(await buildRequest(limit + 1)) });
  }
  for (const { name, limit, expectedStatus, sendNext } of listCountLimits(client, rateLimit)) {
    for (let index = 0; index < limit; index += 1) {
      const reply = await sendNext();
      if (reply.status !== expectedStatus) {
        earlyRefusals.push({ name, reply });
      }
    }
    refusals.push({ name, limit, reply: await sendNext() });
  }
  return { earlyRefusals, refusals };
}

export async function checkLimits(context, { rateLimit, maxRefusalMs, includesIdleTimeout }) {
  const settings = { RATE_LIMIT_PER_MINUTE: rateLimit };
  const deployment = await startDeployment(context, { heapLimitMb: HEAP_LIMIT_MB, settings });
  const [instance, secondInstance] = deployment.instances;
  // Each instance counts the rate limit separately.
  await secondInstance.stop('SIGTERM');
  const client = addCpuTimes(await createSupervisorClient(deployment), instance);

  const { earlyRefusals, refusals } = await probeLimits(client, rateLimit);
  const limitCount = refusals.length + (includesIdleTimeout ? 1 : 0);
  for (const { name, limit, request } of listOversizedLists(client)) {
    refusals.push({ name, limit, reply: await client.send(request) });
  }

  assertEmpty(earlyRefusals.map(formatResult), 'Requests refused within a limit');
  const unnamedRefusals = refusals.filter((refusal) => !isLimitNamed(refusal));
  assertEmpty(unnamedRefusals.map(formatResult), 'Replies past a limit that do not name it');

  const invalidPush = {
    name: 'Largest invalid push',
    reply: await client.send(buildLargestInvalidPush()),
  };
  assert.equal(invalidPush.reply.json?.applied?.length, 0, formatResult(invalidPush));
  refusals.push(invalidPush);
  const slowRefusals = refusals.filter(({ reply }) => reply.latencyMs > maxRefusalMs);
  assertEmpty(slowRefusals.map(formatResult), `Refusals slower than ${maxRefusalMs} ms`);
  if (includesIdleTimeout) {
    await assertIdleTimeout(instance, client);
  }
  instance.assertRunning();

  const [{ name, reply }] = refusals.toSorted(
    (first, second) => second.reply.latencyMs - first.reply.latencyMs,
  );
  return [
    `${limitCount} limits: each accepted at the limit, and refused past it with its number`,
    `Slowest refusal: ${Math.ceil(reply.latencyMs)} ms, with ${reply.cpuMs} ms of CPU time (${name})`,
    `Peak memory with a ${HEAP_LIMIT_MB} MB heap: ${instance.readPeakMemoryMb()} MB`,
  ];
}
