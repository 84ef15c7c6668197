import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { listFindingDrafts } from '../../mobile/database/findingDrafts.js';
import { listInspections } from '../../mobile/database/inspections.js';
import { getSignedContent } from '../../mobile/database/signedContents.js';
import { getTemplate } from '../../mobile/database/templates.js';
import { listTrackedFindings } from '../../mobile/database/trackedFindings.js';
import { getUser } from '../../mobile/database/users.js';
import { loadReview } from '../../mobile/operations/completeInspection.js';
import { saveFinding } from '../../mobile/operations/findings.js';
import { findStoredReport, generateReport } from '../../mobile/operations/generateReport.js';
import { loadActionPlan } from '../../mobile/operations/loadActionPlan.js';
import { takeInterruptedPicks } from '../../mobile/operations/pickPhotos.js';
import { saveTemplateDraft } from '../../mobile/operations/templateDrafts.js';
import { loadPastedText } from '../../mobile/operations/templateImport.js';
import { commitTextDrafts } from '../../mobile/operations/textFields.js';
import { readDashboard } from '../dashboard.js';
import { disposeTestServices } from '../fakes/cleanup.js';
import { listEmbeddedJpegs } from '../report/html.js';
import { signDraft } from '../scenarios.js';
import { readSchedules } from '../schedules.js';
import { listProblems } from '../sync/support/phones.js';
import { openStoredPhone } from './support/phone.js';
import { PHONE_READERS } from './support/phoneContents.js';
import {
  listReleases,
  readFixture,
  readManifest,
  setClockToUpgradeTime,
} from './support/releases.js';

const FIRST_PAGE = { limit: 30, offset: 0 };

describe.each(listReleases())('the phones of release %s', (release) => {
  const { ids } = readManifest(release);

  beforeAll(() => setClockToUpgradeTime(release));

  describe.each(['supervisor', 'inspector'])("the %s's phone", (phoneName) => {
    const expected = readFixture(release, 'phones', phoneName, 'expected.json');
    let phone;

    beforeAll(async () => {
      phone = await openStoredPhone(release, phoneName);
      return disposeTestServices;
    });

    test.each(Object.keys(expected))('keeps its %s', async (partName) => {
      expect(await PHONE_READERS[partName](phone)).toMatchObject(expected[partName]);
    });
  });

  test("the inspector's refused edit keeps its text and its reason", async () => {
    const phone = await openStoredPhone(release, 'inspector');

    expect((await getTemplate(phone.database, ids.template)).name).toBe('Revisión de Íñigo');
    expect(await listProblems(phone)).toMatchObject([
      { entityId: ids.template, problemType: 'refusal', errorCode: 'supervisor_required' },
    ]);
  });

  describe('with no network, the supervisor', () => {
    let phone;

    beforeEach(async () => {
      phone = await openStoredPhone(release, 'supervisor');
      return disposeTestServices;
    });

    const loadPlan = (findingId) => loadActionPlan(phone.database, phone.userId, findingId);

    test('completes a draft with its typed text and its unsaved finding', async () => {
      const inspectionId = ids.typedDraft;
      await commitTextDrafts(phone);
      const [{ id: findingId, itemId }] = await listFindingDrafts(phone.database, inspectionId);
      await saveFinding(phone, { target: { findingId, inspectionId, itemId } });

      await signDraft(phone, { inspectionId });

      expect(await getSignedContent(phone.database, inspectionId)).toMatchObject({
        remarks: 'Lloviznó 🌧',
        items: [
          { answer: { value: 'compliant', comment: 'Quedó libre el miérc' }, photos: [{}] },
          { answer: { value: 'noncompliant' } },
          { answer: { value: 'noncompliant' } },
          { text: 'Etiqueta «安全第一» legible' },
          { text: 'Manómetro calibrado' },
        ],
        findings: [{ description: 'Marca 9½ bar', severity: 'high', photos: [{}] }],
        stillOpenFindings: [{ description: 'Señal caída junto al portón' }],
      });
    });

    test("still has the representative's signature on a draft", async () => {
      const inspectionId = ids.countersignedDraft;

      const { representative } = await loadReview(phone, { inspectionId, language: 'es' });

      expect(representative).toMatchObject({ status: 'signed', signerName: 'François Nuñez' });
    });

    test('returns to the photo that was being taken', async () => {
      expect(await takeInterruptedPicks(phone)).toMatchObject([
        {
          owner: { inspectionId: ids.typedDraft },
        },
      ]);
    });

    test('saves a template draft as the next version', async () => {
      await saveTemplateDraft(phone, { templateId: ids.template });

      const { version, items } = await getTemplate(phone.database, ids.template);
      expect([version, items[0].text]).toEqual([3, '¿Están despejadas las salidas?']);
    });

    test('still has a pasted checklist', async () => {
      expect(await loadPastedText(phone.database)).toBe('Grúas\n¿Gancho con pestillo?');
    });

    test('reads a closed finding with its closure', async () => {
      expect(await loadPlan(ids.closedFinding)).toMatchObject({
        finding: { description: 'Palés bloquean la salida 🚪', status: 'closed' },
        texts: { closureNotes: 'Comprobado in situ ✔' },
        closer: { displayName: 'Begoña Muñoz' },
        closurePhotos: [{}],
      });
    });

    test('reads a reopened finding with its unsent and its typed text', async () => {
      expect(await loadPlan(ids.reopenedFinding)).toMatchObject({
        finding: { status: 'in_progress', reopenCount: 1 },
        texts: { rootCause: 'Vibración del portón', correctiveAction: 'Atornillar la señ' },
      });
    });

    test('finds an inspection by text', async () => {
      const rows = await listInspections(phone.database, { searchQuery: 'sao joao' }, FIRST_PAGE);

      expect(rows).toMatchObject([
        { id: ids.supervisorUnsentInspection },
        { id: ids.countersignedDraft },
      ]);
    });

    test("finds a finding by its plan's text", async () => {
      const user = await getUser(phone.database, phone.userId);
      const selection = { user, today: '2026-02-04', filter: { searchQuery: 'vibracion' } };

      const rows = await listTrackedFindings(phone.database, selection, FIRST_PAGE);

      expect(rows).toMatchObject([{ id: ids.reopenedFinding }]);
    });

    test('sees the unclosed findings on the dashboard', async () => {
      expect((await readDashboard(phone)).unclosed).toMatchObject([
        { severity: 'critical', findingCount: 0 },
        { severity: 'high', findingCount: 1 },
        { severity: 'medium', findingCount: 2 },
        { severity: 'low', findingCount: 1 },
      ]);
    });

    test('sees a failed item that its template no longer has on the dashboard', async () => {
      const { failedItems } = await readDashboard(phone);

      expect(failedItems.map((item) => item.text)).toContain('Etiqueta «安全第一» legible');
    });

    test('sees the state of each schedule', async () => {
      expect((await readSchedules(phone)).schedules).toMatchObject([
        { state: 'paused' },
        { state: 'upcoming', dueDate: '2026-02-09' },
        { state: 'upcoming', dueDate: '2026-02-20' },
      ]);
    });

    test('opens a stored report', async () => {
      const { previewPath } = await findStoredReport(phone, {
        inspectionId: ids.detailedInspection,
      });

      expect(phone.disk.readDocument(previewPath).toString()).toContain('Caldera nº 2');
    });

    test('builds a report again, with its logo and photos', async () => {
      const build = await generateReport(phone, { inspectionId: ids.detailedInspection });

      expect(build.isLogoMissing).toBe(false);
      expect(listEmbeddedJpegs(phone.printer.printJobs[0].html)).toHaveLength(2);
    });
  });
});
