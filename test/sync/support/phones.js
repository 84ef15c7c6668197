// What tests do on a phone of createSyncTeam, and what they read from it.
import { getSyncProblem } from '../../../mobile/database/syncProblems.js';
import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { loadPhotoFile } from '../../../mobile/sync/downloads.js';
import { runSync } from '../../../mobile/sync/runSync.js';
import { buildCompletionRecord, buildDraftRecord } from '../../records.js';
import { addFinding, addPhotos, startDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';

const TEXT_COLUMNS = {
  sites: 'name',
  inspections: 'remarks',
  answers: 'comment',
  findings: 'immediateAction',
};

/** Syncs each of `phones` in turn. */
export async function syncPhones(...phones) {
  for (const phone of phones) {
    await runSync(phone);
  }
}

/** Returns the session that `phone` has after its app restarts. */
export function restartApp(phone) {
  return createSessionManager(phone).restoreSession();
}

/** Starts a draft of the team's template at the team's location. */
export function startTeamDraft(phone) {
  const { template, location } = phone.team;
  return startDraft(phone, { template, location });
}

/** Attaches a photo to the answer `owner`, and returns its row with its `bytes`. */
export async function addAnswerPhoto(phone, owner) {
  await addPhotos(phone, owner);
  const photo = (await listRows(phone, 'photos')).at(-1);
  return { ...photo, bytes: phone.disk.readDocument(photo.localUri) };
}

/** Returns the refusals and then the conflicts, each newest first. */
export async function listProblems({ database }) {
  const rows = await database.queryAll(
    'SELECT * FROM syncProblems ORDER BY problemType DESC, rowid DESC',
  );
  return Promise.all(rows.map((row) => getSyncProblem(database, row)));
}

/** Starts a draft with one finding, and returns the finding's target. */
export async function addTeamFinding(phone, options) {
  return addFinding(phone, await startTeamDraft(phone), options);
}

/** Returns the bytes of a photo, which `phone` downloads if it has to. */
export async function readPhotoBytes(phone, { id }) {
  return phone.disk.readDocument(await loadPhotoFile(phone, id));
}

/** Gives an unsent row a text that the server refuses, as a faulty version of the app could. */
export function invalidateRow({ database }, entityType, id) {
  const columnName = TEXT_COLUMNS[entityType];
  return database.run(`UPDATE ${entityType} SET ${columnName} = char(3) WHERE id = ?`, [id]);
}

/** Pulls a completion from the fake `server` for each of `contentOverrides`, and returns their ids. */
export async function pullCompletions(server, phone, contentOverrides) {
  const { id: teamId, location, inspector } = phone.team;
  const zone = { id: location.zoneId, siteId: location.siteId };
  const inspections = contentOverrides.map((overrides) =>
    buildCompletionRecord(buildDraftRecord({ zone, inspector }), overrides),
  );
  server.saveRecords(teamId, { inspections });
  await runSync(phone);
  return inspections.map(({ id }) => id);
}
