import { useNavigation } from '@react-navigation/native';
import { isRoundOpen } from '@rondalog/domain/schedules/rounds.js';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { Button } from '../ui/Button.js';
import { IconLabel } from '../ui/IconLabel.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { ScheduleCard } from './ScheduleCard.js';

const MAX_CARDS_PER_SECTION = 3;

function RoundSection({ titleKey, schedules, today }) {
  const { t } = useTranslation();
  if (schedules.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t(titleKey, { roundCount: schedules.length })} />
      {schedules.slice(0, MAX_CARDS_PER_SECTION).map((schedule) => (
        <ScheduleCard key={schedule.id} schedule={schedule} today={today} />
      ))}
    </>
  );
}

/** Home's most urgent rounds. The props are the result of loadSchedules. */
export function DueRounds({ schedules, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  if (schedules.length === 0) {
    return null;
  }
  const openSchedules = schedules.filter(isRoundOpen);
  const pausedCount = schedules.filter(({ state }) => state === 'paused').length;

  return (
    <>
      <RoundSection
        titleKey="schedules.ownRounds"
        schedules={openSchedules.filter(({ inspectorId }) => inspectorId === userId)}
        today={today}
      />
      <RoundSection
        titleKey="schedules.teamRounds"
        schedules={openSchedules.filter(({ inspectorId }) => inspectorId !== userId)}
        today={today}
      />
      {openSchedules.length === 0 && (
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
