import { useSession } from '../context/SessionContext.js';
import { listTrackedFindings } from '../database/findings.js';
import { getUser } from '../database/users.js';
import { loadFindingForm } from '../operations/findingDrafts.js';
import { deleteFindings } from '../operations/findings.js';
import { useOperation } from './mutations.js';
import { useDatabaseQuery, usePagedQuery } from './queries.js';

export function useTrackedFindings() {
  const { userId } = useSession();
  return usePagedQuery(['trackedFindings'], async (database, page) =>
    listTrackedFindings(database, await getUser(database, userId), page),
  );
}

/** `data` is the result of loadFindingForm. */
export function useFindingForm(target) {
  const { userId } = useSession();
  return useDatabaseQuery(['findingForm', target.findingId], (database) =>
    loadFindingForm(database, userId, target),
  );
}

export function useDeleteFindings() {
  return useOperation(deleteFindings);
}
