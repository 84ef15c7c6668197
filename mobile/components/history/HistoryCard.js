import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatHistoryEntry } from '../../format/history.js';
import { layout } from '../../styles/layout.js';
import { radii, spacing, syncStatuses, tones } from '../../styles/theme.js';
import { InspectionButton } from '../inspection/InspectionButton.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { IconLabel } from '../ui/IconLabel.js';
import { ENTRY_APPEARANCES } from './entryAppearances.js';
import { FieldChange } from './FieldChange.js';
import { HistoryButton } from './HistoryButton.js';

function EntryHeader({ type, title, byline }) {
  const { icon, tone } = ENTRY_APPEARANCES[type];
  return (
    <View accessible aria-label={`${title}, ${byline}`} style={layout.row}>
      <View style={[styles.icon, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="secondary">{byline}</AppText>
      </View>
    </View>
  );
}

function SecondCompletionButton({ signedContent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="eye-outline"
      label={t('history.viewSecondCompletion')}
      onPress={() => navigation.navigate('SecondCompletion', { signedContent })}
    />
  );
}

/** `subjectId` is the id of the finding or inspection whose history has `entry`. */
export function HistoryCard({ entry, subjectId, utcOffset }) {
  const { t } = useTranslation();
  const { title, byline, detail, changes } = formatHistoryEntry(t, entry, utcOffset);
  const hasOwnHistory = entry.entityType === 'findings' && entry.entityId !== subjectId;
  return (
    <Card>
      <EntryHeader type={entry.type} title={title} byline={byline} />
      {detail && <AppText>{detail}</AppText>}
      {changes.map((change) => (
        <FieldChange key={change.label} {...change} />
      ))}
      <PhotoGrid photos={entry.photos} isCompact hasRetry={false} />
      {entry.isLost && (
        <IconLabel icon="swap-horizontal" tone="warning" label={t('history.lostEdit')} />
      )}
      {entry.isUnsent && <IconLabel {...syncStatuses.waiting} label={t('sync.status.waiting')} />}
      {entry.type === 'secondCompletion' && (
        <SecondCompletionButton signedContent={entry.signedContent} />
      )}
      {entry.inspection && <InspectionButton inspection={entry.inspection} />}
      {hasOwnHistory && (
        <HistoryButton
          entityType="findings"
          entityId={entry.entityId}
          label={t('history.findingHistory')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { padding: spacing.sm, borderRadius: radii.pill },
});
