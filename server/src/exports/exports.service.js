import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ConflictException, Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { MAX_CONCURRENT_EXPORTS } from '@rondalog/domain/exports/limits.js';
import { EXPORT_TYPES } from '@rondalog/domain/exports/messages.js';
import { getExportFileName } from '@rondalog/domain/fileNames.js';
import { Semaphore } from 'async-mutex';
import { EntityManager } from 'typeorm';

import { MediaStorageService } from '../media/mediaStorage.service.js';
import { generateAuditPack } from './auditPack.js';
import { loadExportContext } from './exportContext.js';
import { summarizeExport } from './summary.js';
import { generateWorkbook } from './workbook.js';

// All exports together leave the rest of the pool to sync.
const MAX_CONNECTIONS = 2;

const DISCONNECT_ERROR_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

const GENERATORS = { workbook: generateWorkbook, auditPack: generateAuditPack };

function setFileHeaders(response, context) {
  const siteName = context.sites.get(context.siteId)?.name;
  response.attachment(getExportFileName({ ...context, siteName }));
  response.type(EXPORT_TYPES[context.exportType].mimeType);
  // For nginx. Android ends a download that is silent for 10 seconds.
  response.setHeader('X-Accel-Buffering', 'no');
  response.flushHeaders();
}

/** An `exportRequest` is `{ exportType, user, query }`. */
@Injectable()
@Dependencies(EntityManager, MediaStorageService, ConfigService)
export class ExportsService {
  #runningRequests = new Set();

  constructor(manager, storage, configService) {
    const semaphore = new Semaphore(MAX_CONNECTIONS);
    this.manager = {
      query: (statement, parameters) =>
        semaphore.runExclusive(() => manager.query(statement, parameters)),
    };
    this.storage = storage;
    this.publicUrl = configService.get('PUBLIC_URL');
  }

  getSummary(exportRequest) {
    return this.#runWithContext(exportRequest, (context) => summarizeExport(context, this.storage));
  }

  /** A failure after the headers destroys the connection, and a disconnect ends the generator. */
  sendExport(exportRequest, response) {
    return this.#runWithContext(exportRequest, async (context) => {
      setFileHeaders(response, context);
      const chunks = GENERATORS[context.exportType](context, this.storage);
      await pipeline(Readable.from(chunks, { objectMode: false }), response).catch((error) => {
        if (!DISCONNECT_ERROR_CODES.includes(error.code)) {
          throw error;
        }
      });
    });
  }

  async #runWithContext(exportRequest, callback) {
    const { id, teamId } = exportRequest.user;
    const ownRequests = Array.from(this.#runningRequests).filter(({ user }) => user.id === id);
    if (ownRequests.length >= MAX_CONCURRENT_EXPORTS) {
      // Not a 429, whose Retry-After would also pause the phone's sync.
      throw new ConflictException(`The user has ${MAX_CONCURRENT_EXPORTS} exports running`, {
        errorCode: 'too_many_exports',
      });
    }
    this.#runningRequests.add(exportRequest);
    try {
      const scope = { manager: this.manager, teamId, publicUrl: this.publicUrl };
      return await callback(await loadExportContext(scope, exportRequest));
    } finally {
      this.#runningRequests.delete(exportRequest);
    }
  }
}
