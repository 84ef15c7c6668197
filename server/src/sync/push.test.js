import { randomUUID } from 'node:crypto';

import { hashSignedContent } from '@rondalog/domain/signedContent.js';
import { toRecord } from '@rondalog/domain/sync/records.js';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { buildItem, buildTemplate } from '../../../test/builders.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildFindingRecord,
  buildPlanRecord,
  buildSiteRecord,
  editRecord,
} from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';

const SPECIAL_TEXT = 'Łódź 🔥 "a" \'b\' \\u0000 \\ $1 {NULL}\n\t=SUM(A1); --\uFFFF';
const MAX_INT32 = 2 ** 31 - 1;

let server;
let client;
let draft;
let finding;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  client = await server.createTeamClient();
  ({ draft, finding } = await pushDraft(client));
});

async function pullRecords(entityType) {
  return (await client.pull().expect(200)).body.serverChanges[entityType];
}

/** Returns a completion of `draft` whose signed content is `transformContent(signedContent)`. */
function buildTransformedCompletion(transformContent) {
  const completion = buildCompletionRecord(draft, { remarks: SPECIAL_TEXT });
  const signedContent = transformContent(completion.signedContent);
  return { ...completion, signedContent, contentHash: hashSignedContent(signedContent) };
}

describe('stored values', () => {
  test.each([
    ['special characters', 'sites', () => buildSiteRecord({ name: SPECIAL_TEXT })],
    [
      'special characters in items',
      'templates',
      () => buildTemplate({ items: [buildItem({ text: SPECIAL_TEXT })] }),
    ],
    ['the year 1000', 'sites', () => buildSiteRecord({ updatedAt: '1000-01-01T00:00:00.001Z' })],
    ['the year 2999', 'sites', () => buildSiteRecord({ updatedAt: '2999-12-31T23:59:59.999Z' })],
    [
      'an offset of -03:30',
      'answers',
      () => buildAnswerRecord(draft, { answeredAt: '2027-01-07T09:00:00.120-03:30' }),
    ],
    [
      'an offset of +23:59',
      'answers',
      () => buildAnswerRecord(draft, { answeredAt: '2027-01-07T09:00:00.000+23:59' }),
    ],
    ['a date', 'actionPlans', () => buildPlanRecord(finding, { dueDate: '2027-03-28' })],
    [
      'empty and null text',
      'actionPlans',
      () => buildPlanRecord(finding, { rootCause: '', correctiveAction: null }),
    ],
    ['the largest count', 'findings', () => editRecord(finding, { reopenCount: MAX_INT32 })],
    [
      'a missing reporter',
      'findings',
      () => buildFindingRecord(draft, { reporterId: randomUUID() }),
    ],
    [
      'a missing responsible user',
      'actionPlans',
      () => buildPlanRecord(finding, { responsibleUserId: randomUUID() }),
    ],
    ['a completion', 'inspections', () => buildCompletionRecord(draft)],
  ])('returns a record with %s unchanged', async (description, entityType, buildRecord) => {
    const record = buildRecord();

    await client.push({ [entityType]: [record] }).expect(200);

    expect(await pullRecords(entityType)).toContainEqual(toRecord(entityType, record));
  });

  test('keeps the whitespace and escapes of signedContent', async () => {
    const completion = buildTransformedCompletion(
      (content) => ` ${content.replace('Ana', '\\u0041na')}\n`,
    );
    await client.push({ inspections: [completion] });

    const { body } = await client.send('get', `/inspections/${draft.id}/content`);

    expect(body).toEqual({ signedContent: completion.signedContent });
  });

  test('refuses only the completion whose signedContent PostgreSQL cannot store', async () => {
    const completion = buildTransformedCompletion((content) =>
      content.replace('{', '{"remarks":"\uD800",'),
    );
    const site = buildSiteRecord();

    const { body } = await client.push({ sites: [site], inspections: [completion] });

    expect(body).toMatchObject({ applied: [{ id: site.id }], refused: [{ id: draft.id }] });
  });

  test('keeps the values of fieldChanges', async () => {
    const fieldChanges = {
      [SPECIAL_TEXT]: { oldValue: SPECIAL_TEXT, newValue: false },
      count: { oldValue: Number.MIN_VALUE, newValue: Number.MAX_VALUE },
    };
    await client.push({
      auditEvents: [buildAuditEventRecord('findings', finding, { fieldChanges })],
    });

    const { body } = await client.send('get', `/audit-events?entityId=${finding.id}`);

    expect(body.auditEvents[0].fieldChanges).toEqual(fieldChanges);
  });

  test('stores the later of two versions of a record in one push', async () => {
    const answer = buildAnswerRecord(draft);
    const laterAnswer = editRecord(answer, { comment: 'Later' });

    await client.push({ answers: [answer, laterAnswer] }).expect(200);

    expect(await pullRecords('answers')).toEqual([laterAnswer]);
  });

  test('stores one copy of an AuditEvent that a push holds twice', async () => {
    const auditEvent = buildAuditEventRecord('findings', finding);
    await client.push({ auditEvents: [auditEvent, auditEvent] }).expect(200);

    const { body } = await client.send('get', `/audit-events?entityId=${finding.id}`);

    expect(body.auditEvents).toHaveLength(1);
  });
});

describe('the transaction', () => {
  test('stores nothing of a push whose last write fails', async () => {
    await server.manager.query(
      `ALTER TABLE audit_events ADD CONSTRAINT failure CHECK (action <> 'fail')`,
    );
    onTestFinished(() => server.manager.query('ALTER TABLE audit_events DROP CONSTRAINT failure'));
    captureErrorLogs();
    const answer = buildAnswerRecord(draft);
    const auditEvent = buildAuditEventRecord('answers', answer, { action: 'fail' });

    await client.push({ answers: [answer], auditEvents: [auditEvent] }).expect(500);

    expect(await pullRecords('answers')).toEqual([]);
  });

  test('accepts concurrent repeats of one push', async () => {
    const completion = buildCompletionRecord(draft, { findings: [finding] });
    const body = {
      inspections: [completion],
      auditEvents: [buildAuditEventRecord('inspections', draft)],
    };

    const responses = await sendConcurrently(20, () => client.push(body));

    expect(countStatuses(responses)).toEqual({ 200: 20 });
  });

  test('applies exactly one of several concurrent completions', async () => {
    const responses = await sendConcurrently(8, () =>
      client.push({ inspections: [buildCompletionRecord(draft, { remarks: randomUUID() })] }),
    );

    expect(responses.flatMap(({ body }) => body.applied)).toHaveLength(1);
  });
});

describe('the request body', () => {
  const pushText = (text) => client.send('post', '/sync').type('json').send(text);

  test('accepts 5,000,000 bytes', async () => {
    const response = await pushText('{}'.padEnd(5_000_000));

    expect(response.status).toBe(200);
  });

  test('refuses 5,000,001 bytes', async () => {
    const { body } = await pushText('{}'.padEnd(5_000_001));

    expect(body).toEqual({
      statusCode: 413,
      errorCode: 'payload_too_large',
      message: 'body: exceeds 5000000 bytes',
    });
  });

  test.each([
    ['[]', /^body: must be a JSON object/],
    ['{"sites":{}}', /^sites: /],
    ['{"users":[]}', /^body: .*"users"/],
  ])('refuses %s and names the cause', async (text, messagePattern) => {
    const { body } = await pushText(text);

    expect(body).toEqual({
      statusCode: 400,
      errorCode: 'invalid_request',
      message: expect.stringMatching(messagePattern),
    });
  });
});
