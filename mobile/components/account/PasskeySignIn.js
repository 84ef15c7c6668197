import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext.js';
import { usePasskeySignIn } from '../../hooks/passkeys.js';
import { colors, spacing } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';

/** Renders nothing where the phone or the build has no passkey support. */
export function PasskeySignIn() {
  const { t } = useTranslation();
  const { isSupported } = useServices().passkeys;
  const signIn = usePasskeySignIn();
  if (!isSupported) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Button
        variant="outline"
        icon="key-outline"
        label={t('passkeys.signIn')}
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
});
