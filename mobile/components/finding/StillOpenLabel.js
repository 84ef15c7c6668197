import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../format/dates.js';
import { IconLabel } from '../ui/IconLabel.js';

export function StillOpenLabel({ finding }) {
  const { t } = useTranslation();
  const date = formatFullDate(t, getLocalDate(finding.createdAt));
  return <IconLabel icon="link" tone="danger" label={t('earlier.stillOpenSince', { date })} />;
}
