/** Returns a clock that stands still until `setTime(localTimestamp, timeZone)` is called. */
export function createFakeClock() {
  let currentTimestamp = '2027-01-07T09:00:00.000+01:00';
  let currentTimeZone = 'Europe/Madrid';
  return {
    getTimestamp: () => currentTimestamp,
    getTimeZone: () => currentTimeZone,
    setTime(localTimestamp, timeZone = currentTimeZone) {
      currentTimestamp = localTimestamp;
      currentTimeZone = timeZone;
    },
  };
}
