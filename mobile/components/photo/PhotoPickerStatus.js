import { MAX_PHOTOS_PER_OWNER } from '@rondalog/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { Notice } from '../ui/Notice.js';

/** Says why the buttons of `picker` (from usePhotoPicker) cannot add a photo, or added none. */
export function PhotoPickerStatus({ picker, isAtLimit }) {
  const { t } = useTranslation();
  if (picker.isSaving) {
    return (
      <View style={layout.row}>
        <ActivityIndicator color={tones.primary.solid} />
        <AppText variant="secondary">{t('photos.adding')}</AppText>
      </View>
    );
  }
  if (isAtLimit) {
    return (
      <DisabledReason reason={t('errors.owner_photo_limit', { limit: MAX_PHOTOS_PER_OWNER })} />
    );
  }
  if (picker.isCameraDenied) {
    return (
      <Notice message={t('photos.cameraDenied')}>
        <Button
          role="link"
          variant="text"
          label={t('photos.openSettings')}
          onPress={picker.openSettings}
        />
      </Notice>
    );
  }
  return picker.isCancelled ? <DisabledReason reason={t('photos.cancelled')} /> : null;
}
