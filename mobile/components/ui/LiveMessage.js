import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/announcements.js';
import { layout } from '../../styles/layout.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** An icon and a `message` that screen readers speak when it appears or changes. */
export function LiveMessage({ message, icon, iconSize, tone, style }) {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={[layout.row, style]}>
      <Icon name={icon} size={iconSize} tone={tone} />
      <AppText variant="secondary" tone={tone}>
        {message}
      </AppText>
    </View>
  );
}
