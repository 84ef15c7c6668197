// A marked copy is a photo record with an `originalPhotoId`. An original and its copies are the
// versions of one photo.

export function getOriginalPhotoId(photo) {
  return photo.originalPhotoId ?? photo.id;
}

/** Returns those of `records` that are versions of the photo of which `photoId` is one. */
export function listPhotoVersions(records, photoId) {
  const originalPhotoId = records.find(({ id }) => id === photoId)?.originalPhotoId ?? photoId;
  return records.filter((record) => getOriginalPhotoId(record) === originalPhotoId);
}

/** A copy in a finding draft has no `updatedAt` yet, and is the latest. The id breaks a tie. */
function selectLaterCopy(first, second) {
  if (!first.updatedAt || !second.updatedAt) {
    return first.updatedAt ? second : first;
  }
  return second.updatedAt + second.id > first.updatedAt + first.id ? second : first;
}

function toShownPhoto(versions) {
  const original = versions.find((version) => !version.originalPhotoId);
  const copies = versions.filter((version) => version.originalPhotoId);
  if (copies.length === 0) {
    return original;
  }
  const copy = copies.reduce(selectLaterCopy);
  if (!original) {
    return { ...copy, original: { id: copy.originalPhotoId, sha256: null } };
  }
  return { ...copy, takenAt: original.takenAt, captureSource: original.captureSource, original };
}

/**
 * Returns one entry for each photo among the undeleted `records`: its original, or its latest marked
 * copy with that `original`. An original that has not arrived has only its `id` and a null `sha256`.
 */
export function listShownPhotos(records) {
  const versionsByKey = new Map();
  for (const record of records) {
    // The server cannot check the owner of a copy that arrives before its original.
    const key = `${record.ownerType}/${record.ownerId}/${getOriginalPhotoId(record)}`;
    versionsByKey.set(key, [...(versionsByKey.get(key) ?? []), record]);
  }
  return Array.from(versionsByKey.values(), toShownPhoto);
}
