import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { canSeeInspection } from '@rondalog/domain/permissions.js';
import { canDownloadPhoto } from '@rondalog/domain/sync/uploads.js';
import { EntityManager } from 'typeorm';

import { findRecord } from '../sync/syncedTables.js';
import { InspectionFile } from './media.entities.js';
import { MediaStorageService } from './mediaStorage.service.js';

/** One message for every cause, so that the reply does not show whether the file exists. */
function assertFound(condition) {
  if (!condition) {
    throw new NotFoundException('id: is not a file that the user may see');
  }
}

/** Each method returns a StreamableFile. */
@Injectable()
@Dependencies(EntityManager, MediaStorageService)
export class DownloadService {
  constructor(manager, storage) {
    this.manager = manager;
    this.storage = storage;
  }

  async openPhoto(user, id) {
    const { teamId } = user;
    const scope = { manager: this.manager, teamId };
    const photo = await findRecord(scope, 'photos', id);
    assertFound(photo?.remotePath);
    const owner = photo.inspectionId
      ? await findRecord(scope, 'inspections', photo.inspectionId)
      : await findRecord(scope, 'findings', photo.ownerId);
    assertFound(canDownloadPhoto(user, photo, owner));
    return this.storage.openFile({ teamId, id, fileType: 'photo', sha256: photo.sha256 });
  }

  async openInspectionFile(user, id) {
    const { teamId } = user;
    const scope = { manager: this.manager, teamId };
    const file = await this.manager.findOneBy(InspectionFile, { teamId, id });
    assertFound(file);
    assertFound(canSeeInspection(user, await findRecord(scope, 'inspections', file.inspectionId)));
    return this.storage.openFile(file);
  }
}
