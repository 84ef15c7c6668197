import { expect } from 'vitest';

import { buildUser } from '../builders.js';
import { createJpeg } from '../images.js';
import {
  buildAnswerRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPhotoUpload,
  buildSiteRecord,
  buildZoneRecord,
} from '../records.js';
import { pullAll, readBody, signIn } from '../../dev/apiClient.js';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

/** Returns what the response of a refused request matches. */
export function buildErrorResponse(statusCode, errorCode) {
  return { status: statusCode, data: { statusCode, errorCode, message: expect.any(String) } };
}

export const INVALID_REQUEST = buildErrorResponse(400, 'invalid_request');
export const INVALID_TOKEN = buildErrorResponse(401, 'invalid_token');
export const SUPERVISOR_REQUIRED = buildErrorResponse(403, 'supervisor_required');
export const NOT_FOUND = buildErrorResponse(404, 'not_found');

export function buildNewUser(overrides) {
  const { email, displayName, role } = buildUser(overrides);
  return { email, displayName, role };
}

/** Adds a member to the supervisor's team, and returns the member's signed-in client. */
export async function addMember({ backend, supervisor }, overrides) {
  const user = await readBody(supervisor.post('/users', buildNewUser(overrides)));
  return signIn(backend, user.email);
}

/** Pushes and returns a `site`, a `zone`, and the client's `draft` with an `answer` and a `finding`. */
export async function pushDraft(client) {
  const site = buildSiteRecord();
  const zone = buildZoneRecord(site);
  const draft = buildDraftRecord({ zone, inspector: client.user });
  const answer = buildAnswerRecord(draft);
  const finding = buildFindingRecord(draft);
  await readBody(
    client.push({
      sites: [site],
      zones: [zone],
      inspections: [draft],
      answers: [answer],
      findings: [finding],
    }),
  );
  return { site, zone, draft, answer, finding };
}

/** Uploads a new photo of `owner`, an answer or a finding. Returns `{ fields, bytes, remotePath }`. */
export async function uploadPhoto(client, owner) {
  const fields = buildPhotoUpload(owner);
  const bytes = await createJpeg();
  const { remotePath } = await readBody(client.upload('/photos', fields, bytes));
  return { fields, bytes, remotePath };
}

export function postRefresh({ anonymous }, { refreshToken }) {
  return anonymous.post('/auth/refresh', { refreshToken });
}

export async function downloadBytes(client, remotePath) {
  return Buffer.from(await readBody(client.download(remotePath)));
}

/** Returns the record with `id` that a full pull gives `client`, or undefined. */
export async function pullRecord(client, entityType, id) {
  const { records } = await pullAll(client);
  return records[entityType].find((record) => record.id === id);
}
