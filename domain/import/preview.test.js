import { describe, expect, test } from 'vitest';

import { parseChecklist } from './parseChecklist.js';
import { readPastedRows } from './pastedRows.js';
import {
  assignColumn,
  getColumnLetters,
  getImportBlocker,
  listOutlineEntries,
  listSkippedEntries,
} from './preview.js';

function parseLines(lines, options) {
  return parseChecklist(readPastedRows(lines.join('\n')), options);
}

describe('listOutlineEntries', () => {
  test('puts each section before its items, which are numbered throughout', () => {
    const checklist = parseLines(['Fire:', 'Exits are clear', 'Floors:', 'Floors are dry']);

    expect(listOutlineEntries(checklist)).toMatchObject([
      { type: 'section', name: 'Fire', itemCount: 1, rowNumber: 1 },
      { type: 'item', number: 1, rowNumber: 2 },
      { type: 'section', name: 'Floors', itemCount: 1, rowNumber: 3 },
      { type: 'item', number: 2, rowNumber: 4 },
    ]);
  });

  test('gives no row to a section that comes from a column', () => {
    const [section] = listOutlineEntries(
      parseLines(['Section\tQuestion', 'Fire\tExits are clear']),
    );

    expect(section).toEqual({ id: 'name/Fire', type: 'section', name: 'Fire', itemCount: 1 });
  });
});

test('listSkippedEntries puts a row that is too long first', () => {
  const skippedRows = [
    { rowNumber: 1, reason: 'title' },
    { rowNumber: 9, reason: 'textTooLong' },
  ];

  expect(listSkippedEntries({ skippedRows })).toMatchObject([{ rowNumber: 9 }, { rowNumber: 1 }]);
});

describe.each(['item', 'section', 'skipped'])('if a row is given the type %s', (rowType) => {
  const lines = [
    'FIRE',
    'Exits are clear',
    'Alarms are tested',
    'FIRE (continued)',
    'Hoses are rolled',
    'FIRE',
    'Doors are closed',
    'Signature: ________',
  ];
  const rowNumbers = lines.map((_, index) => index + 1);

  test.each(rowNumbers)('every row is listed once, for row %i', (rowNumber) => {
    const checklist = parseLines(lines, { rowTypes: { [rowNumber]: rowType } });

    const entries = [...listOutlineEntries(checklist), ...listSkippedEntries(checklist)];
    expect(entries.flatMap((entry) => entry.rowNumber ?? []).sort()).toEqual(rowNumbers);
  });
});

test.each([
  [0, 'noItems'],
  [1, null],
  [1000, null],
  [1001, 'tooManyItems'],
])('getImportBlocker for %i items is %s', (itemCount, expectedBlocker) => {
  expect(getImportBlocker({ items: Array(itemCount).fill({}) })).toBe(expectedBlocker);
});

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [199, 'GR'],
])('getColumnLetters for index %i is %s', (columnIndex, expectedLetters) => {
  expect(getColumnLetters(columnIndex)).toBe(expectedLetters);
});

describe('assignColumn', () => {
  test('takes the column from the role that had it', () => {
    expect(assignColumn({ guidance: 2, section: 0 }, 'text', 2)).toEqual({ section: 0, text: 2 });
  });

  test('lets several roles have no column', () => {
    expect(assignColumn({ guidance: null }, 'section', null)).toEqual({
      guidance: null,
      section: null,
    });
  });
});
