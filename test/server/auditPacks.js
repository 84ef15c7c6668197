import { randomUUID } from 'node:crypto';

import { getFileId } from '@rondalog/domain/inspections.js';
import { unzipSync } from 'fflate';

import { createEvidencePhoto, pushCompletion, pushRecords, requestExport } from '../exports.js';
import { buildAnswerRecord, buildFindingRecord } from '../records.js';
import { createSupervisorSiteFixture } from './exportTeams.js';

const DIRECTORY_PREFIX = '2027-01-07_Almacen-No-2-Lodz_Boiler-Room';

/** The directory that a pack gives to the completed `draft` of createPackSiteFixture. */
export const DRAFT_DIRECTORY = `Inspections/${DIRECTORY_PREFIX}_4F9A2C`;

/** As createSupervisorSiteFixture, with a `draft` that has not been pushed. */
export async function createPackSiteFixture(server) {
  const siteFixture = await createSupervisorSiteFixture(server, { name: 'Almacén Nº 2 / Łódź' });
  return {
    ...siteFixture,
    draft: siteFixture.buildDraft({ id: `4f9a2c${randomUUID().slice(6)}` }),
  };
}

/** Resolves to the pack's `files` as Buffers by path, its `missingPaths`, and its `bytes`. */
export async function fetchPack(client, query) {
  const { body: bytes } = await requestExport(client, 'auditPack', query).expect(200);
  const entries = Object.entries(unzipSync(bytes));
  const files = Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]));
  const missingPaths = files['MISSING-FILES.txt']?.toString().trim().split('\r\n').slice(2) ?? [];
  return { files, missingPaths, bytes };
}

export function uploadFile(client, inspection, fileType, bytes) {
  const fields = { id: getFileId(inspection, fileType), inspectionId: inspection.id, fileType };
  return client.upload('/files', fields, bytes).expect(200);
}

export async function pushFinding({ client, draft }) {
  const finding = buildFindingRecord(draft);
  await pushRecords(client, { findings: [finding] });
  return { finding, findingDirectory: `Findings/${DIRECTORY_PREFIX}_${finding.id.slice(0, 8)}` };
}

export async function pushSignedPhoto(siteFixture) {
  const { client, draft } = siteFixture;
  const photo = await createEvidencePhoto(client, buildAnswerRecord(draft));
  await pushCompletion(siteFixture, { draft, photos: [photo] });
  return photo;
}
