import { isFindingOverdue } from '@rondalog/domain/findings.js';
import { canEditFinding } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateAndTime } from '../../format/dates.js';
import { formatFindingItem } from '../../format/findings.js';
import { useToday } from '../../hooks/clock.js';
import { useOpenFindingEditor } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { LastSeenOpenLabel } from '../finding/LastSeenOpenLabel.js';
import { SeverityChip } from '../finding/SeverityChip.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { OverdueChip } from '../ui/OverdueChip.js';
import { RepeatLink } from './RepeatLink.js';
import { StatusSteps } from './StatusSteps.js';

export function FindingSummary({ findingWithPlan: { finding, item, photos, reporter } }) {
  const { t } = useTranslation();
  const today = useToday();
  const openFindingEditor = useOpenFindingEditor();
  const origin = t(reporter ? 'plans.recordedBy' : 'plans.recorded', {
    time: formatDateAndTime(t, finding.createdAt, today),
    name: reporter?.displayName,
  });

  return (
    <Card>
      <View style={styles.header}>
        <View style={[layout.wrappingRow, layout.fill]}>
          <SeverityChip severity={finding.severity} />
          {isFindingOverdue(finding, today) && (
            <OverdueChip dueDate={finding.dueDate} today={today} />
          )}
        </View>
        {canEditFinding(finding) && (
          <View style={styles.editButton}>
            <IconButton
              icon="create-outline"
              tone="primary"
              label={t('findings.edit')}
              onPress={() => openFindingEditor(finding)}
            />
          </View>
        )}
      </View>
      <AppText variant="heading">{finding.description}</AppText>
      <AppText variant="secondary">{origin}</AppText>
      {finding.lastSeenOpenAt && <LastSeenOpenLabel lastSeenOpenAt={finding.lastSeenOpenAt} />}
      {finding.repeatOf && <RepeatLink repeatOf={finding.repeatOf} />}
      <LabeledValue label={t('plans.checklistItem')} value={formatFindingItem(item)} />
      <LabeledValue label={t('terms.immediateAction')} value={finding.immediateAction} />
      <PhotoGrid photos={photos} isCompact />
      <View style={styles.steps}>
        <StatusSteps status={finding.status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  editButton: { margin: -spacing.sm },
  steps: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
