import { codeRequestSchema, verifyRequestSchema } from '@rondalog/domain/auth.js';

function createErrorReply(statusCode, errorCode) {
  return { status: statusCode, data: { statusCode, errorCode, message: errorCode } };
}

/**
 * Returns the API in memory, behind an axios `httpAdapter`. `addTeam({ team, users, templates })`
 * fills it, and `getSignInCode(email)` reads the code that the real server would have emailed.
 */
export function createFakeApi() {
  const teamRecords = [];
  const codesByEmail = new Map();
  const usersByAccessToken = new Map();
  const usersByRefreshToken = new Map();

  function createSessionReply(user) {
    const accessToken = crypto.randomUUID();
    const refreshToken = crypto.randomUUID();
    usersByAccessToken.set(accessToken, user);
    usersByRefreshToken.set(refreshToken, user);
    return { status: 200, data: { accessToken, refreshToken, user } };
  }

  const routes = {
    'POST /auth/code'({ body }) {
      const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
      codesByEmail.set(codeRequestSchema.parse(body).email, code);
      return { status: 204 };
    },
    'POST /auth/verify'({ body }) {
      const { email, code } = verifyRequestSchema.parse(body);
      const user = teamRecords.flatMap(({ users }) => users).find((user) => user.email === email);
      if (!user || codesByEmail.get(email) !== code) {
        return createErrorReply(401, 'invalid_code');
      }
      codesByEmail.delete(email);
      return createSessionReply(user);
    },
    'POST /auth/refresh'({ body }) {
      const user = usersByRefreshToken.get(body.refreshToken);
      return user ? createSessionReply(user) : createErrorReply(401, 'invalid_token');
    },
    'POST /auth/sign-out'({ body }) {
      usersByRefreshToken.delete(body.refreshToken);
      return { status: 204 };
    },
    'GET /sync'({ user }) {
      if (!user) {
        return createErrorReply(401, 'invalid_token');
      }
      const { team, users, templates } = teamRecords.find(({ team }) => team.id === user.teamId);
      const serverTime = new Date().toISOString();
      const serverChanges = { teams: [team], users, templates };
      return {
        status: 200,
        data: { serverChanges, nextCursor: serverTime, hasMore: false, serverTime },
      };
    },
  };

  return {
    addTeam: (records) => teamRecords.push(records),
    getSignInCode: (email) => codesByEmail.get(email),
    expireAccessTokens: () => usersByAccessToken.clear(),
    expireRefreshTokens: () => usersByRefreshToken.clear(),
    async httpAdapter({ method, url, headers, data }) {
      const user = usersByAccessToken.get(headers.Authorization?.replace('Bearer ', ''));
      return routes[`${method.toUpperCase()} ${url}`]({ user, body: data && JSON.parse(data) });
    },
  };
}
