import { useWindowDimensions, View } from 'react-native';

import { sizes } from '../../styles/theme.js';
import { Chip } from './Chip.js';
import { Icon } from './Icon.js';

/** A header chip. It shrinks to its icon where the label would leave no room for the title. */
export function StatusChip({ label, icon, tone }) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabel = width / fontScale >= sizes.narrowScreenWidth;
  return (
    <View accessible role="status" aria-label={label}>
      {hasRoomForLabel ? (
        <Chip label={label} icon={icon} tone={tone} />
      ) : (
        <Icon name={icon} size={sizes.largeIcon} tone={tone} />
      )}
    </View>
  );
}
