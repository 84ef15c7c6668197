// Expressions for the local timestamp at which a completion, a finding and a close count in rounds,
// periods and ages. See domain/sync/timeCorrections.js.
export const COUNTED_COMPLETED_AT = 'coalesce("correctedCompletedAt", "completedAt")';
export const COUNTED_CREATED_AT = 'coalesce("correctedCreatedAt", "createdAt")';
export const COUNTED_CLOSED_AT = 'coalesce("correctedClosedAt", "closedAt")';
