import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { formatBuildCause } from '../../format/reports.js';
import { joinParts } from '../../format/text.js';
import { useIsConnected } from '../../hooks/network.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { ErrorState } from '../ui/ErrorState.js';
import { IconLabel } from '../ui/IconLabel.js';

const COUNT_KEYS = { finding: 'followUp.missingBefore', closure: 'followUp.missingAfter' };

/** `photos` are the missing photos of one finding. */
function MissingPhotosCard({ photos }) {
  const { t } = useTranslation();
  const [{ description, zoneName, siteName }] = photos;
  return (
    <Card accessible>
      <AppText numberOfLines={3}>{description}</AppText>
      <AppText variant="secondary">{joinParts(zoneName, siteName)}</AppText>
      {Array.from(groupRecordsBy(photos, 'ownerType'), ([ownerType, group]) => (
        <IconLabel
          key={ownerType}
          icon="cloud-offline-outline"
          tone="warning"
          label={t(COUNT_KEYS[ownerType], { count: group.length })}
        />
      ))}
    </Card>
  );
}

export function FollowUpFailure({ error, onRetry }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const missingPhotos = error.code === 'photos_missing' ? error.details.missingPhotos : [];
  const sentences = [
    missingPhotos.length > 0 && t('followUp.photosMissing', { count: missingPhotos.length }),
    formatBuildCause(t, error, isConnected) ?? t('followUp.findingsKept'),
  ];
  return (
    <FlatList
      data={Array.from(groupRecordsBy(missingPhotos, 'findingId').values())}
      keyExtractor={([photo]) => photo.findingId}
      renderItem={({ item: photos }) => <MissingPhotosCard photos={photos} />}
      ListHeaderComponent={
        <ErrorState
          message={t('report.failed')}
          explanation={sentences.filter(Boolean).join(' ')}
          onRetry={onRetry}
        />
      }
      contentContainerStyle={layout.scrollContent}
    />
  );
}
