import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFullDate } from '../../format/dates.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { SectionHeading } from '../ui/SectionHeading.js';

const ROUND_CHIPS = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  missed: { icon: 'close-circle', tone: 'danger' },
  due: { icon: 'time-outline', tone: 'primary' },
};

/** `rounds` come from listRounds. */
export function RecentRounds({ rounds }) {
  const { t } = useTranslation();
  if (rounds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('schedules.recentRounds')} />
      <Card style={layout.column}>
        {rounds.map(({ dueDate, state, completionDate }) => (
          <View key={dueDate} accessible style={[layout.wrappingRow, layout.spaceBetween]}>
            <AppText>{formatFullDate(t, dueDate)}</AppText>
            <Chip
              label={t(`schedules.roundState.${completionDate > dueDate ? 'late' : state}`)}
              {...ROUND_CHIPS[state]}
            />
          </View>
        ))}
      </Card>
    </>
  );
}
