import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, tones } from '../../styles/theme.js';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={tones.primary.solid}
      aria-label={t('common.loading')}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
