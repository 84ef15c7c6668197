// The limits are written as numbers, so that the check compares the server with docs/api.md.
import { buildEmail } from '../../server/builders.js';
import { addPasskey, buildJsonRequest } from './requests.js';

/** Returns the limits on repeated requests. The first `limit` calls of `sendNext` get `expectedStatus`. */
export function listCountLimits(client, rateLimit) {
  const codeRequest = buildJsonRequest('/auth/code', { email: buildEmail() });
  const verifyRequest = buildJsonRequest('/auth/verify', { email: buildEmail(), code: '000000' });
  return [
    {
      name: 'Sign-in codes',
      limit: 5,
      expectedStatus: 204,
      sendNext: () => client.send(codeRequest),
    },
    {
      name: 'Failed sign-ins',
      limit: 20,
      expectedStatus: 401,
      sendNext: () => client.send(verifyRequest),
    },
    { name: 'Passkeys', limit: 10, expectedStatus: 201, sendNext: () => addPasskey(client) },
    {
      name: 'Verification pages in a minute',
      limit: 120,
      expectedStatus: 404,
      sendNext: () => client.send({ path: `/verify/${client.draft.id}/${'0'.repeat(64)}` }),
    },
    {
      name: 'Requests in a minute',
      limit: rateLimit,
      expectedStatus: 404,
      sendNext: () => client.send({ path: '/.well-known/assetlinks.json' }),
    },
  ];
}
