import path from 'node:path';

import { createWasmDatabase } from './wasmDatabase.cjs';

function openFile(filePath) {
  const database = createWasmDatabase(filePath);
  // This build has no shared memory, which WAL needs in the normal locking mode.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

/**
 * Returns the `openDatabase` service on real SQLite: in memory, or on files in the optional
 * `databaseDirectory`. Opening a name again gives the same data, as after an app restart.
 */
export function createSqliteOpener(disk, databaseDirectory) {
  const databasesByFileName = new Map();

  async function openDatabase(fileName) {
    if (!databasesByFileName.has(fileName)) {
      databasesByFileName.set(
        fileName,
        databaseDirectory ? openFile(path.join(databaseDirectory, fileName)) : createWasmDatabase(),
      );
    }
    const database = databasesByFileName.get(fileName);
    // A killed process leaves no open transaction, and expo-sqlite starts without foreign keys.
    if (database.inTransaction) {
      database.exec('ROLLBACK');
    }
    database.exec('PRAGMA foreign_keys = OFF');

    return {
      execute: async (sql) => database.exec(sql),
      async run(sql, parameters) {
        if (disk.isFull) {
          throw new Error('Error code 13: database or disk is full');
        }
        database.run(sql, parameters);
      },
      queryAll: async (sql, parameters) => database.all(sql, parameters),
    };
  }

  function closeDatabases() {
    databasesByFileName.forEach((database) => database.close());
    databasesByFileName.clear();
  }

  return { openDatabase, closeDatabases };
}
