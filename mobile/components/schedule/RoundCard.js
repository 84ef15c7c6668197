import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../format/dates.js';
import { joinParts } from '../../format/text.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card, LinkCard } from '../ui/Card.js';
import { RoundChip } from './RoundChip.js';

/** `round` is a row of loadRoundPage. It opens its inspection, or else its schedule. */
export function RoundCard({ round, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schedule, inspectionId } = round;
  const { zoneName, siteName, templateName, interval, inspectorName } = schedule;
  const content = (
    <View style={layout.textColumn}>
      <AppText variant="heading">{joinParts(zoneName, siteName)}</AppText>
      <AppText variant="secondary">
        {joinParts(templateName, t(`schedules.intervals.${interval}`), inspectorName)}
      </AppText>
      <View style={layout.wrappingRow}>
        <RoundChip round={round} />
        <AppText variant="secondary">
          {t('findings.dueOn', { date: formatDate(t, round.dueDate, today) })}
        </AppText>
      </View>
    </View>
  );

  function openRound() {
    if (inspectionId) {
      navigation.navigate('CompletedInspection', { inspectionId });
    } else {
      navigation.navigate('ScheduleEditor', { scheduleId: schedule.id });
    }
  }

  if (!inspectionId && schedule.deletedAt) {
    return <Card style={layout.row}>{content}</Card>;
  }
  return <LinkCard onPress={openRound}>{content}</LinkCard>;
}
