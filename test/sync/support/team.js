// A `server` comes from startRealServer or createFakeServer. A `phone` is the app's session, with
// the test services, its `network` and its `team`.
import { requestSignInCode } from '../../../mobile/api/auth.js';
import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { runSync } from '../../../mobile/sync/runSync.js';
import { buildItems, buildTeam, buildTemplate, buildUser } from '../../builders.js';
import { createFakeNetwork } from '../../fakes/network.js';
import { createTestServices } from '../../fakes/services.js';
import { buildSiteRecord, buildZoneRecord } from '../../records.js';

/** Signs `user` in with a mailed code, and returns the session on `services`. */
export async function signIn(server, services, { email }) {
  await requestSignInCode(services, { email });
  const code = await server.waitForCode(email);
  return createSessionManager(services).startSession({ email, code });
}

/**
 * Creates a team on `server`: the inspectors `inspector` and `colleague`, `supervisor` and
 * `secondSupervisor`, a `template` of two optional items, and a `location`.
 */
export async function createSyncTeam(server) {
  const teamRecord = buildTeam();
  const buildMember = (role) => buildUser({ teamId: teamRecord.id, role });
  const users = {
    inspector: buildMember('inspector'),
    colleague: buildMember('inspector'),
    supervisor: buildMember('supervisor'),
    secondSupervisor: buildMember('supervisor'),
  };
  const template = buildTemplate({ items: buildItems([2], { required: false }) });
  const site = buildSiteRecord({ updatedAt: template.updatedAt });
  const zone = buildZoneRecord(site, { updatedAt: template.updatedAt });
  await server.addTeam(teamRecord, {
    users: Object.values(users),
    templates: [template],
    sites: [site],
    zones: [zone],
  });

  const team = {
    ...users,
    id: teamRecord.id,
    template,
    location: { siteId: site.id, zoneId: zone.id },
    updateUser: (user, changes) => server.saveUser({ ...user, ...changes }),
    /** Returns a phone on which `user` has signed in and synced once. */
    async addPhone(user) {
      const network = createFakeNetwork(server.httpAdapter);
      const { httpAdapter } = network;
      const services = createTestServices({ apiUrl: server.apiUrl, httpAdapter });
      const phone = await signIn(server, { ...services, network, team }, user);
      await runSync(phone);
      network.clearRequests();
      return phone;
    },
  };
  return team;
}
