import { toLocalTimestamp } from '@rondalog/domain/time.js';
import { DAY_MS } from '@rondalog/domain/units.js';
import { expect, test } from 'vitest';

import { getSignedContent } from '../../../mobile/database/signedContents.js';
import {
  deleteFindings,
  saveFinding,
  saveFindingAsNew,
} from '../../../mobile/operations/findings.js';
import { downloadHistory, loadHistory } from '../../../mobile/operations/history.js';
import { loadActionPlan } from '../../../mobile/operations/loadActionPlan.js';
import { loadHomeSummary } from '../../../mobile/operations/loadHomeSummary.js';
import { closeFinding, linkFinding } from '../../earlierFindings.js';
import { addFinding, advanceFinding, signDraft } from '../../scenarios.js';
import { freezeClock } from '../../server/clock.js';
import { listRows } from '../../storedState.js';
import { addTeamFinding, listProblems, startTeamDraft, syncPhones } from '../support/phones.js';

const LINK_TIME = '2027-01-07T15:00:00.000+01:00';

/** Returns an inspector's `phone` with a `draft`, and the finding `target` of `reporterPhone`. */
async function startAfterColleague(team, reporter = team.supervisor) {
  const reporterPhone = await team.addPhone(reporter);
  const target = await addTeamFinding(reporterPhone);
  await syncPhones(reporterPhone);
  const phone = await team.addPhone(team.inspector);
  phone.clock.setTime(LINK_TIME);
  return { phone, reporterPhone, target, draft: await startTeamDraft(phone) };
}

/** Like startAfterColleague, with the draft linked and signed, but not synced. */
async function signLink(team, reporter) {
  const { phone, reporterPhone, target, draft } = await startAfterColleague(team, reporter);
  await linkFinding(phone, draft, target);
  await signDraft(phone, draft);
  return { phone, reporterPhone, target, draft };
}

async function downloadLatestEntry(phone, { findingId }) {
  const subject = { entityType: 'findings', entityId: findingId };
  await downloadHistory(phone, subject);
  return (await loadHistory(phone.database, subject)).entries[0];
}

async function listHomeHazards({ database, userId }) {
  return (await loadHomeSummary(database, { userId, timestamp: LINK_TIME })).untrackedHazards;
}

