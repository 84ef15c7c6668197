import { describe, expect, test } from 'vitest';

import { readBody, signIn } from '../../dev/apiClient.js';
import {
  addMember,
  buildErrorResponse,
  buildNewUser,
  INVALID_REQUEST,
  INVALID_TOKEN,
  NOT_FOUND,
  postRefresh,
  pullRecord,
  SUPERVISOR_REQUIRED,
} from './support.js';

export function describeUsers(api) {
  describe('POST /users', () => {
    test("adds an active user to the supervisor's own team", async () => {
      const fields = buildNewUser();

      const { status, data } = await api.supervisor.post('/users', {
        ...fields,
        teamId: api.outsider.user.teamId,
      });

      expect(status).toBe(201);
      expect(data).toEqual({
        ...fields,
        id: expect.any(String),
        teamId: api.supervisor.user.teamId,
        active: true,
      });
    });

    test('refuses an inspector', async () => {
      expect(await api.inspector.post('/users', buildNewUser())).toMatchObject(SUPERVISOR_REQUIRED);
    });

    test.each(['inspector', 'outsider'])(
      "refuses the %s's address, in any letter case",
      async (owner) => {
        const fields = buildNewUser({ email: api[owner].user.email.toUpperCase() });

        expect(await api.supervisor.post('/users', fields)).toMatchObject(
          buildErrorResponse(409, 'duplicate_email'),
        );
      },
    );

    test.each([{ email: 'name' }, { displayName: ' ' }, { role: 'owner' }])(
      'refuses %j',
      async (field) => {
        expect(await api.supervisor.post('/users', buildNewUser(field))).toMatchObject(
          INVALID_REQUEST,
        );
      },
    );
  });

  describe('PATCH /users/:id', () => {
    const patchUser = (client, { user }, changes) => client.patch(`/users/${user.id}`, changes);

    test('changes only the given field, and the team pulls the change', async () => {
      const member = await addMember(api);
      const expectedUser = { ...member.user, active: true, displayName: 'Renamed' };

      const { data } = await patchUser(api.supervisor, member, { displayName: 'Renamed' });

      expect(data).toEqual(expectedUser);
      expect(await pullRecord(api.colleague, 'users', member.user.id)).toEqual(expectedUser);
    });

    test('makes a user whose role changed refresh the token', async () => {
      const member = await addMember(api, { role: 'supervisor' });

      await readBody(patchUser(api.supervisor, member, { role: 'inspector' }));

      expect(await member.pull()).toMatchObject(INVALID_TOKEN);
      expect((await postRefresh(api, member)).data.user.role).toBe('inspector');
    });

    test('blocks both tokens of a deactivated user', async () => {
      const member = await addMember(api);

      await readBody(patchUser(api.supervisor, member, { active: false }));

      expect([await member.pull(), await postRefresh(api, member)]).toMatchObject([
        INVALID_TOKEN,
        INVALID_TOKEN,
      ]);
    });

    test('lets a reactivated user sign in again', async () => {
      const member = await addMember(api);
      await readBody(patchUser(api.supervisor, member, { active: false }));

      await readBody(patchUser(api.supervisor, member, { active: true }));

      expect((await signIn(api.backend, member.user.email)).user).toEqual(member.user);
    });

    test("keeps a reactivated user's old refresh token revoked", async () => {
      const member = await addMember(api);
      await readBody(patchUser(api.supervisor, member, { active: false }));

      await readBody(patchUser(api.supervisor, member, { active: true }));

      expect(await postRefresh(api, member)).toMatchObject(INVALID_TOKEN);
    });

    test.each([{ role: 'inspector' }, { active: false }])(
      'refuses %j for the last supervisor',
      async (changes) => {
        expect(await patchUser(api.outsider, api.outsider, changes)).toMatchObject(
          buildErrorResponse(409, 'last_supervisor'),
        );
      },
    );

    test('refuses an inspector, also for their own user', async () => {
      expect(await patchUser(api.inspector, api.inspector, { role: 'supervisor' })).toMatchObject(
        SUPERVISOR_REQUIRED,
      );
    });

    test("does not find another team's user", async () => {
      expect(await patchUser(api.outsider, api.inspector, { active: false })).toMatchObject(
        NOT_FOUND,
      );
    });

    test('refuses an invalid field', async () => {
      expect(await patchUser(api.supervisor, api.inspector, { active: 'no' })).toMatchObject(
        INVALID_REQUEST,
      );
    });
  });

  describe('GET /users/:id/last-sync', () => {
    const getLastSync = (client, user) => client.get(`/users/${user.id}/last-sync`);

    test('is null for a user who has never pulled', async () => {
      const user = await readBody(api.supervisor.post('/users', buildNewUser()));

      expect((await getLastSync(api.supervisor, user)).data).toEqual({ lastSyncAt: null });
    });

    test("is the time of the user's pull", async () => {
      const member = await addMember(api);
      const startMs = Date.now();
      await readBody(member.pull());

      const { lastSyncAt } = await readBody(getLastSync(api.supervisor, member.user));

      expect(Date.parse(lastSyncAt)).toBeGreaterThanOrEqual(startMs);
    });

    test('refuses a request without a token', async () => {
      expect(await getLastSync(api.anonymous, api.inspector.user)).toMatchObject(INVALID_TOKEN);
    });

    test('refuses an inspector', async () => {
      expect(await getLastSync(api.inspector, api.colleague.user)).toMatchObject(
        SUPERVISOR_REQUIRED,
      );
    });

    test("does not find another team's user", async () => {
      expect(await getLastSync(api.outsider, api.inspector.user)).toMatchObject(NOT_FOUND);
    });
  });
}
