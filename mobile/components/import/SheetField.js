import { useTranslation } from 'react-i18next';

import { Field } from '../form/Field.js';
import { PickerButton } from '../form/PickerButton.js';

/** `sheets` is the result of useImportSheets. Renders nothing unless there are several. */
export function SheetField({ sheets: { sheetName, sheetNames, selectSheet } }) {
  const { t } = useTranslation();
  if (sheetNames.length < 2) {
    return null;
  }
  const label = t('import.preview.sheet', {
    number: sheetNames.indexOf(sheetName) + 1,
    total: sheetNames.length,
  });
  return (
    <Field label={label}>
      <PickerButton
        label={label}
        options={sheetNames.map((name) => ({ value: name, label: name }))}
        value={sheetName}
        onChange={selectSheet}
      />
    </Field>
  );
}
