import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A busy action shows a spinner and ignores presses. */
export function CardAction({
  icon,
  label,
  tone = 'primary',
  disabled = false,
  isBusy = false,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.action, disabled && layout.disabled]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={tones[tone].text} /> : <Icon name={icon} tone={tone} />}
      <AppText variant="secondary">{label}</AppText>
    </Touchable>
  );
}

/** The row of CardAction buttons at the bottom of a Card. */
export function CardActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.inputBorder,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
});
