import { computeScore } from '@rondalog/domain/answers.js';

/** Returns "94%" or "No score" for the `counts` of computeScore. */
export function formatScore(t, counts) {
  const score = computeScore(counts);
  return score === null ? t('inspections.noScore') : t('inspections.score', { score });
}
