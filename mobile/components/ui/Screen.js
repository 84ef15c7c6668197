import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { ScreenHeader } from './ScreenHeader.js';

/** A header, a body, and an optional `footer` that stays above the keyboard. */
export function Screen({ title, subtitle, headerAccessory, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} subtitle={subtitle} accessory={headerAccessory} />
      <View style={[layout.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    padding: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
