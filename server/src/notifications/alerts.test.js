import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildClosure, buildTombstone, editRecord } from '../../../test/records.js';
import { buildAssignment, createAlertedTeam } from '../../../test/server/alerts.js';
import { advanceClock } from '../../../test/server/clock.js';
import { runRetries } from '../../../test/server/jobs.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { refuseMail } from '../../../test/server/notifications.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { updatePreferences } from '../preferences/preferences.js';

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

function pushAssignment(user, minuteCount) {
  const plan = editRecord(buildAssignment(finding, user), {}, minuteCount);
  return team.pushAndDeliver({ findings: [finding], actionPlans: [plan] });
}

describe('a critical finding', () => {
  test('is mailed to each supervisor', async () => {
    await team.pushFinding();

    const expected = [{ subject: 'Critical finding: Plant North · Boiler Room' }];
    expect(await server.takeMessages(team.supervisor)).toMatchObject(expected);
    expect(await server.takeMessages(team.secondSupervisor)).toMatchObject(expected);
  });

  test('is described in its mail', async () => {
    await team.pushFinding();

    const [{ text }] = await server.takeMessages(team.supervisor);
    expect(text).toContain(`* Pallets block the east exit
  Severity: Critical
  Site: Plant North
  Zone: Boiler Room
  Immediate action: Closed the aisle
  Recorded by: Luis Vega
  Recorded: Jan 7, 2027, 09:00
  Status: Open\n\n`);
  });

  test('has a mail that says how to switch it off', async () => {
    await team.pushFinding();

    const [{ text }] = await server.takeMessages(team.supervisor);

    expect(text).toContain('open Account in Rondalog and switch off “Critical findings”');
  });

  test("is mailed in each recipient's language", async () => {
    await updatePreferences(server.manager, team.supervisor, { language: 'es' });

    await team.pushFinding();

    expect((await server.takeMessages(team.supervisor))[0].subject).toMatch(/^Hallazgo crítico/);
    expect((await server.takeMessages(team.secondSupervisor))[0].subject).toMatch(/^Critical/);
  });

  test('is mailed when its severity is raised', async () => {
    await team.pushFinding({ severity: 'high' });
    expect(await server.takeMessages(team.supervisor)).toEqual([]);

    await team.pushFinding({}, 2);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test("is not mailed to an inspector or to another team's supervisor", async () => {
    const otherSupervisor = await server.createSupervisor();

    await team.pushFinding();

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
    await team.pushFinding({ severity: 'high' }, 2);

    await team.pushFinding({}, 1);

    expect(await server.takeMessages(team.supervisor)).toEqual([]);
  });

  test('is mailed once if its severity is toggled', async () => {
    await team.pushFinding({}, 1);
    await team.pushFinding({ severity: 'high' }, 2);
    await team.pushFinding({}, 3);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('is mailed again if its severity is raised again a day later', async () => {
    await team.pushFinding({}, 1);
    await team.pushFinding({ severity: 'high' }, 2);
    advanceClock({ days: 1 });

    await team.pushFinding({}, 3);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(2);
  });

  test('is not mailed again when its text is edited days later', async () => {
    await team.pushFinding();
    advanceClock({ days: 3 });

    await team.pushFinding({ description: 'Pallets block the west exit' }, 2);

    expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
  });

  test('shares one mail with the 199 others of its push', async () => {
    await team.pushAndDeliver({ findings: team.buildCriticalFindings(200) });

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
    const findings = team.buildCriticalFindings(200);
    const actionPlans = findings.map((record) => buildAssignment(record, team.colleague));

    await team.pushAndDeliver({ findings, actionPlans });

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
