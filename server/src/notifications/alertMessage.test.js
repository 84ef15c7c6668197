import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { editRecord } from '../../../test/records.js';
import { createAlertedTeam } from '../../../test/server/alerts.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let team;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  team = await createAlertedTeam(server);
});

describe("users' text", () => {
  async function fetchMessage({ siteName = 'Plant North', ...findingFields }) {
    await team.pushAndDeliver({ sites: [editRecord(team.site, { name: siteName })] });
    await team.pushFinding(findingFields);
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
    team = await createAlertedTeam(server, { name: '=?utf-8?Q?Other?=' });

    await team.pushAndDeliver({ findings: team.buildCriticalFindings(2) });

    expect(await server.takeMessages(team.supervisor)).toMatchObject([
      { subject: '2 critical findings in =?utf-8?Q?Other?=' },
    ]);
  });
});
