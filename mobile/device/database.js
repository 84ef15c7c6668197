import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Opens the SQLite file `fileName`. The library's transaction helpers are not exposed: one includes
 * unrelated queries, and the other uses a second connection that lacks the caller's pragmas.
 * Opening a file twice shares one connection. `undefined` binds as NULL, and iOS binds every number
 * as REAL, so a whole number needs an INTEGER column.
 */
export async function openDatabase(fileName) {
  const database = await openDatabaseAsync(fileName);

  return {
    async execute(sql) {
      await database.execAsync(sql);
    },

    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },

    async queryAll(sql, parameters = []) {
      return database.getAllAsync(sql, parameters);
    },
  };
}
