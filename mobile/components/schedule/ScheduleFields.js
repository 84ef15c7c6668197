import { getEarlyDayCount, SCHEDULE_INTERVALS } from '@rondalog/domain/schedules/calendar.js';
import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout.js';
import { DateField } from '../form/DateField.js';
import { Field } from '../form/Field.js';
import { PickerButton } from '../form/PickerButton.js';
import { LocationField } from '../site/LocationField.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';

function PickerField({ label, errorMessage, ...pickerProps }) {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <PickerButton label={label} {...pickerProps} />
    </Field>
  );
}

function WindowExplanation({ interval }) {
  const { t } = useTranslation();
  const dayCount = getEarlyDayCount(interval);
  const key = dayCount > 0 ? 'early' : interval;
  return <AppText variant="secondary">{t(`schedules.window.${key}`, { dayCount })}</AppText>;
}

/**
 * `choices` has the records to pick from, by field name. `errors` are react-hook-form's, and
 * `onChange` takes a field's name and its value. `today` is the team's date.
 */
export function ScheduleFields({ choices, values, errors, today, onChange }) {
  const { t } = useTranslation();
  const getFieldProps = (fieldName) => ({
    value: values[fieldName],
    errorMessage: errors[fieldName] && t(errors[fieldName].message),
    onChange: (value) => onChange(fieldName, value),
  });

  return (
    <Card style={layout.column}>
      <LocationField entityType="sites" locations={choices.siteId} {...getFieldProps('siteId')} />
      <LocationField
        entityType="zones"
        siteId={values.siteId}
        locations={choices.zoneId}
        {...getFieldProps('zoneId')}
      />
      <PickerField
        label={t('terms.template')}
        placeholder={t('inspections.chooseTemplate')}
        options={choices.templateId.map(({ id, name }) => ({ value: id, label: name }))}
        {...getFieldProps('templateId')}
      />
      <PickerField
        label={t('terms.inspector')}
        placeholder={t('schedules.chooseInspector')}
        options={choices.inspectorId.map(({ id, displayName, email }) => ({
          value: id,
          label: displayName,
          description: email,
        }))}
        {...getFieldProps('inspectorId')}
      />
      <PickerField
        label={t('schedules.interval')}
        placeholder={t('schedules.chooseInterval')}
        options={SCHEDULE_INTERVALS.map((value) => ({
          value,
          label: t(`schedules.intervals.${value}`),
        }))}
        {...getFieldProps('interval')}
      />
      <DateField
        label={t('schedules.firstDueDate')}
        minimumDate={today}
        {...getFieldProps('firstDueDate')}
      />
      {values.interval && <WindowExplanation interval={values.interval} />}
    </Card>
  );
}
