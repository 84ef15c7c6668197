import { StyleSheet } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/** A large button for a row on a black screen. It is white while it `isSelected`. */
export function ToolButton({ icon, label, isSelected, disabled = false, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      {...touchableProps}
      style={[styles.button, isSelected && styles.selected, disabled && layout.disabled]}
    >
      <Icon name={icon} size={sizes.largeIcon} isInverse={!isSelected} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        isInverse={!isSelected}
        style={layout.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.largeTouchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.viewerControl,
  },
  selected: { backgroundColor: colors.surface },
});
