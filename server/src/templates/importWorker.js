// Runs in a worker thread, because the largest checklist files take over a second of CPU time.
import { ImportError } from '@rondalog/domain/import/errors.js';
import { importFile } from '@rondalog/domain/import/importFile.js';

import { readWorkbook } from './readWorkbook.js';

/** Resolves to `{ checklist }` or `{ refusal }`. A thrown error would lose its `errorCode` between threads. */
export default async function readChecklist({ bytes, fields }) {
  try {
    // A Buffer arrives as a Uint8Array.
    return { checklist: await importFile(Buffer.from(bytes), fields, readWorkbook) };
  } catch (error) {
    if (error instanceof ImportError) {
      return { refusal: { message: error.message, errorCode: error.errorCode } };
    }
    throw error;
  }
}
