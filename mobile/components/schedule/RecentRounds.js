import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFullDate } from '../../format/dates.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { RoundChip } from './RoundChip.js';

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
        {rounds.map((round) => (
          <View key={round.dueDate} accessible style={[layout.wrappingRow, layout.spaceBetween]}>
            <AppText>{formatFullDate(t, round.dueDate)}</AppText>
            <RoundChip round={round} />
          </View>
        ))}
      </Card>
    </>
  );
}
