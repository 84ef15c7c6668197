import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildPhoto } from '../../../test/builders.js';
import { createJpeg, createPng } from '../../../test/images.js';
import {
  buildAnswerRecord,
  buildCompletionRecord,
  buildPhotoRecord,
  buildPhotoUpload,
  buildTombstone,
} from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { runPurgeOnDays } from '../../../test/server/purge.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { buildPdf, listFilePaths } from '../../../test/server/uploads.js';
import { Photo } from '../media/media.entities.js';
import { applyPush } from '../sync/push.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { PurgeCandidate } from './purge.entities.js';

let server;
let client;
let draft;
let finding;
let fields;
let jpeg;
let teamDirectory;

beforeAll(async () => {
  server = await startTestServer();
  jpeg = await createJpeg();
  return server.close;
});

beforeEach(async () => {
  client = await server.createTeamClient();
  ({ draft, finding } = await pushDraft(client));
  teamDirectory = path.join(server.config.MEDIA_DIRECTORY, client.user.teamId);
});

const purgeOnDays = (...days) => runPurgeOnDays(server, days);
const countFiles = async () => (await listFilePaths(teamDirectory)).length;
const findPhotoRow = () => server.manager.findOneBy(Photo, { id: fields.id });
const downloadPhoto = async () => (await client.download(`/photos/${fields.id}`).expect(200)).body;
const repeatUpload = () => client.upload('/photos', fields, jpeg).expect(200);

async function uploadPhoto(owner) {
  fields = buildPhotoUpload(owner);
  await repeatUpload();
}

async function pushApplied(body) {
  expect((await client.push(body)).body.applied).toHaveLength(1);
}

function buildCompletionPush() {
  const findings = [{ ...finding, photos: [buildPhoto({ id: fields.id })] }];
  return { inspections: [buildCompletionRecord(draft, { findings })] };
}

test('keeps a photo and a report that are in use', async () => {
  await uploadPhoto(finding);
  await client.upload('/files', { inspectionId: draft.id, fileType: 'report' }, buildPdf());

  await purgeOnDays(0, 40, 80);

  expect(await countFiles()).toBe(2);
});

test('keeps a deleted photo that a completion names as the original of a marked copy', async () => {
  await uploadPhoto(finding);
  await pushApplied({ photos: [buildTombstone(buildPhotoRecord(finding, fields))] });
  const findings = [
    { ...finding, photos: [buildPhoto({ original: buildPhoto({ id: fields.id }) })] },
  ];
  await pushApplied({ inspections: [buildCompletionRecord(draft, { findings })] });

  await purgeOnDays(0, 40, 80);

  expect(await downloadPhoto()).toEqual(jpeg);
});

test('removes the file of a marked copy whose original alone was deleted', async () => {
  await uploadPhoto(finding);
  const copyFields = buildPhotoUpload(finding, { originalPhotoId: fields.id });
  await client.upload('/photos', copyFields, await createJpeg()).expect(200);
  await pushApplied({ photos: [buildTombstone(buildPhotoRecord(finding, fields))] });

  await purgeOnDays(0, 40, 80);

  expect(await countFiles()).toBe(0);
});

test('keeps a logo that nothing names, because an offline phone may sign with it', async () => {
  await client.upload('/logos', {}, await createPng());

  await purgeOnDays(0, 40, 80);

  expect(await countFiles()).toBe(1);
});

test("keeps a deleted finding's photo, which returns with the finding", async () => {
  await uploadPhoto(finding);
  await pushApplied({ findings: [buildTombstone(finding)] });
  await purgeOnDays(0, 40, 80);

  await client.push({ findings: [{ ...finding, status: 'in_progress' }] });

  expect(await downloadPhoto()).toEqual(jpeg);
});

