import { PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

function insertCommas(parts) {
  return parts.flatMap((part, index) => (index === 0 ? [part] : [',', part]));
}

/**
 * Returns a Buffer with the JSON of `fields` and of `serverChanges`, which is made of the `chunks` that
 * readPage returns. Their records are not parsed.
 */
export function encodePullReply({ chunks, ...fields }) {
  const recordLists = PULLED_ENTITY_TYPES.map((entityType) => {
    const typeChunks = chunks.filter((chunk) => chunk.entityType === entityType);
    return [`"${entityType}":[`, insertCommas(typeChunks.map((chunk) => chunk.recordsJson)), ']'];
  });
  const otherMembers = JSON.stringify(fields).slice(1, -1);
  const parts = ['{"serverChanges":{', insertCommas(recordLists), `},${otherMembers}}`];
  return Buffer.concat(parts.flat(Infinity).map((part) => Buffer.from(part)));
}
