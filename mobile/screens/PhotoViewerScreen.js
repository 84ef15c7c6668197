import { formatPhotoOrigin } from '@rondalog/domain/photos.js';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FullScreenPhoto } from '../components/photo/FullScreenPhoto.js';
import { AppText } from '../components/ui/AppText.js';
import { IconButton } from '../components/ui/IconButton.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { useRemovePhoto } from '../hooks/photos.js';
import { layout } from '../styles/layout.js';
import { colors, spacing } from '../styles/theme.js';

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

/** The route's params are `photos`, `initialIndex`, and `owner` if photos may be removed. */
export function PhotoViewerScreen({ route }) {
  const { photos, initialIndex, owner } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const title = t('photos.position', { number: index + 1, total: photos.length });

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={[layout.row, styles.toolbar]}>
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} isInverse />
        <AppText role="heading" variant="heading" style={layout.fill} isInverse>
          {title}
        </AppText>
        {owner && !photo.isSigned && (
          <RemovePhotoButton owner={owner} photoId={photo.id} onRemoved={closeScreen} />
        )}
      </View>
      <FullScreenPhoto key={photo.id} photo={photo} label={title} />
      <View style={[layout.row, styles.toolbar]}>
        <IconButton
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
          isRepeatable
          isInverse
        />
        <AppText variant="secondary" style={[layout.fill, layout.centeredText]} isInverse>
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
