import { createHash } from 'node:crypto';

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

/** Yields entries for generateZip, and adds the path of each file that the server lacks to `missingPaths`. */
async function* listEntries(context, storage, missingPaths) {
  const { t, teamId } = context;
  yield {
    path: t('exportFiles.path.workbook'),
    chunks: generateWorkbook(context),
    isCompressed: false,
  };
  yield {
    path: t('exportFiles.path.auditTrail'),
    chunks: generateAuditTrail(context),
    isCompressed: false,
  };
  for await (const { path, text, fileKey } of readEvidenceFiles(context, storage)) {
    if (text) {
      yield { path, chunks: [text] };
    } else if (fileKey) {
      const chunks = storage.readChunks({ teamId, ...fileKey });
      yield { path, chunks, isCompressed: false, fileKey };
    } else {
      missingPaths.push(path);
    }
  }
  if (missingPaths.length > 0) {
    const text = toWindowsText([t('exportFiles.missingFiles'), '', ...missingPaths]);
    yield { path: t('exportFiles.path.missingFiles'), chunks: [text] };
  }
  yield { path: t('exportFiles.path.readme'), chunks: [buildReadme(context, missingPaths.length)] };
}

/** Yields `entries`, then their SHA256SUMS. An entry throws if it differs from its `fileKey`'s hash. */
async function* addChecksums(entries) {
  const lines = [];

  async function* hashChunks({ path, chunks, fileKey }) {
    const hash = createHash('sha256');
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
    const sha256 = hash.digest('hex');
    if (fileKey && fileKey.sha256 !== sha256) {
      throw new Error(`The stored ${fileKey.fileType} ${fileKey.id} has changed since its upload`);
    }
    lines.push(`${sha256}  ${path}\n`);
  }

  for await (const entry of entries) {
    yield { ...entry, chunks: hashChunks(entry) };
  }
  yield { path: 'SHA256SUMS', chunks: [lines.join('')] };
}

/** Yields the bytes of the audit pack. `storage` is the MediaStorageService. */
export function generateAuditPack(context, storage) {
  const missingPaths = [];
  const entries = addChecksums(listEntries(context, storage, missingPaths));
  return generateZip(entries, () => buildPackComment(missingPaths.length));
}
