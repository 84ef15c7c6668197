// The fake API makes no exports, so the phone's tests script these replies.
import { buildPackComment } from '@rondalog/domain/exports/archiveEnd.js';
import { zipSync } from 'fflate';

import { replyWith } from './httpAdapter.js';

export function replyWithSummary(overrides) {
  const summary = { isEmpty: false, inspectionCount: 2, findingCount: 1, estimatedByteCount: 5e6 };
  return replyWith(200, { ...summary, ...overrides });
}

/** Returns a ZIP archive that ends as an audit pack does. */
export function buildPackBytes(missingFileCount = 0) {
  const comment = Buffer.from(buildPackComment(missingFileCount));
  const archive = Buffer.from(zipSync({ SHA256SUMS: new Uint8Array() }));
  archive.writeUInt16LE(comment.length, archive.length - 2);
  return Buffer.concat([archive, comment]);
}
