import { getOriginalPhotoId } from '@rondalog/domain/markedPhotos.js';
import { formatPhotoOrigin } from '@rondalog/domain/photos.js';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MarkupActions } from '../components/markup/MarkupActions.js';
import { FullScreenPhoto } from '../components/photo/FullScreenPhoto.js';
import { AppText } from '../components/ui/AppText.js';
import { IconButton } from '../components/ui/IconButton.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { useRemovePhoto } from '../hooks/photos.js';
import { layout } from '../styles/layout.js';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../styles/theme.js';

function RemovePhotoButton({ owner, photoId, onRemoved }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const removePhoto = useRemovePhoto();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('photos.removeTitle'),
      message: t(`photos.removeMessage.${owner.ownerType}`),
      confirmLabel: t('photos.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removePhoto.mutate({ owner, photoId }, { onSuccess: onRemoved });
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('photos.remove')}
      onPress={confirmRemoval}
      isInverse
    />
  );
}

/** The route's params are `photos`, `initialIndex`, and `owner` if photos may be changed. */
export function PhotoViewerScreen({ navigation, route }) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [index, setIndex] = useState(initialIndex);
  // The id of the marked copy whose original is shown, so that any other photo starts with its marks.
  const [toggledCopyId, setToggledCopyId] = useState(null);
  const photo = photos[index];
  const owner = photo.isSigned ? null : route.params.owner;
  const isOriginalShown = toggledCopyId === photo.id;
  // Signed content has no size for an original, which has that of its copy.
  const shownPhoto = isOriginalShown
    ? { width: photo.width, height: photo.height, ...photo.original }
    : photo;
  const title = t('photos.position', { number: index + 1, total: photos.length });

  function replacePhoto(nextPhoto) {
    navigation.setParams({ photos: photos.map((entry) => (entry === photo ? nextPhoto : entry)) });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={[layout.row, styles.toolbar]}>
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} isInverse />
        <AppText role="heading" variant="heading" style={layout.fill} isInverse>
          {title}
        </AppText>
        {owner && (
          <RemovePhotoButton
            owner={owner}
            photoId={getOriginalPhotoId(photo)}
            onRemoved={closeScreen}
          />
        )}
      </View>
      <FullScreenPhoto key={shownPhoto.id} photo={shownPhoto} label={title} />
      <MarkupActions
        owner={owner}
        photo={photo}
        isOriginalShown={isOriginalShown}
        onToggleOriginal={() => setToggledCopyId(isOriginalShown ? null : photo.id)}
        onMarksRemoved={replacePhoto}
      />
      <View style={[layout.row, styles.toolbar]}>
        <IconButton
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
          isRepeatable
          isInverse
        />
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[layout.fill, layout.centeredText]}
          isInverse
        >
          {formatPhotoOrigin(t, photo)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
          isRepeatable
          isInverse
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  toolbar: { padding: spacing.sm },
});
