import { z } from 'zod';

import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from './limits.js';
import { userSchema } from './team.js';
import { normalizeLine, straightenQuotes } from './text.js';

// The digit zero on number pads that do not type ASCII: Arabic, Persian, Devanagari, Bengali, Thai
// and full-width.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

function toAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

function normalizeSignInCode(code) {
  return Array.from(normalizeLine(code).replace(/[ .-]/g, ''), toAsciiDigit).join('');
}

export const emailSchema = z
  .string()
  .overwrite((email) => straightenQuotes(normalizeLine(email)).toLowerCase())
  .max(MAX_EMAIL_LENGTH, { error: 'validation.emailInvalid', abort: true })
  .regex(z.regexes.html5Email, 'validation.emailInvalid');

const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'validation.codeInvalid');

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const sessionResponseSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  user: userSchema.omit({ active: true }),
});
