import { LANGUAGES } from '@rondalog/domain/i18n.js';
import { useTranslation } from 'react-i18next';

import { SYSTEM_LANGUAGE, useLanguageSetting } from '../../context/LanguageContext.js';
import { useOperation } from '../../hooks/mutations.js';
import { PickerButton } from '../form/PickerButton.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { SectionHeading } from '../ui/SectionHeading.js';

export function LanguageSection() {
  const { t } = useTranslation();
  const { setting, saveSetting } = useLanguageSetting();
  const saveMutation = useOperation((_session, newSetting) => saveSetting(newSetting));
  const options = [
    { value: SYSTEM_LANGUAGE, label: t('language.system') },
    // Each name is in its own language, for a user who cannot read the current one.
    ...LANGUAGES.map((language) => ({
      value: language,
      label: t('language.name', { lng: language }),
    })),
  ];

  return (
    <>
      <SectionHeading title={t('language.title')} />
      <Card>
        <PickerButton
          label={t('language.title')}
          options={options}
          value={setting}
          onChange={saveMutation.mutate}
        />
        <AppText variant="secondary">{t('language.effect')}</AppText>
      </Card>
    </>
  );
}
