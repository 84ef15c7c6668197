// A group is the entries of listUnsentRecords that must share a request: one record, or a finding
// with its plan.
import { groupRecordsBy, sumField } from '@rondalog/domain/collections.js';
import { countUtf8Bytes } from '@rondalog/domain/utf8.js';
import { PUSHED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { listUnsentRecords } from '../database/records.js';
import { listQueuedIds } from '../database/syncStates.js';

const ENVELOPE_BYTES = 300;

/** Returns `[entityType, ids]` pairs, parents first. A plan is listed under its finding. */
export async function listQueue(transaction) {
  const idsByEntityType = {};
  for (const entityType of PUSHED_ENTITY_TYPES) {
    idsByEntityType[entityType] = await listQueuedIds(transaction, entityType);
  }
  const { actionPlans, ...queue } = idsByEntityType;
  return Object.entries({ ...queue, findings: [...new Set([...queue.findings, ...actionPlans])] });
}

export async function loadGroups(transaction, entityType, ids) {
  const entries = await listUnsentRecords(transaction, entityType, ids);
  if (entityType === 'findings') {
    entries.push(...(await listUnsentRecords(transaction, 'actionPlans', ids)));
  }
  const entriesById = groupRecordsBy(
    entries.map((entry) => ({ ...entry, id: entry.record.id })),
    'id',
  );
  return Array.from(entriesById.values(), (groupEntries) => ({
    entries: groupEntries,
    byteCount: countUtf8Bytes(JSON.stringify(groupEntries.map(({ record }) => record))),
  }));
}

/** Returns how many of the first `groups` fit in `limits`. A larger group goes alone. */
export function countFittingGroups(groups, limits) {
  let recordCount = 0;
  let byteCount = ENVELOPE_BYTES;
  for (const [index, group] of groups.entries()) {
    recordCount += group.entries.length;
    byteCount += group.byteCount;
    if (recordCount > limits.recordCount || byteCount > limits.byteCount) {
      return Math.max(index, 1);
    }
  }
  return groups.length;
}

export function getHalvedLimits(groups) {
  return {
    recordCount: Math.ceil(groups.flatMap((group) => group.entries).length / 2),
    byteCount: Math.ceil(sumField(groups, 'byteCount') / 2) + ENVELOPE_BYTES,
  };
}
