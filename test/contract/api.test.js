// One suite for both implementations of the API. Its parts share a file, so the server starts once.
import { beforeAll, describe } from 'vitest';

import { createClient, signIn, toFakeBackend, toServerBackend } from '../../dev/apiClient.js';
import { createFakeApi } from '../../dev/fakeApi.js';
import { buildTeam, buildTemplate, buildUser } from '../builders.js';
import { startBackend } from '../server/backend.js';
import { describeAuth } from './auth.js';
import { describeCheckpoints } from './checkpoints.js';
import { describeFiles } from './files.js';
import { describeHistory } from './history.js';
import { describeMarkedCopies } from './markedCopies.js';
import { describePasskeys } from './passkeys.js';
import { describePhotos } from './photos.js';
import { describePreferences } from './preferences.js';
import { describePull } from './pull.js';
import { describePush } from './push.js';
import { describeSchedules } from './schedules.js';
import { addMember } from './support.js';
import { describeTeam } from './team.js';
import { describeTemplates } from './templates.js';
import { describeTimeCorrections } from './timeCorrections.js';
import { describeUsers } from './users.js';
import { describeVoids } from './voids.js';

async function startServer() {
  const server = await startBackend();
  return {
    ...toServerBackend(server),
    createTeam: async () => (await server.createTeam()).supervisor,
    close: server.close,
  };
}

function startFakeApi() {
  const fakeApi = createFakeApi();
  return {
    ...toFakeBackend(fakeApi),
    createTeam() {
      const team = buildTeam();
      const supervisor = buildUser({ teamId: team.id, role: 'supervisor' });
      fakeApi.addTeam({ team, users: [supervisor], templates: [buildTemplate()] });
      return supervisor;
    },
  };
}

describe.each([
  ['the server', startServer],
  ['the fake API', startFakeApi],
])('%s', (description, startApi) => {
  // The `backend` and its clients. `outsider` is the only supervisor of another team. Tests create
  // their own records and members, and change none of these users.
  const api = {};

  beforeAll(async () => {
    api.backend = await startApi();
    return api.backend.close;
  });

  beforeAll(async () => {
    const { backend } = api;
    api.anonymous = createClient(backend);
    api.supervisor = await signIn(backend, (await backend.createTeam()).email);
    api.outsider = await signIn(backend, (await backend.createTeam()).email);
    api.inspector = await addMember(api);
    api.colleague = await addMember(api);
  });

  describeAuth(api);
  describePush(api);
  describePull(api);
  describeSchedules(api);
  describeVoids(api);
  describeTimeCorrections(api);
  describeCheckpoints(api);
  describePhotos(api);
  describeMarkedCopies(api);
  describeFiles(api);
  describeHistory(api);
  describeTeam(api);
  describeTemplates(api);
  describeUsers(api);
  describePreferences(api);
  describePasskeys(api);
});
