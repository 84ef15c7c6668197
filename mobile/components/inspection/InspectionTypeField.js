import { INSPECTION_TYPES } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../form/ChoiceGroup.js';
import { Field } from '../form/Field.js';

export function InspectionTypeField({ value, errorMessage, onChange }) {
  const { t } = useTranslation();
  const label = t('terms.type');
  const options = INSPECTION_TYPES.map((type) => ({
    value: type,
    label: t(`terms.inspectionType.${type}`),
  }));
  return (
    <Field label={label} errorMessage={errorMessage}>
      <ChoiceGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
