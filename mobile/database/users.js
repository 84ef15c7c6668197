import { upsertRows } from './rows.js';

function toUser(row) {
  return { ...row, active: row.active === 1 };
}

export async function getUser(database, userId) {
  const row = await database.queryOne('SELECT * FROM users WHERE id = ?', [userId]);
  return row && toUser(row);
}

/** Returns the team's users by name, the active ones first. */
export async function listUsers(database) {
  const rows = await database.queryAll('SELECT * FROM users');
  // SQLite would sort accented letters after Z.
  const { compare } = new Intl.Collator();
  return rows
    .sort(
      (first, second) =>
        second.active - first.active || compare(first.displayName, second.displayName),
    )
    .map(toUser);
}

export function upsertUsers(database, users) {
  return upsertRows(database, 'users', users);
}

export function deleteOtherUsers(database, userId) {
  return database.run('DELETE FROM users WHERE id != ?', [userId]);
}
