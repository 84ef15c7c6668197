import { MAX_ITEM_TEXT_LENGTH, MAX_LONG_TEXT_LENGTH } from '@rondalog/domain/limits.js';
import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout.js';
import { FormCheckbox } from '../form/FormCheckbox.js';
import { FormTextField } from '../form/FormTextField.js';
import { Card } from '../ui/Card.js';

/**
 * The fields of itemFieldsSchema on a react-hook-form `control`. Each edit calls `onChange`.
 * `textInputProps` go to the field of the item's text.
 */
export function ItemFields({ control, onChange, ...textInputProps }) {
  const { t } = useTranslation();
  return (
    <Card style={layout.column}>
      <FormTextField
        control={control}
        name="text"
        label={t('templates.items.text')}
        placeholder={t('templates.items.textPlaceholder')}
        maxLength={MAX_ITEM_TEXT_LENGTH}
        onChangeText={onChange}
        multiline
        {...textInputProps}
      />
      <FormCheckbox
        control={control}
        name="required"
        label={t('checklist.required')}
        hint={t('templates.items.requiredHint')}
        onChange={onChange}
      />
      <FormCheckbox
        control={control}
        name="photoRequired"
        label={t('templates.items.photoRequired')}
        hint={t('templates.items.photoRequiredHint')}
        onChange={onChange}
      />
      <FormTextField
        control={control}
        name="guidance"
        label={t('templates.items.guidance')}
        placeholder={t('templates.items.guidancePlaceholder')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        onChangeText={onChange}
        multiline
      />
    </Card>
  );
}
