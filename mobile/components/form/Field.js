import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/textSize.js';
import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { LiveMessage } from '../ui/LiveMessage.js';

/** Puts a `label` above a control, and its `errorMessage` and `counterText` below it. */
export function Field({ label, errorMessage, counterText, children }) {
  // Beside the counter, large text would leave the error one word a line.
  const isStacked = useIsLargeText();
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {(errorMessage || counterText) && (
        <View style={!isStacked && styles.messageRow}>
          {errorMessage && (
            <LiveMessage
              message={errorMessage}
              icon="alert-circle"
              iconSize={sizes.smallIcon}
              tone="danger"
              style={!isStacked && layout.fill}
            />
          )}
          {counterText && (
            <AppText variant="secondary" style={styles.counter}>
              {counterText}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  counter: { textAlign: 'right' },
  messageRow: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
