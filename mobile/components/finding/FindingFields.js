import { SEVERITIES } from '@rondalog/domain/findings.js';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_IMMEDIATE_ACTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '@rondalog/domain/limits.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout.js';
import { severityTones } from '../../styles/theme.js';
import { ChoiceGroup } from '../form/ChoiceGroup.js';
import { Field } from '../form/Field.js';
import { FormTextField } from '../form/FormTextField.js';
import { Card } from '../ui/Card.js';

function SeverityField({ control, onChange }) {
  const { t } = useTranslation();
  // The severity decides whether the immediate action is required.
  const { field, fieldState } = useController({
    control,
    name: 'severity',
    rules: { deps: 'immediateAction' },
  });
  const options = SEVERITIES.map((severity) => ({
    value: severity,
    label: t(`terms.severity.${severity}`),
    tone: severityTones[severity],
  }));

  function changeSeverity(severity) {
    field.onChange(severity);
    onChange('severity');
  }

  return (
    <Field
      label={t('findings.severity')}
      errorMessage={fieldState.error && t(fieldState.error.message)}
    >
      <ChoiceGroup
        label={t('findings.severity')}
        options={options}
        value={field.value}
        onChange={changeSeverity}
      />
    </Field>
  );
}

/** The fields of findingFieldsSchema on a form's `control`. Each edit calls `onChange(fieldName)`. */
export function FindingFields({ control, onChange }) {
  const { t } = useTranslation();
  return (
    <Card style={layout.column}>
      <FormTextField
        control={control}
        name="description"
        label={t('findings.description')}
        placeholder={t('findings.descriptionPlaceholder')}
        minLength={MIN_DESCRIPTION_LENGTH}
        maxLength={MAX_DESCRIPTION_LENGTH}
        onChangeText={() => onChange('description')}
        multiline
      />
      <SeverityField control={control} onChange={onChange} />
      <FormTextField
        control={control}
        name="immediateAction"
        label={t('terms.immediateAction')}
        placeholder={t('findings.immediateActionPlaceholder')}
        maxLength={MAX_IMMEDIATE_ACTION_LENGTH}
        onChangeText={() => onChange('immediateAction')}
        multiline
      />
    </Card>
  );
}
