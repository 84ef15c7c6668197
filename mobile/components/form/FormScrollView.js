import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';

/** A ScrollView that keeps the focused field above the keyboard and the screen's footer. */
export function FormScrollView(scrollViewProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.keyboardClearance * fontScale}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.scrollContent}
      {...scrollViewProps}
    />
  );
}
