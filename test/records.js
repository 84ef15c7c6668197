// Builders of the records that the API carries. Each result is valid in a push and has every field
// of its schema. A builder takes the records that its result refers to, then the fields that matter.
import { randomUUID } from 'node:crypto';

import { getAnswerId } from '@rondalog/domain/answers.js';
import {
  addSignature,
  buildSignedContent,
  getCompletionFields,
  hashSignedContent,
} from '@rondalog/domain/signedContent.js';
import { toRecord } from '@rondalog/domain/sync/records.js';
import { MINUTE_MS } from '@rondalog/domain/units.js';

import { buildAnsweredItem, buildItems, SIGNATURE_STROKES } from './builders.js';

export const LOCAL_TIMESTAMP = '2027-01-07T09:00:00.000+01:00';
export const UPDATED_AT = '2027-01-07T08:00:00.000Z';

const TEAM = { id: '00000000-0000-4000-8000-000000000001', name: 'Test team' };

function buildRecord(entityType, fields) {
  return toRecord(entityType, { id: randomUUID(), updatedAt: UPDATED_AT, ...fields });
}

/** Returns `record` with `changes`, edited `minuteCount` minutes after its last edit. */
export function editRecord(record, changes, minuteCount = 1) {
  const updatedAt = new Date(Date.parse(record.updatedAt) + minuteCount * MINUTE_MS).toISOString();
  return { ...record, updatedAt, ...changes };
}

/** Returns `record` deleted `minuteCount` minutes after its last edit. */
export function buildTombstone(record, minuteCount = 1) {
  const edited = editRecord(record, 'items' in record ? { items: null } : {}, minuteCount);
  return { ...edited, deletedAt: edited.updatedAt };
}

export function buildSiteRecord(overrides) {
  return buildRecord('sites', { name: 'Plant North', archived: false, ...overrides });
}

export function buildZoneRecord(site, overrides) {
  return buildRecord('zones', {
    siteId: site.id,
    name: 'Boiler Room',
    archived: false,
    ...overrides,
  });
}

/** Returns a weekly schedule for which `inspection` would count, assigned to its inspector. */
export function buildScheduleRecord({ siteId, zoneId, templateId, inspectorId }, overrides) {
  return buildRecord('schedules', {
    siteId,
    zoneId,
    templateId,
    inspectorId,
    interval: 'weekly',
    firstDueDate: '2027-01-07',
    pauses: [],
    ...overrides,
  });
}

export function buildVoidRecord(inspection, supervisor, overrides) {
  return buildRecord('voids', {
    id: inspection.id,
    voidedBy: supervisor.id,
    voidedAt: '2027-01-07T15:30:00.000+01:00',
    reason: 'Recorded against the wrong zone',
    ...overrides,
  });
}

export function buildDraftRecord({ zone, inspector }, overrides) {
  const items = overrides?.items ?? buildItems([2]);
  return buildRecord('inspections', {
    type: 'physical',
    siteId: zone.siteId,
    zoneId: zone.id,
    templateId: randomUUID(),
    templateName: 'Test checklist',
    templateVersion: 1,
    inspectorId: inspector.id,
    status: 'draft',
    startedAt: LOCAL_TIMESTAMP,
    equipmentId: '',
    remarks: '',
    itemCount: items.length,
    items,
    ...overrides,
  });
}

/**
 * Returns `draft` completed, with its `signedContent`. Every item is compliant, and the first has
 * `photos` (see buildPhoto). `findings` are finding records, each with optional `photos`. Any other
 * option replaces that field of the content.
 */
export function buildCompletionRecord(draft, { findings = [], photos = [], ...overrides } = {}) {
  const reviewedContent = buildSignedContent({
    inspection: draft,
    team: TEAM,
    site: { id: draft.siteId, name: 'Plant North' },
    zone: { id: draft.zoneId, name: 'Boiler Room' },
    inspector: { id: draft.inspectorId, displayName: 'Ana Ruiz' },
    items: draft.items.map((item, index) =>
      buildAnsweredItem({ ...item, photos: index === 0 ? photos : [] }),
    ),
    findings: findings.map((finding) => ({ photos: [], ...finding })),
    language: 'en',
  });
  const signature = {
    signerName: 'Ana Ruiz',
    strokes: SIGNATURE_STROKES,
    completedAt: '2027-01-07T09:41:00.000+01:00',
    timeZone: 'Europe/Madrid',
  };
  const content = { ...addSignature(reviewedContent, signature), ...overrides };
  const signedContent = JSON.stringify(content);
  return editRecord(draft, {
    ...getCompletionFields(content),
    items: null,
    signedContent,
    contentHash: hashSignedContent(signedContent),
  });
}

/** Returns the answer to `overrides.item`, or to the first item of `draft`. */
export function buildAnswerRecord(draft, { item = draft.items[0], ...overrides } = {}) {
  return buildRecord('answers', {
    id: getAnswerId(draft.id, item.id),
    inspectionId: draft.id,
    itemId: item.id,
    itemTextSnapshot: item.text,
    value: 'compliant',
    comment: '',
    answeredAt: LOCAL_TIMESTAMP,
    ...overrides,
  });
}

export function buildFindingRecord(inspection, overrides) {
  return buildRecord('findings', {
    inspectionId: inspection.id,
    siteId: inspection.siteId,
    zoneId: inspection.zoneId,
    reporterId: inspection.inspectorId,
    description: 'Pallets block the east exit',
    severity: 'medium',
    immediateAction: '',
    status: 'open',
    reopenCount: 0,
    createdAt: LOCAL_TIMESTAMP,
    ...overrides,
  });
}

/** No field is filled in unless `overrides` has it. */
export function buildPlanRecord(finding, overrides) {
  return buildRecord('actionPlans', { id: finding.id, findingId: finding.id, ...overrides });
}

/** Returns the push body `{ findings, actionPlans }` with which `supervisor` closes `finding`. */
export function buildClosure({ finding, supervisor }, planOverrides) {
  const plan = buildPlanRecord(finding, {
    closureNotes: 'The exit is clear',
    closedBy: supervisor.id,
    closedAt: LOCAL_TIMESTAMP,
    ...planOverrides,
  });
  return { findings: [editRecord(finding, { status: 'closed' })], actionPlans: [plan] };
}

/** Returns the fields of `POST /photos` for a photo of `owner`: an answer or a finding record. */
export function buildPhotoUpload(owner, overrides) {
  const ownerFields =
    'reporterId' in owner
      ? { ownerType: 'finding' }
      : { ownerType: 'answer', inspectionId: owner.inspectionId };
  return {
    id: randomUUID(),
    ownerId: owner.id,
    ...ownerFields,
    takenAt: LOCAL_TIMESTAMP,
    captureSource: 'camera',
    ...overrides,
  };
}

/** Returns an uploaded photo of `owner`. Only its tombstone is valid in a push. */
export function buildPhotoRecord(owner, overrides) {
  const upload = buildPhotoUpload(owner, overrides);
  const file = { sha256: '0'.repeat(64), width: 1600, height: 1200 };
  return buildRecord('photos', {
    ...file,
    remotePath: `/photos/${upload.id}`,
    isSigned: false,
    ...upload,
  });
}

export function buildAuditEventRecord(entityType, record, overrides) {
  return buildRecord('auditEvents', {
    entityType,
    entityId: record.id,
    action: 'create',
    fieldChanges: {},
    at: LOCAL_TIMESTAMP,
    ...overrides,
  });
}
