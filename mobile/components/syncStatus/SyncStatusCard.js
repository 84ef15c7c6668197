import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateAndTime } from '../../format/dates.js';
import { formatError } from '../../format/errors.js';
import { useSyncActivity, useSyncProgress, useSyncStatus } from '../../hooks/sync.js';
import { layout } from '../../styles/layout.js';
import { radii, sizes, spacing, syncStatuses, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Notice } from '../ui/Notice.js';
import { ProgressBar } from '../ui/ProgressBar.js';

function SyncProgress({ uploadCounts }) {
  const { t } = useTranslation();
  // An upload reports no fraction once its file has ended.
  const { stage = 'start', fraction = 1 } = useSyncProgress() ?? {};
  const count = Object.values(uploadCounts).reduce((sum, uploadCount) => sum + uploadCount);
  const message = t(`sync.progress.${stage}`, { count });
  return (
    <>
      <AppText variant="secondary">{message}</AppText>
      {stage === 'upload' && (
        <ProgressBar value={Math.round(fraction * 100)} maxValue={100} label={message} />
      )}
    </>
  );
}

function SyncActivity({ uploadCounts }) {
  const { t } = useTranslation();
  const { isConnected, isSyncing, error } = useSyncActivity();
  if (!isConnected) {
    return <Notice icon="cloud-offline" tone="neutral" message={t('sync.offline')} />;
  }
  if (isSyncing) {
    return <SyncProgress uploadCounts={uploadCounts} />;
  }
  return error && <Notice icon="cloud-offline" message={formatError(t, error)} />;
}

/** `overview` comes from useSyncOverview. */
export function SyncStatusCard({ overview, today }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { icon, tone } = syncStatuses[status];
  const { lastSyncAt, uploadCounts } = overview;

  return (
    <Card style={layout.column}>
      <View accessible style={[layout.row, styles.summary]}>
        <View style={[styles.iconCircle, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={sizes.largeIcon} tone={tone} />
        </View>
        <View style={layout.textColumn}>
          <AppText variant="heading">{t(`sync.headline.${status}`)}</AppText>
          <AppText variant="secondary">
            {lastSyncAt
              ? t('sync.lastSync', { time: formatDateAndTime(t, lastSyncAt, today) })
              : t('sync.neverSynced')}
          </AppText>
        </View>
      </View>
      <SyncActivity uploadCounts={uploadCounts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  iconCircle: { padding: spacing.md, borderRadius: radii.pill },
});
