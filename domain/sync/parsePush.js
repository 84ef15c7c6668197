import { dequal } from 'dequal/lite';
import { z } from 'zod';

import { getAnswerId } from '../answers.js';
import { isImmediateActionMissing } from '../findings.js';
import { MAX_RECORDS_PER_REQUEST } from '../limits.js';
import {
  getCompletionFields,
  hashSignedContent,
  listSignedFindingIds,
  listSignedPhotoIds,
  listStillOpenLinks,
  SIGNED_CONTENT_FORMAT_VERSION,
} from '../signedContent.js';
import { cleanStringField, createBoundedListField, idField } from './fields.js';
import { getCompiledSchema, mapEntityTypes, PUSHED_ENTITY_TYPES } from './records.js';
import { signedContentSchema } from './signedContentSchema.js';

const NO_COMPLETION_FIELDS = {
  completedAt: null,
  signerName: null,
  contentHash: null,
  compliantCount: null,
  noncompliantCount: null,
  notApplicableCount: null,
  noncompliantItemIds: null,
};

const compiledContentSchema = z.compile(signedContentSchema);

const markedCopyIdsField = createBoundedListField(idField, { maxLength: MAX_RECORDS_PER_REQUEST });

class InvalidRecordError extends Error {
  constructor(message, errorCode = 'invalid_record') {
    super(message);
    this.errorCode = errorCode;
  }
}

function assertValid(isValid, message) {
  if (!isValid) {
    throw new InvalidRecordError(message);
  }
}

function parseWithSchema(schema, input, rootPath = []) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) {
    const [{ path, message }] = error.issues;
    throw new InvalidRecordError(`${[...rootPath, ...path].join('.') || 'record'}: ${message}`);
  }
  return data;
}

function parseSignedContent(signedContent) {
  let content;
  try {
    content = JSON.parse(signedContent);
  } catch {
    throw new InvalidRecordError('signedContent: must be JSON');
  }
  const formatVersion = content?.formatVersion;
  if (typeof formatVersion === 'number' && formatVersion > SIGNED_CONTENT_FORMAT_VERSION) {
    throw new InvalidRecordError(
      `signedContent.formatVersion: is newer than ${SIGNED_CONTENT_FORMAT_VERSION}`,
      'unsupported_format',
    );
  }
  // Phones read the stored string without a schema, so it may not rely on a schema's defaults.
  const parsedContent = parseWithSchema(compiledContentSchema, content, ['signedContent']);
  assertValid(
    dequal(parsedContent, content),
    'signedContent: has a missing or unknown field, or a value that is not in canonical form',
  );
  return content;
}

function getSignedIds(content) {
  return {
    signedLogoId: content.team.logo?.id,
    signedFindingIds: listSignedFindingIds(content),
    signedPhotoIds: listSignedPhotoIds(content),
  };
}

/** A completed inspection's fields come from its signed content, whatever was sent beside it. */
function parseCompletion(inspection, signedContent) {
  assertValid(typeof signedContent === 'string', 'signedContent: is required once completed');
  // The whole string is stored, including the value of a repeated key, which JSON.parse drops.
  parseWithSchema(cleanStringField, signedContent, ['signedContent']);
  assertValid(
    hashSignedContent(signedContent) === inspection.contentHash,
    'contentHash: must be the SHA-256 of signedContent',
  );
  const content = parseSignedContent(signedContent);
  assertValid(
    content.inspectionId === inspection.id && content.inspector.id === inspection.inspectorId,
    'signedContent: must name this inspection and its inspector',
  );
  return {
    ...inspection,
    ...getCompletionFields(content),
    items: null,
    deletedAt: null,
    signedContent,
    ...getSignedIds(content),
    stillOpenLinks: listStillOpenLinks(content),
  };
}

function parseInspection(inspection, { signedContent }) {
  if (inspection.status === 'completed') {
    return parseCompletion(inspection, signedContent);
  }
  if (inspection.deletedAt) {
    return { ...inspection, ...NO_COMPLETION_FIELDS, items: null };
  }
  assertValid(inspection.items !== null, 'items: is required for a draft');
  return { ...inspection, ...NO_COMPLETION_FIELDS, itemCount: inspection.items.length };
}

/** A closing plan can name the marked copies that its sender saw, which are uploaded after it. */
function parseActionPlan(plan, { markedCopyIds }) {
  assertValid(plan.id === plan.findingId, 'id: must equal findingId');
  if (!plan.closedBy || !markedCopyIds) {
    return plan;
  }
  return {
    ...plan,
    markedCopyIds: parseWithSchema(markedCopyIdsField, markedCopyIds, ['markedCopyIds']),
  };
}

/** A second completion's event also gets the ids that it signs. With invalid content it signs none. */
function parseAuditEvent(auditEvent) {
  if (auditEvent.action !== 'second_completion') {
    return auditEvent;
  }
  try {
    const content = parseSignedContent(auditEvent.fieldChanges.signedContent?.newValue);
    return { ...auditEvent, ...getSignedIds(content) };
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) {
      throw error;
    }
    return auditEvent;
  }
}

/** A finding or plan with `isResend` was accepted before a restore, and so causes no mail. */
function copyResendFlag(record, { isResend }) {
  return isResend === true ? { ...record, isResend } : record;
}

function parseRecord(entityType, input) {
  const record = parseWithSchema(getCompiledSchema(entityType), input);
  switch (entityType) {
    case 'inspections':
      return parseInspection(record, input);
    case 'answers':
      assertValid(
        record.id === getAnswerId(record.inspectionId, record.itemId),
        'id: must be the UUIDv5 of itemId in the namespace inspectionId',
      );
      assertValid(
        (record.value === null) === (record.answeredAt === null),
        'answeredAt: must be null exactly when value is null',
      );
      assertValid(
        record.stillOpenFindingId === null || record.value === 'noncompliant',
        'stillOpenFindingId: must be null unless value is noncompliant',
      );
      return record;
    case 'findings':
      assertValid(
        !isImmediateActionMissing(record),
        `immediateAction: is required for severity ${record.severity}`,
      );
      return copyResendFlag(record, input);
    case 'actionPlans':
      return copyResendFlag(parseActionPlan(record, input), input);
    case 'photos':
      assertValid(record.deletedAt !== null, 'deletedAt: is required; only an upload adds a photo');
      return record;
    case 'auditEvents':
      return parseAuditEvent(record);
    default:
      return record;
  }
}

/**
 * Validates each record of a push `body` alone. Returns `{ records, refused }`: the valid records
 * by entity type, and an entry for each invalid one. A completed inspection also has
 * `signedContent`, `signedLogoId`, `signedFindingIds`, `signedPhotoIds` and `stillOpenLinks`.
 */
export function parsePush(body) {
  const records = mapEntityTypes(PUSHED_ENTITY_TYPES, () => []);
  const refused = [];
  for (const entityType of PUSHED_ENTITY_TYPES) {
    for (const input of body[entityType] ?? []) {
      try {
        records[entityType].push(parseRecord(entityType, input));
      } catch (error) {
        if (!(error instanceof InvalidRecordError)) {
          throw error;
        }
        const id = typeof input?.id === 'string' ? input.id : null;
        const { errorCode, message } = error;
        refused.push({ entityType, id, statusCode: 400, errorCode, message });
      }
    }
  }
  return { records, refused };
}
