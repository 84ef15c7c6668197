// Reads what a server stores, through its API. The generator freezes the results in expected.json, so
// when an endpoint changes, adapt its reader to return the same shape.
import { createHash } from 'node:crypto';

import { getFileId } from '@rondalog/domain/inspections.js';
import { mapEntityTypes, PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { pullPages } from '../../server/client.js';

async function fetchBody(client, path) {
  return (await client.send('get', path).expect(200)).body;
}

export async function fetchFileHash(client, path) {
  const response = await client.download(path).expect(200);
  return createHash('sha256').update(response.body).digest('hex');
}

/** Returns `readValue(record)` under the id of each of `records`. */
async function readById(records, readValue) {
  const valuesById = {};
  for (const record of records) {
    valuesById[record.id] = await readValue(record);
  }
  return valuesById;
}

/** Returns the records of a pull from the beginning, by entity type and id. */
export async function pullRecords(client) {
  const pages = await pullPages(client);
  return mapEntityTypes(PULLED_ENTITY_TYPES, (entityType) => {
    const records = pages.flatMap((page) => page.serverChanges[entityType]);
    return Object.fromEntries(records.map((record) => [record.id, record]));
  });
}

async function listCompletedInspections(client) {
  const { inspections } = await pullRecords(client);
  return Object.values(inspections).filter(({ status }) => status === 'completed');
}

async function readAuditEvents(client) {
  const entityIds = Object.values(await pullRecords(client)).flatMap(Object.keys);
  const eventsById = {};
  for (const entityId of entityIds) {
    const { auditEvents } = await fetchBody(client, `/audit-events?entityId=${entityId}`);
    for (const event of auditEvents) {
      eventsById[event.id] = event;
    }
  }
  return eventsById;
}

async function readSignedContents(client) {
  return readById(await listCompletedInspections(client), async ({ id }) => {
    const { signedContent } = await fetchBody(client, `/inspections/${id}/content`);
    return signedContent;
  });
}

async function readInspectionFileHashes(client) {
  return readById(await listCompletedInspections(client), async (inspection) => ({
    signature: await fetchFileHash(client, `/files/${getFileId(inspection, 'signature')}`),
    report: await fetchFileHash(client, `/files/${getFileId(inspection, 'report')}`),
  }));
}

/** Omits the user of `client`, whose time each pull changes. */
async function readLastSyncs(client) {
  const { users } = await pullRecords(client);
  const colleagues = Object.values(users).filter(({ id }) => id !== client.user.id);
  return readById(colleagues, ({ id }) => fetchBody(client, `/users/${id}/last-sync`));
}

/** Each takes a supervisor's client, and returns the part of expected.json that has its key. */
export const SERVER_READERS = {
  records: pullRecords,
  auditEvents: readAuditEvents,
  signedContents: readSignedContents,
  inspectionFileHashes: readInspectionFileHashes,
  lastSyncs: readLastSyncs,
  passkeys: (client) => fetchBody(client, '/passkeys'),
  preferences: (client) => fetchBody(client, '/me/preferences'),
};
