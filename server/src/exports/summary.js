import { splitIntoChunks } from '@rondalog/domain/collections.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';

import { assertWithinLimits } from './exportContext.js';
import { readEvidenceFiles } from './readEvidence.js';
import { readRoundRows } from './readRounds.js';

// Approximate sizes in the demo team's exports. An audit pack adds a history and a signed content.
const BYTES_PER_RECORD = {
  workbook: { inspections: 220, answers: 100, findings: 400, rounds: 50 },
  auditPack: { inspections: 2500, answers: 500, findings: 2000, rounds: 50 },
};
const EMPTY_WORKBOOK_BYTES = 6000;
const STAT_BATCH_SIZE = 64;

async function countRounds(context) {
  let roundCount = 0;
  for await (const rows of readRoundRows(context)) {
    roundCount += rows.length;
  }
  return roundCount;
}

async function getStoredByteCount(storage, fileKey) {
  return (await storage.isFileLost(fileKey)) ? 0 : storage.getByteCount(fileKey);
}

async function countUploadedBytes(context, storage) {
  const fileKeys = [];
  for await (const { fileKey } of readEvidenceFiles(context, storage)) {
    fileKeys.push(fileKey);
    assertWithinLimits('auditPack', { files: fileKeys.length });
  }
  let totalByteCount = 0;
  for (const batch of splitIntoChunks(fileKeys.filter(Boolean), STAT_BATCH_SIZE)) {
    const byteCounts = await Promise.all(
      batch.map((fileKey) => getStoredByteCount(storage, { teamId: context.teamId, ...fileKey })),
    );
    totalByteCount += byteCounts.reduce((sum, byteCount) => sum + byteCount);
  }
  return totalByteCount;
}

/** Returns the fields of exportSummarySchema. */
export async function summarizeExport(context, storage) {
  const { exportType } = context;
  const roundCount = isSupervisor(context.user) ? await countRounds(context) : 0;
  const counts = { ...context.counts, rounds: roundCount };
  assertWithinLimits(exportType, counts);
  const recordByteCount = Object.entries(BYTES_PER_RECORD[exportType]).reduce(
    (sum, [name, byteCount]) => sum + counts[name] * byteCount,
    EMPTY_WORKBOOK_BYTES,
  );
  const uploadedByteCount =
    exportType === 'auditPack' ? await countUploadedBytes(context, storage) : 0;
  return {
    isEmpty: counts.inspections + counts.rounds === 0 && !context.hasFindingActivity,
    inspectionCount: counts.inspections,
    findingCount: counts.findings,
    estimatedByteCount: recordByteCount + uploadedByteCount,
  };
}
