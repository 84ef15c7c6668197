import { countAnswers } from '@rondalog/domain/answers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';

function AnswerCount({ count, label, tone }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('common.labeledValue', { label, value: count })}
      style={styles.count}
    >
      <AppText variant="figure" tone={count > 0 ? tone : 'neutral'}>
        {count}
      </AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

export function AnswerSummary({ items }) {
  const { t } = useTranslation();
  const counts = countAnswers(items);
  return (
    <Card style={[layout.wrappingRow, styles.card]}>
      <AnswerCount
        count={counts.compliantCount}
        label={t('terms.answer.compliant')}
        tone="success"
      />
      <AnswerCount
        count={counts.noncompliantCount}
        label={t('terms.answer.noncompliant')}
        tone="danger"
      />
      <AnswerCount count={counts.notApplicableCount} label={t('terms.answer.na')} tone="neutral" />
      <AnswerCount
        count={counts.itemCount - counts.answeredCount}
        label={t('review.missing')}
        tone="warning"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-around' },
  count: { alignItems: 'center' },
});
