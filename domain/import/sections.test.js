import { expect, test } from 'vitest';

import {
  getOutline,
  ITEMS,
  buildLayoutLines,
  OUTLINE,
  parseLines,
} from '../../test/checklistLines.js';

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
  expect(getOutline(['#|Check|Yes|No', ...buildLayoutLines(formatSection, formatItem)])).toEqual(
    OUTLINE,
  );
});

test('recognizes a section by its capitals', () => {
  const lines = buildLayoutLines(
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
  const lines = buildLayoutLines(
    (name) => [name, '#|Check|Yes|No'],
    (text, number) => `${number}|${text}`,
  );

  expect(getOutline(['Building round', ...lines])).toEqual(OUTLINE);
});

test('reads sections from merged cells under the heading "Item"', () => {
  const lines = buildLayoutLines(
    () => [],
    (text, number, section, name) => `${number === 1 ? name : ''}|${text}`,
  );

  expect(getOutline(['Item|Description|OK', ...lines])).toEqual(OUTLINE);
});

test('prefers section rows to an "Area" column', () => {
  const lines = buildLayoutLines(
    (name) => name,
    (text, number) => `${number}|${text}|North`,
  );

  expect(getOutline(['#|Check|Area', ...lines])).toEqual(OUTLINE);
});

test('reads section names beside the heading "Item" in repeated headers', () => {
  const lines = buildLayoutLines(
    (name) => `Item|${name}|Yes|No`,
    (text, number) => `${number}|${text}`,
  );

  expect(getOutline(lines)).toEqual(OUTLINE);
});

test('reads section names at the right end of repeated headers', () => {
  const lines = buildLayoutLines(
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
