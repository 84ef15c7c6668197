import { MAX_PHOTOS_PER_OWNER } from '@rondalog/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { PhotoGrid } from './PhotoGrid.js';
import { PhotoPickerStatus } from './PhotoPickerStatus.js';

/** The `photos` of `owner`, with the buttons of its `picker` (from usePhotoPicker). */
export function PhotoFields({ title, owner, photos, picker, isCompact }) {
  const { t } = useTranslation();
  const isAtLimit = photos.length >= MAX_PHOTOS_PER_OWNER;
  const buttonProps = { variant: 'outline', disabled: isAtLimit || picker.isSaving };

  return (
    <>
      <View style={[layout.row, layout.spaceBetween]}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">
          {t('photos.usage', { photoCount: photos.length, limit: MAX_PHOTOS_PER_OWNER })}
        </AppText>
      </View>
      <PhotoGrid photos={photos} owner={owner} isCompact={isCompact} />
      <PhotoPickerStatus picker={picker} isAtLimit={isAtLimit} />
      <ButtonRow>
        <Button
          {...buttonProps}
          icon="camera"
          label={t('photos.camera')}
          onPress={picker.openCamera}
        />
        {picker.isGalleryAvailable && (
          <Button
            {...buttonProps}
            icon="images"
            label={t('photos.gallery')}
            onPress={picker.openGallery}
          />
        )}
      </ButtonRow>
    </>
  );
}
