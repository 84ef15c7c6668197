import { useNavigation } from '@react-navigation/native';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { joinParts } from '../../format/text.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { LinkCard } from '../ui/Card.js';
import { Chip } from '../ui/Chip.js';

export const MemberCard = memo(function MemberCard({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { id, displayName, email, active } = member;
  const name = id === userId ? t('team.ownName', { name: displayName }) : displayName;
  const roleLabel = t(`terms.role.${member.role}`);

  return (
    <LinkCard
      aria-label={joinParts(name, roleLabel, !active && t('team.deactivated'), email)}
      onPress={() => navigation.navigate('Member', { userId: id })}
    >
      <View style={layout.textColumn}>
        <AppText variant="heading" tone={active ? undefined : 'neutral'}>
          {name}
        </AppText>
        <AppText variant="secondary">{email}</AppText>
        <View style={layout.wrappingRow}>
          <Chip label={roleLabel} tone={isSupervisor(member) ? 'primary' : 'neutral'} />
          {!active && <Chip icon="ban" label={t('team.deactivated')} tone="danger" />}
        </View>
      </View>
    </LinkCard>
  );
});
