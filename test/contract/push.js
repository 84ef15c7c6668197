import { randomUUID } from 'node:crypto';

import { pushResponseSchema } from '@rondalog/domain/sync/messages.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildTemplate } from '../builders.js';
import { listOutcomes } from '../pushes.js';
import {
  buildClosure,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildFindingRecord,
  buildPlanRecord,
  buildSiteRecord,
  buildTombstone,
  buildZoneRecord,
  editRecord,
} from '../records.js';
import { readBody } from '../../dev/apiClient.js';
import { addMember, buildErrorResponse, pullRecord, pushDraft } from './support.js';

export function describePush(api) {
  describe('POST /sync', () => {
    let stored;

    beforeEach(async () => {
      stored = await pushDraft(api.inspector);
    });

    async function pushForOutcomes(client, body) {
      return listOutcomes(pushResponseSchema.parse((await client.push(body)).data));
    }

    test('applies, refuses and defers each record on its own', async () => {
      const outcomes = await pushForOutcomes(api.inspector, {
        sites: [buildSiteRecord(), buildSiteRecord({ name: 'a\u0000' }), null],
        zones: [buildZoneRecord(buildSiteRecord())],
        templates: [buildTemplate()],
      });

      expect(outcomes).toEqual([
        'applied',
        'refused 400 invalid_record',
        'refused 400 invalid_record',
        'refused 403 supervisor_required',
        'deferred',
      ]);
    });

    test('returns the stored copy with a conflict', async () => {
      const { data } = await api.colleague.push({
        sites: [editRecord(stored.site, { name: 'Stale' }, -1)],
      });

      expect(listOutcomes(data)).toEqual(['conflicts outdated']);
      expect(data.serverChanges.sites).toEqual([stored.site]);
    });

    test('returns the stored copy with an invalid record', async () => {
      const { data } = await api.colleague.push({
        sites: [editRecord(stored.site, { name: ' ' })],
      });

      expect(listOutcomes(data)).toEqual(['refused 400 invalid_record']);
      expect(data.serverChanges.sites).toEqual([stored.site]);
    });

    test("returns nothing of a colleague's inspection for an invalid record with its id", async () => {
      const { data } = await api.colleague.push({ inspections: [{ id: stored.draft.id }] });

      expect(data.serverChanges.inspections).toEqual([]);
    });

    test("refuses an inspector's AuditEvent on a colleague's inspection", async () => {
      const auditEvent = buildAuditEventRecord('inspections', stored.draft);

      const { data } = await api.colleague.push({ auditEvents: [auditEvent] });

      expect(listOutcomes(data)).toEqual(['refused 403 not_inspector']);
    });

    test('refuses an AuditEvent that only the server writes', async () => {
      const auditEvent = buildAuditEventRecord('users', { id: randomUUID() });

      const { data } = await api.colleague.push({ auditEvents: [auditEvent] });

      expect(listOutcomes(data)).toEqual(['refused 403 forbidden']);
    });

    test('applies a completion and a retry that overlaps it', async () => {
      const body = { inspections: [buildCompletionRecord(stored.draft)] };

      const outcomes = await Promise.all([
        pushForOutcomes(api.inspector, body),
        pushForOutcomes(api.inspector, body),
      ]);

      expect(outcomes).toEqual([['applied'], ['applied']]);
    });

    test('keeps the later of two records with one id', async () => {
      const laterSite = editRecord(stored.site, { name: 'Later' }, 2);

      await api.inspector.push({
        sites: [editRecord(stored.site, { name: 'Earlier' }), laterSite],
      });

      expect(await pullRecord(api.inspector, 'sites', laterSite.id)).toEqual(laterSite);
    });

    test('drops the answers of a completed inspection', async () => {
      await api.inspector.push({ inspections: [buildCompletionRecord(stored.draft)] });

      expect(await pullRecord(api.inspector, 'answers', stored.answer.id)).toBeUndefined();
    });

    test('archives a deleted site that a stored inspection references', async () => {
      await api.colleague.push({ sites: [buildTombstone(stored.site)] });

      expect(await pullRecord(api.colleague, 'sites', stored.site.id)).toMatchObject({
        archived: true,
        deletedAt: null,
      });
    });

    test('protects a finding that an earlier push signed', async () => {
      const { draft, finding } = stored;
      await api.inspector.push({
        inspections: [buildCompletionRecord(draft, { findings: [finding] })],
      });

      expect(await pushForOutcomes(api.inspector, { findings: [buildTombstone(finding)] })).toEqual(
        ['conflicts finding_protected'],
      );
    });

    test('accepts references that are not parents and are unknown', async () => {
      const finding = buildFindingRecord(stored.draft, {
        inspectionId: randomUUID(),
        reporterId: randomUUID(),
      });
      const plan = buildPlanRecord(finding, {
        responsible: 'Ana',
        responsibleUserId: randomUUID(),
      });

      expect(
        await pushForOutcomes(api.colleague, { findings: [finding], actionPlans: [plan] }),
      ).toEqual(['applied', 'applied']);
    });

    test("lets a supervisor delete a deactivated user's draft", async () => {
      const member = await addMember(api);
      const { draft } = await pushDraft(member);
      await readBody(api.supervisor.patch(`/users/${member.user.id}`, { active: false }));

      expect(
        await pushForOutcomes(api.supervisor, { inspections: [buildTombstone(draft)] }),
      ).toEqual(['applied']);
    });

    test.each([
      ['supervisor', 200, 'closed'],
      ['inspector', 403, 'done'],
    ])(
      "answers the %s's close with %i and stores the status %s",
      async (sender, expectedStatusCode, expectedStatus) => {
        const client = api[sender];

        const response = await client.push(
          buildClosure({ finding: stored.finding, supervisor: client.user }),
        );

        expect(response.status).toBe(expectedStatusCode);
        expect((await pullRecord(client, 'findings', stored.finding.id)).status).toBe(
          expectedStatus,
        );
      },
    );

    test("refuses a colleague's write to an inspection, and returns nothing of it", async () => {
      const { status, data } = await api.colleague.push({
        inspections: [editRecord(stored.draft, { inspectorId: api.colleague.user.id })],
        answers: [editRecord(stored.answer, { value: 'na' })],
      });

      expect(status).toBe(403);
      expect(Object.values(data.serverChanges).flat()).toEqual([]);
    });

    test("neither changes nor returns another team's record with the same id", async () => {
      const { site, zone } = stored;

      const { data } = await api.outsider.push({
        sites: [editRecord(site, { name: 'Later' }, 1)],
        zones: [editRecord(zone, { name: 'Earlier' }, -1)],
      });

      expect(Object.values(data.serverChanges).flat()).toEqual([]);
      expect(await pullRecord(api.inspector, 'sites', site.id)).toEqual(site);
    });

    test("does not take another team's record as a parent", async () => {
      const body = { answers: [stored.answer], actionPlans: [buildPlanRecord(stored.finding)] };

      expect(await pushForOutcomes(api.outsider, body)).toEqual(['deferred', 'deferred']);
    });

    test.each([
      ['an unknown array', { vehicles: [] }, 400, 'invalid_request'],
      ['an object in place of an array', { sites: {} }, 400, 'invalid_request'],
      ['501 records', { sites: Array(501).fill({}) }, 400, 'invalid_request'],
      ['more than 5 MB', { sites: ['a'.repeat(5_000_000)] }, 413, 'payload_too_large'],
    ])('refuses a body with %s', async (description, body, statusCode, errorCode) => {
      expect(await api.inspector.push(body)).toMatchObject(
        buildErrorResponse(statusCode, errorCode),
      );
    });
  });
}
