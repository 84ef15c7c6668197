import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

function ItemAction({ icon, label, tone = 'primary', disabled = false, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, disabled && layout.disabled]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="secondary">{label}</AppText>
    </Touchable>
  );
}

export function ItemActions({ picker, isAtPhotoLimit, onComment, onFinding }) {
  const { t } = useTranslation();
  const isPhotoDisabled = isAtPhotoLimit || picker.isSaving;
  return (
    <View style={styles.actions}>
      <ItemAction icon="chatbox-outline" label={t('checklist.comment')} onPress={onComment} />
      <ItemAction
        icon="camera"
        label={t('photos.camera')}
        disabled={isPhotoDisabled}
        onPress={picker.openCamera}
      />
      {picker.isGalleryAvailable && (
        <ItemAction
          icon="images"
          label={t('photos.gallery')}
          disabled={isPhotoDisabled}
          onPress={picker.openGallery}
        />
      )}
      <ItemAction icon="warning" tone="severe" label={t('checklist.finding')} onPress={onFinding} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.inputBorder,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
});
