import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { BYTES_PER_MEGABYTE } from '@rondalog/domain/units.js';

import { LOOPBACK_HOST } from '../../../dev/stack/ports.js';
import { waitUntil } from './waitUntil.js';

// Without this capability, root obeys file permissions as the service's user does.
const LAUNCHER = process.getuid() === 0 ? ['setpriv', '--bounding-set=-dac_override'] : [];
// In /proc/PID/stat, counted from the field after the command's name.
const UTIME_FIELD_INDEX = 11;
const CLOCK_TICK_MS = 10;

/** Returns a server process, not yet started. The shell `command` must `exec` Node. */
export function createInstance({ releaseDirectory, command, port }) {
  let child;
  let closePromise;

  const instance = {
    url: `http://${LOOPBACK_HOST}:${port}`,
    isListening: false,
    logLines: [],

    async start() {
      const [file, ...args] = [...LAUNCHER, 'sh', '-c', command];
      child = spawn(file, args, {
        cwd: path.join(releaseDirectory, 'server'),
        env: { PATH: process.env.PATH, PORT: port },
      });
      const killChild = () => child.kill('SIGKILL');
      process.once('exit', killChild);
      let hasExited = false;
      closePromise = once(child, 'close').then(() => {
        process.off('exit', killChild);
        hasExited = true;
        instance.isListening = false;
      });
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          instance.logLines.push(line);
          instance.isListening ||= line.includes(`Listening on port ${port}`);
        });
      }
      await waitUntil('the server listens', () => instance.isListening || hasExited);
      instance.assertRunning();
    },

    async stop(signal) {
      instance.isListening = false;
      child?.kill(signal);
      await closePromise;
    },

    assertRunning() {
      if (!instance.isListening) {
        throw new Error(`The server has exited:\n${instance.logLines.slice(-30).join('\n')}`);
      }
    },

    /** Returns the CPU time of all the process's threads so far. Other processes' load barely alters it. */
    readCpuMs() {
      const fields = readFileSync(`/proc/${child.pid}/stat`, 'utf8').split(') ')[1].split(' ');
      const [userTicks, systemTicks] = fields.slice(UTIME_FIELD_INDEX).map(Number);
      return (userTicks + systemTicks) * CLOCK_TICK_MS;
    },

    /** Returns the kernel's record of the process's highest resident memory. */
    readPeakMemoryMb() {
      const [, kibibytes] = readFileSync(`/proc/${child.pid}/status`, 'utf8').match(
        /VmHWM:\s*(\d+)/,
      );
      return Math.ceil((kibibytes * 1024) / BYTES_PER_MEGABYTE);
    },
  };
  return instance;
}
