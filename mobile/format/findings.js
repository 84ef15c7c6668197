import { NOT_CLOSED } from '@rondalog/domain/findings.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { getItemNumber } from '@rondalog/domain/templates.js';
import { normalizeLine } from '@rondalog/domain/text.js';
import { countDaysBetween, getLocalDate } from '@rondalog/domain/time.js';

import { joinParts } from './text.js';

const MISSING_FIELD_BLOCKERS = [
  'closureNotesMissing',
  'rootCauseMissing',
  'correctiveActionMissing',
  'dueDateMissing',
  'dueDatePast',
];

/** `status` is a finding's status or NOT_CLOSED. */
export function formatStatusFilter(t, status) {
  return status === NOT_CLOSED ? t('findings.notClosed') : t(`terms.findingStatus.${status}`);
}

/** Returns "7 findings · 2 overdue · 1 needs a plan", without the parts that are 0. */
export function formatTrackerSummary(t, { findingCount, overdueCount, unplannedCount }, filter) {
  return joinParts(
    t(filter.isMine ? 'findings.mineCount' : 'findings.count', { count: findingCount }),
    overdueCount > 0 && t('findings.overdueCount', { count: overdueCount }),
    unplannedCount > 0 && t('findings.unplannedCount', { count: unplannedCount }),
  );
}

/** Tells a PDF's reader which findings `user` chose with `filter`. `site` is null for all sites. */
export function formatFilterScope(t, { user, filter, site }) {
  const { status, severity, isOverdue, isMine } = filter;
  const name = user.displayName;
  const searchQuery = normalizeLine(filter.searchQuery);
  return joinParts(
    site?.name ?? t('inspections.allSites'),
    status && formatStatusFilter(t, status),
    severity && t(`terms.severity.${severity}`),
    isOverdue && t('findings.overdue'),
    isMine && t('findings.scope.responsible', { name }),
    !isMine && !isSupervisor(user) && t('findings.scope.tracked', { name }),
    searchQuery && t('findings.scope.search', { searchQuery }),
  );
}

/** Returns why a `transition` with `blockers` (see usePlanForm) is unavailable, or null if it has none. */
export function formatBlockers(t, transition, blockers) {
  if (blockers.length === 0) {
    return null;
  }
  if (!MISSING_FIELD_BLOCKERS.includes(blockers[0])) {
    return t(`plans.blocker.${blockers[0]}`);
  }
  const [first, second, third] = blockers.map((blocker) => t(`plans.missingField.${blocker}`));
  const goal = t(`plans.goal.${transition}`);
  return t(`plans.missingFields.${blockers.length}`, { goal, first, second, third });
}

/** Returns "4 · Exits are clear" for a result of getFindingItem, or null without an `item`. */
export function formatFindingItem(item) {
  return item && joinParts(item.order !== null && getItemNumber(item), item.text);
}

/** Returns "12 days old" on the date `today`. A wrong clock can put `createdAt` after it. */
export function formatFindingAge(t, { createdAt, correctedCreatedAt }, today) {
  const count = countDaysBetween(getLocalDate(correctedCreatedAt ?? createdAt), today);
  return count > 0 ? t('earlier.age', { count }) : t('earlier.ageToday');
}

/** `findingCount` omits the still-open findings that an inspection's noncompliant answers link to. */
export function formatFindingCount(t, { findingCount, noncompliantCount }) {
  return findingCount === 0 && noncompliantCount > 0
    ? t('inspections.noNewFindings')
    : t('inspections.findingCount', { count: findingCount });
}
