import { useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, sizes, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Touchable } from '../ui/Touchable.js';

const TRACK_COLORS = { false: tones.neutral.border, true: tones.primary.solid };

/** A switch bound to the field `name` of a react-hook-form `control`. Its whole row is the target. */
export function FormSwitch({ control, name, label, hint, onChange }) {
  const { field } = useController({ control, name });

  function toggleValue() {
    field.onChange(!field.value);
    onChange?.();
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={field.value}
      accessibilityHint={hint}
      onPress={toggleValue}
      style={[layout.row, styles.row]}
    >
      <View style={layout.textColumn}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={field.value} trackColor={TRACK_COLORS} thumbColor={colors.surface} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  indicator: { pointerEvents: 'none' },
});
