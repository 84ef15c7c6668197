import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext.js';
import { formatDate } from '../../format/dates.js';
import { useToday } from '../../hooks/clock.js';
import { useRemovePasskey } from '../../hooks/passkeys.js';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';

export function PasskeyRow({ passkey, disabled }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const removePasskey = useRemovePasskey();
  const { name, createdAt, lastUsedAt } = passkey;

  function formatDay(utcTimestamp) {
    return formatDate(t, getLocalDate(clock.toLocalTimestamp(Date.parse(utcTimestamp))), today);
  }

  return (
    <View style={[layout.row, styles.row]}>
      <Icon name="key" tone="primary" />
      <View accessible style={layout.textColumn}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="secondary">{t('passkeys.added', { date: formatDay(createdAt) })}</AppText>
        <AppText variant="secondary">
          {lastUsedAt ? t('passkeys.used', { date: formatDay(lastUsedAt) }) : t('passkeys.unused')}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('passkeys.removeNamed', { name })}
        disabled={disabled || removePasskey.isPending}
        onPress={() => removePasskey.mutate(passkey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
