import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, expect, test } from 'vitest';

import { buildAnswerRecord, buildAuditEventRecord } from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { insertAuditEvents } from '../audit/auditEvents.js';
import { saveRecords } from './syncedTables.js';
import { runTeamWrite } from './teamWrite.js';

let server;
let client;
let draft;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  client = await server.createTeamClient();
  ({ draft } = await pushDraft(client));
});

test('the database refuses an answer whose inspection it lacks', async () => {
  const answer = buildAnswerRecord({ ...draft, id: randomUUID() });

  const writePromise = runTeamWrite(server.manager, client.user, (teamWrite) =>
    saveRecords(teamWrite, 'answers', [answer]),
  );

  await expect(writePromise).rejects.toMatchObject({
    constraint: 'synced_records_inspector_check',
  });
});

test("the database refuses an AuditEvent by another team's user", async () => {
  const { supervisor: outsider } = await server.createTeam();
  const auditEvents = [buildAuditEventRecord('inspections', draft)];

  const writePromise = runTeamWrite(server.manager, client.user, (teamWrite) =>
    insertAuditEvents(teamWrite, auditEvents, {
      userId: outsider.id,
      receivedAt: teamWrite.receivedAt,
    }),
  );

  await expect(writePromise).rejects.toMatchObject({ column: 'userId' });
});
