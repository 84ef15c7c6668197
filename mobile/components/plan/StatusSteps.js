import { FINDING_STATUSES } from '@rondalog/domain/findings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/textSize.js';
import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';

function getIconProps(step, status) {
  if (status === 'closed' || FINDING_STATUSES.indexOf(step) < FINDING_STATUSES.indexOf(status)) {
    return { name: 'checkmark-circle', tone: 'success' };
  }
  return step === status
    ? { name: 'radio-button-on', tone: 'primary' }
    : { name: 'radio-button-off', tone: 'neutral' };
}

/** The four statuses of a finding, ticked up to `status`. With large text they form a column. */
export function StatusSteps({ status }) {
  const { t } = useTranslation();
  const isColumn = useIsLargeText();
  const label = t('common.labeledValue', {
    label: t('inspections.status'),
    value: t(`terms.findingStatus.${status}`),
  });

  return (
    <View accessible role="img" aria-label={label} style={!isColumn && styles.row}>
      {FINDING_STATUSES.map((step) => (
        <View key={step} style={isColumn ? layout.row : styles.step}>
          <Icon size={sizes.largeIcon} {...getIconProps(step, status)} />
          <AppText variant={step === status ? 'label' : 'secondary'}>
            {t(`terms.findingStatus.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  step: { flexShrink: 1, alignItems: 'center' },
});
