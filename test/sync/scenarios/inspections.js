import { expect, test } from 'vitest';

import { getLocation } from '../../../mobile/database/locations.js';
import { getTemplate } from '../../../mobile/database/templates.js';
import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { startInspection } from '../../../mobile/operations/drafts.js';
import { deleteFindings } from '../../../mobile/operations/findings.js';
import { loadDraft } from '../../../mobile/operations/loadDraft.js';
import { deleteLocation } from '../../../mobile/operations/locations.js';
import { commitText } from '../../../mobile/operations/textFields.js';
import { loadSignedContent } from '../../../mobile/sync/downloads.js';
import { ARRIVAL_ORDERS } from '../../pushes.js';
import {
  addFinding,
  answerItems,
  getAnswerOwner,
  getTextField,
  reviseTemplate,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { listRows, readStoredState } from '../../storedState.js';
import {
  addAnswerPhoto,
  listProblems,
  readPhotoBytes,
  startTeamDraft,
  syncPhones,
} from '../support/phones.js';

/** Returns two phones of one inspector that both hold the `draft` and the row of its `photo`. */
async function shareDraft(team) {
  const phone = await team.addPhone(team.inspector);
  const draft = await startTeamDraft(phone);
  const photo = await addAnswerPhoto(phone, getAnswerOwner(draft));
  await syncPhones(phone);
  return { phone, tablet: await team.addPhone(team.inspector), draft, photo };
}

async function rewordFirstItem(phone, text) {
  const { template } = phone.team;
  await reviseTemplate(phone, template, { itemTexts: { [template.items[0].id]: text } });
  return getTemplate(phone.database, template.id);
}

export function describeInspections() {
  test('of two completions the first is retained, and the second signer is notified', async ({
    server,
    team,
  }) => {
    const { phone, tablet, draft } = await shareDraft(team);
    await signDraft(phone, draft, { signerName: 'First signer' });
    tablet.clock.advanceTime(60_000);
    await signDraft(tablet, draft, { signerName: 'Second signer' });
    const [{ signedContent: secondContent }] = await listRows(tablet, 'signedContents');

    await syncPhones(phone, tablet);

    expect((await loadSignedContent(tablet, draft.inspectionId)).signature.signerName).toBe(
      'First signer',
    );
    expect(await listProblems(tablet)).toMatchObject([{ errorCode: 'second_completion' }]);
    const events = await server.listRows(team, 'audit_events');
    expect(events.filter(({ action }) => action === 'second_completion')).toMatchObject([
      { fieldChanges: { signedContent: { newValue: secondContent } } },
    ]);
  });

  test.for(ARRIVAL_ORDERS)(
    'a deletion and a completion %s leave it completed, with its photos and findings',
    async ([, orderPhones], { team }) => {
      const { phone, tablet, draft, photo } = await shareDraft(team);
      const { findingId } = await addFinding(phone, draft);
      await syncPhones(phone, tablet);
      await deleteFindings(phone, { findingIds: [findingId] });
      await deleteDraft(phone, draft);
      await signDraft(tablet, draft);

      await syncPhones(...orderPhones([phone, tablet]), phone);

      expect(await readStoredState(phone)).toMatchObject({
        inspections: [{ status: 'completed', deletedAt: null }],
        findings: [{ deletedAt: null }],
      });
      expect(await readPhotoBytes(phone, photo)).toEqual(photo.bytes);
    },
  );

  test('a deleted draft stays deleted after a later edit', async ({ team }) => {
    const { phone, tablet, draft } = await shareDraft(team);
    await deleteDraft(phone, draft);
    tablet.clock.advanceTime(60_000);
    await commitText(tablet, { field: getTextField(draft, 'remarks'), text: 'Night shift' });
    await answerItems(tablet, draft);

    await syncPhones(phone, tablet);

    expect(await readStoredState(tablet)).toMatchObject({
      inspections: [{ deletedAt: expect.any(String), syncState: 'synced' }],
      answers: [],
    });
  });

  test('a site that is deleted while an offline phone inspects it is archived', async ({
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const supervisorPhone = await team.addPhone(team.supervisor);
    const { inspectionId, siteId } = await startTeamDraft(phone);
    await deleteLocation(supervisorPhone, { entityType: 'sites', id: siteId });

    await syncPhones(supervisorPhone, phone, supervisorPhone);

    expect(await listRows(supervisorPhone, 'inspections')).toMatchObject([{ id: inspectionId }]);
    expect(await getLocation(supervisorPhone.database, 'sites', siteId)).toMatchObject({
      archived: true,
      deletedAt: null,
    });
  });

  test('the later of two version 3 templates wins, and each draft keeps its items', async ({
    team,
  }) => {
    const { location } = team;
    const phone = await team.addPhone(team.supervisor);
    await rewordFirstItem(phone, 'Exits are marked');
    await syncPhones(phone);
    const laterPhone = await team.addPhone(team.secondSupervisor);
    laterPhone.clock.advanceTime(60_000);
    const draft = await startDraft(phone, {
      location,
      template: await rewordFirstItem(phone, 'Exits are lit'),
    });
    const laterDraft = await startDraft(laterPhone, {
      location,
      template: await rewordFirstItem(laterPhone, 'Exits are clear'),
    });

    await syncPhones(laterPhone, phone);

    expect(await getTemplate(phone.database, team.template.id)).toMatchObject({
      version: 3,
      items: laterDraft.items,
    });
    for (const { inspectionId, items } of [draft, laterDraft]) {
      expect(await loadDraft(phone.database, inspectionId)).toMatchObject({ items });
    }
  });

  test("a record with the id of a colleague's inspection is refused, and the reply holds nothing of it", async ({
    server,
    team,
  }) => {
    const { draft } = await shareDraft(team);
    const storedRows = await server.listRows(team, 'inspections');
    const colleaguePhone = await team.addPhone(team.colleague);
    await startInspection(colleaguePhone, { ...draft, templateId: team.template.id });
    let replyText;
    colleaguePhone.network.interceptNext('POST /sync', async (request, deliverRequest) => {
      const response = await deliverRequest();
      replyText = response.data;
      return response;
    });

    await syncPhones(colleaguePhone);

    expect(await listRows(colleaguePhone, 'inspections')).toMatchObject([{ syncState: 'refused' }]);
    expect(Object.values(JSON.parse(replyText).serverChanges).flat()).toEqual([]);
    expect(replyText).not.toContain(team.inspector.id);
    expect(await server.listRows(team, 'inspections')).toEqual(storedRows);
  });

  test("a completion before the first sync arrives whole, and hides its answers' photos from a colleague", async ({
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const draft = await startTeamDraft(phone);
    const answerPhoto = await addAnswerPhoto(phone, getAnswerOwner(draft));
    const { findingId } = await addFinding(phone, draft, { photoCount: 1 });
    await signDraft(phone, draft);
    const [, findingPhoto] = await listRows(phone, 'photos');

    await syncPhones(phone);

    const supervisorPhone = await team.addPhone(team.supervisor);
    const colleaguePhone = await team.addPhone(team.colleague);
    expect(await readPhotoBytes(supervisorPhone, answerPhoto)).toEqual(answerPhoto.bytes);
    expect(await listRows(colleaguePhone, 'findings')).toMatchObject([{ id: findingId }]);
    expect(await readPhotoBytes(colleaguePhone, findingPhoto)).toEqual(
      phone.disk.readDocument(findingPhoto.localUri),
    );
    await expect(
      colleaguePhone.api.send({ method: 'GET', url: `/photos/${answerPhoto.id}` }),
    ).rejects.toMatchObject({ details: { statusCode: 404 } });
  });
}
