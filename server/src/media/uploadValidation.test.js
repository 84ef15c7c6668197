import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createJpeg, createPng } from '../../../test/images.js';
import { buildPhotoUpload } from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { startTestServer } from '../../../test/server/testServer.js';
import {
  buildMultipartHeader,
  buildPdf,
  listFilePaths,
  MULTIPART_CONTENT_TYPE,
  startUpload,
} from '../../../test/server/uploads.js';
import { Photo } from './media.entities.js';

const JPEG_END_MARKER = Buffer.from('ffd9', 'hex');

let server;
let client;
let draft;
let finding;
let jpeg;

beforeAll(async () => {
  server = await startTestServer();
  client = await server.createTeamClient();
  ({ draft, finding } = await pushDraft(client));
  jpeg = await createJpeg({ width: 1600, height: 900 });
  return server.close;
});

function getRoute(fileType) {
  return fileType === 'photo' ? '/photos' : '/files';
}

function buildFields(fileType) {
  return fileType === 'photo' ? buildPhotoUpload(finding) : { inspectionId: draft.id, fileType };
}

function uploadFile(fileType, bytes) {
  return client.upload(getRoute(fileType), buildFields(fileType), bytes);
}

function uploadFileBeforeFields(fileType, bytes) {
  return client
    .send('post', getRoute(fileType))
    .attach('file', bytes, 'upload')
    .field(buildFields(fileType));
}

/** Returns a valid file of `byteCount` bytes. Decoders ignore the padding after an image. */
async function createPaddedFile(fileType, byteCount) {
  if (fileType === 'report') {
    return buildPdf(byteCount);
  }
  return Buffer.concat([fileType === 'photo' ? jpeg : await createPng()], byteCount);
}

