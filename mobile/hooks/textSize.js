import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../styles/theme.js';

/** Returns true if the phone's text size needs a layout with less on each row. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
