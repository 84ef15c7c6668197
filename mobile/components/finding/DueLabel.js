import { isFindingOverdue } from '@rondalog/domain/findings.js';
import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../format/dates.js';
import { AppText } from '../ui/AppText.js';
import { Chip } from '../ui/Chip.js';
import { OverdueChip } from '../ui/OverdueChip.js';

function formatProgress(t, { status, dueDate, closedAt }, today) {
  if (status === 'done') {
    return t('findings.readyToClose');
  }
  if (status === 'closed') {
    // A pull can deliver a closed finding before its plan.
    return (
      closedAt && t('findings.closedOn', { date: formatDate(t, getLocalDate(closedAt), today) })
    );
  }
  return t('findings.dueOn', { date: formatDate(t, dueDate, today) });
}

/** Says what a `finding` of listTrackedFindings is waiting for, or when it was closed. */
export function DueLabel({ finding, today }) {
  const { t } = useTranslation();
  const isOverdue = isFindingOverdue(finding, today);
  if (!isOverdue && !finding.needsPlan) {
    return <AppText variant="secondary">{formatProgress(t, finding, today)}</AppText>;
  }
  return (
    <>
      {isOverdue && <OverdueChip dueDate={finding.dueDate} today={today} />}
      {finding.needsPlan && <Chip label={t('findings.needsPlan')} tone="warning" />}
    </>
  );
}
