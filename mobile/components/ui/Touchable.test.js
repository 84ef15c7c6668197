import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable.js';

const TEST_INTERVAL_MS = 10_000;
let startTimeMs = 0;

/** Taps a first control, then a second one; returns the second one's press count. */
function tapTwice({ delayMs, distance = 0, isRepeatable }) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" onPress={jest.fn()} />
      <Touchable aria-label="Second" onPress={onPress} isRepeatable={isRepeatable} />
    </>,
  );
  startTimeMs += TEST_INTERVAL_MS;
  fireEvent.press(screen.getByLabelText('First'), {
    nativeEvent: { pageX: 100, pageY: 100, timestamp: startTimeMs },
  });
  fireEvent.press(screen.getByLabelText('Second'), {
    nativeEvent: { pageX: 100, pageY: 100 + distance, timestamp: startTimeMs + delayMs },
  });
  return onPress.mock.calls.length;
}

test('ignores the second half of a double tap that began on another control', () => {
  expect(tapTwice({ delayMs: 399, distance: 10 })).toBe(0);
});

test('accepts a later tap at the same position', () => {
  expect(tapTwice({ delayMs: 400 })).toBe(1);
});

test('accepts a quick tap at another position', () => {
  expect(tapTwice({ delayMs: 100, distance: 48 })).toBe(1);
});

test('accepts a double tap if it is repeatable', () => {
  expect(tapTwice({ delayMs: 100, isRepeatable: true })).toBe(1);
});
