import { createHash, randomUUID } from 'node:crypto';

import { MAX_LOGO_EDGE_PIXELS, MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import { getLogoId } from '@rondalog/domain/logos.js';
import { describe, expect, test } from 'vitest';

import { pullAll, readBody } from '../../dev/apiClient.js';
import { createJpeg, createPng } from '../images.js';
import { buildCompletionRecord } from '../records.js';
import {
  buildErrorResponse,
  downloadBytes,
  INVALID_REQUEST,
  NOT_FOUND,
  pushDraft,
  SUPERVISOR_REQUIRED,
} from './support.js';

export function describeTeam(api) {
  const updateTeam = (changes) => readBody(api.supervisor.patch('/team', changes));

  /** Returns the `id`, `sha256` and `bytes` of a new logo. */
  async function uploadLogo(client = api.supervisor) {
    const bytes = await createPng();
    return { ...(await readBody(client.upload('/logos', {}, bytes))), bytes };
  }

  async function listTeamEvents() {
    const params = { entityId: api.supervisor.user.teamId };
    return (await readBody(api.supervisor.get('/audit-events', { params }))).auditEvents;
  }

  describe('PATCH /team', () => {
    test('gives the normalized name and the logo to a phone that has already pulled', async () => {
      const { nextCursor } = await pullAll(api.inspector);
      const { id, sha256 } = await uploadLogo();

      await updateTeam({ name: ' Aceros  del Sur ', logoSha256: sha256 });

      expect((await pullAll(api.inspector, nextCursor)).records.teams).toMatchObject([
        { name: 'Aceros del Sur', logoId: id, logoSha256: sha256 },
      ]);
    });

    test('keeps the logo when only the name is sent', async () => {
      const { id, sha256 } = await uploadLogo();
      await updateTeam({ logoSha256: sha256 });

      expect(await updateTeam({ name: 'Renamed' })).toMatchObject({ logoId: id });
    });

    test('removes the logo for a null logoSha256', async () => {
      await updateTeam({ logoSha256: (await uploadLogo()).sha256 });

      expect(await updateTeam({ logoSha256: null })).toMatchObject({ logoId: null });
    });

    test('records who changed what', async () => {
      await updateTeam({ name: 'Before', logoSha256: null });
      const { id, sha256 } = await uploadLogo();

      await updateTeam({ name: 'After', logoSha256: sha256 });

      const fieldChanges = {
        name: { oldValue: 'Before', newValue: 'After' },
        logoId: { oldValue: null, newValue: id },
        logoSha256: { oldValue: null, newValue: sha256 },
      };
      expect(await listTeamEvents()).toContainEqual(
        expect.objectContaining({ userId: api.supervisor.user.id, fieldChanges }),
      );
    });

    test('records nothing for a repeat', async () => {
      await updateTeam({ name: 'Repeated' });
      const expectedEvents = await listTeamEvents();

      await updateTeam({ name: 'Repeated' });

      expect(await listTeamEvents()).toEqual(expectedEvents);
    });

    test('refuses an inspector', async () => {
      expect(await api.inspector.patch('/team', { name: 'Mine' })).toMatchObject(
        SUPERVISOR_REQUIRED,
      );
    });

    test.each([{ name: ' ' }, { name: 'x'.repeat(81) }, { logoSha256: 'logo.png' }])(
      'refuses %o',
      async (changes) => {
        expect(await api.supervisor.patch('/team', changes)).toMatchObject(INVALID_REQUEST);
      },
    );

    test('refuses another team’s logo', async () => {
      const { sha256 } = await uploadLogo(api.outsider);

      expect(await api.supervisor.patch('/team', { logoSha256: sha256 })).toMatchObject(NOT_FOUND);
    });
  });

  test('POST /sync refuses an AuditEvent about the team', async () => {
    const auditEvent = {
      id: randomUUID(),
      entityType: 'teams',
      entityId: api.supervisor.user.teamId,
      action: 'update',
      at: '2027-01-07T09:00:00.000+01:00',
    };

    const { data } = await api.supervisor.push({ auditEvents: [auditEvent] });

    expect(data.refused).toMatchObject([{ id: auditEvent.id, errorCode: 'forbidden' }]);
  });

  describe('POST /logos', () => {
    test('gives the same id for the same file', async () => {
      const { bytes, ...logo } = await uploadLogo();

      expect(await readBody(api.supervisor.upload('/logos', {}, bytes))).toEqual(logo);
    });

    test('refuses an inspector', async () => {
      expect(await api.inspector.upload('/logos', {}, await createPng())).toMatchObject(
        SUPERVISOR_REQUIRED,
      );
    });

    test('takes from an inspector a logo that a completion names', async () => {
      const { teamId } = api.inspector.user;
      const bytes = await createPng();
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      const team = { id: teamId, name: 'Acme', logo: { id: getLogoId(teamId, sha256), sha256 } };
      const { draft } = await pushDraft(api.inspector);
      await readBody(api.inspector.push({ inspections: [buildCompletionRecord(draft, { team })] }));

      expect(await readBody(api.inspector.upload('/logos', {}, bytes))).toEqual(team.logo);
    });

    test.each([
      ['a JPEG', createJpeg],
      ['a truncated PNG', async () => (await createPng()).subarray(0, 200)],
      ['a PNG that is too wide', () => createPng({ width: MAX_LOGO_EDGE_PIXELS + 1 })],
      ['a PNG that is too tall', () => createPng({ height: MAX_LOGO_EDGE_PIXELS + 1 })],
    ])('refuses %s', async (description, createFile) => {
      expect(await api.supervisor.upload('/logos', {}, await createFile())).toMatchObject(
        buildErrorResponse(400, 'invalid_file'),
      );
    });

    test('refuses a file over the size limit', async () => {
      const bytes = Buffer.alloc(MAX_UPLOAD_BYTES.logo + 1);

      expect(await api.supervisor.upload('/logos', {}, bytes)).toMatchObject(
        buildErrorResponse(413, 'payload_too_large'),
      );
    });
  });

  describe('GET /logos/:id', () => {
    test('serves an inspector a logo that the team has since removed', async () => {
      const { id, sha256, bytes } = await uploadLogo();
      await updateTeam({ logoSha256: sha256 });
      await updateTeam({ logoSha256: null });

      expect(await downloadBytes(api.inspector, `/logos/${id}`)).toEqual(bytes);
    });

    test.each([
      ['outsider', 404, 'not_found'],
      ['anonymous', 401, 'invalid_token'],
    ])('refuses the %s client', async (clientName, statusCode, errorCode) => {
      const { id } = await uploadLogo();

      expect(await api[clientName].get(`/logos/${id}`)).toMatchObject(
        buildErrorResponse(statusCode, errorCode),
      );
    });
  });
}
