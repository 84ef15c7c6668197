import { computeScore } from '@rondalog/domain/answers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatScore } from '../../format/scores.js';
import { AppText } from '../ui/AppText.js';
import { Chip } from '../ui/Chip.js';
import { VoidChip } from './VoidChip.js';

const MIN_SUCCESS_SCORE = 90;
const MIN_WARNING_SCORE = 70;

export function getScoreTone(score) {
  if (score === null) {
    return 'neutral';
  }
  if (score >= MIN_SUCCESS_SCORE) {
    return 'success';
  }
  return score >= MIN_WARNING_SCORE ? 'warning' : 'danger';
}

/** The score with answered/total, or a mark if it `isVoided`. `counts` is that of countAnswers. */
export function Score({ counts, isVoided }) {
  const { t } = useTranslation();
  if (isVoided) {
    return <VoidChip />;
  }
  const score = computeScore(counts);
  const { answeredCount, itemCount } = counts;
  const scoreText = formatScore(t, counts);

  return (
    <View
      accessible
      aria-label={`${scoreText}, ${t('checklist.answeredCount', { answeredCount, itemCount })}`}
      style={styles.score}
    >
      <Chip label={scoreText} tone={getScoreTone(score)} />
      <AppText variant="secondary">
        {t('common.fraction', { part: answeredCount, total: itemCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center' },
});
