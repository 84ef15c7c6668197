import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { listFieldValues } from '@rondalog/domain/collections.js';
import { MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import {
  buildUploadReply,
  fileUploadSchema,
  photoUploadSchema,
} from '@rondalog/domain/sync/uploads.js';
import { EntityManager } from 'typeorm';

import { waitForStatements } from '../database/pipeline.js';
import { InvalidRequestException, RefusalException } from '../http/exceptions.js';
import { saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { createBatchQueue } from './batchQueue.js';
import { decideUpload } from './decideUpload.js';
import { validateFile } from './fileFormats.js';
import { insertInspectionFiles } from './inspectionFiles.js';
import { MediaStorageService } from './mediaStorage.service.js';
import { receiveMultipart } from './multipart.js';
import { readUploadData } from './uploadReads.js';

function parseUpload(schema, fields) {
  const { success, data, error } = schema.safeParse(fields);
  if (!success) {
    throw new InvalidRequestException(error.issues);
  }
  return { ...data, id: data.id ?? randomUUID() };
}

/** Each method reads a multipart request and returns the result of buildUploadReply. */
@Injectable()
@Dependencies(EntityManager, MediaStorageService)
export class UploadService {
  constructor(manager, storage) {
    this.manager = manager;
    this.storage = storage;
    // A team's concurrent uploads share one lock, one sync of the directory and one commit.
    this.enqueueUpload = createBatchQueue((teamId, batch) => this.#storeUploads(teamId, batch));
  }

  receivePhoto(user, request) {
    return this.#receiveUpload(user, request, {
      schema: photoUploadSchema,
      getFileType: () => 'photo',
    });
  }

  receiveInspectionFile(user, request) {
    return this.#receiveUpload(user, request, {
      schema: fileUploadSchema,
      // Until the field arrives, the file may be a report, which has the higher limit.
      getFileType: ({ fileType }) => (fileType === 'signature' ? 'signature' : 'report'),
    });
  }

  /** No database connection is held while the file arrives. */
  #receiveUpload(user, request, { schema, getFileType }) {
    const { teamId } = user;
    const getMaxBytes = (fields) => MAX_UPLOAD_BYTES[getFileType(fields)];
    return this.storage.runWithTemporaryFile(teamId, async ({ filePath, fileHandle }) => {
      const { fields, sha256 } = await receiveMultipart(request, fileHandle, getMaxBytes);
      const fileType = getFileType(fields);
      const upload = { ...parseUpload(schema, fields), fileType };
      const [dimensions] = await Promise.all([
        validateFile({ filePath, fileHandle }, fileType),
        fileHandle.sync(),
      ]);
      const file = {
        teamId,
        id: upload.id,
        fileType,
        sha256,
        temporaryPath: filePath,
        ...dimensions,
      };
      const { refusal, reply } = await this.enqueueUpload(teamId, { user, upload, file });
      if (refusal) {
        throw new RefusalException(refusal);
      }
      return reply;
    });
  }

  /** Returns a `refusal` or a `reply` for each upload in `batch`. Rows commit once their files are durable. */
  #storeUploads(teamId, batch) {
    const uploads = batch.map(({ upload }) => upload);
    const readStored = (scope) => readUploadData(scope, uploads);
    return runTeamWrite(this.manager, { teamId, readStored }, async (teamWrite, current) => {
      const { receivedAt, newCheckpointId } = teamWrite;
      const decisions = batch.map((received) => decideUpload(received, current, receivedAt));
      if (decisions.every(({ refusal }) => refusal)) {
        // Discards the new checkpoint. CHAIN leaves an empty transaction for runTeamWrite to commit.
        await teamWrite.manager.query('ROLLBACK AND CHAIN');
        return decisions;
      }
      // A repeat with the same content is also published, which replaces a file that was lost.
      const acceptedFiles = batch
        .map(({ file }) => file)
        .filter((file, index) => file.sha256 === decisions[index].row?.sha256);
      await waitForStatements([
        saveRecords(teamWrite, 'photos', listFieldValues(decisions, 'newPhoto')),
        insertInspectionFiles(teamWrite, listFieldValues(decisions, 'newInspectionFile')),
        this.storage.publishFiles(acceptedFiles),
      ]);
      return decisions.map(({ refusal, row }) =>
        refusal ? { refusal } : { reply: buildUploadReply(row, newCheckpointId) },
      );
    });
  }
}
