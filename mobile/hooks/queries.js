import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSession } from '../context/SessionContext.js';

/** The first element of the key of every query that reads SQLite. */
export const DATABASE_KEY = 'database';

/** The first element of the key of every query that may have to download its data. */
export const DOWNLOAD_KEY = 'download';

export const PAGE_SIZE = 30;

/** Reloads the queries of the focused screen. Other screens reload when they regain focus. */
export function invalidateDatabaseQueries(queryClient) {
  return queryClient.invalidateQueries({ queryKey: [DATABASE_KEY] });
}

/** Runs `loadData(database)` in one read transaction, while the screen is focused. */
export function useDatabaseQuery(key, loadData, options) {
  const { database } = useSession();
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => database.transact(loadData),
    enabled: useIsFocused(),
    ...options,
  });
}

function flattenPages(data) {
  return data.pages.flat();
}

/** Like useDatabaseQuery for `loadPage(database, { limit, offset })`. `data` is all loaded rows. */
export function usePagedQuery(key, loadPage) {
  const { database } = useSession();
  return useInfiniteQuery({
    queryKey: [DATABASE_KEY, ...key],
    // `signal` aborts when the key changes, as with each keystroke of a search, or a reload starts.
    queryFn: ({ pageParam: offset, signal }) =>
      database.transact((transaction) =>
        signal.aborted ? [] : loadPage(transaction, { limit: PAGE_SIZE, offset }),
      ),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

/**
 * Returns a function that requests the page after the loaded rows of a usePagedQuery. Fetching a
 * page and reloading cancel each other, so the request stays pending until the row count changes.
 */
export function useRequestNextPage({ data, hasNextPage, isFetching, isError, fetchNextPage }) {
  const rowCount = data?.length ?? 0;
  const [requestedOffset, setRequestedOffset] = useState(null);
  if (requestedOffset !== null && requestedOffset !== rowCount) {
    setRequestedOffset(null);
  }
  const shouldFetch = requestedOffset === rowCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetch, fetchNextPage]);

  return () => setRequestedOffset(rowCount);
}
