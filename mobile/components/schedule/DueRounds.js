import { useNavigation } from '@react-navigation/native';
import { isRoundOpen } from '@rondalog/domain/schedules/rounds.js';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { Button } from '../ui/Button.js';
import { IconLabel } from '../ui/IconLabel.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { ScheduleCard } from './ScheduleCard.js';

const MAX_CARDS_PER_SECTION = 3;

function groupOpenRounds(schedules, userId) {
  const openSchedules = schedules.filter(isRoundOpen);
  return {
    ownSchedules: openSchedules.filter(({ inspectorId }) => inspectorId === userId),
    teamSchedules: openSchedules.filter(({ inspectorId }) => inspectorId !== userId),
  };
}

/** Returns the `drafts` for which DueRounds shows the user `userId` no card of `schedules`. */
export function omitRoundDrafts(drafts, schedules, userId) {
  const roundDraftIds = Object.values(groupOpenRounds(schedules, userId))
    .flatMap((group) => group.slice(0, MAX_CARDS_PER_SECTION))
    .map(({ draftId }) => draftId);
  return drafts.filter(({ id }) => !roundDraftIds.includes(id));
}

function RoundSection({ titleKey, schedules, drafts, today }) {
  const { t } = useTranslation();
  if (schedules.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t(titleKey, { roundCount: schedules.length })} />
      {schedules.slice(0, MAX_CARDS_PER_SECTION).map((schedule) => (
        <ScheduleCard
          key={schedule.id}
          schedule={schedule}
          draft={drafts.find(({ id }) => id === schedule.draftId)}
          today={today}
        />
      ))}
    </>
  );
}

/** Home's most urgent rounds. `schedules` and `today` come from loadSchedules. */
export function DueRounds({ schedules, today, drafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  if (schedules.length === 0) {
    return null;
  }
  const { ownSchedules, teamSchedules } = groupOpenRounds(schedules, userId);
  const pausedCount = schedules.filter(({ state }) => state === 'paused').length;

  return (
    <>
      <RoundSection
        titleKey="schedules.ownRounds"
        schedules={ownSchedules}
        drafts={drafts}
        today={today}
      />
      <RoundSection
        titleKey="schedules.teamRounds"
        schedules={teamSchedules}
        drafts={drafts}
        today={today}
      />
      {!schedules.some(isRoundOpen) && (
        <IconLabel icon="checkmark-circle-outline" label={t('schedules.nothingDue')} />
      )}
      {pausedCount > 0 && (
        <IconLabel
          icon="pause"
          tone="warning"
          label={t('schedules.pausedCount', { count: pausedCount })}
        />
      )}
      <Button
        variant="text"
        label={t('schedules.all')}
        onPress={() => navigation.navigate('Schedules')}
      />
    </>
  );
}
