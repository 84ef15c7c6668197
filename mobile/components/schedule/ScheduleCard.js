import { useNavigation } from '@react-navigation/native';
import { isRoundOpen } from '@rondalog/domain/schedules/rounds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { formatDate } from '../../format/dates.js';
import { joinParts } from '../../format/text.js';
import { useStartRound } from '../../hooks/schedules.js';
import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AnswerProgress } from '../checklist/AnswerProgress.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { IconButton } from '../ui/IconButton.js';
import { IconLabel } from '../ui/IconLabel.js';
import { OverdueChip } from '../ui/OverdueChip.js';

function StateChip({ schedule: { state, dueDate }, today }) {
  const { t } = useTranslation();
  if (state === 'paused') {
    return <Chip label={t('schedules.paused')} icon="pause" tone="warning" />;
  }
  if (state === 'overdue') {
    return <OverdueChip dueDate={dueDate} today={today} />;
  }
  const date = formatDate(t, dueDate, today);
  return state === 'due' ? (
    <Chip label={t('schedules.dueOn', { date })} icon="time-outline" tone="primary" />
  ) : (
    <Chip label={t('schedules.nextOn', { date })} icon="calendar-outline" tone="neutral" />
  );
}

function StartButton({ schedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRound = useStartRound();
  const openRunner = (inspectionId) => navigation.navigate('ChecklistRunner', { inspectionId });
  return (
    <Button
      variant="outline"
      style={styles.startButton}
      label={schedule.draftId ? t('inspections.continue') : t('inspections.start')}
      onPress={() => startRound.mutate({ scheduleId: schedule.id }, { onSuccess: openRunner })}
    />
  );
}

/**
 * `schedule` and `today` come from loadSchedules. With `draft`, a row of listInspections, it shows
 * the round's progress. With `onEdit`, it has an Edit button.
 */
export function ScheduleCard({ schedule, today, draft, onEdit }) {
  const { t } = useTranslation();
  const { state, templateName, interval, inspectorName, pauseReason, missedDueDate } = schedule;
  const isOwn = schedule.inspectorId === useSession().userId;
  const locationName = joinParts(schedule.zoneName, schedule.siteName);

  return (
    <Card
      role="group"
      aria-label={joinParts(locationName, templateName)}
      tone={state === 'overdue' ? 'danger' : undefined}
    >
      <View style={styles.header}>
        <View style={layout.textColumn}>
          <AppText variant="heading">{locationName}</AppText>
          <AppText variant="secondary">
            {joinParts(templateName, t(`schedules.intervals.${interval}`), !isOwn && inspectorName)}
          </AppText>
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            tone="primary"
            label={t('schedules.edit')}
            onPress={onEdit}
          />
        )}
      </View>
      {missedDueDate && (
        <IconLabel
          icon="close-circle-outline"
          tone="danger"
          label={t('schedules.missedRound', { date: formatDate(t, missedDueDate, today) })}
        />
      )}
      {draft && <AnswerProgress answeredCount={draft.answeredCount} itemCount={draft.itemCount} />}
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        <StateChip schedule={schedule} today={today} />
        {isRoundOpen(schedule) && <StartButton schedule={schedule} />}
      </View>
      {pauseReason && (
        <AppText variant="secondary" tone="warning">
          {t(`schedules.pauseReason.${pauseReason}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  startButton: { minWidth: 2 * sizes.touchTarget },
});
