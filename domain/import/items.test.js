import { expect, test } from 'vitest';

import {
  getOutline,
  ITEMS,
  buildLayoutLines,
  OUTLINE,
  parseLines,
} from '../../test/checklistLines.js';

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
  const lines = buildLayoutLines(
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
  const lines = ITEMS.map((text) => `${text}|x||We looked at this twice, and then agreed: ${text}`);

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
