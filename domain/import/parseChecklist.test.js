import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  getOutline,
  ITEMS,
  buildLayoutLines,
  OUTLINE,
  parseLines,
} from '../../test/checklistLines.js';
import { parseChecklist, SKIP_REASONS } from './parseChecklist.js';
import { toRows } from './rows.js';

describe('the rest of a form', () => {
  test('takes the name from the title, not from the company or a field', () => {
    const lines = ['Acme Ltd', 'Inspection date:', 'Roof inspection', 'Check|Yes|No', ...ITEMS];

    expect(parseLines(lines).name).toBe('Roof inspection');
  });

  test('skips a closing block in the column of the items', () => {
    const lines = ['Check|Yes|No', ...ITEMS, 'Comments:', 'Plant manager', 'Signature ______'];

    expect(getOutline(lines)).toEqual({ General: ITEMS });
  });

  test('continues after a comment field that ends each section', () => {
    const lines = buildLayoutLines(
      (name) => ['Comments:', name],
      (text, number) => `${number}|${text}`,
    );

    expect(getOutline(['#|Check|OK', ...lines])).toEqual(OUTLINE);
  });

  test('continues after comment fields when a header follows each section', () => {
    const names = ['Roof', 'Cellar', 'Yard', 'Dock', 'Office'];
    const lines = names.flatMap((name) => [name, '#|Check|OK', '1|Floor is dry', 'Comments:']);

    expect(Object.keys(getOutline(lines))).toEqual(names);
  });

  test.each(['Firma del jefe de área', 'Nombre y firma', 'Driver initials', 'Section score'])(
    'skips the field "%s"',
    (label) => {
      expect(getOutline(['Check|Yes|No', ...ITEMS, label])).toEqual({ General: ITEMS });
    },
  );

  test.each([
    ['unknown words', '||Adequate|Stop work'],
    ['the days of a month', '|Item|1|2|3'],
  ])('skips the title block above a header of %s', (description, header) => {
    const titleLines = [
      'Acme Ltd',
      'Round',
      'Plant 2',
      'North side',
      'Night shift',
      'Lead|J. Ortega',
    ];
    const itemLines = [...ITEMS, 'Gate shuts', 'Lamp is lit'].map((text) => `|${text}`);

    expect(parseLines([...titleLines, header, ...itemLines]).items).toHaveLength(itemLines.length);
  });

  test('skips a table of corrective actions below the items', () => {
    const actionLines = ['Actions', 'No.|Finding|Action|Responsible|Due date|Status', '1', '2'];
    const lines = [
      '#|Check|OK',
      ...buildLayoutLines(
        (name) => name,
        (text, number) => `${number}|${text}`,
      ),
      '',
      ...actionLines,
    ];

    expect(getOutline(lines)).toEqual(OUTLINE);
  });

  test('skips a key of the answers above the header', () => {
    const lines = [
      'Convenciones|C|Cumple|NC|No cumple|NA|No aplica',
      'Turno de la mañana',
      'Aspecto a evaluar|C|NC|NA',
      ...ITEMS,
    ];

    expect(getOutline(lines)).toEqual({ General: ITEMS });
  });

  test('skips a title that is repeated on the second page', () => {
    const pageLines = ['Building round', 'Check|Yes|No'];

    expect(getOutline([...pageLines, ...OUTLINE.Roof, ...pageLines, ...OUTLINE.Cellar])).toEqual({
      General: ITEMS,
    });
  });
});

describe('corrections', () => {
  const lines = ['Check|Owner', 'Roof', 'Hatch is locked|Facilities', 'Signature'];

  test('restores a skipped row', () => {
    expect(getOutline(lines, { rowTypes: { 4: 'item' } }).General).toContain('Signature');
  });

  test('turns a row into a section', () => {
    expect(getOutline(lines, { rowTypes: { 2: 'section' } })).toEqual({
      Roof: ['Hatch is locked'],
    });
  });

  test('turns a row into a section despite a section column', () => {
    const columnLines = ['Section|Item', 'Site|Roof', 'Site|Hatch is locked', 'Yard|Gate shuts'];

    expect(getOutline(columnLines, { rowTypes: { 2: 'section' } })).toEqual({
      Roof: ['Hatch is locked'],
      Yard: ['Gate shuts'],
    });
  });

  test('keeps a merged section cell whose first item is skipped', () => {
    const columnLines = ['Section|Item', 'Roof|Hatch is locked', '|Rail is firm'];

    expect(getOutline(columnLines, { rowTypes: { 2: 'skipped' } })).toEqual({
      Roof: ['Rail is firm'],
    });
  });

  test('skips a row', () => {
    expect(parseLines(lines, { rowTypes: { 2: 'skipped' } }).skippedRows[1]).toMatchObject({
      rowNumber: 2,
      reason: 'userChoice',
    });
  });

  test('reads the items from another column', () => {
    expect(parseLines(lines, { columns: { text: 1 } }).items).toMatchObject([
      { text: 'Facilities' },
    ]);
  });
});

test('accounts for every row of any sheet', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      '',
      'Item',
      'Section',
      'Yes',
      'No',
      'Required',
      'Photo',
      '1',
      '1.1',
      'Date:',
      'ROOF',
      ...ITEMS,
    ),
    fc.string({ unit: 'binary' }),
  );
  const sheet = fc.array(fc.array(cell, { maxLength: 6 })).map(toRows);

  fc.assert(
    fc.property(sheet, (rows) => {
      const { items, sectionRows, skippedRows } = parseChecklist(rows);
      const entries = [...items, ...sectionRows, ...skippedRows];

      expect(new Set(entries.map((entry) => entry.rowNumber))).toEqual(
        new Set(rows.map((row) => row.rowNumber)),
      );
      expect(new Set(entries.map((entry) => entry.rowKey)).size).toBe(entries.length);
      expect(SKIP_REASONS).toEqual(expect.arrayContaining(skippedRows.map((row) => row.reason)));
    }),
    { seed: 1, numRuns: 300 },
  );
});
