import { randomUUID } from 'node:crypto';

import { sessionResponseSchema } from '@rondalog/domain/auth.js';
import { describe, expect, test } from 'vitest';

import { createClient, readBody } from '../../dev/apiClient.js';
import { buildEmail, buildWrongCode } from '../server/builders.js';
import {
  addMember,
  buildErrorResponse,
  buildNewUser,
  INVALID_REQUEST,
  INVALID_TOKEN,
  NOT_FOUND,
  postRefresh,
} from './support.js';

const INVALID_CODE = buildErrorResponse(401, 'invalid_code');

export function describeAuth(api) {
  const postVerify = (attempt) => api.anonymous.post('/auth/verify', attempt);
  const postSignOut = ({ refreshToken }) => api.anonymous.post('/auth/sign-out', { refreshToken });

  async function requestNewMemberCode() {
    const { email } = await readBody(api.supervisor.post('/users', buildNewUser()));
    await readBody(api.anonymous.post('/auth/code', { email }));
    return { email, code: await api.backend.waitForCode(email) };
  }

  describe('POST /auth/code', () => {
    test('replies 204 for an unknown address', async () => {
      expect((await api.anonymous.post('/auth/code', { email: buildEmail() })).status).toBe(204);
    });

    test('refuses a malformed address', async () => {
      expect(await api.anonymous.post('/auth/code', { email: 'name' })).toMatchObject(
        INVALID_REQUEST,
      );
    });
  });

  describe('POST /auth/verify', () => {
    test('returns the tokens and the user', async () => {
      const attempt = await requestNewMemberCode();

      const { data } = await postVerify(attempt);

      expect(data).toEqual(sessionResponseSchema.parse(data));
      expect(data.user).toMatchObject({ email: attempt.email, teamId: api.supervisor.user.teamId });
    });

    test('refuses a used code', async () => {
      const attempt = await requestNewMemberCode();
      await readBody(postVerify(attempt));

      expect(await postVerify(attempt)).toMatchObject(INVALID_CODE);
    });

    test('refuses the code after 5 wrong attempts', async () => {
      const { email, code } = await requestNewMemberCode();
      await Promise.all(
        Array.from({ length: 5 }, () => postVerify({ email, code: buildWrongCode(code) })),
      );

      expect(await postVerify({ email, code })).toMatchObject(INVALID_CODE);
    });

    test("refuses a code for another team's user", async () => {
      const { code } = await requestNewMemberCode();

      expect(await postVerify({ email: api.outsider.user.email, code })).toMatchObject(
        INVALID_CODE,
      );
    });
  });

  describe('POST /auth/refresh', () => {
    test('can be repeated while the successor is unused', async () => {
      const member = await addMember(api);
      await readBody(postRefresh(api, member));

      const session = await readBody(postRefresh(api, member));

      expect((await createClient(api.backend, session).pull()).status).toBe(200);
    });

    test('refuses a token whose successor was used', async () => {
      const member = await addMember(api);
      await readBody(postRefresh(api, await readBody(postRefresh(api, member))));

      expect(await postRefresh(api, member)).toMatchObject(INVALID_TOKEN);
    });
  });

  describe('POST /auth/sign-out', () => {
    test('revokes both tokens', async () => {
      const member = await addMember(api);

      await readBody(postSignOut(member));

      expect([await member.pull(), await postRefresh(api, member)]).toMatchObject([
        INVALID_TOKEN,
        INVALID_TOKEN,
      ]);
    });

    test('replies 204 for an unknown token', async () => {
      expect((await postSignOut({ refreshToken: 'unknown' })).status).toBe(204);
    });
  });

  describe('without a token', () => {
    test.each([
      ['get', '/sync'],
      ['post', '/sync'],
      ['get', '/inspections/:id/content'],
      ['post', '/photos'],
      ['get', '/photos/:id'],
      ['post', '/files'],
      ['get', '/files/:id'],
      ['get', '/audit-events?entityId=:id'],
      ['post', '/users'],
      ['patch', '/users/:id'],
    ])('%s %s is refused', async (method, path) => {
      expect(await api.anonymous[method](path.replace(':id', randomUUID()))).toMatchObject(
        INVALID_TOKEN,
      );
    });

    test('GET /health replies, and forbids caching', async () => {
      expect(await api.anonymous.get('/health')).toMatchObject({
        data: { status: 'ok' },
        headers: { 'cache-control': 'no-store' },
      });
    });

    test('an unknown route is not found', async () => {
      expect(await api.anonymous.get('/unknown')).toMatchObject(NOT_FOUND);
    });
  });
}
