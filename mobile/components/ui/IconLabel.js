import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A small icon and a line of detail text. */
export function IconLabel({ icon, label, tone = 'neutral' }) {
  return (
    <View style={[layout.row, styles.label]}>
      <Icon name={icon} size={sizes.smallIcon} tone={tone} />
      <AppText variant="secondary" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', gap: spacing.xs },
});
