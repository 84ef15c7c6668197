import { isSupervisor } from '@rondalog/domain/permissions.js';
import { mapEntityTypes, PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { SELECT_PAGE } from './pageQuery.js';
import { getTeamState } from './teamState.js';

/**
 * Returns `{ serverChanges, nextCursor, hasMore, checkpointId }`: the first page of the records that
 * `user` may see and that were written after the Date `since`.
 */
export async function readPage(manager, user, { since, checkpointId: receivedCheckpointId }) {
  const { teamId } = user;
  const state = await getTeamState(manager, { teamId, checkpointId: receivedCheckpointId });
  if (since >= state.latestCursorTimestamp) {
    return {
      serverChanges: mapEntityTypes(PULLED_ENTITY_TYPES, () => []),
      nextCursor: since,
      hasMore: false,
      checkpointId: state.latestCheckpointId,
    };
  }
  const inspectorId = isSupervisor(user) ? null : user.id;
  const [page] = await manager.query(SELECT_PAGE, [teamId, since, inspectorId]);
  const { nextCursor, hasMore, checkpointId, ...serverChanges } = page;
  return { serverChanges, nextCursor, hasMore, checkpointId };
}
