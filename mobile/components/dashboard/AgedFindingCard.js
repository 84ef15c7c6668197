import { countDaysBetween } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';
import { useTranslation } from 'react-i18next';

import { useTeamTimeZone } from '../../hooks/clock.js';
import { FindingCard } from '../finding/FindingCard.js';
import { IconLabel } from '../ui/IconLabel.js';

/** A FindingCard that says how long the finding has been open, or took to close. */
export function AgedFindingCard({ finding, today }) {
  const { t } = useTranslation();
  const timeZone = useTeamTimeZone();
  const isClosed = finding.status === 'closed';
  const endDate = isClosed ? getDateInZone(finding.closedAt, timeZone) : today;
  const startDate = getDateInZone(finding.correctedCreatedAt ?? finding.createdAt, timeZone);
  const count = Math.max(0, countDaysBetween(startDate, endDate));

  return (
    <FindingCard finding={finding} today={today}>
      <IconLabel
        icon="hourglass-outline"
        label={t('common.labeledValue', {
          label: isClosed ? t('dashboard.closed.title') : t('dashboard.age.label'),
          value: t('dashboard.dayCount', { count }),
        })}
      />
    </FindingCard>
  );
}
