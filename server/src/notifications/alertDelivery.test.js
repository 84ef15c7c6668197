import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildFindingRecord } from '../../../test/records.js';
import { buildAssignment, createAlertedTeam } from '../../../test/server/alerts.js';
import { runRetries } from '../../../test/server/jobs.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { refuseMail } from '../../../test/server/notifications.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { countStatements } from '../../../test/server/statements.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { MailService } from '../mail/mail.service.js';
import { applyPush } from '../sync/push.js';
import { AlertsService } from './alerts.service.js';

let server;
let team;
let finding;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  team = await createAlertedTeam(server);
  finding = team.finding;
});

describe('delivery', () => {
  test('overlapping repeats of a push send one mail', async () => {
    await sendConcurrently(3, team.pushFinding);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('overlapping runs of a job send one mail', async () => {
    await applyPush(server.manager, team.inspector, { findings: [finding] });
    const alert = {
      type: 'criticalFinding',
      teamId: team.supervisor.teamId,
      userId: team.supervisor.id,
      actorId: team.inspector.id,
      findingIds: [finding.id],
    };

    await sendConcurrently(3, () => server.application.get(AlertsService).sendAlert(alert));

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('a push that rolls back sends nothing', async () => {
    async function enqueueAndFail(teamWrite, changes) {
      await server.application.get(AlertsService).enqueueAlerts(teamWrite, team.inspector, changes);
      throw new Error('Rollback');
    }

    const push = applyPush(server.manager, team.inspector, { findings: [finding] }, enqueueAndFail);

    await expect(push).rejects.toThrow('Rollback');
    expect(await server.takeMessages(team.supervisor)).toEqual([]);
  });

  test('a refused mail is sent once by its retry', async () => {
    const acceptMail = refuseMail(server);
    await team.pushFinding();

    acceptMail();
    await runRetries(server);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('a refusal that quotes the mail leaves no text in the log or the job queue', async () => {
    const errorLogs = captureErrorLogs();
    refuseMail(server);

    await team.pushFinding();

    const jobs = await server.manager.query('SELECT * FROM pgboss.job');
    expect(errorLogs[0]).toContain('Cannot send mail through SMTP_URL: status 554 for DATA');
    expect(JSON.stringify([errorLogs, jobs])).not.toMatch(/Pallets|Plant North/);
  });

  test('a sign-in code does not wait for stalled alerts', async () => {
    const mailService = server.application.get(MailService);
    const stall = new Promise((resolve) => onTestFinished(() => resolve()));
    const spy = vi.spyOn(mailService, 'sendConfidentialMail').mockReturnValue(stall);
    onTestFinished(() => spy.mockRestore());
    await team.push(team.inspector, { findings: [finding] });
    await vi.waitUntil(() => spy.mock.calls.length >= 2, { timeout: 20_000 });

    expect(await server.fetchCode(team.colleague.email)).toMatch(/^\d{6}$/);
  });

  test('a push that causes no alert runs no extra statement', async () => {
    await runRetries(server);
    function buildBody() {
      const record = buildFindingRecord(team.buildDraft());
      return { findings: [record], actionPlans: [buildAssignment(record, team.inspector)] };
    }
    const expectedCount = await countStatements(server.manager, () =>
      applyPush(server.manager, team.inspector, buildBody()),
    );

    const statementCount = await countStatements(server.manager, () =>
      team.push(team.inspector, buildBody()),
    );

    expect(statementCount).toBe(expectedCount);
  });
});
