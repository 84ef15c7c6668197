import { getLocalTime } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, sizes } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * Shows the answer's time above "Clear". Its space is reserved while `answeredAt` is null, so that
 * the answer buttons do not move between the two halves of a double tap.
 */
export function ClearAnswerButton({ answeredAt, onPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const size = sizes.touchTarget * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const sizeStyle = { minWidth: size, minHeight: size };

  if (answeredAt === null) {
    return <View style={sizeStyle} />;
  }
  const time = getLocalTime(answeredAt);
  return (
    <Touchable
      aria-label={t('checklist.clearAnswer', { time })}
      onPress={onPress}
      style={[styles.button, sizeStyle]}
    >
      <AppText variant="secondary">{time}</AppText>
      <AppText variant="label" tone="primary">
        {t('common.clear')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});
