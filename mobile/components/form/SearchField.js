import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useIsLargeText } from '../../hooks/textSize.js';
import { layout } from '../../styles/layout.js';
import { colors, MAX_FONT_SCALE, sizes, typography } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';

export const MAX_ENTRIES_WITHOUT_SEARCH = 8;

export function SearchField({ label, value, onChangeText, autoFocus }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[layout.control, layout.row, styles.container]}>
      <Icon name="search" tone="neutral" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        placeholderTextColor={colors.placeholderText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[typography.body, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 0, paddingRight: 0 },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
