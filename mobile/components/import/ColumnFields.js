import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatColumn } from '../../format/import.js';
import { Field } from '../form/Field.js';
import { PickerButton } from '../form/PickerButton.js';
import { Button } from '../ui/Button.js';

const COLUMN_ROLES = ['text', 'section', 'guidance', 'required', 'photoRequired'];

function ColumnField({ columnRole, checklist: { columns, availableColumns }, onChange }) {
  const { t } = useTranslation();
  const label = t(`import.columns.roles.${columnRole}`);
  const noColumn = { value: null, label: t('import.columns.none') };
  const options = availableColumns.map((column) => ({
    value: column.index,
    label: formatColumn(t, column),
    description: column.sample || undefined,
  }));
  return (
    <Field label={label}>
      <PickerButton
        label={label}
        placeholder={noColumn.label}
        options={columnRole === 'text' ? options : [noColumn, ...options]}
        value={columns[columnRole]}
        onChange={(columnIndex) => onChange(columnRole, columnIndex)}
      />
    </Field>
  );
}

/** A button that reveals which column of `checklist` has each role, if it has several columns. */
export function ColumnFields({ checklist, onChange }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (checklist.availableColumns.length < 2) {
    return null;
  }
  return (
    <>
      <Button
        variant="outline"
        icon={isExpanded ? 'chevron-up' : 'options-outline'}
        label={isExpanded ? t('import.columns.hide') : t('import.columns.show')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        COLUMN_ROLES.map((role) => (
          <ColumnField key={role} columnRole={role} checklist={checklist} onChange={onChange} />
        ))}
    </>
  );
}
