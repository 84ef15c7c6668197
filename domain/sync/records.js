// The records that the API carries. A parsed record has every field of its schema and no other.
import { dequal } from 'dequal/lite';
import { z } from 'zod';

import { ANSWER_VALUES } from '../answers.js';
import { FINDING_STATUSES, SEVERITIES } from '../findings.js';
import { INSPECTION_STATUSES } from '../inspections.js';
import {
  MAX_COMMENT_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_IMMEDIATE_ACTION_LENGTH,
  MAX_ITEM_TEXT_LENGTH,
  MAX_ITEMS_PER_TEMPLATE,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '../limits.js';
import { CAPTURE_SOURCES, PHOTO_OWNER_TYPES } from '../photos.js';
import { SCHEDULE_INTERVALS } from '../schedules/calendar.js';
import { MAX_PAUSES_PER_SCHEDULE } from '../schedules/pauses.js';
import { teamSchema, userSchema } from '../team.js';
import { INSPECTION_TYPES } from '../templates.js';
import {
  allowNull,
  cleanStringField,
  countField,
  createBoundedListField,
  createOptionalTextField,
  createRequiredTextField,
  createTextField,
  dateField,
  idField,
  localTimestampField,
  nameField,
  sha256Field,
  utcTimestampField,
} from './fields.js';

const MAX_FIELD_CHANGES = 100;

const EDITABLE_FIELDS = { id: idField, updatedAt: utcTimestampField };
const DELETABLE_FIELDS = { ...EDITABLE_FIELDS, deletedAt: allowNull(utcTimestampField) };

// The server sets it, in timeCorrections.js.
const correctedTimeField = allowNull(localTimestampField);
const longTextField = allowNull(createTextField(MAX_LONG_TEXT_LENGTH));

export const itemSchema = z.object({
  id: idField,
  section: nameField,
  order: countField,
  text: createRequiredTextField(MAX_ITEM_TEXT_LENGTH),
  guidance: longTextField,
  required: z.boolean(),
  photoRequired: z.boolean(),
});

/** Returns the schema of a checklist whose items match `schema`. */
export function createItemsField(schema) {
  return createBoundedListField(schema, { minLength: 1, maxLength: MAX_ITEMS_PER_TEMPLATE }).refine(
    (items) => new Set(items.map((item) => item.id)).size === items.length,
    'must have distinct ids',
  );
}

const siteSchema = z.object({ ...DELETABLE_FIELDS, name: nameField, archived: z.boolean() });

const auditValueField = allowNull(z.union([cleanStringField, z.number(), z.boolean()]));

/** Runs before z.record, which would first copy and validate every field. */
function checkFieldCount(input, context) {
  if (typeof input === 'object' && Object.keys(input ?? {}).length > MAX_FIELD_CHANGES) {
    context.addIssue(`must not exceed ${MAX_FIELD_CHANGES} fields`);
  }
  return input;
}

const fieldChangesField = z.preprocess(
  checkFieldCount,
  z.record(nameField, z.object({ oldValue: auditValueField, newValue: auditValueField })),
);

export const RECORD_SCHEMAS = {
  teams: teamSchema,
  users: userSchema,
  sites: siteSchema,
  zones: siteSchema.extend({ siteId: idField }),
  templates: z.object({
    ...EDITABLE_FIELDS,
    name: nameField,
    type: z.enum(INSPECTION_TYPES),
    version: countField.positive(),
    active: z.boolean(),
    items: createItemsField(itemSchema),
  }),
  schedules: z.object({
    ...DELETABLE_FIELDS,
    siteId: idField,
    zoneId: idField,
    templateId: idField,
    inspectorId: idField,
    interval: z.enum(SCHEDULE_INTERVALS),
    firstDueDate: dateField,
    pauses: createBoundedListField(
      z.object({ fromDate: dateField, toDate: allowNull(dateField) }),
      {
        maxLength: MAX_PAUSES_PER_SCHEDULE,
      },
    ),
    // The server computes it, and ignores a pushed value.
    lastCompletedAt: allowNull(localTimestampField),
  }),
  inspections: z.object({
    ...DELETABLE_FIELDS,
    type: z.enum(INSPECTION_TYPES),
    siteId: idField,
    zoneId: idField,
    templateId: idField,
    templateName: createOptionalTextField(MAX_NAME_LENGTH),
    templateVersion: countField.positive(),
    inspectorId: idField,
    status: z.enum(INSPECTION_STATUSES),
    startedAt: localTimestampField,
    equipmentId: createOptionalTextField(MAX_NAME_LENGTH),
    remarks: createOptionalTextField(MAX_LONG_TEXT_LENGTH),
    itemCount: countField.default(0),
    // Only while it is a draft:
    items: allowNull(createItemsField(itemSchema)),
    // Only once it is completed:
    completedAt: allowNull(localTimestampField),
    correctedCompletedAt: correctedTimeField,
    signerName: allowNull(nameField),
    contentHash: allowNull(sha256Field),
    compliantCount: allowNull(countField),
    noncompliantCount: allowNull(countField),
    notApplicableCount: allowNull(countField),
    noncompliantItemIds: allowNull(
      createBoundedListField(idField, { maxLength: MAX_ITEMS_PER_TEMPLATE }),
    ),
  }),
  // A void has its inspection's id.
  voids: z.object({
    ...EDITABLE_FIELDS,
    voidedBy: idField,
    voidedAt: localTimestampField,
    reason: createRequiredTextField(MAX_COMMENT_LENGTH),
  }),
  answers: z.object({
    ...EDITABLE_FIELDS,
    inspectionId: idField,
    itemId: idField,
    itemTextSnapshot: createRequiredTextField(MAX_ITEM_TEXT_LENGTH),
    value: allowNull(z.enum(ANSWER_VALUES)),
    comment: createOptionalTextField(MAX_COMMENT_LENGTH),
    answeredAt: allowNull(localTimestampField),
    stillOpenFindingId: allowNull(idField),
  }),
  findings: z.object({
    ...DELETABLE_FIELDS,
    inspectionId: idField,
    answerId: allowNull(idField),
    itemId: allowNull(idField),
    siteId: idField,
    zoneId: idField,
    reporterId: idField,
    description: createRequiredTextField(MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH),
    severity: z.enum(SEVERITIES),
    immediateAction: createOptionalTextField(MAX_IMMEDIATE_ACTION_LENGTH),
    status: z.enum(FINDING_STATUSES),
    reopenCount: countField.default(0),
    createdAt: localTimestampField,
    correctedCreatedAt: correctedTimeField,
    // The time of the latest signed answer that reports it as still open.
    lastSeenOpenAt: allowNull(localTimestampField),
  }),
  // A field that was never filled in is null; one that was emptied is ''.
  actionPlans: z.object({
    ...EDITABLE_FIELDS,
    findingId: idField,
    rootCause: longTextField,
    correctiveAction: longTextField,
    responsible: allowNull(createTextField(MAX_NAME_LENGTH)),
    responsibleUserId: allowNull(idField),
    dueDate: allowNull(dateField),
    closureNotes: longTextField,
    closedBy: allowNull(idField),
    closedAt: allowNull(localTimestampField),
    correctedClosedAt: correctedTimeField,
  }),
  // The tombstone of a photo that was never uploaded has null in the file's fields.
  photos: z.object({
    ...DELETABLE_FIELDS,
    ownerType: z.enum(PHOTO_OWNER_TYPES),
    ownerId: idField,
    inspectionId: allowNull(idField),
    originalPhotoId: allowNull(idField),
    takenAt: allowNull(localTimestampField),
    captureSource: allowNull(z.enum(CAPTURE_SOURCES)),
    sha256: allowNull(sha256Field),
    width: allowNull(countField),
    height: allowNull(countField),
    remotePath: allowNull(z.string().regex(/^\/\w[\w/.-]*$/, 'must be a path on the server')),
    // The server sets it in a finding's photo, because colleagues cannot read the signed content.
    isSigned: z.boolean().default(false),
  }),
  auditEvents: z.object({
    id: idField,
    entityType: nameField,
    entityId: idField,
    parentId: allowNull(idField),
    action: nameField,
    fieldChanges: fieldChangesField.default({}),
    at: localTimestampField,
  }),
};

const compiledSchemas = {};

/** Returns a faster form of a record's schema. It is compiled at its first use, not at start-up. */
export function getCompiledSchema(entityType) {
  compiledSchemas[entityType] ??= z.compile(RECORD_SCHEMAS[entityType]);
  return compiledSchemas[entityType];
}

/** Parents come before their children. */
export const EDITABLE_ENTITY_TYPES = [
  'sites',
  'zones',
  'templates',
  'schedules',
  'inspections',
  'voids',
  'answers',
  'findings',
  'actionPlans',
  'photos',
];
export const PUSHED_ENTITY_TYPES = [...EDITABLE_ENTITY_TYPES, 'auditEvents'];
export const PULLED_ENTITY_TYPES = ['teams', 'users', ...EDITABLE_ENTITY_TYPES];

export const FIELD_NAMES = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([entityType, schema]) => [
    entityType,
    Object.keys(schema.shape),
  ]),
);

/** Returns an object with `createValue(entityType)` under each of `entityTypes`. */
export function mapEntityTypes(entityTypes, createValue) {
  return Object.fromEntries(entityTypes.map((entityType) => [entityType, createValue(entityType)]));
}

/** Returns the API's fields of `row`, without those that belong to a phone or to the server. */
export function toRecord(entityType, row) {
  const record = {};
  for (const fieldName of FIELD_NAMES[entityType]) {
    record[fieldName] = row[fieldName] ?? null;
  }
  return record;
}

/** Compares the API's fields. An inspection's `contentHash` stands for its signed content. */
export function isSameRecord(entityType, first, second) {
  return (
    first === second ||
    FIELD_NAMES[entityType].every((fieldName) => dequal(first[fieldName], second[fieldName]))
  );
}
