// Validating a full page at once would block the JavaScript thread for several frames, so its
// records are validated in time slices.
import { pullResponseSchema } from '@rondalog/domain/sync/messages.js';
import {
  getCompiledSchema,
  mapEntityTypes,
  PULLED_ENTITY_TYPES,
} from '@rondalog/domain/sync/records.js';
import { z } from 'zod';

import { AppError } from '../errors.js';

const TIME_SLICE_MS = 10;

const envelopeSchema = pullResponseSchema.extend({
  serverChanges: z.object(mapEntityTypes(PULLED_ENTITY_TYPES, () => z.custom(Array.isArray))),
});

function parseRecord(entityType, input) {
  const { success, data, error } = getCompiledSchema(entityType).safeParse(input);
  if (!success) {
    throw new AppError(
      'unexpected_response',
      `GET /sync returned an invalid record in serverChanges.${entityType}`,
      { cause: error },
    );
  }
  return data;
}

/** React Native's setImmediate is a microtask, which lets no touch or render through. */
function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function parseServerChanges(inputsByEntityType) {
  const serverChanges = mapEntityTypes(PULLED_ENTITY_TYPES, () => []);
  let sliceStartMs = Date.now();
  for (const entityType of PULLED_ENTITY_TYPES) {
    for (const input of inputsByEntityType[entityType]) {
      serverChanges[entityType].push(parseRecord(entityType, input));
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = Date.now();
      }
    }
  }
  return serverChanges;
}

/** Returns the page of changes after the cursor `since`, in the form of pullResponseSchema. */
export async function fetchPage(api, { since, checkpointId }) {
  const envelope = await api.send({
    method: 'GET',
    url: '/sync',
    params: { since, checkpointId },
    responseSchema: envelopeSchema,
  });
  return { ...envelope, serverChanges: await parseServerChanges(envelope.serverChanges) };
}
