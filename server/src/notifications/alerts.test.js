import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  buildClosure,
  buildFindingRecord,
  buildPlanRecord,
  buildTombstone,
  editRecord,
} from '../../../test/records.js';
import { advanceClock } from '../../../test/server/clock.js';
import { runRetries } from '../../../test/server/jobs.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { createNotifiedTeam, refuseMail } from '../../../test/server/notifications.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { countStatements } from '../../../test/server/statements.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { MailService } from '../mail/mail.service.js';
import { updatePreferences } from '../preferences/preferences.js';
import { applyPush } from '../sync/push.js';
import { AlertsService } from './alerts.service.js';

const CRITICAL_FIELDS = { severity: 'critical', immediateAction: 'Closed the aisle' };

let server;
let team;
let finding;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  team = await createNotifiedTeam(server);
  finding = buildFindingRecord(team.buildDraft(), CRITICAL_FIELDS);
});

/** Pushes `body` as the inspector, and waits for the first attempt of its jobs. */
async function pushAndDeliver(body) {
  await team.push(team.inspector, body);
  await server.waitForDeliveries();
}

function pushFinding(changes, minuteCount) {
  return pushAndDeliver({ findings: [editRecord(finding, changes, minuteCount)] });
}

function buildAssignment(assignedFinding, { id, displayName }) {
  return buildPlanRecord(assignedFinding, {
    responsible: displayName,
    responsibleUserId: id,
    correctiveAction: 'Paint a keep-clear area',
    dueDate: '2027-01-15',
  });
}

function pushAssignment(user, minuteCount) {
  const plan = editRecord(buildAssignment(finding, user), {}, minuteCount);
  return pushAndDeliver({ findings: [finding], actionPlans: [plan] });
}

function buildCriticalFindings(length) {
  return Array.from({ length }, () => ({ ...finding, id: randomUUID() }));
}

