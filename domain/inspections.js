import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from './limits.js';
import { INSPECTION_TYPES } from './templates.js';
import { createTextSchema } from './text.js';
import { getLocalDate } from './time.js';

export const INSPECTION_STATUSES = ['draft', 'completed'];

export const newInspectionSchema = z.object({
  type: z.enum(INSPECTION_TYPES, 'validation.typeRequired'),
  siteId: z.uuid('validation.siteRequired'),
  zoneId: z.uuid('validation.zoneRequired'),
  templateId: z.uuid('validation.templateRequired'),
});

export const equipmentIdSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH });

export const remarksSchema = createTextSchema({
  maxLength: MAX_LONG_TEXT_LENGTH,
  isMultiline: true,
});

/** Returns a number such as 20270107-4F9A2C. It needs no server, so it exists offline. */
export function getReportNumber({ id, startedAt }) {
  return `${getLocalDate(startedAt).replaceAll('-', '')}-${id.slice(0, 6).toUpperCase()}`;
}

/** Returns the id of a completed inspection's 'signature' or 'report', the same on every phone. */
export function getFileId({ id, contentHash }, fileType) {
  return createUuidV5(`${fileType}/${contentHash}`, id);
}

/**
 * Returns `[{ reason, item }]` for each of the signed content's `items` that prevents completion.
 * `reason` is 'unanswered' or 'photoMissing'. A photo on one of the item's `findings` counts as a
 * photo of the item.
 */
export function listCompletionBlockers({ items, findings }) {
  const itemIdsWithFindingPhoto = new Set(
    findings.filter((finding) => finding.photos.length > 0).map((finding) => finding.itemId),
  );
  const blockers = [];
  for (const item of items) {
    const hasPhoto = item.photos.length > 0 || itemIdsWithFindingPhoto.has(item.id);
    if (item.required && item.answer.value === null) {
      blockers.push({ reason: 'unanswered', item });
    } else if (item.photoRequired && item.answer.value === 'noncompliant' && !hasPhoto) {
      blockers.push({ reason: 'photoMissing', item });
    }
  }
  return blockers;
}

/**
 * Returns `[{ reason: 'findingMissing', item }]` for each non-compliant item of the signed content
 * that has neither a new nor a still-open finding. These do not prevent completion.
 */
export function listCompletionWarnings({ items, findings, stillOpenFindings }) {
  const trackedItemIds = new Set([...findings, ...stillOpenFindings].map(({ itemId }) => itemId));
  return items
    .filter(({ id, answer }) => answer.value === 'noncompliant' && !trackedItemIds.has(id))
    .map((item) => ({ reason: 'findingMissing', item }));
}
