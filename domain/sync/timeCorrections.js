// Nothing can have happened after the server received it, so a later time shows that the phone's
// clock was ahead. The record keeps that time, and counts at the time of receipt instead.
import { getUtcOffsetMinutes, toLocalTimestamp } from '../time.js';

const TIME_FIELDS = {
  inspections: { timeField: 'completedAt', correctionField: 'correctedCompletedAt' },
  findings: { timeField: 'createdAt', correctionField: 'correctedCreatedAt' },
  actionPlans: { timeField: 'closedAt', correctionField: 'correctedClosedAt' },
};

/** After a restore, only the `pushedCorrection` of a resent record has the time of its first receipt. */
function computeCorrection(timestamp, pushedCorrection, receivedAt) {
  if (timestamp === null) {
    return null;
  }
  const receivedMs = Date.parse(receivedAt);
  const timeMs = Date.parse(timestamp);
  if (pushedCorrection && Date.parse(pushedCorrection) < Math.min(timeMs, receivedMs)) {
    return pushedCorrection;
  }
  return timeMs > receivedMs ? toLocalTimestamp(receivedMs, getUtcOffsetMinutes(timestamp)) : null;
}

/** Returns the local `timestamp`, or the time `receivedAt` at its UTC offset if that is earlier. */
export function limitToReceipt(timestamp, receivedAt) {
  return computeCorrection(timestamp, null, receivedAt) ?? timestamp;
}

/** `lastSeenOpenAt` is derived, so a future one is replaced. Its completion has set the `stored` one. */
function correctLastSeenOpenAt({ lastSeenOpenAt }, { stored, receivedAt }) {
  const correction = computeCorrection(lastSeenOpenAt, null, receivedAt);
  return correction ? (stored?.lastSeenOpenAt ?? correction) : lastSeenOpenAt;
}

/**
 * Returns the pushed `record` with the correction that the server stores for it: a local timestamp,
 * or null if it needs none. `stored` is undefined for a new record. A stored correction is final.
 */
export function applyTimeCorrection(entityType, record, { stored, receivedAt }) {
  if (!(entityType in TIME_FIELDS)) {
    return record;
  }
  const { timeField, correctionField } = TIME_FIELDS[entityType];
  const correction =
    stored?.[timeField] === record[timeField]
      ? stored[correctionField]
      : computeCorrection(record[timeField], record[correctionField], receivedAt);
  const correctedRecord = { ...record, [correctionField]: correction };
  if (entityType === 'findings') {
    correctedRecord.lastSeenOpenAt = correctLastSeenOpenAt(record, { stored, receivedAt });
  }
  return correctedRecord;
}
