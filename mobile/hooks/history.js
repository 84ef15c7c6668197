import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../context/SessionContext.js';
import { downloadHistory, loadHistory } from '../operations/history.js';
import { useDownloadQuery } from './downloads.js';
import { invalidateDatabaseQueries, useDatabaseQuery } from './queries.js';
import { useSyncOverview } from './sync.js';

/**
 * Returns two queries for `subject` (`{ entityType, entityId }`): `history` reads what the phone
 * has, and `download` adds the server's events when the screen opens and after each sync.
 */
export function useHistory(subject) {
  const session = useSession();
  const queryClient = useQueryClient();
  const key = ['history', subject.entityId];
  const history = useDatabaseQuery(key, (database) => loadHistory(database, subject));
  const download = useDownloadQuery(key, async () => {
    await downloadHistory(session, subject);
    await invalidateDatabaseQueries(queryClient);
    return null;
  });

  const { refetch } = download;
  const lastSyncAt = useSyncOverview((overview) => overview.lastSyncAt);
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, lastSyncAt]);

  return { history, download };
}
