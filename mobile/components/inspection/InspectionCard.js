import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateAndTime } from '../../format/dates.js';
import { joinParts } from '../../format/text.js';
import { useDeleteDraft } from '../../hooks/inspections.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { AnswerProgress } from '../checklist/AnswerProgress.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card, LinkCard } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { Score } from './Score.js';

function InspectionDescription({ inspection, statusText }) {
  const { t } = useTranslation();
  const { zoneName, siteName, type, templateName, equipmentId } = inspection;
  return (
    <View style={styles.description}>
      <AppText variant="heading">{joinParts(zoneName, siteName)}</AppText>
      <AppText variant="secondary">
        {joinParts(t(`terms.inspectionType.${type}`), templateName, equipmentId)}
      </AppText>
      <AppText variant="secondary">{statusText}</AppText>
    </View>
  );
}

function DraftCard({ inspection, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();
  const time = formatDateAndTime(t, inspection.startedAt, today);

  return (
    <Card>
      <View style={styles.draftHeader}>
        <InspectionDescription
          inspection={inspection}
          statusText={t('inspections.startedAt', { time })}
        />
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={t('inspections.deleteDraft')}
          onPress={() => deleteDraft.mutate(inspection)}
        />
      </View>
      <View style={layout.wrappingRow}>
        <AnswerProgress
          answeredCount={inspection.answeredCount}
          itemCount={inspection.itemCount}
          style={styles.progress}
        />
        <Button
          variant="outline"
          label={t('inspections.continue')}
          onPress={() => navigation.navigate('ChecklistRunner', { inspectionId: inspection.id })}
        />
      </View>
    </Card>
  );
}

function CompletedCard({ inspection, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = joinParts(
    t('inspections.signedAt', { time: formatDateAndTime(t, inspection.completedAt, today) }),
    t('inspections.findingCount', { count: inspection.findingCount }),
  );

  return (
    <LinkCard
      onPress={() => navigation.navigate('CompletedInspection', { inspectionId: inspection.id })}
    >
      <View style={[layout.wrappingRow, layout.fill]}>
        <InspectionDescription inspection={inspection} statusText={statusText} />
        <Score counts={inspection} />
      </View>
    </LinkCard>
  );
}

/** `inspection` is a row of listInspections. */
export function InspectionCard({ inspection, today }) {
  return inspection.status === 'draft' ? (
    <DraftCard inspection={inspection} today={today} />
  ) : (
    <CompletedCard inspection={inspection} today={today} />
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '70%', gap: spacing.xs },
  draftHeader: { flexDirection: 'row', alignItems: 'flex-start' },
  progress: { flexGrow: 1, flexBasis: '50%' },
});
