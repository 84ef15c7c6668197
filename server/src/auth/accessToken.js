import { InvalidTokenException } from './auth.exceptions.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the token in the Authorization header of `request`, or throws a 401. */
export function readAccessToken(request) {
  const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!accessToken) {
    throw new InvalidTokenException('Authorization: must be "Bearer <accessToken>"');
  }
  return accessToken;
}
