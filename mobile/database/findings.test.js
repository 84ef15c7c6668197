import { beforeEach, describe, expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { buildPlanRecord } from '../../test/records.js';
import { addFinding, createTestContext, startDraft } from '../../test/scenarios.js';
import { upsertActionPlans } from './actionPlans.js';
import { getFinding, upsertFindings } from './findings.js';

let context;
let target;

beforeEach(async () => {
  context = await createTestContext();
  target = await addFinding(context, await startDraft(context));
});

function savePlanFields(fields) {
  const plan = buildPlanRecord({ id: target.findingId }, fields);
  return upsertActionPlans(context.database, [{ ...plan, syncState: 'synced' }]);
}

describe("a finding's copy of its plan fields", () => {
  const planFields = { dueDate: '2027-01-07', responsibleUserId: buildUser().id };
  const readFinding = () => getFinding(context.database, target.findingId);

  test('follows an edit of the plan', async () => {
    await savePlanFields({ dueDate: '2027-01-06', responsibleUserId: context.userId });

    await savePlanFields(planFields);

    expect(await readFinding()).toMatchObject(planFields);
  });

  test('is filled if the plan arrives before the finding', async () => {
    const finding = await readFinding();
    await context.database.run('DELETE FROM findings');
    await savePlanFields(planFields);

    await upsertFindings(context.database, [finding]);

    expect(await readFinding()).toMatchObject(planFields);
  });

  test('is not overwritten by a finding that was read before the plan changed', async () => {
    const finding = await readFinding();
    await savePlanFields(planFields);

    await upsertFindings(context.database, [finding]);

    expect(await readFinding()).toMatchObject(planFields);
  });

  test('is cleared when the plan is deleted', async () => {
    await savePlanFields(planFields);

    await context.database.run('DELETE FROM actionPlans');

    expect(await readFinding()).toMatchObject({ dueDate: null, responsibleUserId: null });
  });
});
