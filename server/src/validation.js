import { SIGN_IN_CODE_LENGTH } from '@rondalog/domain/limits.js';

// The domain schemas report translation keys, which the phone shows in the user's language.
const TRANSLATION_KEY_PREFIX = 'validation.';
const MESSAGES_BY_TRANSLATION_KEY = {
  'validation.required': 'must not be blank',
  'validation.emailInvalid': 'must be an email address',
  'validation.codeInvalid': `must be ${SIGN_IN_CODE_LENGTH} digits`,
};

function getIssueMessage({ message, maximum, params }) {
  if (!message.startsWith(TRANSLATION_KEY_PREFIX)) {
    return message;
  }
  const maxLength = maximum ?? params?.maxLength;
  if (maxLength) {
    return `must not exceed ${maxLength} characters`;
  }
  return MESSAGES_BY_TRANSLATION_KEY[message] ?? 'is invalid';
}

/** Returns a zod `issue` as `field: reason` in technical English. */
export function formatIssue(issue) {
  return `${issue.path.join('.')}: ${getIssueMessage(issue)}`;
}

/**
 * Returns `settings` (environment variables or command options) parsed by the zod `schema`.
 * Throws an error whose message has one line for each invalid setting.
 */
export function parseSettings(schema, settings) {
  const result = schema.safeParse(settings);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map((issue) => {
    const [name] = issue.path;
    return settings[name] === undefined ? `${name}: is required` : formatIssue(issue);
  });
  throw new Error(lines.join('\n'));
}
