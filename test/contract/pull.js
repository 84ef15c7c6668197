import { pullResponseSchema } from '@rondalog/domain/sync/messages.js';
import { splitIntoChunks } from '@rondalog/domain/collections.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildTemplate } from '../builders.js';
import {
  buildCompletionRecord,
  buildPlanRecord,
  buildScheduleRecord,
  buildSiteRecord,
  editRecord,
} from '../records.js';
import { pullAll, readBody } from '../../dev/apiClient.js';
import { buildErrorResponse, pushDraft, uploadPhoto } from './support.js';

function listIds(records) {
  return Object.values(records)
    .flat()
    .map((record) => record.id);
}

export function describePull(api) {
  describe('GET /sync', () => {
    let since;

    beforeEach(async () => {
      since = (await pullAll(api.supervisor, since)).nextCursor;
    });

    test("starts with the caller's team, users and templates", async () => {
      const { serverChanges, role } = pullResponseSchema.parse(
        await readBody(api.inspector.pull()),
      );

      expect(role).toBe('inspector');
      expect(serverChanges.teams).toMatchObject([{ id: api.inspector.user.teamId }]);
      expect(serverChanges.users).toContainEqual({ ...api.supervisor.user, active: true });
      expect(serverChanges.templates).not.toEqual([]);
    });

    test('returns each record after the cursor as it was pushed', async () => {
      const { site, zone, draft, answer, finding } = await pushDraft(api.supervisor);
      const body = {
        templates: [buildTemplate({ id: draft.templateId })],
        schedules: [buildScheduleRecord(draft)],
        actionPlans: [buildPlanRecord(finding, { rootCause: 'Łódź 🧯', dueDate: '2027-02-01' })],
      };
      await api.supervisor.push(body);

      const { records } = await pullAll(api.supervisor, since);

      expect(records).toEqual({
        teams: [],
        users: [],
        sites: [site],
        zones: [zone],
        inspections: [draft],
        voids: [],
        answers: [answer],
        findings: [finding],
        photos: [],
        ...body,
      });
    });

    test('returns no record and the same cursor if nothing is new', async () => {
      const { records, nextCursor } = await pullAll(api.supervisor, since);

      expect([listIds(records), nextCursor]).toEqual([[], since]);
    });

    test('returns an edit that was made before the cursor but pushed after it', async () => {
      const site = buildSiteRecord({ updatedAt: '2020-01-01T00:00:00.000Z' });
      await api.inspector.push({ sites: [site] });

      expect((await pullAll(api.colleague, since)).records.sites).toEqual([site]);
    });

    test('omits the signed content', async () => {
      const { draft } = await pushDraft(api.inspector);
      const { signedContent, ...header } = buildCompletionRecord(draft);
      await api.inspector.push({ inspections: [{ ...header, signedContent }] });

      expect((await pullAll(api.supervisor, since)).records.inspections).toEqual([header]);
    });

    describe("after an inspector's work", () => {
      let sharedIds;
      let restrictedIds;

      beforeEach(async () => {
        const { site, zone, draft, answer, finding } = await pushDraft(api.inspector);
        const findingPhoto = await uploadPhoto(api.inspector, finding);
        const answerPhoto = await uploadPhoto(api.inspector, answer);
        sharedIds = [site.id, zone.id, finding.id, findingPhoto.fields.id];
        restrictedIds = [draft.id, answer.id, answerPhoto.fields.id];
      });

      test.each(['inspector', 'supervisor'])('gives the %s all of it', async (reader) => {
        const { records } = await pullAll(api[reader], since);

        expect(new Set(listIds(records))).toEqual(new Set([...sharedIds, ...restrictedIds]));
      });

      test('gives a colleague only the location, the finding and its photo', async () => {
        expect(listIds((await pullAll(api.colleague, since)).records)).toEqual(sharedIds);
      });

      test('gives another team none of it', async () => {
        const teamIds = [
          ...sharedIds,
          ...restrictedIds,
          api.inspector.user.id,
          api.inspector.user.teamId,
        ];

        const { records } = await pullAll(api.outsider);

        expect(listIds(records).filter((id) => teamIds.includes(id))).toEqual([]);
      });
    });

    describe('with more records than a page holds', () => {
      let sites;
      let firstPage;

      // In the other team, so that the other tests' full pulls stay small.
      beforeEach(async () => {
        const { nextCursor } = await pullAll(api.outsider);
        sites = Array.from({ length: 2001 }, () => buildSiteRecord());
        for (const chunk of splitIntoChunks(sites, 300)) {
          await api.outsider.push({ sites: chunk });
        }
        firstPage = await readBody(api.outsider.pull({ since: nextCursor }));
      });

      test('returns each once, in the order of writing', async () => {
        const secondPage = await readBody(api.outsider.pull({ since: firstPage.nextCursor }));

        expect([firstPage, secondPage]).toMatchObject([
          { hasMore: true, serverChanges: { sites: sites.slice(0, 2000) } },
          { hasMore: false, serverChanges: { sites: sites.slice(2000) } },
        ]);
      });

      test('returns a record again if it is edited between two pages', async () => {
        const editedSite = editRecord(sites[0], { name: 'Edited' });
        await api.outsider.push({ sites: [editedSite] });

        const { records } = await pullAll(api.outsider, firstPage.nextCursor);

        expect(records.sites).toEqual([sites[2000], editedSite]);
      });
    });

    test.each(['yesterday', '2027-02-30T00:00:00.000Z'])(
      'refuses the cursor %s',
      async (cursor) => {
        const response = await api.inspector.pull({ since: cursor });

        expect(response).toMatchObject(buildErrorResponse(400, 'invalid_request'));
        expect(response.data.message).toMatch(/^since: /);
      },
    );
  });
}
