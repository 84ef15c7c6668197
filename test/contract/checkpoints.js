import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { createJpeg } from '../images.js';
import { buildPhotoUpload, buildSiteRecord } from '../records.js';
import { pullAll, readBody } from '../../dev/apiClient.js';
import { buildErrorResponse, INVALID_REQUEST, PDF_BYTES, pushDraft } from './support.js';

const UNKNOWN_CHECKPOINT = buildErrorResponse(409, 'unknown_checkpoint');

export function describeCheckpoints(api) {
  describe('checkpoints', () => {
    let stored;

    beforeAll(async () => {
      stored = await pushDraft(api.inspector);
    });

    const writeRequests = {
      'POST /sync': (checkpointId) =>
        api.inspector.push({ checkpointId, sites: [buildSiteRecord()] }),
      'POST /photos': async (checkpointId) =>
        api.inspector.upload(
          '/photos',
          buildPhotoUpload(stored.finding, { checkpointId }),
          await createJpeg(),
        ),
      'POST /files': (checkpointId) =>
        api.inspector.upload(
          '/files',
          { checkpointId, inspectionId: stored.draft.id, fileType: 'report' },
          PDF_BYTES,
        ),
    };
    const requests = {
      ...writeRequests,
      'GET /sync': (checkpointId) => api.inspector.pull({ checkpointId }),
    };

    async function getLatestCheckpointId(client = api.inspector) {
      return (await pullAll(client)).pages.at(-1).checkpointId;
    }

    describe.each(Object.entries(writeRequests))('%s', (description, sendRequest) => {
      test('returns a new checkpoint, which is then the latest', async () => {
        const previousId = await getLatestCheckpointId();

        const { checkpointId } = await readBody(sendRequest(previousId));

        expect(checkpointId).not.toBe(previousId);
        expect(await getLatestCheckpointId()).toBe(checkpointId);
      });

      test('writes nothing with an unknown checkpoint', async () => {
        const previousId = await getLatestCheckpointId();

        expect(await sendRequest(randomUUID())).toMatchObject(UNKNOWN_CHECKPOINT);

        expect(await getLatestCheckpointId()).toBe(previousId);
      });
    });

    describe.each(Object.entries(requests))('%s', (description, sendRequest) => {
      test('accepts a checkpoint that is no longer the latest', async () => {
        const earlierId = await getLatestCheckpointId();
        await api.colleague.push({ sites: [buildSiteRecord()] });

        expect((await sendRequest(earlierId)).status).toBe(200);
      });

      test("refuses another team's checkpoint", async () => {
        const { checkpointId } = await readBody(api.outsider.push({}));

        expect(await sendRequest(checkpointId)).toMatchObject(UNKNOWN_CHECKPOINT);
      });

      test('refuses a malformed checkpoint', async () => {
        expect(await sendRequest('latest')).toMatchObject(INVALID_REQUEST);
      });
    });
  });
}
