// The limits are written as numbers, so that the check compares the server with docs/api.md.
import { addDays } from '@rondalog/domain/time.js';
import sharp from 'sharp';

import { buildItem, buildItems, buildTemplate } from '../../builders.js';
import { EXPORT_QUERY } from '../../exports.js';
import { createJpeg, createPng } from '../../images.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPhotoUpload,
  buildPlanRecord,
  buildScheduleRecord,
  buildSiteRecord,
  buildVoidRecord,
} from '../../records.js';
import { buildEmail, buildUser, buildWrongCode } from '../../server/builders.js';
import { buildPdf } from '../../server/uploads.js';
import { createWorkbook } from '../../workbooks.js';
import {
  buildFields,
  buildJsonRequest,
  buildPushRequest,
  buildTemplateExportRequest,
  buildUploadRequest,
} from './requests.js';

const IMAGE_WIDTH = 4096;

const buildText = (length) => 'a'.repeat(length);
const buildPatch = (path, json) => ({ ...buildJsonRequest(path, json), method: 'PATCH' });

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

/** Returns a request whose URL, header names and header values have `byteCount` bytes in all. */
function buildHeaderRequest(byteCount) {
  const path = '/health';
  const headers = { host: 'localhost', connection: 'close', authorization: '', padding: '' };
  const paddingLength = byteCount - [path, ...Object.entries(headers).flat()].join('').length;
  return { path, headers: { ...headers, padding: buildText(paddingLength) } };
}

/** Returns a request with the correct code, which is attempt `attemptNumber` for that code. */
async function buildCodeAttempt({ user: { email }, fetchCode, send }, attemptNumber) {
  const code = await fetchCode();
  for (let index = 1; index < attemptNumber; index += 1) {
    await send(buildJsonRequest('/auth/verify', { email, code: buildWrongCode(code) }));
  }
  return buildJsonRequest('/auth/verify', { email, code });
}

async function buildUploadWithFields(finding, fieldCount) {
  const fields = buildPhotoUpload(finding);
  const extraFields = buildFields(fieldCount - Object.keys(fields).length, 'a');
  return buildUploadRequest('/photos', { ...fields, ...extraFields }, await createJpeg());
}

async function buildImportOfSheets(sheetCount) {
  const workbook = await createWorkbook(buildFields(sheetCount, [['Gate shuts']]));
  return buildUploadRequest('/templates/import', {}, Buffer.from(workbook));
}

function buildVoidPush({ zone, user }, reason) {
  const inspection = buildCompletionRecord(buildDraftRecord({ zone, inspector: user }));
  const voids = [buildVoidRecord(inspection, user, { reason })];
  return buildJsonRequest('/sync', { inspections: [inspection], voids });
}

function buildPeriodExport(route, dayCount) {
  const query = { ...EXPORT_QUERY, toDate: addDays(EXPORT_QUERY.fromDate, dayCount - 1) };
  return { path: `${route}?${new URLSearchParams(query)}` };
}

/** Returns `[name, limit, buildRequest(size)]` for each limit that one request can reach. */
export function listSizeLimits(client) {
  const { draft, finding } = client;
  const uploadPhoto = (bytes) => buildUploadRequest('/photos', buildPhotoUpload(finding), bytes);
  const uploadFile = (fileType, bytes) =>
    buildUploadRequest('/files', { inspectionId: draft.id, fileType }, bytes);
  const pushTemplate = (items) => buildPushRequest('templates', [buildTemplate({ items })]);
  const pushFinding = (fields) => buildPushRequest('findings', [buildFindingRecord(draft, fields)]);
  const pushAnswer = (fields) => buildPushRequest('answers', [buildAnswerRecord(draft, fields)]);
  const pushPlan = (fields) => buildPushRequest('actionPlans', [buildPlanRecord(finding, fields)]);
  const pushEvent = (fields) =>
    buildPushRequest('auditEvents', [buildAuditEventRecord('findings', finding, fields)]);
  const pushSites = (length, fields) =>
    buildPushRequest(
      'sites',
      Array.from({ length }, () => buildSiteRecord(fields)),
    );
  const requestCode = (email) => buildJsonRequest('/auth/code', { email });
  const addUser = (fields) => buildJsonRequest('/users', buildUser(fields));
  const uploadLogo = (bytes) => buildUploadRequest('/logos', {}, bytes);
  const importText = (text) => buildUploadRequest('/templates/import', {}, Buffer.from(text));
  const pushPauses = (count) => {
    const pauses = Array(count).fill({ fromDate: '2027-01-07', toDate: '2027-01-08' });
    return buildPushRequest('schedules', [buildScheduleRecord(draft, { pauses })]);
  };
  const passkeyRequest = buildJsonRequest('/auth/passkey/authentication/options', {});

  return [
    ['Bytes of headers', 16_383, buildHeaderRequest],
    ['Attempts for a code', 5, (size) => buildCodeAttempt(client, size)],
    ['Fields of an upload', 20, (size) => buildUploadWithFields(finding, size)],
    ['Bytes of a sign-in body', 4096, (size) => padBody(requestCode(buildEmail()), size)],
    ['Bytes of a user body', 4096, (size) => padBody(addUser(), size)],
    ['Bytes of a passkey body', 12_288, (size) => padBody(passkeyRequest, size)],
    ['Bytes of a team body', 4096, (size) => padBody(buildPatch('/team', { name: 'Acme' }), size)],
    [
      'Bytes of preferences',
      4096,
      (size) => padBody(buildPatch('/me/preferences', { language: 'en' }), size),
    ],
    ['Bytes of an export', 5_000_000, (size) => padBody(buildTemplateExportRequest(), size)],
    ['Bytes of an import', 5_000_000, (size) => importText(''.padEnd(size, `${buildText(999)}\n`))],
    ['Items of an import', 1000, (size) => importText('Gate shuts\n'.repeat(size))],
    ['Rows of an import', 10_000, (size) => importText('1\n'.repeat(size))],
    ['Columns of an import', 200, (size) => importText('a;'.repeat(size))],
    ['Cells of an import', 50_000, (size) => importText(''.padEnd(size * 2, 'q;q;q;q;q;q;q;q\n'))],
    ['Length of an imported cell', 32_767, (size) => importText(buildText(size))],
    ['Sheets of an import', 100, buildImportOfSheets],
    [
      'Bytes of a logo',
      3_000_000,
      async (size) => uploadLogo(Buffer.concat([await createPng()], size)),
    ],
    ['Width of a logo', 600, async (width) => uploadLogo(await createPng({ width }))],
    ['Pauses of a schedule', 50, pushPauses],
    ['Days of a workbook', 366, (size) => buildPeriodExport('/exports/workbook', size)],
    ['Days of an audit pack', 366, (size) => buildPeriodExport('/exports/audit-pack', size)],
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
    [
      'Fields of an event',
      100,
      (size) => pushEvent({ fieldChanges: buildFields(size, { oldValue: 1, newValue: 2 }) }),
    ],
    ['Length of a name', 80, (size) => pushSites(1, { name: buildText(size) })],
    ['Length of an item', 300, (size) => pushTemplate([buildItem({ text: buildText(size) })])],
    ['Length of a comment', 500, (size) => pushAnswer({ comment: buildText(size) })],
    ['Length of a description', 500, (size) => pushFinding({ description: buildText(size) })],
    ['Length of an action', 500, (size) => pushFinding({ immediateAction: buildText(size) })],
    ["Length of a void's reason", 500, (size) => buildVoidPush(client, buildText(size))],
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
