import { sumField } from '@rondalog/domain/collections.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { charts, MAX_BAR_FONT_SCALE, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';

const CENTER = charts.ringSize / 2;
const RADIUS = CENTER - charts.ringWidth / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Draws `segments` (`{ count, tone }`) clockwise around `text`. `label` is its text alternative. */
export function RingChart({ segments, text, label }) {
  const shownSegments = segments.filter((segment) => segment.count > 0);
  const unitLength = CIRCUMFERENCE / sumField(segments, 'count');
  const gap = shownSegments.length > 1 ? charts.ringGap : 0;
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={charts.ringSize} height={charts.ringSize} style={StyleSheet.absoluteFill}>
        {shownSegments.map(({ count, tone }, index) => {
          const start = sumField(shownSegments.slice(0, index), 'count') * unitLength;
          return (
            <Circle
              key={tone}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={tones[tone].solid}
              strokeWidth={charts.ringWidth}
              strokeDasharray={[Math.max(1, count * unitLength - gap), CIRCUMFERENCE]}
              transform={`rotate(${(360 * start) / CIRCUMFERENCE - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: charts.ringSize,
    height: charts.ringSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
