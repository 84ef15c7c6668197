import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import { dirname } from 'node:path';

import { AUDITED_FIELDS, buildStillOpenEvent } from '@rondalog/domain/audit.js';
import { ARCHIVE_TAIL_BYTES, parseArchiveEnd } from '@rondalog/domain/exports/archiveEnd.js';
import { MAX_CONCURRENT_EXPORTS } from '@rondalog/domain/exports/limits.js';
import { getFileId } from '@rondalog/domain/inspections.js';
import { strFromU8, unzipSync } from 'fflate';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { buildAnsweredItem, buildItems, buildPhoto } from '../../../test/builders.js';
import {
  createEvidencePhoto,
  EXPORT_QUERY,
  pushCompletion,
  pushRecords,
  readExportSheets,
  requestExport,
  requestExportSummary,
} from '../../../test/exports.js';
import { createPng } from '../../../test/images.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildFindingRecord,
  buildVoidRecord,
} from '../../../test/records.js';
import {
  createInspectorWorkplace,
  createSupervisorWorkplace,
} from '../../../test/server/exportTeams.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { buildPdf, listFilePaths } from '../../../test/server/uploads.js';

let server;
let workplace;
let client;
let draft;
let directory;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  workplace = await createSupervisorWorkplace(server, { name: 'Almacén Nº 2 / Łódź' });
  client = workplace.client;
  draft = workplace.buildDraft({ id: `4f9a2c${randomUUID().slice(6)}` });
  directory = 'Inspections/2027-01-07_Almacen-No-2-Lodz_Boiler-Room_4F9A2C';
});

/** Resolves to the pack's `files` as Buffers by path, its `missingPaths`, and its `bytes`. */
async function fetchPack(requester = client, query = {}) {
  const { body: bytes } = await requestExport(requester, 'auditPack', query).expect(200);
  const entries = Object.entries(unzipSync(bytes));
  const files = Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]));
  const missingPaths = files['MISSING-FILES.txt']?.toString().trim().split('\r\n').slice(2) ?? [];
  return { files, missingPaths, bytes };
}

function uploadFile(inspection, fileType, bytes) {
  const fields = { id: getFileId(inspection, fileType), inspectionId: inspection.id, fileType };
  return client.upload('/files', fields, bytes).expect(200);
}

async function pushFinding() {
  const finding = buildFindingRecord(draft);
  await pushRecords(client, { findings: [finding] });
  const name = `2027-01-07_Almacen-No-2-Lodz_Boiler-Room_${finding.id.slice(0, 8)}`;
  return { finding, findingDirectory: `Findings/${name}` };
}

async function pushSignedPhoto() {
  const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
  await pushCompletion(workplace, { draft, photos: [photo] });
  return photo;
}

