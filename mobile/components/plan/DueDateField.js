import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/clock.js';
import { DateField } from '../form/DateField.js';

/** Takes a date of today or later, in every status. `form` comes from usePlanForm. */
export function DueDateField({ form, dueDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isRejected, setIsRejected] = useState(false);
  const isBlockingStart = form.listBlockers('start').includes('dueDatePast');

  // `minimumDate` only limits what the picker offers; its result is not guaranteed to respect it.
  function selectDate(date) {
    const isPast = date < today;
    setIsRejected(isPast);
    if (!isPast) {
      form.setDueDate(date);
    }
  }

  return (
    <DateField
      label={t('terms.dueDate')}
      placeholder={t('plans.chooseDate')}
      value={dueDate}
      minimumDate={today}
      errorMessage={isRejected ? t('plans.dateRejected') : isBlockingStart && t('plans.datePast')}
      onChange={selectDate}
    />
  );
}
