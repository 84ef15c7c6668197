import { beforeEach, describe, expect, test } from 'vitest';

import {
  addFinding,
  advanceFinding,
  answerItems,
  applyTransitions,
  getAnswerOwner,
  signDraft,
} from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { addAnswerPhoto, startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { MAX_DOWNLOADED_HISTORIES, storeDownloadedHistory } from '../database/history.js';
import { saveActionPlanFields } from './actionPlans.js';
import { downloadHistory, loadHistory } from './history.js';
import { removePhoto } from './photos.js';

let server;
let team;
let inspectorPhone;
let supervisorPhone;
let draft;
let subject;

beforeEach(async () => {
  server = createFakeServer();
  team = await createSyncTeam(server);
  inspectorPhone = await team.addPhone(team.inspector);
  supervisorPhone = await team.addPhone(team.supervisor);
  draft = await startTeamDraft(inspectorPhone);
});

async function loadEntries({ database }) {
  return (await loadHistory(database, subject)).entries;
}

async function downloadEntries(phone) {
  await downloadHistory(phone, subject);
  return loadEntries(phone);
}

function setHour({ clock }, hour) {
  clock.setTime(`2027-01-07T${hour}:00:00.000+01:00`);
}

describe('a finding’s history', () => {
  let target;

  beforeEach(async () => {
    target = await addFinding(inspectorPhone, draft);
    subject = { entityType: 'findings', entityId: target.findingId };
    await syncPhones(inspectorPhone, supervisorPhone);
    setHour(supervisorPhone, 10);
    await advanceFinding(supervisorPhone, target, []);
  });

  test('merges a colleague’s events with the phone’s sent and unsent ones', async () => {
    await syncPhones(supervisorPhone, inspectorPhone);
    setHour(inspectorPhone, 11);
    await saveActionPlanFields(inspectorPhone, { ...target, fields: { dueDate: '2027-01-15' } });

    expect(await downloadEntries(inspectorPhone)).toMatchObject([
      { type: 'dueDateMoved', userId: team.inspector.id, isUnsent: true },
      { type: 'planCreated', userId: team.supervisor.id, isUnsent: false },
      { type: 'findingRecorded', userId: team.inspector.id, isUnsent: false },
    ]);
  });

  test('keeps the last download when the next one fails', async () => {
    const entries = await downloadEntries(supervisorPhone);
    supervisorPhone.networkStatus.setConnected(false);

    await expect(downloadHistory(supervisorPhone, subject)).rejects.toThrow('no response');

    expect(await loadEntries(supervisorPhone)).toEqual(entries);
  });

  test('sends no colleague’s event to a server that was restored from a backup', async () => {
    const backup = server.createBackup();
    await syncPhones(supervisorPhone, inspectorPhone);
    await downloadHistory(inspectorPhone, subject);
    server.restoreBackup(backup);

    await syncPhones(inspectorPhone);

    expect(await downloadEntries(inspectorPhone)).toMatchObject([{ type: 'findingRecorded' }]);
  });

  test('has one refusal for a close by a demoted supervisor', async () => {
    await applyTransitions(supervisorPhone, target, ['start', 'markDone', 'close']);
    team.updateUser(team.supervisor, { role: 'inspector' });
    await syncPhones(supervisorPhone);

    const entries = await downloadEntries(inspectorPhone);

    expect(entries.filter(({ type }) => type === 'refusal')).toMatchObject([
      { errorCode: 'close_forbidden', userId: team.supervisor.id },
    ]);
  });
});

describe('an inspection’s history', () => {
  beforeEach(async () => {
    subject = { entityType: 'inspections', entityId: draft.inspectionId };
    await answerItems(inspectorPhone, draft, ['compliant']);
    setHour(inspectorPhone, 10);
  });

  test('names the items of a colleague’s signed inspection', async () => {
    await signDraft(inspectorPhone, draft);
    await syncPhones(inspectorPhone, supervisorPhone);

    expect(await downloadEntries(supervisorPhone)).toMatchObject([
      { type: 'inspectionSigned' },
      { type: 'answerChosen', item: { text: 'Item 1' } },
      { type: 'inspectionStarted' },
    ]);
  });

  test('keeps the addition of a photo that was removed', async () => {
    const owner = getAnswerOwner(draft, 1);
    const photo = await addAnswerPhoto(inspectorPhone, owner);

    await removePhoto(inspectorPhone, { owner, photoId: photo.id });

    expect((await loadEntries(inspectorPhone)).slice(0, 2)).toMatchObject([
      { type: 'photosRemoved', item: { text: 'Item 2' } },
      { type: 'photosAdded', item: { text: 'Item 2' }, photos: [] },
    ]);
  });

  test('has one entry for each finding, and none for its plan', async () => {
    const target = await addFinding(inspectorPhone, draft);
    await advanceFinding(inspectorPhone, target, ['start']);

    expect(await loadEntries(inspectorPhone)).toMatchObject([
      { type: 'findingRecorded', entityId: target.findingId, isUnsent: true },
      { type: 'answerChosen' },
      { type: 'inspectionStarted' },
    ]);
  });

  test('distinguishes a second completion from the accepted one', async () => {
    await syncPhones(inspectorPhone);
    const secondPhone = await team.addPhone(team.inspector);
    setHour(secondPhone, 11);
    await signDraft(inspectorPhone, draft);
    await signDraft(secondPhone, draft, { signerName: 'Luis Mora' });
    await syncPhones(inspectorPhone, secondPhone);

    expect((await downloadEntries(secondPhone)).slice(0, 2)).toMatchObject([
      { type: 'secondCompletion', signedContent: expect.stringContaining('Luis Mora') },
      { type: 'inspectionSigned', changes: [{ newValue: 'Ana Ruiz' }] },
    ]);
  });

  describe('on the phone of a demoted supervisor', () => {
    beforeEach(() => syncPhones(inspectorPhone, supervisorPhone));

    function demoteSupervisor() {
      team.updateUser(team.supervisor, { role: 'inspector' });
      return syncPhones(supervisorPhone);
    }

    test('is dropped', async () => {
      await downloadHistory(supervisorPhone, subject);

      await demoteSupervisor();

      expect(await listRows(supervisorPhone, 'downloadedHistories')).toEqual([]);
    });

    test('is not stored if its download was running', async () => {
      const api = {
        send: (request) => supervisorPhone.api.send(request).finally(demoteSupervisor),
      };

      await downloadHistory({ ...supervisorPhone, api }, subject);

      expect(await listRows(supervisorPhone, 'downloadedHistories')).toEqual([]);
    });
  });
});

test('the phone keeps only the latest downloads', async () => {
  const { database, createId } = inspectorPhone;
  const entityIds = Array.from({ length: MAX_DOWNLOADED_HISTORIES + 1 }, createId);

  await database.transact(async (transaction) => {
    for (const entityId of entityIds) {
      await storeDownloadedHistory(transaction, { entityId, auditEvents: [], downloadedAt: '' });
    }
  });

  const rows = await listRows(inspectorPhone, 'downloadedHistories');
  expect(rows.map((row) => row.entityId)).toEqual(entityIds.slice(1));
});
