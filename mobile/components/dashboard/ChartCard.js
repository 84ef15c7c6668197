import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPeriod } from '../../format/periods.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';

/**
 * A dashboard card about `period` or, without one, about the present. While `isEmpty`, it shows
 * `emptyMessage` in place of `description` and `children`.
 */
export function ChartCard({ title, description, period, isEmpty, emptyMessage, children }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <View style={[layout.wrappingRow, layout.spaceBetween, styles.header]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {period ? (
          <Chip label={formatPeriod(t, period)} tone="neutral" />
        ) : (
          <Chip label={t('dashboard.now')} tone="primary" />
        )}
      </View>
      <AppText variant="secondary">{isEmpty ? emptyMessage : description}</AppText>
      {!isEmpty && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs, rowGap: spacing.xs },
});
