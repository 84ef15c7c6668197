import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';

/**
 * Holds the strokes drawn for `content`; they are dropped when `content` changes, which sets
 * `isOutdated`. `getStrokes` also returns points that are not rendered yet. A null `point` is ignored.
 */
export function useSignatureStrokes(content) {
  const [drawing, setDrawing] = useState({ content, strokes: [] });
  const latestDrawingRef = useRef(drawing);
  const selectStrokes = (candidate) => (candidate.content === content ? candidate.strokes : []);
  const getStrokes = () => selectStrokes(latestDrawingRef.current);

  function setStrokes(strokes) {
    latestDrawingRef.current = { content, strokes };
    setDrawing(latestDrawingRef.current);
  }

  function startStroke(point) {
    if (point) {
      setStrokes([...getStrokes(), [point]]);
    }
  }

  function extendStroke(point) {
    const strokes = getStrokes();
    if (point && strokes.length > 0) {
      setStrokes([...strokes.slice(0, -1), [...strokes.at(-1), point]]);
    }
  }

  return {
    strokes: selectStrokes(drawing),
    isOutdated: drawing.content !== content && drawing.strokes.length > 0,
    getStrokes,
    startStroke,
    extendStroke,
    clearStrokes: () => setStrokes([]),
  };
}

/**
 * Asks, with `title` and `message`, before Back discards a signature. Ignores Back while the
 * `mutation` that stores the signature runs, because the pad must stay mounted until it is captured.
 * `successActionType` is the type of the navigation action that only its success dispatches.
 */
export function useSignatureGuard({ hasSignature, mutation, successActionType, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  function confirmDiscard() {
    return requestConfirmation({
      title,
      message,
      confirmLabel: t('review.discardConfirm'),
      cancelLabel: t('review.discardCancel'),
    });
  }

  usePreventRemove(hasSignature, async ({ data: { action } }) => {
    if (action.type === successActionType || (!mutation.isPending && (await confirmDiscard()))) {
      navigation.dispatch(action);
    }
  });
}
