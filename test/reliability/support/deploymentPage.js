// Reads commands from docs/deployment.md, so that the checks run what an operator runs.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../dev/stack/directories.js';

const PAGE_TEXT = readFileSync(path.join(ROOT_DIRECTORY, 'docs', 'deployment.md'), 'utf8');

/** Returns the first code block under the second-level `heading`. */
export function readCodeBlock(heading) {
  const [, sectionText] = PAGE_TEXT.split(`\n## ${heading}\n`);
  return sectionText.match(/^```\w+\n(.*?)^```/ms)[1];
}

/** Returns a shell command that runs the service unit's ExecStart with its environment. */
export function buildUnitCommand(port) {
  const unitText = readCodeBlock('Service').replaceAll('%i', port);
  const readValues = (key) =>
    Array.from(unitText.matchAll(new RegExp(`^${key}=(.*)$`, 'gm')), (match) => match[1]);
  const environmentPath = path.relative(
    readValues('WorkingDirectory')[0],
    readValues('EnvironmentFile')[0],
  );
  const command = [...readValues('Environment'), ...readValues('ExecStart')].join(' ');
  return `set -a && . ./${environmentPath} && exec env ${command}`;
}
