import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../styles/layout.js';
import { colors, sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';

/**
 * A centered dialog, shown for as long as it is mounted. Android's Back calls `onClose`. A tap on
 * the backdrop does nothing, because the second half of a double tap would close the dialog.
 */
export function ModalCard({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Card onAccessibilityEscape={onClose} style={[layout.column, styles.card]}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {children}
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: sizes.maxPanelWidth, maxHeight: '100%', padding: spacing.lg },
  title: { flexShrink: 0 },
});
