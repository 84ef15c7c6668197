import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createFakeApi } from '../../dev/fakeApi.js';
import { buildTeam, buildTemplate, buildUser } from '../../test/builders.js';
import { createTestServices } from '../../test/fakes/services.js';
import { addPhotos, getAnswerOwner, startDraft } from '../../test/scenarios.js';
import { readStoredState } from '../../test/storedState.js';
import { exchangeRefreshToken, requestSignInCode } from '../api/auth.js';
import { getUser } from '../database/users.js';
import { pullChanges } from '../sync/pull.js';
import { takeInterruptedPicks } from './pickPhotos.js';
import { createSessionManager } from './sessions.js';

let server;
let services;
let manager;
let user;

function addTeamWithUser() {
  const team = buildTeam();
  const member = buildUser({ teamId: team.id });
  server.addTeam({ team, users: [member], templates: [buildTemplate()] });
  return member;
}

async function signIn({ email }) {
  await requestSignInCode(services, { email });
  return manager.startSession({ email, code: server.getSignInCode(email) });
}

function restoreAfterRestart() {
  return createSessionManager(services).restoreSession();
}

beforeEach(() => {
  server = createFakeApi();
  services = createTestServices({ httpAdapter: server.httpAdapter });
  manager = createSessionManager(services);
  user = addTeamWithUser();
});

describe('startSession', () => {
  test('stores the user before the first pull', async () => {
    const session = await signIn(user);

    expect(await getUser(session.database, session.userId)).toEqual(user);
  });

  test('stores no tokens for a wrong code', async () => {
    const result = manager.startSession({ email: user.email, code: '123456' });

    await expect(result).rejects.toMatchObject({ code: 'invalid_code' });
    expect(await services.tokenStorage.readTokens()).toBeNull();
  });

  test('stores no tokens on a full disk', async () => {
    services.disk.isFull = true;

    await expect(signIn(user)).rejects.toThrow('disk is full');

    expect(await services.tokenStorage.readTokens()).toBeNull();
  });
});

describe('restoreSession', () => {
  test('gives null on a fresh install', async () => {
    expect(await manager.restoreSession()).toBeNull();
  });

  test('opens the cached session with no network', async () => {
    await signIn(user);
    services.networkStatus.setConnected(false);

    expect((await restoreAfterRestart()).userId).toBe(user.id);
  });

  test('opens the cached session on a full disk', async () => {
    await signIn(user);
    services.disk.isFull = true;

    expect((await restoreAfterRestart()).userId).toBe(user.id);
  });

  test('deletes tokens that have no database, as after a reinstall on iOS', async () => {
    await services.tokenStorage.writeTokens({
      userId: user.id,
      accessToken: 'access',
      refreshToken: 'refresh',
    });

    expect(await manager.restoreSession()).toBeNull();
    expect(await services.tokenStorage.readTokens()).toBeNull();
  });

  test.each([
    ['the token storage', () => vi.spyOn(services.tokenStorage, 'readTokens')],
    ['the database', () => vi.spyOn(services, 'openDatabase')],
  ])('succeeds at a retry after %s failed to open', async (_, createSpy) => {
    await signIn(user);
    manager = createSessionManager(services);
    createSpy().mockRejectedValueOnce(new Error('Device is locked'));
    await expect(manager.restoreSession()).rejects.toThrow('Device is locked');

    expect((await manager.restoreSession()).userId).toBe(user.id);
  });

  test('refuses the database of a newer app version', async () => {
    const session = await signIn(user);
    await session.database.run('PRAGMA user_version = 999');

    await expect(restoreAfterRestart()).rejects.toMatchObject({ code: 'app_outdated' });
  });

  test('gives two concurrent calls one transaction queue', async () => {
    await signIn(user);
    manager = createSessionManager(services);

    const [first, second] = await Promise.all([manager.restoreSession(), manager.restoreSession()]);

    expect(first.database).toBe(second.database);
  });
});

describe('endSession', () => {
  test('signs out with no network', async () => {
    const session = await signIn(user);
    services.networkStatus.setConnected(false);

    await manager.endSession(session);

    expect(await restoreAfterRestart()).toBeNull();
  });

  test('revokes the refresh token', async () => {
    const session = await signIn(user);
    const { refreshToken } = await services.tokenStorage.readTokens();

    await manager.endSession(session);

    await expect(exchangeRefreshToken(services, refreshToken)).rejects.toMatchObject({
      code: 'invalid_token',
    });
  });
});

describe("when another team's user signs in with no restart", () => {
  let firstSession;
  let firstState;
  let secondSession;

  beforeEach(async () => {
    firstSession = await signIn(user);
    await pullChanges(firstSession);
    await addPhotos(firstSession, getAnswerOwner(await startDraft(firstSession)));
    firstState = await readStoredState(firstSession);
    await manager.endSession(firstSession);
    secondSession = await signIn(addTeamWithUser());
  });

  test('their database holds no row but their own user', async () => {
    const { filePaths, ...tables } = await readStoredState(secondSession);

    expect(Object.values(tables).flat()).toMatchObject([{ id: secondSession.userId }]);
  });

  test('the first session sends no further request', async () => {
    await expect(pullChanges(firstSession)).rejects.toMatchObject({ code: 'signed_out' });
  });

  test('the unsent work waits for its author', async () => {
    await manager.endSession(secondSession);

    expect(await readStoredState(await signIn(user))).toEqual(firstState);
  });
});

describe('when two users each leave a photo in the cache of a full disk', () => {
  /** Signs in as `member`, takes a photo that finds no space, and signs out. Returns the images. */
  async function leaveUnattachedPhoto(member, { isDatabaseFull = false } = {}) {
    const session = await signIn(member);
    await pullChanges(session);
    const owner = getAnswerOwner(await startDraft(session));
    vi.spyOn(services.imageResizer, 'resizeToFile').mockImplementationOnce(async () => {
      services.disk.isFull = isDatabaseFull;
      throw new Error('ENOSPC');
    });
    const { details } = await addPhotos(session, owner).catch((error) => error);
    services.disk.isFull = false;
    await manager.endSession(session);
    return details.failedImages;
  }

  test('the first user recovers only their own', async () => {
    const expectedImages = await leaveUnattachedPhoto(user);
    await leaveUnattachedPhoto(addTeamWithUser());

    const [{ images }] = await takeInterruptedPicks(await signIn(user));

    expect(images).toEqual(expectedImages);
  });

  test('the first user recovers neither if the database could not record which is theirs', async () => {
    await leaveUnattachedPhoto(user, { isDatabaseFull: true });
    await leaveUnattachedPhoto(addTeamWithUser());

    expect(await takeInterruptedPicks(await signIn(user))).toEqual([]);
  });
});
