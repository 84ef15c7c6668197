import { AGE_BANDS } from '@rondalog/domain/dashboard/dateRanges.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatAgeBand, formatAgeBounds, formatNumber } from '../../format/dashboard.js';
import { layout } from '../../styles/layout.js';
import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  severityTones,
  sizes,
  spacing,
  tones,
} from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Touchable } from '../ui/Touchable.js';
import { ChartCard } from './ChartCard.js';

/** With large text, `header` is above the cells, because it no longer fits beside them. */
function GridRow({ header, children }) {
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > 1;
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.headerColumn}>{header}</View>
      <View style={[styles.row, !isStacked && layout.fill]}>{children}</View>
    </View>
  );
}

function CountButton({ label, findingCount, ...touchableProps }) {
  const { t } = useTranslation();
  const value = t('findings.count', { count: findingCount });
  return (
    <Touchable
      aria-label={t('common.labeledValue', { label, value })}
      disabled={findingCount === 0}
      {...touchableProps}
    />
  );
}

function AgeCell({ severity, band: { ageBand, findingCount }, onOpen }) {
  const { t } = useTranslation();
  const label = `${t(`terms.severity.${severity}`)}, ${formatAgeBand(t, ageBand)}`;
  const isEmpty = findingCount === 0;
  const tone = isEmpty ? 'neutral' : severityTones[severity];
  return (
    <CountButton
      label={label}
      findingCount={findingCount}
      onPress={() => onOpen({ listType: 'unclosed', severity, ageBand }, label)}
      style={[
        styles.cell,
        !isEmpty && { backgroundColor: tones[tone].tint, borderColor: tones[tone].border },
      ]}
    >
      <AppText
        variant={isEmpty ? 'secondary' : 'heading'}
        tone={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {isEmpty ? '–' : formatNumber(t, findingCount)}
      </AppText>
    </CountButton>
  );
}

function SeverityTotal({ row: { severity, findingCount }, onOpen }) {
  const { t } = useTranslation();
  const label = t(`terms.severity.${severity}`);
  return (
    <CountButton
      label={label}
      findingCount={findingCount}
      onPress={() => onOpen({ listType: 'unclosed', severity }, label)}
      style={styles.total}
    >
      <AppText variant="label">{label}</AppText>
      <AppText variant="secondary">{t('dashboard.unclosed.total', { findingCount })}</AppText>
    </CountButton>
  );
}

export function UnclosedFindingsCard({ dashboard: { unclosed }, onOpen }) {
  const { t } = useTranslation();
  return (
    <ChartCard
      title={t('home.openFindings')}
      description={t('dashboard.unclosed.description')}
      isEmpty={unclosed.every((row) => row.findingCount === 0)}
      emptyMessage={t('dashboard.unclosed.empty')}
    >
      <View style={styles.grid}>
        <GridRow>
          {AGE_BANDS.map((ageBand) => (
            <AppText
              key={ageBand.minDays}
              aria-hidden
              variant="secondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={[layout.fill, layout.centeredText]}
            >
              {formatAgeBounds(ageBand)}
            </AppText>
          ))}
        </GridRow>
        {unclosed.map((row) => (
          <GridRow key={row.severity} header={<SeverityTotal row={row} onOpen={onOpen} />}>
            {row.bands.map((band) => (
              <AgeCell
                key={band.ageBand.minDays}
                severity={row.severity}
                band={band}
                onOpen={onOpen}
              />
            ))}
          </GridRow>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  headerColumn: { width: '22%' },
  total: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
