import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLogoFile } from '../../hooks/team.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, sizes, spacing, tones } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** The `logo` on white, as on paper. It is downloaded if need be. */
export function TeamLogo({ logo }) {
  const { t } = useTranslation();
  const { data: uri, isError, refetch } = useLogoFile(logo);
  if (isError) {
    return (
      <Notice tone="neutral" icon="cloud-offline-outline" message={t('branding.notDownloaded')}>
        <Button variant="text" label={t('common.retry')} onPress={() => refetch()} />
      </Notice>
    );
  }
  return (
    <View accessible role="img" aria-label={t('branding.logo')} style={styles.frame}>
      {uri ? (
        <Image source={{ uri }} contentFit="contain" cachePolicy="memory" style={layout.fill} />
      ) : (
        <ActivityIndicator color={tones.neutral.solid} style={layout.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.logo + 2 * spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
