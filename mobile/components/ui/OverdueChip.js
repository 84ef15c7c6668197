import { countDaysBetween } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip.js';

export function OverdueChip({ dueDate, today }) {
  const { t } = useTranslation();
  const label = t('findings.daysOverdue', { count: countDaysBetween(dueDate, today) });
  return <Chip label={label} icon="alarm" tone="danger" isSolid />;
}
