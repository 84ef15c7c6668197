import { In } from 'typeorm';

import { buildSelectByIds, findRowsById } from '../database/sql.js';
import { Inspection } from '../inspections/inspection.entities.js';
import { findSignedIds } from '../inspections/signedRecords.js';
import { findInspectionFiles } from '../media/inspectionFiles.js';
import { findRecords } from '../sync/syncedTables.js';
import { PurgeCandidate } from './purge.entities.js';

const SELECT_INSPECTIONS = buildSelectByIds(Inspection, ['id', 'deletedAt']);

function getFileState({ id, sha256 }, { photos, inspections, inspectionFiles, signedIds }) {
  const photo = photos.get(id);
  const isSigned = signedIds.has(id);
  if (photo?.sha256 !== sha256) {
    // A signed photo has no row after a restore, and this may be its only copy.
    return isSigned || inspectionFiles.get(id)?.sha256 === sha256 ? 'used' : 'orphaned';
  }
  if (!photo.remotePath) {
    return isSigned ? 'restorable' : 'orphaned';
  }
  // A deleted finding does not count, because a push can restore it at any time.
  const isDeleted = photo.deletedAt || inspections.get(photo.inspectionId)?.deletedAt;
  return isDeleted && !isSigned ? 'deleted' : 'used';
}

/**
 * Returns each of a team's `files` (`{ fileName, id, sha256 }`) with its `photo` record and its
 * PurgeCandidate as `candidate`, if it has them, and with its `state`:
 * - `used`: a live row or a completion refers to it;
 * - `deleted`: its photo, or that photo's draft, is deleted, and no completion names it;
 * - `orphaned`: no row refers to it;
 * - `restorable`: its photo was purged, and a completion has named it since.
 */
export async function readFileStates(scope, files) {
  const ids = files.map(({ id }) => id);
  const photos = await findRecords(scope, 'photos', ids);
  const inspectionIds = new Set(Array.from(photos.values(), (photo) => photo.inspectionId));
  const stored = {
    photos,
    inspections: await findRowsById(scope, SELECT_INSPECTIONS, Array.from(inspectionIds)),
    inspectionFiles: await findInspectionFiles(scope, ids),
    signedIds: await findSignedIds(scope, ids),
  };
  const candidates = await scope.manager.findBy(PurgeCandidate, {
    teamId: scope.teamId,
    fileName: In(files.map(({ fileName }) => fileName)),
  });
  return files.map((file) => ({
    ...file,
    photo: photos.get(file.id),
    candidate: candidates.find(({ fileName }) => fileName === file.fileName),
    state: getFileState(file, stored),
  }));
}
