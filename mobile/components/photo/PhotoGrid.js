import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoUploadStates } from '../../hooks/photos.js';
import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';
import { FailedUploadsNotice } from './FailedUploadsNotice.js';
import { PhotoTile } from './PhotoTile.js';

function PhotoTiles({ photos, owner, isCompact = false, hasRetry = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statesById = usePhotoUploadStates(photos);
  const failedIds = photos.map((photo) => photo.id).filter((id) => statesById[id] === 'failed');

  return (
    <>
      <View style={[layout.wrappingRow, !isCompact && styles.twoColumns]}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            uploadState={statesById[photo.id]}
            label={t('photos.position', { number: index + 1, total: photos.length })}
            style={isCompact ? styles.thumbnail : styles.halfWidthTile}
            onPress={() =>
              navigation.navigate('PhotoViewer', { photos, owner, initialIndex: index })
            }
          />
        ))}
      </View>
      {hasRetry && failedIds.length > 0 && <FailedUploadsNotice photoIds={failedIds} />}
    </>
  );
}

/**
 * Shows `photos` in two columns, or as small thumbnails if `isCompact`. A tap opens the viewer,
 * which can remove a photo if `owner` is given. Failed uploads get Retry unless `hasRetry` is false.
 */
export function PhotoGrid(gridProps) {
  return gridProps.photos.length > 0 ? <PhotoTiles {...gridProps} /> : null;
}

const styles = StyleSheet.create({
  twoColumns: { justifyContent: 'space-between', columnGap: 0 },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail },
  halfWidthTile: { width: '48.8%', aspectRatio: 4 / 3 },
});
