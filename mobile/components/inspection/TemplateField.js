import { useTranslation } from 'react-i18next';

import { joinParts } from '../../format/text.js';
import { useSyncActivity } from '../../hooks/sync.js';
import { Field } from '../form/Field.js';
import { PickerButton } from '../form/PickerButton.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

function MissingTemplatesNotice() {
  const { t } = useTranslation();
  const { isSyncing, startSync } = useSyncActivity();
  return (
    <Notice icon="cloud-download-outline" message={t('inspections.templatesMissing')}>
      <Button variant="text" label={t('common.retry')} isBusy={isSyncing} onPress={startSync} />
    </Notice>
  );
}

/** Picks one of the `templates` of the inspection `type`, or of any type while that is null. */
export function TemplateField({ templates, type, value, errorMessage, onChange }) {
  const { t } = useTranslation();
  const options = templates
    .filter((template) => type === null || template.type === type)
    .map((template) => ({
      value: template.id,
      label: template.name,
      description: joinParts(
        type === null && t(`terms.inspectionType.${template.type}`),
        t('inspections.itemCount', { count: template.itemCount }),
      ),
    }));
  const placeholder =
    options.length > 0 ? t('inspections.chooseTemplate') : t('inspections.noTemplatesOfType');

  return (
    <Field label={t('terms.template')} errorMessage={errorMessage}>
      {templates.length === 0 ? (
        <MissingTemplatesNotice />
      ) : (
        <PickerButton
          label={t('terms.template')}
          placeholder={placeholder}
          options={options}
          value={value}
          onChange={onChange}
          disabled={options.length === 0}
        />
      )}
    </Field>
  );
}
