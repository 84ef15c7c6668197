import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { getAdapter } from 'axios';

import { updatePauses } from '../../../server/src/schedules/pauses.js';
import { SyncedRecord } from '../../../server/src/sync/syncedRecord.entities.js';
import { saveRecords, saveRecordsByType } from '../../../server/src/sync/syncedTables.js';
import { runTeamWrite } from '../../../server/src/sync/teamWrite.js';
import { Team } from '../../../server/src/team/team.entities.js';
import { startTestServer } from '../../server/testServer.js';
import { createBackup, restoreBackup } from './backups.js';

const sendOverHttp = getAdapter('http');

/** The headers are copied because axios's adapter changes them, and a request can be sent twice. */
export function sendRequestOverHttp(request) {
  return sendOverHttp({
    ...request,
    headers: request.headers.concat(),
    proxy: false,
    maxRedirects: 0,
  });
}

/** Starts the real server on PostgreSQL, inside the test's process, as a server for createSyncTeam. */
export async function startRealServer(environmentOverrides, options) {
  const { url, config, manager, smtpSink, createSession, waitForDeliveries, takeMessages, close } =
    await startTestServer(environmentOverrides, options);
  const mediaDirectory = config.MEDIA_DIRECTORY;

  function writeRecords(teamId, recordsByType) {
    return runTeamWrite(manager, { teamId }, (teamWrite) =>
      saveRecordsByType(teamWrite, recordsByType),
    );
  }

  return {
    apiUrl: url,
    manager,
    createSession,
    waitForDeliveries,
    takeMessages,
    close,
    httpAdapter: sendRequestOverHttp,
    waitForCode: smtpSink.waitForCode,
    async addTeam(team, recordsByType) {
      const now = new Date();
      await manager.insert(Team, {
        ...team,
        latestCursorTimestamp: now,
        latestCheckpointId: randomUUID(),
      });
      await writeRecords(team.id, { teams: [team], ...recordsByType });
    },
    saveUser: (user) =>
      runTeamWrite(manager, { teamId: user.teamId }, async (teamWrite) => {
        await saveRecords(teamWrite, 'users', [user]);
        await updatePauses(teamWrite, [user.id]);
      }),
    createBackup: () => createBackup({ manager, mediaDirectory }),
    restoreBackup: (backup) => restoreBackup({ manager, mediaDirectory }, backup),

    /** Returns the team's rows of `tableName`, with dates and timestamps as the API writes them. */
    async listRows(team, tableName) {
      const dateColumn = { action_plans: 'dueDate', schedules: 'firstDueDate' }[tableName];
      const extraColumn = dateColumn ? `, "${dateColumn}"::text` : '';
      const sql = `SELECT *${extraColumn} FROM ${tableName} WHERE "teamId" = $1`;
      return JSON.parse(JSON.stringify(await manager.query(sql, [team.id])));
    },

    /** Returns the team's records of `entityType`, as a pull sends them. */
    async listRecords(team, entityType) {
      const rows = await manager.findBy(SyncedRecord, { teamId: team.id, entityType });
      return rows.map((row) => JSON.parse(row.recordJson));
    },

    /** Returns the bytes of each stored file of the photo, signature or report `id`. */
    readMediaFiles(team, id) {
      const directory = path.join(mediaDirectory, team.id);
      return (fs.existsSync(directory) ? fs.readdirSync(directory) : [])
        .filter((name) => name.startsWith(id))
        .map((name) => fs.readFileSync(path.join(directory, name)));
    },
  };
}
