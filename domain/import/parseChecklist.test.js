import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toOutline } from '../../test/workbooks.js';
import { parseChecklist, SKIP_REASONS } from './parseChecklist.js';
import { toRows } from './rows.js';

/** Parses `lines`, in which "|" separates the cells. */
function parseLines(lines, options) {
  return parseChecklist(toRows(lines.map((line) => line.split('|'))), options);
}

function getOutline(lines, options) {
  return toOutline(parseLines(lines, options));
}

const OUTLINE = {
  Roof: ['Hatch is locked', 'Gutters are clear', 'Rail is firm'],
  Cellar: ['Pump runs', 'Floor is dry'],
};
const ITEMS = Object.values(OUTLINE).flat();

/** Returns the lines of OUTLINE in a layout. Both functions get 1-based numbers. */
function layOut(formatSection, formatItem) {
  return Object.entries(OUTLINE).flatMap(([name, texts], sectionIndex) => [
    ...[formatSection(name, sectionIndex + 1)].flat(),
    ...texts.map((text, itemIndex) => formatItem(text, itemIndex + 1, sectionIndex + 1, name)),
  ]);
}

describe('sections', () => {
  test.each([
    ['a row that starts further left', (name) => name, (text) => `|${text}`],
    [
      'an unnumbered row among numbered ones',
      (name) => `|${name}`,
      (text, number) => `${number}|${text}`,
    ],
    [
      'a numbered row among unnumbered ones',
      (name, number) => `${number}|${name}`,
      (text) => `|${text}`,
    ],
    [
      '1 above 1.1',
      (name, number) => `${number}|${name}`,
      (text, number, section) => `${section}.${number}|${text}`,
    ],
    [
      '1 above 1,1',
      (name, number) => `${number}|${name}`,
      (text, number, section) => `${section},${number}|${text}`,
    ],
    [
      'a roman numeral',
      (name, number) => `${'I'.repeat(number)}|${name}`,
      (text, number) => `${number}|${text}`,
    ],
    [
      'numbers in the text',
      (name, number) => `|${number}. ${name}`,
      (text, number, section) => `|${section}.${number} ${text}`,
    ],
    [
      'numbers that start again below it',
      (name, number) => `${number}|${name}`,
      (text, number) => `${number}|${text}`,
    ],
    ['a closing colon', (name) => `|${name}:`, (text) => `|${text}`],
    ['the lack of tick boxes', (name) => `|${name}`, (text) => `|${text}|☐|☐`],
    ['the lack of printed answers', (name) => `|${name}`, (text) => `|${text}|Yes|No`],
  ])('recognizes a section by %s', (description, formatSection, formatItem) => {
    expect(getOutline(['#|Check|Yes|No', ...layOut(formatSection, formatItem)])).toEqual(OUTLINE);
  });

  test('recognizes a section by its capitals', () => {
    const lines = layOut(
      (name) => name.toUpperCase(),
      (text) => text,
    );

    expect(getOutline(lines)).toEqual({ ROOF: OUTLINE.Roof, CELLAR: OUTLINE.Cellar });
  });

  test('recognizes every unnumbered section when one of them is in capitals', () => {
    const lines = [
      '|Roof',
      '1|Rail is firm',
      '2|Hatch is locked',
      '|PPE',
      '3|Gloves fit',
      '|Yard',
      '4|Gate shuts',
    ];

    expect(Object.keys(getOutline(lines))).toEqual(['Roof', 'PPE', 'Yard']);
  });

  test('recognizes sections that start blocks between empty rows', () => {
    const names = ['Roof', 'Cellar', 'Yard'];
    const lines = names.flatMap((name) => [name, 'The door is locked', 'The floor is dry', '']);

    expect(Object.keys(getOutline(lines))).toEqual(names);
  });

  test('keeps short items that start blocks between empty rows', () => {
    const lines = ['Horn', 'Brakes', '', 'Tyres', 'Forks', '', 'Mast', 'Seat'];

    expect(getOutline(lines)).toEqual({ General: lines.filter(Boolean) });
  });

  test('does not take the numbers below a title block for a section column', () => {
    const lines = ['Logo|Acme Ltd', ...ITEMS.map((text, index) => `${index + 1}|${text}`)];

    expect(parseLines(lines).columns.section).toBeNull();
  });

  test('recognizes a section above each repeated header', () => {
    const lines = layOut(
      (name) => [name, '#|Check|Yes|No'],
      (text, number) => `${number}|${text}`,
    );

    expect(getOutline(['Building round', ...lines])).toEqual(OUTLINE);
  });

  test('reads sections from merged cells under the heading "Item"', () => {
    const lines = layOut(
      () => [],
      (text, number, section, name) => `${number === 1 ? name : ''}|${text}`,
    );

    expect(getOutline(['Item|Description|OK', ...lines])).toEqual(OUTLINE);
  });

  test('prefers section rows to an "Area" column', () => {
    const lines = layOut(
      (name) => name,
      (text, number) => `${number}|${text}|North`,
    );

    expect(getOutline(['#|Check|Area', ...lines])).toEqual(OUTLINE);
  });

  test('reads section names beside the heading "Item" in repeated headers', () => {
    const lines = layOut(
      (name) => `Item|${name}|Yes|No`,
      (text, number) => `${number}|${text}`,
    );

    expect(getOutline(lines)).toEqual(OUTLINE);
  });

  test('reads section names at the right end of repeated headers', () => {
    const lines = layOut(
      (name) => `Yes|No||${name}`,
      (text, number) => `||${text}|${number}`,
    );

    expect(getOutline(lines)).toEqual(OUTLINE);
  });

  test('joins values of the section column that differ in case or accents', () => {
    const lines = [
      'Sección|Pregunta',
      'Almacén|Piso seco',
      'Patio|Reja cerrada',
      'ALMACEN|Luz encendida',
    ];

    expect(getOutline(lines)).toEqual({
      Almacén: ['Piso seco', 'Luz encendida'],
      Patio: ['Reja cerrada'],
    });
  });

  test('keeps the sections of an export apart if they differ in accents', () => {
    const lines = ['Section|Item|Required|Photo', 'Caña|Piso seco|Yes|No', 'Cana|Sin polvo|Yes|No'];

    expect(Object.keys(getOutline(lines))).toEqual(['Caña', 'Cana']);
  });

  test('numbers a repeated section with a name that is not taken', () => {
    const lines = ['Dock:', 'Ramp is level', 'Dock 2:', 'Door shuts', 'Dock:', 'Light works'];

    expect(Object.keys(getOutline(lines))).toEqual(['Dock', 'Dock 2', 'Dock 3']);
  });

  test('skips a heading that has only another heading below it', () => {
    const { skippedRows } = parseLines(['#|Check|OK', 'Part one', 'Roof', '1|Hatch is locked']);

    expect(skippedRows).toContainEqual({
      rowNumber: 2,
      rowKey: '2',
      text: 'Part one',
      reason: 'emptySection',
    });
  });

  test('puts items without a section in defaultSectionName', () => {
    expect(getOutline(ITEMS, { defaultSectionName: 'Varios' })).toEqual({ Varios: ITEMS });
  });
});

