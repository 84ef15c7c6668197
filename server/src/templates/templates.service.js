import {
  Injectable,
  PayloadTooLargeException,
  StreamableFile,
  UnprocessableEntityException,
} from '@nestjs/common';
import { toExportSheet } from '@rondalog/domain/import/exportSheet.js';
import { MAX_IMPORT_FILE_BYTES } from '@rondalog/domain/import/limits.js';
import { importFieldsSchema, XLSX_MIME_TYPE } from '@rondalog/domain/import/messages.js';
import { Piscina } from 'piscina';
import writeExcelFile from 'write-excel-file/node';

import { InvalidRequestException } from '../http/exceptions.js';
import { receiveMultipart } from '../media/multipart.js';

const SIZE_REMEDY = "Remove its pictures, or copy the checklist's cells to a new workbook.";

// Imports are rare, so the thread starts on demand, and ends when idle to release its memory.
const IMPORT_POOL_OPTIONS = {
  filename: new URL('importWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
};
// Includes the wait for the thread. If the thread crashes, Piscina leaves the queued imports waiting.
const IMPORT_TIMEOUT_MS = 60_000;

function addSizeRemedy(error) {
  throw error instanceof PayloadTooLargeException
    ? new PayloadTooLargeException(`${error.message}. ${SIZE_REMEDY}`)
    : error;
}

async function receiveUpload(request) {
  const chunks = [];
  const memoryFile = { appendFile: (chunk) => chunks.push(chunk) };
  const { fields } = await receiveMultipart(request, memoryFile, () => MAX_IMPORT_FILE_BYTES).catch(
    addSizeRemedy,
  );
  const result = importFieldsSchema.safeParse(fields);
  if (!result.success) {
    throw new InvalidRequestException(result.error.issues);
  }
  return { bytes: Buffer.concat(chunks), fields: result.data };
}

@Injectable()
export class TemplatesService {
  #importPool = new Piscina(IMPORT_POOL_OPTIONS);

  async importChecklist(request) {
    const upload = await receiveUpload(request);
    const signal = AbortSignal.timeout(IMPORT_TIMEOUT_MS);
    const { checklist, refusal } = await this.#importPool.run(upload, { signal });
    if (refusal) {
      throw new UnprocessableEntityException(refusal.message, { errorCode: refusal.errorCode });
    }
    return checklist;
  }

  async exportTemplate(template, language) {
    const bytes = await writeExcelFile([toExportSheet(template, language)]).toBuffer();
    return new StreamableFile(bytes, { type: XLSX_MIME_TYPE });
  }

  async onApplicationShutdown() {
    await this.#importPool.destroy();
  }
}
