// The paths of files that no record references: new ones whose record is not written yet, and those
// whose record has been deleted.
import { upsertRows } from './rows.js';

export async function listUnusedFilePaths(database) {
  const rows = await database.queryAll('SELECT path FROM unusedFiles');
  return rows.map((row) => row.path);
}

export function insertUnusedFilePaths(database, paths) {
  const rows = paths.map((path) => ({ path }));
  return upsertRows(database, 'unusedFiles', rows);
}

export function deleteUnusedFilePath(database, path) {
  return database.run('DELETE FROM unusedFiles WHERE path = ?', [path]);
}
