import { matchesSearchQuery } from '@rondalog/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MAX_ENTRIES_WITHOUT_SEARCH, SearchField } from '../components/form/SearchField.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { BrandingLink } from '../components/team/BrandingLink.js';
import { MemberCard } from '../components/team/MemberCard.js';
import { TeamChangeButton } from '../components/team/TeamChangeButton.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { useMembers } from '../hooks/members.js';
import { usePullToRefresh } from '../hooks/sync.js';
import { useTeam } from '../hooks/team.js';
import { layout } from '../styles/layout.js';

function MemberList({ team, members }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const [searchQuery, setSearchQuery] = useState('');
  const hasSearch = members.length > MAX_ENTRIES_WITHOUT_SEARCH || searchQuery !== '';
  const matchingMembers = members.filter(({ displayName, email }) =>
    matchesSearchQuery(`${displayName} ${email}`, searchQuery),
  );

  return (
    <FlatList
      data={matchingMembers}
      keyExtractor={(member) => member.id}
      renderItem={({ item }) => <MemberCard member={item} />}
      ListHeaderComponent={
        <View style={layout.column}>
          {team && <BrandingLink team={team} />}
          {hasSearch && (
            <SearchField
              label={t('team.search')}
              value={searchQuery}
              onChangeText={setSearchQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState icon="search-outline" message={t('common.noMatches')} />}
      ListFooterComponent={
        members.length === 1 && <EmptyState icon="people-outline" message={t('team.empty')} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.scrollContent}
      {...refreshProps}
    />
  );
}

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const team = useTeam();
  const members = useMembers();
  return (
    <Screen
      title={t('team.title')}
      headerAccessory={<SyncChip />}
      footer={
        <TeamChangeButton
          icon="add"
          label={t('team.add')}
          onPress={() => navigation.navigate('NewMember')}
        />
      }
    >
      {members.isSuccess ? (
        <MemberList team={team.data} members={members.data} />
      ) : (
        <QueryState query={members} />
      )}
    </Screen>
  );
}
