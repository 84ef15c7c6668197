// The bodies of the sync requests and replies.
import { z } from 'zod';

import { MAX_RECORDS_PER_REQUEST } from '../limits.js';
import { ROLES } from '../team.js';
import { allowNull, idField, utcTimestampField } from './fields.js';
import {
  EDITABLE_ENTITY_TYPES,
  mapEntityTypes,
  PULLED_ENTITY_TYPES,
  PUSHED_ENTITY_TYPES,
  RECORD_SCHEMAS,
} from './records.js';

function countRecords(body) {
  return PUSHED_ENTITY_TYPES.reduce((sum, entityType) => sum + (body[entityType]?.length ?? 0), 0);
}

// Not z.array, which would copy millions of elements before they are counted.
const recordListField = z
  .unknown()
  .refine(Array.isArray, { error: 'must be an array', abort: true });

/** zod's own message lists every unknown key, and so can be as large as the body. */
function formatUnknownKey({ code, keys }) {
  return code === 'unrecognized_keys' ? `Unrecognized key: "${keys[0]}"` : undefined;
}

/** Checks only the envelope; parsePush validates each record alone. */
export const pushRequestSchema = z
  .strictObject(
    {
      checkpointId: allowNull(idField),
      ...mapEntityTypes(PUSHED_ENTITY_TYPES, () => recordListField.nullish()),
    },
    { error: formatUnknownKey },
  )
  .refine((body) => countRecords(body) <= MAX_RECORDS_PER_REQUEST, {
    path: ['records'],
    error: `must not exceed ${MAX_RECORDS_PER_REQUEST} in one request`,
  });

export const pullQuerySchema = z.object({
  since: allowNull(utcTimestampField),
  checkpointId: allowNull(idField),
});

export const auditQuerySchema = z.object({ entityId: idField });

function createChangesSchema(entityTypes) {
  return z.object(mapEntityTypes(entityTypes, (entityType) => z.array(RECORD_SCHEMAS[entityType])));
}

const entrySchema = z.object({
  entityType: z.enum(PUSHED_ENTITY_TYPES),
  id: z.string().nullable(),
});
const conflictSchema = entrySchema.extend({ errorCode: z.string() });

export const pushResponseSchema = z.object({
  applied: z.array(entrySchema),
  conflicts: z.array(conflictSchema),
  refused: z.array(conflictSchema.extend({ statusCode: z.int(), message: z.string() })),
  deferred: z.array(entrySchema),
  serverChanges: createChangesSchema(EDITABLE_ENTITY_TYPES),
  checkpointId: idField,
  serverTime: utcTimestampField,
});

export const pullResponseSchema = z.object({
  serverChanges: createChangesSchema(PULLED_ENTITY_TYPES),
  nextCursor: utcTimestampField,
  hasMore: z.boolean(),
  // The role whose view this page is. The user's own record can be on a later page.
  role: z.enum(ROLES),
  // The base of verification links. The phone can reach the server at another address.
  publicUrl: z.string().regex(/^https?:\/\/[!-~]+$/),
  checkpointId: idField,
  serverTime: utcTimestampField,
});

export const uploadResponseSchema = z.object({
  remotePath: RECORD_SCHEMAS.photos.shape.remotePath.refine(Boolean),
  checkpointId: idField,
  isMarkupDiscarded: z.boolean().optional(),
});

export const contentResponseSchema = z.object({ signedContent: z.string() });

export const auditResponseSchema = z.object({
  auditEvents: z.array(
    RECORD_SCHEMAS.auditEvents.extend({ userId: idField, receivedAt: utcTimestampField }),
  ),
});
