import { v5 as createUuidV5 } from 'uuid';

import { MAX_COMMENT_LENGTH } from './limits.js';
import { createTextSchema } from './text.js';

export const ANSWER_VALUES = ['compliant', 'noncompliant', 'na'];

export const EMPTY_ANSWER = {
  value: null,
  comment: '',
  answeredAt: null,
  stillOpenFindingId: null,
};

export const commentSchema = createTextSchema({ maxLength: MAX_COMMENT_LENGTH, isMultiline: true });

/** Returns a deterministic id, so that two phones answering one item write the same record. */
export function getAnswerId(inspectionId, itemId) {
  return createUuidV5(itemId, inspectionId);
}

/**
 * Returns `answer` with `value` (one of ANSWER_VALUES, or null to clear) chosen at `timestamp`.
 * Choosing the current value again keeps `answeredAt` and `stillOpenFindingId`.
 */
export function applyAnswerValue(answer, value, timestamp) {
  if (answer.value === value) {
    return answer;
  }
  const answeredAt = value === null ? null : timestamp;
  return { ...answer, value, answeredAt, stillOpenFindingId: null };
}

/** Counts `items` by `item.answer.value`. */
export function countAnswers(items) {
  const countValue = (value) => items.filter((item) => item.answer.value === value).length;
  return {
    itemCount: items.length,
    answeredCount: items.length - countValue(null),
    compliantCount: countValue('compliant'),
    noncompliantCount: countValue('noncompliant'),
    notApplicableCount: countValue('na'),
  };
}

/**
 * Returns the compliant share as a whole percentage, or null if both counts are 0.
 * The result is 100 only if `noncompliantCount` is 0.
 */
export function computeScore({ compliantCount, noncompliantCount }) {
  const scoredCount = compliantCount + noncompliantCount;
  if (scoredCount === 0) {
    return null;
  }
  const score = Math.round((compliantCount * 100) / scoredCount);
  return noncompliantCount > 0 ? Math.min(score, 99) : score;
}

/** Returns the one of `item.earlierFindings` that the item's answer links to, or null. */
export function getStillOpenFinding({ answer, earlierFindings }) {
  return earlierFindings.find((finding) => finding.id === answer.stillOpenFindingId) ?? null;
}

/** Returns true if the answer of `item` links to a finding that is now closed, deleted or moved. */
export function hasOutdatedLink(item) {
  return item.answer.stillOpenFindingId !== null && getStillOpenFinding(item) === null;
}
