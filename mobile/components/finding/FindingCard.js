import { isFindingOverdue } from '@rondalog/domain/findings.js';
import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../format/dates.js';
import { joinParts } from '../../format/text.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { LinkCard } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { SeverityChip } from './SeverityChip.js';

export function FindingCard({ finding, today, onPress }) {
  const { t } = useTranslation();
  const isOverdue = isFindingOverdue(finding, today);
  const recordedDate = formatDate(t, getLocalDate(finding.createdAt), today);

  return (
    <LinkCard tone={isOverdue ? 'danger' : undefined} onPress={onPress}>
      <View style={layout.textColumn}>
        <View style={layout.wrappingRow}>
          <SeverityChip severity={finding.severity} />
          <Chip label={t(`terms.findingStatus.${finding.status}`)} tone="primary" />
          {isOverdue && <Chip label={t('findings.overdue')} icon="alarm" tone="danger" />}
          {finding.hasDraft && (
            <Chip label={t('findings.unsavedChanges')} icon="create-outline" tone="warning" />
          )}
        </View>
        <AppText variant="heading">{finding.description}</AppText>
        <AppText variant="secondary">
          {joinParts(finding.zoneName, finding.siteName, recordedDate)}
        </AppText>
      </View>
    </LinkCard>
  );
}
