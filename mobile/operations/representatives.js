import { representativeSchema } from '@rondalog/domain/representative.js';

import { deleteRepresentative, setRepresentative } from '../database/representatives.js';
import { getEditableDraft } from './drafts.js';
import { runEdit } from './edits.js';
import { assertSignatureDrawn, requireCurrentReview } from './review.js';

/** Stores the typed `fields` (`{ signerName, role }`), and drops a signature given under others. */
export function saveRepresentativeFields(context, { inspectionId, fields, signal }) {
  return runEdit(context, async (edit) => {
    if (!signal?.aborted) {
      await getEditableDraft(edit, inspectionId);
      await setRepresentative(edit, inspectionId, fields);
    }
  });
}

/**
 * Stores the representative's signature for `reviewedContent`, which must still be the draft's.
 * `statement` is the declaration that the screen showed.
 */
export async function signAsRepresentative(context, input) {
  const { reviewedContent, statement, strokes } = input;
  assertSignatureDrawn(strokes);
  const fields = representativeSchema.parse(input);
  await runEdit(context, async (edit) => {
    const { content } = await requireCurrentReview(edit, reviewedContent);
    await setRepresentative(edit, content.inspectionId, {
      ...fields,
      signature: { ...fields, statement, strokes, signedAt: edit.timestamp },
      reviewedJson: JSON.stringify(content),
    });
  });
}

export function removeRepresentative(context, { inspectionId }) {
  return runEdit(context, (edit) => deleteRepresentative(edit, inspectionId));
}
