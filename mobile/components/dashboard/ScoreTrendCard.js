import { computeScore } from '@rondalog/domain/answers.js';
import { countRangeDays } from '@rondalog/domain/dashboard/dateRanges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTrendRange, formatTrendTick } from '../../format/dashboard.js';
import { formatScore } from '../../format/scores.js';
import { joinParts } from '../../format/text.js';
import { getScoreTone } from '../inspection/Score.js';
import { Button } from '../ui/Button.js';
import { BarRow } from './BarRow.js';
import { ChartCard } from './ChartCard.js';
import { ReferenceLegend, TrendChart } from './TrendChart.js';

function PointRow({ label, point, onOpen }) {
  const { t } = useTranslation();
  const { range, inspectionCount, answeredCount, itemCount } = point;
  const score = computeScore(point);
  return (
    <BarRow
      label={label}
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
  const { unit, points, previous } = scores;
  const previousScore = computeScore(previous);
  const previousLabel = t('dashboard.score.previous', { count: countRangeDays(previous.range) });
  const inspectedPoints = points.filter((point) => point.inspectionCount > 0);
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
        t('dashboard.inspectionCount', { count: scores.current.inspectionCount }),
        t(`dashboard.score.unit.${unit}`),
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
        previousScore={previousScore}
        onPressPoint={(index) => onOpen({ listType: 'inspections', range: points[index].range })}
      />
      {previousScore !== null && (
        <ReferenceLegend
          label={t('common.labeledValue', {
            label: previousLabel,
            value: formatScore(t, previous),
          })}
        />
      )}
      <Button
        variant="text"
        label={isExpanded ? t('dashboard.score.hideDetails') : t('dashboard.score.showDetails')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && previousScore !== null && (
        <PointRow label={previousLabel} point={previous} onOpen={onOpen} />
      )}
      {isExpanded &&
        inspectedPoints.map((point) => (
          <PointRow
            key={point.range.toDate}
            label={formatTrendRange(t, unit, point.range)}
            point={point}
            onOpen={onOpen}
          />
        ))}
    </ChartCard>
  );
}
