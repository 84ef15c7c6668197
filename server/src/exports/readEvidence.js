import { groupRecordsBy } from '@rondalog/domain/collections.js';
import {
  createPathDeduplicator,
  getFindingDirectory,
  getInspectionDirectory,
  listFindingFiles,
  listInspectionFiles,
} from '@rondalog/domain/exports/packFiles.js';
import { buildVoidNotice } from '@rondalog/domain/exports/packTexts.js';
import { listSignedPhotoIds } from '@rondalog/domain/signedContent.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { buildSelectByIds, buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { Photo } from '../media/media.entities.js';
import { readEventsByOwnerId } from './readEvents.js';
import { readFindingBatches } from './readFindings.js';
import { readContentBatches } from './readInspections.js';

const SELECT_SIGNED_PHOTOS = buildSelectByIds(Photo, [
  'id',
  'inspectionId',
  'sha256',
  'remotePath',
]);

const SELECT_INSPECTION_FILES = `
  SELECT id, "inspectionId", "fileType", sha256 FROM inspection_files
  WHERE "teamId" = $1 AND "inspectionId" = ANY ($2) ORDER BY "receivedAt", id`;

const SELECT_FINDING_PHOTOS = `
  SELECT ${buildSelectList(Photo, FIELD_NAMES.photos)} FROM photos
  WHERE "inspectionId" IS NULL AND "ownerId" = ANY ($2) AND ${TEAM_FILTER} ORDER BY "updatedAt", id`;

// $3 has the ids of the signed photos.
const SELECT_UNSIGNED_ANSWER_PHOTOS = `
  SELECT id, "inspectionId", sha256, "remotePath" FROM photos
  WHERE "inspectionId" = ANY ($2) AND id <> ALL ($3) AND "deletedAt" IS NULL AND ${TEAM_FILTER}
  ORDER BY "updatedAt", id`;

/** Returns the server's rows for the files of `inspections`, as listInspectionFiles takes them. */
async function readFileRows({ manager, teamId }, inspections, signedPhotoIds) {
  const parameters = [teamId, inspections.map(({ id }) => id)];
  const photos = await manager.query(SELECT_SIGNED_PHOTOS, [teamId, signedPhotoIds]);
  return {
    photosById: new Map(photos.map((photo) => [photo.id, photo])),
    unsignedPhotos: await manager.query(SELECT_UNSIGNED_ANSWER_PHOTOS, [
      ...parameters,
      signedPhotoIds,
    ]),
    inspectionFiles: await manager.query(SELECT_INSPECTION_FILES, parameters),
  };
}

async function* readSignedFiles(context, { deduplicatePath, signedPhotoIds, logosById }) {
  for await (const inspections of readContentBatches(context, context.inspectionKeys)) {
    const photoIds = inspections.flatMap(({ content }) => listSignedPhotoIds(content));
    const fileRows = await readFileRows(context, inspections, photoIds);
    photoIds.forEach((id) => signedPhotoIds.add(id));
    for (const inspection of inspections) {
      const directory = deduplicatePath(getInspectionDirectory(context, inspection));
      const { logo } = inspection.content.team;
      if (logo) {
        logosById.set(logo.id, logo);
      }
      const contentPath = `${directory}/${context.getTerm('exportFiles.path.signedContent')}`;
      yield { path: contentPath, text: inspection.signedContent };
      if (inspection.voidedAt) {
        const noticePath = `${directory}/${context.getTerm('exportFiles.path.voided')}.txt`;
        yield { path: noticePath, text: buildVoidNotice(context, inspection) };
      }
      yield* listInspectionFiles(context, inspection, { directory, ...fileRows });
    }
  }
}

async function* readFindingFiles(context, { deduplicatePath, signedPhotoIds }) {
  for await (const findings of readFindingBatches(context)) {
    const findingIds = findings.map(({ id }) => id);
    const photos = await context.manager.query(SELECT_FINDING_PHOTOS, [context.teamId, findingIds]);
    const photosByOwnerId = groupRecordsBy(photos, 'ownerId');
    const eventsByOwnerId = await readEventsByOwnerId(context, findings, ['photos']);
    for (const finding of findings) {
      yield* listFindingFiles(context, {
        directory: deduplicatePath(getFindingDirectory(context, finding)),
        photos: photosByOwnerId.get(finding.id) ?? [],
        photoEvents: eventsByOwnerId.get(finding.id) ?? [],
        signedPhotoIds,
      });
    }
  }
}

/**
 * Yields each signed content and void notice of an audit pack as `{ path, text }`, and each uploaded
 * file as `{ path, fileKey }`, whose `fileKey` is null if the server has not received it.
 */
export async function* readEvidenceFiles(context, storage) {
  const state = {
    deduplicatePath: createPathDeduplicator(),
    signedPhotoIds: new Set(),
    logosById: new Map(),
  };
  yield* readSignedFiles(context, state);
  yield* readFindingFiles(context, state);
  for (const logo of state.logosById.values()) {
    // A logo has no row.
    const fileKey = { ...logo, teamId: context.teamId, fileType: 'logo' };
    yield { path: `Logos/${logo.id}.png`, fileKey: storage.hasFile(fileKey) ? fileKey : null };
  }
}
