import { Mutex } from 'async-mutex';

import { applyMigrations } from './migrate.js';
import { MIGRATIONS } from './migrations/index.js';

// SQLite's default of 2,000 KiB is less than the index of 30,000 findings that Home counts in.
const PAGE_CACHE_KIB = 16_384;

function toBindValue(value, index) {
  // expo-sqlite would bind undefined as NULL and hide the mistake.
  if (value === undefined) {
    throw new TypeError(`SQL parameter ${index + 1} is undefined`);
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

function createExecutor(connection) {
  const queryAll = (sql, parameters = []) => connection.queryAll(sql, parameters.map(toBindValue));
  return {
    execute: (sql) => connection.execute(sql),
    run: (sql, parameters = []) => connection.run(sql, parameters.map(toBindValue)),
    queryAll,
    queryOne: async (sql, parameters) => (await queryAll(sql, parameters))[0] ?? null,
  };
}

async function rollBackTransaction(executor) {
  try {
    await executor.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after a full disk or an I/O error.
    if (!error.message.includes('no transaction is active')) {
      throw error;
    }
  }
}

async function runTransaction(executor, callback) {
  await executor.execute('BEGIN');
  try {
    const result = await callback(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(executor);
    throw error;
  }
}

/**
 * Puts `connection` behind a queue, so that no statement joins another caller's transaction.
 * `transact(callback)` passes `callback` a transaction with the same `run`, `queryAll` and
 * `queryOne`. Inside `callback` use only that: a call on the database waits for it to finish.
 */
export function createDatabase(connection) {
  const executor = createExecutor(connection);
  const mutex = new Mutex();
  return {
    run: (sql, parameters) => mutex.runExclusive(() => executor.run(sql, parameters)),
    queryAll: (sql, parameters) => mutex.runExclusive(() => executor.queryAll(sql, parameters)),
    queryOne: (sql, parameters) => mutex.runExclusive(() => executor.queryOne(sql, parameters)),
    transact: (callback) => mutex.runExclusive(() => runTransaction(executor, callback)),
  };
}

/** Opens and migrates the SQLite file of `userId`. */
export async function openUserDatabase(services, userId) {
  const connection = await services.openDatabase(`user-${userId}.db`);
  await connection.execute(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );
  const database = createDatabase(connection);
  await applyMigrations(database, MIGRATIONS);
  return database;
}
