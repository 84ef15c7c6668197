import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoFile } from '../../hooks/downloads.js';
import { usePhotoUploadStates } from '../../hooks/photos.js';
import { spacing, uploadStates } from '../../styles/theme.js';
import { DownloadFailure } from '../syncStatus/DownloadFailure.js';
import { Card } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';
import { LoadingState } from '../ui/LoadingState.js';
import { FailedUploadsNotice } from './FailedUploadsNotice.js';
import { ZoomablePhoto } from './ZoomablePhoto.js';

function UploadStatus({ photo }) {
  const { t } = useTranslation();
  const uploadState = usePhotoUploadStates([photo])[photo.id];
  if (!uploadState) {
    return null;
  }
  return uploadState === 'failed' ? (
    <View style={styles.notice}>
      <FailedUploadsNotice photoIds={[photo.id]} />
    </View>
  ) : (
    <View style={styles.chip}>
      <Chip label={t(`photos.uploadState.${uploadState}`)} {...uploadStates[uploadState]} />
    </View>
  );
}

/** The viewer's photo with its upload state, or why the phone cannot show it. */
export function FullScreenPhoto({ photo, label }) {
  const { t } = useTranslation();
  const file = usePhotoFile(photo);
  if (file.isError) {
    return (
      <View style={styles.failure}>
        <Card style={styles.failureCard}>
          <DownloadFailure message={t('photos.notDownloaded')} query={file} />
        </Card>
      </View>
    );
  }
  if (!file.data) {
    return <LoadingState />;
  }
  return (
    <>
      <ZoomablePhoto photo={photo} uri={file.data} label={label} />
      <UploadStatus photo={photo} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  chip: { paddingTop: spacing.sm, alignItems: 'center' },
  failure: { flex: 1, justifyContent: 'center', padding: spacing.lg },
  failureCard: { maxHeight: '100%', padding: 0 },
});
