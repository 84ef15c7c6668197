import { createUser } from '../../server/src/team/teams.js';
import { createWorkplace } from '../exports.js';
import { buildUser } from './builders.js';
import { createClient } from './client.js';

/** Returns the result of createWorkplace for the supervisor of a new team in Europe/Madrid. */
export async function createSupervisorWorkplace(server, siteOverrides) {
  const session = await server.createSession(await server.createSupervisor());
  return createWorkplace(createClient(server.url, session), siteOverrides);
}

/** As createSupervisorWorkplace, for a new inspector at a second site of the team of `client`. */
export async function createInspectorWorkplace(server, { client }) {
  const inspector = await createUser(server.manager, buildUser({ teamId: client.user.teamId }));
  const session = await server.createSession(inspector);
  return createWorkplace(createClient(server.url, session), { name: 'Plant South' });
}
