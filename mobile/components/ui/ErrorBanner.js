import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** Floats over the top of every screen until it is dismissed. `onRetry` is optional. */
export function ErrorBanner({ message, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function dismissAndRetry() {
    onDismiss();
    onRetry();
  }

  return (
    <View style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Notice tone="danger" message={message}>
        <Button variant="text" tone="danger" label={t('common.dismiss')} onPress={onDismiss} />
        {onRetry && (
          <Button
            variant="text"
            tone="danger"
            label={t('common.retry')}
            onPress={dismissAndRetry}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
