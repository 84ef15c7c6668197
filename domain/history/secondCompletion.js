import { signedContentSchema } from '../sync/signedContentSchema.js';

/**
 * Returns zod's `{ success, data }` for the `signedContent` of a 'second_completion' event. The
 * server validates a completion, but not the copy in an event that a phone pushes.
 */
export function parseSecondCompletion(signedContent) {
  try {
    return signedContentSchema.safeParse(JSON.parse(signedContent));
  } catch (error) {
    return { success: false, error };
  }
}
