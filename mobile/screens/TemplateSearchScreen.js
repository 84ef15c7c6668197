import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SearchField } from '../components/form/SearchField.js';
import { ItemLinkCard } from '../components/template/ItemLinkCard.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { useItemSearch } from '../hooks/templateItems.js';
import { layout } from '../styles/layout.js';
import { RENDER_WINDOW_SIZE } from '../styles/theme.js';

/** The route's params are `{ templateId }`. */
export function TemplateSearchScreen({ route }) {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const [searchQuery, setSearchQuery] = useState('');
  const { query, items } = useItemSearch(templateId, searchQuery);

  return (
    <Screen
      title={t('templates.items.find')}
      subtitle={query.data && t('templates.items.count', { count: items.length })}
    >
      <FlatList
        data={items}
        renderItem={({ item }) => <ItemLinkCard templateId={templateId} item={item} />}
        ListHeaderComponent={
          <SearchField
            label={t('templates.items.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
            autoFocus
          />
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="search-outline" message={t('common.noMatches')} />
          ) : (
            <QueryState query={query} />
          )
        }
        contentContainerStyle={layout.scrollContent}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={RENDER_WINDOW_SIZE}
        // Android takes the focus from a clipped TextInput.
        removeClippedSubviews={false}
      />
    </Screen>
  );
}