describe('a critical finding', () => {
  test('is mailed to each supervisor', async () => {
    await pushFinding();

    const expected = [{ subject: 'Critical finding: Plant North · Boiler Room' }];
    expect(await server.takeMessages(team.supervisor)).toMatchObject(expected);
    expect(await server.takeMessages(team.secondSupervisor)).toMatchObject(expected);
  });

  test('is described, with how to switch the mail off', async () => {
    await pushFinding();

    const [{ text }] = await server.takeMessages(team.supervisor);
    expect(text).toContain(`* Pallets block the east exit
  Severity: Critical
  Site: Plant North
  Zone: Boiler Room
  Immediate action: Closed the aisle
  Recorded by: Luis Vega
  Recorded: Jan 7, 2027, 09:00
  Status: Open\n\n`);
    expect(text).toContain('open Account in Rondalog and switch off “Critical findings”');
  });

  test("is mailed in each recipient's language", async () => {
    await updatePreferences(server.manager, team.supervisor, { language: 'es' });

    await pushFinding();

    expect((await server.takeMessages(team.supervisor))[0].subject).toMatch(/^Hallazgo crítico/);
    expect((await server.takeMessages(team.secondSupervisor))[0].subject).toMatch(/^Critical/);
  });

  test('is mailed when its severity is raised', async () => {
    await pushFinding({ severity: 'high' });
    expect(await server.takeMessages(team.supervisor)).toEqual([]);

    await pushFinding({}, 2);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test("is not mailed to an inspector or to another team's supervisor", async () => {
    const otherSupervisor = await server.createSupervisor();

    await pushFinding();

    expect(await server.takeMessages(team.colleague)).toEqual([]);
    expect(await server.takeMessages(otherSupervisor)).toEqual([]);
  });

  test('is not mailed to the supervisor who pushed it', async () => {
    await team.push(team.supervisor, { findings: [finding] });

    expect(await server.takeMessages(team.supervisor)).toEqual([]);
  });

  test.each([
    ['closed', () => buildClosure({ finding, supervisor: team.supervisor })],
    ['deleted', () => ({ findings: [buildTombstone(finding)] })],
  ])('is not mailed if it arrives %s', async (state, buildBody) => {
    await team.push(team.supervisor, buildBody());

    expect(await server.takeMessages(team.secondSupervisor)).toEqual([]);
  });

  test('is not mailed if its edit loses to a later one', async () => {
    await pushFinding({ severity: 'high' }, 2);

    await pushFinding({}, 1);

    expect(await server.takeMessages(team.supervisor)).toEqual([]);
  });

  test('is mailed once if its severity is toggled', async () => {
    await pushFinding({}, 1);
    await pushFinding({ severity: 'high' }, 2);
    await pushFinding({}, 3);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('is mailed again if its severity is raised again a day later', async () => {
    await pushFinding({}, 1);
    await pushFinding({ severity: 'high' }, 2);
    advanceClock({ days: 1 });

    await pushFinding({}, 3);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(2);
  });

  test('is not mailed again when its text is edited days later', async () => {
    await pushFinding();
    advanceClock({ days: 3 });

    await pushFinding({ description: 'Pallets block the west exit' }, 2);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('shares one mail with the 199 others of its push', async () => {
    await pushAndDeliver({ findings: buildCriticalFindings(200) });

    expect(await server.takeMessages(team.supervisor)).toMatchObject([
      {
        subject: '200 critical findings in Acme Steel',
        text: expect.stringContaining('… and 190 more'),
      },
    ]);
  });
});

describe('an assignment', () => {
  test('is mailed to the member, with the action and its date', async () => {
    await pushAssignment(team.colleague);

    const [{ subject, text }] = await server.takeMessages(team.colleague);
    expect(subject).toBe('Action plan assigned to you: Plant North · Boiler Room');
    expect(text).toContain('You were made responsible for this action plan by Luis Vega.');
    expect(text).toContain('Corrective action: Paint a keep-clear area');
    expect(text).toContain('Committed date: Jan 15, 2027');
  });

  test('is not mailed to a member who chose themselves', async () => {
    await pushAssignment(team.inspector);

    expect(await server.takeMessages(team.inspector)).toEqual([]);
  });

  test('to a user of another team is dropped without an error', async () => {
    const errorLogs = captureErrorLogs();
    const otherSupervisor = await server.createSupervisor();

    await pushAssignment(otherSupervisor);

    expect(await server.takeMessages(otherSupervisor)).toEqual([]);
    expect(errorLogs).toEqual([]);
  });

  test('is not mailed if its finding arrives closed', async () => {
    const responsibleFields = { responsible: 'Omar Diaz', responsibleUserId: team.colleague.id };
    const { supervisor } = team;

    await team.push(supervisor, buildClosure({ finding, supervisor }, responsibleFields));

    expect(await server.takeMessages(team.colleague)).toEqual([]);
  });

  test('is not mailed again when its plan is edited days later', async () => {
    await pushAssignment(team.colleague, 1);
    advanceClock({ days: 3 });

    await pushAssignment(team.colleague, 2);

    expect(await server.takeMessages(team.colleague)).toHaveLength(1);
  });

  test('is mailed once to a member who is chosen, replaced and chosen again', async () => {
    await pushAssignment(team.colleague, 1);
    await pushAssignment(team.inspector, 2);
    await pushAssignment(team.colleague, 3);

    expect(await server.takeMessages(team.colleague)).toHaveLength(1);
  });

  test('is not mailed to a member who is replaced before it can be sent', async () => {
    const acceptMail = refuseMail(server);
    await pushAssignment(team.colleague, 1);
    await pushAssignment(team.inspector, 2);

    acceptMail();
    await runRetries(server);

    expect(await server.takeMessages(team.colleague)).toEqual([]);
  });

  test('shares one mail with the 199 others of its push', async () => {
    const findings = buildCriticalFindings(200);
    const actionPlans = findings.map((record) => buildAssignment(record, team.colleague));

    await pushAndDeliver({ findings, actionPlans });

    expect(await server.takeMessages(team.colleague)).toMatchObject([
      { subject: '200 action plans assigned to you in Acme Steel' },
    ]);
  });
});

describe('a supervisor who is assigned a critical finding', () => {
  test.each([
    ['criticalFindingEmail', /^Action plan assigned/],
    ['assignmentEmail', /^Critical finding/],
  ])('gets only the other mail if %s is off', async (preferenceName, expectedSubject) => {
    await updatePreferences(server.manager, team.supervisor, { [preferenceName]: false });

    await pushAssignment(team.supervisor);

    expect(await server.takeMessages(team.supervisor)).toMatchObject([
      { subject: expect.stringMatching(expectedSubject) },
    ]);
  });

  test('gets nothing if deactivated', async () => {
    await server.updateUser(team.supervisor, { active: false });

    await pushAssignment(team.supervisor);

    expect(await server.takeMessages(team.supervisor)).toEqual([]);
  });
});

describe('delivery', () => {
  test('overlapping repeats of a push send one mail', async () => {
    await sendConcurrently(3, pushFinding);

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
    await pushFinding();

    acceptMail();
    await runRetries(server);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('a refusal that quotes the mail leaves no text in the log or the job queue', async () => {
    const errorLogs = captureErrorLogs();
    refuseMail(server);

    await pushFinding();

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

describe("users' text", () => {
  async function fetchMessage({ siteName = 'Plant North', ...findingFields }) {
    await pushAndDeliver({ sites: [editRecord(team.site, { name: siteName })] });
    await pushFinding(findingFields);
    return (await server.takeMessages(team.supervisor))[0];
  }

  test.each(['Almacén Nº 2 / Łódź', '{{teamName}} $t(terms.site) $1', '=?utf-8?Q?Other?='])(
    'is unchanged in the site name %s',
    async (siteName) => {
      const { subject, text, html } = await fetchMessage({ siteName });

      expect(subject).toBe(`Critical finding: ${siteName} · Boiler Room`);
      expect(text).toContain(`Site: ${siteName}\n`);
      expect(html).toContain(`<td>${siteName}</td>`);
    },
  );

  test('is unchanged in two lines whose 500th character is an emoji', async () => {
    const secondLine = `${'x'.repeat(478)}🔥`;
    const immediateAction = `gap < 5 mm & "loose"\n${secondLine}`;

    const { text, html } = await fetchMessage({ immediateAction });

    expect(text).toContain(immediateAction);
    expect(html).toContain(`gap &lt; 5 mm &amp; &quot;loose&quot;<br />${secondLine}`);
  });

  test('is unchanged in a description that looks like a formula', async () => {
    const { text, html } = await fetchMessage({ description: '=SUM(A1)' });

    expect(text).toContain('* =SUM(A1)\n');
    expect(html).toContain('<b>=SUM(A1)</b>');
  });

  test('adds no element to the HTML', async () => {
    const markup = '</title><img src="x">';
    await server.updateUser(team.inspector, { displayName: markup });
    await server.updateUser(team.supervisor, { displayName: markup });

    const { html } = await fetchMessage({ siteName: markup, description: markup });

    expect(html).not.toContain('<img');
  });

  test('adds no header', async () => {
    const message = await fetchMessage({ siteName: 'North\nBcc: other@example.com' });

    expect(message).toMatchObject({
      recipients: [team.supervisor.email],
      subject: 'Critical finding: North Bcc: other@example.com · Boiler Room',
    });
  });

  test.each([
    ['Ruiz, "Ana" <other@example.com>', 'Ruiz, "Ana" <other@example.com>'],
    ['=?utf-8?Q?Other?=', ''],
  ])("is not parsed in the recipient's name %s", async (displayName, expectedName) => {
    await server.updateUser(team.supervisor, { displayName });

    expect(await fetchMessage({})).toMatchObject({
      recipients: [team.supervisor.email],
      recipientName: expectedName,
    });
  });

  test('is unchanged in an ASCII subject that looks like a MIME encoded word', async () => {
    team = await createNotifiedTeam(server, { name: '=?utf-8?Q?Other?=' });
    finding = buildFindingRecord(team.buildDraft(), CRITICAL_FIELDS);

    await pushAndDeliver({ findings: buildCriticalFindings(2) });

    expect(await server.takeMessages(team.supervisor)).toMatchObject([
      { subject: '2 critical findings in =?utf-8?Q?Other?=' },
    ]);
  });
});
