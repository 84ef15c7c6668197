import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { createJpeg } from '../images.js';
import { buildClosure, buildFindingRecord, buildPhotoUpload } from '../records.js';
import { INVALID_REQUEST, pullRecord, pushDraft, uploadPhoto } from './support.js';

export function describeMarkedCopies(api) {
  describe('POST /photos with originalPhotoId', () => {
    let stored;
    let originalPhotoId;
    let id;

    beforeEach(async () => {
      stored = await pushDraft(api.inspector);
      originalPhotoId = (await uploadPhoto(api.inspector, stored.finding)).fields.id;
      id = randomUUID();
    });

    async function uploadCopy(overrides, client = api.inspector) {
      const fields = buildPhotoUpload(stored.finding, { id, originalPhotoId, ...overrides });
      return client.upload('/photos', fields, await createJpeg());
    }

    async function expectRefusal(overrides) {
      expect(await uploadCopy(overrides)).toMatchObject(INVALID_REQUEST);
      expect(await pullRecord(api.inspector, 'photos', id)).toBeUndefined();
    }

    test('creates a record that names its original', async () => {
      await uploadCopy();

      expect(await pullRecord(api.supervisor, 'photos', id)).toMatchObject({
        originalPhotoId,
        deletedAt: null,
      });
    });

    test("refuses another finding's photo as the original", async () => {
      const otherFinding = buildFindingRecord(stored.draft);
      await api.inspector.push({ findings: [otherFinding] });

      await expectRefusal({ ownerId: otherFinding.id });
    });

    test("refuses a finding's photo as the original of a closure photo", async () => {
      await expectRefusal({ ownerType: 'closure' });
    });

    test('refuses a marked copy as the original', async () => {
      const firstCopyId = randomUUID();
      await uploadCopy({ id: firstCopyId });

      await expectRefusal({ originalPhotoId: firstCopyId });
    });

    test('refuses a photo as its own original', async () => {
      await expectRefusal({ originalPhotoId: id });
    });

    test("discards the closer's own copy if the close did not name it", async () => {
      await api.supervisor.push(
        buildClosure({ finding: stored.finding, supervisor: api.supervisor.user }),
      );

      expect((await uploadCopy({}, api.supervisor)).data.isMarkupDiscarded).toBe(true);
    });

    test('discards a copy that only a repeat of the close names', async () => {
      const { findings, actionPlans } = buildClosure({
        finding: stored.finding,
        supervisor: api.supervisor.user,
      });
      await api.supervisor.push({ findings, actionPlans });
      await api.inspector.push({
        findings,
        actionPlans: [{ ...actionPlans[0], markedCopyIds: [id] }],
      });

      expect((await uploadCopy()).data.isMarkupDiscarded).toBe(true);
    });
  });
}
