import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import { checkLogoUpload, getLogoId } from '@rondalog/domain/logos.js';
import { EntityManager } from 'typeorm';

import { RefusalException } from '../http/exceptions.js';
import { findSignedIds } from '../inspections/signedRecords.js';
import { validateFile } from '../media/fileFormats.js';
import { MediaStorageService } from '../media/mediaStorage.service.js';
import { receiveMultipart } from '../media/multipart.js';

function getFileKey(teamId, id) {
  return { teamId, id, fileType: 'logo' };
}

/** A logo is a file with no row, so restoring an older database loses none that is still on disk. */
@Injectable()
@Dependencies(EntityManager, MediaStorageService)
export class LogosService {
  constructor(manager, storage) {
    this.manager = manager;
    this.storage = storage;
  }

  /** Stores the file of the multipart `request`, and returns its `{ id, sha256 }`. */
  receiveLogo(user, request) {
    const { teamId } = user;
    return this.storage.runWithTemporaryFile(teamId, async ({ filePath, fileHandle }) => {
      const { sha256 } = await receiveMultipart(request, fileHandle, () => MAX_UPLOAD_BYTES.logo);
      const dimensions = await validateFile({ filePath, fileHandle }, 'logo');
      const id = getLogoId(teamId, sha256);
      const signedIds = await findSignedIds({ manager: this.manager, teamId }, [id]);
      const refusal = checkLogoUpload(user, { ...dimensions, isSigned: signedIds.has(id) });
      if (refusal) {
        throw new RefusalException(refusal);
      }
      await fileHandle.sync();
      await this.storage.publishFiles([{ ...getFileKey(teamId, id), temporaryPath: filePath }]);
      return { id, sha256 };
    });
  }

  hasLogo(teamId, id) {
    return this.storage.hasFile(getFileKey(teamId, id));
  }

  openLogo(teamId, id) {
    if (!this.hasLogo(teamId, id)) {
      throw new NotFoundException('id: is not a logo of this team');
    }
    return this.storage.openFile(getFileKey(teamId, id));
  }
}
