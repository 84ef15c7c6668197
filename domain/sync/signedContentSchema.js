import { z } from 'zod';

import { listCompletionBlockers } from '../inspections.js';
import { MAX_LONG_TEXT_LENGTH } from '../limits.js';
import { getLogoId, logoSchema } from '../logos.js';
import { CAPTURE_SOURCES } from '../photos.js';
import { isSignatureDrawn } from '../signature.js';
import { SIGNED_CONTENT_FORMAT_VERSION } from '../signedContent.js';
import {
  countField,
  createListField,
  createRequiredTextField,
  idField,
  localTimestampField,
  nameField,
  sha256Field,
} from './fields.js';
import { createItemsField, itemSchema, RECORD_SCHEMAS } from './records.js';

const { inspections, answers, findings } = RECORD_SCHEMAS;

const namedReferenceSchema = z.object({ id: idField, name: nameField });

// A pipe, so that getLogoId runs only on a valid id.
const signedTeamSchema = namedReferenceSchema
  .extend({ logo: logoSchema.nullable() })
  .pipe(
    z.custom(
      ({ id, logo }) => logo === null || logo.id === getLogoId(id, logo.sha256),
      'must have a logo whose id derives from its sha256',
    ),
  );

const photosField = createListField(
  z.object({
    id: idField,
    sha256: sha256Field,
    width: countField.positive(),
    height: countField.positive(),
    takenAt: localTimestampField.nullable(),
    captureSource: z.enum(CAPTURE_SOURCES),
    // Only in a marked copy. `sha256` is null if the original had not reached the signer's phone.
    original: z.object({ id: idField, sha256: sha256Field.nullable() }).optional(),
  }),
);

const signedItemSchema = itemSchema.omit({ guidance: true }).extend({
  answer: answers
    .pick({ value: true, comment: true, answeredAt: true })
    .refine(
      ({ value, answeredAt }) => (value === null) === (answeredAt === null),
      'must have both value and answeredAt, or neither',
    ),
  photos: photosField,
});

const signedFindingSchema = findings
  .pick({
    id: true,
    itemId: true,
    description: true,
    severity: true,
    immediateAction: true,
    createdAt: true,
  })
  .extend({
    repeatOf: z.object({ id: idField, closedAt: localTimestampField }).nullable(),
    photos: photosField,
  });

const stillOpenFindingSchema = signedFindingSchema
  .pick({ id: true, description: true, severity: true, createdAt: true })
  .extend({ itemId: idField, status: findings.shape.status.exclude(['closed']) });

function hasValidStillOpenLinks({ items, stillOpenFindings }) {
  const linkedItemIds = new Set(stillOpenFindings.map((finding) => finding.itemId));
  const linkedItems = items.filter(
    (item) => linkedItemIds.has(item.id) && item.answer.value === 'noncompliant',
  );
  return linkedItems.length === stillOpenFindings.length;
}

const strokeField = createListField(z.tuple([z.number(), z.number()])).refine(
  (points) => points.length > 0,
  'must have a point',
);

const strokesField = createListField(strokeField).refine(isSignatureDrawn, 'must contain a line');

const signatureSchema = z.object({ signerName: nameField, strokes: strokesField });

const representativeSignatureSchema = signatureSchema.extend({
  role: nameField,
  statement: createRequiredTextField(MAX_LONG_TEXT_LENGTH),
  signedAt: localTimestampField,
});

/** The parsed `signedContent` of a completed inspection, with the completion rules. */
export const signedContentSchema = inspections
  .pick({ type: true, equipmentId: true, remarks: true, startedAt: true })
  .extend({
    formatVersion: z.literal(SIGNED_CONTENT_FORMAT_VERSION),
    inspectionId: idField,
    reportNumber: nameField,
    language: nameField,
    team: signedTeamSchema,
    site: namedReferenceSchema,
    zone: namedReferenceSchema,
    template: namedReferenceSchema.extend({ version: countField.positive() }),
    inspector: z.object({ id: idField, displayName: nameField }),
    items: createItemsField(signedItemSchema),
    findings: createListField(signedFindingSchema),
    stillOpenFindings: createListField(stillOpenFindingSchema),
    completedAt: localTimestampField,
    timeZone: nameField,
    signature: signatureSchema,
    representativeSignature: representativeSignatureSchema.nullable(),
  })
  .refine(
    (content) => listCompletionBlockers(content).length === 0,
    'has an unanswered required item, or lacks a required photo',
  )
  .refine(hasValidStillOpenLinks, 'needs a distinct noncompliant item for each still-open finding');
