import { Pressable } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';

const DOUBLE_TAP_INTERVAL_MS = 400;

// Shared by all controls, because the first tap often puts another control under the finger.
let lastTap = null;

function readTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  // A screen reader activates a control without a touch position.
  return pageX === undefined ? null : { pageX, pageY, timeMs: timestamp ?? event.timeStamp };
}

function isDoubleTap(firstTap, secondTap) {
  return (
    firstTap !== null &&
    secondTap !== null &&
    secondTap.timeMs - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY) <
      sizes.touchTarget / 2
  );
}

/**
 * A Pressable that dims while pressed, with the default role button. Gloves often tap twice, so it
 * ignores the second half of a double tap, unless it `isRepeatable`.
 */
export function Touchable({ style, onPress, isRepeatable = false, ...pressableProps }) {
  function pressUnlessDoubleTap(event) {
    const tap = readTap(event);
    if (isRepeatable || !isDoubleTap(lastTap, tap)) {
      lastTap = tap;
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      onPress={pressUnlessDoubleTap}
      style={({ pressed }) => [style, pressed && layout.pressed]}
      {...pressableProps}
    />
  );
}
