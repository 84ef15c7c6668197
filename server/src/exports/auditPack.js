import { createHash, hash } from 'node:crypto';

import { Logger } from '@nestjs/common';
import { buildPackComment } from '@rondalog/domain/exports/archiveEnd.js';
import { buildMissingFileList, buildReadme } from '@rondalog/domain/exports/packTexts.js';

import { generateAuditTrail } from './auditTrail.js';
import { readEvidenceFiles } from './readEvidence.js';
import { generateWorkbook } from './workbook.js';
import { generateZip } from './zip.js';

const logger = new Logger('Exports');

function createBytesEntry(path, bytes) {
  return { path, bytes, sha256: hash('sha256', bytes) };
}

function createTextEntry(path, text) {
  return createBytesEntry(path, Buffer.from(text));
}

/** An image is read whole, which is faster than a stream and leaves less garbage. A PDF can have 100 MB. */
async function createFileEntry(storage, path, fileKey) {
  if (fileKey.fileType === 'report') {
    return { path, sha256: await storage.hashFile(fileKey), chunks: storage.readChunks(fileKey) };
  }
  return createBytesEntry(path, await storage.readFile(fileKey));
}

/** Returns null, and logs an error, if the stored file is lost or no longer has its upload's hash. */
async function createVerifiedEntry(storage, path, fileKey) {
  const isLost = await storage.isFileLost(fileKey);
  const entry = isLost ? null : await createFileEntry(storage, path, fileKey);
  if (entry?.sha256 === fileKey.sha256) {
    return entry;
  }
  const { fileType, id, teamId } = fileKey;
  logger.error(`The stored ${fileType} ${id} of team ${teamId} is ${isLost ? 'lost' : 'corrupt'}`);
  return null;
}

function countPaths(pathsByCause) {
  return Object.values(pathsByCause).flat().length;
}

/** Adds the path of each file that it cannot yield to one of the arrays in `missingPaths`. */
async function* generateEvidenceEntries(context, storage, missingPaths) {
  const { teamId } = context;
  for await (const { path, text, fileKey } of readEvidenceFiles(context, storage)) {
    if (text) {
      yield createTextEntry(path, text);
      continue;
    }
    const entry = fileKey && (await createVerifiedEntry(storage, path, { teamId, ...fileKey }));
    if (entry) {
      yield entry;
    } else {
      missingPaths[fileKey ? 'damaged' : 'notUploaded'].push(path);
    }
  }
}

/** Yields entries for generateZip. Only those of the workbooks lack a `sha256`. */
async function* generateEntries(context, storage, missingPaths) {
  const { t } = context;
  yield { path: t('exportFiles.path.workbook'), chunks: generateWorkbook(context) };
  yield { path: t('exportFiles.path.auditTrail'), chunks: generateAuditTrail(context) };
  yield* generateEvidenceEntries(context, storage, missingPaths);
  const missingFileCount = countPaths(missingPaths);
  if (missingFileCount > 0) {
    const text = buildMissingFileList(context, missingPaths);
    yield createTextEntry(t('exportFiles.path.missingFiles'), text);
  }
  yield createTextEntry(t('exportFiles.path.readme'), buildReadme(context, missingFileCount));
}

/** Yields `entries`, then their SHA256SUMS. */
async function* addChecksums(entries) {
  const lines = [];
  const addLine = (path, sha256) => lines.push([sha256, path].join('  '));

  async function* hashChunks({ path, chunks }) {
    const runningHash = createHash('sha256');
    for await (const chunk of chunks) {
      runningHash.update(chunk);
      yield chunk;
    }
    addLine(path, runningHash.digest('hex'));
  }

  for await (const entry of entries) {
    if (entry.sha256) {
      addLine(entry.path, entry.sha256);
      yield entry;
    } else {
      yield { ...entry, chunks: hashChunks(entry) };
    }
  }
  yield createTextEntry('SHA256SUMS', `${lines.join('\n')}\n`);
}

/** Yields the bytes of the audit pack. `storage` is the MediaStorageService. */
export function generateAuditPack(context, storage) {
  const missingPaths = { damaged: [], notUploaded: [] };
  return generateZip(addChecksums(generateEntries(context, storage, missingPaths)), {
    // The workbooks and PDFs are already compressed.
    compressionLevel: 0,
    getComment: () => buildPackComment(countPaths(missingPaths)),
  });
}
