// The limits are written as numbers, so that the check compares the server with docs/api.md.
import sharp from 'sharp';

import { buildItem, buildItems, buildTemplate } from '../../builders.js';
import { createJpeg, createPng } from '../../images.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildFindingRecord,
  buildPhotoUpload,
  buildPlanRecord,
  buildSiteRecord,
} from '../../records.js';
import { buildEmail, buildUser } from '../../server/builders.js';
import { buildPdf } from '../../server/uploads.js';
import { addPasskey, buildJsonRequest, buildUploadRequest } from './requests.js';

const IMAGE_WIDTH = 4096;

const buildText = (length) => 'a'.repeat(length);
const buildPush = (entityType, records) => buildJsonRequest('/sync', { [entityType]: records });

function padBody(request, byteCount) {
  return { ...request, body: request.body.padEnd(byteCount) };
}

/** Returns a progressive JPEG, which takes the most memory to decode, of at least `pixelCount` pixels. */
function createLargeJpeg(pixelCount) {
  const size = { width: IMAGE_WIDTH, height: Math.ceil(pixelCount / IMAGE_WIDTH) };
  return sharp({ create: { ...size, channels: 3, background: 'grey' } })
    .jpeg({ progressive: true })
    .toBuffer();
}

function buildFieldChanges(count) {
  const change = { oldValue: 1, newValue: 2 };
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`field${index}`, change]));
}

/** Returns `[name, limit, buildRequest(size)]` for each limit on the size of one request. */
export function listSizeLimits({ draft, finding }) {
  const uploadPhoto = (bytes) => buildUploadRequest('/photos', buildPhotoUpload(finding), bytes);
  const uploadFile = (fileType, bytes) =>
    buildUploadRequest('/files', { inspectionId: draft.id, fileType }, bytes);
  const pushTemplate = (items) => buildPush('templates', [buildTemplate({ items })]);
  const pushFinding = (fields) => buildPush('findings', [buildFindingRecord(draft, fields)]);
  const pushAnswer = (fields) => buildPush('answers', [buildAnswerRecord(draft, fields)]);
  const pushPlan = (fields) => buildPush('actionPlans', [buildPlanRecord(finding, fields)]);
  const pushEvent = (fields) =>
    buildPush('auditEvents', [buildAuditEventRecord('findings', finding, fields)]);
  const pushSites = (length, fields) =>
    buildPush(
      'sites',
      Array.from({ length }, () => buildSiteRecord(fields)),
    );
  const requestCode = (email) => buildJsonRequest('/auth/code', { email });
  const addUser = (fields) => buildJsonRequest('/users', buildUser(fields));
  const passkeyRequest = buildJsonRequest('/auth/passkey/authentication/options', {});

  return [
    ['Bytes of a sign-in body', 4096, (size) => padBody(requestCode(buildEmail()), size)],
    ['Bytes of a user body', 4096, (size) => padBody(addUser(), size)],
    ['Bytes of a passkey body', 12_288, (size) => padBody(passkeyRequest, size)],
    ['Bytes of a push', 5_000_000, (size) => padBody(pushSites(1), size)],
    ['Records of a push', 500, (size) => pushSites(size)],
    [
      'Bytes of a photo',
      10_000_000,
      async (size) => uploadPhoto(Buffer.concat([await createJpeg()], size)),
    ],
    [
      'Bytes of a signature',
      1_000_000,
      async (size) => uploadFile('signature', Buffer.concat([await createPng()], size)),
    ],
    ['Bytes of a report', 100_000_000, (size) => uploadFile('report', buildPdf(size))],
    ['Pixels of a photo', 16_777_216, async (size) => uploadPhoto(await createLargeJpeg(size))],
    ['Items of a checklist', 1000, (size) => pushTemplate(buildItems([size]))],
    ['Fields of an event', 100, (size) => pushEvent({ fieldChanges: buildFieldChanges(size) })],
    ['Length of a name', 80, (size) => pushSites(1, { name: buildText(size) })],
    ['Length of an item', 300, (size) => pushTemplate([buildItem({ text: buildText(size) })])],
    ['Length of a comment', 500, (size) => pushAnswer({ comment: buildText(size) })],
    ['Length of a description', 500, (size) => pushFinding({ description: buildText(size) })],
    ['Length of an action', 500, (size) => pushFinding({ immediateAction: buildText(size) })],
    ['Length of other text', 2000, (size) => pushPlan({ rootCause: buildText(size) })],
    ['Length of a display name', 80, (size) => addUser({ displayName: buildText(size) })],
    ['Length of an address', 254, (size) => requestCode(buildEmail().padStart(size, 'a'))],
    [
      'Length of a refresh token',
      200,
      (size) => buildJsonRequest('/auth/sign-out', { refreshToken: buildText(size) }),
    ],
  ];
}

/** Returns `{ name, limit, request }` for pushes that fit in 5 MB but are far past a list's limit. */
export function listOversizedLists({ draft }) {
  const elements = Array(2_400_000).fill(0);
  return [
    { name: 'Millions of records', limit: 500, request: buildPush('sites', elements) },
    {
      name: 'Millions of items',
      limit: 1000,
      request: buildPush('templates', [buildTemplate({ items: elements })]),
    },
    {
      name: 'Millions of item ids',
      limit: 1000,
      request: buildPush('inspections', [{ ...draft, noncompliantItemIds: elements }]),
    },
  ];
}

/** Returns a push with as many invalid items as the limits allow. */
export function buildLargestInvalidPush() {
  const template = buildTemplate({ items: Array(1000).fill({}) });
  return buildPush('templates', Array(500).fill(template));
}

/** Returns the limits on repeated requests. The first `limit` calls of `sendNext` get `expectedStatus`. */
export function listCountLimits(client, rateLimit) {
  const codeRequest = buildJsonRequest('/auth/code', { email: buildEmail() });
  const verifyRequest = buildJsonRequest('/auth/verify', { email: buildEmail(), code: '000000' });
  return [
    {
      name: 'Sign-in codes',
      limit: 5,
      expectedStatus: 204,
      sendNext: () => client.send(codeRequest),
    },
    {
      name: 'Failed sign-ins',
      limit: 20,
      expectedStatus: 401,
      sendNext: () => client.send(verifyRequest),
    },
    { name: 'Passkeys', limit: 10, expectedStatus: 201, sendNext: () => addPasskey(client) },
    {
      name: 'Requests in a minute',
      limit: rateLimit,
      expectedStatus: 404,
      sendNext: () => client.send({ path: '/.well-known/assetlinks.json' }),
    },
  ];
}
