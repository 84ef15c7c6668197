import { importFile } from '@rondalog/domain/import/importFile.js';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import {
  appendRowsXml,
  createRowXml,
  createWorkbook,
  declareSheetSize,
  editWorkbookPart,
  FIRST_SHEET_PATH,
  toOutline,
} from '../../../test/workbooks.js';
import { readWorkbook } from './readWorkbook.js';
import { MAX_RETAINED_BYTES, MAX_UNPACKED_BYTES } from './workbookParts.js';

const SHORT_TABLE = [['Question', 'OK'], ['Gate shuts']];
const COMPOUND_FILE_BYTES = Buffer.from('d0cf11e0a1b11ae1', 'hex');

function importBytes(bytes, fields = {}) {
  return importFile(Buffer.from(bytes), fields, readWorkbook);
}

async function importSheets(rowsBySheetName, fields) {
  return importBytes(await createWorkbook(rowsBySheetName), fields);
}

function listItemRows(itemCount) {
  return Array.from({ length: itemCount }, (value, index) => [`Valve ${index} is shut`]);
}

async function createWorkbookWithXml(rowsXml) {
  return appendRowsXml(await createWorkbook({ Round: SHORT_TABLE }), rowsXml);
}

describe('layouts', () => {
  test('reads a form whose header is repeated above each numbered section', async () => {
    const header = [null, 'Nr', null, 'Pass', 'Fail', 'Comments'];

    const checklist = await importSheets({
      Round: [
        [null, { value: 'WEEKLY DEPOT ROUND', columnSpan: 3 }, null, null],
        [null, 'Inspected by', null, 'Date:'],
        [null, 1],
        [],
        header,
        [null, 1, 'WASH BAY'],
        [null, null, 'Hoses are coiled'],
        [null, null, 'Drains'],
        [],
        header,
        [null, 2, 'WASH BAY'],
        [null, null, 'Soap drums are closed'],
        [],
        [null, 'Keep this sheet for two years'],
      ],
      Photos: [['Finding', 'Picture']],
    });

    expect(toOutline(checklist)).toEqual({
      'WASH BAY': ['Hoses are coiled', 'Drains'],
      'WASH BAY 2': ['Soap drums are closed'],
    });
    expect(checklist.skippedRows.map((row) => row.reason)).toEqual([
      'title',
      'aboveTable',
      'aboveTable',
      'header',
      'header',
      'belowTable',
    ]);
  });

  test('reads a Spanish form whose headers name the sections', async () => {
    const checklist = await importSheets({
      Formato: [
        ['RONDA DE BODEGA', null, 'Versión: 3'],
        [{ value: 'Pasillos', columnSpan: 2 }, null, 'Sí', 'No', 'N/A'],
        [1, 'Líneas del piso\nvisibles'],
        [2, 'Sin derrames'],
        [{ value: 'Muelle', columnSpan: 2 }, null, 'Sí', 'No', 'N/A'],
        [1, 'Sin derrames'],
        ['Comentarios:'],
      ],
    });

    expect(toOutline(checklist)).toEqual({
      Pasillos: ['Líneas del piso visibles', 'Sin derrames'],
      Muelle: ['Sin derrames'],
    });
  });

  test('reads a CSV whose sections are not sorted', async () => {
    const csv = [
      'code,text,details,zone,category',
      'R1,Rail is firm,"Push it, then pull it.",North,Roof',
      'R2,Gate shuts,Let it swing.,North,Yard',
      'R3,Hatch is locked,Try the handle.,South,Roof',
    ].join('\n');

    expect((await importBytes(csv)).items).toMatchObject([
      { section: 'Roof', text: 'Rail is firm', guidance: 'Push it, then pull it.' },
      { section: 'Roof', text: 'Hatch is locked' },
      { section: 'Yard', text: 'Gate shuts' },
    ]);
  });

  test('reads a CSV with a byte order mark, semicolons and continued sections', async () => {
    const csv =
      '\uFEFFObchód;;;\r\n;;;\r\nSECTION;No;ITEM ;Required\r\nDach;1;Właz zamknięty;YES\r\n;2;"Poręcz; drabina";no\r\n';

    expect(await importBytes(csv)).toMatchObject({
      name: 'Obchód',
      items: [
        { section: 'Dach', text: 'Właz zamknięty', required: true },
        { section: 'Dach', text: 'Poręcz; drabina', required: false },
      ],
    });
  });

  test('recognizes a section that only its bold type sets apart', async () => {
    const rows = [['Item', 'OK'], [{ value: 'Cab', fontWeight: 'bold' }], ['Horn'], ['Mirrors']];

    expect(toOutline(await importSheets({ Truck: rows }))).toEqual({ Cab: ['Horn', 'Mirrors'] });
  });

  test('recognizes a section that is only merged across the answer columns', async () => {
    const rows = [['Item', 'OK'], [{ value: 'Cab', columnSpan: 2 }, null], ['Horn'], ['Mirrors']];

    expect(toOutline(await importSheets({ Truck: rows }))).toEqual({ Cab: ['Horn', 'Mirrors'] });
  });
});

