import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { layout } from '../../styles/layout.js';
import { colors, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

const BAR_SHAPE = { height: sizes.progressBar, rx: sizes.progressBar / 2 };

/** One bar of a chart, as a button. `fraction`, from 0 to 1, is its length; `value` is its text. */
export function BarRow({ label, detail, value, fraction, tone, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${t('common.labeledValue', { label, value })}, ${detail}`}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <View style={layout.textColumn}>
        <AppText>{label}</AppText>
        <Svg width="100%" height={sizes.progressBar}>
          <Rect {...BAR_SHAPE} width="100%" fill={tones.neutral.tint} />
          <Rect {...BAR_SHAPE} width={`${fraction * 100}%`} fill={tones[tone].solid} />
        </Svg>
        <View style={[layout.wrappingRow, layout.spaceBetween, styles.values]}>
          <AppText variant="label">{value}</AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
      </View>
      <Icon name="chevron-forward" tone="neutral" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  values: { rowGap: 0 },
});
