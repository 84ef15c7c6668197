import { isRepresentativePending } from '@rondalog/domain/representative.js';
import { addSignature, getCompletionFields } from '@rondalog/domain/signedContent.js';
import { nameSchema } from '@rondalog/domain/text.js';

import { insertSignedContent } from '../database/signedContents.js';
import { queueFileUpload } from '../database/uploads.js';
import { AppError } from '../errors.js';
import { deleteDraftRows } from './drafts.js';
import { runEdit, updateRecords } from './edits.js';
import {
  deleteUnusedFiles,
  getSignaturePath,
  importUnusedFile,
  markFileUsed,
} from './mediaFiles.js';
import { assertSignatureDrawn, buildReview, requireCurrentReview } from './review.js';
import { recordStillOpenLinks } from './stillOpen.js';
import { commitTextDrafts } from './textFields.js';

/** Commits the text that is being typed, and returns the result of buildReview. */
export async function loadReview(context, { inspectionId, language }) {
  await commitTextDrafts(context);
  return context.database.transact((transaction) =>
    buildReview(transaction, { inspectionId, language }),
  );
}

/** Returns the image's path, or null on failure: the strokes are the record, the image a copy. */
async function captureSignatureImage(context, padRef) {
  const signaturePath = getSignaturePath(context.userId, context.createId());
  try {
    await importUnusedFile(context, await context.captureView(padRef), signaturePath);
    return signaturePath;
  } catch (error) {
    context.logger.warn(`Failed to capture the signature pad to ${signaturePath}`, error);
    return null;
  }
}

async function storeCompletion({ hashText }, edit, { reviewedContent, signature, signaturePath }) {
  const { inspectionId } = reviewedContent;
  const { inspection, content, representative } = await requireCurrentReview(edit, reviewedContent);
  if (isRepresentativePending(representative)) {
    throw new AppError(
      'representative_pending',
      `The representative of inspection ${inspectionId} has status ${representative.status}`,
    );
  }

  const completedContent = addSignature(content, {
    ...signature,
    representativeSignature: representative.signature,
    completedAt: edit.timestamp,
  });
  const signedContent = JSON.stringify(completedContent);
  const contentHash = await hashText(signedContent);
  await updateRecords(edit, 'inspections', [inspection], {
    ...getCompletionFields(completedContent),
    contentHash,
    signaturePath,
  });
  await insertSignedContent(edit, inspectionId, signedContent);
  await recordStillOpenLinks(edit, completedContent);
  await deleteDraftRows(edit, inspectionId);
  if (signaturePath) {
    await markFileUsed(edit, signaturePath);
    await queueFileUpload(edit, { id: inspectionId, contentHash }, 'signature');
  }
}

/**
 * Signs and locks an inspection. `reviewedContent` is the content from loadReview that the signer
 * saw; the call fails if the draft has changed since. `padRef` is the signature pad's view.
 */
export async function completeInspection(
  context,
  { reviewedContent, signerName, strokes, padRef },
) {
  assertSignatureDrawn(strokes);
  const signature = {
    signerName: nameSchema.parse(signerName),
    strokes,
    timeZone: context.clock.getTimeZone(),
  };
  const signaturePath = await captureSignatureImage(context, padRef);
  try {
    await runEdit(context, (edit) =>
      storeCompletion(context, edit, { reviewedContent, signature, signaturePath }),
    );
  } catch (error) {
    await deleteUnusedFiles(context, signaturePath ? [signaturePath] : []);
    throw error;
  }
}
