import { useFeedback } from '../context/FeedbackContext.js';
import { takeInterruptedPick } from '../operations/pickPhotos.js';
import { commitPlanTextDrafts } from '../operations/planTexts.js';
import { commitTextDrafts } from '../operations/textFields.js';
import { useOperation } from './mutations.js';
import { useAttachImages } from './photos.js';

/**
 * Returns a function that finishes what a killed process left: it commits typed text, and attaches
 * the photo of a picker that was open. `onInterruptedPick` gets the result of takeInterruptedPick.
 */
export function useRecoverInterruptedWork(onInterruptedPick) {
  const { showError } = useFeedback();
  const attachImages = useAttachImages();

  async function recoverWork(session) {
    await commitTextDrafts(session);
    await commitPlanTextDrafts(session);
    const interruptedPick = await takeInterruptedPick(session);
    if (interruptedPick) {
      onInterruptedPick(interruptedPick);
      attachImages.mutate(interruptedPick);
    }
  }

  const recovery = useOperation(recoverWork, {
    onError: (error) => showError(error, { onRetry: () => recovery.mutate() }),
  });
  return () => recovery.mutate();
}
