import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

function Choice({ option, isSelected, onPress }) {
  const { width } = useWindowDimensions();
  const { solid } = tones[option.tone ?? 'primary'];
  const icon = option.icon ?? (isSelected && 'checkmark');

  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        layout.control,
        styles.choice,
        width < sizes.narrowScreenWidth && styles.stackedChoice,
        isSelected && { backgroundColor: solid, borderColor: solid },
      ]}
    >
      {icon && <Icon name={icon} size={sizes.smallIcon} isInverse={isSelected} />}
      <AppText variant="label" isInverse={isSelected} style={layout.centeredText}>
        {option.label}
      </AppText>
    </Touchable>
  );
}

/** Radio buttons in a row. Each of `options` is `{ value, label, tone?, icon? }`. */
export function ChoiceGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Choice
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    gap: spacing.xs,
  },
  stackedChoice: { flexDirection: 'column', gap: 0 },
});
