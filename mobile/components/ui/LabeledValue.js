import { View } from 'react-native';

import { AppText } from './AppText.js';

/** Renders nothing if `value` is empty. */
export function LabeledValue({ label, value, style }) {
  if (!value) {
    return null;
  }
  return (
    <View accessible style={style}>
      <AppText variant="secondary">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}
