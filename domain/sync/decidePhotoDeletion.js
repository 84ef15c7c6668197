import { applyRecord, DEFERRED, refuseNotInspector, reportConflict } from './decisions.js';
import { mergeRecords } from './merge.js';
import { findPhotoOwner } from './uploads.js';

/** A close in this push does not protect a photo: its sender deleted the photo before closing. */
function isPhotoProtected({ id, ownerType, ownerId }, { initial, current }) {
  return (
    current.signedIds.has(id) ||
    (ownerType !== 'answer' && initial.findings.get(ownerId)?.status === 'closed')
  );
}

export function decidePhotoDeletion(tombstone, state) {
  const { user, current } = state;
  const stored = current.photos.get(tombstone.id);
  const isAnswerPhoto = (stored ?? tombstone).ownerType === 'answer';
  const owner = findPhotoOwner(stored ?? tombstone, current);
  if (!owner) {
    return DEFERRED;
  }
  if (isAnswerPhoto && owner.inspectorId !== user.id) {
    return refuseNotInspector();
  }
  if (!stored) {
    const inspectionId = isAnswerPhoto ? owner.id : null;
    return applyRecord({ ...tombstone, inspectionId, remotePath: null, isSigned: false });
  }
  if (!stored.deletedAt && isPhotoProtected(stored, state)) {
    return reportConflict('photo_protected');
  }
  return applyRecord(mergeRecords('photos', stored, tombstone));
}

/** Extends the applied `tombstone` to the photo's marked copies, which its sender may not know of. */
export function deleteMarkedCopies(tombstone, state) {
  const { photos } = state.current;
  const original = photos.get(tombstone.id);
  if (isPhotoProtected(original, state)) {
    return;
  }
  for (const photo of photos.values()) {
    if (photo.originalPhotoId === original.id && photo.ownerId === original.ownerId) {
      photos.set(photo.id, mergeRecords('photos', photo, tombstone));
    }
  }
}
