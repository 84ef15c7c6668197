import { splitIntoChunks } from '@rondalog/domain/collections.js';
import { getFileId } from '@rondalog/domain/inspections.js';
import { MAX_RECORDS_PER_REQUEST } from '@rondalog/domain/limits.js';
import { mapEntityTypes } from '@rondalog/domain/sync/records.js';

import { pullAll, readBody, signIn } from '../apiClient.js';
import { buildDemoHistory } from './demoHistory.js';
import { HAZARDS } from './hazards.js';
import { renderHazardPhotos, renderSignature } from './images/renderImages.js';
import { buildSignatureStrokes } from './signatures.js';
import { DEMO_TEAM } from './teams.js';

const CONCURRENT_UPLOAD_COUNT = 4;

function listRecords(entries) {
  return Array.from(entries.values(), ({ record }) => record);
}

async function pushRecords(client, body) {
  const { conflicts, refused, deferred } = await readBody(client.push(body));
  const [failure] = [...refused, ...conflicts, ...deferred];
  if (failure) {
    throw new Error(`A demo record was not applied: ${JSON.stringify(failure)}`);
  }
}

async function uploadFiles(client, path, uploads) {
  for (const chunk of splitIntoChunks(uploads, CONCURRENT_UPLOAD_COUNT)) {
    await Promise.all(
      chunk.map(({ bytes, ...fields }) => readBody(client.upload(path, fields, bytes))),
    );
  }
}

/** Sends the records and files that only their author may send, or that are credited to the sender. */
async function sendOwnWork(client, history) {
  const listOwnRecords = (entityType) =>
    listRecords([...history[entityType].values()].filter(({ user }) => user.id === client.user.id));

  for (const entityType of ['inspections', 'answers', 'auditEvents']) {
    for (const chunk of splitIntoChunks(listOwnRecords(entityType), MAX_RECORDS_PER_REQUEST)) {
      await pushRecords(client, { [entityType]: chunk });
    }
  }
  const photos = listOwnRecords('photos').map(
    ({ sha256, width, height, updatedAt, ...upload }) => upload,
  );
  await uploadFiles(client, '/photos', photos);

  const bytes = await renderSignature(buildSignatureStrokes(client.user.displayName));
  const signatures = listOwnRecords('inspections')
    .filter(({ status }) => status === 'completed')
    .map((inspection) => ({
      id: getFileId(inspection, 'signature'),
      inspectionId: inspection.id,
      fileType: 'signature',
      bytes,
    }));
  await uploadFiles(client, '/files', signatures);
}

/**
 * Signs in to `backend` (see apiClient.js) as each user of DEMO_TEAM, and sends their history.
 * Resolves to the parameter of seedReports.
 */
export async function seedDemoTeam(backend) {
  const members = [DEMO_TEAM.supervisor, ...DEMO_TEAM.inspectors];
  const [images, ...clients] = await Promise.all([
    renderHazardPhotos(Object.values(HAZARDS)),
    ...members.map(({ email }) => signIn(backend, email)),
  ]);
  const [supervisor] = clients;
  const { pages, records } = await pullAll(supervisor);
  const { teams, templates } = records;
  const users = clients.map(({ user }) => user);
  const history = buildDemoHistory({ team: teams[0], users, templates, images, nowMs: Date.now() });

  await pushRecords(
    supervisor,
    mapEntityTypes(['sites', 'zones', 'schedules', 'findings', 'actionPlans'], (entityType) =>
      listRecords(history[entityType]),
    ),
  );
  await Promise.all(clients.map((client) => sendOwnWork(client, history)));
  return {
    clients,
    publicUrl: pages[0].publicUrl,
    inspections: listRecords(history.inspections).filter(({ status }) => status === 'completed'),
    photos: listRecords(history.photos),
  };
}
