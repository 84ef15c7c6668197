import { listFieldValues } from '@rondalog/domain/collections.js';

import { waitForStatements } from '../database/pipeline.js';
import { findSignedIds } from '../inspections/signedRecords.js';
import { findCheckpoints } from '../sync/checkpoints.js';
import { findRelatedRecords } from '../sync/syncedTables.js';
import { findInspectionFiles } from './inspectionFiles.js';

const ENTITY_TYPES = ['photos', 'answers', 'inspections', 'findings'];

/** Returns what decideUpload needs to know for each of `uploads`, as Maps and Sets by id. */
export async function readUploadData(scope, uploads) {
  const photoUploads = uploads.filter((upload) => upload.fileType === 'photo');
  const fileUploads = uploads.filter((upload) => upload.fileType !== 'photo');
  const photoIds = ['id', 'originalPhotoId'].flatMap((name) => listFieldValues(photoUploads, name));
  const inspectionFiles = await findInspectionFiles(scope, listFieldValues(fileUploads, 'id'));

  function listIds(entityType, { photos, answers }) {
    if (entityType === 'photos') {
      return photoIds;
    }
    const records = [
      ...uploads,
      ...inspectionFiles.values(),
      ...photos.values(),
      ...answers.values(),
    ];
    return listFieldValues(records, entityType === 'inspections' ? 'inspectionId' : 'ownerId');
  }

  const [recordsByType, signedIds, checkpoints] = await waitForStatements([
    findRelatedRecords(scope, ENTITY_TYPES, listIds),
    findSignedIds(scope, photoIds),
    findCheckpoints(scope, listFieldValues(uploads, 'checkpointId')),
  ]);
  return { ...recordsByType, inspectionFiles, signedIds, checkpoints };
}
