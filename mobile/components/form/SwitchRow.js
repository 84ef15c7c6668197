import { StyleSheet, Switch, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Touchable } from '../ui/Touchable.js';

const TRACK_COLORS = { false: tones.neutral.solid, true: tones.primary.solid };

/** A setting that applies at once. The whole row is the control; the Switch only shows `value`. */
export function SwitchRow({ label, hint, value, disabled, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={layout.row}>
        <AppText variant="heading" style={layout.fill}>
          {label}
        </AppText>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={disabled}
            trackColor={TRACK_COLORS}
            thumbColor={colors.surface}
          />
        </View>
      </View>
      <AppText variant="secondary">{hint}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingVertical: spacing.xs },
  indicator: { pointerEvents: 'none' },
});
