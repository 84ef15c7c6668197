// The commands run without a build, so they import no module with decorators.
import { parseArgs } from 'node:util';

import { parseSettings } from '../validation.js';

/** Runs `main`. If it rejects, prints the message and sets the exit code to 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

/**
 * Returns the command-line `args` parsed by the zod `schema`, or throws with `usage`. Each option
 * takes a value, except those in `flagNames`.
 */
export function parseOptions(args, { schema, usage, flagNames = [] }) {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      { type: flagNames.includes(name) ? 'boolean' : 'string' },
    ]),
  );
  try {
    return parseSettings(schema, parseArgs({ args, options }).values);
  } catch (error) {
    throw new Error(`${error.message}\n\n${usage}`, { cause: error });
  }
}