describe('contents', () => {
  test('the signed content, report and signature are the bytes that were sent', async () => {
    const inspection = await pushCompletion(workplace, { draft, remarks: 'Łódź\n🧯' });
    const signature = await createPng();
    await uploadFile(inspection, 'report', buildPdf());
    await uploadFile(inspection, 'signature', signature);

    const { files } = await fetchPack();

    expect(files[`${directory}/Signed-content.json`]).toEqual(
      Buffer.from(inspection.signedContent),
    );
    expect(files[`${directory}/Report.pdf`]).toEqual(buildPdf());
    expect(files[`${directory}/Signature.png`]).toEqual(signature);
    expect(Object.keys(files)).not.toContain('MISSING-FILES.txt');
  });

  test('SHA256SUMS has the hash of every other file', async () => {
    await (await pushSignedPhoto()).uploadPhoto();

    const { SHA256SUMS, ...otherFiles } = (await fetchPack()).files;

    const expectedLines = Object.entries(otherFiles).map(
      ([path, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`,
    );
    expect(strFromU8(SHA256SUMS)).toBe(expectedLines.join(''));
  });

  test('a marked photo comes with its original', async () => {
    const answer = buildAnswerRecord(draft);
    const original = await createEvidencePhoto(client, answer);
    const copy = await createEvidencePhoto(client, answer, { originalPhotoId: original.id });
    await pushCompletion(workplace, { draft, photos: [{ ...copy, original }] });
    await Promise.all([original.uploadPhoto(), copy.uploadPhoto()]);

    const { files } = await fetchPack();

    expect(files[`${directory}/Item-1_Photo-1.jpg`]).toEqual(copy.bytes);
    expect(files[`${directory}/Item-1_Photo-1_original.jpg`]).toEqual(original.bytes);
  });

  test("a finding's signed photo is with its inspection, and its closure photo in its own directory", async () => {
    const { finding, findingDirectory } = await pushFinding();
    const photo = await createEvidencePhoto(client, finding);
    const closurePhoto = await createEvidencePhoto(client, finding, { ownerType: 'closure' });
    await pushCompletion(workplace, { draft, findings: [{ ...finding, photos: [photo] }] });
    await Promise.all([photo.uploadPhoto(), closurePhoto.uploadPhoto()]);

    const { files } = await fetchPack();

    expect(Object.entries(files).filter(([path]) => path.endsWith('.jpg'))).toEqual([
      [`${directory}/F1_Photo-1.jpg`, photo.bytes],
      [`${findingDirectory}/Closure-photo-1.jpg`, closurePhoto.bytes],
    ]);
  });

  test('the logo that a report shows is included', async () => {
    const bytes = await createPng();
    const { body: logo } = await client.upload('/logos', {}, bytes).expect(200);
    await pushCompletion(workplace, { team: { id: client.user.teamId, name: 'Acme Steel', logo } });

    expect((await fetchPack()).files[`Logos/${logo.id}.png`]).toEqual(bytes);
  });

  test('a photo of an answer that the completion does not name is included as unsigned', async () => {
    await (await pushSignedPhoto()).uploadPhoto();
    const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
    await photo.uploadPhoto();

    const { files } = await fetchPack();

    expect(Object.entries(files).filter(([path]) => path.includes('Unsigned'))).toEqual([
      [`${directory}/Unsigned-photo-1.jpg`, photo.bytes],
    ]);
  });

  test('two inspections with one report number get separate directories', async () => {
    await pushCompletion(workplace, { draft });
    await pushCompletion(workplace, { draft: { ...draft, id: `4f9a2c${randomUUID().slice(6)}` } });

    expect(Object.keys((await fetchPack()).files)).toContain(`${directory}_2/Signed-content.json`);
  });

  test('two items with one number get separate photo names', async () => {
    const items = draft.items.map(({ id }) =>
      buildAnsweredItem({ id, order: 0, guidance: undefined, photos: [buildPhoto()] }),
    );
    await pushCompletion(workplace, { draft, items });

    expect((await fetchPack()).missingPaths.slice(-2)).toEqual([
      `${directory}/Item-1_Photo-1.jpg`,
      `${directory}/Item-1_2_Photo-1.jpg`,
    ]);
  });

  test('the longest names give paths that Windows accepts', async () => {
    const longWorkplace = await createSupervisorWorkplace(server, {
      name: 'CON: <a>|"b"?* ..\\'.padEnd(80, 'x'),
    });
    await pushCompletion(longWorkplace);

    const { files } = await fetchPack(longWorkplace.client, { language: 'es' });

    expect(Object.keys(files).filter((path) => !/^[\w/-]{1,120}(\.\w+)?$/.test(path))).toEqual([]);
  });

  test("an inspector's completion cannot bring in a colleague's photo", async () => {
    const photo = await pushSignedPhoto();
    await photo.uploadPhoto();
    const inspector = await createInspectorWorkplace(server, workplace);
    await pushCompletion(inspector, { photos: [photo] });

    const { bytes } = await fetchPack(inspector.client);

    expect(bytes.includes(photo.bytes)).toBe(false);
  });
});

describe('a voided inspection', () => {
  let inspection;

  beforeEach(async () => {
    inspection = await pushCompletion(workplace, { draft });
    await pushRecords(client, {
      voids: [buildVoidRecord(draft, client.user, { reason: 'Wrong zone' })],
    });
  });

  async function fetchNotice() {
    return (await fetchPack()).files[`${directory}_VOIDED/VOIDED.txt`].toString();
  }

  test('has a notice in place of its unmarked PDF', async () => {
    await uploadFile(inspection, 'report', buildPdf());

    const { files } = await fetchPack();

    expect(Object.keys(files).filter((path) => path.startsWith(directory))).toEqual([
      `${directory}_VOIDED/Signed-content.json`,
      `${directory}_VOIDED/VOIDED.txt`,
    ]);
  });

  test("has the void's author and reason in its notice", async () => {
    expect(await fetchNotice()).toContain('Voided by: Ana Ruiz\r\nReason for voiding: Wrong zone');
  });

  test('has its verification link in its notice', async () => {
    const { publicUrl } = (await client.pull()).body;

    expect(await fetchNotice()).toContain(
      `${publicUrl}/verify/${draft.id}/${inspection.contentHash}`,
    );
  });
});

describe('files that have not been uploaded', () => {
  test('are listed, and counted at the end of the archive', async () => {
    await pushSignedPhoto();

    const { missingPaths, bytes } = await fetchPack();

    expect(missingPaths).toEqual(
      ['Report.pdf', 'Signature.png', 'Item-1_Photo-1.jpg'].map((name) => `${directory}/${name}`),
    );
    expect(parseArchiveEnd('auditPack', bytes.subarray(-ARCHIVE_TAIL_BYTES))).toEqual({
      missingFileCount: 3,
    });
  });

  test('include a report if only that of a second completion has arrived', async () => {
    const inspection = await pushCompletion(workplace, { draft });
    await uploadFile({ ...inspection, contentHash: '1'.repeat(64) }, 'report', buildPdf());

    expect((await fetchPack()).missingPaths).toContain(`${directory}/Report.pdf`);
  });

  test('include a photo whose upload is not the signed file', async () => {
    const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
    await pushCompletion(workplace, { draft, photos: [{ ...photo, sha256: '1'.repeat(64) }] });
    await photo.uploadPhoto();

    expect((await fetchPack()).missingPaths).toContain(`${directory}/Item-1_Photo-1.jpg`);
  });

  test.each([
    [['create'], ['Pending-photo-1.jpg']],
    [['create', 'delete'], []],
  ])('for an unsigned photo with the events %j are %j', async (actions, names) => {
    const { finding, findingDirectory } = await pushFinding();
    const photo = { id: randomUUID() };
    const auditEvents = actions.map((action) =>
      buildAuditEventRecord('photos', photo, { parentId: finding.id, action }),
    );
    await pushRecords(client, { auditEvents });

    expect((await fetchPack()).missingPaths).toEqual(
      names.map((name) => `${findingDirectory}/${name}`),
    );
  });
});

describe('the audit trail', () => {
  async function fetchAuditRows(requester) {
    const { files } = await fetchPack(requester);
    return (await readExportSheets(files['Audit-trail.xlsx']))['Audit trail'];
  }

  async function pushAnswerChange(fieldChanges) {
    const eventFields = { parentId: draft.id, action: 'update', fieldChanges };
    await pushCompletion(workplace, { draft });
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
    const { finding } = await pushFinding();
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
    const inspector = await createInspectorWorkplace(server, workplace);

    expect(await fetchAuditRows(inspector.client)).toEqual([]);
  });

  test("omits a colleague's answer photos for a finding that has their inspection's id", async () => {
    const photo = await pushSignedPhoto();
    await pushRecords(client, {
      auditEvents: [buildAuditEventRecord('photos', photo, { parentId: draft.id })],
    });
    const inspector = await createInspectorWorkplace(server, workplace);
    const ownDraft = inspector.buildDraft();
    await pushRecords(inspector.client, {
      inspections: [ownDraft],
      findings: [buildFindingRecord(ownDraft, { id: draft.id })],
    });

    expect(await fetchAuditRows(inspector.client)).toEqual([]);
  });

  test('has all of a second completion that is too long for a cell', async () => {
    const longDraft = workplace.buildDraft({ items: buildItems([200]) });
    await pushCompletion(workplace, { draft: longDraft });
    const second = buildCompletionRecord(longDraft, { remarks: 'Signed again' });
    await client.push({ inspections: [second] }).expect(200);

    const cells = (await fetchAuditRows())
      .filter((row) => row.Field === 'Signed content')
      .map((row) => row.After);

    expect(cells.join('')).toBe(second.signedContent);
    expect(cells.filter((cell) => cell.length > 32_767)).toEqual([]);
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
    const inspection = await pushCompletion(workplace, { draft, photos: [photo] });
    await photo.uploadPhoto();
    await uploadFile(inspection, 'report', buildPdf());
    await uploadFile(inspection, 'signature', await createPng());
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

    const { files, missingPaths } = await fetchPack();

    expect(Object.keys(files)).not.toContain(`${directory}/${name}`);
    expect(missingPaths).toEqual([`${directory}/${name}`]);
    expect(files['MISSING-FILES.txt'].toString()).toContain('damaged');
  });

  test('a damaged one is counted at the end of the archive', async () => {
    await damageFunctions.corrupt(storedPathsByName['Report.pdf']);

    const { bytes } = await fetchPack();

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

test('no shorter part of a pack passes as complete', async () => {
  await pushCompletion(workplace);
  const { bytes } = await fetchPack();

  const completeLengths = Array.from(bytes, (_, index) => index + 1).filter((length) =>
    parseArchiveEnd('auditPack', bytes.subarray(0, length).subarray(-ARCHIVE_TAIL_BYTES)),
  );

  expect(completeLengths).toEqual([bytes.length]);
});

describe('clients that stop reading', () => {
  // More than the sockets' buffers hold.
  const REPORT_BYTES = 30_000_000;

  async function startStalledDownloads() {
    await uploadFile(await pushCompletion(workplace), 'report', buildPdf(REPORT_BYTES));
    const url = `${server.url}/exports/audit-pack?${new URLSearchParams(EXPORT_QUERY)}`;
    return sendConcurrently(MAX_CONCURRENT_EXPORTS, async () => {
      const request = http.get(url, { headers: { authorization: `Bearer ${client.accessToken}` } });
      onTestFinished(() => request.destroy());
      await once(request, 'response');
      return request;
    });
  }

  test('hold no database connection', async () => {
    await startStalledDownloads();

    const pool = server.manager.dataSource.driver.master;
    await vi.waitFor(() => expect(pool.idleCount).toBe(pool.totalCount), { timeout: 10_000 });
  });

  test("count towards their user's limit", async () => {
    await startStalledDownloads();

    const { body } = await requestExportSummary(client, 'workbook').expect(409);

    expect(body.errorCode).toBe('too_many_exports');
  });

  test('stop counting when they disconnect', async () => {
    const [request] = await startStalledDownloads();

    request.destroy();

    await vi.waitFor(
      async () => expect((await requestExportSummary(client, 'workbook')).status).toBe(200),
      { timeout: 10_000 },
    );
  });
});
