import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePhotoFile } from '../../hooks/downloads.js';
import { layout } from '../../styles/layout.js';
import { radii, sizes, spacing, tones, uploadStates } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

function UploadBadge({ uploadState }) {
  const { icon, tone } = uploadStates[uploadState];
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={sizes.smallIcon} tone={tone} />
    </View>
  );
}

function PhotoPlaceholder({ isMissing }) {
  return (
    <View style={styles.placeholder}>
      {isMissing ? (
        <Icon name="cloud-offline-outline" size={sizes.largeIcon} tone="neutral" />
      ) : (
        <ActivityIndicator color={tones.neutral.solid} />
      )}
    </View>
  );
}

/** A thumbnail, downloaded if need be. `uploadState` is undefined if the photo has none. */
export function PhotoTile({ photo, uploadState, label, style, onPress }) {
  const { t } = useTranslation();
  const { data: uri, isError: isMissing } = usePhotoFile(photo);
  const hasBadge = uploadState === 'failed' || Boolean(uri && uploadState);
  const missingText = isMissing ? t('photos.notDownloaded') : undefined;

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={hasBadge ? t(`photos.uploadState.${uploadState}`) : missingText}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {uri ? (
        <Image source={{ uri }} contentFit="cover" cachePolicy="memory" style={layout.fill} />
      ) : (
        <PhotoPlaceholder isMissing={isMissing} />
      )}
      {hasBadge && <UploadBadge uploadState={uploadState} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: tones.neutral.border },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
