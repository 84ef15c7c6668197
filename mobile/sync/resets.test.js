import { beforeEach, describe, expect, test } from 'vitest';

import { failWithNetworkError } from '../../test/fakes/httpAdapter.js';
import {
  addFinding,
  advanceFinding,
  answerItems,
  getAnswerOwner,
  signDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  addTeamFinding,
  listProblems,
  readPhotoBytes,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { hasUnsentWork } from '../database/syncStates.js';
import { generateReport } from '../operations/generateReport.js';
import { setTemplateActive } from '../operations/templates.js';
import { loadSignedContent } from './downloads.js';

let server;
let team;
let inspectorPhone;
let supervisorPhone;

beforeEach(async () => {
  server = createFakeServer();
  team = await createSyncTeam(server);
  inspectorPhone = await team.addPhone(team.inspector);
  supervisorPhone = await team.addPhone(team.supervisor);
});

describe('a role change', () => {
  async function syncSupervisorAs(role) {
    await team.updateUser(team.supervisor, { role });
    await syncPhones(supervisorPhone);
  }

  test("drops a demoted user's copies of others' inspections, but not their findings", async () => {
    const draft = await startTeamDraft(inspectorPhone);
    const photo = await addAnswerPhoto(inspectorPhone, getAnswerOwner(draft));
    const { findingId } = await addFinding(inspectorPhone, draft);
    await syncPhones(inspectorPhone, supervisorPhone);
    await readPhotoBytes(supervisorPhone, photo);

    await syncSupervisorAs('inspector');

    expect(await readStoredState(supervisorPhone)).toMatchObject({
      inspections: [],
      inspectionItems: [],
      answers: [],
      photos: [],
      filePaths: [],
      findings: [{ id: findingId }],
    });
  });

  test("drops the content and the report of a colleague's inspection", async () => {
    const draft = await startTeamDraft(inspectorPhone);
    await signDraft(inspectorPhone, draft);
    await syncPhones(inspectorPhone, supervisorPhone);
    await loadSignedContent(supervisorPhone, draft.inspectionId);
    await generateReport(supervisorPhone, draft);

    await syncSupervisorAs('inspector');

    expect(await readStoredState(supervisorPhone)).toMatchObject({
      signedContents: [],
      filePaths: [],
    });
  });

  test("keeps the user's own photo that is not uploaded", async () => {
    const draft = await startTeamDraft(supervisorPhone);
    const { id, localUri } = await addAnswerPhoto(supervisorPhone, getAnswerOwner(draft));
    supervisorPhone.uploader.isFailing = true;

    await syncSupervisorAs('inspector');

    expect(await readStoredState(supervisorPhone)).toMatchObject({
      uploads: [{ id }],
      filePaths: [localUri],
    });
  });

  test('gives a promoted user the inspections that precede their cursor', async () => {
    const { inspectionId } = await startTeamDraft(supervisorPhone);
    await syncPhones(supervisorPhone, inspectorPhone);

    await team.updateUser(team.inspector, { role: 'supervisor' });
    await syncPhones(inspectorPhone);

    expect(await listRows(inspectorPhone, 'inspections')).toMatchObject([{ id: inspectionId }]);
  });

  test('sends what the previous role was refused, in the same sync', async () => {
    await setTemplateActive(supervisorPhone, { templateId: team.template.id, active: false });
    await syncSupervisorAs('inspector');
    await syncPhones(supervisorPhone);

    await syncSupervisorAs('supervisor');

    expect(await listRows(supervisorPhone, 'templates')).toMatchObject([
      { active: 0, syncState: 'synced' },
    ]);
  });
});

describe('after a restore', () => {
  let backup;

  beforeEach(() => {
    backup = server.createBackup();
  });

  test('a phone uploads its photo, signature and report again', async () => {
    const draft = await startTeamDraft(inspectorPhone);
    await addAnswerPhoto(inspectorPhone, getAnswerOwner(draft));
    await signDraft(inspectorPhone, draft);
    await generateReport(inspectorPhone, draft);
    await syncPhones(inspectorPhone);
    const { attempts } = inspectorPhone.uploader;
    attempts.splice(0);

    server.restoreBackup(backup);
    await syncPhones(inspectorPhone);

    expect(attempts).toMatchObject([
      { ownerType: 'answer' },
      { fileType: 'signature' },
      { fileType: 'report' },
    ]);
  });

  test("a phone resends a colleague's finding, but not their draft", async () => {
    const { findingId } = await addTeamFinding(inspectorPhone);
    await syncPhones(inspectorPhone, supervisorPhone);

    server.restoreBackup(backup);
    await syncPhones(supervisorPhone);

    expect(await readStoredState(await team.addPhone(team.secondSupervisor))).toMatchObject({
      inspections: [],
      findings: [{ id: findingId }],
    });
  });

  test("a second reset keeps the user's photo whose inspection the first one dropped", async () => {
    const tablet = await team.addPhone(team.inspector);
    backup = server.createBackup();
    const draft = await startTeamDraft(inspectorPhone);
    const { localUri } = await addAnswerPhoto(inspectorPhone, getAnswerOwner(draft));
    await syncPhones(inspectorPhone, tablet);
    await signDraft(tablet, draft);
    await syncPhones(tablet, inspectorPhone);
    server.restoreBackup(backup);
    inspectorPhone.network.interceptNext('GET /sync', (request, deliverRequest) =>
      deliverRequest(),
    );
    inspectorPhone.network.interceptNext('GET /sync', failWithNetworkError);
    await expect(syncPhones(inspectorPhone)).rejects.toThrow('GET /sync got no response');

    server.restoreBackup(backup);
    await syncPhones(inspectorPhone);

    expect(inspectorPhone.disk.listDocuments()).toEqual([localUri]);
  });

  test('an outdated copy that the user never edited is no conflict', async () => {
    const draft = await startTeamDraft(inspectorPhone);
    await answerItems(inspectorPhone, draft, ['na']);
    await syncPhones(inspectorPhone);
    const tablet = await team.addPhone(team.inspector);
    backup = server.createBackup();
    await answerItems(inspectorPhone, draft, ['compliant']);
    await syncPhones(inspectorPhone, tablet);
    await answerItems(inspectorPhone, draft, ['noncompliant']);

    server.restoreBackup(backup);
    await syncPhones(inspectorPhone, tablet);

    expect(await readStoredState(tablet)).toMatchObject({
      answers: [{ value: 'noncompliant' }],
      syncProblems: [],
    });
  });

  test("a colleague's completion is refused until that colleague resends it", async () => {
    const draft = await startTeamDraft(inspectorPhone);
    await signDraft(inspectorPhone, draft);
    await syncPhones(inspectorPhone, supervisorPhone);
    await loadSignedContent(supervisorPhone, draft.inspectionId);
    server.restoreBackup(backup);
    await syncPhones(supervisorPhone);
    expect(await listProblems(supervisorPhone)).toMatchObject([{ errorCode: 'not_inspector' }]);

    await syncPhones(inspectorPhone, supervisorPhone);

    expect(await hasUnsentWork(supervisorPhone.database)).toBe(false);
  });

  test("a close comes back from the supervisor's phone", async () => {
    await advanceFinding(supervisorPhone, await addTeamFinding(supervisorPhone), [
      'start',
      'markDone',
      'close',
    ]);
    await syncPhones(supervisorPhone, inspectorPhone);

    server.restoreBackup(backup);
    await syncPhones(inspectorPhone, supervisorPhone, inspectorPhone);

    expect(await readStoredState(inspectorPhone)).toMatchObject({
      findings: [{ status: 'closed', syncState: 'synced' }],
      actionPlans: [{ closedBy: team.supervisor.id, syncState: 'synced' }],
      syncProblems: [],
    });
  });
});
