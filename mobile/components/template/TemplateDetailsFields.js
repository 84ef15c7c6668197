import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAutosavedTemplateDetails } from '../../hooks/templateEditor.js';
import { layout } from '../../styles/layout.js';
import { FormTextField } from '../form/FormTextField.js';
import { InspectionTypeField } from '../inspection/InspectionTypeField.js';
import { Card } from '../ui/Card.js';

/** The name and type in the editor's `form`. It saves them itself, so a keystroke renders no list. */
export function TemplateDetailsFields({ templateId, form }) {
  const { t } = useTranslation();
  const { saveFields } = useAutosavedTemplateDetails(templateId);
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const saveChanges = () => saveFields(form.getValues());

  function changeType(type) {
    typeField.onChange(type);
    saveChanges();
  }

  return (
    <Card style={layout.column}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={saveChanges}
        enterKeyHint="done"
      />
      <InspectionTypeField value={typeField.value} onChange={changeType} />
    </Card>
  );
}
