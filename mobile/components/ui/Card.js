import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, radii, sizes, spacing, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

function getTintStyle(tone) {
  return tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].border };
}

/** A white card, or one tinted with `tone`. */
export function Card({ tone, style, ...viewProps }) {
  return <View style={[styles.card, getTintStyle(tone), style]} {...viewProps} />;
}

export function TouchableCard({ tone, style, ...touchableProps }) {
  return <Touchable style={[styles.card, getTintStyle(tone), style]} {...touchableProps} />;
}

/** A card that opens another screen. Its children are laid out in a row, before a chevron. */
export function LinkCard({ children, ...cardProps }) {
  return (
    <TouchableCard style={layout.row} {...cardProps}>
      {children}
      <Icon name="chevron-forward" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
