import { expect, test } from 'vitest';

import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { discardFindingChanges } from '../../../mobile/operations/findingDrafts.js';
import { generateFollowUp } from '../../../mobile/operations/generateFollowUp.js';
import { downloadAndGenerateReport } from '../../../mobile/operations/generateReport.js';
import { loadDraft } from '../../../mobile/operations/loadDraft.js';
import { renameLocation } from '../../../mobile/operations/locations.js';
import { removePhoto } from '../../../mobile/operations/photos.js';
import { commitText } from '../../../mobile/operations/textFields.js';
import { loadSignedContent } from '../../../mobile/sync/downloads.js';
import { buildSelection } from '../../report/followUps.js';
import { getBodyText } from '../../report/html.js';
import {
  addFinding,
  addPhotos,
  answerItems,
  getTextField,
  reviseTemplate,
  signDraft,
} from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { completeFullInspection, expectServerToHoldPhoneData } from '../support/evidence.js';
import { addTeamFinding, restartApp, startTeamDraft, syncPhones } from '../support/phones.js';

function renameSite(phone, name) {
  return renameLocation(phone, { entityType: 'sites', id: phone.team.location.siteId, name });
}

export function describeFieldCases() {
  test('files upload after the document directory has moved', async ({ server, team }) => {
    const phone = await team.addPhone(team.inspector);
    await completeFullInspection(phone);
    phone.disk.simulateSystemUpdate();

    await syncPhones(await restartApp(phone));

    await expectServerToHoldPhoneData(server, phone);
  });

  test("a cancelled edit neither removes nor uploads a finding's photo", async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const owner = await addTeamFinding(phone, { photoCount: 1 });
    const [{ id }] = await listRows(phone, 'photos');
    await removePhoto(phone, { owner, photoId: id });
    await addPhotos(phone, owner);
    await syncPhones(phone);

    await discardFindingChanges(phone, owner);
    await syncPhones(phone);

    expect(phone.uploader.attempts).toMatchObject([{ id }]);
    expect(await server.listRows(team, 'photos')).toMatchObject([{ id, deletedAt: null }]);
  });

  test('a second phone shows the original items and signed site name after both are edited', async ({
    team,
  }) => {
    const { template } = team;
    const phone = await team.addPhone(team.supervisor);
    const draft = await startTeamDraft(phone);
    const completed = await startTeamDraft(phone);
    await signDraft(phone, completed);
    await reviseTemplate(phone, template, {
      deletedItemIds: [template.items[0].id],
      itemTexts: { [template.items[1].id]: 'Reworded' },
    });
    await renameSite(phone, 'Plant South');

    await syncPhones(phone);

    const tablet = await team.addPhone(team.supervisor);
    expect(await loadDraft(tablet.database, draft.inspectionId)).toMatchObject({
      items: template.items,
      site: { name: 'Plant South' },
    });
    expect(await loadSignedContent(tablet, completed.inspectionId)).toMatchObject({
      items: template.items.map(({ id, section, text }) => ({ id, section, text })),
      site: { name: 'Plant North' },
    });
  });

  test.for([
    ['America/Los_Angeles', '2027-01-07T23:30:00.000-08:00', '2027-01-07', 'Jan 7, 2027'],
    ['Pacific/Auckland', '2027-01-07T00:30:00.000+13:00', '2027-01-07', 'Jan 7, 2027'],
    ['America/Santiago', '2027-09-05T01:00:00.000-03:00', '2027-09-05', 'Sep 5, 2027'],
  ])(
    "a date committed in %s is the same on the server, in a second phone's PDF and in email",
    async ([timeZone, timestamp, dueDate, expectedMailDate], { server, team }) => {
      const phone = await team.addPhone(team.inspector);
      phone.clock.setTime(timestamp, timeZone);
      const { findingId } = await addTeamFinding(phone);
      const fields = { dueDate, responsible: 'Ana Ruiz', responsibleUserId: team.colleague.id };
      await saveActionPlanFields(phone, { findingId, fields });

      await syncPhones(phone);
      const madridPhone = await team.addPhone(team.supervisor);
      await generateFollowUp(madridPhone, buildSelection([findingId]));

      const [{ html }] = madridPhone.printer.printJobs;
      const [{ text }] = await server.takeMessages(team.colleague);
      expect(await server.listRows(team, 'action_plans')).toMatchObject([{ dueDate }]);
      expect(getBodyText(html)).toContain(`Committed date ${dueDate}`);
      expect(text).toContain(`Committed date: ${expectedMailDate}`);
    },
  );

  test("a report built on a second phone in New York keeps Madrid's time", async ({ team }) => {
    const phone = await team.addPhone(team.inspector);
    phone.clock.setTime('2027-01-07T09:20:00.000+01:00', 'Europe/Madrid');
    const draft = await startTeamDraft(phone);
    await answerItems(phone, draft);
    await signDraft(phone, draft);
    await syncPhones(phone);
    const supervisorPhone = await team.addPhone(team.supervisor);
    supervisorPhone.clock.setTime('2027-03-29T10:00:00.000-04:00', 'America/New_York');

    await downloadAndGenerateReport(supervisorPhone, draft);

    const reportText = getBodyText(supervisorPhone.printer.printJobs[0].html);
    expect(reportText).toContain('Compliant 2027-01-07 09:20');
    expect(reportText).toContain('Europe/Madrid (UTC+01:00)');
  });

  test('text is identical on a second phone', async ({ team }) => {
    const name = 'Almacén Nº 2 / Łódź';
    const comment = `${'gap < 5 mm & "loose"\n'.padEnd(499, 'x')}🔥`;
    const description = '=SUM(A1)';
    const phone = await team.addPhone(team.inspector);
    const supervisorPhone = await team.addPhone(team.supervisor);
    const draft = await startTeamDraft(phone);
    await renameSite(phone, name);
    await commitText(phone, { field: getTextField(draft), text: comment });
    await addFinding(phone, draft, { description });
    const expected = {
      site: { name },
      items: [{ answer: { comment } }, {}],
      findings: [{ description }],
    };

    await syncPhones(phone, supervisorPhone);
    expect(await loadDraft(supervisorPhone.database, draft.inspectionId)).toMatchObject(expected);
    await signDraft(phone, draft);
    await syncPhones(phone, supervisorPhone);

    expect(await loadSignedContent(supervisorPhone, draft.inspectionId)).toMatchObject(expected);
  });

  test('an inspection with pasted control characters and half a surrogate pair is accepted', async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const draft = await startTeamDraft(phone);
    await commitText(phone, {
      field: getTextField(draft, 'remarks'),
      text: 'Oil\u0000 le\u0003ak\ud83d',
    });
    await signDraft(phone, draft);

    await syncPhones(phone);

    expect(await server.listRows(team, 'inspections')).toMatchObject([
      { status: 'completed', remarks: 'Oil leak' },
    ]);
  });
}
