import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/photos.js';
import { layout } from '../../styles/layout.js';
import { radii, sizes, tones } from '../../styles/theme.js';
import { Touchable } from '../ui/Touchable.js';

function PhotoTile({ photoId, label, style, onPress }) {
  const uri = usePhotoUri(photoId);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, style]}>
      <Image source={{ uri }} contentFit="cover" cachePolicy="memory" style={layout.fill} />
    </Touchable>
  );
}

/**
 * Shows `photos` in two columns, or as small thumbnails if `isCompact`. A tap opens the viewer,
 * which can remove a photo if `owner` is given.
 */
export function PhotoGrid({ photos, owner, isCompact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={[layout.wrappingRow, !isCompact && styles.twoColumns]}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photoId={photo.id}
          label={t('photos.position', { number: index + 1, total: photos.length })}
          style={isCompact ? styles.thumbnail : styles.halfWidthTile}
          onPress={() => navigation.navigate('PhotoViewer', { photos, owner, initialIndex: index })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  twoColumns: { justifyContent: 'space-between', columnGap: 0 },
  tile: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: tones.neutral.border },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail },
  halfWidthTile: { width: '48.8%', aspectRatio: 4 / 3 },
});