describe('items', () => {
  test.each([
    'PPE',
    'Expiry date',
    'Fecha de vencimiento',
    'Signature on the permit is legible',
    'Location: is it marked?',
    '1.5 m of clearance',
    '3 extinguishers are present',
    'E. coli test is current',
    '-18 °C in the freezer',
    'The spill kit holds:',
    'Firma del jefe en el permiso',
    'Observaciones de la ronda anterior cerradas',
    'Nombre y lote visibles',
  ])('keeps "%s" as an item, whole', (text) => {
    const texts = ['Hatch is locked', text, 'Pump runs', 'Floor is dry'];

    expect(getOutline(['Check|Yes|No', ...texts])).toEqual({ General: texts });
  });

  test.each([
    ['a plain list', (text) => text],
    ['a table with a number column', (text, index) => `1.${index + 1}|${text}`],
  ])('keeps the measures that start several items of %s', (description, formatItem) => {
    const texts = [
      'Pump runs',
      '4.5 Kg extinguisher',
      ...OUTLINE.Roof,
      '2.5 Litre can',
      'Gate shuts',
    ];

    expect(getOutline(texts.map(formatItem))).toEqual({ General: texts });
  });

  test('removes a decimal number before any text, in a column that is numbered so', () => {
    expect(getOutline(['1.1 pump runs', '1.2 110 V tools only', '1.3 A key is kept'])).toEqual({
      General: ['pump runs', '110 V tools only', 'A key is kept'],
    });
  });

  test('takes items from "Title" beside "Description"', () => {
    const { items } = parseLines(['id|title|description', '1|Tyres|Look for cuts']);

    expect(items).toMatchObject([{ text: 'Tyres', guidance: 'Look for cuts' }]);
  });

  test('keeps a row that was added without a number', () => {
    const lines = layOut(
      (name) => name,
      (text, number) => `${number === 2 ? '' : number}|${text}`,
    );

    expect(getOutline(['#|Check|OK', ...lines])).toEqual(OUTLINE);
  });

  test('keeps an item that is indented by one column', () => {
    const lines = ['Check||OK', 'Hatch is locked', '|Key is in the office', 'Pump runs'];

    expect(getOutline(lines)).toEqual({
      General: ['Hatch is locked', 'Key is in the office', 'Pump runs'],
    });
  });

  test('ignores the answers and remarks of a form that was filled in', () => {
    const lines = ITEMS.map(
      (text) => `${text}|x||We looked at this twice, and then agreed: ${text}`,
    );

    expect(getOutline(['|Yes|No|Remarks', ...lines])).toEqual({ General: ITEMS });
  });

  test('reads two tables that are printed side by side', () => {
    const lines = [
      'Roof|OK|Bad|Cellar|OK|Bad',
      'Hatch is locked|||Pump runs',
      'Gutters are clear|||Floor is dry',
      'Rail is firm',
    ];

    expect(getOutline(lines)).toEqual(OUTLINE);
  });

  test('reads tables side by side whose headers are in different rows', () => {
    const lines = [
      'Roof|OK|Bad',
      'Hatch is locked|||Cellar|OK|Bad',
      'Gutters are clear|||Pump runs',
      'Rail is firm|||Floor is dry',
    ];

    expect(getOutline(lines)).toEqual(OUTLINE);
  });

  test('takes guidance from "Description" beside "Item"', () => {
    const { items } = parseLines(['Item|Description', 'Tyres|Look for cuts', 'Horn|Press it once']);

    expect(items[0]).toMatchObject({ text: 'Tyres', guidance: 'Look for cuts' });
  });

  test.each([
    ['Obligatorio', 'NO', { required: false }],
    ['Required?', 'false', { required: false }],
    ['Optional', 'x', { required: false }],
    ['photo_required', '1', { required: true, photoRequired: true }],
    ['Foto', 'Sí', { required: true, photoRequired: true }],
  ])('reads the flag column "%s" with "%s"', (heading, value, expectedFlags) => {
    expect(parseLines([`Question|${heading}`, `Pump runs|${value}`]).items).toMatchObject([
      expectedFlags,
    ]);
  });

  test('reports a long row without a number as too long, not as a note', () => {
    const lines = ['|Roof', '1|Pump runs', '2|Gate shuts', `|${'a'.repeat(301)}`, '3|Lamp is lit'];

    expect(parseLines(lines).skippedRows).toMatchObject([{ reason: 'textTooLong' }]);
  });

  test('accepts 300 characters', () => {
    expect(parseLines(['Question', `Ok${'😀'.repeat(298)}`]).items).toHaveLength(1);
  });

  test('skips an item over 300 characters with its whole text', () => {
    const text = 'a'.repeat(301);

    expect(parseLines(['Pump runs', text]).skippedRows).toMatchObject([
      { text, reason: 'textTooLong' },
    ]);
  });
});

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
    const lines = layOut(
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
      ...layOut(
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
