import { requestSignInCode } from '../../../mobile/api/auth.js';
import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { pullChanges } from '../../../mobile/sync/pull.js';
import { createTestServices } from '../../fakes/services.js';

/** Returns another phone on which the same `user` has signed in to the same `server`. */
export async function addSecondPhone({ server, user }) {
  const services = createTestServices({ httpAdapter: (config) => server.httpAdapter(config) });
  const { email } = user;
  await requestSignInCode(services, { email });
  const code = server.getSignInCode(email);
  const context = await createSessionManager(services).startSession({ email, code });
  await pullChanges(context);
  return { services, server, user, context };
}
