// `npm run reliability`. docs/reliability.md describes each check.
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { disposeTestServices } from '../fakes/cleanup.js';
import { checkInvalidRequests } from './checks/invalidRequests.js';
import { checkKills } from './checks/kills.js';
import { checkLimits } from './checks/limits.js';
import { checkLoad } from './checks/load.js';
import { checkOutages } from './checks/outages.js';
import { checkRestore } from './checks/restore.js';
import { buildRelease } from './support/release.js';

// Each takes `({ releaseDirectory, addCleanup }, size)`, and returns its lines of the table or throws.
const CHECKS = {
  load: checkLoad,
  kills: checkKills,
  outages: checkOutages,
  restore: checkRestore,
  invalid: checkInvalidRequests,
  limits: checkLimits,
};
const CHECK_NAMES = Object.keys(CHECKS);
const USAGE = `Usage: npm run reliability -- [--small] [--only ${CHECK_NAMES.join('|')}]`;

const FULL_SIZE = {
  phoneCount: 500,
  teamCount: 25,
  killCount: 50,
  restorePhoneCount: 40,
  invalidRequestCount: 10_000,
  rateLimit: 3000,
  maxRefusalMs: 1000,
  includesIdleTimeout: true,
  checkTimeoutMs: 1_200_000,
};

const SMALL_SIZE = {
  phoneCount: 20,
  teamCount: 4,
  killCount: 3,
  restorePhoneCount: 6,
  invalidRequestCount: 200,
  // These three keep a busy machine from failing on a timing.
  rateLimit: 100,
  maxRefusalMs: Infinity,
  includesIdleTimeout: false,
  checkTimeoutMs: 600_000,
};

const stopController = new AbortController();

function parseOptions() {
  const options = { small: { type: 'boolean' }, only: { type: 'string' } };
  const { small, only } = parseArgs({ options }).values;
  if (only !== undefined && !CHECK_NAMES.includes(only)) {
    throw new Error(`--only must name a check, got "${only}"`);
  }
  return { size: small ? SMALL_SIZE : FULL_SIZE, names: only ? [only] : CHECK_NAMES };
}

function rejectOnStopOrTimeout(timeoutMs) {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    stopController.signal.addEventListener('abort', () => reject(new Error('Interrupted')));
  });
}

/** Returns `{ hasPassed, lines }`, after releasing all that `check` created. */
async function runCheck(check, releaseDirectory, size) {
  const cleanups = [disposeTestServices];
  const context = { releaseDirectory, addCleanup: (cleanUp) => cleanups.push(cleanUp) };
  try {
    const lines = await Promise.race([
      check(context, size),
      rejectOnStopOrTimeout(size.checkTimeoutMs),
    ]);
    return { hasPassed: true, lines };
  } catch (error) {
    return { hasPassed: false, lines: error.stack.split('\n') };
  } finally {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }
}

function printRow([name, result, duration], lines) {
  const prefix = `${name.padEnd(9)}${result.padEnd(7)}${duration.padStart(6)}  `;
  console.log(prefix + lines.join(`\n${' '.repeat(prefix.length)}`));
}

/** Returns the number of checks that did not pass. */
async function runChecks({ size, names }) {
  const releaseDirectory = mkdtempSync(path.join(os.tmpdir(), 'rondalog-release-'));
  process.once('exit', () => rmSync(releaseDirectory, { recursive: true }));
  await buildRelease(releaseDirectory);

  console.log(`Node ${process.version}, ${os.cpus().length} × ${os.cpus()[0].model}\n`);
  printRow(['Check', 'Result', 'Time'], ['Measured']);
  let passedCount = 0;
  for (const name of names) {
    if (stopController.signal.aborted) {
      break;
    }
    const startMs = Date.now();
    const { hasPassed, lines } = await runCheck(CHECKS[name], releaseDirectory, size);
    const duration = `${Math.round((Date.now() - startMs) / 1000)} s`;
    printRow([name, hasPassed ? 'passed' : 'FAILED', duration], lines);
    passedCount += hasPassed ? 1 : 0;
  }
  const failedCount = names.length - passedCount;
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  return failedCount;
}

let options;
try {
  options = parseOptions();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(2);
}
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => stopController.abort());
}
const failedCount = await runChecks(options);
// The phones of a failed check may still be retrying.
process.exit(failedCount === 0 ? 0 : 1);
