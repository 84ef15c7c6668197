import { takeInterruptedPick } from '../operations/pickPhotos.js';
import { commitTextDrafts } from '../operations/textFields.js';
import { useOperation } from './mutations.js';
import { useAttachImages } from './photos.js';

/**
 * Returns a function that finishes what a killed process left: it commits typed text, and attaches
 * the photo of a picker that was open. `onInterruptedPick` gets the result of takeInterruptedPick.
 */
export function useRecoverInterruptedWork(onInterruptedPick) {
  const attachImages = useAttachImages();
  const recovery = useOperation(async (session) => {
    await commitTextDrafts(session);
    const interruptedPick = await takeInterruptedPick(session);
    if (interruptedPick) {
      onInterruptedPick(interruptedPick);
      attachImages.mutate(interruptedPick);
    }
  });
  return () => recovery.mutate();
}
