import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from './theme.js';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  // A ScrollView grows by default.
  fitContent: { flexGrow: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  growInRow: { flexGrow: 1, maxWidth: '100%' },
  spaceBetween: { justifyContent: 'space-between' },
  column: { gap: spacing.md },
  textColumn: { flex: 1, gap: spacing.xs },
  centeredText: { textAlign: 'center' },
  scrollContent: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  touchTarget: { minHeight: sizes.touchTarget },
  control: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
