import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** Fills the free space with an icon and a `message`; `children` say what to do next. */
export function EmptyState({ icon, tone = 'neutral', message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={sizes.illustration} tone={tone} />
      <AppText style={layout.centeredText}>{message}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.md,
  },
});
