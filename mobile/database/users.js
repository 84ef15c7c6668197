import { upsertRows } from './rows.js';

export async function getUser(database, userId) {
  const row = await database.queryOne('SELECT * FROM users WHERE id = ?', [userId]);
  return row && { ...row, active: row.active === 1 };
}

export function upsertUsers(database, users) {
  return upsertRows(database, 'users', users);
}

export function deleteOtherUsers(database, userId) {
  return database.run('DELETE FROM users WHERE id != ?', [userId]);
}
