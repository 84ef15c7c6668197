import { beforeAll, describe, expect, test } from 'vitest';

// eslint-disable-next-line import/namespace -- The parser of this directory rejects decorators.
import { DigestsService } from '../../server/src/notifications/digests.service.js';
import { getBodyText } from '../report/html.js';
import {
  listReleases,
  readFixture,
  readManifest,
  setClockToUpgradeTime,
} from './support/releases.js';
import { resumeSession, startStoredServer } from './support/server.js';
import { fetchFileHash, SERVER_READERS } from './support/serverContents.js';

describe.each(listReleases())('the server of release %s', (release) => {
  const { ids, contentHashes, passkeyAuthentication } = readManifest(release);
  const expected = readFixture(release, 'server/expected.json');
  let server;
  let client;

  beforeAll(() => setClockToUpgradeTime(release));

  beforeAll(async () => {
    server = await startStoredServer(release);
    return server.close;
  });

  beforeAll(async () => {
    client = await resumeSession(server, readFixture(release, 'phones/supervisor/tokens.json'));
  });

  async function readVerificationPage(inspectionId, contentHash) {
    const response = await server.api.get(`/verify/${inspectionId}/${contentHash}`).expect(200);
    return getBodyText(response.text);
  }

  test.each(Object.keys(expected))('keeps its %s', async (partName) => {
    expect(await SERVER_READERS[partName](client)).toMatchObject(expected[partName]);
  });

  test('is migrated to the schema that the entities declare', async () => {
    const { upQueries } = await server.manager.dataSource.driver.createSchemaBuilder().log();

    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });

  test('serves each photo, with the hash of its record', async () => {
    const photos = Object.values(expected.records.photos).filter(({ deletedAt }) => !deletedAt);

    const hashes = await Promise.all(
      photos.map((photo) => fetchFileHash(client, photo.remotePath)),
    );

    expect(hashes).toEqual(photos.map((photo) => photo.sha256));
  });

  test("serves the team's logo", async () => {
    const [{ logoId, logoSha256 }] = Object.values(expected.records.teams);

    expect(await fetchFileHash(client, `/logos/${logoId}`)).toBe(logoSha256);
  });

  test('continues a session with the role that its user has now', async () => {
    const { user } = await resumeSession(
      server,
      readFixture(release, 'phones/inspector/tokens.json'),
    );

    expect(user).toMatchObject({ displayName: 'Íñigo Çelik', role: 'inspector' });
  });

  test('accepts a signature of a stored passkey', async () => {
    const response = await server.api
      .post('/auth/passkey/authentication/verify')
      .send(passkeyAuthentication);

    expect(response.body).toMatchObject({ user: { displayName: 'Begoña Muñoz' } });
  });

  test('verifies a report by its printed link', async () => {
    const pageText = await readVerificationPage(ids.detailedInspection, contentHashes.detailed);

    expect(pageText).toContain('Este informe está registrado');
    expect(pageText).toContain('Turno de mañana 🔧');
  });

  test('shows a void on the verification page', async () => {
    const pageText = await readVerificationPage(ids.voidedInspection, contentHashes.minimal);

    expect(pageText).toContain('Este informe está anulado');
  });

  test('protects a signed finding from deletion', async () => {
    const deletedAt = new Date().toISOString();
    const finding = expected.records.findings[ids.openFinding];

    const { body } = await client.push({
      findings: [{ ...finding, updatedAt: deletedAt, deletedAt }],
    });

    expect(body.conflicts).toMatchObject([{ id: finding.id, errorCode: 'finding_protected' }]);
  });

  test("does not send the day's digest again", async () => {
    await server.application.get(DigestsService).dispatchDigests();

    expect(await server.takeMessages(client.user)).toEqual([]);
  });
});
