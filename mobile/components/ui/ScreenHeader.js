import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

export function ScreenHeader({ title, subtitle, accessory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        {navigation.openDrawer ? (
          <IconButton
            icon="menu"
            label={t('common.menu')}
            onPress={() => navigation.openDrawer()}
          />
        ) : (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={closeScreen} />
        )}
        <View style={layout.fill}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle && (
            <AppText
              variant="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.headerHeight,
    padding: spacing.xs,
    paddingRight: spacing.md,
    gap: spacing.xs,
  },
});
