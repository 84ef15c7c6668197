import {
  keepPreviousData,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { getPhotoUploadStates } from '../database/syncOverview.js';
import { removePhoto } from '../operations/photos.js';
import { attachPhotos, pickAndAttachPhotos } from '../operations/pickPhotos.js';
import { useOperation } from './mutations.js';
import { invalidateDatabaseQueries, useDatabaseQuery } from './queries.js';

const ADD_PHOTOS_KEY = ['addPhotos'];

/** Returns the result of getPhotoUploadStates for `photos`, which is empty while it loads. */
export function usePhotoUploadStates(photos) {
  const photoIds = photos.map((photo) => photo.id);
  const loadStates = (database) => getPhotoUploadStates(database, photoIds);
  const options = { placeholderData: keepPreviousData };
  return useDatabaseQuery(['photoUploadStates', photoIds], loadStates, options).data ?? {};
}

/**
 * Attaches `{ pickId, owner, images }`. If some fail, the error banner offers to retry those. The
 * mutation is not exclusive, because one Retry can cover several picks.
 */
export function useAttachImages() {
  const session = useSession();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { mutate } = useMutation({
    mutationKey: ADD_PHOTOS_KEY,
    mutationFn: (input) => attachPhotos(session, input),
    onError: (error, { owner }) => offerRetry(error, owner),
    onSettled: () => invalidateDatabaseQueries(queryClient),
  });

  function offerRetry(error, owner) {
    const { pickId, failedImages: images } = error.details ?? {};
    showError(error, { onRetry: images && (() => mutate({ pickId, owner, images })) });
  }

  return { mutate, offerRetry };
}

function isSameOwner(first, second) {
  return ['inspectionId', 'itemId', 'findingId'].every((key) => first[key] === second[key]);
}

/** Returns true while photos are being added to `owner`, or to any owner if it is omitted. */
export function useIsSavingPhotos(owner) {
  const predicate = ({ state }) => !owner || isSameOwner(state.variables.owner, owner);
  return useIsMutating({ mutationKey: ADD_PHOTOS_KEY, predicate }) > 0;
}

/** Returns the state and actions of the camera and gallery buttons of a photo `owner`. */
export function usePhotoPicker(owner) {
  const { photoPicker } = useSession();
  const { showError } = useFeedback();
  const attachImages = useAttachImages();
  const isSaving = useIsSavingPhotos(owner);
  const galleryDenial = useQuery({
    queryKey: ['isGalleryDenied'],
    queryFn: () => photoPicker.isGalleryDenied(),
    refetchOnMount: false,
  });
  const pickMutation = useOperation(pickAndAttachPhotos, {
    mutationKey: ADD_PHOTOS_KEY,
    onSuccess: (status) => status === 'denied' && galleryDenial.refetch(),
    onError: (error) => attachImages.offerRetry(error, owner),
  });

  return {
    isCameraDenied:
      pickMutation.data === 'denied' && pickMutation.variables.captureSource === 'camera',
    isGalleryAvailable: !galleryDenial.data,
    isCancelled: pickMutation.data === 'cancelled',
    isSaving,
    openCamera: () => pickMutation.mutate({ owner, captureSource: 'camera' }),
    openGallery: () => pickMutation.mutate({ owner, captureSource: 'gallery' }),
    openSettings: () => photoPicker.openSettings().catch(showError),
  };
}

export function useRemovePhoto() {
  return useOperation(removePhoto);
}
