import { fetchAuthenticationOptions } from '../../../mobile/api/passkeys.js';
import { getUser } from '../../../mobile/database/users.js';
// eslint-disable-next-line import/namespace -- The parser of this directory rejects decorators.
import { DigestsService } from '../../../server/src/notifications/digests.service.js';
// eslint-disable-next-line import/namespace -- As above.
import { PurgeService } from '../../../server/src/purge/purge.service.js';
import { buildWrongCode } from '../../server/builders.js';

async function failSignIn(server, { database, userId }) {
  const { email } = await getUser(database, userId);
  const code = await server.fetchCode(email);
  await server.postVerify(email, buildWrongCode(code)).expect(401);
}

/** Returns the body that completes the sign-in, so that no fixture needs the private key. */
async function startPasskeySignIn(phone) {
  const options = await fetchAuthenticationOptions(phone);
  const { credential } = await phone.passkeys.getCredential(options);
  return { challenge: options.challenge, credential };
}

/** Fills the tables that no sync writes. `team` is the result of createFixtureTeam. */
export async function addServerState(server, team) {
  await server.application.get(PurgeService).runPurge();
  await server.application.get(DigestsService).dispatchDigests();
  await failSignIn(server, team.inspector);
  await server.waitForDeliveries();
  return { passkeyAuthentication: await startPasskeySignIn(team.supervisor) };
}
