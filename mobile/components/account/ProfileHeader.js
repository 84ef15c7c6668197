import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../format/text.js';
import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';

export function ProfileHeader({ user, team }) {
  const { t } = useTranslation();
  return (
    <View accessible style={layout.row}>
      <Icon name="person-circle" size={sizes.illustration} tone="primary" />
      <View style={layout.textColumn}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="secondary">{joinParts(t(`terms.role.${user.role}`), team?.name)}</AppText>
      </View>
    </View>
  );
}
