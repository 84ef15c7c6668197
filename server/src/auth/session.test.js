import { sessionResponseSchema } from '@rondalog/domain/auth.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { advanceClock } from '../../../test/server/clock.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { RefreshToken } from './session.entities.js';

const INVALID_TOKEN_BODY = {
  statusCode: 401,
  errorCode: 'invalid_token',
  message: 'refreshToken: is unknown, expired or revoked',
};
const MISSING_TOKEN_BODY = {
  statusCode: 400,
  errorCode: 'invalid_request',
  message: 'refreshToken: Invalid input: expected string, received undefined',
};

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function fetchSuccessor(refreshToken) {
  const response = await server.postRefresh(refreshToken).expect(200);
  return response.body.refreshToken;
}

describe('POST /auth/refresh', () => {
  test('returns a new refresh token and the user', async () => {
    const { refreshToken, user } = await server.signInToNewTeam();

    const response = await server.postRefresh(refreshToken).expect(200);

    const session = sessionResponseSchema.parse(response.body);
    expect(session.refreshToken).not.toBe(refreshToken);
    expect(session.user).toEqual(user);
  });

  test('returns an access token for the current role', async () => {
    const { refreshToken, user } = await server.signInToNewTeam();
    await server.updateUser(user, { role: 'inspector' });

    const { body } = await server.postRefresh(refreshToken);

    expect(body.user.role).toBe('inspector');
    await server.getSync(body.accessToken).expect(200);
  });

  test('does not store the refresh token', async () => {
    const { refreshToken } = await server.signInToNewTeam();

    const rows = await server.manager.find(RefreshToken);

    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  test('accepts a token again while its successor is unused', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    await fetchSuccessor(refreshToken);

    const response = await server.postRefresh(refreshToken);

    expect(response.status).toBe(200);
  });

  test('accepts the first successor after a retry issued a second one', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    const firstSuccessor = await fetchSuccessor(refreshToken);
    await fetchSuccessor(refreshToken);

    const response = await server.postRefresh(firstSuccessor);

    expect(response.status).toBe(200);
  });

  test('refuses a token once its successor is used', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    await fetchSuccessor(await fetchSuccessor(refreshToken));

    const response = await server.postRefresh(refreshToken).expect(401);

    expect(response.body).toEqual(INVALID_TOKEN_BODY);
  });

  test('accepts 1 of 8 successors of one token that are used concurrently', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    const successors = await sendConcurrently(8, () => fetchSuccessor(refreshToken));

    const responses = await Promise.all(successors.map(server.postRefresh));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 7 });
  });

  test('extends the session by 90 days from each refresh', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    advanceClock({ days: 89 });
    const successor = await fetchSuccessor(refreshToken);
    advanceClock({ days: 89 });

    const response = await server.postRefresh(successor);

    expect(response.status).toBe(200);
  });

  test('refuses a token after 90 days without a refresh', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    advanceClock({ days: 90 });

    const response = await server.postRefresh(refreshToken);

    expect(response.body).toEqual(INVALID_TOKEN_BODY);
  });

  test('refuses the token of a deactivated user', async () => {
    const { refreshToken, user } = await server.signInToNewTeam();
    await server.updateUser(user, { active: false });

    const response = await server.postRefresh(refreshToken);

    expect(response.body).toEqual(INVALID_TOKEN_BODY);
  });

  test('refuses an unknown token', async () => {
    const response = await server.postRefresh('unknown');

    expect(response.body).toEqual(INVALID_TOKEN_BODY);
  });

  test('refuses a missing token', async () => {
    const response = await server.postRefresh(undefined);

    expect(response.body).toEqual(MISSING_TOKEN_BODY);
  });
});

describe('POST /auth/sign-out', () => {
  test('revokes the refresh token and its successor', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    const successor = await fetchSuccessor(refreshToken);

    await server.postSignOut(refreshToken).expect(204);

    expect((await server.postRefresh(refreshToken)).body).toEqual(INVALID_TOKEN_BODY);
    expect((await server.postRefresh(successor)).body).toEqual(INVALID_TOKEN_BODY);
  });

  test('revokes the access token', async () => {
    const { accessToken, refreshToken } = await server.signInToNewTeam();

    await server.postSignOut(refreshToken);

    expect((await server.getSync(accessToken)).body.errorCode).toBe('invalid_token');
  });

  test("keeps the user's other sessions", async () => {
    const firstSession = await server.signInToNewTeam();
    const secondSession = await server.signIn(firstSession.user.email);

    await server.postSignOut(firstSession.refreshToken);

    expect((await server.postRefresh(secondSession.refreshToken)).status).toBe(200);
  });

  test('succeeds when it is repeated', async () => {
    const { refreshToken } = await server.signInToNewTeam();
    await server.postSignOut(refreshToken);

    const response = await server.postSignOut(refreshToken);

    expect(response.status).toBe(204);
  });

  test('refuses a missing token', async () => {
    const response = await server.postSignOut(undefined);

    expect(response.body).toEqual(MISSING_TOKEN_BODY);
  });
});
