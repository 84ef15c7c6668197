import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../format/dates.js';
import { IconLabel } from '../ui/IconLabel.js';

export function LastSeenOpenLabel({ lastSeenOpenAt }) {
  const { t } = useTranslation();
  const date = formatFullDate(t, getLocalDate(lastSeenOpenAt));
  return (
    <IconLabel icon="eye-outline" tone="warning" label={t('earlier.lastSeenOpen', { date })} />
  );
}
