import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { LiveMessage } from '../ui/LiveMessage.js';

/** Puts a `label` above a control, and its `errorMessage` and `counterText` below it. */
export function Field({ label, errorMessage, counterText, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {(errorMessage || counterText) && (
        <View style={styles.messages}>
          {errorMessage && (
            <LiveMessage
              message={errorMessage}
              icon="alert-circle"
              iconSize={sizes.smallIcon}
              tone="danger"
              style={layout.fill}
            />
          )}
          {counterText && <AppText variant="secondary">{counterText}</AppText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  messages: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
