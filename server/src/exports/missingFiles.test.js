import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { dirname } from 'node:path';

import { ARCHIVE_TAIL_BYTES, parseArchiveEnd } from '@rondalog/domain/exports/archiveEnd.js';
import { getFileId } from '@rondalog/domain/inspections.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  createEvidencePhoto,
  pushCompletion,
  pushRecords,
  requestExport,
  requestExportSummary,
} from '../../../test/exports.js';
import { createPng } from '../../../test/images.js';
import { buildAnswerRecord, buildAuditEventRecord } from '../../../test/records.js';
import {
  createPackSiteFixture,
  DRAFT_DIRECTORY,
  fetchPack,
  pushFinding,
  pushSignedPhoto,
  uploadFile,
} from '../../../test/server/auditPacks.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { buildPdf, listFilePaths } from '../../../test/server/uploads.js';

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

describe('files that have not been uploaded', () => {
  test('are listed', async () => {
    await pushSignedPhoto(siteFixture);

    const { missingPaths } = await fetchPack(client);

    expect(missingPaths).toEqual(
      ['Report.pdf', 'Signature.png', 'Item-1_Photo-1.jpg'].map(
        (name) => `${DRAFT_DIRECTORY}/${name}`,
      ),
    );
  });

  test('are counted at the end of the archive', async () => {
    await pushSignedPhoto(siteFixture);

    const { bytes } = await fetchPack(client);

    expect(parseArchiveEnd('auditPack', bytes.subarray(-ARCHIVE_TAIL_BYTES))).toEqual({
      missingFileCount: 3,
    });
  });

  test('include a report if only that of a second completion has arrived', async () => {
    const inspection = await pushCompletion(siteFixture, { draft });
    await uploadFile(client, { ...inspection, contentHash: '1'.repeat(64) }, 'report', buildPdf());

    expect((await fetchPack(client)).missingPaths).toContain(`${DRAFT_DIRECTORY}/Report.pdf`);
  });

  test('include a photo whose upload is not the signed file', async () => {
    const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
    await pushCompletion(siteFixture, { draft, photos: [{ ...photo, sha256: '1'.repeat(64) }] });
    await photo.uploadPhoto();

    expect((await fetchPack(client)).missingPaths).toContain(
      `${DRAFT_DIRECTORY}/Item-1_Photo-1.jpg`,
    );
  });

  test.each([
    [['create'], ['Pending-photo-1.jpg']],
    [['create', 'delete'], []],
  ])('for an unsigned photo with the events %j are %j', async (actions, names) => {
    const { finding, findingDirectory } = await pushFinding(siteFixture);
    const photo = { id: randomUUID() };
    const auditEvents = actions.map((action) =>
      buildAuditEventRecord('photos', photo, { parentId: finding.id, action }),
    );
    await pushRecords(client, { auditEvents });

    expect((await fetchPack(client)).missingPaths).toEqual(
      names.map((name) => `${findingDirectory}/${name}`),
    );
  });
});

describe('stored files', () => {
  const damageFunctions = {
    corrupt: (filePath) => fs.appendFile(filePath, 'x'),
    lost: (filePath) => fs.rm(filePath),
  };
  let storedPathsByName;

  beforeEach(async () => {
    const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
    const inspection = await pushCompletion(siteFixture, { draft, photos: [photo] });
    await photo.uploadPhoto();
    await uploadFile(client, inspection, 'report', buildPdf());
    await uploadFile(client, inspection, 'signature', await createPng());
    const filePaths = await listFilePaths(server.config.MEDIA_DIRECTORY);
    const findPath = (id) => filePaths.find((filePath) => filePath.includes(id));
    storedPathsByName = {
      'Item-1_Photo-1.jpg': findPath(photo.id),
      'Report.pdf': findPath(getFileId(inspection, 'report')),
    };
  });

  test.each([
    ['corrupt', 'Item-1_Photo-1.jpg'],
    ['lost', 'Item-1_Photo-1.jpg'],
    ['corrupt', 'Report.pdf'],
    ['lost', 'Report.pdf'],
  ])('a %s %s is left out and listed as damaged', async (damage, name) => {
    await damageFunctions[damage](storedPathsByName[name]);

    const { files, missingPaths } = await fetchPack(client);

    expect(Object.keys(files)).not.toContain(`${DRAFT_DIRECTORY}/${name}`);
    expect(missingPaths).toEqual([`${DRAFT_DIRECTORY}/${name}`]);
    expect(files['MISSING-FILES.txt'].toString()).toContain('damaged');
  });

  test('a damaged one is counted at the end of the archive', async () => {
    await damageFunctions.corrupt(storedPathsByName['Report.pdf']);

    const { bytes } = await fetchPack(client);

    expect(parseArchiveEnd('auditPack', bytes.subarray(-ARCHIVE_TAIL_BYTES))).toEqual({
      missingFileCount: 1,
    });
  });

  test('a lost one does not fail the summary', async () => {
    await damageFunctions.lost(storedPathsByName['Report.pdf']);

    expect((await requestExportSummary(client, 'auditPack')).status).toBe(200);
  });

  test('a missing volume fails the summary as an outage', async () => {
    await fs.rm(dirname(storedPathsByName['Report.pdf']), { recursive: true });

    const { body } = await requestExportSummary(client, 'auditPack').expect(503);

    expect(body.errorCode).toBe('media_unavailable');
  });

  test("a missing volume breaks the download's connection", async () => {
    await fs.rm(dirname(storedPathsByName['Report.pdf']), { recursive: true });

    await expect(requestExport(client, 'auditPack')).rejects.toThrow('aborted');
  });
});
