import { getFileId } from '@rondalog/domain/inspections.js';
import { listSignedPhotos } from '@rondalog/domain/signedContent.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { getSyncOverview } from '../../mobile/database/syncOverview.js';
import { runSync } from '../../mobile/sync/runSync.js';
import { listProblems } from '../sync/support/phones.js';
import { sendRequestOverHttp } from '../sync/support/realServer.js';
import { openStoredPhone } from './support/phone.js';
import {
  listReleases,
  readFixture,
  readManifest,
  setClockToUpgradeTime,
} from './support/releases.js';
import { resumeSession, startStoredServer } from './support/server.js';
import { fetchFileHash, pullRecords, SERVER_READERS } from './support/serverContents.js';

const PHONE_NAMES = ['supervisor', 'inspector'];

describe.each(listReleases())('after the phones of release %s sync with its server', (release) => {
  const { ids } = readManifest(release);
  const phones = {};
  const statusCodes = new Set();
  let server;
  let client;

  async function sendAndRecordStatus(request) {
    const response = await sendRequestOverHttp(request);
    statusCodes.add(response.status);
    return response;
  }

  beforeAll(() => setClockToUpgradeTime(release));

  beforeAll(async () => {
    server = await startStoredServer(release);
    return server.close;
  });

  beforeAll(async () => {
    for (const phoneName of PHONE_NAMES) {
      const options = { apiUrl: server.url, httpAdapter: sendAndRecordStatus };
      phones[phoneName] = await openStoredPhone(release, phoneName, options);
      await runSync(phones[phoneName]);
    }
    client = await resumeSession(server, await phones.supervisor.tokenStorage.readTokens());
  });

  test('no request was refused, except for an outdated access token', () => {
    expect(statusCodes).toEqual(new Set([200, 401]));
  });

  describe.each(PHONE_NAMES)("the %s's phone", (phoneName) => {
    const expected = readFixture(release, 'phones', phoneName, 'expected.json');
    const inspectionId = ids[`${phoneName}UnsentInspection`];
    const signedContent = expected.signedContents[inspectionId];

    test('has nothing queued', async () => {
      expect((await getSyncOverview(phones[phoneName].database)).hasQueuedWork).toBe(false);
    });

    test('has no new problem', async () => {
      const problems = await listProblems(phones[phoneName]);

      expect(problems.map(({ entityId }) => entityId)).toEqual(
        expected.syncProblems.map(({ entityId }) => entityId),
      );
    });

    test('has delivered its signed content byte for byte', async () => {
      const response = await client.send('get', `/inspections/${inspectionId}/content`);

      expect(response.body.signedContent).toBe(signedContent);
    });

    test('has delivered its signed photos', async () => {
      const [findingPhoto, markedPhoto] = listSignedPhotos(JSON.parse(signedContent));

      for (const { id, sha256 } of [markedPhoto, markedPhoto.original, findingPhoto]) {
        expect(await fetchFileHash(client, `/photos/${id}`)).toBe(sha256);
      }
    });

    test.each(['signature', 'report'])('has delivered its %s', async (fileType) => {
      const fileId = getFileId(expected.records.inspections[inspectionId], fileType);

      expect(await fetchFileHash(client, `/files/${fileId}`)).toBe(
        expected.inspectionFileHashes[inspectionId][fileType],
      );
    });

    test('has delivered every AuditEvent', async () => {
      const serverEventIds = Object.keys(await SERVER_READERS.auditEvents(client));

      expect(serverEventIds).toEqual(expect.arrayContaining(Object.keys(expected.auditEvents)));
    });
  });

  test.each([
    ['sites', { name: 'Taller São João' }],
    ['zones', { name: 'Área de pintura' }],
    ['templates', { name: 'Revisión rápida' }],
    ['schedules', { firstDueDate: '2026-02-20' }],
    ['inspections', { id: ids.countersignedDraft, status: 'draft' }],
    ['voids', { reason: 'Faltó una máquina' }],
    ['answers', { inspectionId: ids.typedDraft, stillOpenFindingId: ids.reopenedFinding }],
    ['findings', { inspectionId: ids.inspectorUnsentInspection, description: 'La válvula gotea' }],
    ['actionPlans', { rootCause: 'Vibración del portón', correctiveAction: 'Ampliarla a 12 m²' }],
    ['photos', { inspectionId: ids.typedDraft, deletedAt: expect.any(String) }],
  ])('the server has the unsent change to %s', async (entityType, expectedFields) => {
    const records = Object.values((await pullRecords(client))[entityType]);

    expect(records).toContainEqual(expect.objectContaining(expectedFields));
  });
});
