import { EXPORT_TYPES } from '@rondalog/domain/exports/messages.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../format/dates.js';
import { useCurrentUser } from '../../hooks/account.js';
import { ChoiceGroup } from '../form/ChoiceGroup.js';
import { Field } from '../form/Field.js';
import { PeriodPicker } from '../form/PeriodPicker.js';
import { PickerButton } from '../form/PickerButton.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { IconLabel } from '../ui/IconLabel.js';

const EXPORT_ICONS = { workbook: 'grid-outline', auditPack: 'archive-outline' };

/** `fields` is `{ exportType, siteId, period }`, and `dates` are those of its period. */
export function ExportFields({ fields, dates, sites, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateFields = (changes) => onChange({ ...fields, ...changes });
  const typeOptions = Object.keys(EXPORT_TYPES).map((exportType) => ({
    value: exportType,
    label: t(`exports.type.${exportType}`),
    icon: EXPORT_ICONS[exportType],
  }));
  const siteOptions = [
    { value: null, label: t('inspections.allSites') },
    ...sites.map((site) => ({ value: site.id, label: site.name })),
  ];

  return (
    <>
      <Card>
        <Field label={t('exports.typeLabel')}>
          <ChoiceGroup
            label={t('exports.typeLabel')}
            options={typeOptions}
            value={fields.exportType}
            onChange={(exportType) => updateFields({ exportType })}
          />
        </Field>
        <AppText variant="secondary">{t(`exports.description.${fields.exportType}`)}</AppText>
      </Card>
      <Card>
        <Field label={t('terms.site')}>
          <PickerButton
            label={t('terms.site')}
            placeholder={t('inspections.allSites')}
            options={siteOptions}
            value={fields.siteId}
            onChange={(siteId) => updateFields({ siteId })}
          />
        </Field>
        <Field label={t('periods.label')}>
          <PeriodPicker value={fields.period} onChange={(period) => updateFields({ period })} />
        </Field>
        <AppText variant="secondary">
          {t('exports.dateRange', {
            fromDate: formatFullDate(t, dates.fromDate),
            toDate: formatFullDate(t, dates.toDate),
          })}
        </AppText>
      </Card>
      {user && !isSupervisor(user) && (
        <IconLabel icon="person-outline" label={t('exports.ownWorkOnly')} />
      )}
    </>
  );
}
