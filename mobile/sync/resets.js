import { markAllPlanFieldsEdited } from '../database/actionPlans.js';
import { deleteOthersAnswers } from '../database/answers.js';
import { listInspectionHeaders } from '../database/inspections.js';
import { listAllPhotos, markLivePhotosSynced } from '../database/photos.js';
import { restartPull, updateSyncPosition } from '../database/syncPosition.js';
import { replaceSyncState } from '../database/syncStates.js';
import { queueFileUpload, queuePhotoUploads } from '../database/uploads.js';
import { deleteOtherUsers } from '../database/users.js';
import { listOthersVoids } from '../database/voids.js';
import { dropInspections, dropPhotos, dropRows } from './dropRecords.js';
import { queueLogoResends } from './logoResends.js';
import { requeueRefusedRecords } from './refusals.js';

/**
 * Returns true for a photo on a colleague's answer. If the phone lacks the inspection, a photo with
 * a file is the user's own: a colleague's is downloaded only from its inspection.
 */
function isOthersPhoto({ ownerType, inspectorId, localUri }, userId) {
  if (ownerType !== 'answer') {
    return false;
  }
  return inspectorId ? inspectorId !== userId : !localUri;
}

/** Drops what only the previous role could see, and pulls again what the new `role` can. */
export async function resetForRole(edit, role) {
  const { userId } = edit;
  const photos = await listAllPhotos(edit);
  const inspections = await listInspectionHeaders(edit);
  await dropPhotos(
    edit,
    photos.filter((photo) => isOthersPhoto(photo, userId)),
  );
  await dropInspections(
    edit,
    inspections.filter(({ inspectorId }) => inspectorId !== userId),
  );
  await deleteOthersAnswers(edit, userId);
  await dropRows(edit, 'voids', await listOthersVoids(edit, userId));
  await requeueRefusedRecords(edit);
  await restartPull(edit);
  await updateSyncPosition(edit, { role });
}

async function resendPhotos(edit) {
  const photos = await listAllPhotos(edit);
  const isResendable = (photo) =>
    !isOthersPhoto(photo, edit.userId) && (photo.localUri !== null || photo.deletedAt !== null);
  const uploadablePhotos = photos.filter((photo) => isResendable(photo) && photo.localUri);
  await dropPhotos(
    edit,
    photos.filter((photo) => !isResendable(photo)),
  );
  await queuePhotoUploads(
    edit,
    uploadablePhotos.map((photo) => photo.id),
  );
}

async function resendInspections(edit) {
  const inspections = await listInspectionHeaders(edit);
  const isOwn = (inspection) => inspection.inspectorId === edit.userId;
  const isResendable = (inspection) =>
    inspection.status === 'completed' ? inspection.hasContent : isOwn(inspection);
  await dropInspections(
    edit,
    inspections.filter((inspection) => !isResendable(inspection)),
  );
  await deleteOthersAnswers(edit, edit.userId);
  for (const inspection of inspections.filter(isResendable).filter(isOwn)) {
    if (inspection.signaturePath) {
      await queueFileUpload(edit, inspection, 'signature');
    }
    if (inspection.reportPath) {
      await queueFileUpload(edit, inspection, 'report');
    }
  }
}

/**
 * For a server that was restored from a backup: queues every record that the phone holds in full
 * and every file that it may upload, drops the other rows, and pulls from the beginning.
 */
export async function resetForRestoredServer(edit) {
  await resendPhotos(edit);
  await resendInspections(edit);
  await queueLogoResends(edit);
  await deleteOtherUsers(edit, edit.userId);
  await requeueRefusedRecords(edit);
  await replaceSyncState(edit, 'synced', 'resend');
  await markAllPlanFieldsEdited(edit);
  // An upload, not a push, restores a photo that is not deleted.
  await markLivePhotosSynced(edit);
  await restartPull(edit);
  await updateSyncPosition(edit, { checkpointId: null });
}
