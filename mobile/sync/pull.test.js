import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { describe, expect, test } from 'vitest';

import { buildItems, buildTeam, buildTemplate, buildUser } from '../../test/builders.js';
import {
  createScriptedAdapter,
  failWithNetworkError,
  replyWith,
  replyWithHtml,
} from '../../test/fakes/httpAdapter.js';
import { createTestServices } from '../../test/fakes/services.js';
import { buildVoidRecord } from '../../test/records.js';
import { createTestContext, restartSession } from '../../test/scenarios.js';
import { listRows, preventDatabaseGrowth, readStoredState } from '../../test/storedState.js';
import { buildPage, CHECKPOINT_ID, CURSOR } from '../../test/sync/support/pages.js';
import { getTeam } from '../database/teams.js';
import { getTemplate } from '../database/templates.js';
import { getUser } from '../database/users.js';
import { pullChanges } from './pull.js';

const team = buildTeam();

function replyWithPage(fields) {
  return replyWith(200, buildPage(fields));
}

async function createSession(handlers) {
  const { httpAdapter, requests } = createScriptedAdapter(handlers);
  const services = createTestServices({ httpAdapter });
  return { session: await restartSession(await createTestContext({ services, team })), requests };
}

test('stores a renamed team', async () => {
  const renamedTeam = { ...team, name: 'Almacén Nº 2 / Łódź' };
  const { session } = await createSession([replyWithPage({ teams: [renamedTeam] })]);

  await pullChanges(session);

  expect(await getTeam(session.database)).toEqual(renamedTeam);
});

test.each([true, false])('stores a user whose active field is %s', async (active) => {
  const user = buildUser({ active });
  const { session } = await createSession([replyWithPage({ users: [user] })]);

  await pullChanges(session);

  expect(await getUser(session.database, user.id)).toEqual(user);
});

test('stores a template with its items, as synced', async () => {
  const template = buildTemplate();
  const { session } = await createSession([replyWithPage({ templates: [template] })]);

  await pullChanges(session);

  expect(await getTemplate(session.database, template.id)).toMatchObject({
    ...template,
    syncState: 'synced',
  });
});

test('writes no AuditEvent', async () => {
  const { session } = await createSession([replyWithPage({ templates: [buildTemplate()] })]);

  await pullChanges(session);

  expect(await listRows(session, 'auditEvents')).toEqual([]);
});

test('sends no cursor in the first pull', async () => {
  const { session, requests } = await createSession([replyWithPage()]);

  await pullChanges(session);

  expect(axios.getUri(requests[0])).toBe('https://api.test/sync');
});

test('sends the stored cursor after a restart', async () => {
  const { session, requests } = await createSession([replyWithPage(), replyWithPage()]);
  await pullChanges(session);

  await pullChanges(await restartSession(session));

  expect(requests[1].params).toEqual({ since: CURSOR, checkpointId: CHECKPOINT_ID });
});

test('follows hasMore and counts the records of all pages', async () => {
  const { session } = await createSession([
    replyWithPage({ teams: [team], users: [buildUser()], hasMore: true }),
    replyWithPage({ templates: [buildTemplate()] }),
  ]);

  expect(await pullChanges(session)).toBe(3);
});

describe('reloading the open screen', () => {
  const history = { voids: [buildVoidRecord({ id: randomUUID() }, buildUser())] };

  /** Pulls, and returns `hasChangedData` of each page. */
  async function listReloads(session) {
    const reloads = [];
    await pullChanges(session, { onProgress: (progress) => reloads.push(progress.hasChangedData) });
    return reloads;
  }

  test('waits for the last page of history in a first pull', async () => {
    const { session } = await createSession([
      replyWithPage({ ...history, hasMore: true }),
      replyWithPage(history),
    ]);

    expect(await listReloads(session)).toEqual([false, true]);
  });

  test('follows a page with a template in a first pull', async () => {
    const { session } = await createSession([
      replyWithPage({ templates: [buildTemplate()], hasMore: true }),
      replyWithPage(),
    ]);

    expect(await listReloads(session)).toEqual([true, false]);
  });

  test('follows each page of history in a later pull', async () => {
    const { session } = await createSession([
      replyWithPage(),
      replyWithPage({ ...history, hasMore: true }),
      replyWithPage(history),
    ]);
    await pullChanges(session);

    expect(await listReloads(session)).toEqual([true, true]);
  });
});

test('resumes after the last stored page when the network fails between pages', async () => {
  const { session, requests } = await createSession([
    replyWithPage({ hasMore: true }),
    failWithNetworkError,
    replyWithPage(),
  ]);
  await expect(pullChanges(session)).rejects.toMatchObject({ code: 'network_unreachable' });

  await pullChanges(session);

  expect(requests[2].params).toEqual({ since: CURSOR, checkpointId: CHECKPOINT_ID });
});

test.each([
  ['a Wi-Fi login page', replyWithHtml(200)],
  [
    'a page with an invalid record',
    replyWithPage({ users: [buildUser(), buildUser({ role: 'admin' })] }),
  ],
])('stores nothing from %s', async (_, handleRequest) => {
  const { session } = await createSession([handleRequest]);
  const previousState = await readStoredState(session);

  await expect(pullChanges(session)).rejects.toMatchObject({ code: 'unexpected_response' });

  expect(await readStoredState(session)).toEqual(previousState);
});

test('stores neither the records nor the cursor of a page that does not fit on the disk', async () => {
  const templates = [buildTemplate({ items: buildItems([100]) })];
  const { session } = await createSession([replyWithPage({ users: [buildUser()], templates })]);
  await preventDatabaseGrowth(session);
  const previousState = await readStoredState(session);

  await expect(pullChanges(session)).rejects.toThrow('database or disk is full');

  expect(await readStoredState(session)).toEqual(previousState);
});
