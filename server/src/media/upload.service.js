import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import {
  buildUploadReply,
  fileUploadSchema,
  photoUploadSchema,
} from '@rondalog/domain/sync/uploads.js';
import { EntityManager } from 'typeorm';

import { InvalidRequestException } from '../http/exceptions.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { validateFile } from './fileFormats.js';
import { saveInspectionFileRow, savePhotoRow } from './mediaRows.js';
import { MediaStorageService } from './mediaStorage.service.js';
import { receiveMultipart } from './multipart.js';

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
  }

  receivePhoto(user, request) {
    return this.#receiveUpload(user, request, {
      schema: photoUploadSchema,
      getFileType: () => 'photo',
      saveRow: savePhotoRow,
    });
  }

  receiveInspectionFile(user, request) {
    return this.#receiveUpload(user, request, {
      schema: fileUploadSchema,
      // Until the field arrives, the file may be a report, which has the higher limit.
      getFileType: ({ fileType }) => (fileType === 'signature' ? 'signature' : 'report'),
      saveRow: saveInspectionFileRow,
    });
  }

  /** No database connection is held while the file arrives. The row commits once it is durable. */
  #receiveUpload(user, request, { schema, getFileType, saveRow }) {
    const { teamId } = user;
    const getMaxBytes = (fields) => MAX_UPLOAD_BYTES[getFileType(fields)];
    return this.storage.runWithTemporaryFile(teamId, async ({ filePath, fileHandle }) => {
      const { fields, sha256 } = await receiveMultipart(request, fileHandle, getMaxBytes);
      const upload = parseUpload(schema, fields);
      const fileType = getFileType(upload);
      const [dimensions] = await Promise.all([
        validateFile({ filePath, fileHandle }, fileType),
        fileHandle.sync(),
      ]);

      const { id, checkpointId } = upload;
      return runTeamWrite(this.manager, { teamId, checkpointId }, async (teamWrite) => {
        const row = await saveRow(teamWrite, { user, upload, file: { sha256, ...dimensions } });
        // A repeat with the same content is also published, which replaces a file that was lost.
        if (row.sha256 === sha256) {
          await this.storage.publishFile(filePath, { teamId, id, fileType, sha256 });
        }
        return buildUploadReply(row, teamWrite.newCheckpointId);
      });
    });
  }
}
