import { describe, expect, test } from 'vitest';

import { toOutline } from '../../test/workbooks.js';
import { parseChecklist } from './parseChecklist.js';
import { readPastedRows } from './pastedRows.js';

function listCells(rows) {
  return rows.map((row) => row.cells);
}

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

  test.each([
    ['U+2028', '\u2028'],
    ['U+2029', '\u2029'],
    ['a vertical tab', '\v'],
  ])('starts a row after %s', (_name, lineBreak) => {
    const rows = readPastedRows(`Rail is firm${lineBreak}Gate shuts`);

    expect(listCells(rows)).toEqual([['Rail is firm'], ['Gate shuts']]);
  });

  test('removes the list number "1)" directly before a digit', () => {
    expect(toOutline(parseChecklist(readPastedRows('1)110 V tools only\n2)Gate shuts')))).toEqual({
      General: ['110 V tools only', 'Gate shuts'],
    });
  });

  test('keeps the quotation marks of typed lines', () => {
    expect(listCells(readPastedRows('"Exit" signs are lit\nGate shuts'))).toEqual([
      ['"Exit" signs are lit'],
      ['Gate shuts'],
    ]);
  });
});
