import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../../styles/theme.js';

export function ProgressBar({ value, maxValue, label }) {
  const percentage = maxValue === 0 ? 0 : (value / maxValue) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: sizes.progressBar,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  indicator: { height: '100%', backgroundColor: tones.primary.solid },
});
