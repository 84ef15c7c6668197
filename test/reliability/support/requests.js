import assert from 'node:assert/strict';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createTeam } from '../../../server/src/team/teams.js';
import { buildTemplate } from '../../builders.js';
import { createFakePasskeys } from '../../fakes/passkeys.js';
import { buildTeamFields } from '../../server/builders.js';
import { createClient, pushDraft } from '../../server/client.js';
import {
  buildMultipartHeader,
  MULTIPART_CONTENT_TYPE,
  MULTIPART_TRAILER,
} from '../../server/uploads.js';

const REQUEST_TIMEOUT_MS = 60_000;

export function buildJsonRequest(path, json) {
  const headers = { 'content-type': 'application/json' };
  return { method: 'POST', path, headers, body: JSON.stringify(json) };
}

export function buildPushRequest(entityType, records) {
  return buildJsonRequest('/sync', { [entityType]: records });
}

export function buildTemplateExportRequest(templateFields) {
  return buildJsonRequest('/templates/export', { template: buildTemplate(templateFields) });
}

/** Returns an object with `value` under each of `count` short keys. */
export function buildFields(count, value) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`f${index.toString(36)}`, value]),
  );
}

export function buildUploadRequest(path, fields, fileBytes) {
  const parts = [
    Buffer.from(buildMultipartHeader(fields)),
    fileBytes,
    Buffer.from(MULTIPART_TRAILER),
  ];
  const headers = { 'content-type': MULTIPART_CONTENT_TYPE };
  return { method: 'POST', path, headers, body: Buffer.concat(parts) };
}

/**
 * Sends `{ method, path, headers, body }` unaltered to the next instance. Returns
 * `{ status, bytes, json, latencyMs }`, with the latency counted from the request's last byte.
 */
export async function sendRequest(deployment, { body, ...options }) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  let sentAtMs = performance.now();
  const response = await new Promise((resolve, reject) => {
    http
      .request(deployment.selectInstance().url, { ...options, signal }, resolve)
      .on('error', reject)
      .end(body, () => {
        sentAtMs = performance.now();
      });
  });
  const bytes = await buffer(response);
  const latencyMs = performance.now() - sentAtMs;
  const json = response.headers['content-type']?.includes('json') ? JSON.parse(bytes) : null;
  return { status: response.statusCode, bytes, json, latencyMs };
}

/** Returns the session that the next code mailed to `email` opens. */
export async function verifyMailedCode(deployment, email) {
  const code = await deployment.waitForCode(email);
  const reply = await sendRequest(deployment, buildJsonRequest('/auth/verify', { email, code }));
  assert.equal(reply.status, 200, `The mailed code was refused: ${reply.bytes}`);
  return reply.json;
}

/**
 * Signs in the supervisor of a new team. Returns the `user`, the stored `site`, `zone`, `draft` and
 * `finding`, `accessToken`, `send(request)`, which adds that token, and `fetchCode()`.
 */
export async function createSupervisorClient(deployment) {
  const { email } = (await createTeam(deployment.manager, buildTeamFields())).supervisor;
  await sendRequest(deployment, buildJsonRequest('/auth/code', { email }));
  const session = await verifyMailedCode(deployment, email);
  const authorization = `Bearer ${session.accessToken}`;
  return {
    ...(await pushDraft(createClient(deployment.selectInstance().url, session))),
    user: session.user,
    accessToken: session.accessToken,
    async fetchCode() {
      await sendRequest(deployment, buildJsonRequest('/auth/code', { email }));
      return deployment.waitForCode(email);
    },
    send: (request) =>
      sendRequest(deployment, { ...request, headers: { authorization, ...request.headers } }),
  };
}

/** Registers a new passkey for the user of `client`, and returns the last reply. */
export async function addPasskey({ send }) {
  const reply = await send(buildJsonRequest('/auth/passkey/registration/options', {}));
  if (reply.status !== 200) {
    return reply;
  }
  const { credential } = await createFakePasskeys().createCredential(reply.json);
  const registration = { name: 'Work phone', challenge: reply.json.challenge, credential };
  return send(buildJsonRequest('/auth/passkey/registration/verify', registration));
}