export function describeEarlierFindings() {
  test("a link reaches the inspector's second phone", async ({ team }) => {
    const { phone, target, draft } = await startAfterColleague(team);
    await linkFinding(phone, draft, target);

    await syncPhones(phone);

    expect(await listRows(await team.addPhone(team.inspector), 'answers')).toMatchObject([
      { stillOpenFindingId: target.findingId },
    ]);
  });

  test('a signed link restores a finding that was deleted before it arrived', async ({ team }) => {
    const { phone, reporterPhone, target } = await signLink(team);
    await deleteFindings(reporterPhone, { findingIds: [target.findingId] });

    await syncPhones(reporterPhone, phone, reporterPhone);

    expect(await listRows(reporterPhone, 'findings')).toMatchObject([{ deletedAt: null }]);
  });

  test('a deletion that arrives after a signed link is a conflict', async ({ team }) => {
    const { phone, reporterPhone, target } = await signLink(team);
    await deleteFindings(reporterPhone, { findingIds: [target.findingId] });

    await syncPhones(phone, reporterPhone);

    expect(await listRows(reporterPhone, 'findings')).toMatchObject([{ deletedAt: null }]);
    expect(await listProblems(reporterPhone)).toMatchObject([{ errorCode: 'finding_protected' }]);
  });

  test('a reporter who cannot see the signed inspection cannot delete its linked finding', async ({
    team,
  }) => {
    const { phone, reporterPhone, target } = await signLink(team, team.colleague);

    await syncPhones(phone, reporterPhone);

    await expect(
      deleteFindings(reporterPhone, { findingIds: [target.findingId] }),
    ).rejects.toMatchObject({ code: 'finding_not_deletable' });
  });

  test.for([
    ['done', ['start', 'markDone']],
    ['closed', ['start', 'markDone', 'close']],
  ])(
    'a finding that became %s before a signed link arrived keeps that status',
    async ([status, transitions], { team }) => {
      const { phone, reporterPhone, target } = await signLink(team);
      await advanceFinding(reporterPhone, target, transitions);

      await syncPhones(reporterPhone, phone, reporterPhone);

      expect(await listRows(reporterPhone, 'findings')).toMatchObject([
        { status, lastSeenOpenAt: LINK_TIME },
      ]);
      expect(await listProblems(phone)).toEqual([]);
    },
  );

  test("a finding that was closed before it was linked offline is on the supervisor's Home", async ({
    team,
  }) => {
    const { phone, reporterPhone, target } = await signLink(team);
    await closeFinding(reporterPhone, target);

    await syncPhones(reporterPhone, phone, reporterPhone);

    expect(await listHomeHazards(reporterPhone)).toMatchObject([{ id: target.findingId }]);
  });

  test("an inspector's copy of that finding removes it from the supervisor's Home", async ({
    team,
  }) => {
    const { phone, reporterPhone, target } = await signLink(team);
    await closeFinding(reporterPhone, target);
    await syncPhones(reporterPhone, phone);

    await saveFindingAsNew(phone, { target });
    await syncPhones(phone, reporterPhone);

    expect(await listHomeHazards(reporterPhone)).toEqual([]);
  });

  test('a link from a clock that is ahead counts at its receipt, on both phones', async ({
    team,
  }) => {
    const { phone, reporterPhone, target, draft } = await startAfterColleague(team);
    phone.clock.setTime(toLocalTimestamp(Date.now() + 30 * DAY_MS, 60));
    await linkFinding(phone, draft, target);
    await signDraft(phone, draft);
    freezeClock();

    await syncPhones(phone, reporterPhone);

    const expectedRows = [{ lastSeenOpenAt: toLocalTimestamp(Date.now(), 60) }];
    expect(await listRows(phone, 'findings')).toMatchObject(expectedRows);
    expect(await listRows(reporterPhone, 'findings')).toMatchObject(expectedRows);
  });

  test('an edit that was made without the signed link keeps lastSeenOpenAt', async ({
    server,
    team,
  }) => {
    const { phone, reporterPhone, target } = await signLink(team);
    await saveFinding(reporterPhone, { target, fields: { description: 'Oil leak' } });

    await syncPhones(phone, reporterPhone);

    expect(await server.listRows(team, 'findings')).toMatchObject([
      { description: 'Oil leak', lastSeenOpenAt: LINK_TIME },
    ]);
  });

  test('a finding that is first pushed with its signed link has lastSeenOpenAt', async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const target = await addTeamFinding(phone);
    const draft = await startTeamDraft(phone);
    phone.clock.setTime(LINK_TIME);
    await linkFinding(phone, draft, target);
    await signDraft(phone, draft);

    await syncPhones(phone);

    expect(await server.listRows(team, 'findings')).toMatchObject([{ lastSeenOpenAt: LINK_TIME }]);
  });

  test("another inspector sees a signed link in the finding's history, without its inspection", async ({
    team,
  }) => {
    const { phone, reporterPhone, target } = await signLink(team, team.colleague);

    await syncPhones(phone, reporterPhone);

    expect(await downloadLatestEntry(reporterPhone, target)).toMatchObject({
      type: 'findingSeenOpen',
      userId: team.inspector.id,
      at: LINK_TIME,
      inspection: null,
    });
  });

  test("a supervisor sees a signed link in the finding's history, with its inspection", async ({
    team,
  }) => {
    const { phone, reporterPhone, target, draft } = await signLink(team);

    await syncPhones(phone, reporterPhone);

    expect(await downloadLatestEntry(reporterPhone, target)).toMatchObject({
      inspection: { id: draft.inspectionId },
    });
  });

  test('a close that arrives after the signature marks the finding as a repeat, but not its report', async ({
    team,
  }) => {
    const { phone, reporterPhone, target, draft } = await startAfterColleague(team);
    await closeFinding(reporterPhone, target);
    const { findingId } = await addFinding(phone, draft);
    await signDraft(phone, draft);

    await syncPhones(reporterPhone, phone);

    const { finding } = await loadActionPlan(phone.database, phone.userId, findingId);
    const content = await getSignedContent(phone.database, draft.inspectionId);
    expect(finding.repeatOf).toMatchObject({ id: target.findingId });
    expect(content.findings).toMatchObject([{ repeatOf: null }]);
  });
}
