import { toLocalTimestamp } from '@rondalog/domain/time.js';

import { createApiClient } from '../../../mobile/api/client.js';
import { openUserStorage } from '../../../mobile/operations/sessions.js';
import { prefetchFiles } from '../../../mobile/sync/prefetch.js';
import { runSync } from '../../../mobile/sync/runSync.js';
import { retryUploads } from '../../../mobile/sync/uploads.js';
import { createTestServices } from '../../fakes/services.js';
import { advanceClockRandomly } from './clock.js';

const UTC_OFFSET_MINUTES = 60;

/** One phone, whose app can be killed at any call to its database, files, keychain or network. */
export class SimulatedPhone {
  skewMs = 0;
  /** Each takes `deliverRequest` and returns the response to the next request. */
  interceptors = [];
  /** If set, each request waits for the promise that it returns. */
  onBeforeRequest = null;
  #remainingCallCount = Infinity;

  constructor({ server, random }, user) {
    this.server = server;
    this.user = user;
    this.services = createTestServices({
      apiUrl: server.apiUrl,
      httpAdapter: async (request) => {
        await this.onBeforeRequest?.();
        advanceClockRandomly(random);
        const deliverRequest = () => server.httpAdapter(request);
        return this.interceptors.shift()?.(deliverRequest) ?? deliverRequest();
      },
    });
    this.services.createId = random.createId;
    this.services.clock.getTimestamp = () =>
      toLocalTimestamp(Date.now() + this.skewMs, UTC_OFFSET_MINUTES);
  }

  /** Returns `service` with methods that have no effect once the app is killed. */
  #makeKillable(service) {
    const entries = Object.entries(service).map(([name, method]) => [
      name,
      (...parameters) => {
        this.#remainingCallCount -= 1;
        if (this.#remainingCallCount < 0) {
          throw new Error('The process was killed');
        }
        return method(...parameters);
      },
    ]);
    return Object.fromEntries(entries);
  }

  async startApp() {
    const { httpAdapter, fileStorage, tokenStorage, openDatabase } = this.services;
    const services = {
      ...this.services,
      ...this.#makeKillable({ httpAdapter }),
      fileStorage: this.#makeKillable(fileStorage),
      tokenStorage: this.#makeKillable(tokenStorage),
      openDatabase: async (fileName) => this.#makeKillable(await openDatabase(fileName)),
    };
    const userId = this.user.id;
    const api = createApiClient(services, await tokenStorage.readTokens());
    this.session = { ...services, ...(await openUserStorage(services, userId)), userId, api };
    await retryUploads(this.session);
  }

  async signIn() {
    const { accessToken, refreshToken } = await this.server.createSession(this.user);
    await this.services.tokenStorage.writeTokens({
      userId: this.user.id,
      accessToken,
      refreshToken,
    });
    await this.startApp();
  }

  /** Kills the app `callCount` calls into `action`, or after it, and starts the app again. */
  async killDuring(callCount, action) {
    this.#remainingCallCount = callCount;
    try {
      await action();
    } catch (error) {
      if (this.#remainingCallCount >= 0) {
        throw error;
      }
    }
    this.#remainingCallCount = Infinity;
    await this.startApp();
  }

  /** Syncs as the app does. An active user whose session has ended signs in again. */
  async runSync() {
    try {
      await runSync(this.session);
      await prefetchFiles(this.session);
    } catch (error) {
      if (error.code === 'invalid_token' && this.user.active) {
        await this.signIn();
        await this.runSync();
      } else if (!['invalid_token', 'network_unreachable'].includes(error.code)) {
        throw error;
      }
    }
  }

  listRows(tableName) {
    return this.session.database.queryAll(`SELECT * FROM ${tableName}`);
  }
}
