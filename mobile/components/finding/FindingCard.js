import { isFindingOverdue } from '@rondalog/domain/findings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../format/text.js';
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

/** A close supersedes every earlier "Still open" answer. */
function isLastSeenOpen({ lastSeenOpenAt, closedAt }) {
  return (
    Boolean(lastSeenOpenAt) && (!closedAt || Date.parse(lastSeenOpenAt) > Date.parse(closedAt))
  );
}

/** `finding` is a row of listTrackedFindings. `children` are further lines of detail. */
export function FindingCard({ finding, today, onPress, children }) {
  const { t } = useTranslation();
  const { severity, status, description, zoneName, siteName, responsible } = finding;

  return (
    <TouchableCard tone={getTone(finding, today)} onPress={onPress}>
      <View style={layout.wrappingRow}>
        <View style={[layout.wrappingRow, styles.chips]}>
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
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, maxWidth: '100%' },
});
