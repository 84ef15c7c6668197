import { DEFAULT_FINDING_FILTER } from '@rondalog/domain/findings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Touchable } from '../ui/Touchable.js';

function CountCard({ count, label, tone, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={t('common.labeledValue', { label, value: count })}
      onPress={onPress}
      style={[styles.growing, { flexBasis: sizes.countCardWidth * fontScale }]}
    >
      <Card tone={tone} style={styles.growing}>
        <AppText variant="figure" tone={tone}>
          {count}
        </AppText>
        <AppText variant="secondary">{label}</AppText>
      </Card>
    </Touchable>
  );
}

/** Calls `onOpen(filter)` with the tracker's filter for the pressed count. */
export function FindingCounts({ openCount, overdueCount, onOpen }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CountCard
        count={openCount}
        label={t('home.openFindings')}
        onPress={() => onOpen(DEFAULT_FINDING_FILTER)}
      />
      <CountCard
        count={overdueCount}
        label={t('home.overduePlans')}
        tone={overdueCount > 0 ? 'danger' : undefined}
        onPress={() => onOpen({ ...DEFAULT_FINDING_FILTER, isOverdue: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  growing: { flexGrow: 1, maxWidth: '100%' },
});
