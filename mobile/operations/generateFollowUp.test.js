import {
  MAX_FOLLOW_UP_FINDINGS,
  MAX_FOLLOW_UP_PHOTOS,
} from '@rondalog/domain/report/followUp/limits.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { createJpeg } from '../../test/images.js';
import { buildSelection, storeFindings, storePhoto } from '../../test/report/followUps.js';
import { getBodyText, listEmbeddedJpegs } from '../../test/report/html.js';
import {
  addFinding,
  advanceFinding,
  answerItems,
  createTestContext,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { deleteFindings } from './findings.js';
import { generateFollowUp } from './generateFollowUp.js';
import { findStoredReport, generateReport } from './generateReport.js';

let context;

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
});

async function generateHtml(findingIds) {
  await generateFollowUp(context, buildSelection(findingIds));
  return context.printer.printJobs.at(-1).html;
}

describe('a recorded finding', () => {
  let draft;
  let target;
  let findingIds;

  beforeEach(async () => {
    draft = await startDraft(context);
    target = await addFinding(context, draft, { photoCount: 1 });
    findingIds = [target.findingId];
  });

  test('is printed with its plan, its closer and the time of the close', async () => {
    context.clock.setTime('2027-01-07T15:45:00.000+01:00');
    await advanceFinding(context, target, ['start', 'markDone', 'close']);

    expect(getBodyText(await generateHtml(findingIds))).toContain(
      'Corrective action Extend the bay Closed by Ana Ruiz Closed on 2027-01-07 15:45',
    );
  });

  test('is printed with its before and after photos', async () => {
    const owner = { ownerType: 'closure', ownerId: target.findingId };
    await storePhoto(context, owner, { jpeg: await createJpeg() });

    const jpegs = listEmbeddedJpegs(await generateHtml(findingIds));

    expect(jpegs).toEqual([expect.stringMatching(/^\/9j\//), expect.stringMatching(/^\/9j\//)]);
  });

  test('is marked while it has not reached the server', async () => {
    expect(await generateHtml(findingIds)).toContain('had not reached the team’s server');
  });

  test('is printed at its index in findingIds', async () => {
    const { findingId } = await addFinding(context, draft, { description: 'Guard missing' });

    const text = getBodyText(await generateHtml([findingId, target.findingId]));

    expect(text).toMatch(
      /Finding 1 · Medium Open Guard missing .* Finding 2 · Medium Open Pallets/,
    );
  });

  test('is omitted once it is deleted', async () => {
    const { findingId } = await addFinding(context, draft, { description: 'Guard missing' });
    await deleteFindings(context, { findingIds });

    expect(await generateHtml([target.findingId, findingId])).not.toContain('Pallets');
  });

  test('leaves the signed report as it is', async () => {
    await answerItems(context, draft);
    await signDraft(context, draft);
    const report = await generateReport(context, draft);
    const signedPdf = context.disk.readDocument(report.reportPath);
    await advanceFinding(context, target, ['start']);

    await generateHtml(findingIds);

    expect(await findStoredReport(context, draft)).toEqual(report);
    expect(context.disk.readDocument(report.reportPath).equals(signedPdf)).toBe(true);
  });
});

test('does not mark a synced finding', async () => {
  expect(await generateHtml(await storeFindings(context, 1))).not.toContain('had not reached');
});

describe('files', () => {
  let selection;

  beforeEach(async () => {
    selection = buildSelection(await storeFindings(context, 1), { scope: 'Overdue · Almacén [2]' });
  });

  test('are named after the scope and the date', async () => {
    const { reportPath } = await generateFollowUp(context, selection);

    expect(reportPath).toMatch(/\/Follow-up-Overdue-Almacen-2-2027-01-07\.pdf$/);
  });

  test('of earlier builds are deleted', async () => {
    await generateFollowUp(context, selection);

    const { reportPath, previewPath } = await generateFollowUp(context, selection);

    expect(context.disk.listDocuments().sort()).toEqual([reportPath, previewPath]);
  });

  test('of a failed build are deleted', async () => {
    vi.spyOn(context.fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await expect(generateFollowUp(context, selection)).rejects.toThrow('ENOSPC');

    expect(context.disk.listDocuments()).toEqual([]);
  });

  test('are not replaced by an aborted build', async () => {
    const { reportPath } = await generateFollowUp(context, selection);

    const build = generateFollowUp(context, { ...selection, signal: AbortSignal.abort() });

    await expect(build).rejects.toMatchObject({ code: 'follow_up_aborted' });
    expect(await context.fileStorage.hasFile(reportPath)).toBe(true);
  });
});

describe('limits', () => {
  test('allow MAX_FOLLOW_UP_FINDINGS findings', async () => {
    const html = await generateHtml(await storeFindings(context, MAX_FOLLOW_UP_FINDINGS));

    expect(html).toContain(`Finding ${MAX_FOLLOW_UP_FINDINGS} ·`);
  });

  test('refuse one more finding', async () => {
    const findingIds = await storeFindings(context, MAX_FOLLOW_UP_FINDINGS + 1);

    await expect(generateHtml(findingIds)).rejects.toMatchObject({
      code: 'follow_up_finding_limit',
    });
  });

  test('refuse too many photos before any is downloaded', async () => {
    const findingIds = await storeFindings(context, 40, Array(MAX_FOLLOW_UP_PHOTOS + 1).fill({}));
    const onProgress = vi.fn();

    const build = generateFollowUp(context, buildSelection(findingIds, { onProgress }));

    await expect(build).rejects.toMatchObject({
      code: 'follow_up_photo_limit',
      details: { photoCount: MAX_FOLLOW_UP_PHOTOS + 1 },
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('refuse an empty selection', async () => {
    await expect(generateHtml([])).rejects.toMatchObject({ code: 'follow_up_empty' });
  });
});

test('downloads a colleague’s photo before it is added', async () => {
  const team = await createSyncTeam(createFakeServer());
  const inspectorPhone = await team.addPhone(team.inspector);
  const draft = await startTeamDraft(inspectorPhone);
  const { findingId } = await addFinding(inspectorPhone, draft, { photoCount: 1 });
  await syncPhones(inspectorPhone);
  const supervisorPhone = await team.addPhone(team.supervisor);
  const onProgress = vi.fn();

  await generateFollowUp(supervisorPhone, buildSelection([findingId], { onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([
    { isDownloading: true, processedPhotoCount: 0, photoCount: 1 },
    { processedPhotoCount: 0, photoCount: 1 },
    { processedPhotoCount: 1, photoCount: 1 },
  ]);
});
