import { AUDITED_FIELDS, buildStillOpenEvent } from '@rondalog/domain/audit.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildItems } from '../../../test/builders.js';
import { pushCompletion, pushRecords, readExportSheets } from '../../../test/exports.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildFindingRecord,
} from '../../../test/records.js';
import {
  createPackSiteFixture,
  fetchPack,
  pushFinding,
  pushSignedPhoto,
} from '../../../test/server/auditPacks.js';
import { createInspectorSiteFixture } from '../../../test/server/exportTeams.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let siteFixture;
let client;
let draft;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  siteFixture = await createPackSiteFixture(server);
  ({ client, draft } = siteFixture);
});

describe('the audit trail', () => {
  async function fetchAuditRows(requester = client) {
    const { files } = await fetchPack(requester);
    return (await readExportSheets(files['Audit-trail.xlsx']))['Audit trail'];
  }

  async function pushAnswerChange(fieldChanges) {
    const eventFields = { parentId: draft.id, action: 'update', fieldChanges };
    await pushCompletion(siteFixture, { draft });
    await pushRecords(client, {
      auditEvents: [buildAuditEventRecord('answers', buildAnswerRecord(draft), eventFields)],
    });
  }

  test('says who changed which answer', async () => {
    await pushAnswerChange({ value: { oldValue: 'noncompliant', newValue: 'compliant' } });

    expect(await fetchAuditRows()).toMatchObject([
      {
        Time: '2027-01-07 09:00',
        Member: 'Ana Ruiz',
        'Item or finding': draft.items[0].text,
        Field: 'Answer',
        Before: 'Non-compliant',
        After: 'Compliant',
      },
    ]);
  });

  test('describes a still-open confirmation in words', async () => {
    const { finding } = await pushFinding(siteFixture);
    const link = { findingId: finding.id, seenOpenAt: finding.createdAt };
    const event = buildAuditEventRecord('findings', finding, buildStillOpenEvent(draft.id, link));
    await pushRecords(client, { auditEvents: [event] });

    expect(await fetchAuditRows()).toMatchObject([
      { Action: 'Seen still open', Field: 'Inspection ID', After: draft.id },
    ]);
  });

  test('has a label for every audited field of its record types', async () => {
    const entityTypes = ['inspections', 'answers', 'voids', 'findings', 'actionPlans', 'photos'];
    const fieldNames = entityTypes.flatMap((entityType) => AUDITED_FIELDS[entityType]);
    await pushAnswerChange(
      Object.fromEntries(fieldNames.map((name) => [name, { oldValue: null, newValue: 'a' }])),
    );

    const labels = (await fetchAuditRows()).map((row) => row.Field);

    expect(labels).toHaveLength(new Set(fieldNames).size);
    expect(labels.filter((label) => fieldNames.includes(label))).toEqual([]);
  });

  test('shows an unknown field as it was sent', async () => {
    await pushAnswerChange({ toString: { oldValue: 1, newValue: true } });

    expect(await fetchAuditRows()).toMatchObject([
      { Field: 'toString', Before: '1', After: 'true' },
    ]);
  });

  test("omits a colleague's inspection for an inspector", async () => {
    await pushAnswerChange({});
    const inspector = await createInspectorSiteFixture(server, siteFixture);

    expect(await fetchAuditRows(inspector.client)).toEqual([]);
  });

  test("omits a colleague's answer photos for a finding that has their inspection's id", async () => {
    const photo = await pushSignedPhoto(siteFixture);
    await pushRecords(client, {
      auditEvents: [buildAuditEventRecord('photos', photo, { parentId: draft.id })],
    });
    const inspector = await createInspectorSiteFixture(server, siteFixture);
    const ownDraft = inspector.buildDraft();
    await pushRecords(inspector.client, {
      inspections: [ownDraft],
      findings: [buildFindingRecord(ownDraft, { id: draft.id })],
    });

    expect(await fetchAuditRows(inspector.client)).toEqual([]);
  });

  test('has all of a second completion that is too long for a cell', async () => {
    const longDraft = siteFixture.buildDraft({ items: buildItems([200]) });
    await pushCompletion(siteFixture, { draft: longDraft });
    const second = buildCompletionRecord(longDraft, { remarks: 'Signed again' });
    await client.push({ inspections: [second] }).expect(200);

    const cells = (await fetchAuditRows())
      .filter((row) => row.Field === 'Signed content')
      .map((row) => row.After);

    expect(cells.join('')).toBe(second.signedContent);
    expect(cells.filter((cell) => cell.length > 32_767)).toEqual([]);
  });
});
