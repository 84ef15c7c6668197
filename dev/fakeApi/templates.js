import { ImportError } from '@rondalog/domain/import/errors.js';
import { toExportSheet } from '@rondalog/domain/import/exportSheet.js';
import { importFile } from '@rondalog/domain/import/importFile.js';
import { MAX_IMPORT_FILE_BYTES } from '@rondalog/domain/import/limits.js';
import {
  exportRequestSchema,
  importFieldsSchema,
  XLSX_MIME_TYPE,
} from '@rondalog/domain/import/messages.js';
import { toRows } from '@rondalog/domain/import/rows.js';
import readExcelFile from 'read-excel-file/universal';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { assertSupervisor, HttpError, parseRequest } from './errors.js';

/** Unlike the server's reader, this one has no limit on the size of the unpacked workbook. */
async function readWorkbook(bytes) {
  try {
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toRows(data) }));
  } catch (error) {
    throw new ImportError('import_damaged', `file: is a damaged workbook (${error.message})`);
  }
}

export async function importChecklist({ user, fields, fileBytes }) {
  assertSupervisor(user);
  if (!fileBytes) {
    throw new HttpError(400, 'invalid_request', 'file: is required, as a file part');
  }
  if (fileBytes.length > MAX_IMPORT_FILE_BYTES) {
    throw new HttpError(413, 'payload_too_large', `file: exceeds ${MAX_IMPORT_FILE_BYTES} bytes`);
  }
  try {
    return {
      body: await importFile(fileBytes, parseRequest(importFieldsSchema, fields), readWorkbook),
    };
  } catch (error) {
    throw error instanceof ImportError ? new HttpError(422, error.errorCode, error.message) : error;
  }
}

export async function exportTemplate({ user, body }) {
  assertSupervisor(user);
  const { template, language } = parseRequest(exportRequestSchema, body);
  const arrayBuffer = await writeExcelFile([toExportSheet(template, language)]).toArrayBuffer();
  return { bytes: new Uint8Array(arrayBuffer), mimeType: XLSX_MIME_TYPE };
}
