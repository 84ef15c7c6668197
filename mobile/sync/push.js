import { EMPTY_ACTION_PLAN } from '@rondalog/domain/actionPlans.js';
import { groupRecordsBy, splitIntoChunks } from '@rondalog/domain/collections.js';
import { MAX_RECORDS_PER_REQUEST } from '@rondalog/domain/limits.js';
import { pushResponseSchema } from '@rondalog/domain/sync/messages.js';

import { deleteSetting, getSetting, setSetting } from '../database/settings.js';
import { getSyncPosition } from '../database/syncPosition.js';
import { runEdit } from '../operations/edits.js';
import { countFittingGroups, getHalvedLimits, listQueue, loadGroups } from './pushGroups.js';
import { storeOutcomes, storePushReply } from './storePushReply.js';

const FULL_BATCH_LIMITS = { recordCount: MAX_RECORDS_PER_REQUEST, byteCount: 1_000_000 };
// Holds the halved limits from a timeout until a later push has emptied the queue.
const BATCH_LIMITS_SETTING = 'pushBatchLimits';
// Beyond this many, the fault is not in single records.
const MAX_REJECTION_COUNT = 10;
// Templates and inspections can each be hundreds of kilobytes, so few are read at a time.
const READ_CHUNK_SIZES = { templates: 10, inspections: 10 };

/**
 * A plan's unedited fields are sent as null, which replaces nothing, so that their stale values
 * cannot undo a colleague's edit. A close is checked against its own closure notes.
 */
function clearUneditedFields({ record, editedFields }) {
  if (!editedFields) {
    return record;
  }
  const sentFields = record.closedBy ? [...editedFields, 'closureNotes'] : editedFields;
  const omittedFields = Object.keys(EMPTY_ACTION_PLAN).filter((name) => !sentFields.includes(name));
  return { ...record, ...Object.fromEntries(omittedFields.map((name) => [name, null])) };
}

/** `isResend` keeps a restored server from mailing about a finding or plan a second time. */
function toPushedRecord(entry) {
  const record = clearUneditedFields(entry);
  const isResend =
    entry.syncState === 'resend' && ['findings', 'actionPlans'].includes(entry.entityType);
  return isResend ? { ...record, isResend } : record;
}

async function sendEntries(context, entries) {
  const { checkpointId } = await getSyncPosition(context.database);
  const data = { checkpointId };
  for (const [entityType, typeEntries] of groupRecordsBy(entries, 'entityType')) {
    data[entityType] = typeEntries.map(toPushedRecord);
  }
  const request = { method: 'POST', url: '/sync', data, responseSchema: pushResponseSchema };
  const sentAt = context.clock.getTimestamp();
  const reply = { ...(await context.api.send(request)), sentAt };
  await runEdit(context, (edit) => storePushReply(edit, entries, reply));
}

/** A record that is too large on its own is refused, so that it does not hold up the rest. */
function refuseOversizedEntries(context, entries, { message }) {
  const refused = entries.map(({ entityType, id }) => ({
    entityType,
    id,
    errorCode: 'payload_too_large',
    message,
  }));
  const reply = { applied: [], conflicts: [], refused, serverChanges: {} };
  return runEdit(context, (edit) => storeOutcomes(edit, entries, reply));
}

/** Returns true if a proxy or the server answered a request without deciding it. */
export function isRequestRejected({ code, details }) {
  return ['server_unavailable', 'unexpected_response'].includes(code) && !details.retryAtMs;
}

/** Bisects rejected batches, and adds to `rejections` the error of each group that it leaves queued. */
async function sendWithBisection(context, groups, rejections) {
  try {
    await sendEntries(
      context,
      groups.flatMap((group) => group.entries),
    );
  } catch (error) {
    if (
      !isRequestRejected(error) ||
      error.details.statusCode === 413 ||
      rejections.length === MAX_REJECTION_COUNT
    ) {
      throw error;
    }
    if (groups.length === 1) {
      rejections.push(error);
      return;
    }
    for (const half of splitIntoChunks(groups, Math.ceil(groups.length / 2))) {
      await sendWithBisection(context, half, rejections);
    }
  }
}

/** Returns false if `groups` must be sent again in smaller batches. */
async function sendBatch(context, groups, rejections) {
  const entries = groups.flatMap((group) => group.entries);
  try {
    await (rejections
      ? sendWithBisection(context, groups, rejections)
      : sendEntries(context, entries));
    return true;
  } catch (error) {
    const isTooLarge = error.details?.statusCode === 413;
    if (isTooLarge && groups.length === 1) {
      await refuseOversizedEntries(context, entries, error);
      return true;
    }
    if (isTooLarge || (error.code === 'request_timeout' && groups.length > 1)) {
      await setSetting(context.database, BATCH_LIMITS_SETTING, getHalvedLimits(groups));
    }
    if (!isTooLarge) {
      throw error;
    }
    return false;
  }
}

/** Sends and removes the first of `groups`: all of them if `isLast`, otherwise only full batches. */
async function sendGroups(context, groups, { isLast, onProgress, rejections }) {
  while (groups.length > 0) {
    const limits = (await getSetting(context.database, BATCH_LIMITS_SETTING)) ?? FULL_BATCH_LIMITS;
    const groupCount = countFittingGroups(groups, limits);
    if (groupCount === groups.length && !isLast) {
      return;
    }
    if (await sendBatch(context, groups.slice(0, groupCount), rejections)) {
      groups.splice(0, groupCount);
      onProgress?.({ stage: 'push', hasChangedData: true });
    }
  }
}

/**
 * Sends each record that is queued at the time of the call. If `options.rejections` is an array, a
 * record whose request is rejected is skipped, and its error is added there.
 */
export async function pushChanges(context, options) {
  const { database } = context;
  const groups = [];
  for (const [entityType, ids] of await database.transact(listQueue)) {
    const chunkSize = READ_CHUNK_SIZES[entityType] ?? MAX_RECORDS_PER_REQUEST;
    for (const chunk of splitIntoChunks(ids, chunkSize)) {
      groups.push(
        ...(await database.transact((transaction) => loadGroups(transaction, entityType, chunk))),
      );
      await sendGroups(context, groups, { isLast: false, ...options });
    }
  }
  await sendGroups(context, groups, { isLast: true, ...options });
  await deleteSetting(database, BATCH_LIMITS_SETTING);
}
