import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { Field } from '../form/Field.js';
import { PickerButton } from '../form/PickerButton.js';
import { Button } from '../ui/Button.js';
import { LocationNameModal } from './LocationNameModal.js';

/**
 * Picks one of `locations` or adds a new one. For zones, `siteId` is their site, or null while none
 * is chosen. An archived location is offered only if it is the current `value`.
 */
export function LocationField({ entityType, siteId, locations, value, errorMessage, onChange }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const isSiteMissing = siteId === null;
  const label = t(`locations.${entityType}.label`);
  const options = locations
    .filter((location) => !location.archived || location.id === value)
    .map((location) => ({ value: location.id, label: location.name }));
  const placeholder = t(`locations.${entityType}.${options.length > 0 ? 'choose' : 'none'}`);

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View style={layout.wrappingRow}>
        <PickerButton
          label={label}
          placeholder={isSiteMissing ? t('locations.chooseSiteFirst') : placeholder}
          options={options}
          value={value}
          onChange={onChange}
          disabled={options.length === 0}
          style={styles.picker}
        />
        {!isSiteMissing && (
          <Button
            variant="outline"
            icon="add"
            label={t('common.add')}
            aria-label={t(`locations.${entityType}.add`)}
            onPress={() => setIsAdding(true)}
          />
        )}
      </View>
      {isAdding && (
        <LocationNameModal
          target={{ entityType, siteId }}
          onSaved={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
