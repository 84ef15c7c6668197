// Schemas of the field types of synced records. Unlike a form's schemas they never alter text, so a
// stored record equals the one that was sent.
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits.js';
import { hasForbiddenCharacter, isLongerThan } from '../text.js';
import { toLocalTimestamp } from '../time.js';

const CANONICAL_UTC_PATTERN = /\.\d{3}Z$/;
const CANONICAL_LOCAL_PATTERN = /\.\d{3}[+-]\d\d:\d\d$/;
const OFFSET_PATTERN = /([+-])(\d\d):(\d\d)$/;

function toCanonicalUtc(timestamp) {
  return CANONICAL_UTC_PATTERN.test(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

function toCanonicalLocal(timestamp) {
  if (CANONICAL_LOCAL_PATTERN.test(timestamp)) {
    return timestamp;
  }
  const [, sign, hours = 0, minutes = 0] = timestamp.match(OFFSET_PATTERN) ?? [];
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return toLocalTimestamp(Date.parse(timestamp), offsetMinutes);
}

const YEAR_CHECK = z.regex(/^[12]/, { error: 'must be in the years 1000 to 2999', abort: true });

const timestampField = z.iso.datetime({ offset: true, abort: true }).check(YEAR_CHECK);

export const idField = z.uuid().toLowerCase();
// The conversion can change the year, and a stored value must be valid for the phones that pull it.
export const utcTimestampField = timestampField.overwrite(toCanonicalUtc).check(YEAR_CHECK);
export const localTimestampField = timestampField.overwrite(toCanonicalLocal);
export const dateField = z.iso.date().check(YEAR_CHECK);
export const countField = z.int32().nonnegative();
export const sha256Field = z.string().regex(/^[0-9a-f]{64}$/, 'must be a hexadecimal SHA-256');

export const cleanStringField = z
  .string()
  .refine(
    (text) => !hasForbiddenCharacter(text),
    'must not contain a control character or a lone surrogate',
  );

/** `maxLength` is in code points. */
export function createTextField(maxLength) {
  return cleanStringField.refine(
    (text) => !isLongerThan(text, maxLength),
    `must not exceed ${maxLength} characters`,
  );
}

/** `minLength` counts code points, without outer whitespace. */
export function createRequiredTextField(maxLength, minLength = 1) {
  return createTextField(maxLength).refine(
    (text) => isLongerThan(text.trim(), minLength - 1),
    minLength === 1 ? 'must not be blank' : `must have at least ${minLength} characters`,
  );
}

export const nameField = createRequiredTextField(MAX_NAME_LENGTH);

/** Lets a field be absent or null; both give null. */
export function allowNull(schema) {
  return schema.nullable().default(null);
}

/** Lets a text field be absent or null; both give ''. */
export function createOptionalTextField(maxLength) {
  return allowNull(createTextField(maxLength)).overwrite((text) => text ?? '');
}

/**
 * As z.array, for a list with no maximum length, but stops at the first invalid element. z.array
 * reports every one, which for a 5 MB body means millions of issues.
 */
export function createListField(elementSchema) {
  return z.array(z.unknown()).transform((inputs, context) => {
    const elements = [];
    for (const [index, input] of inputs.entries()) {
      const { success, data, error } = elementSchema.safeParse(input);
      if (!success) {
        const [{ path, message }] = error.issues;
        context.addIssue({ code: 'custom', path: [index, ...path], message, continue: false });
        return z.NEVER;
      }
      elements.push(data);
    }
    return elements;
  });
}

/**
 * As z.array with a length range, but reports only the first invalid element. Reporting every
 * element of every list in a push would block the server for seconds.
 */
export function createBoundedListField(elementSchema, { minLength = 0, maxLength }) {
  function truncateAfterInvalidElement(inputs) {
    if (!Array.isArray(inputs) || inputs.length > maxLength) {
      return inputs;
    }
    const invalidIndex = inputs.findIndex((input) => !z.validate(elementSchema, input));
    return invalidIndex === -1 ? inputs : inputs.slice(0, invalidIndex + 1);
  }
  const listSchema = z.array(elementSchema).min(minLength).max(maxLength);
  return z.preprocess(truncateAfterInvalidElement, listSchema);
}
