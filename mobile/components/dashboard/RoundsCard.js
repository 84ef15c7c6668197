import { sumField } from '@rondalog/domain/collections.js';
import { ROUND_STATES } from '@rondalog/domain/schedules/rounds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../format/dashboard.js';
import { layout } from '../../styles/layout.js';
import { charts, roundStates, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { ChartCard } from './ChartCard.js';
import { RingChart } from './RingChart.js';

function LegendRow({ segment: { state, count, icon, tone }, onOpen }) {
  const { t } = useTranslation();
  const label = t(`dashboard.rounds.state.${state}`);
  const value = formatNumber(t, count);
  return (
    <Touchable
      aria-label={t('common.labeledValue', { label, value })}
      onPress={() => onOpen({ listType: 'rounds', state }, label)}
      style={[layout.row, layout.touchTarget]}
    >
      <Icon name={icon} tone={tone} />
      <AppText style={layout.fill}>{label}</AppText>
      <AppText variant="heading">{value}</AppText>
      <Icon name="chevron-forward" tone="neutral" />
    </Touchable>
  );
}

export function RoundsCard({ dashboard: { scope, roundCounts }, onOpen }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const segments = ROUND_STATES.map((state) => ({
    state,
    count: roundCounts[state],
    ...roundStates[state],
  }));
  const roundCount = sumField(segments, 'count');

  return (
    <ChartCard
      title={t('dashboard.rounds.title')}
      description={t('dashboard.rounds.description')}
      period={scope.period}
      isEmpty={roundCount === 0}
      emptyMessage={t('dashboard.rounds.empty')}
    >
      <View style={[layout.wrappingRow, styles.chart]}>
        <RingChart
          segments={segments}
          text={formatNumber(t, roundCount)}
          label={t('dashboard.rounds.chart', { ...roundCounts, roundCount })}
        />
        <View style={[layout.growInRow, { flexBasis: charts.legendWidth * fontScale }]}>
          {segments.map((segment) => (
            <LegendRow key={segment.state} segment={segment} onOpen={onOpen} />
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center', columnGap: spacing.lg },
});
