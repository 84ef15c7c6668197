import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/**
 * Overlays the top of every screen until it is dismissed. Its second button is Retry if it has
 * `onRetry`, or else the optional `link`: `{ label, onPress }`.
 */
export function ErrorBanner({ message, link, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const action = onRetry ? { label: t('common.retry'), onPress: onRetry } : link;

  function dismissAndRunAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Notice tone="danger" message={message}>
        <Button variant="text" tone="danger" label={t('common.dismiss')} onPress={onDismiss} />
        {action && (
          <Button variant="text" tone="danger" label={action.label} onPress={dismissAndRunAction} />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
