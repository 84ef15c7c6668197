import { countAnswers } from '@rondalog/domain/answers.js';
import { formatTimestamp } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { Score } from './Score.js';

/** The header fields of signed `content`. Those without a value are left out. */
export function InspectionFacts({ content, isVoided }) {
  const { t } = useTranslation();
  const valuesByTerm = {
    site: content.site.name,
    zone: content.zone.name,
    type: t(`terms.inspectionType.${content.type}`),
    inspector: content.inspector.displayName,
    started: formatTimestamp(content.startedAt),
    signed: content.completedAt && formatTimestamp(content.completedAt),
    timeZone: content.timeZone,
    equipmentId: content.equipmentId,
  };

  return (
    <Card>
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        <AppText variant="heading" style={styles.templateName}>
          {t('terms.templateVersion', content.template)}
        </AppText>
        <Score counts={countAnswers(content.items)} isVoided={isVoided} />
      </View>
      <View style={[layout.wrappingRow, styles.grid]}>
        {Object.entries(valuesByTerm).map(([term, value]) => (
          <LabeledValue key={term} label={t(`terms.${term}`)} value={value} style={styles.cell} />
        ))}
      </View>
      <LabeledValue label={t('terms.remarks')} value={content.remarks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  templateName: { flexGrow: 1, flexBasis: '70%' },
  grid: { alignItems: 'flex-start' },
  cell: { minWidth: '48%', maxWidth: '100%' },
});
