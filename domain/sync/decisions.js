// A decision on one pushed record is `{ outcome, next?, statusCode?, errorCode?, message? }`, where
// `outcome` names the reply's list and `next` is the record to store.
import { mergeRecords } from './merge.js';
import { isSameRecord } from './records.js';

export const DEFERRED = { outcome: 'deferred' };

export function applyRecord(next) {
  return { outcome: 'applied', next };
}

export function reportConflict(errorCode, next) {
  return { outcome: 'conflicts', errorCode, next };
}

export function refuseForbidden(errorCode, message) {
  return { outcome: 'refused', statusCode: 403, errorCode, message };
}

export function refuseInvalid(message, errorCode = 'invalid_record') {
  return { outcome: 'refused', statusCode: 400, errorCode, message };
}

/** Applies `incoming` unless a different stored record wins. Two deletions do not conflict. */
export function applyIfLater(entityType, incoming, current) {
  const next = mergeRecords(entityType, current[entityType].get(incoming.id), incoming);
  const isRetained =
    (next.deletedAt && incoming.deletedAt) || isSameRecord(entityType, next, incoming);
  return isRetained ? applyRecord(next) : reportConflict('outdated');
}

/** Returns the decision on a record whose site or zone is missing or inconsistent, or null. */
export function checkLocation({ siteId, zoneId }, current) {
  if (!current.sites.has(siteId) || !current.zones.has(zoneId)) {
    return DEFERRED;
  }
  return current.zones.get(zoneId).siteId === siteId
    ? null
    : refuseInvalid('zoneId: must be a zone of siteId');
}

export function refuseNotInspector() {
  return refuseForbidden('not_inspector', 'Only its inspector may change an inspection');
}
