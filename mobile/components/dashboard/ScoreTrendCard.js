import { computeScore } from '@rondalog/domain/answers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTrendRange, formatTrendTick } from '../../format/dashboard.js';
import { formatScore } from '../../format/scores.js';
import { joinParts } from '../../format/text.js';
import { getScoreTone } from '../inspection/Score.js';
import { Button } from '../ui/Button.js';
import { BarRow } from './BarRow.js';
import { ChartCard } from './ChartCard.js';
import { TrendChart } from './TrendChart.js';

function PointRow({ point, unit, onOpen }) {
  const { t } = useTranslation();
  const { range, inspectionCount, answeredCount, itemCount } = point;
  const score = computeScore(point);
  return (
    <BarRow
      label={formatTrendRange(t, unit, range)}
      value={formatScore(t, point)}
      detail={joinParts(
        t('dashboard.inspectionCount', { count: inspectionCount }),
        t('checklist.answeredCount', { answeredCount, itemCount }),
      )}
      fraction={(score ?? 0) / 100}
      tone={getScoreTone(score)}
      onPress={() => onOpen({ listType: 'inspections', range })}
    />
  );
}

export function ScoreTrendCard({ dashboard: { scope, scores }, onOpen }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { unit, points } = scores;
  const inspectedPoints = points.filter((point) => point.inspectionCount > 0);
  const description = t(`dashboard.score.description.${unit}`);
  const pointTexts = inspectedPoints.map((point) =>
    t('common.labeledValue', {
      label: formatTrendRange(t, unit, point.range),
      value: formatScore(t, point),
    }),
  );

  return (
    <ChartCard
      title={t('dashboard.score.title')}
      description={joinParts(
        description,
        t('dashboard.inspectionCount', { count: scores.current.inspectionCount }),
      )}
      period={scope.period}
      isEmpty={points.every((point) => computeScore(point) === null)}
      emptyMessage={
        inspectedPoints.length === 0 ? t('dashboard.score.empty') : t('dashboard.score.unscored')
      }
    >
      <TrendChart
        label={[t('dashboard.score.title'), ...pointTexts].join('. ')}
        scores={points.map(computeScore)}
        tickLabels={points.map((point) => formatTrendTick(t, unit, point.range))}
      />
      <Button
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={isExpanded ? t('dashboard.score.hideDetails') : t('dashboard.score.showDetails')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        inspectedPoints.map((point) => (
          <PointRow key={point.range.toDate} point={point} unit={unit} onOpen={onOpen} />
        ))}
    </ChartCard>
  );
}
