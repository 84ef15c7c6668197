// Reads and alters a test phone's database without the app's operations.
import { upsertPhotos } from '../mobile/database/photos.js';
import { buildPhoto } from './builders.js';

/** Returns all rows of `tableName`, tombstones included, in insertion order. */
export function listRows({ database }, tableName) {
  return database.queryAll(`SELECT * FROM ${tableName} ORDER BY rowid`);
}

/** Returns every row of every table, and the path of every file in the document directory. */
export async function readStoredState(context) {
  const tables = await context.database.queryAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const state = { filePaths: context.disk.listDocuments().sort() };
  for (const { name } of tables) {
    state[name] = await listRows(context, name);
  }
  return state;
}

/** Runs `action` and returns the AuditEvents that it wrote. */
export async function captureAuditEvents(context, action) {
  const earlierEvents = await listRows(context, 'auditEvents');
  await action();
  const events = await listRows(context, 'auditEvents');
  return events
    .slice(earlierEvents.length)
    .map((event) => ({ ...event, fieldChanges: JSON.parse(event.fieldChanges) }));
}

export function setFindingStatus({ database }, { findingId }, status) {
  return database.run('UPDATE findings SET status = ? WHERE id = ?', [status, findingId]);
}

/** Adds `count` answer photos to an inspection, as rows with no files. */
export function insertPhotoRows({ database, createId }, { inspectionId }, count) {
  const photos = Array.from({ length: count }, () =>
    buildPhoto({
      ownerType: 'answer',
      ownerId: createId(),
      inspectionId,
      uploadState: 'uploaded',
      updatedAt: '2027-01-01T00:00:00.000Z',
      syncState: 'synced',
    }),
  );
  return upsertPhotos(database, photos);
}

/** Makes SQLite itself report SQLITE_FULL for each write that needs another page. */
export async function preventDatabaseGrowth({ database }) {
  await database.run('VACUUM');
  // SQLite raises a lower maximum to the current page count.
  await database.queryOne('PRAGMA max_page_count = 1');
}

export function allowDatabaseGrowth({ database }) {
  return database.queryOne('PRAGMA max_page_count = 1000000');
}
