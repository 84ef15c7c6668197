import { StyleSheet } from 'react-native';

import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/** A list filter that is on or off. */
export function FilterToggle({ label, value, onChange, ...touchableProps }) {
  const tone = value ? 'primary' : 'neutral';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.control, layout.row, layout.growInRow, value && styles.checked]}
      {...touchableProps}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} tone={tone} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checked: { backgroundColor: tones.primary.tint, borderColor: tones.primary.border },
});
