import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoFile } from '../../hooks/downloads.js';
import { useRemoveMarkup } from '../../hooks/markup.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { ToolButton } from './ToolButton.js';

/**
 * The viewer's buttons for the marks of `photo`, which can be changed if `owner` is given.
 * `onMarksRemoved` receives the original.
 */
export function MarkupActions({ owner, photo, isOriginalShown, onToggleOriginal, onMarksRemoved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: uri } = usePhotoFile(photo);
  const removeMarkup = useRemoveMarkup({ onRemoved: onMarksRemoved });

  return (
    <View style={[layout.row, styles.actions]}>
      {owner && (
        <ToolButton
          icon="brush"
          label={t('markup.title')}
          disabled={!uri}
          onPress={() => navigation.navigate('PhotoMarkup', { owner, photo, uri })}
        />
      )}
      {photo.original && (
        <ToolButton
          role="switch"
          icon={isOriginalShown ? 'eye' : 'eye-outline'}
          label={t('markup.original')}
          isSelected={isOriginalShown}
          onPress={onToggleOriginal}
        />
      )}
      {owner && photo.original && (
        <ToolButton
          icon="backspace-outline"
          label={t('markup.removeMarks')}
          onPress={() => removeMarkup.mutate({ owner, photo })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
});
