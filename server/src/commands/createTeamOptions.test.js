import { expect, test } from 'vitest';

import { parseCreateTeamOptions } from './createTeamOptions.js';

function parseOptionsWith(...args) {
  return parseCreateTeamOptions(['--name', 'Acme Steel', '--email', 'ana@example.com', ...args]);
}

test('supplies the display name, language and time zone', () => {
  expect(parseOptionsWith()).toEqual({
    name: 'Acme Steel',
    email: 'ana@example.com',
    displayName: 'ana',
    language: 'en',
    timeZone: 'UTC',
  });
});

test.each([
  ['--name', ' Acme   Steel ', { name: 'Acme Steel' }],
  ['--email', ' Name@Example.COM ', { email: 'name@example.com' }],
  ['--display-name', ' Ana Ruiz ', { displayName: 'Ana Ruiz' }],
  ['--language', 'EN', { language: 'en' }],
  ['--time-zone', 'europe/madrid', { timeZone: 'Europe/Madrid' }],
])('normalizes %s "%s"', (option, value, expectedFields) => {
  expect(parseOptionsWith(option, value)).toMatchObject(expectedFields);
});

test('names each missing option and shows the usage', () => {
  expect(() => parseCreateTeamOptions([])).toThrow(
    'name: is required\nemail: is required\n\nUsage:',
  );
});

test.each([
  ['a blank name', ['--name', ' '], 'name: must not be blank'],
  ['a name of 81 characters', ['--name', 'a'.repeat(81)], 'name: must not exceed 80 characters'],
  ['an unquoted name', ['--name', 'Acme', 'Steel'], "Unexpected argument 'Steel'"],
  ['an invalid email', ['--email', 'ana'], 'email: must be an email address'],
  ['a blank display name', ['--display-name', ''], 'display-name: must not be blank'],
  ['an unknown language', ['--language', 'xx'], 'language: must be one of: en'],
  ['an unknown time zone', ['--time-zone', 'Madrid'], 'time-zone: must be an IANA time zone name'],
  ['a UTC offset', ['--time-zone', '+01:00'], 'time-zone: must be an IANA time zone name'],
  ['an unknown option', ['--timezone', 'UTC'], "Unknown option '--timezone'"],
])('refuses %s', (description, args, message) => {
  expect(() => parseOptionsWith(...args)).toThrow(message);
});
