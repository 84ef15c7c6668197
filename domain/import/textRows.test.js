import { describe, expect, test } from 'vitest';

import { toOutline } from '../../test/workbooks.js';
import { parseChecklist } from './parseChecklist.js';
import { readCsvRows, readPastedRows } from './textRows.js';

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

  test('refuses a quotation mark that would swallow the following rows', () => {
    expect(() => readCsvRows('Section,Item\nRoof,"Rail is firm\nYard,Gate shuts')).toThrow(
      'row 2 has a quotation mark',
    );
  });
});

describe('readPastedRows', () => {
  test.each([
    ['headings with a colon', 'Roof:\nHatch is locked\nRail is firm\n\nYard:\nGate shuts'],
    ['bullets', 'Roof\n• Hatch is locked\n• Rail is firm\nYard\n- Gate shuts'],
    [
      'bullets from a word processor',
      'Roof\r\n\uF0B7\tHatch is locked\r\n\uF0B7\tRail is firm\r\nYard\r\n\uF0B7\tGate shuts',
    ],
    ['numbers', 'Roof\n1. Hatch is locked\n2) Rail is firm\nYard\n3.- Gate shuts'],
    ['an outline', '1. Roof\na) Hatch is locked\nb) Rail is firm\n2. Yard\na) Gate shuts'],
    [
      'Markdown',
      '# Night round\n## Roof\n- [ ] Hatch is locked\n- [x] Rail is firm\n## Yard\n- [ ] Gate shuts',
    ],
    ['a title', 'Night round\nRoof:\nHatch is locked\nRail is firm\nYard:\nGate shuts'],
    ['a quoted mail', '> Roof:\n> Hatch is locked\n> Rail is firm\n>\n> Yard:\n> Gate shuts'],
    ['bold headings from a chat', '*Roof*\nHatch is locked\nRail is firm\n**Yard**\nGate shuts'],
    ['emoji bullets', 'Roof\n✅ Hatch is locked\n✔\uFE0F Rail is firm\nYard\n🔹Gate shuts'],
    [
      'two levels of bullets',
      '•\tRoof\no\tHatch is locked\no\tRail is firm\n•\tYard\no\tGate shuts',
    ],
    [
      'tick boxes after the items',
      'Roof\nHatch is locked ☐ Yes ☐ No\nRail is firm ☐ Yes ☐ No\nYard\nGate shuts ☐',
    ],
    ['indented items', 'Roof\n\tHatch is locked\n\tRail is firm\nYard\n\tGate shuts'],
    ['cells', 'Roof\t"Hatch is\nlocked"\nRoof\tRail is firm\nYard\tGate shuts\n'],
  ])('reads %s', (description, text) => {
    expect(toOutline(parseChecklist(readPastedRows(text)))).toEqual({
      Roof: ['Hatch is locked', 'Rail is firm'],
      Yard: ['Gate shuts'],
    });
  });

  test('reads a list in which only some sections have bullets', () => {
    const text = 'Roof:\n- Hatch is locked\n- Rail is firm\nYard:\nGate shuts\nFence is whole';

    expect(toOutline(parseChecklist(readPastedRows(text)))).toEqual({
      Roof: ['Hatch is locked', 'Rail is firm'],
      Yard: ['Gate shuts', 'Fence is whole'],
    });
  });

  test('keeps the quotation marks of typed lines', () => {
    expect(listCells(readPastedRows('"Exit" signs are lit\nGate shuts'))).toEqual([
      ['"Exit" signs are lit'],
      ['Gate shuts'],
    ]);
  });
});
