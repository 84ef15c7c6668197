import { DAY_MS } from '@rondalog/domain/units.js';
import { expect, test } from 'vitest';

import { getSyncOverview } from '../../../mobile/database/syncOverview.js';
import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { deleteFindings, saveFinding } from '../../../mobile/operations/findings.js';
import { ARRIVAL_ORDERS } from '../../pushes.js';
import { advanceFinding, applyTransitions, PLAN_FIELDS } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { addTeamFinding, listProblems, syncPhones } from '../support/phones.js';

const YEAR_MS = 365 * DAY_MS;

/** Returns the reporter's `phone` and a `supervisorPhone` that both hold the finding `target`. */
async function shareFinding(team) {
  const phone = await team.addPhone(team.inspector);
  const target = await addTeamFinding(phone);
  await syncPhones(phone);
  return { phone, supervisorPhone: await team.addPhone(team.supervisor), target };
}

function savePlan(phone, { findingId }, fields) {
  return saveActionPlanFields(phone, { findingId, fields });
}

export function describeFindings() {
  test('a finding that was started and done offline is accepted after its due date', async ({
    server,
    team,
  }) => {
    const { phone, target } = await shareFinding(team);
    phone.clock.setTime('2020-03-01T09:00:00.000+01:00');
    await savePlan(phone, target, { ...PLAN_FIELDS, dueDate: '2020-03-02' });
    await applyTransitions(phone, target, ['start', 'markDone']);

    await syncPhones(phone);

    expect(await server.listRows(team, 'findings')).toMatchObject([{ status: 'done' }]);
    expect(await server.listRows(team, 'action_plans')).toMatchObject([{ dueDate: '2020-03-02' }]);
  });

  test('a stale text edit after done changes the text, but not the status', async ({
    server,
    team,
  }) => {
    const { phone, supervisorPhone, target } = await shareFinding(team);
    await advanceFinding(supervisorPhone, target, ['start', 'markDone']);
    phone.clock.advanceTime(60_000);
    await saveFinding(phone, { target, fields: { description: 'Oil leak' } });

    await syncPhones(supervisorPhone, phone);

    expect(await server.listRows(team, 'findings')).toMatchObject([
      { description: 'Oil leak', status: 'done' },
    ]);
  });

  test('a stale plan edit after the close leaves the closure notes, and its author is notified', async ({
    team,
  }) => {
    const { phone, supervisorPhone, target } = await shareFinding(team);
    await advanceFinding(supervisorPhone, target, ['start', 'markDone', 'close']);
    phone.clock.advanceTime(60_000);
    await savePlan(phone, target, { rootCause: 'Worn seal' });

    await syncPhones(supervisorPhone, phone);

    expect(await listRows(phone, 'actionPlans')).toMatchObject([
      { ...PLAN_FIELDS, syncState: 'synced' },
    ]);
    expect(await listProblems(phone)).toMatchObject([
      { errorCode: 'finding_closed', lostValues: { rootCause: { localValue: 'Worn seal' } } },
    ]);
  });

  test('an offline close by a supervisor who is then demoted is refused, and the finding is done', async ({
    server,
    team,
  }) => {
    const { supervisorPhone, target } = await shareFinding(team);
    await advanceFinding(supervisorPhone, target, ['start', 'markDone', 'close']);
    await team.updateUser(team.supervisor, { role: 'inspector' });

    await syncPhones(supervisorPhone);

    const refusal = { problemType: 'refusal', errorCode: 'close_forbidden' };
    expect(await listProblems(supervisorPhone)).toMatchObject([refusal, refusal]);
    expect(await server.listRows(team, 'findings')).toMatchObject([{ status: 'done' }]);
  });

  test('an edit beats the preceding one of a phone a year ahead, which learns its offset', async ({
    team,
  }) => {
    const { phone, supervisorPhone, target } = await shareFinding(team);
    phone.clock.setTime(new Date().toISOString().replace('Z', '+00:00'));
    await syncPhones(phone);
    phone.clock.advanceTime(YEAR_MS);
    await savePlan(phone, target, { rootCause: 'First edit' });
    await syncPhones(phone, supervisorPhone);

    await savePlan(supervisorPhone, target, { rootCause: 'Second edit' });
    await syncPhones(supervisorPhone, phone);

    expect(await listRows(phone, 'actionPlans')).toMatchObject([{ rootCause: 'Second edit' }]);
    expect((await getSyncOverview(phone.database)).clockOffsetMs / YEAR_MS).toBeCloseTo(-1);
  });

  test('an edit made offline reaches a phone that has synced since it was made', async ({
    team,
  }) => {
    const { phone, supervisorPhone, target } = await shareFinding(team);
    await saveFinding(phone, { target, fields: { severity: 'low' } });
    supervisorPhone.clock.advanceTime(3_600_000);
    await savePlan(supervisorPhone, target, { rootCause: 'Worn seal' });
    await syncPhones(supervisorPhone);

    await syncPhones(phone, supervisorPhone);

    expect(await listRows(supervisorPhone, 'findings')).toMatchObject([{ severity: 'low' }]);
  });

  test('an assignment and an offline root cause are both retained', async ({ server, team }) => {
    const { phone, supervisorPhone, target } = await shareFinding(team);
    const assignment = { responsible: 'Ana Ruiz', responsibleUserId: team.colleague.id };
    await savePlan(supervisorPhone, target, assignment);
    await savePlan(phone, target, { rootCause: 'Worn seal' });

    await syncPhones(supervisorPhone, phone);

    expect(await server.listRows(team, 'action_plans')).toMatchObject([
      { ...assignment, rootCause: 'Worn seal' },
    ]);
    expect(await listProblems(phone)).toEqual([]);
  });

  test.for(ARRIVAL_ORDERS)(
    'a start and a later deletion %s leave the finding in progress',
    async ([, orderPhones], { team }) => {
      const { phone, supervisorPhone, target } = await shareFinding(team);
      await advanceFinding(supervisorPhone, target, ['start']);
      phone.clock.advanceTime(60_000);
      await deleteFindings(phone, { findingIds: [target.findingId] });

      await syncPhones(...orderPhones([supervisorPhone, phone]), phone);

      expect(await listRows(phone, 'findings')).toMatchObject([
        { status: 'in_progress', deletedAt: null, syncState: 'synced' },
      ]);
    },
  );
}
