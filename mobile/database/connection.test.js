import { setImmediate } from 'node:timers/promises';

import { beforeEach, describe, expect, test } from 'vitest';

import { createTestServices } from '../../test/fakes/services.js';
import { allowDatabaseGrowth, preventDatabaseGrowth } from '../../test/storedState.js';
import { isStorageFullError } from '../errors.js';
import { createDatabase, openUserDatabase } from './connection.js';
import { getSetting, setSetting } from './settings.js';

let services;
let database;

beforeEach(async () => {
  services = createTestServices();
  database = createDatabase(await services.openDatabase('test.db'));
  await database.run('CREATE TABLE notes (value)');
});

function insertNote(executor, value) {
  return executor.run('INSERT INTO notes VALUES (?)', [value]);
}

async function listNotes() {
  const rows = await database.queryAll('SELECT value FROM notes ORDER BY rowid');
  return rows.map((row) => row.value);
}

/** Yields to the event loop after each insert, so that other callers could interleave. */
async function insertNotesSlowly(transaction, values) {
  for (const value of values) {
    await insertNote(transaction, value);
    await setImmediate();
  }
}

function runFailingTransaction() {
  const result = database.transact(async (transaction) => {
    await insertNotesSlowly(transaction, ['uncommitted']);
    throw new Error('Callback failed');
  });
  return expect(result).rejects.toThrow('Callback failed');
}

describe('statements', () => {
  test('bind booleans as 1 and 0', async () => {
    await database.run('INSERT INTO notes VALUES (?), (?)', [true, false]);

    expect(await listNotes()).toEqual([1, 0]);
  });

  test('refuse an undefined parameter', async () => {
    await expect(insertNote(database, undefined)).rejects.toThrow('SQL parameter 1 is undefined');
  });

  test('give null from queryOne if no row matches', async () => {
    expect(await database.queryOne('SELECT * FROM notes')).toBeNull();
  });
});

describe('transact', () => {
  test('returns the result of its callback', async () => {
    expect(await database.transact(async () => 'result')).toBe('result');
  });

  test('rolls back if its callback throws', async () => {
    await runFailingTransaction();

    expect(await listNotes()).toEqual([]);
  });

  test('rolls back if the commit fails', async () => {
    await database.run('PRAGMA foreign_keys = ON');
    await database.run(
      'CREATE TABLE nodes (id PRIMARY KEY, parentId REFERENCES nodes DEFERRABLE INITIALLY DEFERRED)',
    );

    const result = database.transact((transaction) =>
      transaction.run('INSERT INTO nodes VALUES (1, 2)'),
    );

    await expect(result).rejects.toThrow('FOREIGN KEY constraint failed');
    expect(await database.queryAll('SELECT * FROM nodes')).toEqual([]);
  });
});

describe('the queue', () => {
  test('runs overlapping transactions one after another, in call order', async () => {
    await Promise.all([
      database.transact((transaction) => insertNotesSlowly(transaction, ['a1', 'a2'])),
      database.transact((transaction) => insertNotesSlowly(transaction, ['b1', 'b2'])),
    ]);

    expect(await listNotes()).toEqual(['a1', 'a2', 'b1', 'b2']);
  });

  test('keeps a concurrent write out of a transaction that rolls back', async () => {
    const write = setImmediate().then(() => insertNote(database, 'independent'));

    await Promise.all([runFailingTransaction(), write]);

    expect(await listNotes()).toEqual(['independent']);
  });

  test('shows a concurrent read no uncommitted row', async () => {
    const read = setImmediate().then(listNotes);

    await runFailingTransaction();

    expect(await read).toEqual([]);
  });
});

// SQLite ends the transaction itself after a single-row insert, and only the statement otherwise.
describe.each([
  ['a single-row insert', 'INSERT INTO files VALUES (zeroblob(100000))'],
  ['a multi-row insert', 'INSERT INTO files VALUES (zeroblob(1)), (zeroblob(100000))'],
])('SQLITE_FULL in %s', (_, largeInsert) => {
  function writeNoteAndFile() {
    return database.transact(async (transaction) => {
      await insertNote(transaction, 'new');
      await transaction.run(largeInsert);
    });
  }

  beforeEach(async () => {
    await database.run('CREATE TABLE files (content NOT NULL)');
    await insertNote(database, 'earlier');
    await preventDatabaseGrowth({ database });
  });

  test('reaches the caller as a full disk', async () => {
    await expect(writeNoteAndFile()).rejects.toSatisfy(isStorageFullError);
  });

  test('undoes the whole transaction and keeps earlier data', async () => {
    await expect(writeNoteAndFile()).rejects.toThrow();

    expect(await listNotes()).toEqual(['earlier']);
  });

  test('allows a retry once there is space', async () => {
    await expect(writeNoteAndFile()).rejects.toThrow();
    await allowDatabaseGrowth({ database });

    await writeNoteAndFile();

    expect(await listNotes()).toEqual(['earlier', 'new']);
  });
});

describe('openUserDatabase', () => {
  test('enables foreign keys', async () => {
    const userDatabase = await openUserDatabase(services, 'user-1');

    expect(await userDatabase.queryOne('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
  });

  test('gives a user the same data each time', async () => {
    await setSetting(await openUserDatabase(services, 'user-1'), 'key', 'value');

    expect(await getSetting(await openUserDatabase(services, 'user-1'), 'key')).toBe('value');
  });

  test('gives each user a separate database', async () => {
    await setSetting(await openUserDatabase(services, 'user-1'), 'key', 'value');

    expect(await getSetting(await openUserDatabase(services, 'user-2'), 'key')).toBeNull();
  });
});
