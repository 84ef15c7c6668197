import * as fc from 'fast-check';

import { countStatuses } from '../../server/requests.js';
import { listFilePaths } from '../../server/uploads.js';
import { assertEmpty } from '../support/assertions.js';
import { createRequestArbitrary } from '../support/defects.js';
import { startDeployment } from '../support/deployment.js';
import { createSupervisorClient } from '../support/requests.js';
import { buildValidInputs } from '../support/validInputs.js';

const STACK_TRACE_PATTERN = /\.js:\d+|node_modules|node:internal/;

// By design, a push with a refused record logs a `refuse` event, and a checkpoint with its cursor.
const ROW_SOURCES = {
  checkpoints: '(SELECT)',
  teams: `(SELECT to_jsonb(teams) - 'latestCheckpointId' - 'latestCursorTimestamp' FROM teams)`,
  audit_events: `(SELECT * FROM audit_events WHERE action <> 'refuse')`,
};

/** Returns one line for each database row and each media file. */
async function listStoredData({ manager, mediaDirectory }) {
  const tables = await manager.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const lines = await listFilePaths(mediaDirectory);
  for (const { tablename: name } of tables) {
    const rows = await manager.query(
      `SELECT stored::text FROM ${ROW_SOURCES[name] ?? name} AS stored`,
    );
    lines.push(...rows.map((row) => `${name} ${row.stored}`));
  }
  return lines;
}

/** Reads the routes from the server's OpenAPI document, so that a new one is included. */
async function listRoutes(client) {
  const { json } = await client.send({ path: '/openapi.json' });
  return Object.entries(json.paths).flatMap(([pathPattern, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      pathPattern,
      // Only a public route overrides the document's security.
      isPublic: security !== undefined,
    })),
  );
}

/** Returns `count` requests, spread evenly over each input of each route. The seeds are fixed. */
async function generateRequests(client, routes, count) {
  const inputsByRoute = await buildValidInputs(client);
  const arbitraries = routes.flatMap((route) => {
    const inputs = inputsByRoute[`${route.method} ${route.pathPattern}`] ?? [{}];
    return inputs.map((input) => createRequestArbitrary(route, input, client.user.id));
  });
  const numRuns = Math.ceil(count / arbitraries.length);
  return fc
    .sample(fc.tuple(...arbitraries), { seed: 1, numRuns, unbiased: true })
    .flat()
    .slice(0, count);
}

function isWellFormedRefusal({ path }, { status, json, bytes }) {
  // A 429 would show only that the request was never examined.
  const isRequestRefused = status >= 400 && status < 429 && Boolean(json?.errorCode);
  const isRecordRefused = status === 200 && json?.refused?.length === 1;
  const isLinkRefused = status === 404 && path.startsWith('/verify/');
  return (isRequestRefused || isRecordRefused || isLinkRefused) && !STACK_TRACE_PATTERN.test(bytes);
}

function formatExchange({ method, path, headers, body = '' }, { status, bytes }) {
  const requestText = `${method} ${path} ${JSON.stringify(headers)} ${body}`;
  return `${status} ${bytes.subarray(0, 200)} for ${requestText.slice(0, 500)}`;
}

export async function checkInvalidRequests(context, { invalidRequestCount }) {
  const deployment = await startDeployment(context);
  const client = await createSupervisorClient(deployment);
  const routes = await listRoutes(client);
  const previousData = await listStoredData(deployment);

  const replies = [];
  const failures = [];
  for (const request of await generateRequests(client, routes, invalidRequestCount)) {
    const reply = await client.send(request);
    replies.push(reply);
    if (!isWellFormedRefusal(request, reply)) {
      failures.push(formatExchange(request, reply));
    }
  }

  assertEmpty(failures, 'Requests without a well-formed refusal');
  deployment.instances.forEach((instance) => instance.assertRunning());
  const currentData = await listStoredData(deployment);
  assertEmpty(
    currentData.filter((line) => !previousData.includes(line)),
    'Rows and files stored',
  );
  assertEmpty(
    previousData.filter((line) => !currentData.includes(line)),
    'Rows and files removed',
  );
  const statusCounts = Object.entries(countStatuses(replies)).map(
    ([status, count]) => `${count} × ${status}`,
  );
  return [
    `${replies.length} requests to ${routes.length} routes, all refused: ${statusCounts.join(', ')}`,
    'No crash, no stack trace, nothing stored',
  ];
}
