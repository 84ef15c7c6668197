import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { removeMarkup, saveMarkup } from '../operations/photoMarkup.js';
import { useDrawingGuard } from './drawingGuard.js';
import { useOperation } from './mutations.js';

/**
 * Holds the unsaved `marks` on `photo`. `imageRef` receives the view to capture. A save returns to
 * the viewer with the new copy among its `photos`; a failed save keeps the marks.
 */
export function useMarkupEditor({ owner, photo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const imageRef = useRef(null);
  const [marks, setMarks] = useState([]);
  const saveMutation = useOperation(saveMarkup);
  useDrawingGuard({
    hasDrawing: marks.length > 0,
    mutation: saveMutation,
    successActionType: 'POP_TO',
    title: t('markup.discardTitle'),
    message: t('markup.discardMessage'),
  });

  function returnToViewer(copy) {
    const viewerRoute = navigation.getState().routes.at(-2);
    const photos = viewerRoute.params.photos.map((entry) => (entry.id === photo.id ? copy : entry));
    navigation.popTo('PhotoViewer', { photos }, { merge: true });
  }

  return {
    imageRef,
    marks,
    isSaving: saveMutation.isPending,
    addMark: (mark) => setMarks((currentMarks) => [...currentMarks, mark]),
    undoMark: () => setMarks((currentMarks) => currentMarks.slice(0, -1)),
    saveMarks: () => saveMutation.mutate({ owner, photo, imageRef }, { onSuccess: returnToViewer }),
  };
}

/** Takes `{ owner, photo }`, and asks first. `onRemoved` receives the original. */
export function useRemoveMarkup({ onRemoved }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, input) => {
    const isConfirmed = await requestConfirmation({
      title: t('markup.removeTitle'),
      message: t('markup.removeMessage'),
      confirmLabel: t('photos.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemoved(await removeMarkup(session, input));
    }
  });
}
