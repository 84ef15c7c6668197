import { upsertRows } from './rows.js';

/** Returns the JSON value stored under `key`, or null. */
export async function getSetting(database, key) {
  const row = await database.queryOne('SELECT value FROM settings WHERE id = ?', [key]);
  return row && JSON.parse(row.value);
}

export function setSetting(database, key, value) {
  return upsertRows(database, 'settings', [{ id: key, value: JSON.stringify(value) }]);
}

export function deleteSetting(database, key) {
  return database.run('DELETE FROM settings WHERE id = ?', [key]);
}
