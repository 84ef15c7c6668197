import {
  Injectable,
  PayloadTooLargeException,
  StreamableFile,
  UnprocessableEntityException,
} from '@nestjs/common';
import { ImportError } from '@rondalog/domain/import/errors.js';
import { toExportSheet } from '@rondalog/domain/import/exportSheet.js';
import { importFile } from '@rondalog/domain/import/importFile.js';
import { MAX_IMPORT_FILE_BYTES } from '@rondalog/domain/import/limits.js';
import { importFieldsSchema, XLSX_MIME_TYPE } from '@rondalog/domain/import/messages.js';
import writeExcelFile from 'write-excel-file/node';

import { InvalidRequestException } from '../http/exceptions.js';
import { receiveMultipart } from '../media/multipart.js';
import { readWorkbook } from './readWorkbook.js';

const SIZE_REMEDY = "Remove its pictures, or copy the checklist's cells to a new workbook.";

async function receiveUpload(request) {
  const chunks = [];
  const memoryFile = { appendFile: (chunk) => chunks.push(chunk) };
  const { fields } = await receiveMultipart(request, memoryFile, () => MAX_IMPORT_FILE_BYTES);
  const result = importFieldsSchema.safeParse(fields);
  if (!result.success) {
    throw new InvalidRequestException(result.error.issues);
  }
  return { bytes: Buffer.concat(chunks), fields: result.data };
}

@Injectable()
export class TemplatesService {
  async importChecklist(request) {
    try {
      const { bytes, fields } = await receiveUpload(request);
      return await importFile(bytes, fields, readWorkbook);
    } catch (error) {
      if (error instanceof ImportError) {
        throw new UnprocessableEntityException(error.message, { errorCode: error.errorCode });
      }
      if (error instanceof PayloadTooLargeException) {
        throw new PayloadTooLargeException(`${error.message}. ${SIZE_REMEDY}`);
      }
      throw error;
    }
  }

  async exportTemplate(template, language) {
    const bytes = await writeExcelFile([toExportSheet(template, language)]).toBuffer();
    return new StreamableFile(bytes, { type: XLSX_MIME_TYPE });
  }
}
