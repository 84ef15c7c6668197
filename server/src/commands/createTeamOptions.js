import { emailSchema } from '@rondalog/domain/auth.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@rondalog/domain/i18n.js';
import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { nameSchema } from '@rondalog/domain/text.js';
import { z } from 'zod';

import { parseOptions } from './command.js';

const DEFAULT_TIME_ZONE = 'UTC';
const TIME_ZONE_MESSAGE = 'must be an IANA time zone name, such as Europe/Madrid';

const USAGE = `Usage: npm run team:create -w server -- --name "NAME" --email EMAIL [options]

  --name          Team name, at most ${MAX_NAME_LENGTH} characters
  --email         Email address of the first supervisor
  --display-name  Supervisor's name, at most ${MAX_NAME_LENGTH} characters (default: EMAIL up to the @)
  --language      One of: ${LANGUAGES.join(', ')} (default: ${DEFAULT_LANGUAGE})
  --time-zone     IANA time zone name (default: ${DEFAULT_TIME_ZONE})`;

function toCanonicalTimeZone(timeZone, context) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    context.addIssue(TIME_ZONE_MESSAGE);
    return z.NEVER;
  }
}

const optionsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  'display-name': nameSchema.optional(),
  language: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(LANGUAGES, `must be one of: ${LANGUAGES.join(', ')}`))
    .default(DEFAULT_LANGUAGE),
  'time-zone': z
    .string()
    .trim()
    // Intl also accepts an offset such as +01:00, which has no daylight saving rules.
    .regex(/^[a-z]/i, TIME_ZONE_MESSAGE)
    .transform(toCanonicalTimeZone)
    .default(DEFAULT_TIME_ZONE),
});

/** Returns the fields for `createTeam` from the command-line `args`, or throws with the usage. */
export function parseCreateTeamOptions(args) {
  const options = parseOptions(args, { schema: optionsSchema, usage: USAGE });
  const [emailLocalPart] = options.email.split('@');
  return {
    name: options.name,
    email: options.email,
    displayName: options['display-name'] ?? emailLocalPart.slice(0, MAX_NAME_LENGTH),
    language: options.language,
    timeZone: options['time-zone'],
  };
}
