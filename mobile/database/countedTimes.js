// Expressions for the local timestamp at which a completion and a finding count in rounds, periods
// and ages. See domain/sync/timeCorrections.js. For a close, it is the column findings.planClosedAt.
export const COUNTED_COMPLETED_AT = 'coalesce(correctedCompletedAt, completedAt)';
export const COUNTED_CREATED_AT = 'coalesce(findings.correctedCreatedAt, findings.createdAt)';

// In epoch seconds. It must match the indexes completedInspections and inspectionsByZone.
export const COMPLETION_TIME = `unixepoch(${COUNTED_COMPLETED_AT})`;
