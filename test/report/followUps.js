import { EMPTY_ACTION_PLAN } from '@rondalog/domain/actionPlans.js';

import { upsertActionPlans } from '../../mobile/database/actionPlans.js';
import { upsertFindings } from '../../mobile/database/findings.js';
import { upsertPhotos } from '../../mobile/database/photos.js';
import { getPhotoPath } from '../../mobile/operations/mediaFiles.js';
import { buildPhoto } from '../builders.js';
import { buildFindingRecord } from '../records.js';
import { addSiteWithZone, PLAN_FIELDS } from '../scenarios.js';

const SYNCED_FIELDS = { updatedAt: '2027-01-01T00:00:00.000Z', syncState: 'synced' };

/** Returns generateFollowUp's input. */
export function buildSelection(findingIds, overrides) {
  return { findingIds, scope: 'Plant North', language: 'en', ...overrides };
}

/** Stores an uploaded photo of `owner` (`{ ownerType, ownerId }`), and its optional `jpeg`. */
export async function storePhoto(context, owner, { jpeg, ...photoFields } = {}) {
  const photo = buildPhoto({ ...owner, ...photoFields, ...SYNCED_FIELDS, uploadState: 'uploaded' });
  await upsertPhotos(context.database, [photo]);
  if (jpeg) {
    await context.fileStorage.writeBytes(getPhotoPath(context.userId, photo.id), jpeg);
  }
}

/**
 * Stores `findingCount` findings with plans directly, which is much faster than recording them, and
 * returns their ids. They take `photographs` (see createPhotographs) in turn: first one before
 * photo each, then after photos.
 */
export async function storeFindings(context, findingCount, photographs = []) {
  const location = await addSiteWithZone(context, { siteName: `Plant ${context.createId()}` });
  const inspection = { id: context.createId(), ...location, inspectorId: context.userId };
  const findings = Array.from({ length: findingCount }, () => ({
    ...buildFindingRecord(inspection),
    ...SYNCED_FIELDS,
  }));
  const findingIds = findings.map((finding) => finding.id);
  const planFields = { ...EMPTY_ACTION_PLAN, ...PLAN_FIELDS, ...SYNCED_FIELDS };
  await upsertFindings(context.database, findings);
  await upsertActionPlans(
    context.database,
    findingIds.map((id) => ({ id, findingId: id, ...planFields })),
  );
  for (const [index, photograph] of photographs.entries()) {
    const ownerType = index < findingCount ? 'finding' : 'closure';
    await storePhoto(context, { ownerType, ownerId: findingIds[index % findingCount] }, photograph);
  }
  return findingIds;
}
