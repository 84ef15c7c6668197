import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from './AppText.js';

export function NumberBadge({ number }) {
  return (
    <View style={styles.badge}>
      <AppText variant="label" isInverse>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.numberBadge,
    minHeight: sizes.numberBadge,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.solid,
  },
});
