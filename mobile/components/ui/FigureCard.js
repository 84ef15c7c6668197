import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { TouchableCard } from './Card.js';
import { IconLabel } from './IconLabel.js';

/** A large `value` above its `label` and an optional `note`. `detail` has IconLabel's props. */
export function FigureCard({ value, label, note, detail, tone, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const spokenParts = [t('common.labeledValue', { label, value }), note, detail?.label];
  return (
    <TouchableCard
      aria-label={spokenParts.filter(Boolean).join(', ')}
      tone={tone}
      onPress={onPress}
      style={[styles.card, { flexBasis: sizes.countCardWidth * fontScale }]}
    >
      <AppText variant="figure" tone={tone}>
        {value}
      </AppText>
      <AppText variant="label">{label}</AppText>
      {note && <AppText variant="secondary">{note}</AppText>}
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
});
