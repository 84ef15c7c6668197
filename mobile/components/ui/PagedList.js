import { FlatList } from 'react-native';

import { useRequestNextPage } from '../../hooks/queries.js';
import { usePullToRefresh } from '../../hooks/sync.js';
import { layout } from '../../styles/layout.js';
import { QueryState } from './QueryState.js';

/** A virtualized list of the rows of a `query` from usePagedQuery. Pulling it down syncs. */
export function PagedList({ query, emptyState, footer, ...listProps }) {
  const refreshProps = usePullToRefresh();
  const requestNextPage = useRequestNextPage(query);

  return (
    <FlatList
      data={query.data}
      keyExtractor={(row) => row.id}
      onEndReached={requestNextPage}
      ListEmptyComponent={query.isSuccess && !query.isPlaceholderData ? emptyState : null}
      ListFooterComponent={query.isSuccess ? footer : <QueryState query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.scrollContent}
      {...refreshProps}
      {...listProps}
    />
  );
}
