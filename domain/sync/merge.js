// Each function returns what the server holds after an `incoming` record meets the `stored` one.
// Permissions are decided elsewhere.
import { applySeenOpenAt, FINDING_STATUSES } from '../findings.js';
import { hasSameSubject } from '../schedules/fields.js';
import { mergePauses } from '../schedules/pauses.js';

export const PLAN_VALUE_FIELDS = [
  'rootCause',
  'correctiveAction',
  'responsible',
  'dueDate',
  'closureNotes',
];

/** Canonical UTC timestamps sort as strings. A tie keeps `stored`. */
function pickLater(stored, incoming) {
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}

/** The later edit wins, with the pauses of both. `lastCompletedAt` never comes from a phone. */
function mergeSchedules(stored, incoming) {
  const later = pickLater(stored, incoming);
  return {
    ...later,
    pauses: mergePauses(stored.pauses, incoming.pauses),
    lastCompletedAt: hasSameSubject(stored, later) ? stored.lastCompletedAt : null,
  };
}

/** Completed beats deleted, which beats draft. The first completion is final. */
function mergeInspections(stored, incoming) {
  if (stored.status === 'completed') {
    return stored;
  }
  if (incoming.status === 'completed') {
    return incoming;
  }
  if (Boolean(stored.deletedAt) !== Boolean(incoming.deletedAt)) {
    return stored.deletedAt ? stored : incoming;
  }
  return pickLater(stored, incoming);
}

function hasMoreProgress(finding, otherFinding) {
  if (finding.status !== 'closed' && finding.reopenCount !== otherFinding.reopenCount) {
    return finding.reopenCount > otherFinding.reopenCount;
  }
  return FINDING_STATUSES.indexOf(finding.status) > FINDING_STATUSES.indexOf(otherFinding.status);
}

/** The text follows `updatedAt`; the status only moves forward, and past open it undoes a deletion. */
function mergeFindings(stored, incoming) {
  if (stored.status === 'closed') {
    return stored;
  }
  const later = pickLater(stored, incoming);
  const { status } = hasMoreProgress(incoming, stored) ? incoming : stored;
  return {
    ...later,
    status,
    reopenCount: Math.max(stored.reopenCount, incoming.reopenCount),
    lastSeenOpenAt: applySeenOpenAt(stored, incoming.lastSeenOpenAt).lastSeenOpenAt,
    deletedAt: status === 'open' ? later.deletedAt : null,
  };
}

/** The later plan wins, or the one that closes the finding, but null never replaces a value. */
function mergeActionPlans(stored, incoming) {
  if (stored.closedBy) {
    return stored;
  }
  const winner = incoming.closedBy ? incoming : pickLater(stored, incoming);
  const loser = winner === incoming ? stored : incoming;
  const merged = { ...winner };
  for (const fieldName of PLAN_VALUE_FIELDS) {
    merged[fieldName] ??= loser[fieldName];
  }
  if (winner.responsible === null && winner.responsibleUserId === null) {
    merged.responsibleUserId = loser.responsibleUserId;
  } else {
    merged.responsible = winner.responsible;
  }
  return merged;
}

/** A photo changes only by being deleted. */
function mergePhotos(stored, { deletedAt, updatedAt }) {
  return stored.deletedAt || !deletedAt ? stored : { ...stored, deletedAt, updatedAt };
}

const MERGE_FUNCTIONS = {
  sites: pickLater,
  zones: pickLater,
  templates: pickLater,
  schedules: mergeSchedules,
  inspections: mergeInspections,
  voids: (stored) => stored,
  answers: pickLater,
  findings: mergeFindings,
  actionPlans: mergeActionPlans,
  photos: mergePhotos,
};

/** `stored` is undefined if the server has no such record. */
export function mergeRecords(entityType, stored, incoming) {
  return stored ? MERGE_FUNCTIONS[entityType](stored, incoming) : incoming;
}
