import path from 'node:path';

import { expect, test } from 'vitest';

import { parseServerConfig } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://rondalog:password@localhost:5432/rondalog',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Rondalog <rondalog@example.com>',
  MEDIA_DIRECTORY: path.resolve('media'),
  PUBLIC_URL: 'https://rondalog.example.com',
};

function parseConfigWith(overrides) {
  return parseServerConfig({ ...REQUIRED_VARIABLES, ...overrides });
}

test('returns the required variables and the defaults', () => {
  expect(parseConfigWith({ UNRELATED: '1' })).toEqual({
    ...REQUIRED_VARIABLES,
    PORT: 3000,
    TRUSTED_PROXIES: [],
    RATE_LIMIT_PER_MINUTE: 3000,
    LOG_LEVEL: 'info',
    LOG_FORMAT: 'json',
  });
});

test('reads PORT and HOST', () => {
  const config = parseConfigWith({ PORT: '8080', HOST: '127.0.0.1' });

  expect(config).toMatchObject({ PORT: 8080, HOST: '127.0.0.1' });
});

test('reads TRUSTED_PROXIES as a list', () => {
  const config = parseConfigWith({ TRUSTED_PROXIES: '::1, 192.0.2.0/24' });

  expect(config.TRUSTED_PROXIES).toEqual(['::1', '192.0.2.0/24']);
});

test.each([
  ['PASSKEY_ORIGIN', 'example.com'],
  ['IOS_APP_ID', 'com.example.rondalog'],
  ['ANDROID_PACKAGE_NAME', 'Rondalog'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', Array(20).fill('AB').join(':')],
])('names the passkey setting %s if it is %s', (name, value) => {
  expect(() => parseConfigWith({ [name]: value })).toThrow(`${name}: must be`);
});

test('resolves a relative MEDIA_DIRECTORY against the working directory', () => {
  expect(parseConfigWith({ MEDIA_DIRECTORY: 'files' }).MEDIA_DIRECTORY).toBe(path.resolve('files'));
});

test('names every missing variable', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name}: is required`);

  expect(() => parseServerConfig({})).toThrow(new Error(expectedLines.join('\n')));
});

test('takes a blank variable as missing', () => {
  expect(() => parseConfigWith({ MEDIA_DIRECTORY: ' ' })).toThrow('MEDIA_DIRECTORY: is required');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/rondalog', 'must be a URL that starts with postgres://'],
  ['DATABASE_URL', 'postgres://user:pass#word@localhost/rondalog', 'must be a URL'],
  ['JWT_SECRET', 's'.repeat(31), 'must have at least 32 characters'],
  ['SMTP_URL', 'smtp.example.com:587', 'must be a URL that starts with smtp://'],
  ['MAIL_FROM', 'Rondalog', 'must be one address'],
  ['MAIL_FROM', 'a@example.com, b@example.com', 'must be one address'],
  ['PUBLIC_URL', 'rondalog.example.com', 'must be a URL that starts with https://'],
  ['PORT', 'http', 'must be an integer from 1 to 65535'],
  ['PORT', '65536', 'must be an integer from 1 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must be IP addresses or CIDR ranges'],
  ['RATE_LIMIT_PER_MINUTE', '-1', 'must be a positive integer, or 0 for no limit'],
  ['LOG_LEVEL', 'debug', 'must be one of: info, warn, silent'],
  ['LOG_FORMAT', 'xml', 'must be json or text'],
])('refuses %s=%s', (name, value, reason) => {
  expect(() => parseConfigWith({ [name]: value })).toThrow(`${name}: ${reason}`);
});
