import { getItemNumber } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { SeverityChip } from './SeverityChip.js';
import { StillOpenLabel } from './StillOpenLabel.js';

/** `finding` is one of the `stillOpenFindings` of signed content. */
export function StillOpenFindingCard({ finding, item, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.wrappingRow}>
        <SeverityChip severity={finding.severity} />
        <AppText variant="secondary">
          {t('checklist.item', { number: getItemNumber(item) })}
        </AppText>
      </View>
      <AppText variant="heading">{finding.description}</AppText>
      <StillOpenLabel finding={finding} />
      {finding.status === 'done' && (
        <AppText variant="secondary">{t('earlier.markedDone')}</AppText>
      )}
      {children}
    </Card>
  );
}
