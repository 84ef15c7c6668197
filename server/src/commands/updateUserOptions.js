import { emailSchema } from '@rondalog/domain/auth.js';
import { ROLES } from '@rondalog/domain/team.js';
import { z } from 'zod';

import { parseOptions } from './command.js';

const USAGE = `Usage: npm run user:update -w server -- --email EMAIL CHANGE...

  --email      The user's current email address
  --new-email  A new email address
  --role       One of: ${ROLES.join(', ')}
  --active     true or false
  --sign-out   End all of the user's sessions`;

const optionsSchema = z.object({
  email: emailSchema,
  'new-email': emailSchema.optional(),
  role: z.enum(ROLES, `must be one of: ${ROLES.join(', ')}`).optional(),
  active: z.stringbool('must be true or false').optional(),
  'sign-out': z.boolean().default(false),
});

/** Returns `{ email, changes, signOut }` from the command-line `args`, or throws with the usage. */
export function parseUpdateUserOptions(args) {
  const options = parseOptions(args, {
    schema: optionsSchema,
    usage: USAGE,
    flagNames: ['sign-out'],
  });
  const { email, 'new-email': newEmail, 'sign-out': signOut, ...changes } = options;
  if (newEmail) {
    changes.email = newEmail;
  }
  if (Object.keys(changes).length === 0 && !signOut) {
    throw new Error(`At least one change is required\n\n${USAGE}`);
  }
  return { email, changes, signOut };
}
