import assert from 'node:assert/strict';

import { BYTES_PER_MEGABYTE } from '@rondalog/domain/units.js';
import { z } from 'zod';

import { AuditEvent } from '../../../server/src/audit/audit.entities.js';
import { SYNCED_ENTITIES } from '../../../server/src/sync/syncedTables.js';
import { listRows } from '../../storedState.js';
import { hashBytes } from './network.js';
import { FILES_PER_INSPECTION } from './phones.js';

const MAX_EXAMPLE_COUNT = 10;

// A completion replaces its answer rows, so the signed content is checked instead.
const RETAINED_ENTITIES = { ...SYNCED_ENTITIES, auditEvents: AuditEvent };

/** Throws with the `description`, the count and some examples, unless `problems` is empty. */
export function assertEmpty(problems, description) {
  const examples = Array.from(new Set(problems)).slice(0, MAX_EXAMPLE_COUNT);
  assert.ok(problems.length === 0, [`${description}: ${problems.length}`, ...examples].join('\n'));
}

export function assertOnlyErrorReplies(network, expectedReplies) {
  const unexpectedReplies = network.errorReplies.filter(
    (reply) => !expectedReplies.includes(reply),
  );
  assertEmpty(unexpectedReplies, 'Unexpected error replies');
}

async function assertRecordsStored({ manager }, { acknowledgedRecords }) {
  let recordCount = 0;
  for (const [entityType, entity] of Object.entries(RETAINED_ENTITIES)) {
    const rows = await manager.query(`SELECT id FROM ${entity.options.tableName}`);
    const records = acknowledgedRecords.filter((record) => record.entityType === entityType);
    const missingIds = new Set(records.map(({ id }) => id));
    recordCount += missingIds.size;
    rows.forEach(({ id }) => missingIds.delete(id));
    assertEmpty(Array.from(missingIds), `Acknowledged ${entityType} that are missing`);
  }
  return recordCount;
}

async function assertContentsStored({ manager }, phones, expectedCount) {
  const rows = await manager.query(
    `SELECT "signedContent" FROM inspections WHERE status = 'completed'`,
  );
  assert.equal(
    rows.length,
    expectedCount,
    `${rows.length} of ${expectedCount} inspections are stored`,
  );
  const storedHashes = new Set(rows.map((row) => hashBytes(row.signedContent)));
  for (const phone of phones) {
    const inspections = await listRows(phone, 'inspections');
    const differing = inspections.filter(({ contentHash }) => !storedHashes.has(contentHash));
    assertEmpty(
      differing.map(({ id }) => id),
      "Signed contents that differ from a phone's",
    );
  }
}

/** Downloads each file as its uploader, and returns their total size in bytes. */
async function assertFilesServed({ sentFiles }, phones) {
  let byteCount = 0;
  for (const [url, { sha256, userId }] of sentFiles) {
    const { api } = phones.find((phone) => phone.userId === userId);
    const bytes = await api.send({
      method: 'GET',
      url,
      responseType: 'arraybuffer',
      responseSchema: z.instanceof(Buffer),
    });
    assert.equal(hashBytes(bytes), sha256, `${url} differs from the uploaded file`);
    byteCount += bytes.length;
  }
  return byteCount;
}

/**
 * Throws unless the server has the `inspectionCount` inspections that `phones` signed, every
 * file that they sent, and every record that it acknowledged. Returns a line for the table.
 */
export async function assertNoDataLoss({ deployment, network, phones, inspectionCount }) {
  const fileCount = network.sentFiles.size;
  const expectedFileCount = inspectionCount * FILES_PER_INSPECTION;
  assert.equal(
    fileCount,
    expectedFileCount,
    `${fileCount} of ${expectedFileCount} files were sent`,
  );
  await assertContentsStored(deployment, phones, inspectionCount);
  const recordCount = await assertRecordsStored(deployment, network);
  const sizeMb = Math.round((await assertFilesServed(network, phones)) / BYTES_PER_MEGABYTE);
  return `All present: ${inspectionCount} inspections, ${recordCount} records, ${fileCount} files (${sizeMb} MB)`;
}
