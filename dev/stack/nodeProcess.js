import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5000;

async function isResponding(url, signal) {
  try {
    const response = await fetch(url, { signal });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    // The connection is refused until the process listens.
    return false;
  }
}

function formatExit(name, { exitCode, signalCode }) {
  return `${name} exited with ${signalCode ?? `code ${exitCode}`}.`;
}

async function waitUntilReady({ name, child, readyUrl }) {
  const timeoutSignal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await isResponding(readyUrl, timeoutSignal))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(formatExit(name, child));
    }
    if (timeoutSignal.aborted) {
      throw new Error(`${name} did not answer at ${readyUrl} within ${START_TIMEOUT_MS} ms.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/**
 * Runs Node with `args` in `cwd`, with `environment` added to this process's, and resolves when
 * `readyUrl` answers with 2xx. Aborting `signal` stops the process, also while it starts.
 *
 * Returns `{ waitForExit(), close() }`. `waitForExit` rejects unless the exit code is 0.
 */
export async function startNodeProcess({ name, args, cwd, environment, readyUrl, signal }) {
  signal?.throwIfAborted();
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  // An uncaught exception ends this process without a call to stopProcess.
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitPromise = once(child, 'exit').finally(() => process.off('exit', killChild));

  async function stopProcess() {
    child.kill('SIGTERM');
    const killTimer = setTimeout(killChild, STOP_TIMEOUT_MS);
    await exitPromise;
    clearTimeout(killTimer);
  }

  async function waitForExit() {
    await exitPromise;
    if (child.exitCode !== 0) {
      throw new Error(formatExit(name, child));
    }
  }

  signal?.addEventListener('abort', stopProcess);
  try {
    await waitUntilReady({ name, child, readyUrl });
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return { waitForExit, close: stopProcess };
}
