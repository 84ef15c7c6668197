import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';

import { openDatabase } from './database.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** As in expo-sqlite, methods need `this`, and only execAsync runs more than one statement. */
class InMemoryExpoDatabase {
  sqlite = new Database();

  async execAsync(sql) {
    this.sqlite.exec(sql);
  }

  async runAsync(sql, parameters) {
    return this.sqlite.run(sql, parameters);
  }

  async getAllAsync(sql, parameters) {
    return this.sqlite.all(sql, parameters);
  }
}

let connection;

beforeEach(async () => {
  openDatabaseAsync.mockReset().mockImplementation(async () => new InMemoryExpoDatabase());
  connection = await openDatabase('user-1.db');
  await connection.execute('CREATE TABLE sites (name TEXT NOT NULL, zoneCount INTEGER, note TEXT)');
});

test('opens one connection to the named file', () => {
  expect(openDatabaseAsync.mock.calls).toEqual([['user-1.db']]);
});

test('execute runs several statements', async () => {
  await connection.execute(`
    INSERT INTO sites (name) VALUES ('North');
    INSERT INTO sites (name) VALUES ('South');
  `);

  expect(await connection.queryAll('SELECT name FROM sites')).toHaveLength(2);
});

test('binds strings, numbers and nulls by position', async () => {
  await connection.run('INSERT INTO sites VALUES (?, ?, ?)', ["O'Hara", 3, null]);

  const rows = await connection.queryAll('SELECT * FROM sites WHERE zoneCount = ?', [3]);

  expect(rows).toEqual([{ name: "O'Hara", zoneCount: 3, note: null }]);
});

test('a transaction spans calls', async () => {
  await connection.execute('BEGIN');
  await connection.run('INSERT INTO sites (name) VALUES (?)', ['North']);

  await connection.execute('ROLLBACK');

  expect(await connection.queryAll('SELECT * FROM sites')).toEqual([]);
});

test('run rejects a statement that fails', async () => {
  const insertion = connection.run('INSERT INTO sites (name) VALUES (?)', [null]);

  await expect(insertion).rejects.toThrow('NOT NULL');
});