describe('sheets', () => {
  test('prefers a visible sheet to a longer hidden one', async () => {
    const workbook = editWorkbookPart(
      await createWorkbook({ 'Old & new': [...SHORT_TABLE, ['Pump runs']], Round: SHORT_TABLE }),
      'xl/workbook.xml',
      (xml) => xml.replace('<sheet ', '<sheet state="hidden" '),
    );

    expect((await importBytes(workbook)).sheetName).toBe('Round');
  });

  test('prefers a sheet with a header to a longer one without', async () => {
    expect((await importSheets({ Lists: listItemRows(3), Round: SHORT_TABLE })).sheetName).toBe(
      'Round',
    );
  });

  test('prefers a sheet within the item limit', async () => {
    expect((await importSheets({ Log: listItemRows(1001), Round: SHORT_TABLE })).sheetName).toBe(
      'Round',
    );
  });

  test('returns no rows for an empty sheet that sheetName names', async () => {
    expect(
      (await importSheets({ Round: SHORT_TABLE, Spare: [[]] }, { sheetName: 'Spare' })).rows,
    ).toEqual([]);
  });

  test('reads an item after a million empty rows', async () => {
    const { items } = await importBytes(
      await createWorkbookWithXml(createRowXml('A', 1_048_576, 'Pump runs')),
    );

    expect(items.at(-1)).toMatchObject({ rowNumber: 1_048_576, text: 'Pump runs' });
  });

  test('reports a value in the last cell of the sheet', async () => {
    const { skippedRows } = await importBytes(
      await createWorkbookWithXml(createRowXml('XFD', 1_048_576, 'Stray')),
    );

    expect(skippedRows.at(-1)).toMatchObject({ rowNumber: 1_048_576, text: 'Stray' });
  });

  test('reads 1,000 items, whose XML arrives in many chunks', async () => {
    const rows = listItemRows(1000);

    expect(toOutline(await importSheets({ Round: rows }))).toEqual({ General: rows.flat() });
  });

  test('reads XML with a namespace prefix', async () => {
    const workbook = editWorkbookPart(
      await createWorkbook({ Round: SHORT_TABLE }),
      FIRST_SHEET_PATH,
      (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
    );

    expect(toOutline(await importBytes(workbook))).toEqual({ General: ['Gate shuts'] });
  });
});

describe('bad input', () => {
  const createBomb = () => createWorkbookWithXml(' '.repeat(MAX_RETAINED_BYTES + 1));

  test.each([
    ['an .xls', () => COMPOUND_FILE_BYTES, 'import_old_format', /\.xls\b.*save it as \.xlsx/],
    [
      'an encrypted workbook',
      () => Buffer.concat([COMPOUND_FILE_BYTES, Buffer.from('EncryptedPackage', 'utf16le')]),
      'import_password_protected',
      /without the password/,
    ],
    ['a PDF', () => '%PDF-1.7', 'import_pdf', /PDF.*paste/],
    [
      'a Word document',
      () => zipSync({ 'word/document.xml': strToU8('<w/>') }),
      'import_unsupported_format',
      /not an \.xlsx/,
    ],
    [
      'a photo',
      () => Buffer.from('ffd8ffe0', 'hex'),
      'import_unsupported_format',
      /neither a workbook/,
    ],
    ['an empty workbook', () => createWorkbook({ Round: [[]] }), 'import_empty', /is empty/],
    ['a CSV of separators', () => ';;\n;;\n', 'import_empty', /is empty/],
    ['a Latin-1 CSV', () => Buffer.from('Señal visible', 'latin1'), 'import_not_utf8', /CSV UTF-8/],
    [
      'a UTF-16 CSV',
      () => Buffer.from('\uFEFFGate shuts', 'utf16le'),
      'import_not_utf8',
      /CSV UTF-8/,
    ],
    [
      'a UTF-16 CSV without a byte order mark',
      () => Buffer.from('Właz', 'utf16le'),
      'import_not_utf8',
      /CSV UTF-8/,
    ],
    [
      '1,001 items',
      () => listItemRows(1001).join('\n'),
      'import_too_many_items',
      /1001 items.*at most 1000/,
    ],
    [
      '101 sheets',
      () => createWorkbook({ ...Array(101).fill(SHORT_TABLE) }),
      'import_content_too_large',
      /100 sheets/,
    ],
    ['10,001 rows', () => '1\n'.repeat(10_001), 'import_content_too_large', /10000 rows/],
    ['201 columns', () => 'a;'.repeat(201), 'import_content_too_large', /200 columns/],
    [
      'a cell of 32,768 characters',
      () => 'a'.repeat(32_768),
      'import_content_too_large',
      /32767 characters in one cell/,
    ],
    [
      'a workbook that declares a huge size',
      async () => declareSheetSize(await createWorkbookWithXml(''), MAX_UNPACKED_BYTES + 1),
      'import_content_too_large',
      /unpacked/,
    ],
    ['a workbook that unpacks to one huge row', createBomb, 'import_content_too_large', /unpacked/],
    [
      'a workbook that understates its size',
      async () => declareSheetSize(await createBomb(), 1000),
      'import_damaged',
      /too many bytes/,
    ],
  ])('refuses %s', async (description, createBytes, errorCode, messagePattern) => {
    await expect(importBytes(await createBytes())).rejects.toMatchObject({
      errorCode,
      message: expect.stringMatching(messagePattern),
    });
  });

  test('refuses a sheetName that the workbook lacks', async () => {
    await expect(
      importSheets({ Round: SHORT_TABLE }, { sheetName: 'Other' }),
    ).rejects.toMatchObject({ errorCode: 'import_sheet_not_found' });
  });

  test('names the row and the limit of an item that is too long', async () => {
    const { skippedRows } = await importBytes(`Gate shuts\n${'a'.repeat(301)}`);

    expect(skippedRows[0].message).toMatch('Row 2 has more than 300 characters. Shorten');
  });
});
