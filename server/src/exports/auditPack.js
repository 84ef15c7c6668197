import { createHash, hash } from 'node:crypto';

import { buildPackComment } from '@rondalog/domain/exports/archiveEnd.js';
import { buildAboutRow } from '@rondalog/domain/exports/rows.js';
import { formatTimestamp } from '@rondalog/domain/time.js';
import { getTimestampInZone } from '@rondalog/domain/timeZones.js';

import { generateAuditTrail } from './auditTrail.js';
import { readEvidenceFiles } from './readEvidence.js';
import { generateWorkbook } from './workbook.js';
import { generateZip } from './zip.js';

/** Older versions of Notepad need the byte order mark and CRLF. */
function toWindowsText(lines) {
  return `\uFEFF${lines.join('\n')}\n`.replaceAll('\n', '\r\n');
}

function buildReadme(context, missingFileCount) {
  const { t, team } = context;
  const { contents, ...facts } = buildAboutRow(context);
  facts.exportedAt = formatTimestamp(getTimestampInZone(facts.exportedAt, team.timeZone));
  return toWindowsText([
    t('exportFiles.readme.title'),
    '',
    ...Object.entries({ ...facts, missingFileCount }).map(
      ([key, value]) => `${t(`exportFiles.column.${key}`)}: ${value}`,
    ),
    '',
    contents,
    '',
    t('exportFiles.readme.guide'),
  ]);
}

function createTextEntry(path, text) {
  return { path, bytes: Buffer.from(text) };
}

/** An image is read whole, which is faster than a stream and leaves less garbage. A PDF can have 100 MB. */
async function createFileEntry(storage, path, fileKey) {
  return fileKey.fileType === 'report'
    ? { path, fileKey, chunks: storage.readChunks(fileKey) }
    : { path, fileKey, bytes: await storage.readFile(fileKey) };
}

/** Yields entries for generateZip, and adds the path of each file that the server lacks to `missingPaths`. */
async function* listEntries(context, storage, missingPaths) {
  const { t, teamId } = context;
  yield { path: t('exportFiles.path.workbook'), chunks: generateWorkbook(context) };
  yield { path: t('exportFiles.path.auditTrail'), chunks: generateAuditTrail(context) };
  for await (const { path, text, fileKey } of readEvidenceFiles(context, storage)) {
    if (text) {
      yield createTextEntry(path, text);
    } else if (fileKey) {
      yield createFileEntry(storage, path, { teamId, ...fileKey });
    } else {
      missingPaths.push(path);
    }
  }
  if (missingPaths.length > 0) {
    const text = toWindowsText([t('exportFiles.missingFiles'), '', ...missingPaths]);
    yield createTextEntry(t('exportFiles.path.missingFiles'), text);
  }
  yield createTextEntry(t('exportFiles.path.readme'), buildReadme(context, missingPaths.length));
}

/** Yields `entries`, then their SHA256SUMS. Throws if an entry differs from its `fileKey`'s hash. */
async function* addChecksums(entries) {
  const lines = [];

  function addLine({ path, fileKey }, sha256) {
    if (fileKey && fileKey.sha256 !== sha256) {
      throw new Error(`The stored ${fileKey.fileType} ${fileKey.id} has changed since its upload`);
    }
    lines.push([sha256, path].join('  '));
  }

  async function* hashChunks(entry) {
    const runningHash = createHash('sha256');
    for await (const chunk of entry.chunks) {
      runningHash.update(chunk);
      yield chunk;
    }
    addLine(entry, runningHash.digest('hex'));
  }

  for await (const entry of entries) {
    if (entry.bytes) {
      addLine(entry, hash('sha256', entry.bytes));
      yield entry;
    } else {
      yield { ...entry, chunks: hashChunks(entry) };
    }
  }
  yield createTextEntry('SHA256SUMS', `${lines.join('\n')}\n`);
}

/** Yields the bytes of the audit pack. `storage` is the MediaStorageService. */
export function generateAuditPack(context, storage) {
  const missingPaths = [];
  const entries = addChecksums(listEntries(context, storage, missingPaths));
  return generateZip(entries, () => buildPackComment(missingPaths.length));
}
