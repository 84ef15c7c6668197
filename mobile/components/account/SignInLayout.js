import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import appIcon from '../../assets/icon.png';
import { useAuthentication } from '../../context/SessionContext.js';
import { useIsConnected } from '../../hooks/network.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, sizes, spacing } from '../../styles/theme.js';
import { FormScrollView } from '../form/FormScrollView.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';

/** The frame of both sign-in steps: the app's name, any notice, and the step's form in a card. */
export function SignInLayout({ children }) {
  const { t } = useTranslation();
  const { isExpired } = useAuthentication();
  const isConnected = useIsConnected();

  return (
    <SafeAreaView style={styles.screen}>
      <FormScrollView>
        <View style={[layout.column, styles.panel]}>
          <View style={styles.brand}>
            <Image source={appIcon} style={styles.logo} />
            <AppText role="heading" variant="figure">
              {t('common.appName')}
            </AppText>
            <AppText variant="secondary" style={layout.centeredText}>
              {t('signIn.tagline')}
            </AppText>
          </View>
          {isExpired && <Notice icon="time-outline" message={t('signIn.expired')} />}
          {!isConnected && <Notice icon="cloud-offline" message={t('signIn.offline')} />}
          <Card style={[layout.column, styles.card]}>{children}</Card>
        </View>
      </FormScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxPanelWidth },
  brand: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xl, padding: spacing.xl },
  logo: { width: sizes.logo, height: sizes.logo, borderRadius: radii.logo },
  card: { padding: spacing.lg },
});
