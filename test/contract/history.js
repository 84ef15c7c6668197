import { auditResponseSchema } from '@rondalog/domain/sync/messages.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildAuditEventRecord, buildCompletionRecord, buildTombstone } from '../records.js';
import { readBody } from '../../dev/apiClient.js';
import { addMember, INVALID_REQUEST, NOT_FOUND, pushDraft } from './support.js';

async function listAuditEvents(client, entityId) {
  const body = await readBody(client.get('/audit-events', { params: { entityId } }));
  return auditResponseSchema.parse(body).auditEvents;
}

export function describeHistory(api) {
  describe('GET /inspections/:id/content', () => {
    let completion;

    beforeAll(async () => {
      const { draft } = await pushDraft(api.inspector);
      completion = buildCompletionRecord(draft, { remarks: 'Łódź 🧯 "e\u0301"\n\\' });
      await readBody(api.inspector.push({ inspections: [completion] }));
    });

    test.each(['inspector', 'supervisor'])('gives the %s the exact string', async (reader) => {
      const { data } = await api[reader].get(`/inspections/${completion.id}/content`);

      expect(data).toEqual({ signedContent: completion.signedContent });
    });

    test.each(['colleague', 'outsider'])('gives the %s nothing', async (reader) => {
      expect(await api[reader].get(`/inspections/${completion.id}/content`)).toMatchObject(
        NOT_FOUND,
      );
    });

    test('has nothing for a draft', async () => {
      const { draft } = await pushDraft(api.inspector);

      expect(await api.inspector.get(`/inspections/${draft.id}/content`)).toMatchObject(NOT_FOUND);
    });
  });

  describe('GET /audit-events', () => {
    let stored;
    let draftEvent;
    let answerEvent;

    beforeEach(async () => {
      stored = await pushDraft(api.inspector);
      draftEvent = buildAuditEventRecord('inspections', stored.draft);
      answerEvent = buildAuditEventRecord('answers', stored.answer, {
        parentId: stored.draft.id,
        fieldChanges: { value: { oldValue: null, newValue: 'compliant' } },
        at: '2027-01-07T08:30:00.000+00:00',
      });
      const findingEvent = buildAuditEventRecord('findings', stored.finding);
      await readBody(api.inspector.push({ auditEvents: [answerEvent, draftEvent, findingEvent] }));
    });

    test('returns the events of an entity and its children, oldest first', async () => {
      const serverFields = { userId: api.inspector.user.id, receivedAt: expect.any(String) };

      expect(await listAuditEvents(api.inspector, stored.draft.id)).toEqual([
        { ...draftEvent, ...serverFields },
        { ...answerEvent, ...serverFields },
      ]);
    });

    test.each([
      ['supervisor', 2, 'draft'],
      ['colleague', 1, 'finding'],
      ['colleague', 0, 'draft'],
      ['colleague', 0, 'answer'],
      ['outsider', 0, 'draft'],
      ['outsider', 0, 'finding'],
    ])("gives the %s %i events of an inspector's %s", async (reader, expectedCount, entityName) => {
      expect(await listAuditEvents(api[reader], stored[entityName].id)).toHaveLength(expectedCount);
    });

    test.each(['inspector', 'colleague', 'outsider'])(
      'keeps an event that the %s sends again with a change',
      async (sender) => {
        await api[sender].push({ auditEvents: [{ ...answerEvent, action: 'delete' }] });

        expect(await listAuditEvents(api.inspector, stored.answer.id)).toMatchObject([
          { ...answerEvent, userId: api.inspector.user.id },
        ]);
      },
    );

    test('has the content of a second completion', async () => {
      const secondCompletion = buildCompletionRecord(stored.draft, { remarks: 'Second' });
      await api.inspector.push({ inspections: [buildCompletionRecord(stored.draft)] });
      await api.inspector.push({ inspections: [secondCompletion] });

      const { fieldChanges } = (await listAuditEvents(api.supervisor, stored.draft.id)).at(-1);

      expect(fieldChanges.signedContent.newValue).toBe(secondCompletion.signedContent);
    });

    test('has each refusal, with its sender', async () => {
      await api.colleague.push({ inspections: [buildTombstone(stored.draft)] });

      expect(await listAuditEvents(api.supervisor, stored.draft.id)).toContainEqual(
        expect.objectContaining({ action: 'refuse', userId: api.colleague.user.id }),
      );
    });

    test("has a user's creation, sign-in and changes", async () => {
      const { user } = await addMember(api);
      await api.supervisor.patch(`/users/${user.id}`, { active: false });

      expect(await listAuditEvents(api.supervisor, user.id)).toMatchObject([
        { action: 'create', userId: api.supervisor.user.id },
        { action: 'sign_in', userId: user.id },
        { action: 'update', fieldChanges: { active: { oldValue: true, newValue: false } } },
      ]);
    });

    test.each(['', '?entityId=5'])('refuses the query "%s"', async (query) => {
      expect(await api.inspector.get(`/audit-events${query}`)).toMatchObject(INVALID_REQUEST);
    });
  });
}
