import { FlatList } from 'react-native';

import { usePullToRefresh } from '../../hooks/sync.js';
import { layout } from '../../styles/layout.js';
import { QueryState } from './QueryState.js';

/** A virtualized list of the rows of a `query` from usePagedQuery. Pulling it down syncs. */
export function PagedList({ query, emptyState, footer, ...listProps }) {
  const refreshProps = usePullToRefresh();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(row) => row.id}
      onEndReached={loadNextPage}
      ListEmptyComponent={query.isSuccess ? emptyState : null}
      ListFooterComponent={query.isSuccess ? footer : <QueryState query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.scrollContent}
      {...refreshProps}
      {...listProps}
    />
  );
}
