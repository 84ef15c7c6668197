import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getFileId } from '@rondalog/domain/inspections.js';
import { listSignedPhotos } from '@rondalog/domain/signedContent.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { downloadBytes } from '../../test/contract/support.js';
import { readPageTexts } from '../../test/report/pdf.js';
import { startBackend } from '../../test/server/backend.js';
import { pullAll, readBody, signIn, toFakeBackend, toServerBackend } from '../apiClient.js';
import { openFakeApi } from '../fakeApp/openFakeApi.js';
import { isDemoTeamEmpty, seedDatabase } from './seedDatabase.js';
import { seedDemoTeam } from './seedDemoTeam.js';
import { seedFakeApi } from './seedFakeApi.js';
import { seedReports } from './seedReports.js';
import { DEMO_TEAM } from './teams.js';

const backends = {};
let server;
let seededTeam;

beforeAll(async () => {
  server = await startBackend();
  return server.close;
});

beforeAll(async () => {
  backends.server = toServerBackend(server);
  await seedDatabase(server.databaseUrl);
  seededTeam = await seedDemoTeam(backends.server);
});

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'rondalog-seed-'));
  await seedFakeApi(directory);
  const fetchSeedFile = (fileName) => readFile(path.join(directory, fileName));
  backends.fake = toFakeBackend(await openFakeApi({ storage: new Map(), fetchSeedFile }));
  return () => rm(directory, { recursive: true });
});

test('a seeded demo team no longer counts as empty', async () => {
  expect(await isDemoTeamEmpty(server.databaseUrl)).toBe(false);
});

test("the server stores a seeded inspection's PDF", async () => {
  const [inspection] = seededTeam.inspections;
  const [supervisor] = seededTeam.clients;

  await seedReports({ ...seededTeam, inspections: [inspection] });

  const pdf = await downloadBytes(supervisor, `/files/${getFileId(inspection, 'report')}`);
  const [firstPageText] = await readPageTexts(pdf);
  expect(firstPageText).toContain(JSON.parse(inspection.signedContent).reportNumber);
});

describe.each(['server', 'fake'])('on the %s', (backendName) => {
  let client;
  let records;

  beforeAll(async () => {
    client = await signIn(backends[backendName], DEMO_TEAM.supervisor.email);
    ({ records } = await pullAll(client));
  });

  test('each user has signed inspections', () => {
    const signerNames = records.inspections.flatMap(({ signerName }) => signerName ?? []);

    expect(new Set(signerNames)).toEqual(new Set(['Marta Vidal', 'Daniel Okafor', 'Priya Nair']));
  });

  test('two drafts have answers', () => {
    expect(new Set(records.answers.map(({ inspectionId }) => inspectionId)).size).toBe(2);
  });

  test('a closed finding has a photo from before and one from after', () => {
    const { id } = records.findings.find(({ status }) => status === 'closed');

    const photos = records.photos.filter(({ ownerId }) => ownerId === id);

    expect(photos.map(({ ownerType }) => ownerType).sort()).toEqual(['closure', 'finding']);
  });

  test("a closed finding's history credits the close to the supervisor", async () => {
    const { id } = records.findings.find(
      ({ status, reporterId }) => status === 'closed' && reporterId !== client.user.id,
    );

    const { auditEvents } = await readBody(client.get(`/audit-events?entityId=${id}`));

    const closeEvent = auditEvents.find(
      ({ fieldChanges }) => fieldChanges.status?.newValue === 'closed',
    );
    expect(closeEvent.userId).toBe(client.user.id);
  });

  test('a photo has the hash that was signed', async () => {
    const { id } = records.inspections.find(({ noncompliantCount }) => noncompliantCount > 0);
    const { signedContent } = await readBody(client.get(`/inspections/${id}/content`));
    const [signedPhoto] = listSignedPhotos(JSON.parse(signedContent));

    const bytes = await downloadBytes(client, `/photos/${signedPhoto.id}`);

    expect(createHash('sha256').update(bytes).digest('hex')).toBe(signedPhoto.sha256);
  });
});
