import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, spacing, tones } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `variant` is 'solid', 'outline' or 'text'. A busy button shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  disabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const isFilled = variant === 'solid' && !disabled;
  const contentTone = disabled ? 'neutral' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        layout.control,
        layout.row,
        styles.button,
        isFilled && { backgroundColor: tones[tone].solid, borderColor: tones[tone].solid },
        disabled && styles.disabled,
        variant === 'text' && styles.text,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={isFilled ? colors.inverseText : tones[tone].text} />}
      {!isBusy && icon && <Icon name={icon} tone={contentTone} isInverse={isFilled} />}
      <AppText
        variant="heading"
        tone={contentTone}
        isInverse={isFilled}
        style={layout.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%' },
  disabled: { backgroundColor: colors.disabledSurface, borderColor: colors.disabledSurface },
  text: { backgroundColor: 'transparent', borderWidth: 0, paddingHorizontal: spacing.sm },
});
