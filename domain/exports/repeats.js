import { REPEAT_PERIOD_DAYS } from '../findings.js';
import { countDaysBetween, getLocalDate } from '../time.js';

/**
 * Returns the id of the one of `closedFindings` that `finding` repeats, or undefined. The phone has
 * this rule in SQL, and test/contract/repeatRule.test.js compares the two.
 */
export function findRepeatedId(finding, closedFindings) {
  const isRepeated = ({ id, zoneId, itemId, closedAt }) =>
    zoneId === finding.zoneId &&
    itemId === finding.itemId &&
    id !== finding.id &&
    Date.parse(closedAt) <= Date.parse(finding.createdAt) &&
    countDaysBetween(getLocalDate(closedAt), getLocalDate(finding.createdAt)) <= REPEAT_PERIOD_DAYS;
  return closedFindings
    .filter(isRepeated)
    .sort(
      (first, second) =>
        Date.parse(second.closedAt) - Date.parse(first.closedAt) ||
        first.id.localeCompare(second.id),
    )[0]?.id;
}
