import { EMPTY_ACTION_PLAN, PLAN_TEXT_FIELDS } from '@rondalog/domain/actionPlans.js';
import { canSeeInspection } from '@rondalog/domain/permissions.js';

import { getActionPlan } from '../database/actionPlans.js';
import { addRepeatOf } from '../database/earlierFindings.js';
import { getFindingDraft } from '../database/findingDrafts.js';
import { getFindingItem } from '../database/findingItems.js';
import { getFinding } from '../database/findings.js';
import { getInspection } from '../database/inspections.js';
import { getLocation } from '../database/locations.js';
import { listOwnerPhotos } from '../database/photos.js';
import { getPlanDraftTexts } from '../database/planTextDrafts.js';
import { listFindingProblemTypes } from '../database/syncProblems.js';
import { hasUntrackedHazard } from '../database/untrackedHazards.js';
import { getUser } from '../database/users.js';

async function getVisibleInspection(database, user, inspectionId) {
  const inspection = await getInspection(database, inspectionId);
  const isVisible = inspection && !inspection.deletedAt && canSeeInspection(user, inspection);
  return isVisible ? inspection : null;
}

/**
 * Returns what the Action Plan screen shows, or null if the finding is not on this phone. `texts`
 * has each of PLAN_TEXT_FIELDS as it was last typed. `inspection` is null unless `user` can open it.
 * `assignee` is the responsible member or null; `plan.responsible` is that member's current name.
 */
export async function loadActionPlan(database, userId, findingId) {
  const findingRow = await getFinding(database, findingId);
  if (!findingRow) {
    return null;
  }
  const [finding] = await addRepeatOf(database, [findingRow]);
  const user = await getUser(database, userId);
  const storedPlan = (await getActionPlan(database, findingId)) ?? EMPTY_ACTION_PLAN;
  const assignee = await getUser(database, storedPlan.responsibleUserId);
  const plan = { ...storedPlan, responsible: assignee?.displayName ?? storedPlan.responsible };
  const savedTexts = Object.fromEntries(PLAN_TEXT_FIELDS.map((name) => [name, plan[name] ?? '']));
  return {
    user,
    finding,
    plan,
    assignee,
    texts: { ...savedTexts, ...(await getPlanDraftTexts(database, findingId)) },
    item: await getFindingItem(database, finding),
    site: await getLocation(database, 'sites', finding.siteId),
    zone: await getLocation(database, 'zones', finding.zoneId),
    reporter: await getUser(database, finding.reporterId),
    closer: await getUser(database, plan.closedBy),
    inspection: await getVisibleInspection(database, user, finding.inspectionId),
    photos: await listOwnerPhotos(database, 'finding', findingId),
    closurePhotos: await listOwnerPhotos(database, 'closure', findingId),
    hasFindingDraft: (await getFindingDraft(database, findingId)) !== null,
    isHazardUntracked: await hasUntrackedHazard(database, findingId),
    problemTypes: await listFindingProblemTypes(database, findingId),
  };
}
