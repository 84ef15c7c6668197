import { EMPTY_ANSWER, getAnswerId } from '@rondalog/domain/answers.js';
import { groupRecordsBy } from '@rondalog/domain/collections.js';

import { getAnswerSummariesByItemId } from '../database/answers.js';
import { addRepeatOf, listEarlierFindings } from '../database/earlierFindings.js';
import { listFindingDrafts } from '../database/findingDrafts.js';
import { listInspectionFindings } from '../database/findings.js';
import { listInspectionItems } from '../database/inspectionItems.js';
import { getInspection } from '../database/inspections.js';
import { getLocation } from '../database/locations.js';
import { listInspectionPhotos } from '../database/photos.js';
import { listTextDrafts } from '../database/textDrafts.js';

/** A photo has no answer row after the user has discarded a refused answer or completion. */
function hasPhotoWithoutAnswer(photos, answersByItemId) {
  const answerIds = new Set(Array.from(answersByItemId.values(), (answer) => answer.id));
  return photos.some(({ ownerType, ownerId }) => ownerType === 'answer' && !answerIds.has(ownerId));
}

/**
 * Returns all that a draft inspection holds: `{ inspection, site, zone, items, findings,
 * findingDrafts, textDrafts }`. Each finding has its `photos` and `repeatOf`. Each item has its
 * `answer`, `photos`, `findings`, `earlierFindings`, `findingDrafts` and `commentDraft` (or null).
 */
export async function loadDraft(database, inspectionId) {
  const inspection = await getInspection(database, inspectionId);
  const site = await getLocation(database, 'sites', inspection.siteId);
  const zone = await getLocation(database, 'zones', inspection.zoneId);
  const answersByItemId = await getAnswerSummariesByItemId(database, inspectionId);
  const photos = await listInspectionPhotos(database, inspectionId);
  const findingDrafts = await listFindingDrafts(database, inspectionId);
  const earlierFindings = await listEarlierFindings(database, inspection);
  const textDrafts = await listTextDrafts(database, inspectionId);

  const photosByOwnerId = groupRecordsBy(photos, 'ownerId');
  const findingRows = await listInspectionFindings(database, inspectionId);
  const findings = (await addRepeatOf(database, findingRows)).map((finding) => ({
    ...finding,
    photos: photosByOwnerId.get(finding.id) ?? [],
  }));

  const findingsByItemId = groupRecordsBy(findings, 'itemId');
  const earlierFindingsByItemId = groupRecordsBy(earlierFindings, 'itemId');
  const findingDraftsByItemId = groupRecordsBy(findingDrafts, 'itemId');
  // getAnswerId hashes its input, which is too slow to do for each item of every draft.
  const needsAnswerIds = hasPhotoWithoutAnswer(photos, answersByItemId);
  const items = (await listInspectionItems(database, inspectionId)).map((item) => {
    const answer = answersByItemId.get(item.id) ?? EMPTY_ANSWER;
    const answerId = needsAnswerIds ? getAnswerId(inspectionId, item.id) : answer.id;
    return {
      ...item,
      answer,
      photos: photosByOwnerId.get(answerId) ?? [],
      findings: findingsByItemId.get(item.id) ?? [],
      earlierFindings: earlierFindingsByItemId.get(item.id) ?? [],
      findingDrafts: findingDraftsByItemId.get(item.id) ?? [],
      commentDraft: textDrafts.find((draft) => draft.itemId === item.id)?.text ?? null,
    };
  });

  return { inspection, site, zone, items, findings, findingDrafts, textDrafts };
}
