import { isSupervisor } from '@rondalog/domain/permissions.js';
import { matchesSearchQuery } from '@rondalog/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterToggle } from '../components/form/FilterToggle.js';
import { SearchField } from '../components/form/SearchField.js';
import { ScheduleCard } from '../components/schedule/ScheduleCard.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { useServices } from '../context/ServicesContext.js';
import { joinParts } from '../format/text.js';
import { useSchedules } from '../hooks/schedules.js';
import { layout } from '../styles/layout.js';

function matchesFilter(schedule, { inspectorId, searchQuery }) {
  const { zoneName, siteName, templateName, inspectorName } = schedule;
  return (
    (!inspectorId || schedule.inspectorId === inspectorId) &&
    (!searchQuery ||
      matchesSearchQuery(joinParts(zoneName, siteName, templateName, inspectorName), searchQuery))
  );
}

function NoSchedules({ user, hasSchedules, searchQuery }) {
  const { t } = useTranslation();
  if (hasSchedules && searchQuery) {
    return <EmptyState icon="search-outline" message={t('common.noMatches')} />;
  }
  const message = hasSchedules ? t('schedules.noneAssigned') : t(`schedules.empty.${user.role}`);
  return (
    <FirstSyncGate>
      <EmptyState icon="calendar-outline" message={message} />
    </FirstSyncGate>
  );
}

/** `query` is a loaded useSchedules. Only a supervisor's cards call `onEdit(scheduleId)`. */
function ScheduleList({ query, onEdit }) {
  const { t } = useTranslation();
  const { schedules, today, user } = query.data;
  const [searchQuery, setSearchQuery] = useState('');
  const [isMine, setIsMine] = useState(!isSupervisor(user));
  const hasSchedules = schedules.length > 0;
  const filter = { inspectorId: isMine ? user.id : null, searchQuery };

  return (
    <PagedList
      query={query}
      data={schedules.filter((schedule) => matchesFilter(schedule, filter))}
      ListHeaderComponent={
        hasSchedules && (
          <View style={layout.column}>
            <SearchField
              label={t('schedules.search')}
              value={searchQuery}
              onChangeText={setSearchQuery}
            />
            <FilterToggle label={t('schedules.mine')} value={isMine} onChange={setIsMine} />
          </View>
        )
      }
      renderItem={({ item }) => (
        <ScheduleCard
          schedule={item}
          today={today}
          onEdit={isSupervisor(user) ? () => onEdit(item.id) : null}
        />
      )}
      emptyState={<NoSchedules user={user} hasSchedules={hasSchedules} searchQuery={searchQuery} />}
    />
  );
}

export function SchedulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const schedules = useSchedules();
  if (!schedules.data) {
    return <PendingScreen title={t('schedules.title')} query={schedules} />;
  }
  const { user } = schedules.data;
  const editSchedule = (scheduleId) => navigation.navigate('ScheduleEditor', { scheduleId });
  const addSchedule = () =>
    navigation.navigate('ScheduleEditor', { scheduleId: createId(), isNew: true });

  return (
    <Screen
      title={t('schedules.title')}
      headerAccessory={<SyncChip />}
      footer={
        isSupervisor(user) && <Button icon="add" label={t('schedules.new')} onPress={addSchedule} />
      }
    >
      <ScheduleList query={schedules} onEdit={editSchedule} />
    </Screen>
  );
}
