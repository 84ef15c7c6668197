import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { createSectionSchema } from '@rondalog/domain/templateDraftProblems.js';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFormResolver } from '../../hooks/formResolver.js';
import { useAutosavedSection } from '../../hooks/templateSections.js';
import { FormTextField } from '../form/FormTextField.js';
import { Card } from '../ui/Card.js';

/** The autosaved name of the section `target`. `section` is null while it is new. */
export function SectionNameField({ target, section, otherSections }) {
  const { t } = useTranslation();
  const { saveFields } = useAutosavedSection(target);
  const resolver = useMemo(
    () => createFormResolver(createSectionSchema(otherSections)),
    [otherSections],
  );
  const { control, trigger } = useForm({
    resolver,
    defaultValues: { name: section?.name ?? '' },
    mode: 'onChange',
  });
  const isNew = section === null;

  // The stored name can be invalid.
  useEffect(() => {
    if (!isNew) {
      trigger();
    }
  }, [isNew, trigger]);

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('templates.sections.name')}
        placeholder={t('templates.sections.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(name) => saveFields({ name })}
        enterKeyHint="done"
        autoFocus={isNew}
      />
    </Card>
  );
}