function createBlankJpeg(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

/** Expects `sendRequest()` to get the error `expectedBody` and to leave no file. */
async function expectRefusal(sendRequest, expectedBody) {
  const filePaths = await listFilePaths(server.config.MEDIA_DIRECTORY);
  const { body } = await sendRequest();
  expect(body).toEqual(expectedBody);
  expect(await listFilePaths(server.config.MEDIA_DIRECTORY)).toEqual(filePaths);
}

describe('file formats', () => {
  const CORRUPT_JPEG = 'is a truncated or corrupt JPEG';

  test.each([
    ['an empty photo', 'photo', () => Buffer.alloc(0), 'must be a JPEG'],
    ['a PNG as a photo', 'photo', createPng, 'must be a JPEG'],
    ['a JPEG cut in its header', 'photo', () => jpeg.subarray(0, 20), CORRUPT_JPEG],
    ['half of a JPEG', 'photo', () => jpeg.subarray(0, jpeg.length / 2), CORRUPT_JPEG],
    ['4097 × 4096 pixels', 'photo', () => createBlankJpeg(4097, 4096), 'exceeds 16777216 pixels'],
    ['a JPEG as a signature', 'signature', createJpeg, 'must be a PNG'],
    [
      'a truncated PNG',
      'signature',
      async () => (await createPng()).subarray(0, -100),
      'is a truncated or corrupt PNG',
    ],
    ['HTML as a report', 'report', () => Buffer.from('<html>%%EOF'), 'must be a PDF'],
    ['a truncated PDF', 'report', () => buildPdf().subarray(0, -10), 'is a truncated PDF'],
  ])('refuses %s', async (description, fileType, createBytes, reason) => {
    const bytes = await createBytes();

    await expectRefusal(() => uploadFile(fileType, bytes), {
      statusCode: 400,
      errorCode: 'invalid_file',
      message: `file: ${reason}`,
    });
  });

  describe.each([16, 65, 199, 900, 1200, 1600, 1601])('a JPEG of %i rows', (height) => {
    test.each([
      ['no end marker', Buffer.alloc(0)],
      ['an end marker', JPEG_END_MARKER],
    ])('is refused without its last 10 bytes and with %s', async (description, suffix) => {
      const bytes = Buffer.concat([(await createJpeg({ height })).subarray(0, -10), suffix]);

      expect((await uploadFile('photo', bytes)).body.message).toBe(`file: ${CORRUPT_JPEG}`);
    });
  });

  test('accepts 4096 × 4096 pixels', async () => {
    const response = await uploadFile('photo', await createBlankJpeg(4096, 4096));

    expect(response.status).toBe(200);
  });

  test('stores the upright size of a rotated photo', async () => {
    const fields = buildFields('photo');

    await client.upload(
      '/photos',
      fields,
      await createJpeg({ width: 64, height: 48, orientation: 6 }),
    );

    expect(await server.manager.findOneBy(Photo, { id: fields.id })).toMatchObject({
      width: 48,
      height: 64,
    });
  });
});

describe.each([
  ['photo', 10_000_000],
  ['signature', 1_000_000],
  ['report', 100_000_000],
])('the limit of a %s', (fileType, maxBytes) => {
  const refusal = {
    statusCode: 413,
    errorCode: 'payload_too_large',
    message: `file: exceeds ${maxBytes} bytes`,
  };

  test(`accepts ${maxBytes} bytes, sent before the fields`, async () => {
    const response = await uploadFileBeforeFields(
      fileType,
      await createPaddedFile(fileType, maxBytes),
    );

    expect(response.status).toBe(200);
  });

  test('refuses one more byte, sent before the fields', async () => {
    const bytes = await createPaddedFile(fileType, maxBytes + 1);

    await expectRefusal(() => uploadFileBeforeFields(fileType, bytes), refusal);
  });

  test('refuses one more byte without waiting for the end of the request', async () => {
    const { request, replyPromise } = startUpload(
      client,
      getRoute(fileType),
      buildFields(fileType),
    );
    onTestFinished(() => request.destroy());

    request.write(await createPaddedFile(fileType, maxBytes + 1));

    expect(await replyPromise).toEqual(refusal);
  });
});

test('refuses a Content-Length over the limit before the file arrives', async () => {
  const headers = { 'content-length': 200_000_000 };
  const { request, replyPromise } = startUpload(client, '/files', buildFields('report'), headers);
  onTestFinished(() => request.destroy());

  expect(await replyPromise).toMatchObject({
    statusCode: 413,
    message: 'file: exceeds 100000000 bytes',
  });
});

describe('the multipart body', () => {
  const buildReportFields = () => buildFields('report');

  test.each([
    ['no body', (request) => request, /Missing Content-Type/],
    ['JSON', (request) => request.send(buildReportFields()), /Unsupported content type/],
    [
      'a URL-encoded form',
      (request) => request.type('form').send(buildReportFields()),
      /^file: is required/,
    ],
    [
      'no boundary',
      (request) => request.type('multipart/form-data').send('a'),
      /Boundary not found/,
    ],
    [
      'no final boundary',
      (request) =>
        request
          .type(MULTIPART_CONTENT_TYPE)
          .send(buildMultipartHeader(buildReportFields()) + buildPdf()),
      /Unexpected end of form/,
    ],
    ['no file', (request) => request.field(buildReportFields()), /^file: is required/],
    [
      'a file under another name',
      (request) => request.field(buildReportFields()).attach('report', buildPdf(), 'a'),
      /^file: is required/,
    ],
    [
      'two files',
      (request) =>
        request
          .field(buildReportFields())
          .attach('file', buildPdf(), 'a')
          .attach('file', buildPdf(), 'b'),
      /More than one file/,
    ],
    [
      '21 fields',
      (request) => request.field('id', Array(21).fill('a')).attach('file', buildPdf(), 'a'),
      /More than 20 fields/,
    ],
    [
      'no fields',
      (request) => request.attach('file', buildPdf(), 'a'),
      /^inspectionId: .*fileType: /,
    ],
  ])('refuses %s', async (description, addBody, messagePattern) => {
    await expectRefusal(() => addBody(client.send('post', '/files')), {
      statusCode: 400,
      errorCode: 'invalid_request',
      message: expect.stringMatching(messagePattern),
    });
  });
});
