import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function Chip({ label, icon, tone, isSolid = false }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone][isSolid ? 'solid' : 'tint'] }]}>
      {icon && <Icon name={icon} size={sizes.smallIcon} tone={tone} isInverse={isSolid} />}
      <AppText variant="label" tone={tone} isInverse={isSolid}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
