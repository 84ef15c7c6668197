import { pullResponseSchema } from '@rondalog/domain/sync/messages.js';

import { getSetting, setSetting } from '../database/settings.js';
import { upsertTeams } from '../database/teams.js';
import { upsertTemplates } from '../database/templates.js';
import { upsertUsers } from '../database/users.js';

const CURSOR_SETTING = 'pullCursor';

async function storePage(transaction, { serverChanges, nextCursor }) {
  const templates = serverChanges.templates.map((template) => ({
    ...template,
    syncState: 'synced',
  }));
  await upsertTeams(transaction, serverChanges.teams);
  await upsertUsers(transaction, serverChanges.users);
  await upsertTemplates(transaction, templates);
  await setSetting(transaction, CURSOR_SETTING, nextCursor);
}

/** Stores the server's changes, each page with its cursor. Returns the number of records. */
export async function pullChanges({ api, database }) {
  let recordCount = 0;
  let page;
  do {
    page = await api.send({
      method: 'GET',
      url: '/sync',
      params: { since: await getSetting(database, CURSOR_SETTING) },
      responseSchema: pullResponseSchema,
    });
    await database.transact((transaction) => storePage(transaction, page));
    recordCount += Object.values(page.serverChanges).flat().length;
  } while (page.hasMore);
  return recordCount;
}
