// Sets up findings that recur on one zone and item, through the app's own operations.
import { linkStillOpenFinding } from '../mobile/operations/stillOpen.js';
import { advanceFinding, startDraft } from './scenarios.js';

/** Starts another draft with the template and location of `draft`. */
export function startNextDraft(context, { template, siteId, zoneId }) {
  return startDraft(context, { template, location: { siteId, zoneId } });
}

/** Answers the item of the finding `target` in `draft` as still open. */
export function linkFinding(context, { inspectionId }, { findingId, itemId }) {
  return linkStillOpenFinding(context, { inspectionId, itemId, findingId });
}

export function closeFinding(context, target) {
  return advanceFinding(context, target, ['start', 'markDone', 'close']);
}
