import { isFindingOverdue, isLastSeenOpen } from '@rondalog/domain/findings.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../format/text.js';
import { useOpenActionPlan } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { TouchableCard } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { IconLabel } from '../ui/IconLabel.js';
import { DueLabel } from './DueLabel.js';
import { LastSeenOpenLabel } from './LastSeenOpenLabel.js';
import { RepeatChip } from './RepeatChip.js';
import { SeverityChip } from './SeverityChip.js';

function getTone(finding, today) {
  if (isFindingOverdue(finding, today)) {
    return 'danger';
  }
  return finding.status === 'done' ? 'success' : undefined;
}

/** Opens the plan of `finding`, a row of listTrackedFindings. `children` are further details. */
export const FindingCard = memo(function FindingCard({ finding, today, children }) {
  const { t } = useTranslation();
  const openActionPlan = useOpenActionPlan();
  const { severity, status, description, zoneName, siteName, responsible } = finding;

  return (
    <TouchableCard tone={getTone(finding, today)} onPress={() => openActionPlan(finding.id)}>
      <View style={layout.wrappingRow}>
        <View style={[layout.wrappingRow, layout.growInRow]}>
          <SeverityChip severity={severity} />
          <Chip
            label={t(`terms.findingStatus.${status}`)}
            tone={status === 'closed' ? 'neutral' : 'primary'}
          />
          {finding.repeatOf && <RepeatChip />}
        </View>
        <DueLabel finding={finding} today={today} />
      </View>
      <AppText variant="heading">{description}</AppText>
      <AppText variant="secondary">{joinParts(zoneName, siteName, responsible)}</AppText>
      {children}
      {isLastSeenOpen(finding) && <LastSeenOpenLabel lastSeenOpenAt={finding.lastSeenOpenAt} />}
      {finding.hasDraft && (
        <IconLabel label={t('findings.unsavedChanges')} icon="create-outline" tone="warning" />
      )}
    </TouchableCard>
  );
});
