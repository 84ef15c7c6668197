import { randomUUID } from 'node:crypto';

import { renderReportLayout } from '@rondalog/domain/report/layout.js';
import { formatTimestamp, toLocalTimestamp } from '@rondalog/domain/time.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildPhoto } from '../../../test/builders.js';
import { buildCompletionRecord, buildVoidRecord } from '../../../test/records.js';
import { getBodyText } from '../../../test/report/html.js';
import { pushDraft } from '../../../test/server/client.js';
import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { captureJsonLogs } from '../../../test/server/logs.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let client;
let draft;
let finding;

beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL: 'https://reports.example.com/rondalog/' });
  client = await server.createTeamClient();
  return server.close;
});

beforeEach(async () => {
  ({ draft, finding } = await pushDraft(client));
});

async function pushCompletion(overrides) {
  const completion = buildCompletionRecord(draft, overrides);
  await client.push({ inspections: [completion] }).expect(200);
  return completion;
}

function getPage({ id, contentHash }) {
  return server.api.get(`/verify/${id}/${contentHash}`);
}

async function readPageText(completion) {
  return getBodyText((await getPage(completion).expect(200)).text);
}

test('a pull names PUBLIC_URL, not the address that the phone used', async () => {
  expect((await client.pull()).body.publicUrl).toBe('https://reports.example.com/rondalog');
});

describe('the page of a completion', () => {
  test("ends with the PDF's text", async () => {
    const completion = await pushCompletion({ findings: [finding], remarks: 'Night shift' });
    const { signedContent, contentHash } = completion;
    const pdfHtml = renderReportLayout(JSON.parse(signedContent), { contentHash, cssMargin: null });
    const pdfText = getBodyText(pdfHtml);

    expect((await readPageText(completion)).slice(-pdfText.length)).toBe(pdfText);
  });

  test("has the time of receipt, in the report's time zone", async () => {
    freezeClock();
    const completion = await pushCompletion({ timeZone: 'Asia/Kolkata' });

    expect(await readPageText(completion)).toContain(
      `Received by this server ${formatTimestamp(toLocalTimestamp(Date.now(), 330))} (UTC+05:30)`,
    );
  });

  test("has the clock's time of receipt when the team's cursor is ahead of it", async () => {
    advanceClock({ minutes: 5 });
    await pushDraft(client);
    advanceClock({ minutes: -5 });
    const completion = await pushCompletion({ timeZone: 'UTC' });

    expect(await readPageText(completion)).toContain(
      `Received by this server ${formatTimestamp(toLocalTimestamp(Date.now(), 0))}`,
    );
  });

  test("has the time of receipt in UTC if the server does not know the phone's zone", async () => {
    const completion = await pushCompletion({ timeZone: 'Etc/Unknown' });

    expect(await readPageText(completion)).toMatch(/Received by this server [^(]+\(UTC\+00:00\)/);
  });

  test("is in the report's language", async () => {
    const completion = await pushCompletion({ language: 'es' });

    expect(await readPageText(completion)).toContain('Este informe está registrado');
  });

  test('has no photo', async () => {
    const photo = buildPhoto();

    const { text } = await getPage(await pushCompletion({ photos: [photo] })).expect(200);

    expect(text).not.toMatch(new RegExp(`<img|${photo.id}`));
  });

  test("keeps users' text as text", async () => {
    const completion = await pushCompletion({ remarks: '<script>alert(1)</script>' });

    expect(await readPageText(completion)).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
  });

  test('opens from a link in upper case, with a trailing slash and a query', async () => {
    const { id, contentHash } = await pushCompletion();

    const response = await server.api.get(`/verify/${id}/${contentHash}/?from=mail`.toUpperCase());

    expect(response.status).toBe(200);
  });

  test('stays out of the log', async () => {
    const completion = await pushCompletion();
    const entries = captureJsonLogs();

    await getPage({ ...completion, id: '%E0%A4%A' });
    await getPage(completion);

    await expect
      .poll(() => entries.at(-1)?.route, { timeout: 10_000 })
      .toBe('/verify/:id/:contentHash');
    expect(JSON.stringify(entries)).not.toContain(completion.contentHash);
  });
});

describe('the page of a voided completion', () => {
  let text;

  beforeEach(async () => {
    const completion = await pushCompletion();
    await client.push({ voids: [buildVoidRecord(draft, client.user, { reason: 'Confidential' })] });
    text = await readPageText(completion);
  });

  test('starts with the void and its time', () => {
    expect(text).toMatch(/^ This report is void .* Voided on 2027-01-07 15:30 /);
  });

  test('has no score', () => {
    expect(text).not.toContain('%');
  });

  test('does not publish the reason', () => {
    expect(text).not.toContain('Confidential');
  });
});

test("another team's inspection with the same id has its own content and void", async () => {
  const completion = await pushCompletion({ remarks: 'First team' });
  const otherClient = await server.createTeamClient();
  const otherDraft = { ...(await pushDraft(otherClient)).draft, id: draft.id };
  const otherCompletion = buildCompletionRecord(otherDraft, { remarks: 'Second team' });

  await otherClient.push({
    inspections: [otherCompletion],
    voids: [buildVoidRecord(otherDraft, otherClient.user)],
  });

  expect(await readPageText(completion)).toMatch(/^ This report is on record .* First team/);
  expect(await readPageText(otherCompletion)).toMatch(/^ This report is void .* Second team/);
});

describe('the 404 page', () => {
  let completion;
  let expectedText;

  beforeEach(async () => {
    completion = await pushCompletion();
    expectedText = (await getPage({ ...completion, id: randomUUID() }).expect(404)).text;
  });

  test('says in each language that the report may not have synced', () => {
    expect(expectedText).toMatch(/may not have synced yet.*aún no se haya sincronizado/s);
  });

  test.each([
    ['a wrong hash', ({ id }) => `/verify/${id}/${'0'.repeat(64)}`],
    ['a truncated hash', ({ id, contentHash }) => `/verify/${id}/${contentHash.slice(0, -1)}`],
    ['a missing hash', ({ id }) => `/verify/${id}`],
    ['a missing id', () => '/verify'],
    ['an extra segment', ({ id, contentHash }) => `/verify/${id}/${contentHash}/more`],
    ['an id that is not a UUID', ({ contentHash }) => `/verify/%00'/${contentHash}`],
    ['an invalid percent-encoding', ({ id }) => `/verify/${id}/%E0%A4%A`],
  ])('is the same for %s', async (_name, buildPath) => {
    const { status, type, text } = await server.api.get(buildPath(completion));

    expect([status, type, text]).toEqual([404, 'text/html', expectedText]);
  });

  test('is the same for a second completion, which lost', async () => {
    const { status, text } = await getPage(await pushCompletion({ remarks: 'Second phone' }));

    expect([status, text]).toEqual([404, expectedText]);
  });
});

test.each([
  ['a report', {}],
  ['the 404 page', { contentHash: '0'.repeat(64) }],
  ['a malformed link', { id: 'x' }],
])('the headers of %s forbid scripts, indexing, referrers and caching', async (_name, changes) => {
  const { headers } = await getPage({ ...(await pushCompletion()), ...changes });

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src /),
    'x-robots-tag': expect.stringContaining('noindex'),
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});
