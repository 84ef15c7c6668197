import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSyncStatus } from '../../hooks/sync.js';
import { sizes, syncStatuses } from '../../styles/theme.js';
import { Chip } from '../ui/Chip.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * The header's sync status, which opens Sync. It shrinks to its icon where the label would leave no
 * room for the title. Every status takes the same width, so the title never wraps anew under a tap.
 */
export function SyncChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const status = useSyncStatus();
  if (!status) {
    return null;
  }
  const { icon, tone } = syncStatuses[status];
  const label = t(`sync.status.${status}`);
  const hasRoomForLabel = width / fontScale >= sizes.narrowScreenWidth;
  const minWidth = hasRoomForLabel ? sizes.statusChipWidth * fontScale : sizes.touchTarget;

  return (
    <Touchable
      aria-label={t('sync.statusLabel', { status: label })}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.button, { minWidth }]}
    >
      {hasRoomForLabel ? (
        <Chip label={label} icon={icon} tone={tone} />
      ) : (
        <Icon name={icon} size={sizes.largeIcon} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
});
