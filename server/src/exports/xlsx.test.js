import { buffer } from 'node:stream/consumers';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readExportSheets } from '../../../test/exports.js';
import { FIRST_SHEET_PATH } from '../../../test/workbooks.js';
import { generateXlsx } from './xlsx.js';

function writeColumn(type, rowBatches) {
  const columns = [{ key: 'value', heading: 'Value', type, width: 10 }];
  return buffer(generateXlsx([{ name: 'Sheet', columns, rowBatches }], 'Europe/Madrid'));
}

async function getSheetXml(type, value) {
  return strFromU8(unzipSync(await writeColumn(type, [[{ value }]]))[FIRST_SHEET_PATH]);
}

test.each([
  ['text', '=SUM(A1)', '=SUM(A1)'],
  ['text', '007', '007'],
  ['text', ' gap < 5 mm & "loose"\n🧯', ' gap < 5 mm & "loose"\n🧯'],
  ['integer', 0, 0],
  ['percentage', 85, 0.85],
  ['date', '2028-02-29', '2028-02-29'],
  ['timestamp', '2027-01-07T18:30:59.999-05:00', '2027-01-08 00:30'],
  ['timestamp', '2027-03-28T00:59:00.000Z', '2027-03-28 01:59'],
  ['timestamp', '2027-03-28T01:00:00.000Z', '2027-03-28 03:00'],
])('the %s %j reads back as %j', async (type, value, expected) => {
  const { Sheet } = await readExportSheets(await writeColumn(type, [[{ value }]]));

  expect(Sheet).toEqual([{ Value: expected }]);
});

test('a date is a serial number, not text', async () => {
  expect(await getSheetXml('date', '2027-01-07')).toContain('<v>46394</v>');
});

test.each([
  ['_x000D_', '_x005F_x000D_'],
  ['_x000D_x000A_', '_x005F_x000D_x005F_x000A_'],
  ['a\rb\u0003\uFFFF', 'a_x000D_b_x0003__xFFFF_'],
])('the text %j is escaped as %s', async (value, expected) => {
  expect(await getSheetXml('text', value)).toContain(`>${expected}</t>`);
});

test.each([' Guard', 'Guard ', 'Guard  loose', 'Guard\tloose', 'Guard\nloose'])(
  'the white space of %j is marked as significant',
  async (value) => {
    expect(await getSheetXml('text', value)).toContain(`<t xml:space="preserve">${value}</t>`);
  },
);

test('repeated, empty and changed values stay in their rows', async () => {
  const values = ['A', 'A', null, 'A', 'B'];

  const bytes = await writeColumn('text', [values.map((value) => ({ value }))]);

  expect((await readExportSheets(bytes)).Sheet.map((row) => row.Value)).toEqual(values);
});

test('a row is as tall as its wrapped text', async () => {
  expect(await getSheetXml('text', 'Guard is loose\nTagged')).toContain('<row r="2" ht="48">');
});

test('the header row is frozen', async () => {
  expect(await getSheetXml('text', 'A')).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
});

test('more rows than a sheet holds give an error', async () => {
  const rows = Array(1_048_576).fill({ value: 1 });

  await expect(writeColumn('integer', [rows])).rejects.toThrow('exceeds 1048576 rows');
});
