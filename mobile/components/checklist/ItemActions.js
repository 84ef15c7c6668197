import { useTranslation } from 'react-i18next';

import { CardAction, CardActions } from '../ui/CardActions.js';

export function ItemActions({ picker, isAtPhotoLimit, onComment, onFinding }) {
  const { t } = useTranslation();
  const isPhotoDisabled = isAtPhotoLimit || picker.isSaving;
  return (
    <CardActions>
      <CardAction icon="chatbox-outline" label={t('checklist.comment')} onPress={onComment} />
      <CardAction
        icon="camera"
        label={t('photos.camera')}
        disabled={isPhotoDisabled}
        onPress={picker.openCamera}
      />
      {picker.isGalleryAvailable && (
        <CardAction
          icon="images"
          label={t('photos.gallery')}
          disabled={isPhotoDisabled}
          onPress={picker.openGallery}
        />
      )}
      <CardAction icon="warning" tone="severe" label={t('checklist.finding')} onPress={onFinding} />
    </CardActions>
  );
}
