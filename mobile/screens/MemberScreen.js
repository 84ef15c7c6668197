import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MemberAccessButton } from '../components/team/MemberAccessButton.js';
import { MemberProfileCard } from '../components/team/MemberProfileCard.js';
import { MemberRoleCard } from '../components/team/MemberRoleCard.js';
import { RenameMemberModal } from '../components/team/RenameMemberModal.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Notice } from '../components/ui/Notice.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { useMember } from '../hooks/members.js';
import { layout } from '../styles/layout.js';

export function MemberScreen({ navigation, route }) {
  const { userId, isNew = false } = route.params;
  const { t } = useTranslation();
  const query = useMember(userId);
  const [isRenaming, setIsRenaming] = useState(false);

  if (!query.isSuccess) {
    return <PendingScreen title={t('team.member')} query={query} />;
  }
  // The phone drops its users when the server is restored from a backup.
  if (!query.data) {
    return (
      <Screen title={t('team.member')}>
        <EmptyState icon="person-outline" message={t('team.memberMissing')} />
      </Screen>
    );
  }
  const { member, isLastSupervisor } = query.data;
  const hideAddedNotice = () => navigation.setParams({ isNew: false });
  return (
    <Screen
      title={t('team.member')}
      footer={<MemberAccessButton member={member} onReactivated={hideAddedNotice} />}
    >
      <ScrollView contentContainerStyle={layout.scrollContent}>
        {isNew && member.active && (
          <Notice tone="success" icon="mail-outline" message={t('team.added')} />
        )}
        {!member.active && (
          <Notice tone="danger" icon="ban" message={t('team.deactivatedNotice')} />
        )}
        <MemberProfileCard member={member} onRename={() => setIsRenaming(true)} />
        <SectionHeading title={t('team.role')} />
        <MemberRoleCard member={member} isLastSupervisor={isLastSupervisor} />
      </ScrollView>
      {isRenaming && <RenameMemberModal member={member} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
