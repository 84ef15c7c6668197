import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { TouchableCard } from './Card.js';
import { IconLabel } from './IconLabel.js';

/** A large `value`, with an optional `suffix`, above its `label`. `detail` has IconLabel's props. */
export function FigureCard({ value, suffix, label, detail, tone, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const spokenParts = [t('common.labeledValue', { label, value }), suffix, detail?.label];
  return (
    <TouchableCard
      aria-label={spokenParts.filter(Boolean).join(', ')}
      tone={tone}
      onPress={onPress}
      style={[styles.card, { flexBasis: sizes.countCardWidth * fontScale }]}
    >
      <View style={[layout.wrappingRow, styles.valueRow]}>
        <AppText variant="figure" tone={tone}>
          {value}
        </AppText>
        {suffix && <AppText variant="secondary">{suffix}</AppText>}
      </View>
      <AppText variant="label">{label}</AppText>
      {detail && <IconLabel {...detail} />}
    </TouchableCard>
  );
}

/** Puts FigureCards side by side while they fit. */
export function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs },
  valueRow: { alignItems: 'baseline', rowGap: 0 },
});
