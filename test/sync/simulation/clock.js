// The server and the phones read Vitest's `Date`, which moves only at an edit or a request.
import { vi } from 'vitest';

export const START_TIMESTAMP = '2027-01-08T09:00:00.000Z';
// 0 gives equal timestamps, and 2500 ends an upload time slice.
const DURATIONS_MS = [0, 0, 1, 20, 2500];

export function resetClock() {
  vi.setSystemTime(START_TIMESTAMP);
}

export function advanceClockRandomly(random) {
  vi.setSystemTime(Date.now() + random.pickElement(DURATIONS_MS));
}
