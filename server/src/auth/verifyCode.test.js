import { sessionResponseSchema } from '@rondalog/domain/auth.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildEmail, buildWrongCode } from '../../../test/server/builders.js';
import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';

const INVALID_CODE_BODY = {
  statusCode: 401,
  errorCode: 'invalid_code',
  message:
    'code: is not a valid sign-in code for email; the newest code is valid once, for 10 minutes and 5 attempts',
};

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function createUserWithCode() {
  const user = await server.createSupervisor();
  return { user, email: user.email, code: await server.fetchCode(user.email) };
}

/** Sends `attemptCount` concurrent attempts with a code that differs from `code`. */
function sendWrongCodes(attemptCount, { email, code }) {
  return sendConcurrently(attemptCount, () => server.postVerify(email, buildWrongCode(code)));
}

describe('POST /auth/verify', () => {
  test('returns tokens and the user for the mailed code', async () => {
    const { user, email, code } = await createUserWithCode();

    const response = await server.postVerify(email, code).expect(200);

    expect(response.body).toEqual(sessionResponseSchema.parse(response.body));
    expect(response.body.user).toEqual({
      id: user.id,
      email,
      displayName: user.displayName,
      role: 'supervisor',
      teamId: user.teamId,
    });
  });

  test('accepts an address with capitals and a code with a space', async () => {
    const { email, code } = await createUserWithCode();
    const typedCode = `${code.slice(0, 3)} ${code.slice(3)}`;

    const response = await server.postVerify(` ${email.toUpperCase()} `, typedCode);

    expect(response.status).toBe(200);
  });

  test('refuses a wrong code', async () => {
    const { email, code } = await createUserWithCode();

    const response = await server.postVerify(email, buildWrongCode(code)).expect(401);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test("refuses another user's code", async () => {
    const { code } = await createUserWithCode();
    const otherUser = await server.createSupervisor();

    const response = await server.postVerify(otherUser.email, code);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test('refuses an unknown address', async () => {
    const email = buildEmail();
    await server.postCode(email);

    const response = await server.postVerify(email, '123456');

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test('refuses a user who was deactivated after the code was sent', async () => {
    const { user, email, code } = await createUserWithCode();
    await server.updateUser(user, { active: false });

    const response = await server.postVerify(email, code);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test('refuses a used code', async () => {
    const { email, code } = await createUserWithCode();
    await server.postVerify(email, code).expect(200);

    const response = await server.postVerify(email, code);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test('accepts 1 of 10 concurrent uses of a code', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await sendConcurrently(10, () => server.postVerify(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 9 });
  });

  test('refuses a code once a newer one is requested', async () => {
    const { email, code } = await createUserWithCode();
    await server.fetchCode(email);

    const response = await server.postVerify(email, code);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test('accepts the newest code after a further request is refused', async () => {
    const { email } = await server.createSupervisor();
    for (let index = 0; index < 4; index += 1) {
      await server.fetchCode(email);
    }
    const code = await server.fetchCode(email);
    await server.postCode(email).expect(429);

    const response = await server.postVerify(email, code);

    expect(response.status).toBe(200);
  });

  test('accepts a code 1 second before it expires', async () => {
    freezeClock();
    const { email, code } = await createUserWithCode();
    advanceClock({ minutes: 9, seconds: 59 });

    const response = await server.postVerify(email, code);

    expect(response.status).toBe(200);
  });

  test('refuses a code after 10 minutes', async () => {
    const { email, code } = await createUserWithCode();
    advanceClock({ minutes: 10 });

    const response = await server.postVerify(email, code);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test('accepts the code on the fifth attempt', async () => {
    const { email, code } = await createUserWithCode();
    await sendWrongCodes(4, { email, code });

    const response = await server.postVerify(email, code);

    expect(response.status).toBe(200);
  });

  test('refuses the code after 5 concurrent wrong attempts', async () => {
    const { email, code } = await createUserWithCode();
    await sendWrongCodes(5, { email, code });

    const response = await server.postVerify(email, code);

    expect(response.body).toEqual(INVALID_CODE_BODY);
  });

  test.each([
    ['a 5-digit code', 'a@example.com', '12345', 'code: must be 6 digits'],
    [
      'a numeric code',
      'a@example.com',
      123456,
      'code: Invalid input: expected string, received number',
    ],
    ['two invalid fields', 'a', 'b', 'email: must be an email address; code: must be 6 digits'],
  ])('refuses %s', async (description, email, code, message) => {
    const response = await server.postVerify(email, code).expect(400);

    expect(response.body).toEqual({ statusCode: 400, errorCode: 'invalid_request', message });
  });
});

describe('the daily limit of failed attempts', () => {
  test.each([
    ['a known address', async () => (await server.createSupervisor()).email],
    ['an unknown address', async () => buildEmail()],
  ])('refuses attempt 21 for %s until the oldest expires', async (description, createEmail) => {
    const email = await createEmail();
    freezeClock();
    await sendWrongCodes(1, { email });
    advanceClock({ hours: 23 });
    await sendWrongCodes(19, { email });

    const response = await server.postVerify(email, '123456').expect('Retry-After', '3600');

    expect(response.body).toEqual({
      statusCode: 429,
      errorCode: 'too_many_attempts',
      message: 'email: has reached the limit of 20 failed attempts in 1440 minutes',
    });
  });

  test('checks 20 of 30 concurrent attempts', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await sendWrongCodes(30, { email, code });

    expect(countStatuses(responses)).toEqual({ 401: 20, 429: 10 });
  });

  test('refuses even a correct new code', async () => {
    const { email } = await server.createSupervisor();
    await sendWrongCodes(20, { email });

    const response = await server.postVerify(email, await server.fetchCode(email));

    expect(response.body.errorCode).toBe('too_many_attempts');
  });

  test('allows a sign-in after 24 hours', async () => {
    const { email } = await server.createSupervisor();
    await sendWrongCodes(20, { email });
    advanceClock({ hours: 24 });

    const response = await server.postVerify(email, await server.fetchCode(email));

    expect(response.status).toBe(200);
  });
});
