// Stores synced records on a supervisor's phone, as a pull would.
import { upsertRecords } from '../mobile/database/records.js';
import { buildItems, buildTeam, buildUser } from './builders.js';
import {
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPlanRecord,
  buildVoidRecord,
} from './records.js';
import { addSiteWithZone, addTemplate, createTestContext } from './scenarios.js';

/** Returns a context with a `template`, and the `subject` that its inspections have by default. */
export async function createDashboardContext() {
  const team = buildTeam();
  const user = buildUser({ teamId: team.id, role: 'supervisor', displayName: 'Ana Ruiz' });
  const context = await createTestContext({ team, user });
  const template = await addTemplate(context, { items: buildItems([2]) });
  const location = await addSiteWithZone(context);
  const subject = { ...location, templateId: template.id, inspectorId: user.id };
  return { ...context, template, subject };
}

export async function storeRecord(context, entityType, record) {
  await upsertRecords(context.database, entityType, [{ ...record, syncState: 'synced' }]);
  return record;
}

export function buildDraft(context) {
  const zone = { id: context.subject.zoneId, siteId: context.subject.siteId };
  return buildDraftRecord({ zone, inspector: { id: context.userId } }, context.subject);
}

export function storeInspection(context, fields) {
  const { signedContent, ...inspection } = buildCompletionRecord(buildDraft(context));
  const completedAt = '2027-01-05T10:00:00.000+01:00';
  return storeRecord(context, 'inspections', { ...inspection, completedAt, ...fields });
}

export function storeVoid(context, inspection) {
  return storeRecord(context, 'voids', buildVoidRecord(inspection, { id: context.userId }));
}

export async function storeFinding(context, fields, planFields) {
  const finding = await storeRecord(
    context,
    'findings',
    buildFindingRecord(buildDraft(context), fields),
  );
  await storeRecord(context, 'actionPlans', buildPlanRecord(finding, planFields));
  return finding;
}
