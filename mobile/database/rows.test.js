import { beforeEach, expect, test } from 'vitest';

import { createTestServices } from '../../test/fakes/services.js';
import { listRows } from '../../test/storedState.js';
import { createDatabase } from './connection.js';
import { upsertRows } from './rows.js';

let database;

beforeEach(async () => {
  database = createDatabase(await createTestServices().openDatabase('test.db'));
  await database.run('CREATE TABLE notes (id PRIMARY KEY, text, "order")');
});

const listNotes = () => listRows({ database }, 'notes');

test('matches values to columns by key, whatever the key order', async () => {
  const rows = [
    { id: 1, text: 'First', order: 0 },
    { order: 1, text: 'Second', id: 2 },
  ];

  await upsertRows(database, 'notes', rows);

  expect(await listNotes()).toEqual(rows);
});

test('updates only the given columns of an existing row', async () => {
  await upsertRows(database, 'notes', [{ id: 1, text: 'Old', order: 7 }]);

  await upsertRows(database, 'notes', [{ id: 1, text: 'New' }]);

  expect(await listNotes()).toEqual([{ id: 1, text: 'New', order: 7 }]);
});

test('stores quotes, line breaks and emoji unchanged', async () => {
  const text = `Łódź's gap < 5 mm & "loose"?\n🔥`;

  await upsertRows(database, 'notes', [{ id: 1, text }]);

  expect(await listNotes()).toMatchObject([{ text }]);
});

test('stores more values than one statement can bind', async () => {
  const rows = Array.from({ length: 11_001 }, (_, id) => ({ id, text: 'Note', order: id }));

  await upsertRows(database, 'notes', rows);

  expect(await listNotes()).toEqual(rows);
});

test('refuses a row that lacks a column of the first row', async () => {
  const result = upsertRows(database, 'notes', [{ id: 1, text: 'First' }, { id: 2 }]);

  await expect(result).rejects.toThrow('SQL parameter 4 is undefined');
});

test('does nothing with no rows', async () => {
  await upsertRows(database, 'notes', []);

  expect(await listNotes()).toEqual([]);
});
