import { listCompletionBlockers } from '@rondalog/domain/inspections.js';
import { isSignatureDrawn } from '@rondalog/domain/signature.js';
import {
  addSignature,
  buildSignedContent,
  getCompletionFields,
  hashSignedContent,
} from '@rondalog/domain/signedContent.js';
import { nameSchema } from '@rondalog/domain/text.js';

import { insertSignedContent } from '../database/signedContents.js';
import { getTeam } from '../database/teams.js';
import { queueFileUpload } from '../database/uploads.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { deleteDraftRows, getEditableDraft } from './drafts.js';
import { runEdit, updateRecords } from './edits.js';
import { loadDraft } from './loadDraft.js';
import {
  deleteUnusedFiles,
  getSignaturePath,
  importUnusedFile,
  markFileUsed,
} from './mediaFiles.js';
import { commitTextDrafts } from './textFields.js';

/** Typed text and findings that are not saved block completion, because it would drop them. */
function listUnsavedBlockers({ items, textDrafts, findingDrafts }) {
  const findItem = (itemId) => items.find((item) => item.id === itemId) ?? null;
  return [
    ...textDrafts.map(({ itemId, fieldName }) => ({
      reason: 'textTooLong',
      item: findItem(itemId),
      fieldName,
    })),
    ...findingDrafts.map(({ id, itemId }) => ({
      reason: 'findingUnsaved',
      item: findItem(itemId),
      findingId: id,
    })),
  ];
}

async function buildReview(database, { inspectionId, language }) {
  const draft = await loadDraft(database, inspectionId);
  const team = await getTeam(database);
  const inspector = await getUser(database, draft.inspection.inspectorId);
  const content = buildSignedContent({ ...draft, team, inspector, language });
  return { content, blockers: [...listUnsavedBlockers(draft), ...listCompletionBlockers(content)] };
}

/** Returns the `content` that completion would sign, and the `blockers` that prevent it. */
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

async function storeCompletion(edit, { reviewedContent, signature, signaturePath }) {
  const { inspectionId } = reviewedContent;
  const inspection = await getEditableDraft(edit, inspectionId);
  const { content, blockers } = await buildReview(edit, reviewedContent);
  if (blockers.length > 0 || JSON.stringify(content) !== JSON.stringify(reviewedContent)) {
    throw new AppError(
      'review_outdated',
      `Inspection ${inspectionId} has blockers or differs from reviewedContent`,
    );
  }

  const completedContent = addSignature(content, { ...signature, completedAt: edit.timestamp });
  const signedContent = JSON.stringify(completedContent);
  const contentHash = hashSignedContent(signedContent);
  await updateRecords(edit, 'inspections', [inspection], {
    ...getCompletionFields(completedContent),
    contentHash,
    signaturePath,
  });
  await insertSignedContent(edit, inspectionId, signedContent);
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
  if (!isSignatureDrawn(strokes)) {
    throw new AppError('signature_missing', 'strokes contains no line');
  }
  const signature = {
    signerName: nameSchema.parse(signerName),
    strokes,
    timeZone: context.clock.getTimeZone(),
  };
  const signaturePath = await captureSignatureImage(context, padRef);
  try {
    await runEdit(context, (edit) =>
      storeCompletion(edit, { reviewedContent, signature, signaturePath }),
    );
  } catch (error) {
    await deleteUnusedFiles(context, signaturePath ? [signaturePath] : []);
    throw error;
  }
}
