import { buffer } from 'node:stream/consumers';

import { sumField } from '@rondalog/domain/collections.js';
import { assertWithinLimit, ImportError } from '@rondalog/domain/import/errors.js';
import { MAX_IMPORT_SHEETS } from '@rondalog/domain/import/limits.js';
import { fromBufferPromise } from 'yauzl';

import { toCellListXml } from './cellList.js';

// Bounds the time: a million empty rows with a height of their own unpack to about 130 MB.
export const MAX_UNPACKED_BYTES = 150_000_000;
// Bounds the memory: the XML that remains without empty rows and cells.
export const MAX_RETAINED_BYTES = 15_000_000;

export const WORKBOOK_PATH = 'xl/workbook.xml';
export const STYLES_PATH = 'xl/styles.xml';
const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const OTHER_PATH_PATTERN =
  /^xl\/(_rels\/workbook\.xml\.rels|(workbook|styles|sharedStrings)\.xml)$/i;

async function listEntries(archive) {
  const entries = [];
  for await (const entry of archive.eachEntry()) {
    if (SHEET_PATH_PATTERN.test(entry.fileName) || OTHER_PATH_PATTERN.test(entry.fileName)) {
      entries.push(entry);
    }
  }
  return entries;
}

/** Returns the workbook's parts that hold values, by path, with each sheet as a cell list. */
export async function unpackParts(bytes) {
  const archive = await fromBufferPromise(bytes);
  const entries = await listEntries(archive);
  if (!entries.some((entry) => entry.fileName === WORKBOOK_PATH)) {
    throw new ImportError('import_unsupported_format', 'file: is not an .xlsx workbook');
  }
  const sheetCount = entries.filter((entry) => SHEET_PATH_PATTERN.test(entry.fileName)).length;
  assertWithinLimit(sheetCount, MAX_IMPORT_SHEETS, 'sheets');
  // yauzl ends a stream with an error as soon as it exceeds the size that its entry declares.
  const unpackedByteCount = sumField(entries, 'uncompressedSize');
  assertWithinLimit(unpackedByteCount, MAX_UNPACKED_BYTES, 'bytes when unpacked');

  const parts = {};
  let retainedByteCount = 0;
  const assertCapacity = (byteCount) =>
    assertWithinLimit(
      retainedByteCount + byteCount,
      MAX_RETAINED_BYTES,
      'bytes of values when unpacked',
    );
  for (const entry of entries) {
    const stream = await archive.openReadStreamPromise(entry);
    if (SHEET_PATH_PATTERN.test(entry.fileName)) {
      parts[entry.fileName] = Buffer.from(
        await toCellListXml(stream.setEncoding('utf8'), assertCapacity),
      );
    } else {
      assertCapacity(entry.uncompressedSize);
      parts[entry.fileName] = await buffer(stream);
    }
    assertCapacity(parts[entry.fileName].length);
    retainedByteCount += parts[entry.fileName].length;
  }
  return parts;
}
