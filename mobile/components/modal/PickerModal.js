import { matchesSearchQuery } from '@rondalog/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, sizes, spacing, tones } from '../../styles/theme.js';
import { MAX_ENTRIES_WITHOUT_SEARCH, SearchField } from '../form/SearchField.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { ModalCard } from './ModalCard.js';

function getOptionText(option) {
  return [option.label, option.description].filter(Boolean).join(', ');
}

function PickerOption({ option, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={getOptionText(option)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.row, styles.option, isSelected && styles.selectedOption]}
    >
      <View style={layout.textColumn}>
        <AppText variant={isSelected ? 'heading' : 'body'}>{option.label}</AppText>
        {option.description && <AppText variant="secondary">{option.description}</AppText>}
        {option.footer}
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        tone={isSelected ? 'primary' : 'neutral'}
      />
    </Touchable>
  );
}

/** Each of `options` is `{ value, label, description?, footer? }`; `footer` is an element. */
export function PickerModal({ title, options, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <ModalCard title={title} onClose={onClose}>
      {options.length > MAX_ENTRIES_WITHOUT_SEARCH && (
        <SearchField label={t('common.search')} value={searchQuery} onChangeText={setSearchQuery} />
      )}
      <FlatList
        data={options.filter((option) => matchesSearchQuery(getOptionText(option), searchQuery))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item: option }) => (
          <PickerOption
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        )}
        ListEmptyComponent={<AppText variant="secondary">{t('common.noMatches')}</AppText>}
        keyboardShouldPersistTaps="handled"
        style={layout.fitContent}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { backgroundColor: tones.primary.tint },
});
