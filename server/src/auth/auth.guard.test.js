import { JwtService } from '@nestjs/jwt';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { advanceClock } from '../../../test/server/clock.js';
import { waitForRequest } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { startPost } from '../../../test/server/uploads.js';

const INVALID_TOKEN_BODY = {
  statusCode: 401,
  errorCode: 'invalid_token',
  message: expect.stringMatching(/^Authorization: /),
};

const jwtService = new JwtService();
let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test('accepts an access token after 14 minutes', async () => {
  const { accessToken } = await server.signInToNewTeam();
  advanceClock({ minutes: 14 });

  const response = await server.getSync(accessToken);

  expect(response.status).toBe(200);
});

test('refuses an access token after 15 minutes', async () => {
  const { accessToken } = await server.signInToNewTeam();
  advanceClock({ minutes: 15 });

  const response = await server.getSync(accessToken).expect(401);

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

test('refuses a request without an Authorization header', async () => {
  const response = await server.api.get('/sync');

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

test('refuses a refresh token as the bearer token', async () => {
  const { refreshToken } = await server.signInToNewTeam();

  const response = await server.getSync(refreshToken);

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

test.each([
  ['signed with another secret', { secret: 'another secret' }],
  ['with no signature', { algorithm: 'none' }],
])('refuses a token %s', async (description, signOptions) => {
  const { accessToken } = await server.signInToNewTeam();

  const response = await server.getSync(
    jwtService.sign(jwtService.decode(accessToken), signOptions),
  );

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

test('refuses a token whose team differs from the user row', async () => {
  const { accessToken } = await server.signInToNewTeam();
  const { team: otherTeam } = await server.createTeam();
  const claims = { ...jwtService.decode(accessToken), teamId: otherTeam.id };

  const response = await server.getSync(
    jwtService.sign(claims, { secret: server.config.JWT_SECRET }),
  );

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

test('refuses a token whose role differs from the user row', async () => {
  const { accessToken, user } = await server.signInToNewTeam();
  await server.updateUser(user, { role: 'inspector' });

  const response = await server.getSync(accessToken);

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

test('refuses the token of a deactivated user', async () => {
  const { accessToken, user } = await server.signInToNewTeam();
  await server.updateUser(user, { active: false });

  const response = await server.getSync(accessToken);

  expect(response.body).toEqual(INVALID_TOKEN_BODY);
});

/** Starts a push whose body lacks its closing brace. */
function startPush(accessToken) {
  const headers = { 'content-type': 'application/json' };
  const push = startPost({ url: server.url, accessToken }, '/sync', headers);
  onTestFinished(() => push.request.destroy());
  push.request.write('{');
  return push;
}

test('refuses a push with an invalid token before its body has arrived', async () => {
  const { replyPromise } = startPush('invalid');

  expect(await replyPromise).toEqual(INVALID_TOKEN_BODY);
});

test('refuses a push whose session ended while its body arrived', async () => {
  const { accessToken, refreshToken } = await server.signInToNewTeam();
  const { request, replyPromise } = startPush(accessToken);
  await waitForRequest(server);
  await server.postSignOut(refreshToken);

  request.end('}');

  expect(await replyPromise).toEqual(INVALID_TOKEN_BODY);
});

test('no route parses a large body without a token', async () => {
  const { paths } = (await server.api.get('/openapi.json')).body;
  const malformedJson = '{'.repeat(20_000);
  const parsingRoutes = [];

  for (const [path, operations] of Object.entries(paths)) {
    for (const method of Object.keys(operations)) {
      const { body } = await server.api[method](path).type('json').send(malformedJson);
      if (body.errorCode === 'invalid_request') {
        parsingRoutes.push(`${method} ${path}`);
      }
    }
  }

  expect(parsingRoutes).toEqual([]);
});
