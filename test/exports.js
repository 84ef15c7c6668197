import { createHash, randomUUID } from 'node:crypto';

import { EXPORT_TYPES } from '@rondalog/domain/exports/messages.js';
import readExcelFile from 'read-excel-file/node';

import { buildPhoto } from './builders.js';
import { createJpeg } from './images.js';
import {
  buildCompletionRecord,
  buildDraftRecord,
  buildPhotoUpload,
  buildSiteRecord,
  buildZoneRecord,
} from './records.js';

export const EXPORT_QUERY = { fromDate: '2027-01-01', toDate: '2027-01-31', language: 'en' };

function toPlainValue(cell) {
  if (!(cell instanceof Date)) {
    return cell;
  }
  // The reader can be a millisecond short.
  const isoText = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  return isoText.slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

/**
 * Resolves to `{ [sheetName]: [{ [heading]: value }] }` for the XLSX `bytes`. A date cell gives
 * YYYY-MM-DD, followed by HH:mm unless that is midnight, and an empty cell gives null.
 */
export async function readExportSheets(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings, ...rows] }) => [
      sheet,
      rows.map((row) =>
        Object.fromEntries(headings.map((heading, index) => [heading, toPlainValue(row[index])])),
      ),
    ]),
  );
}

/** Returns a supertest request of `client`; `query` replaces fields of EXPORT_QUERY. */
export function requestExport(client, exportType, query) {
  return client.download(EXPORT_TYPES[exportType].route).query({ ...EXPORT_QUERY, ...query });
}

export function requestExportSummary(client, exportType, query) {
  return client
    .send('get', `${EXPORT_TYPES[exportType].route}/summary`)
    .query({ ...EXPORT_QUERY, ...query });
}

export async function fetchExportSheets(client, query) {
  return readExportSheets((await requestExport(client, 'workbook', query).expect(200)).body);
}

/** Throws unless the server applies every record of `body`. */
export async function pushRecords(client, body) {
  const { refused, conflicts, deferred } = (await client.push(body).expect(200)).body;
  const failures = [...refused, ...conflicts, ...deferred];
  if (failures.length > 0) {
    throw new Error(`The push was not applied: ${JSON.stringify(failures)}`);
  }
}

/** Pushes a site and a zone, and returns `{ client, site, zone, buildDraft(overrides) }`. */
export async function createSiteFixture(client, siteOverrides) {
  const site = buildSiteRecord(siteOverrides);
  const zone = buildZoneRecord(site);
  await pushRecords(client, { sites: [site], zones: [zone] });
  const buildDraft = (overrides) => buildDraftRecord({ zone, inspector: client.user }, overrides);
  return { client, site, zone, buildDraft };
}

/** Pushes `options.draft`, or a new one, completed with `options` (see buildCompletionRecord). */
export async function pushCompletion(
  { client, buildDraft },
  { draft = buildDraft(), ...options } = {},
) {
  const inspection = buildCompletionRecord(draft, options);
  const findings = (options.findings ?? []).map(({ photos, ...finding }) => finding);
  await pushRecords(client, { inspections: [inspection], findings });
  return inspection;
}

let photoCount = 0;

/** Resolves to a signed photo of `owner`, with its own `bytes` and a function that uploads them. */
export async function createEvidencePhoto(client, owner, uploadOverrides) {
  photoCount += 1;
  const bytes = await createJpeg({ width: 16 + photoCount });
  const id = randomUUID();
  const fields = buildPhotoUpload(owner, { id, ...uploadOverrides });
  return {
    ...buildPhoto({ id, sha256: createHash('sha256').update(bytes).digest('hex') }),
    bytes,
    uploadPhoto: () => client.upload('/photos', fields, bytes).expect(200),
  };
}