describe.each([
  [
    'a photo deleted by a phone whose clock is years behind',
    async () => {
      await uploadPhoto(finding);
      const deletedAt = '2001-01-01T00:00:00.000Z';
      await pushApplied({ photos: [{ ...fields, deletedAt, updatedAt: deletedAt }] });
    },
  ],
  [
    "a deleted draft's answer photo",
    async () => {
      await uploadPhoto(buildAnswerRecord(draft));
      await pushApplied({ inspections: [buildTombstone(draft)] });
    },
  ],
])('%s', (description, createDeletedPhoto) => {
  beforeEach(createDeletedPhoto);

  test('returns with a completion on day 29', async () => {
    await purgeOnDays(0, 29);

    await pushApplied(buildCompletionPush());

    expect(await downloadPhoto()).toEqual(jpeg);
  });

  test('is never purged once a completion names it', async () => {
    await purgeOnDays(0);
    await pushApplied(buildCompletionPush());

    await purgeOnDays(40, 80);

    expect(await downloadPhoto()).toEqual(jpeg);
  });

  test('is not purged if a completion commits while the purge waits for the lock', async () => {
    await purgeOnDays(0);
    let purgePromise;

    await runTeamWrite(server.manager, client.user, async ({ manager }) => {
      purgePromise = purgeOnDays(30);
      await waitForBlockedQuery(server.manager);
      await applyPush(manager, client.user, buildCompletionPush());
    });

    await purgePromise;
    expect(await downloadPhoto()).toEqual(jpeg);
  });

  test('becomes a tombstone without a file on day 30', async () => {
    await purgeOnDays(0, 30);

    expect(await findPhotoRow()).toMatchObject({ remotePath: null, deletedAt: expect.any(Date) });
  });

  test('leaves its file until day 36, for a backup that has already dumped its row', async () => {
    await purgeOnDays(0, 30, 36);

    expect(await countFiles()).toBe(1);
  });

  test('loses its file on day 37', async () => {
    await purgeOnDays(0, 30, 37);

    expect(await countFiles()).toBe(0);
  });

  test('returns at the next purge after a completion on day 36', async () => {
    await purgeOnDays(0, 30, 36);
    await pushApplied(buildCompletionPush());

    await purgeOnDays(37);

    expect(await downloadPhoto()).toEqual(jpeg);
  });

  test('returns with a completion and a new upload after day 37', async () => {
    await purgeOnDays(0, 30, 37);

    await pushApplied(buildCompletionPush());
    await repeatUpload();

    expect(await downloadPhoto()).toEqual(jpeg);
  });
});

test("marks a finding's photo as signed when it restores it for a completion", async () => {
  await uploadPhoto(finding);
  await pushApplied({ photos: [buildTombstone(buildPhotoRecord(finding, fields))] });
  await purgeOnDays(0, 30);
  await pushApplied(buildCompletionPush());

  await purgeOnDays(31);

  expect(await findPhotoRow()).toMatchObject({ deletedAt: null, isSigned: true });
});

describe('a file whose row a restore has lost', () => {
  beforeEach(async () => {
    await uploadPhoto(finding);
    await server.deleteRecord('photos', fields.id);
  });

  test('stays for 29 days after the purge first finds it, however old it is', async () => {
    await purgeOnDays(100, 129);

    expect(await countFiles()).toBe(1);
  });

  test('is removed after 30 days', async () => {
    await purgeOnDays(0, 30);

    expect(await countFiles()).toBe(0);
  });

  test('leaves no PurgeCandidate once it is removed', async () => {
    await purgeOnDays(0, 30);

    expect(await server.manager.countBy(PurgeCandidate, { teamId: client.user.teamId })).toBe(0);
  });

  test('stays once a phone has uploaded it again', async () => {
    await purgeOnDays(0);
    await repeatUpload();

    await purgeOnDays(30);

    expect(await downloadPhoto()).toEqual(jpeg);
  });

  test('stays if a completion names it', async () => {
    await pushApplied(buildCompletionPush());

    await purgeOnDays(0, 100);

    expect(await countFiles()).toBe(1);
  });
});

describe('other files', () => {
  const buildFileName = () => `${randomUUID()}-${'0'.repeat(64)}.jpg`;

  async function createFile(relativePath) {
    const filePath = path.join(teamDirectory, relativePath);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, '');
    return filePath;
  }

  test('removes more orphaned files than one batch holds', async () => {
    await Promise.all(Array.from({ length: 501 }, () => createFile(buildFileName())));

    await purgeOnDays(0, 30);

    expect(await countFiles()).toBe(0);
  });

  test('keeps the temporary file of an upload in progress', async () => {
    await createFile('tmp/upload');

    await purgeOnDays(0);

    expect(await countFiles()).toBe(1);
  });

  test('removes a temporary file that is 2 days old', async () => {
    await createFile('tmp/upload');

    await purgeOnDays(2);

    expect(await countFiles()).toBe(0);
  });

  test.each([
    ['that the server did not name', 'notes.txt'],
    ['of a team that the database lacks', `../${randomUUID()}/${buildFileName()}`],
  ])('keeps a file %s', async (description, relativePath) => {
    const filePath = await createFile(relativePath);

    await purgeOnDays(0, 100);

    expect(await listFilePaths(server.config.MEDIA_DIRECTORY)).toContain(filePath);
  });
});
