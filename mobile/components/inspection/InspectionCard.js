import { canDeleteDraft } from '@rondalog/domain/permissions.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { formatDateAndTime } from '../../format/dates.js';
import { formatFindingCount } from '../../format/findings.js';
import { joinParts } from '../../format/text.js';
import { useCurrentUser } from '../../hooks/account.js';
import { useDeleteDraft } from '../../hooks/inspections.js';
import { useOpenInspection } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { AnswerProgress } from '../checklist/AnswerProgress.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card, LinkCard } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { InspectionLabels } from './InspectionLabels.js';
import { Score } from './Score.js';

function InspectionDescription({ inspection, statusText }) {
  const { t } = useTranslation();
  const { zoneName, siteName, type, templateName, equipmentId } = inspection;
  return (
    <View style={styles.description}>
      <AppText variant="heading">{joinParts(zoneName, siteName) || templateName}</AppText>
      <AppText variant="secondary">
        {joinParts(t(`terms.inspectionType.${type}`), templateName, equipmentId)}
      </AppText>
      <AppText variant="secondary">{statusText}</AppText>
      <InspectionLabels inspection={inspection} />
    </View>
  );
}

function DeleteDraftButton({ inspection }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deleteDraft = useDeleteDraft();
  const inspector = { active: inspection.isInspectorActive !== 0 };
  if (!user || !canDeleteDraft(user, inspection, inspector)) {
    return null;
  }
  return (
    <IconButton
      icon="trash-outline"
      tone="neutral"
      label={t('inspections.deleteDraft')}
      onPress={() => deleteDraft.mutate(inspection)}
    />
  );
}

function DraftCard({ inspection, today }) {
  const { t } = useTranslation();
  const openInspection = useOpenInspection();
  const isOwn = inspection.inspectorId === useSession().userId;
  const time = formatDateAndTime(t, inspection.startedAt, today);

  return (
    <Card>
      <View style={styles.draftHeader}>
        <InspectionDescription
          inspection={inspection}
          statusText={t('inspections.startedAt', { time })}
        />
        <DeleteDraftButton inspection={inspection} />
      </View>
      <View style={layout.wrappingRow}>
        <AnswerProgress
          answeredCount={inspection.answeredCount}
          itemCount={inspection.itemCount}
          style={styles.progress}
        />
        <Button
          variant="outline"
          label={isOwn ? t('inspections.continue') : t('inspections.view')}
          onPress={() => openInspection(inspection)}
        />
      </View>
    </Card>
  );
}

function CompletedCard({ inspection, today }) {
  const { t } = useTranslation();
  const openInspection = useOpenInspection();
  const statusText = joinParts(
    t('inspections.signedAt', { time: formatDateAndTime(t, inspection.completedAt, today) }),
    formatFindingCount(t, inspection),
  );

  return (
    <LinkCard onPress={() => openInspection(inspection)}>
      <View style={[layout.wrappingRow, layout.fill]}>
        <InspectionDescription inspection={inspection} statusText={statusText} />
        <Score counts={inspection} isVoided={inspection.isVoided} />
      </View>
    </LinkCard>
  );
}

/** `inspection` is a row of listInspections. */
export const InspectionCard = memo(function InspectionCard({ inspection, today }) {
  return inspection.status === 'draft' ? (
    <DraftCard inspection={inspection} today={today} />
  ) : (
    <CompletedCard inspection={inspection} today={today} />
  );
});

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '70%', gap: spacing.xs },
  draftHeader: { flexDirection: 'row', alignItems: 'flex-start' },
  progress: { flexGrow: 1, flexBasis: '50%' },
});
