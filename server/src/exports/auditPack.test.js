import { createHash, randomUUID } from 'node:crypto';

import { ARCHIVE_TAIL_BYTES, parseArchiveEnd } from '@rondalog/domain/exports/archiveEnd.js';
import { strFromU8 } from 'fflate';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildAnsweredItem, buildPhoto } from '../../../test/builders.js';
import { createEvidencePhoto, pushCompletion, pushRecords } from '../../../test/exports.js';
import { createPng } from '../../../test/images.js';
import { buildAnswerRecord, buildVoidRecord } from '../../../test/records.js';
import {
  createPackSiteFixture,
  DRAFT_DIRECTORY,
  fetchPack,
  pushFinding,
  pushSignedPhoto,
  uploadFile,
} from '../../../test/server/auditPacks.js';
import {
  createInspectorSiteFixture,
  createSupervisorSiteFixture,
} from '../../../test/server/exportTeams.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { buildPdf } from '../../../test/server/uploads.js';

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

describe('contents', () => {
  test('the signed content, report and signature are the bytes that were sent', async () => {
    const inspection = await pushCompletion(siteFixture, { draft, remarks: 'Łódź\n🧯' });
    const signature = await createPng();
    await uploadFile(client, inspection, 'report', buildPdf());
    await uploadFile(client, inspection, 'signature', signature);

    const { files } = await fetchPack(client);

    expect(files[`${DRAFT_DIRECTORY}/Signed-content.json`]).toEqual(
      Buffer.from(inspection.signedContent),
    );
    expect(files[`${DRAFT_DIRECTORY}/Report.pdf`]).toEqual(buildPdf());
    expect(files[`${DRAFT_DIRECTORY}/Signature.png`]).toEqual(signature);
    expect(Object.keys(files)).not.toContain('MISSING-FILES.txt');
  });

  test('SHA256SUMS has the hash of every other file', async () => {
    await (await pushSignedPhoto(siteFixture)).uploadPhoto();

    const { SHA256SUMS, ...otherFiles } = (await fetchPack(client)).files;

    const expectedLines = Object.entries(otherFiles).map(
      ([path, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`,
    );
    expect(strFromU8(SHA256SUMS)).toBe(expectedLines.join(''));
  });

  test('a marked photo comes with its original', async () => {
    const answer = buildAnswerRecord(draft);
    const original = await createEvidencePhoto(client, answer);
    const copy = await createEvidencePhoto(client, answer, { originalPhotoId: original.id });
    await pushCompletion(siteFixture, { draft, photos: [{ ...copy, original }] });
    await Promise.all([original.uploadPhoto(), copy.uploadPhoto()]);

    const { files } = await fetchPack(client);

    expect(files[`${DRAFT_DIRECTORY}/Item-1_Photo-1.jpg`]).toEqual(copy.bytes);
    expect(files[`${DRAFT_DIRECTORY}/Item-1_Photo-1_original.jpg`]).toEqual(original.bytes);
  });

  test("a finding's signed photo is with its inspection, and its closure photo in its own directory", async () => {
    const { finding, findingDirectory } = await pushFinding(siteFixture);
    const photo = await createEvidencePhoto(client, finding);
    const closurePhoto = await createEvidencePhoto(client, finding, { ownerType: 'closure' });
    await pushCompletion(siteFixture, { draft, findings: [{ ...finding, photos: [photo] }] });
    await Promise.all([photo.uploadPhoto(), closurePhoto.uploadPhoto()]);

    const { files } = await fetchPack(client);

    expect(Object.entries(files).filter(([path]) => path.endsWith('.jpg'))).toEqual([
      [`${DRAFT_DIRECTORY}/F1_Photo-1.jpg`, photo.bytes],
      [`${findingDirectory}/Closure-photo-1.jpg`, closurePhoto.bytes],
    ]);
  });

  test('the logo that a report shows is included', async () => {
    const bytes = await createPng();
    const { body: logo } = await client.upload('/logos', {}, bytes).expect(200);
    await pushCompletion(siteFixture, {
      team: { id: client.user.teamId, name: 'Acme Steel', logo },
    });

    expect((await fetchPack(client)).files[`Logos/${logo.id}.png`]).toEqual(bytes);
  });

  test('a photo of an answer that the completion does not name is included as unsigned', async () => {
    await (await pushSignedPhoto(siteFixture)).uploadPhoto();
    const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
    await photo.uploadPhoto();

    const { files } = await fetchPack(client);

    expect(Object.entries(files).filter(([path]) => path.includes('Unsigned'))).toEqual([
      [`${DRAFT_DIRECTORY}/Unsigned-photo-1.jpg`, photo.bytes],
    ]);
  });

  test('two inspections with one report number get separate directories', async () => {
    await pushCompletion(siteFixture, { draft });
    await pushCompletion(siteFixture, {
      draft: { ...draft, id: `4f9a2c${randomUUID().slice(6)}` },
    });

    expect(Object.keys((await fetchPack(client)).files)).toContain(
      `${DRAFT_DIRECTORY}_2/Signed-content.json`,
    );
  });

  test('two items with one number get separate photo names', async () => {
    const items = draft.items.map(({ id }) =>
      buildAnsweredItem({ id, order: 0, guidance: undefined, photos: [buildPhoto()] }),
    );
    await pushCompletion(siteFixture, { draft, items });

    expect((await fetchPack(client)).missingPaths.slice(-2)).toEqual([
      `${DRAFT_DIRECTORY}/Item-1_Photo-1.jpg`,
      `${DRAFT_DIRECTORY}/Item-1_2_Photo-1.jpg`,
    ]);
  });

  test('the longest names give paths that Windows accepts', async () => {
    const longSiteFixture = await createSupervisorSiteFixture(server, {
      name: 'CON: <a>|"b"?* ..\\'.padEnd(80, 'x'),
    });
    await pushCompletion(longSiteFixture);

    const { files } = await fetchPack(longSiteFixture.client, { language: 'es' });

    expect(Object.keys(files).filter((path) => !/^[\w/-]{1,120}(\.\w+)?$/.test(path))).toEqual([]);
  });

  test("an inspector's completion cannot bring in a colleague's photo", async () => {
    const photo = await pushSignedPhoto(siteFixture);
    await photo.uploadPhoto();
    const inspector = await createInspectorSiteFixture(server, siteFixture);
    await pushCompletion(inspector, { photos: [photo] });

    const { bytes } = await fetchPack(inspector.client);

    expect(bytes.includes(photo.bytes)).toBe(false);
  });
});

describe('a voided inspection', () => {
  let inspection;

  beforeEach(async () => {
    inspection = await pushCompletion(siteFixture, { draft });
    await pushRecords(client, {
      voids: [buildVoidRecord(draft, client.user, { reason: 'Wrong zone' })],
    });
  });

  async function fetchNotice() {
    return (await fetchPack(client)).files[`${DRAFT_DIRECTORY}_VOIDED/VOIDED.txt`].toString();
  }

  test('has a notice in place of its unmarked PDF', async () => {
    await uploadFile(client, inspection, 'report', buildPdf());

    const { files } = await fetchPack(client);

    expect(Object.keys(files).filter((path) => path.startsWith(DRAFT_DIRECTORY))).toEqual([
      `${DRAFT_DIRECTORY}_VOIDED/Signed-content.json`,
      `${DRAFT_DIRECTORY}_VOIDED/VOIDED.txt`,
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

test('no shorter part of a pack passes as complete', async () => {
  await pushCompletion(siteFixture);
  const { bytes } = await fetchPack(client);

  const completeLengths = Array.from(bytes, (_, index) => index + 1).filter((length) =>
    parseArchiveEnd('auditPack', bytes.subarray(0, length).subarray(-ARCHIVE_TAIL_BYTES)),
  );

  expect(completeLengths).toEqual([bytes.length]);
});
