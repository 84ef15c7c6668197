import { mapEntityTypes, PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

export const CURSOR = '2027-01-07T08:00:00.001Z';
export const CHECKPOINT_ID = '3f1c2b7e-5d4a-4c8b-9e6f-0a1b2c3d4e5f';

/** Returns the body of a pull's reply to an inspector. */
export function buildPage({ hasMore = false, ...recordsByType } = {}) {
  return {
    serverChanges: { ...mapEntityTypes(PULLED_ENTITY_TYPES, () => []), ...recordsByType },
    nextCursor: CURSOR,
    hasMore,
    role: 'inspector',
    publicUrl: 'https://rondalog.example.com',
    checkpointId: CHECKPOINT_ID,
    serverTime: '2027-01-07T09:00:00.000Z',
  };
}
