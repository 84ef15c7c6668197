import { describe, expect, test } from 'vitest';

import { readCsvRows } from './csvRows.js';

function listCells(rows) {
  return rows.map((row) => row.cells);
}

describe('readCsvRows', () => {
  test.each([',', ';', '\t', '|'])(
    'finds the separator %j below a long title block',
    (separator) => {
      const csv = `${'Plant 2, north side\n'.repeat(20)}Section${separator}Item\nRoof${separator}Rail is firm`;

      expect(readCsvRows(csv).at(-1)).toEqual({ rowNumber: 22, cells: ['Roof', 'Rail is firm'] });
    },
  );

  test('finds the separator of a table without a header', () => {
    expect(listCells(readCsvRows('Roof;Rail is firm, and high\nYard;Gate shuts'))).toEqual([
      ['Roof', 'Rail is firm, and high'],
      ['Yard', 'Gate shuts'],
    ]);
  });

  test.each([
    [['Rail is firm, and high', 'Gate shuts, and locks']],
    [['Rail is 1,1 m high', 'Load is under 1,000 kg']],
    [['Tag shows type, date, location', 'Gate shuts', 'Pump runs']],
  ])('does not split the single column %j at its commas', (lines) => {
    expect(listCells(readCsvRows(lines.join('\n')))).toEqual(lines.map((line) => [line]));
  });

  test('keeps an unquoted comma in a row that has more cells than the header', () => {
    expect(readCsvRows('Section,Item,Required\nRoof,Rail is firm, and high,no')[1].cells).toEqual([
      'Roof',
      'Rail is firm, and high',
      'no',
    ]);
  });

  test('finds the separator of a form whose cells are padded with spaces', () => {
    expect(readCsvRows(' Roof ;  ; OK ; Bad \n 1 ; Rail is firm ;  ;  ')[1].cells).toEqual([
      '1',
      'Rail is firm',
    ]);
  });

  test.each(['\n', ';\r\n'])('counts long runs of the empty row %j', (emptyRow) => {
    const emptyRows = emptyRow.repeat(40_000);

    expect(readCsvRows(`${emptyRows}Gate shuts\n${emptyRows}Pump runs`)).toEqual([
      { rowNumber: 40_001, cells: ['Gate shuts'] },
      { rowNumber: 80_002, cells: ['Pump runs'] },
    ]);
  });

  test('takes the separator from a first line "sep=;", which is not a row', () => {
    expect(readCsvRows('sep=;\r\nRoof;Rail,gate')).toEqual([
      { rowNumber: 1, cells: ['Roof', 'Rail,gate'] },
    ]);
  });

  test('reads mixed line ends', () => {
    expect(listCells(readCsvRows('Rail\r\nGate\rPump\nDoor'))).toEqual([
      ['Rail'],
      ['Gate'],
      ['Pump'],
      ['Door'],
    ]);
  });

  test('reads a quoted cell after a space', () => {
    expect(readCsvRows('Section, Item\nRoof, "Rail is firm, and high"')[1].cells).toEqual([
      'Roof',
      'Rail is firm, and high',
    ]);
  });

  test('keeps quotation marks inside a quoted cell', () => {
    expect(readCsvRows('Section,Item\nRoof,"Signs say ""Stop"", ""Go"""')[1].cells[1]).toBe(
      'Signs say "Stop", "Go"',
    );
  });

  test('refuses a quotation mark that would enclose the following rows', () => {
    expect(() => readCsvRows('Section,Item\nRoof,"Rail is firm\nYard,Gate shuts')).toThrow(
      'row 2 has a quotation mark',
    );
  });
});
