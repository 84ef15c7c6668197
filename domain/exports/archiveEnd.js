// Both exports are ZIP archives, whose last record is written only after everything else. The phone
// looks for it, because a proxy can end a broken response as if it were complete.

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
const COMMENT_LENGTH_OFFSET = 20;
const PACK_COMMENT_PREFIX = 'Rondalog audit pack; missingFileCount=';

/** Covers the end record and its comment. */
export const ARCHIVE_TAIL_BYTES = 128;

export function buildPackComment(missingFileCount) {
  return `${PACK_COMMENT_PREFIX}${missingFileCount}`;
}

/**
 * Returns `{ missingFileCount }` for the last ARCHIVE_TAIL_BYTES of a complete export, or null. An
 * audit pack needs its comment, because the workbooks inside it have end records too.
 */
export function parseArchiveEnd(exportType, tailBytes) {
  const tail = String.fromCharCode(...tailBytes);
  const recordIndex = tail.lastIndexOf(END_RECORD_SIGNATURE);
  const commentIndex = recordIndex + END_RECORD_BYTES;
  const commentLength = tailBytes[recordIndex + COMMENT_LENGTH_OFFSET];
  if (recordIndex === -1 || commentIndex + commentLength !== tail.length) {
    return null;
  }
  if (exportType === 'workbook') {
    return { missingFileCount: 0 };
  }
  const [, count] = tail.slice(commentIndex).split(PACK_COMMENT_PREFIX);
  return count ? { missingFileCount: Number(count) } : null;
}
