import { canEditFinding, canEditInspection } from '@rondalog/domain/permissions.js';

import { useSession } from '../context/SessionContext.js';
import { listFindingDrafts } from '../database/findingDrafts.js';
import { getFinding } from '../database/findings.js';
import { listInspectionIdsWithOrphanedFindingDrafts } from '../database/finishedDrafts.js';
import { getInspection } from '../database/inspections.js';
import { loadFindingForm } from '../operations/findingDrafts.js';
import { deleteFindings, saveFindingAsNew } from '../operations/findings.js';
import { useOperation } from './mutations.js';
import { useDatabaseQuery } from './queries.js';

function getLockReason(finding) {
  if (!finding || canEditFinding(finding)) {
    return null;
  }
  return finding.deletedAt ? 'deleted' : 'closed';
}

/**
 * `data` is the result of loadFindingForm, with `isInspectionFinished` and the `lockReason`:
 * 'closed', 'deleted' or null.
 */
export function useFindingForm(target) {
  const { userId } = useSession();
  return useDatabaseQuery(['findingForm', target.findingId], async (database) => {
    const inspection = await getInspection(database, target.inspectionId);
    return {
      ...(await loadFindingForm(database, userId, target)),
      lockReason: getLockReason(await getFinding(database, target.findingId)),
      isInspectionFinished: !inspection || !canEditInspection({ id: userId }, inspection),
    };
  });
}

/** `data` is the finding drafts that no runner leads to, because their inspection is finished. */
export function useOrphanedFindingDrafts() {
  const { userId } = useSession();
  return useDatabaseQuery(['orphanedFindingDrafts'], async (database) => {
    const findingDrafts = [];
    for (const id of await listInspectionIdsWithOrphanedFindingDrafts(database, userId)) {
      findingDrafts.push(...(await listFindingDrafts(database, id)));
    }
    return findingDrafts;
  });
}

export function useDeleteFindings() {
  return useOperation(deleteFindings);
}

export function useSaveFindingAsNew() {
  return useOperation(saveFindingAsNew);
}
