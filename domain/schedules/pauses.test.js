import { expect, test } from 'vitest';

import { applyPauseState } from './pauses.js';

const TODAY = '2027-01-20';
const OPEN_PAUSE = { fromDate: '2027-01-07', toDate: null };
const NEW_PAUSE = { fromDate: TODAY, toDate: null };

function getPauses(pauses, pauseReason) {
  return applyPauseState({ pauses }, { pauseReason, today: TODAY }).pauses;
}

test('a cause opens a pause today', () => {
  expect(getPauses([], 'zoneArchived')).toEqual([NEW_PAUSE]);
});

test('a second cause continues the open pause', () => {
  expect(getPauses([OPEN_PAUSE], 'templateInactive')).toEqual([OPEN_PAUSE]);
});

test('with no cause, the open pause ends today', () => {
  expect(getPauses([OPEN_PAUSE], null)).toEqual([{ ...OPEN_PAUSE, toDate: TODAY }]);
});

test('a pause that began and ended today opens again', () => {
  expect(getPauses([{ fromDate: TODAY, toDate: TODAY }], 'zoneArchived')).toEqual([NEW_PAUSE]);
});

test('a pause that is dated in the future does not delay the real one', () => {
  const futurePause = { fromDate: '2028-01-20', toDate: null };

  expect(getPauses([futurePause], 'zoneArchived')).toEqual([NEW_PAUSE, futurePause]);
});
