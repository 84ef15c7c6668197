import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';

import { charts, colors, MAX_BAR_FONT_SCALE, spacing, tones } from '../../styles/theme.js';
import { layOutTrend } from './trendLayout.js';

function TrendDrawing({ scores, tickLabels, width }) {
  const { t } = useTranslation();
  const fontSize = charts.fontSize * Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const height = charts.trendHeight;
  const { left, gridLines, points } = layOutTrend(scores, { width, height, fontSize });
  const scoredPoints = points.filter((point) => point.score !== null);
  const line = scoredPoints.map(({ x, y }) => `${x},${y}`).join(' ');
  const bottom = gridLines[0].y;
  const area = `${scoredPoints[0].x},${bottom} ${line} ${scoredPoints.at(-1).x},${bottom}`;
  const axisFont = { fontSize, fontFamily: charts.fontFamily, fill: colors.secondaryText };
  const scoreFont = { ...axisFont, fontWeight: '700', fill: colors.text };

  return (
    <Svg width={width} height={height}>
      <Polygon points={area} fill={tones.primary.tint} />
      {gridLines.map(({ score, y }) => (
        <G key={score}>
          <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
          <Text {...axisFont} x={left - spacing.xs} y={y + fontSize / 3} textAnchor="end">
            {t('inspections.score', { score })}
          </Text>
        </G>
      ))}
      <Polyline
        points={line}
        fill="none"
        stroke={tones.primary.solid}
        strokeWidth={charts.lineWidth}
        strokeLinejoin="round"
      />
      {points.map(({ x, y, score, hasScoreLabel, hasTickLabel }, index) => (
        <G key={index}>
          {score !== null && (
            <Circle cx={x} cy={y} r={charts.pointRadius} fill={tones.primary.solid} />
          )}
          {hasScoreLabel && (
            <Text {...scoreFont} x={x} y={y - spacing.sm} textAnchor="middle">
              {t('inspections.score', { score })}
            </Text>
          )}
          {hasTickLabel && (
            <Text {...axisFont} x={x} y={height - spacing.xs} textAnchor="middle">
              {tickLabels[index]}
            </Text>
          )}
        </G>
      ))}
    </Svg>
  );
}

/** A line chart of `scores`, of which at least one is not null. `label` is its text alternative. */
export function TrendChart({ label, scores, tickLabels }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <TrendDrawing scores={scores} tickLabels={tickLabels} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: charts.trendHeight },
});
