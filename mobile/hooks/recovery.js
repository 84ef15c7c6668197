import { useFeedback } from '../context/FeedbackContext.js';
import { takeInterruptedPicks } from '../operations/pickPhotos.js';
import { commitPlanTextDrafts } from '../operations/planTexts.js';
import { commitTextDrafts } from '../operations/textFields.js';
import { useOperation } from './mutations.js';
import { useAttachImages } from './photos.js';

/**
 * Returns a function that finishes what a killed process left: it commits typed text, and attaches
 * the photos of pending picks. `onInterruptedPick` gets the latest result of takeInterruptedPicks.
 */
export function useRecoverInterruptedWork(onInterruptedPick) {
  const { showError } = useFeedback();
  const attachImages = useAttachImages();

  async function recoverWork(session) {
    await commitTextDrafts(session);
    await commitPlanTextDrafts(session);
    const interruptedPicks = await takeInterruptedPicks(session);
    if (interruptedPicks.length > 0) {
      onInterruptedPick(interruptedPicks.at(-1));
    }
    for (const interruptedPick of interruptedPicks) {
      attachImages.mutate(interruptedPick);
    }
  }

  const recovery = useOperation(recoverWork, {
    onError: (error) => showError(error, { onRetry: () => recovery.mutate() }),
  });
  return () => recovery.mutate();
}
