import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../components/form/SearchField.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { TemplateCard } from '../components/template/TemplateCard.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { Screen } from '../components/ui/Screen.js';
import { useCreateTemplate, useTemplates } from '../hooks/templates.js';

export function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const templates = useTemplates(searchQuery);
  const createTemplate = useCreateTemplate();

  return (
    <Screen
      title={t('templates.title')}
      headerAccessory={<SyncChip />}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="download-outline"
            label={t('import.action')}
            onPress={() => navigation.navigate('TemplateImport')}
          />
          <Button icon="add" label={t('templates.new')} onPress={() => createTemplate.mutate()} />
        </ButtonRow>
      }
    >
      <PagedList
        query={templates}
        ListHeaderComponent={
          <SearchField
            label={t('templates.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        }
        renderItem={({ item }) => <TemplateCard template={item} />}
        emptyState={
          searchQuery === '' ? (
            <FirstSyncGate>
              <EmptyState icon="list-outline" message={t('templates.empty')} />
            </FirstSyncGate>
          ) : (
            <EmptyState icon="search-outline" message={t('common.noMatches')} />
          )
        }
      />
    </Screen>
  );
}
