import { describe, expect, test } from 'vitest';

import { buildUser } from '../test/builders.js';
import {
  emailSchema,
  refreshRequestSchema,
  sessionResponseSchema,
  verifyRequestSchema,
} from './auth.js';

describe('emailSchema', () => {
  test('trims the address and converts it to lower case', () => {
    expect(emailSchema.parse(' Name@Example.COM ')).toBe('name@example.com');
  });

  test('removes the direction marks of a pasted address', () => {
    expect(emailSchema.parse('\u202Aname@example.com\u202C')).toBe('name@example.com');
  });

  test('reads a curly apostrophe as a straight one', () => {
    expect(emailSchema.parse('o’neil@example.com')).toBe("o'neil@example.com");
  });

  test('accepts an apostrophe, a plus sign and a subdomain', () => {
    expect(emailSchema.parse("o'neil+hse@plant.example.com")).toBe("o'neil+hse@plant.example.com");
  });

  test.each([
    '',
    'name',
    'name@',
    '@example.com',
    'na me@example.com',
    'a@example.com,b@example.com',
  ])('rejects %j', (email) => {
    expect(() => emailSchema.parse(email)).toThrow('validation.emailInvalid');
  });

  test('accepts 254 characters', () => {
    expect(emailSchema.parse('@example.com'.padStart(254, 'a'))).toHaveLength(254);
  });

  test('rejects 255 characters', () => {
    const email = '@example.com'.padStart(255, 'a');

    expect(() => emailSchema.parse(email)).toThrow('validation.emailInvalid');
  });
});

describe('verifyRequestSchema', () => {
  const parseCode = (code) => verifyRequestSchema.parse({ email: 'name@example.com', code }).code;

  test.each(['123 456', '123-456', ' 123456\n', '123\u00A0456', '١٢٣٤٥٦', '१२३४५६', '๑๒๓๔๕๖'])(
    'reads the code %j as 123456',
    (code) => {
      expect(parseCode(code)).toBe('123456');
    },
  );

  test('keeps leading zeros', () => {
    expect(parseCode('000123')).toBe('000123');
  });

  test.each(['', '12345', '1234567', '12345a'])('rejects the code %j', (code) => {
    expect(() => parseCode(code)).toThrow('validation.codeInvalid');
  });
});

test.each([
  [0, false],
  [200, true],
  [201, false],
])('refreshRequestSchema with a token of %i characters has success %s', (length, expected) => {
  const request = { refreshToken: 'a'.repeat(length) };

  expect(refreshRequestSchema.safeParse(request).success).toBe(expected);
});

describe('sessionResponseSchema', () => {
  const { active, ...user } = buildUser();
  const response = { accessToken: 'access', refreshToken: 'refresh', user };

  test('accepts both tokens and the user', () => {
    expect(sessionResponseSchema.parse(response)).toEqual(response);
  });

  test.each(['accessToken', 'refreshToken', 'user'])('rejects an empty %s', (fieldName) => {
    expect(sessionResponseSchema.safeParse({ ...response, [fieldName]: '' }).success).toBe(false);
  });
});
