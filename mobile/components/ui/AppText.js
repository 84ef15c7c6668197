import { StyleSheet, Text } from 'react-native';

import { colors, MAX_FONT_SCALE, tones, typography } from '../../styles/theme.js';

/** `variant` is a key of `typography`; `tone` is a key of `tones`. */
export function AppText({ variant = 'body', tone, isInverse = false, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        tone && { color: tones[tone].text },
        isInverse && styles.inverse,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  inverse: { color: colors.inverseText },
});
