// A file is removed only after no row has referred to it for days. A backup that dumps the database
// and then copies the media directory therefore finds the file of every row.
import { In } from 'typeorm';

import { getPhotoRemotePath } from '../media/decideUpload.js';
import { saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { readFileStates } from './fileStates.js';
import { PurgeCandidate } from './purge.entities.js';
import { PURGED_PHOTO_RETENTION_MS, UNUSED_FILE_RETENTION_MS } from './retention.js';

const ACTIONS_AT_EXPIRY = { deleted: 'purgePhoto', orphaned: 'removeFile' };

/** Returns the name of the step that a file from readFileStates needs now, or null. */
function getAction({ state, candidate }) {
  if (state === 'used') {
    return candidate ? 'cancelRetention' : null;
  }
  if (state === 'restorable') {
    return 'restorePhoto';
  }
  if (candidate?.state !== state) {
    return 'startRetention';
  }
  return candidate.expiresAt <= new Date() ? ACTIONS_AT_EXPIRY[state] : null;
}

async function startRetention({ manager, teamId }, files, durationMs) {
  const expiresAt = new Date(Date.now() + durationMs);
  const candidates = files.map(({ fileName, state }) => ({ teamId, fileName, state, expiresAt }));
  await manager.upsert(PurgeCandidate, candidates, ['teamId', 'fileName']);
}

async function cancelRetention({ manager, teamId }, files) {
  const fileNames = files.map(({ fileName }) => fileName);
  await manager.delete(PurgeCandidate, { teamId, fileName: In(fileNames) });
}

/** Makes each photo a tombstone without a file, to which an upload can add the file again. */
async function purgePhotos(teamWrite, files) {
  const tombstones = files.map(({ photo }) => ({
    ...photo,
    deletedAt: photo.deletedAt ?? new Date().toISOString(),
    remotePath: null,
  }));
  const orphanedFiles = files.map((file) => ({ ...file, state: 'orphaned' }));
  await saveRecords(teamWrite, 'photos', tombstones);
  await startRetention(teamWrite, orphanedFiles, PURGED_PHOTO_RETENTION_MS);
}

async function restorePhotos(teamWrite, files) {
  const photos = files.map(({ photo }) => ({
    ...photo,
    deletedAt: null,
    remotePath: getPhotoRemotePath(photo.id),
    isSigned: photo.ownerType === 'finding',
  }));
  await saveRecords(teamWrite, 'photos', photos);
}

async function applyActions(teamWrite, storage, files) {
  const selectFiles = (action) => files.filter((file) => getAction(file) === action);
  await cancelRetention(teamWrite, selectFiles('cancelRetention'));
  await startRetention(teamWrite, selectFiles('startRetention'), UNUSED_FILE_RETENTION_MS);
  await restorePhotos(teamWrite, selectFiles('restorePhoto'));
  await purgePhotos(teamWrite, selectFiles('purgePhoto'));
  for (const { fileName } of selectFiles('removeFile')) {
    await storage.removeFile(teamWrite.teamId, fileName);
  }
}

/** Takes each file of team `teamId` in the MediaStorageService `storage` one step further. */
export async function purgeFiles({ manager, teamId }, storage) {
  for await (const batch of storage.listFileBatches(teamId)) {
    const dueFiles = (await readFileStates({ manager, teamId }, batch)).filter(getAction);
    if (dueFiles.length > 0) {
      // The states are read again under the team's lock, which uploads and completions also hold.
      await runTeamWrite(manager, { teamId }, async (teamWrite) =>
        applyActions(teamWrite, storage, await readFileStates(teamWrite, dueFiles)),
      );
    }
  }
}
