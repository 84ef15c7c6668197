import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/** A checkbox bound to the field `name` of a react-hook-form `control`. */
export function FormCheckbox({ control, name, label, hint, onChange }) {
  const { field } = useController({ control, name });

  function toggleValue() {
    field.onChange(!field.value);
    onChange?.();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={field.value}
      accessibilityHint={hint}
      onPress={toggleValue}
      style={[layout.row, styles.row]}
    >
      <Icon
        name={field.value ? 'checkbox' : 'square-outline'}
        size={sizes.largeIcon}
        tone={field.value ? 'primary' : 'neutral'}
      />
      <View style={layout.fill}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: spacing.md },
});
