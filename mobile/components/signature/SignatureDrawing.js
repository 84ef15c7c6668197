import {
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
} from '@rondalog/domain/signature.js';
import { toSvgPath } from '@rondalog/domain/strokes.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, radii } from '../../styles/theme.js';

const BASELINE_Y = SIGNATURE_HEIGHT * 0.8;
const BASELINE_MARGIN = SIGNATURE_WIDTH * 0.05;

/** Draws `strokes` as wide as its parent, with the aspect ratio of the signature's coordinates. */
export function SignatureDrawing({ strokes, ...viewProps }) {
  // View capture needs a native view of its own, with a background.
  return (
    <View accessible role="img" collapsable={false} style={styles.drawing} {...viewProps}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
        style={styles.svg}
      >
        <Line
          x1={BASELINE_MARGIN}
          x2={SIGNATURE_WIDTH - BASELINE_MARGIN}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.inputBorder}
        />
        {strokes.length > 0 && (
          <Path
            d={toSvgPath(strokes)}
            fill="none"
            stroke={colors.signatureInk}
            strokeWidth={SIGNATURE_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    width: '100%',
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  svg: { pointerEvents: 'none' },
});
