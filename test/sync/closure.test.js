import { beforeAll, beforeEach, expect, test } from 'vitest';

import { changeFindingStatus } from '../../mobile/operations/actionPlans.js';
import { loadActionPlan } from '../../mobile/operations/loadActionPlan.js';
import { savePlanTextDraft } from '../../mobile/operations/planTexts.js';
import { loadPhotoFile } from '../../mobile/sync/downloads.js';
import { addFinding, addPhotos, advanceFinding } from '../scenarios.js';
import { listProblems, startTeamDraft, syncPhones } from './support/phones.js';
import { startRealServer } from './support/realServer.js';
import { createSyncTeam } from './support/team.js';

let server;
let team;
let inspectorPhone;
let supervisorPhone;
let target;

beforeAll(async () => {
  server = await startRealServer();
  return server.close;
});

beforeEach(async () => {
  team = await createSyncTeam(server);
  inspectorPhone = await team.addPhone(team.inspector);
  target = await addFinding(inspectorPhone, await startTeamDraft(inspectorPhone));
  await advanceFinding(inspectorPhone, target, ['start', 'markDone']);
  await syncPhones(inspectorPhone);
  supervisorPhone = await team.addPhone(team.supervisor);
});

function closeFinding(phone) {
  return changeFindingStatus(phone, { findingId: target.findingId, transition: 'close' });
}

function loadPlan({ database, userId }) {
  return loadActionPlan(database, userId, target.findingId);
}

test('an inspector’s phone does not close a done finding', async () => {
  await expect(closeFinding(inspectorPhone)).rejects.toMatchObject({
    details: { blockers: ['supervisorRequired'] },
  });
});

test('the server refuses the close of a supervisor who was demoted while offline', async () => {
  await closeFinding(supervisorPhone);
  await team.updateUser(team.supervisor, { role: 'inspector' });

  // The first sync brings the new role, which queues the refused records once more.
  await syncPhones(supervisorPhone, supervisorPhone);

  expect(await server.listRows(team, 'findings')).toMatchObject([{ status: 'done' }]);
  expect(await listProblems(supervisorPhone)).toContainEqual(
    expect.objectContaining({ errorCode: 'close_forbidden' }),
  );
  expect(await loadPlan(supervisorPhone)).toMatchObject({ problemTypes: ['refusal'] });
});

test('a supervisor’s close reaches the inspector with its typed notes', async () => {
  const field = { findingId: target.findingId, fieldName: 'closureNotes' };
  await savePlanTextDraft(supervisorPhone, { field, text: 'The exit is clear' });

  await closeFinding(supervisorPhone);
  await syncPhones(supervisorPhone, inspectorPhone);

  expect(await loadPlan(inspectorPhone)).toMatchObject({
    finding: { status: 'closed' },
    plan: { closureNotes: 'The exit is clear' },
    closer: { id: team.supervisor.id },
  });
});

test('the server records an AuditEvent for a supervisor’s close', async () => {
  await closeFinding(supervisorPhone);
  await syncPhones(supervisorPhone);

  const events = await server.listRows(team, 'audit_events');
  expect(
    events.filter(({ fieldChanges }) => fieldChanges.status?.newValue === 'closed'),
  ).toMatchObject([{ entityId: target.findingId, userId: team.supervisor.id }]);
});

test('a closure photo that syncs after the close still reaches the supervisor', async () => {
  await addPhotos(inspectorPhone, { ...target, ownerType: 'closure' });
  await closeFinding(supervisorPhone);

  await syncPhones(supervisorPhone, inspectorPhone, supervisorPhone);

  const [original] = (await loadPlan(inspectorPhone)).closurePhotos;
  const [copy] = (await loadPlan(supervisorPhone)).closurePhotos;
  expect(supervisorPhone.disk.readDocument(await loadPhotoFile(supervisorPhone, copy.id))).toEqual(
    inspectorPhone.disk.readDocument(original.localUri),
  );
});
