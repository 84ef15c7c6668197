import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { SectionHeading } from '../ui/SectionHeading.js';

// By entity type or upload type, in the order shown.
const QUEUE_ICONS = {
  inspections: 'clipboard-outline',
  voids: 'ban-outline',
  answers: 'checkmark-circle-outline',
  findings: 'warning-outline',
  actionPlans: 'construct-outline',
  photo: 'image-outline',
  photos: 'trash-outline',
  signature: 'create-outline',
  report: 'document-text-outline',
  sites: 'business-outline',
  zones: 'location-outline',
  templates: 'list-outline',
  schedules: 'calendar-outline',
};

function QueueRow({ icon, label }) {
  return (
    <View style={layout.row}>
      <Icon name={icon} tone="neutral" />
      <AppText>{label}</AppText>
    </View>
  );
}

/** What the next sync will send. `overview` comes from useSyncOverview. */
export function QueuedWork({ overview }) {
  const { t } = useTranslation();
  const { hasQueuedWork, recordCounts, uploadCounts, delayedUploadCount } = overview;
  if (!hasQueuedWork) {
    return null;
  }
  const counts = { ...recordCounts, ...uploadCounts };
  const queuedTypes = Object.keys(QUEUE_ICONS).filter((type) => counts[type] > 0);

  return (
    <View style={layout.column}>
      <SectionHeading title={t('sync.waiting')} />
      <Card style={layout.column}>
        {queuedTypes.map((type) => (
          <QueueRow
            key={type}
            icon={QUEUE_ICONS[type]}
            label={t(`sync.queued.${type}`, { count: counts[type] })}
          />
        ))}
        {queuedTypes.length === 0 && (
          <QueueRow icon="time-outline" label={t('sync.queued.history')} />
        )}
        {delayedUploadCount > 0 && (
          <AppText variant="secondary">
            {t('sync.delayedUploads', { count: delayedUploadCount })}
          </AppText>
        )}
      </Card>
    </View>
  );
}
