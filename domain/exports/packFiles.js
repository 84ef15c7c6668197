// The uploaded files that belong in an audit pack. Each is `{ path, fileKey }`, where `fileKey` is
// `{ id, fileType, sha256 }`, or null if the file has not been uploaded. See rows.js for `context`.
import { version as getUuidVersion } from 'uuid';

import { createSlug } from '../fileNames.js';
import { getFileId } from '../inspections.js';
import { listShownPhotos } from '../markedPhotos.js';
import { listNumberedFindings } from '../report/numbering.js';
import { getItemNumber } from '../templates.js';
import { getDateInZone } from '../timeZones.js';

// Windows opens paths of up to 259 characters, including the directory that the pack is unpacked in.
const MAX_DIRECTORY_SLUG_LENGTH = 24;
const RANDOM_UUID_VERSION = 4;

function buildDirectoryName({ team, sites, zones }, { siteId, zoneId }, timestamp, suffixes) {
  const slugs = [sites.get(siteId), zones.get(zoneId)].map((location) =>
    createSlug(location?.name ?? '', MAX_DIRECTORY_SLUG_LENGTH),
  );
  return [getDateInZone(timestamp, team.timeZone), ...slugs, ...suffixes].filter(Boolean).join('_');
}

/** Returns a path such as Inspections/2027-01-07_Plant-North_Boiler-Room_4F9A2C. */
export function getInspectionDirectory(context, inspection) {
  const { getTerm } = context;
  const name = buildDirectoryName(context, inspection, inspection.completedAt, [
    // The part of the report number that follows its date.
    inspection.id.slice(0, 6).toUpperCase(),
    inspection.voidedAt && getTerm('exportFiles.path.voided'),
  ]);
  return `${getTerm('exportFiles.path.inspections')}/${name}`;
}

/** Returns a path such as Findings/2027-01-07_Plant-North_Boiler-Room_9c41e07b. */
export function getFindingDirectory(context, finding) {
  const name = buildDirectoryName(context, finding, finding.createdAt, [finding.id.slice(0, 8)]);
  return `${context.getTerm('exportFiles.path.findings')}/${name}`;
}

/** Returns a function that adds a number to a path that it has seen before, in any letter case. */
export function createPathDeduplicator() {
  const useCounts = new Map();
  return function deduplicatePath(path) {
    const useCount = (useCounts.get(path.toLowerCase()) ?? 0) + 1;
    useCounts.set(path.toLowerCase(), useCount);
    return useCount === 1 ? path : `${path}_${useCount}`;
  };
}

function toPhotoKey(record) {
  return record?.remotePath ? { id: record.id, fileType: 'photo', sha256: record.sha256 } : null;
}

function listPhotoFiles(pathPrefix, photos, findKey) {
  return photos.flatMap((photo, index) => {
    const basePath = `${pathPrefix}-${index + 1}`;
    const file = { path: `${basePath}.jpg`, fileKey: findKey(photo) };
    return photo.original
      ? [file, { path: `${basePath}_original.jpg`, fileKey: findKey(photo.original) }]
      : [file];
  });
}

/** Another derived id is that of a second completion's file; an upload without an id gets a random one. */
function findInspectionFileKey(inspection, fileType, inspectionFiles) {
  const candidates = inspectionFiles.filter(
    (file) => file.inspectionId === inspection.id && file.fileType === fileType,
  );
  return (
    candidates.find(({ id }) => id === getFileId(inspection, fileType)) ??
    candidates.find(({ id }) => getUuidVersion(id) === RANDOM_UUID_VERSION) ??
    null
  );
}

/**
 * Returns the report, signature and photos of `inspection`, in `directory`. `photosById` (its signed
 * photos), `unsignedPhotos` (its answers' other photos) and `inspectionFiles` hold the server's rows.
 */
export function listInspectionFiles({ t, getTerm }, inspection, stored) {
  const { directory, photosById, unsignedPhotos, inspectionFiles } = stored;
  const { content } = inspection;
  // The uploaded PDF normally predates the void, so it would pass for a valid report.
  const fileTypes = inspection.voidedAt ? ['signature'] : ['report', 'signature'];

  function findPhotoKey({ id, sha256 }) {
    const record = photosById.get(id);
    // An original has no signed hash if it had not reached the signer's phone.
    const isSignedFile = record && (sha256 === null || sha256 === record.sha256);
    return isSignedFile && [null, inspection.id].includes(record.inspectionId)
      ? toPhotoKey(record)
      : null;
  }

  // The server does not require the items' numbers to be distinct.
  const deduplicateName = createPathDeduplicator();
  const listOwnerFiles = (ownerName, photos) =>
    listPhotoFiles(
      `${directory}/${deduplicateName(ownerName)}_${getTerm('exportFiles.path.photo')}`,
      photos,
      findPhotoKey,
    );
  return [
    ...fileTypes.map((fileType) => ({
      path: `${directory}/${getTerm(`exportFiles.path.${fileType}`)}`,
      fileKey: findInspectionFileKey(inspection, fileType, inspectionFiles),
    })),
    ...listNumberedFindings(content).flatMap(({ findingNumber, photos }) =>
      listOwnerFiles(t('pdf.findingNumber', { findingNumber }), photos),
    ),
    ...content.items.flatMap((item) => listOwnerFiles(`Item-${getItemNumber(item)}`, item.photos)),
    ...listPhotoFiles(
      `${directory}/${getTerm('exportFiles.path.unsignedPhoto')}`,
      unsignedPhotos.filter(({ inspectionId }) => inspectionId === inspection.id),
      toPhotoKey,
    ),
  ];
}

/** Until its upload, the server knows of an unsigned photo only from its AuditEvents. */
function listAwaitedPhotos(photoEvents, photosById) {
  const listIds = (action) =>
    photoEvents.filter((event) => event.action === action).map((event) => event.entityId);
  const deletedIds = listIds('delete');
  return Array.from(new Set(listIds('create')), (id) => ({ id })).filter(
    ({ id }) => !photosById.has(id) && !deletedIds.includes(id),
  );
}

/**
 * Returns a finding's photos in `directory`, from its `photos` records and its `photoEvents`. It
 * omits those in the Set `signedPhotoIds`, which the pack has with their inspection.
 */
export function listFindingFiles({ getTerm }, { directory, photos, photoEvents, signedPhotoIds }) {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  const shownPhotos = listShownPhotos(photos.filter((photo) => photo.deletedAt === null));
  const originalIds = shownPhotos.map((photo) => photo.original?.id);
  const photosByName = {
    photo: shownPhotos.filter((photo) => photo.ownerType === 'finding'),
    closurePhoto: shownPhotos.filter((photo) => photo.ownerType !== 'finding'),
    awaitedPhoto: listAwaitedPhotos(photoEvents, photosById).filter(
      ({ id }) => !originalIds.includes(id),
    ),
  };
  return Object.entries(photosByName).flatMap(([name, namedPhotos]) =>
    listPhotoFiles(
      `${directory}/${getTerm(`exportFiles.path.${name}`)}`,
      namedPhotos.filter(({ id }) => !signedPhotoIds.has(id)),
      ({ id }) => toPhotoKey(photosById.get(id)),
    ),
  );
}
