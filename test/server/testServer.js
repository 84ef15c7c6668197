import { PgBoss, systemClock } from 'pg-boss';
import supertest from 'supertest';
import { EntityManager } from 'typeorm';
import { vi } from 'vitest';

import { createApplication } from '../../server/src/application.js';
// eslint-disable-next-line import/namespace -- The parser of this directory rejects decorators.
import { SessionService } from '../../server/src/auth/session.service.js';
import { parseServerConfig } from '../../server/src/config/config.js';
import { SyncedRecord } from '../../server/src/sync/syncedRecord.entities.js';
import { findRecord, saveRecords, SYNCED_ENTITIES } from '../../server/src/sync/syncedTables.js';
import { runTeamWrite } from '../../server/src/sync/teamWrite.js';
import { createTeam } from '../../server/src/team/teams.js';
import { createUser } from '../../server/src/users/userRecords.js';
import { buildTeamFields, buildUser } from './builders.js';
import { createClient } from './client.js';
import { waitForJobs } from './jobs.js';
import { createServerResources } from './serverResources.js';

/** Removes and returns the cron schedules, which would add a job to any test that spans their time. */
async function removeCronSchedules(boss) {
  const schedules = await boss.getSchedules();
  await Promise.all(schedules.map(({ name }) => boss.unschedule(name)));
  return schedules;
}

/**
 * Starts the application inside the test's process, where it follows Vitest's clock, on a scratch
 * database and an SMTP sink. `environmentOverrides` replace its environment variables. It listens on
 * `options.port`, not on PORT, so that several instances can share one environment. It takes over
 * `options.resources`, a result of createServerResources, in place of new ones.
 */
export async function startTestServer(environmentOverrides, options = {}) {
  // The job queue's timers would spin when a test's clock returns from weeks ahead. Its workers still
  // time each fetch with Date, so a return during one prints a TimeoutOverflowWarning and repeats it.
  vi.spyOn(systemClock, 'now').mockImplementation(vi.getRealSystemTime);
  const resources = options.resources ?? (await createServerResources());
  const config = parseServerConfig({ ...resources.environment, ...environmentOverrides });
  const application = await createApplication(config);
  await application.listen(options.port ?? 0, config.HOST);
  const cronSchedules = await removeCronSchedules(application.get(PgBoss));
  const url = await application.getUrl();
  const api = supertest(url);
  const manager = application.get(EntityManager);

  const postCode = (email) => api.post('/auth/code').send({ email });
  const postVerify = (email, code) => api.post('/auth/verify').send({ email, code });
  const createTestTeam = (overrides) => createTeam(manager, buildTeamFields(overrides));

  /** Requests a sign-in code for `email` and returns it from the mail. */
  async function fetchCode(email) {
    await postCode(email).expect(204);
    return resources.smtpSink.waitForCode(email);
  }

  /** Returns `{ accessToken, refreshToken, user }` for a new session of `email`. */
  async function signIn(email) {
    const response = await postVerify(email, await fetchCode(email)).expect(200);
    return response.body;
  }

  return {
    application,
    api,
    url,
    config,
    manager,
    database: resources.database,
    smtpSink: resources.smtpSink,
    getCronExpression: (queueName) => cronSchedules.find(({ name }) => name === queueName).cron,
    postCode,
    postVerify,
    postRefresh: (refreshToken) => api.post('/auth/refresh').send({ refreshToken }),
    postSignOut: (refreshToken) => api.post('/auth/sign-out').send({ refreshToken }),
    getSync: (accessToken, since) =>
      api.get('/sync').query({ since }).auth(accessToken, { type: 'bearer' }),
    createTeam: createTestTeam,
    createSupervisor: async (overrides) => (await createTestTeam(overrides)).supervisor,
    updateUser: ({ teamId, id }, changes) =>
      runTeamWrite(manager, { teamId }, async (teamWrite) => {
        const user = await findRecord(teamWrite, 'users', id);
        await saveRecords(teamWrite, 'users', [{ ...user, ...changes }]);
      }),
    /** Removes a record, as restoring an earlier backup would. */
    async deleteRecord(entityType, id) {
      await manager.delete(SYNCED_ENTITIES[entityType], { id });
      await manager.delete(SyncedRecord, { entityType, id });
    },
    fetchCode,
    signIn,
    /** As signIn, without the mail and its limits. */
    createSession: (user) => application.get(SessionService).createSession(user),
    signInToNewTeam: async () => signIn((await createTestTeam()).supervisor.email),
    /** Returns a client for the supervisor of a new team. */
    createTeamClient: async () =>
      createClient(url, await signIn((await createTestTeam()).supervisor.email)),
    /** Returns a client for a new user with `role` in the team of `client`. */
    async createMemberClient(client, role) {
      const { email } = await createUser(manager, buildUser({ teamId: client.user.teamId, role }));
      return createClient(url, await signIn(email));
    },
    waitForDeliveries: () => waitForJobs(manager),
    /** Waits for the queued jobs, then removes and returns the messages to `user`. */
    async takeMessages(user) {
      await waitForJobs(manager);
      return resources.smtpSink.takeMessages(user.email);
    },
    async close() {
      await application.close();
      await resources.close();
    },
  };
}
