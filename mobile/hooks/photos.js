import { useIsMutating, useQuery } from '@tanstack/react-query';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { getPhotoPath } from '../operations/mediaFiles.js';
import { removePhoto } from '../operations/photos.js';
import { attachPhotos, pickAndAttachPhotos } from '../operations/pickPhotos.js';
import { useOperation } from './mutations.js';

const ADD_PHOTOS_KEY = ['addPhotos'];

export function usePhotoUri(photoId) {
  const { fileStorage, userId } = useSession();
  return fileStorage.getUri(getPhotoPath(userId, photoId));
}

/** Attaches `{ owner, images }`. If some fail, the error banner offers to retry those. */
export function useAttachImages() {
  const { showError } = useFeedback();
  const mutation = useOperation(attachPhotos, {
    mutationKey: ADD_PHOTOS_KEY,
    onError: (error, { owner }) => offerRetry(error, owner),
  });

  function offerRetry(error, owner) {
    const images = error.details?.failedImages;
    showError(error, images && (() => mutation.mutate({ owner, images })));
  }

  return { ...mutation, offerRetry };
}

/** Returns the state and actions of the camera and gallery buttons of a photo `owner`. */
export function usePhotoPicker(owner) {
  const { photoPicker } = useSession();
  const { showError } = useFeedback();
  const attachImages = useAttachImages();
  const galleryDenial = useQuery({
    queryKey: ['isGalleryDenied'],
    queryFn: () => photoPicker.isGalleryDenied(),
    refetchOnMount: false,
  });
  const pick = useOperation(pickAndAttachPhotos, {
    mutationKey: ADD_PHOTOS_KEY,
    onSuccess: (status) => status === 'denied' && galleryDenial.refetch(),
    onError: (error) => attachImages.offerRetry(error, owner),
  });

  return {
    isCameraDenied: pick.data === 'denied' && pick.variables.captureSource === 'camera',
    isGalleryAvailable: !galleryDenial.data,
    isSaving: pick.isPending || attachImages.isPending,
    openCamera: () => pick.mutate({ owner, captureSource: 'camera' }),
    openGallery: () => pick.mutate({ owner, captureSource: 'gallery' }),
    openSettings: () => photoPicker.openSettings().catch(showError),
  };
}

/** Returns true while any screen is still compressing or storing picked photos. */
export function useIsSavingPhotos() {
  return useIsMutating({ mutationKey: ADD_PHOTOS_KEY }) > 0;
}

export function useRemovePhoto() {
  return useOperation(removePhoto);
}
