import { listReportingPeriods } from '@rondalog/domain/periods.js';
import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { listPeriodOptions } from '../../format/periods.js';
import { useTeamToday } from '../../hooks/clock.js';
import { useOldestInspectionTime } from '../../hooks/inspections.js';
import { PickerButton } from './PickerButton.js';

/** A PickerButton whose `value` is one of listReportingPeriods. */
export function PeriodPicker(pickerProps) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const oldestTime = useOldestInspectionTime().data;
  const periods = listReportingPeriods(today, oldestTime ? getLocalDate(oldestTime) : today);
  return (
    <PickerButton
      label={t('periods.label')}
      placeholder={t('periods.label')}
      options={listPeriodOptions(t, periods)}
      {...pickerProps}
    />
  );
}
