import { getStillOpenFinding, hasOutdatedLink } from '@rondalog/domain/answers.js';
import { listCompletionBlockers, listCompletionWarnings } from '@rondalog/domain/inspections.js';
import { reviewRepresentative } from '@rondalog/domain/representative.js';
import { isSignatureDrawn } from '@rondalog/domain/signature.js';
import { buildSignedContent } from '@rondalog/domain/signedContent.js';

import { getRepresentative } from '../database/representatives.js';
import { getTeam } from '../database/teams.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { getEditableDraft } from './drafts.js';
import { loadDraft } from './loadDraft.js';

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

/** An outdated link blocks completion, because no unclosed finding would track its hazard. */
function listLinkBlockers({ items }) {
  return items.filter(hasOutdatedLink).map((item) => ({ reason: 'linkOutdated', item }));
}

/**
 * Returns the `content` that completion would sign, the `blockers` that prevent any signature, the
 * `warnings` that do not, and the `representative` of reviewRepresentative.
 */
export async function buildReview(database, { inspectionId, language }) {
  const draft = await loadDraft(database, inspectionId);
  const team = await getTeam(database);
  const inspector = await getUser(database, draft.inspection.inspectorId);
  const stillOpenFindings = draft.items.flatMap((item) => getStillOpenFinding(item) ?? []);
  const content = buildSignedContent({ ...draft, stillOpenFindings, team, inspector, language });
  return {
    content,
    blockers: [
      ...listUnsavedBlockers(draft),
      ...listLinkBlockers(draft),
      ...listCompletionBlockers(content),
    ],
    warnings: listCompletionWarnings(content),
    representative: reviewRepresentative(await getRepresentative(database, inspectionId), content),
  };
}

/** Returns the review with its `inspection`; throws unless `reviewedContent` can be signed now. */
export async function requireCurrentReview(edit, reviewedContent) {
  const inspection = await getEditableDraft(edit, reviewedContent.inspectionId);
  const { content, blockers, representative } = await buildReview(edit, reviewedContent);
  if (blockers.length > 0 || JSON.stringify(content) !== JSON.stringify(reviewedContent)) {
    throw new AppError(
      'review_outdated',
      `Inspection ${inspection.id} has blockers or differs from reviewedContent`,
    );
  }
  return { inspection, content, representative };
}

export function assertSignatureDrawn(strokes) {
  if (!isSignatureDrawn(strokes)) {
    throw new AppError('signature_missing', 'strokes contains no line');
  }
}
