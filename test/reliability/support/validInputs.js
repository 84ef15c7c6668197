import { randomUUID } from 'node:crypto';

import { buildTemplate } from '../../builders.js';
import { EXPORT_QUERY } from '../../exports.js';
import { createJpeg, createPng } from '../../images.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildFindingRecord,
  buildPhotoRecord,
  buildPhotoUpload,
  buildPlanRecord,
  buildScheduleRecord,
  buildSiteRecord,
  buildTombstone,
  buildVoidRecord,
  buildZoneRecord,
  editRecord,
} from '../../records.js';
import { buildEmail } from '../../server/builders.js';

function buildCredentialBody(responseFieldNames) {
  const response = Object.fromEntries(
    ['clientDataJSON', ...responseFieldNames].map((name) => [name, 'AAAA']),
  );
  return {
    challenge: 'AAAA',
    credential: { id: 'AAAA', rawId: 'AAAA', type: 'public-key', response },
  };
}

/**
 * Returns well-formed inputs by route, for the team of a client from createSupervisorClient. An input
 * has `json`, `query`, an `entityType` with its `record`, or `fields` with their `fileBytes`.
 */
export async function buildValidInputs({ user, site, draft, finding }) {
  const records = [
    ['sites', buildSiteRecord()],
    ['zones', buildZoneRecord(site)],
    ['templates', buildTemplate()],
    ['inspections', editRecord(draft, { remarks: 'Edited' })],
    ['inspections', buildCompletionRecord(draft)],
    ['answers', buildAnswerRecord(draft)],
    ['findings', buildFindingRecord(draft)],
    ['actionPlans', buildPlanRecord(finding)],
    ['photos', buildTombstone(buildPhotoRecord(finding))],
    ['schedules', buildScheduleRecord(draft)],
    ['voids', buildVoidRecord(draft, user)],
    ['auditEvents', buildAuditEventRecord('findings', finding)],
  ];
  const signatureFields = { id: randomUUID(), inspectionId: draft.id, fileType: 'signature' };
  const exportInputs = [{ query: { ...EXPORT_QUERY, siteId: site.id } }];
  return {
    'POST /auth/code': [{ json: { email: buildEmail() } }],
    'POST /auth/verify': [{ json: { email: buildEmail(), code: '123456' } }],
    'POST /auth/refresh': [{ json: { refreshToken: 'token' } }],
    'POST /auth/sign-out': [{ json: { refreshToken: 'token' } }],
    'POST /auth/passkey/registration/verify': [
      { json: { name: 'Work phone', ...buildCredentialBody(['attestationObject']) } },
    ],
    'POST /auth/passkey/authentication/verify': [
      { json: buildCredentialBody(['authenticatorData', 'signature', 'userHandle']) },
    ],
    'POST /users': [{ json: { email: buildEmail(), displayName: 'Luis Vega', role: 'inspector' } }],
    'PATCH /users/{id}': [{ json: { displayName: 'Luis Vega', role: 'supervisor', active: true } }],
    'PATCH /team': [{ json: { name: 'Aceros del Sur', logoSha256: null } }],
    'PATCH /me/preferences': [
      {
        json: {
          language: 'es',
          criticalFindingEmail: false,
          assignmentEmail: false,
          digestEmail: false,
        },
      },
    ],
    'POST /sync': records.map(([entityType, record]) => ({ entityType, record })),
    'GET /sync': [{ query: { since: draft.updatedAt, checkpointId: randomUUID() } }],
    'GET /audit-events': [{ query: { entityId: finding.id } }],
    'GET /exports/workbook': exportInputs,
    'GET /exports/workbook/summary': exportInputs,
    'GET /exports/audit-pack': exportInputs,
    'GET /exports/audit-pack/summary': exportInputs,
    'POST /photos': [{ fields: buildPhotoUpload(finding), fileBytes: await createJpeg() }],
    'POST /files': [{ fields: signatureFields, fileBytes: await createPng() }],
  };
}
