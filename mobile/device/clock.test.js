import { clock, resolveWallClockTime } from './clock.js';

const RealDateTimeFormat = Intl.DateTimeFormat;

/** As in Hermes, the settings reach new formatters only, and never Date. */
function setPhoneSettings({ timeZone, locale = 'en-US', forcedOptions }) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((requestedLocale, options) => {
    const formatOptions = { timeZone, ...options, ...forcedOptions };
    return new RealDateTimeFormat(requestedLocale ?? locale, formatOptions);
  });
}

function setCurrentTime(utcTimestamp) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(utcTimestamp));
}

afterEach(() => jest.restoreAllMocks());

describe('getTimestamp', () => {
  beforeEach(() => setCurrentTime('2027-01-07T08:20:59.999Z'));

  test.each([
    ['UTC', '2027-01-07T08:20:59.999+00:00'],
    ['Europe/Madrid', '2027-01-07T09:20:59.999+01:00'],
    ['Asia/Kathmandu', '2027-01-07T14:05:59.999+05:45'],
    ['America/St_Johns', '2027-01-07T04:50:59.999-03:30'],
    ['America/Los_Angeles', '2027-01-07T00:20:59.999-08:00'],
    ['Pacific/Honolulu', '2027-01-06T22:20:59.999-10:00'],
    ['Pacific/Kiritimati', '2027-01-07T22:20:59.999+14:00'],
  ])('gives the local time and offset in %s', (timeZone, expectedTimestamp) => {
    setPhoneSettings({ timeZone });

    expect(clock.getTimestamp()).toBe(expectedTimestamp);
  });

  test.each(['ne-NP', 'ar-EG', 'ar-SA-u-ca-islamic-umalqura', 'th-TH-u-nu-thai', 'fa-IR'])(
    'is Gregorian and ASCII under the locale %s',
    (locale) => {
      setPhoneSettings({ timeZone: 'Europe/Madrid', locale });

      expect(clock.getTimestamp()).toBe('2027-01-07T09:20:59.999+01:00');
    },
  );

  test.each([
    ['h12', 'America/Los_Angeles', '2027-01-07T00:20:59.999-08:00'],
    ['h12', 'Asia/Dubai', '2027-01-07T12:20:59.999+04:00'],
    ['h12', 'Asia/Tokyo', '2027-01-07T17:20:59.999+09:00'],
    ['h24', 'America/Los_Angeles', '2027-01-07T00:20:59.999-08:00'],
  ])('is correct if the system imposes hour cycle %s in %s', (hourCycle, timeZone, expected) => {
    setPhoneSettings({ timeZone, forcedOptions: { hourCycle } });

    expect(clock.getTimestamp()).toBe(expected);
  });

  test('follows a time zone change without a restart', () => {
    setPhoneSettings({ timeZone: 'Europe/Madrid' });
    clock.getTimestamp();

    setPhoneSettings({ timeZone: 'America/New_York' });

    expect(clock.getTimestamp()).toBe('2027-01-07T03:20:59.999-05:00');
  });

  test.each([
    ['2026-10-25T00:30:00Z', '2026-10-25T02:30:00.000+02:00'],
    ['2026-10-25T01:30:00Z', '2026-10-25T02:30:00.000+01:00'],
  ])('gives the right offset in a repeated hour at %s', (utcTimestamp, expectedTimestamp) => {
    setPhoneSettings({ timeZone: 'Europe/Madrid' });
    setCurrentTime(utcTimestamp);

    expect(clock.getTimestamp()).toBe(expectedTimestamp);
  });
});

describe('getTimeZone', () => {
  test('follows a time zone change without a restart', () => {
    setPhoneSettings({ timeZone: 'Europe/Madrid' });
    clock.getTimeZone();

    setPhoneSettings({ timeZone: 'America/New_York' });

    expect(clock.getTimeZone()).toBe('America/New_York');
  });
});

describe('resolveWallClockTime', () => {
  test('uses the offset of the given date, not of today', () => {
    setPhoneSettings({ timeZone: 'Europe/Madrid' });
    setCurrentTime('2027-01-07T08:20:00Z');

    expect(resolveWallClockTime('2026-07-15T10:30:05')).toBe('2026-07-15T10:30:05.000+02:00');
  });

  test('uses the old offset in the hours before a clock change', () => {
    setPhoneSettings({ timeZone: 'Pacific/Auckland' });

    expect(resolveWallClockTime('2026-09-26T23:00:00')).toBe('2026-09-26T23:00:00.000+12:00');
  });

  test('keeps a time that a clock change skipped', () => {
    setPhoneSettings({ timeZone: 'Europe/Madrid' });

    expect(resolveWallClockTime('2026-03-29T02:30:00')).toMatch(/^2026-03-29T02:30:00\.000/);
  });
});

test('toLocalTimestamp uses the offset that applied at the given time', () => {
  setCurrentTime('2027-01-07T08:20:00.000Z');
  setPhoneSettings({ timeZone: 'Europe/Madrid' });

  const timestamp = clock.toLocalTimestamp(Date.parse('2026-08-01T10:00:00.000Z'));

  expect(timestamp).toBe('2026-08-01T12:00:00.000+02:00');
});
