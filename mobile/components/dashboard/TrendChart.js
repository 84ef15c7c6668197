import { layOutTrend } from '@rondalog/domain/dashboard/trendLayout.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';

import { layout } from '../../styles/layout.js';
import { charts, colors, MAX_BAR_FONT_SCALE, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Touchable } from '../ui/Touchable.js';

const REFERENCE_STROKE = {
  stroke: tones.neutral.solid,
  strokeWidth: charts.referenceLineWidth,
  strokeDasharray: [spacing.xs, spacing.xs],
};

function TrendDrawing({ trend, tickLabels, size: { width, height, fontSize } }) {
  const { t } = useTranslation();
  const { left, bottom, gridLines, previousY, points, scoreLabels, ticks } = trend;
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const axisFont = { fontSize, fontFamily: charts.fontFamily, fill: colors.secondaryText };
  const scoreFont = { ...axisFont, fontWeight: '700', fill: colors.text };

  return (
    <Svg width={width} height={height}>
      <Polygon
        points={`${points[0].x},${bottom} ${line} ${points.at(-1).x},${bottom}`}
        fill={tones.primary.tint}
      />
      {gridLines.map(({ score, y }) => (
        <G key={score}>
          <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
          <Text {...axisFont} x={left - spacing.xs} y={y + fontSize / 3} textAnchor="end">
            {t('inspections.score', { score })}
          </Text>
        </G>
      ))}
      {previousY !== null && (
        <Line {...REFERENCE_STROKE} x1={left} x2={width} y1={previousY} y2={previousY} />
      )}
      <Polyline
        points={line}
        fill="none"
        stroke={tones.primary.solid}
        strokeWidth={charts.lineWidth}
        strokeLinejoin="round"
      />
      {points.map(({ index, x, y }) => (
        <Circle key={index} cx={x} cy={y} r={charts.pointRadius} fill={tones.primary.solid} />
      ))}
      {scoreLabels.map(({ index, x, y, score }) => (
        <G key={index}>
          {/* An outline keeps the label legible where a line passes behind it. */}
          <Text
            {...scoreFont}
            x={x}
            y={y}
            textAnchor="middle"
            stroke={colors.surface}
            strokeWidth={spacing.xs}
            strokeLinejoin="round"
          >
            {t('inspections.score', { score })}
          </Text>
          <Text {...scoreFont} x={x} y={y} textAnchor="middle">
            {t('inspections.score', { score })}
          </Text>
        </G>
      ))}
      {ticks.map(({ index, x }) => (
        <Text key={index} {...axisFont} x={x} y={height - spacing.xs} textAnchor="middle">
          {tickLabels[index]}
        </Text>
      ))}
    </Svg>
  );
}

/**
 * A line chart of `scores` (see layOutTrend), of which at least one is not null. `label` is its text
 * alternative. A tap on a point's column calls `onPressPoint(index)`; a column can be narrow and is
 * hidden from screen readers, so the caller must offer the same through ordinary buttons.
 */
export function TrendChart({ label, scores, previousScore, tickLabels, onPressPoint }) {
  const [width, setWidth] = useState(0);
  const fontSize = charts.fontSize * Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const size = { width, height: charts.trendHeight, fontSize };
  const trend = width > 0 ? layOutTrend({ scores, previousScore }, size) : null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {trend && <TrendDrawing trend={trend} tickLabels={tickLabels} size={size} />}
      {trend?.points.map(({ index, x }) => (
        <Touchable
          key={index}
          aria-hidden
          focusable={false}
          onPress={() => onPressPoint(index)}
          style={[styles.column, { left: x - trend.step / 2, width: trend.step }]}
        />
      ))}
    </View>
  );
}

/** Explains the chart's reference line. */
export function ReferenceLegend({ label }) {
  const y = sizes.icon / 2;
  return (
    <View style={layout.row}>
      <Svg width={sizes.icon} height={sizes.icon}>
        <Line {...REFERENCE_STROKE} x1={0} x2={sizes.icon} y1={y} y2={y} />
      </Svg>
      <AppText variant="secondary" style={layout.fill}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: charts.trendHeight, overflow: 'hidden' },
  column: { position: 'absolute', top: 0, bottom: 0 },
});
