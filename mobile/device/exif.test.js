import { parseExifTimestamp } from './exif.js';

test('uses the recorded offset', () => {
  expect(parseExifTimestamp('2026:12:08 16:45:09', '-03:30')).toBe('2026-12-08T16:45:09.000-03:30');
});

test.each([undefined, '', '   :  ', '+25:00', 2])(
  'keeps the wall-clock time if the offset is %p',
  (offset) => {
    expect(parseExifTimestamp('2026:12:08 16:45:09', offset)).toMatch(
      /^2026-12-08T16:45:09\.000[+-](0\d|1[0-4]):\d\d$/,
    );
  },
);

test('accepts a leap day', () => {
  expect(parseExifTimestamp('2024:02:29 00:00:00', '+00:00')).toBe('2024-02-29T00:00:00.000+00:00');
});

test.each([
  ['missing', undefined],
  ['empty', ''],
  ['blank', '    :  :     :  :  '],
  ['zero', '0000:00:00 00:00:00'],
  ['the Unix epoch in local time', '1970:01:01 01:00:00'],
  ['in a year that the server refuses', '3026:12:08 16:45:09'],
  ['a day that does not exist', '2026:02:29 10:00:00'],
  ['an hour that does not exist', '2026:12:08 24:10:00'],
  ['a date without a time', '2026:12:08'],
  ['in Arabic digits', '٢٠٢٦:١٢:٠٨ ١٦:٤٥:٠٩'],
  ['a number', 1796748309000],
])('gives null if the value is %s', (description, dateTimeOriginal) => {
  expect(parseExifTimestamp(dateTimeOriginal, '+01:00')).toBeNull();
});
