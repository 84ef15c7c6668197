import { matchesSearchQuery } from '@rondalog/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ENTRIES_WITHOUT_SEARCH, SearchField } from '../components/form/SearchField.js';
import { LocationNameModal } from '../components/site/LocationNameModal.js';
import { SiteList } from '../components/site/SiteList.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { useSites } from '../hooks/locations.js';

/** Keeps the zones that match `searchQuery`, and the sites that match or have such a zone. */
function filterSites(sites, searchQuery) {
  return sites
    .map((site) => ({
      ...site,
      zones: site.zones.filter((zone) =>
        matchesSearchQuery(`${site.name} ${zone.name}`, searchQuery),
      ),
    }))
    .filter((site) => site.zones.length > 0 || matchesSearchQuery(site.name, searchQuery));
}

function SearchableSites({ sites, onEditName }) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const entryCount = sites.length + sites.flatMap((site) => site.zones).length;
  const hasSearch = entryCount > MAX_ENTRIES_WITHOUT_SEARCH || searchQuery !== '';

  return (
    <SiteList
      sites={filterSites(sites, searchQuery)}
      onEditName={onEditName}
      ListHeaderComponent={
        hasSearch && (
          <SearchField
            label={t('locations.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        )
      }
      ListEmptyComponent={
        <FirstSyncGate>
          <EmptyState
            icon="business-outline"
            message={sites.length === 0 ? t('locations.empty') : t('common.noMatches')}
          />
        </FirstSyncGate>
      }
    />
  );
}

export function SitesScreen() {
  const { t } = useTranslation();
  const sites = useSites();
  const [nameTarget, setNameTarget] = useState(null);

  return (
    <Screen
      title={t('locations.title')}
      headerAccessory={<SyncChip />}
      footer={
        <Button
          icon="add"
          label={t('locations.sites.add')}
          onPress={() => setNameTarget({ entityType: 'sites' })}
        />
      }
    >
      {sites.isSuccess ? (
        <SearchableSites sites={sites.data} onEditName={setNameTarget} />
      ) : (
        <QueryState query={sites} />
      )}
      {nameTarget && <LocationNameModal target={nameTarget} onClose={() => setNameTarget(null)} />}
    </Screen>
  );
}
