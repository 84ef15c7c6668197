import { execFile } from 'node:child_process';

import { SERVER_DIRECTORY } from '../../dev/stack/directories.js';

/**
 * Runs Node with `args` in server/, with `environment` added to this process's and `input` on stdin.
 * Returns `{ exitCode, stdout, stderr }`.
 */
export function runNodeCommand(args, environment, input) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
  return new Promise((resolve) => {
    const child = execFile(process.execPath, args, options, (error, stdout, stderr) => {
      resolve({ exitCode: child.exitCode, stdout, stderr });
    });
    child.stdin.end(input);
  });
}
